category: animal
entries:
  - id: fish
    name: Fish
    origin: animal
    kind: fish
    en: fish | fishes | whitefish | white fish | fishmeal | machli | machhli | tarakihi | warehou | opah | tilefish | cisco | crappie | bluegill | black drum
    fr: poisson | poissons | fumet de poisson | produits de la pêche | produit de la pêche | achigan
    de: Fisch | Fische | Seefisch | Weißfisch | Reinanke | Trüsche
    es: pescado | pez | peces | reineta
    it: pesce | pesci | ittico | san pietro | murena
    nl: vis | vissen | witvis | visfilet | vispoeder | visextract | viseiwit | vismeel | visvlees | zeevis | zoetwatervis | zoutwatervis | lekkerbekje
    pt: peixe | pescado | achigã | namorado | mapará
    pl: ryba | ryby | ryb | rybę | rybą | rybny | rybi | rybie | rybia | kargulena | nototenia
    short: The flesh of fish, with the species left unnamed.
    more: It hides as powder, stock or oil in sauces, snacks and instant noodles. Nori and other seaweeds give a taste of the sea from plants.
  - id: anchovy
    name: Anchovy
    origin: animal
    kind: fish
    all: Engraulis | Engraulis encrasicolus | Engraulis ringens | Engraulis anchoita | Stolephorus
    en: anchovy | anchovies | ikan bilis
    fr: anchois | anchoïade
    de: Sardelle | Sardellen | Anchovis
    es: anchoa | boquerón | boquerones | anchoveta | bocarte
    it: acciuga | acciughe | alice | alici | bagna cauda
    nl: ansjovis
    pt: anchova | biqueirão | enchova | manjuba | aliche
    pl: anchois | sardela | sardele | sardeli | sardelowy | sardelowate
    short: A small oily fish, usually salted until it dissolves easily.
    more: It is the unseen fish in Worcestershire sauce, Caesar dressing, tapenade and stuffed olives. Capers or miso give the same salty depth.
  - id: sardine
    name: Sardine
    origin: animal
    kind: fish
    all: Sardina pilchardus | Sardinella | Sardinops | Sardinella aurita | Sardinops sagax
    en: sardine | pilchard
    fr: sardine | pilchard | sardinelle
    de: Sardine | Sardinen
    es: sardina | sardinilla
    it: sardina | sardine | sarde
    nl: sardine | sardien | sardientjes
    pt: sardinha | petinga | sardinhas
    pl: sardynka | sardynki | sardynek | sardynela
    short: A small shoaling fish of the herring family, mostly sold in tins.
    more: Much of the catch is turned into fish oil and feed. Walnuts and linseed supply a plant form of omega-3.
  - id: herring
    name: Herring
    origin: animal
    kind: fish
    all: Clupea harengus | Clupea
    en: herring | sild | american shad
    fr: hareng | bouffi
    de: Hering | Herings
    es: arenque | parrochas
    it: aringa | aringhe | alaccia | agone | missoltini
    nl: haring
    pt: arenque
    pl: śledź | śledzia | śledzie | śledzi | śledziowy
    short: An oily northern fish that is pickled, salted or smoked into kippers.
    more: It turns up in beetroot and potato salads around the Baltic. Aubergine pickled with onion and nori is the usual vegan take.
  - id: sprat
    name: Sprat and whitebait
    origin: animal
    kind: fish
    all: Sprattus sprattus
    en: sprat | brisling | whitebait
    fr: sprat | blanchaille
    de: Sprotte | Sprotten
    es: espadín | chanquete
    it: spratto | papalina | bianchetti
    nl: sprot
    pt: espadilha
    pl: szprot | szprotka | szproty | szprotki
    short: Very small fish that are smoked or fried and eaten whole.
    more: Whitebait are the young of several species, dozens to a portion. Crisp battered samphire has the same salty crunch.
  - id: mackerel
    name: Mackerel
    origin: animal
    kind: fish
    all: Scomber | Scomber scombrus | Scomber japonicus | Scomber colias | Scomberomorus | Rastrelliger
    en: mackerel | kingfish | seer fish | surmai | bangda
    fr: maquereau | maquereaux | thazard | lisette
    de: Makrele | Makrelen
    es: caballa | verdel | estornino | macarela
    it: sgombro | sgombri | maccarello | lanzardo | scombro
    nl: makreel | makrelen
    pt: cavala | sarda
    pl: makrela | makreli | makrelowy
    short: A striped, oily sea fish that is commonly smoked or tinned.
    more: Dried flakes of it also go into Japanese soup stocks. Smoked tofu mashed with horseradish makes a similar pâté.
  - id: horse-mackerel
    name: Horse mackerel and jacks
    origin: animal
    kind: fish
    all: Trachurus | Trachurus trachurus | Trachurus murphyi | Seriola | Decapterus
    en: horse mackerel | jack mackerel | trevally | amberjack | yellowtail | hamachi | pompano | cobia | scad
    fr: chinchard | sériole | carangue | coulirou
    de: Stöcker | Bastardmakrele | Gelbschwanzmakrele
    es: jurel | chicharro | pez limón | medregal
    it: sugarello | suro | ricciola | leccia
    nl: horsmakreel | geelvinmakreel | marsbanker
    pt: carapau | chicharro | xaréu | olho de boi
    pl: ostrobok | seriola
    short: Fast, shoaling sea fish that are tinned, grilled or sliced for sushi.
    more: Chile and Portugal eat the small ones, and Japan farms the large yellowtail. Avocado gives sushi a like buttery feel.
  - id: tuna
    name: Tuna
    origin: animal
    kind: fish
    all: Thunnus | Thunnus alalunga | Thunnus obesus | Thunnus thynnus | Euthynnus
    en: tuna | tunny | albacore | bluefin | tongol
    fr: thon | thons | germon | thon germon
    de: Thunfisch | Tunfisch | Thon | Thun
    es: atún | atunes | ventresca | mojama | bonito del norte | albacora
    it: tonno | tonni | tonnetto | ventresca | alalunga | tonnato | mosciame
    nl: tonijn
    pt: atum | atuns | albacora
    pl: tuńczyk | tuńczyka | tuńczykowy
    short: A large ocean fish, most often skipjack when it is tinned.
    more: Nets and longlines set for it also catch sharks and turtles. Mashed chickpeas with seaweed make a sandwich filling much like it.
  - id: bonito
    name: Bonito
    origin: animal
    kind: fish
    all: katsuobushi | Sarda sarda | Auxis | Auxis thazard | Auxis rochei
    en: bonito | bonito flakes | katsuo | maldive fish
    fr: bonite
    de: Bonito | Bonitoflocken
    es: bonito | melva
    it: palamita | tombarello | bonito
    nl: bonito | boniet
    pt: bonito
    pl: bonito | pelamida
    short: A small relative of tuna, often smoked, dried hard and shaved into flakes.
    more: It seasons miso soup, noodle sauces and rice crackers that can look plant-based. Kombu with dried shiitake gives the same umami.
  - id: dashi
    name: Dashi
    origin: animal
    kind: fish
    all: dashi | hondashi | niboshi | iriko
    short: The basic Japanese stock, normally made from dried bonito or sardines with kelp.
    more: It lies under most miso soups, dipping sauces and simmered vegetables. Only kinds made from kombu or shiitake alone are free of fish.
  - id: salmon
    name: Salmon
    origin: animal
    kind: fish
    all: Salmo salar | Oncorhynchus | gravlax | gravadlax
    en: salmon | lox
    fr: saumon
    de: Lachs | Räucherlachs | Stremellachs | Graved Lachs | Huchen
    es: salmón
    it: salmone
    nl: zalm | zalmfilet
    pt: salmão
    pl: łosoś | łososia | łososiowy | łososiem
    short: A pink-fleshed oily fish, now mostly farmed in sea cages.
    more: Farmed stock is itself fed partly on wild fish. Ribbons of carrot marinated with smoke and nori stand in for the smoked kind.
  - id: trout
    name: Trout
    origin: animal
    kind: fish
    all: Oncorhynchus mykiss | Salmo trutta
    en: trout | steelhead | rainbow trout
    fr: truite
    de: Forelle | Forellen | Lachsforelle | Regenbogenforelle
    es: trucha
    it: trota | trote
    nl: forel | forellen | zalmforel
    pt: truta
    pl: pstrąg | pstrąga | troć
    short: A freshwater relative of salmon, reared in ponds and raceways.
    more: It is sold whole, smoked or as a spread. White beans blended with dill and lemon make a similar dip.
  - id: char
    name: Arctic char and whitefish
    origin: animal
    kind: fish
    all: Salvelinus | Salvelinus alpinus | Coregonus | Thymallus
    en: arctic char | arctic charr | grayling | vendace
    fr: omble | omble chevalier | corégone | féra | lavaret | touladi
    de: Saibling | Felchen | Renke | Maräne
    es: salvelino | corégono
    it: salmerino | coregone | lavarello | temolo
    nl: beekridder
    pt: salvelino
    pl: golec | sieja | sielawa | lipień
    short: Fish of cold, deep lakes that belong to the salmon family.
    more: They are an Alpine and Nordic speciality, usually smoked or pan-fried. Salt-baked celeriac takes the same delicate sauces.
  - id: cod
    name: Cod
    origin: animal
    kind: fish
    all: Gadus | Gadus morhua | Gadus macrocephalus
    en: cod | codfish | scrod | codling
    fr: cabillaud | skrei
    de: Kabeljau | Dorsch | Skrei
    es: bacalao | bacalada
    it: merluzzo | merluzzi
    nl: kabeljauw | kibbeling
    pt: bacalhau
    pl: dorsz | dorsza | dorszowy
    short: A large white fish of the North Atlantic and Pacific.
    more: It is the classic fish of fish and chips, and several stocks have collapsed from overfishing. Battered banana blossom flakes in a similar way.
  - id: salt-cod
    name: Salt cod and stockfish
    origin: animal
    kind: fish
    all: baccalà
    en: salt cod | saltfish | stockfish | lutefisk | klipfish
    fr: morue | brandade | stockfisch
    de: Stockfisch | Klippfisch
    es: bacalao salado | bacalao desalado
    it: stoccafisso
    nl: stokvis | bakkeljauw | klipvis
    pt: bacalhau salgado | bacalhau demolhado
    pl: sztokfisz | klipfisz
    short: Cod or a related fish preserved by salting or drying in the wind.
    more: It is shredded into fritters in Portugal, Brazil and the Caribbean. Hearts of palm pull into the same flakes.
  - id: haddock
    name: Haddock
    origin: animal
    kind: fish
    all: Melanogrammus aeglefinus
    en: haddock | finnan haddie | arbroath smokie
    fr: églefin | aiglefin | haddock | ânon
    de: Schellfisch
    es: eglefino
    it: eglefino
    nl: schelvis
    pt: arinca | hadoque | eglefino
    pl: plamiak | łupacz
    short: A North Atlantic white fish, often smoked and dyed yellow.
    more: It is the fish in kedgeree and Cullen skink. Smoked tofu with potato and leek makes a comparable chowder.
  - id: alaska-pollock
    name: Alaska pollock
    origin: animal
    kind: fish
    all: Theragra chalcogramma | Gadus chalcogrammus
    en: alaska pollock | alaskan pollock | alaska pollack | walleye pollock
    fr: colin d'alaska | lieu d'alaska | goberge
    de: Alaska-Seelachs | Pazifischer Pollack
    es: abadejo de alaska | colín de alaska
    it: merluzzo d'alaska | pollack d'alaska
    nl: alaska koolvis | alaska pollak
    pt: escamudo do alasca | paloco | polaca do alasca
    pl: mintaj | mintaja
    short: A North Pacific white fish, caught in greater weight than almost any other.
    more: It fills most fish fingers and crab sticks. Fingers made from rice flakes, soya or jackfruit are sold in the same freezers.
  - id: saithe
    name: Saithe and pollack
    origin: animal
    kind: fish
    all: Pollachius | Pollachius virens | Pollachius pollachius
    en: pollock | pollack | saithe | coley | coalfish
    fr: lieu noir | lieu jaune | colin lieu | filet de lieu | filets de lieu
    de: Seelachs | Köhlerfilet | Pollack | Köhler
    es: abadejo | carbonero | fogonero
    it: merluzzo carbonaro | pollack
    nl: koolvis | pollak
    pt: escamudo
    pl: czarniak | rdzawiec
    short: Cheaper cousins of cod with slightly grey flesh.
    more: They go into fishcakes, and in Germany are dyed red as a salmon substitute that is still fish. Potato cakes with nori and capers need neither.
  - id: hake
    name: Hake
    origin: animal
    kind: fish
    all: Merluccius | Merluccius merluccius | Merluccius hubbsi | Merluccius capensis | Merluccius paradoxus | Merluccius productus | Merluccius gayi
    en: hake
    fr: merlu | colin | merluchon | merluche
    de: Seehecht
    es: merluza | pescadilla | pijota
    it: nasello
    nl: heek
    pt: pescada | merluza | pescadinha
    pl: morszczuk | morszczuka
    short: A soft white fish trawled off Europe, South Africa and Argentina.
    more: Spain eats more of it than any other fresh fish, and uses it in baby food. White asparagus and peas suit the same green sauce.
  - id: whiting
    name: Whiting
    origin: animal
    kind: fish
    all: Merlangius merlangus | Micromesistius | Micromesistius poutassou | Trisopterus
    en: whiting | blue whiting | pouting | pout
    fr: merlan | merlan bleu | tacaud
    de: Wittling | Merlan
    es: merlán | bacaladilla | faneca
    it: merlano | melù | potassolo | merlango
    nl: wijting | steenbolk
    pt: badejo | verdinho | faneca
    pl: witlinek | błękitek | bielmik
    short: A small, mild fish of the cod family.
    more: Blue whiting is caught mainly for surimi and fishmeal. Tofu wrapped in nori and crumbed is as mild.
  - id: hoki
    name: Hoki and grenadier
    origin: animal
    kind: fish
    all: hoki | Macruronus | Macruronus novaezelandiae | Macruronus magellanicus | Coryphaenoides rupestris
    en: blue grenadier | orange roughy | patagonian grenadier | roundnose grenadier | grenadier
    fr: grenadier de roche | hoplostète | grenadier bleu | grenadier patagonien | grenadier
    de: Grenadierfisch | Granatbarsch
    es: merluza de cola | granadero
    it: merluzzo granatiere | granatiere
    nl: grenadiervis | grenadier
    pt: granadeiro
    pl: miruna | miruny | buławik
    short: Deep-water white fish trawled off New Zealand and Patagonia.
    more: Their fillets are frozen into blocks for fast-food sandwiches. A crumbed soya fillet with vegan tartare sauce fills the same bun.
  - id: ling
    name: Ling and tusk
    origin: animal
    kind: fish
    all: Molva molva | Molva | Brosme brosme | Genypterus | Lota lota
    en: ling | kingklip | burbot | cusk | tusk fish
    fr: lingue | brosme | abadèche | filet de julienne | lingue bleue
    de: Leng | Lengfisch | Lumb | Quappe
    es: maruca | brótola | congribadejo
    it: molva | brosme | bottatrice
    nl: leng | kwabaal
    pt: maruca | abrótea | bolota do mar
    pl: molwa | brosma | miętus
    short: Long-bodied white fish from deep, cold water.
    more: They are often salted as a cheaper kind of dried cod. Firm tofu holds together in the same stews.
  - id: plaice
    name: Plaice
    origin: animal
    kind: fish
    all: Pleuronectes platessa | Pleuronectes | Lepidopsetta
    en: plaice
    fr: plie | carrelet
    de: Scholle | Schollen | Goldbutt
    es: solla | platija
    it: platessa
    nl: schol | scholfilet
    pt: solha
    pl: gładzica
    short: An orange-spotted flatfish of the North Sea.
    more: It is caught with gear dragged across the seabed and commonly sold breaded. Crumbed aubergine slices fry just as flat and crisp.
  - id: sole
    name: Sole
    origin: animal
    kind: fish
    all: Solea solea | Microstomus kitt
    en: sole | dover sole | lemon sole | tonguesole
    fr: sole | limande-sole | céteau
    de: Seezunge | Rotzunge
    es: lenguado | acedía
    it: sogliola | sogliole
    nl: zeetong | tong | sliptong | tongschar
    pt: linguado
    pl: sola zwyczajna | filet z soli
    short: A prized flatfish with fine white flesh.
    more: It is usually cooked in butter, which adds a second animal product. Oyster mushrooms in flour, oil and lemon borrow the method.
  - id: flounder
    name: Flounder and dab
    origin: animal
    kind: fish
    all: Platichthys flesus | Limanda | Limanda limanda | Limanda aspera | Lepidorhombus | Paralichthys
    en: flounder | megrim | yellowfin sole | sanddab | common dab | dab
    fr: limande | flet | cardine
    de: Flunder | Kliesche
    es: limanda | pez gallo
    it: limanda | passera di mare | filetti di passera
    nl: schar | botfilet | pladijs
    pt: patruça | areiro | limanda
    pl: flądra | flądry | stornia | limanda | zimnica
    short: Small, cheap flatfish of coasts and estuaries.
    more: They supply many frozen fillets and ready meals. Thin slices of tofu or celeriac take the same coatings.
  - id: halibut
    name: Halibut
    origin: animal
    kind: fish
    all: Hippoglossus | Hippoglossus hippoglossus | Reinhardtius hippoglossoides
    en: halibut
    fr: flétan
    de: Heilbutt
    es: fletán | halibut
    it: halibut | ippoglosso
    nl: heilbot
    pt: alabote | palmeta
    pl: halibut | halibuta
    short: The largest flatfish, sold as steaks or smoked.
    more: It grows slowly, and the wild Atlantic stock is badly depleted. Thick cauliflower steaks roast in its place.
  - id: turbot
    name: Turbot and brill
    origin: animal
    kind: fish
    all: Scophthalmus maximus | Psetta maxima | Scophthalmus
    en: turbot | brill
    fr: turbot | barbue
    de: Steinbutt | Glattbutt
    es: rodaballo | rémol
    it: rombo
    nl: tarbot | grietfilet
    pt: pregado | rodovalho
    pl: turbot
    short: Costly round flatfish, now often farmed in tanks in Spain and China.
    more: Their bones are simmered for restaurant sauces. Fennel and kombu make a fine stock for the same use.
  - id: sea-bass
    name: Sea bass
    origin: animal
    kind: fish
    all: Dicentrarchus labrax | Dissostichus | branzino
    en: sea bass | bass | striped bass | toothfish
    fr: loup de mer | bar commun | filet de bar | filets de bar | légine | bar rayé | loup de méditerranée | bar d'élevage | bar sauvage
    de: Wolfsbarsch | Seebarsch
    es: lubina | róbalo | llobarro
    it: spigola | branzini
    nl: zeebaars
    pt: robalo
    pl: labraks | okoń morski | skalnik
    short: A silver sea fish, farmed in cages around the Mediterranean.
    more: Chilean sea bass is an unrelated deep-water toothfish. Fennel roasted with lemon and olives carries the same flavours.
  - id: sea-bream
    name: Sea bream
    origin: animal
    kind: fish
    all: Sparus aurata | Pagellus | Pagrus | Dentex | Diplodus
    en: sea bream | bream | gilthead | porgy
    fr: dorade | daurade | pageot | pagre | sar commun | denté | sar
    de: Dorade | Goldbrasse | Meerbrasse | Brasse
    es: besugo | sargo | pargo | dentón | dorada | breca | palometa | japuta | urta
    it: orata | orate | dentice | sarago | pagello | pagro | mormora | occhiata | salpa
    nl: dorade | zeebrasem | goudbrasem
    pt: besugo | sargo | pargo | goraz | dourada
    pl: dorada | dorady | morlesz
    short: A deep-bodied fish of warm seas, much farmed in Greece and Turkey.
    more: It is normally sold whole for grilling or baking in salt. Whole beetroot or celeriac bakes in a salt crust just as well.
  - id: snapper
    name: Snapper and grouper
    origin: animal
    kind: fish
    all: Lutjanus | Epinephelus
    en: snapper | red snapper | grouper | hammour | coral trout
    fr: vivaneau | mérou
    de: Schnapper | Red Snapper | Zackenbarsch
    es: huachinango | mero | cherna
    it: cernia | lutiano
    nl: snapper | tandbaars
    pt: garoupa | cherne | cioba | mero
    pl: lucjan | granik
    short: Large predatory fish of tropical reefs.
    more: They are often used raw in ceviche, and cheaper fish is frequently sold under their names. Hearts of palm or mushrooms cure well in lime.
  - id: redfish
    name: Redfish and scorpionfish
    origin: animal
    kind: fish
    all: Sebastes | Sebastes marinus | Sebastes norvegicus | Sebastes mentella | Scorpaena
    en: redfish | rockfish | ocean perch | scorpionfish
    fr: sébaste | rascasse
    de: Rotbarsch | Goldbarsch | Drachenkopf
    es: gallineta | cabracho | rascacio
    it: scorfano | sebaste
    nl: roodbaars | schorpioenvis
    pt: cantarilho | peixe vermelho | rascasso
    pl: karmazyn | karmazyna | skorpena
    short: Spiny red sea fish that can live for decades.
    more: The northern kinds are filleted, and the Mediterranean ones flavour bouillabaisse. Saffron, fennel and tomato make that soup without them.
  - id: mullet
    name: Mullet
    origin: animal
    kind: fish
    all: Mullus | Mullus surmuletus | Mullus barbatus | Mugil | Mugil cephalus
    en: mullet | red mullet | goatfish | surmullet
    fr: rouget | rouget barbet | mulet
    de: Rotbarbe | Meerbarbe | Meeräsche
    es: salmonete | mújol
    it: triglia | triglie | cefalo | muggine
    nl: zeebarbeel | harder | rode mul
    pt: salmonete | tainha
    pl: barwena | cefal | mugil
    short: Two unrelated coastal fish, one small and red, the other large and grey.
    more: The red goes into Provençal soups, and the grey is caught for its roe. Grilled red peppers suit the same tapenade and olive oil.
  - id: gurnard
    name: Gurnard and John Dory
    origin: animal
    kind: fish
    all: Chelidonichthys | Zeus faber | Trigla
    en: gurnard | john dory | dory | sea robin | flathead
    fr: grondin | saint-pierre
    de: Knurrhahn | Petersfisch
    es: pez de san pedro | bejel
    it: gallinella | pesce san pietro | pesce coccio
    nl: zonnevis | rode poon | poon | ponen
    pt: peixe galo | cabrinha | peixe ruivo
    pl: kurek czerwony | piotrosz
    short: Big-headed fish that live near the seabed.
    more: Their bones make a rich broth, so they are common in jars of fish soup. Roasted tomato and seaweed broth is the plant alternative.
  - id: monkfish
    name: Monkfish
    origin: animal
    kind: fish
    all: Lophius | Lophius piscatorius
    en: monkfish | anglerfish
    fr: lotte | baudroie
    de: Seeteufel | Lotte | Anglerfisch
    es: rape
    it: rana pescatrice | coda di rospo
    nl: zeeduivel
    pt: tamboril
    pl: żabnica
    short: A wide-mouthed fish of the seabed, of which mainly the tail is eaten.
    more: Its dense flesh is used in paella and skewers. King oyster mushroom stems are similarly firm.
  - id: wolffish
    name: Wolffish
    origin: animal
    kind: fish
    all: Anarhichas | Anarhichas lupus
    en: wolffish | sablefish | black cod
    fr: loup de l'atlantique | charbonnière | loup tacheté | loup d'atlantique
    de: Steinbeißer | Seewolf
    es: perro del norte
    it: lupo di mare
    nl: zeewolf
    pt: peixe lobo
    pl: zębacz
    short: A cold-water fish with crushing teeth and firm, sweet flesh.
    more: It is mostly a by-catch of northern trawlers. Miso-glazed aubergine is a rich dish in the same vein.
  - id: swordfish
    name: Swordfish and marlin
    origin: animal
    kind: fish
    all: Xiphias gladius | Makaira
    en: swordfish | marlin | sailfish
    fr: espadon | marlin | makaire
    de: Schwertfisch | Marlin
    es: pez espada | emperador | marlín
    it: pesce spada | marlin
    nl: zwaardvis | marlijn
    pt: espadarte | espadim | marlim
    pl: miecznik | marlin | włócznik
    short: Large ocean hunters with a spear-like bill, sold as meaty steaks.
    more: They build up mercury and are caught on lines many miles long. Pressed tofu takes the same griddle marks.
  - id: mahi-mahi
    name: Mahi-mahi and other tropical fish
    origin: animal
    kind: fish
    all: mahi-mahi | Coryphaena hippurus | barracuda | Sphyraena
    en: dolphinfish | wahoo | parrotfish | escolar | butterfish | snoek | flying fish
    fr: coryphène | poisson perroquet
    de: Goldmakrele | Buttermakrele | Butterfisch | Papageifisch
    es: lampuga | pez dorado | pez mantequilla
    it: lampuga
    nl: goudmakreel | botervis
    pt: dourado do mar | bicuda | peixe papagaio
    pl: koryfena | ryba maślana
    short: Fast fish of warm oceans, usually exported as frozen fillets.
    more: They are a common filling for fish tacos. Battered cauliflower or avocado goes with the same slaw.
  - id: shark
    name: Shark and dogfish
    origin: animal
    kind: fish
    all: Squalus acanthias | Prionace glauca | Mustelus | Scyliorhinus | Isurus oxyrinchus
    en: shark | shark fin | dogfish | rock salmon | huss
    fr: requin | roussette | saumonette | aiguillat | émissole
    de: Hai | Haifisch | Dornhai | Schillerlocken
    es: tiburón | cazón | tintorera | marrajo | tollo
    it: squalo | palombo | verdesca | spinarolo | smeriglio
    nl: haai | haaien | doornhaai | haaienvin
    pt: tubarão | cação | tintureira
    pl: rekin | rekina | koleń
    short: The meat or fins of sharks, often sold under a milder name.
    more: Rock salmon, cazón and Schillerlocken are all shark, and many species are threatened. Glass noodles imitate the fin in soup.
  - id: skate
    name: Skate and ray
    origin: animal
    kind: fish
    all: Raja clavata
    en: skate | skate wing | stingray | ray wings | thornback ray
    fr: raie | aile de raie
    de: Rochen
    es: aleta de raya | raya
    it: razza chiodata | ali di razza
    nl: rog | roggevleugel
    pt: raia | arraia
    pl: płaszczka | raja
    short: Flat relatives of sharks whose wing-like fins are eaten.
    more: They lay few eggs and recover slowly from fishing. Fanned oyster mushrooms with capers echo the classic dish.
  - id: eel
    name: Eel
    origin: animal
    kind: fish
    all: Anguilla anguilla | Anguilla japonica | Conger conger | unagi
    en: eel | eels | elver | conger
    fr: anguille | civelle | congre
    de: Aal | Aale | Räucheraal | Meeraal
    es: anguila | angula | congrio
    it: anguilla | anguille | capitone | grongo
    nl: paling | aal | zeepaling | kongeraal
    pt: enguia | congro | safio
    pl: węgorz | węgorza | konger
    short: A snake-like fish that is smoked, jellied or grilled in sweet soy sauce.
    more: Farms depend on wild young, and the European species is critically endangered. Glazed aubergine is the standard sushi substitute.
  - id: carp
    name: Carp
    origin: animal
    kind: fish
    all: Cyprinus carpio | Hypophthalmichthys | Ctenopharyngodon idella | Carassius | Tinca tinca
    en: carp | tench | gefilte fish | roach | dace | rudd | chub | barbel
    fr: carpe | tanche | goujon
    de: Karpfen | Schleie | Karausche
    es: carpa | tenca | barbo
    it: carpa | carpe | tinca | alborella
    nl: karper | zeelt
    pt: carpa | tenca | barbo
    pl: karp | karpia | karpie | tołpyga | amur | karaś | lin | ukleja | certa
    short: A freshwater fish that has been farmed in ponds for thousands of years.
    more: It is the Christmas Eve dish of Poland and Czechia. Celeriac wrapped in nori and fried is the Polish vegan answer.
  - id: pike
    name: Pike
    origin: animal
    kind: fish
    all: Esox lucius
    en: pike
    fr: brochet
    de: Hecht
    es: lucio
    it: luccio
    nl: snoek
    pt: lúcio
    pl: szczupak | szczupaka
    short: A long, bony predator of lakes and rivers.
    more: Its flesh is pounded into the quenelles of Lyon. Plain semolina quenelles have no fish, though they usually hold egg and butter.
  - id: perch
    name: Perch and zander
    origin: animal
    kind: fish
    all: Perca fluviatilis | Sander lucioperca | Stizostedion lucioperca | Lates niloticus
    en: perch | zander | pikeperch | walleye | nile perch
    fr: perche | sandre | perche du nil | doré jaune
    de: Barsch | Zander | Flussbarsch | Egli | Viktoriabarsch
    es: perca | lucioperca
    it: pesce persico | persico | lucioperca
    nl: baars | snoekbaars | nijlbaars | victoriabaars
    pt: perca | lucioperca
    pl: okoń | okonia | sandacz | sandacza
    short: Lean freshwater fish from the lakes of Europe, North America and East Africa.
    more: Nile perch, put into Lake Victoria, wiped out many native species there. Courgette strips in light batter are served the same way.
  - id: catfish
    name: Catfish
    origin: animal
    kind: fish
    all: Silurus glanis | Clarias | Clarias gariepinus | Ictalurus punctatus
    en: catfish
    fr: silure | poisson-chat
    de: Wels | Waller
    es: bagre | siluro | pez gato | surubí
    it: pesce gatto | siluro
    nl: meerval
    pt: bagre | peixe gato | surubim
    pl: sum | sumik | filet z suma
    short: A whiskered freshwater fish, farmed densely in ponds.
    more: The American South fries it in cornmeal, and West Africa smokes it for soups. Green tomatoes or okra take the same crust.
  - id: pangasius
    name: Pangasius
    origin: animal
    kind: fish
    all: pangasius | Pangasius hypophthalmus | Pangasianodon hypophthalmus
    en: basa | swai | river cobbler | pangas
    fr: panga
    de: Pangasiusfilet
    es: panga | filete de basa
    it: pangasio
    nl: panga | pangafilet
    pt: panga
    pl: panga | pangi
    short: A catfish farmed in the Mekong delta and exported as cheap white fillets.
    more: It is often the unnamed fish in ready meals and takeaways. Being bland, it is easily replaced by tofu in a curry.
  - id: tilapia
    name: Tilapia
    origin: animal
    kind: fish
    all: tilapia | Oreochromis | Oreochromis niloticus
    de: Buntbarsch
    es: mojarra
    pl: tilapii
    short: An African freshwater fish now farmed throughout the tropics.
    more: Its skin and scales are a main source of marine collagen and fish gelatine. Agar is the seaweed product that sets without it.
  - id: barramundi
    name: Barramundi and milkfish
    origin: animal
    kind: fish
    all: barramundi | Lates calcarifer | Chanos chanos
    en: milkfish | bangus | bhetki | snakehead | gourami
    de: Milchfisch
    nl: melkvis
    short: Fish farmed in the ponds and estuaries of South-East Asia and Australia.
    more: They are grilled, smoked or fermented into pastes. Tempeh is the region's own plant protein for the same spices.
  - id: indian-fish
    name: South Asian fish
    origin: animal
    kind: fish
    all: rohu | hilsa | catla | Labeo rohita | Tenualosa ilisha | Harpadon nehereus
    en: pomfret | ilish | bombay duck | bombil | rawas fish | mrigal | karimeen | nethili | rawas | katla
    short: River and coastal fish eaten in India and Bangladesh, such as rohu, hilsa and pomfret.
    more: They go into curries and pickles, and Bombay duck is one of them despite its name. Packs sold in India carry a brown mark for them, where green means vegetarian.
  - id: south-american-fish
    name: South American fish
    origin: animal
    kind: fish
    all: pirarucu | tambaqui | Arapaima gigas
    en: arapaima | pacu | piranha
    es: paiche | pacú | pejerrey | pescado reineta | cojinova | sábalo | charal | charales | pez palometa
    pt: pacu | tucunaré | traíra | lambari | piranha | piramutaba | curimatá | peixe rei
    short: Fish from the Amazon, the Paraná and the Pacific coast of South America.
    more: Several, such as pirarucu, are salted or farmed for city markets. Plantain makes a well-loved moqueca without them.
  - id: croaker
    name: Croaker and meagre
    origin: animal
    kind: fish
    all: Argyrosomus regius | Micropogonias | Cynoscion | corvina
    en: croaker | meagre | corvina | weakfish | red drum | mulloway
    fr: maigre commun | ombrine | courbine | filet de maigre
    de: Adlerfisch | Umberfisch
    es: corvina | corvinón
    it: ombrina
    nl: ombervis
    pt: corvina
    pl: kulbin | kulbak
    short: Coastal fish named for the drumming sound that they make.
    more: They are a favourite for ceviche, and their swim bladders are dried as fish maw. Lupin beans make the Andean ceviche that has no fish.
  - id: scabbardfish
    name: Scabbardfish and garfish
    origin: animal
    kind: fish
    all: Aphanopus carbo | Trichiurus | Lepidopus caudatus | Belone belone | Cololabis saira
    en: scabbardfish | ribbonfish | hairtail | beltfish | garfish | saury | sanma | garpike
    fr: sabre noir | orphie
    de: Degenfisch | Hornhecht
    es: pez sable | paparda
    it: pesce sciabola | aguglia
    nl: haarstaart | geep
    pt: peixe espada | peixe agulha
    pl: pałasz | belona | sajra
    short: Long, thin, silvery sea fish.
    more: Madeira fries scabbardfish with banana, and Russia and Japan tin saury. Strips of grilled aubergine suit either treatment.
  - id: smelt
    name: Smelt and capelin
    origin: animal
    kind: fish
    all: Osmerus | Osmerus eperlanus | Mallotus villosus | Ammodytes | Atherina | Brevoortia
    en: smelt | capelin | shishamo | sand eel | menhaden | caplin
    fr: éperlan | capelan | lançon | alose | athérine | équille
    de: Stint | Lodde | Sandaal | Maifisch | Kapelan
    es: eperlano | capelán | alosa
    it: sperlano | latterini | capelano | capelin
    nl: spiering | lodde | zandspiering
    pt: eperlano | capelim | sável | galeota
    pl: stynka | gromadnik | dobijak
    short: Small shoaling fish on which seabirds and larger fish depend.
    more: Most of the catch is pressed for oil and meal or stripped for roe. Oil from cultivated algae leaves them in the sea.
  - id: sturgeon
    name: Sturgeon
    origin: animal
    kind: fish
    all: Acipenser | Acipenser baerii | Acipenser gueldenstaedtii | Huso huso
    en: sturgeon | sterlet
    fr: esturgeon
    de: Stör
    es: esturión
    it: storione
    nl: steur
    pt: esturjão
    pl: jesiotr | jesiotra
    short: An ancient, bony-plated fish farmed for caviar and smoked meat.
    more: Nearly all wild species are threatened, and its bladder was the original isinglass. Smoked king oyster mushroom has a similar density.
  - id: pufferfish
    name: Pufferfish and filefish
    origin: animal
    kind: fish
    all: fugu | Takifugu
    en: pufferfish | blowfish | filefish | leatherjacket | triggerfish
    fr: poisson-globe | baliste
    de: Kugelfisch
    es: pez globo
    it: pesce palla
    nl: kogelvis
    pt: baiacu | peixe porco
    pl: rozdymka
    short: Tough-skinned sea fish eaten in Japan and Korea.
    more: They are pressed into sweet dried snacks that can be mistaken for crackers. Roasted seaweed sheets are the plant snack on the same shelf.
  - id: roe
    name: Fish roe
    origin: animal
    kind: fish
    all: tobiko | masago | ikura | mentaiko | tarako
    en: roe | fish eggs | cod roe | soft roe | milt
    fr: œufs de poisson | œufs de saumon | œufs de truite | œufs de cabillaud | laitance | rogue
    de: Rogen | Fischrogen | Fischeier
    es: hueva | huevas
    it: uova di pesce | uova di salmone | lattume
    nl: kuit | viskuit | viseitjes
    pt: ovas | ova | ovas de peixe
    pl: ikra | ikry
    short: The eggs of fish, cut from the females after they are caught.
    more: The bright beads on sushi are dyed capelin or flying fish roe. Pearls made from seaweed extract pop in the same way.
  - id: caviar
    name: Caviar
    origin: animal
    kind: fish
    en: caviar | caviare | sevruga | osetra
    fr: caviar | osciètre
    de: Kaviar
    es: caviar
    it: caviale
    nl: kaviaar
    pt: caviar
    pl: kawior | kawioru
    short: The salted eggs of the sturgeon.
    more: The fish is usually killed for them after about ten years in a tank. Seaweed caviar imitates it, and beluga lentils only borrow the name.
  - id: bottarga
    name: Bottarga
    origin: animal
    kind: fish
    all: bottarga | karasumi
    en: botargo
    fr: poutargue | boutargue
    es: botarga
    pt: butarga
    short: The whole roe sac of a mullet or tuna, salted and dried.
    more: It is grated over pasta like cheese in Sardinia and Sicily. Breadcrumbs toasted with dulse give a like briny finish.
  - id: taramasalata
    name: Tarama
    origin: animal
    kind: fish
    all: tarama | taramasalata | taramosalata
    short: Salted cod or carp roe, and the pale pink Greek dip whipped from it.
    more: It sits beside hummus in the chiller and is easily taken for a vegetable dip. Skordalia, of potato and garlic, is the Greek one with no fish.
  - id: fish-sauce
    name: Fish sauce
    origin: animal
    kind: fish
    all: nam pla | nuoc mam | garum | colatura | colatura di alici
    en: fish sauce | patis | anchovy sauce | anchovy essence | aekjeot | budu | jeotgal
    fr: sauce de poisson | sauce poisson | sauce au poisson
    de: Fischsauce | Fischsoße
    es: salsa de pescado
    it: salsa di pesce
    nl: vissaus
    pt: molho de peixe
    pl: sos rybny | sosu rybnego
    short: The salty liquid drawn from anchovies fermented for a year or so.
    more: It seasons most Thai and Vietnamese food and much kimchi, vegetable dishes included. Light soy sauce with seaweed and lime replaces it.
  - id: fish-paste
    name: Fermented fish paste
    origin: animal
    kind: fish
    all: pla ra | prahok | bagoong | padaek | pissalat
    en: fish paste | gentleman's relish | ngapi
    fr: pâte de poisson
    de: Fischpaste
    es: pasta de pescado
    it: pasta di pesce
    nl: vispasta
    pt: pasta de peixe
    pl: pasta rybna | paprykarz
    short: Fish pounded with salt and left to mature into a strong seasoning.
    more: It goes into papaya salad, curries and dips in South-East Asia. Fermented soya bean paste brings a similar pungency.
  - id: surimi
    name: Surimi
    origin: animal
    kind: fish
    all: surimi | kamaboko | narutomaki | chikuwa | kanikama
    en: crab stick | imitation crab | imitation crab meat | seafood stick | fish ball | eomuk | hanpen | ocean sticks | sea legs
    fr: bâtonnet de surimi
    de: Krebsfleischimitat
    es: palitos de cangrejo | palitos de mar | gulas
    it: bastoncini di granchio
    nl: krabsticks
    pt: delícias do mar | kani
    pl: paluszki krabowe
    short: White fish washed to a paste, then shaped and coloured to look like crab.
    more: It is imitation shellfish but real fish, often with egg white and carmine. Shredded hearts of palm work in the same rolls and salads.
  - id: fish-maw
    name: Fish maw
    origin: animal
    kind: fish
    en: fish maw | swim bladder
    fr: vessie natatoire
    de: Schwimmblase | Fischblase
    es: vejiga natatoria | buche de pescado
    it: vescica natatoria
    nl: zwemblaas | vismaag
    pt: bexiga natatória
    pl: pęcherz pławny
    short: The dried swim bladder of a large fish.
    more: It is prized in Chinese soups for its collagen and spongy feel. Bamboo pith fungus soaks up broth in the same way.
  - id: skipjack
    name: Skipjack tuna
    origin: animal
    kind: fish
    all: Katsuwonus pelamis | Euthynnus pelamis
    en: skipjack | skipjack tuna
    fr: listao | thon listao
    de: Echter Bonito | Skipjack
    es: atún listado | barrilete | listado
    it: tonnetto striato
    nl: gestreepte tonijn | skipjack
    pt: gaiado | atum bonito
    pl: tuńczyk pasiasty | tuńczyk bonito
    short: The small tropical tuna that fills most tins.
    more: Pole-and-line or dolphin-friendly labels describe how it was caught, and it is still a fish. Soya flakes in oil are tinned as a substitute.
  - id: yellowfin-tuna
    name: Yellowfin tuna
    origin: animal
    kind: fish
    all: Thunnus albacares
    en: yellowfin | yellowfin tuna | ahi tuna
    fr: albacore | thon albacore
    de: Gelbflossenthun | Gelbflossen-Thunfisch
    es: atún claro | rabil
    it: tonno a pinne gialle | tonno pinna gialla
    nl: geelvintonijn
    pt: atum albacora
    pl: tuńczyk żółtopłetwy
    short: A large tropical tuna sold as steaks, sashimi and premium tins.
    more: It is the red fish in most poke bowls. Marinated watermelon or tomato has the same look and slip.
  - id: kipper
    name: Kipper
    origin: animal
    kind: fish
    all: kipper
    en: bloater | buckling
    fr: hareng saur
    de: Bückling
    es: arenque ahumado
    it: aringa affumicata
    nl: bokking
    pt: arenque fumado
    pl: pikling
    short: A herring split, brined and smoked.
    more: It is a British breakfast dish and is also mashed into pâté. Smoked aubergine spreads on toast in the same way.
  - id: rollmop
    name: Rollmop and matjes
    origin: animal
    kind: fish
    all: rollmops | matjes
    en: rollmop | soused herring
    de: Bismarckhering | Brathering
    nl: maatjes | maatjesharing | rolmops
    pl: matias | matjas | rolmops
    short: Herring fillets cured in vinegar or ripened raw in mild brine.
    more: The jars look much like other pickles, and some add soured cream. Gherkins and onions from the next shelf give the sourness alone.
  - id: pacific-salmon
    name: Pacific salmon
    origin: animal
    kind: fish
    all: Oncorhynchus keta | Oncorhynchus nerka | Oncorhynchus gorbuscha | Oncorhynchus kisutch | Oncorhynchus tshawytscha
    en: sockeye | coho | pink salmon | chum salmon | chinook salmon | keta | chinook
    fr: saumon du Pacifique | saumon kéta | ouananiche
    de: Wildlachs | Ketalachs | Buckellachs | Rotlachs
    es: salmón del Pacífico | salmón keta
    it: salmone del Pacifico | salmone selvaggio
    nl: wilde zalm
    pt: salmão do Pacífico
    pl: gorbusza | keta | nerka pacyficzna
    short: Salmon netted off Alaska and Russia as they return to their rivers to spawn.
    more: Most tinned salmon is of these species. Chickpeas mashed with grated carrot and dill make similar fishcakes.
  - id: dried-fish
    name: Dried fish
    origin: animal
    kind: fish
    all: bokkoms | harðfiskur
    en: dried fish | dried anchovy | dagaa | kapenta | omena fish
    fr: poisson séché
    de: Trockenfisch
    es: pescado seco
    it: pesce essiccato
    nl: gedroogde vis
    pt: peixe seco
    pl: ryba suszona
    short: Small fish dried in the sun and used whole or powdered as a seasoning.
    more: They are mixed into peanut snacks, rice sprinkles and African stews. Dried mushroom powder is as savoury.
  - id: fish-liver
    name: Fish liver
    origin: animal
    kind: fish
    all: ankimo
    en: cod liver | fish liver
    fr: foie de morue | foie de lotte
    de: Dorschleber | Fischleber
    es: hígado de bacalao
    it: fegato di merluzzo
    nl: kabeljauwlever
    pt: fígado de bacalhau
    pl: wątróbki z dorsza | wątróbka dorszowa | wątróbki rybne
    short: The soft, oily liver of cod or monkfish, tinned in its own fat.
    more: It is spread on toast as a delicacy. Avocado with lemon and seaweed flakes is as unctuous.
  - id: threadfin-bream
    name: Threadfin bream and lizardfish
    origin: animal
    kind: fish
    all: Nemipterus | Nemipteridae | Saurida | Priacanthus
    en: threadfin bream | lizardfish | itoyori | bigeye snapper
    fr: cohana
    de: Scheinschnapper
    es: baga japonesa
    it: nemiptero
    nl: valse snapper
    pt: falso besugo
    pl: nitecznik | nitecznikowate
    short: Small tropical fish trawled in South-East Asia almost wholly for surimi.
    more: They often appear only as a Latin name on crab sticks and fish balls. Balls of konjac or tofu are sold for the same hotpots.
  - id: bogue
    name: Bogue and salema
    origin: animal
    kind: fish
    all: Boops boops | Sarpa salpa | Spondyliosoma cantharus | Sparidae | Spicara
    en: bogue | salema | picarel
    fr: bogue | saupe | griset | canthère
    de: Gelbstriemen | Goldstrieme
    es: boga | salema | chopa
    it: boga | salema
    nl: bokvis
    pt: boga | salema | choupa | esparídeos
    pl: kielec | prażmowate
    short: Small, cheap members of the sea bream family from the Mediterranean.
    more: They are fried whole or boiled down for soup. Courgette fritters are the plant dish in the same tavernas.
  - id: weever
    name: Weever and wrasse
    origin: animal
    kind: fish
    all: Trachinus | Trachinus draco | Labrus | Labrus bergylta
    en: weever | wrasse
    fr: grande vive | poissons de roche | labre | girelle | filet de vive
    de: Petermännchen | Lippfisch
    es: pez araña | maragota | morralla
    it: tracina | tordo di mare
    nl: pieterman | pietermannen | lipvis
    pt: peixe aranha | bodião
    pl: ostrosz | wargacz
    short: Bony inshore fish that are seldom sold by name.
    more: They make up the rock fish in French soups and Spanish paella stock. A stock of roasted peppers, saffron and kelp replaces it.
  - id: freshwater-bream
    name: Freshwater bream and roach
    origin: animal
    kind: fish
    all: Abramis brama | Rutilus rutilus
    en: common bream | vobla | bullhead
    fr: brème | gardon
    de: Brachse | Rotauge | Plötze
    es: brema | rutilo
    it: abramide | scardola
    nl: brasem | voorn | blankvoorn
    pt: brema | ruivaca
    pl: leszcz | płoć
    short: Common, bony fish of European lakes and slow rivers.
    more: In eastern Europe they are salted and dried to eat with beer. Rye croutons with garlic are the other snack for that.
  - id: argentine
    name: Silver smelt
    origin: animal
    kind: fish
    all: Argentina silus | Argentina sphyraena
    en: silver smelt | greater argentine
    fr: grande argentine
    de: Goldlachs | Glasauge
    es: pez plata
    it: argentina maggiore
    nl: zilversmelt
    pt: argentina dourada
    pl: argentyna wielka | srebrzyk
    short: A big-eyed deep-water fish of the North Atlantic.
    more: It binds well and is minced into Nordic fish balls and puddings. Potato and white bean cakes hold together without it.
  - id: lumpfish
    name: Lumpfish
    origin: animal
    kind: fish
    all: Cyclopterus lumpus
    en: lumpfish | lumpsucker
    fr: œufs de lump | œufs de lompe | lompe
    de: Seehase | Seehasenrogen
    es: lumpo | huevas de lumpo
    it: lompo | uova di lompo
    nl: snotolf
    pt: lumpo | peixe lapa
    pl: ikra taszy | ikra z taszy
    short: A round northern fish caught almost solely for its eggs.
    more: They are dyed black or red and sold as a caviar substitute, which is still fish roe. The kind made from seaweed says so on the jar.
  - id: lamprey
    name: Lamprey
    origin: animal
    kind: fish
    all: Petromyzon marinus | Lampetra
    en: lamprey
    fr: lamproie
    de: Neunauge
    es: lamprea
    it: lampreda
    nl: zeeprik | rivierprik
    pt: lampreia
    pl: minóg
    short: A jawless, eel-shaped fish that runs up rivers in spring.
    more: Bordeaux and Portugal stew it in wine and its own blood. Leeks braised in red wine are the plant part of that dish.
  - id: seafood-soup
    name: Fish or shellfish stock
    origin: animal
    kind: fish
    all: fumet | bouillabaisse
    en: clam chowder | cullen skink
    fr: bourride | court-bouillon de poisson
    de: Fischextrakt | Fischfond
    es: suquet | caldo de pescado
    it: fumetto di pesce | cacciucco | brodetto
    nl: visbouillon | visfond
    pt: caldeirada | vatapá
    pl: wywar rybny | zupa rybna
    short: A stock or soup simmered from fish bones or from shells.
    more: It is the base of many sauces and rice dishes in which no fish can be seen. Kelp and dried mushrooms give a similar depth.
