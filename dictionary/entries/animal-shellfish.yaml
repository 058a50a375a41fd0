category: animal
entries:
  - id: shellfish
    name: Shellfish and seafood
    origin: animal
    kind: shellfish
    all: frutti di mare | fruits de mer
    en: shellfish | seafood
    fr: coquillage | fruit de mer | produits de la mer
    de: Meeresfrüchte | Schalentier | Schalentiere | Meerestiere
    es: marisco | mariscos | frutos del mar | frutos de mar
    nl: zeevruchten | schelpdier | schelpdieren | schaal- en schelpdieren
    pt: marisco | frutos do mar
    pl: owoce morza | owoców morza | owocami morza
    short: A general name for sea animals such as prawns, mussels and squid.
    more: Mixes and extracts flavour noodles, paella and crackers. Despite names like fruits of the sea, none is a plant, and only seaweed gives that taste from one.
  - id: crustacean
    name: Crustaceans
    origin: animal
    kind: shellfish
    all: Crustacea
    en: crustacean | chitin
    fr: crustacé | crustacés | chitine
    de: Krebstier | Krebstiere | Krustentier | Krustentiere | Chitin
    es: crustáceo | quitina
    it: crostaceo | crostacei | chitina
    nl: schaaldier | schaaldieren | chitine
    pt: crustáceo | quitina
    pl: skorupiak | skorupiaki | skorupiaków | chityna
    short: The group of jointed, hard-shelled animals that includes prawns, crabs and lobsters.
    more: They are a major allergen, so labels must flag even a little in a curry paste. British law recognises many of them as able to feel pain.
  - id: mollusc
    name: Molluscs
    origin: animal
    kind: shellfish
    all: Mollusca
    en: mollusc | mollusk | bivalve | cephalopod
    fr: mollusque | céphalopode | bivalve
    de: Weichtier | Weichtiere | Mollusken | Kopffüßer
    es: molusco | bivalvo | cefalópodo
    it: mollusco | molluschi | bivalvi | cefalopodi
    nl: weekdier | weekdieren
    pt: molusco | bivalve | cefalópode
    pl: mięczak | mięczaki | mięczaków | głowonogi
    short: The group of soft-bodied animals that includes mussels, oysters, snails and squid.
    more: In a stir-fry sauce the word nearly always points to oyster extract. Sauces based on mushrooms carry no such warning.
  - id: prawn
    name: Prawn
    origin: animal
    kind: shellfish
    all: Penaeus | Penaeus vannamei | Litopenaeus vannamei | Penaeus monodon | Pandalus borealis | Pandalus | Pleoticus muelleri | Metapenaeus | Parapenaeus longirostris | Macrobrachium | Solenocera | Parapenaeopsis | Penaeidae | Heterocarpus | Plesiopenaeus edwardsianus | Aristaeomorpha foliacea | Fenneropenaeus
    en: prawn | shrimp | king prawn | tiger prawn | jhinga | ebi
    fr: crevette | gambas | ouassous
    de: Garnele | Garnelen | Shrimp | Shrimps | Crevette | Gambas | Riesengarnele | Carabineros
    es: gamba | gambas | langostino | camarón | camarones | gambón | carabinero
    it: gambero | gamberi | gamberetto | gamberetti | gamberone | gamberoni | mazzancolla | mazzancolle
    nl: garnaal | garnalen | gamba | gamba's
    pt: camarão | camarões | gamba | gambas
    pl: krewetka | krewetki | krewetek | krewetkowy
    short: A small swimming crustacean, trawled at sea or farmed in tropical ponds.
    more: Dried and ground, it hides in crackers, sambals and kimchi. Plant prawns are moulded from konjac.
  - id: brown-shrimp
    name: Brown shrimp
    origin: animal
    kind: shellfish
    all: Crangon crangon | Palaemon
    en: brown shrimp | potted shrimps
    fr: crevette grise | crevettes grises
    de: Nordseekrabben | Nordseegarnele | Büsumer Krabben
    es: quisquilla
    it: gambero grigio | schie
    nl: hollandse garnalen | grijze garnalen | noordzeegarnalen
    pt: camarão negro
    pl: garnela
    short: A tiny grey shrimp netted in the shallows of the North Sea.
    more: It fills Belgian croquettes and is potted in butter in Lancashire. Chopped mushrooms with mace and seaweed make a similar filling.
  - id: shrimp-paste
    name: Shrimp paste
    origin: animal
    kind: shellfish
    all: belacan | terasi | trassi | trassie | kapi | saeujeot | Acetes japonicus
    en: shrimp paste | prawn paste | blachan | belachan | hae ko | xo sauce
    fr: pâte de crevette | pâte de crevettes
    de: Garnelenpaste | Shrimppaste
    es: pasta de gambas | pasta de camarón
    it: pasta di gamberetti | pasta di gamberi
    nl: garnalenpasta
    pt: pasta de camarão
    pl: pasta krewetkowa
    short: Tiny shrimps salted, fermented and dried into a pungent block.
    more: It is the reason that many Thai curry pastes and sambals are not vegetarian. Brands that leave it out use miso or just salt.
  - id: krill
    name: Krill
    origin: animal
    kind: shellfish
    all: krill | Euphausia superba
    de: Krillöl
    es: kril
    nl: krillolie
    pl: kryl | kryla
    short: Small crustaceans that swarm in the Antarctic and feed its whales and penguins.
    more: They are trawled for a red omega-3 oil. Capsules of algal oil contain the same fatty acids.
  - id: crab
    name: Crab
    origin: animal
    kind: shellfish
    all: Cancer pagurus | Portunus | Callinectes sapidus | Chionoecetes | Chionoecetes opilio | Paralithodes camtschaticus | Maja squinado | Scylla serrata | Carcinus maenas
    en: crab | crabmeat | king crab | snow crab
    fr: crabe | araignée de mer | étrille | chair de tourteau | crabe tourteau | pinces de tourteau | dormeur
    de: Krabbe | Krabben | Taschenkrebs | Königskrabbe | Seespinne
    es: cangrejo | centollo | centolla | buey de mar | nécora | jaiba
    it: granchio | granchi | granseola | granciporro | moeche
    nl: krab | krabben | krabvlees | noordzeekrab
    pt: caranguejo | sapateira | santola | siri | navalheira | caranguejola | aratu | guaiamum
    pl: krab | kraba | kraby | krabów | krabowy
    short: A broad-shelled crustacean, caught in pots and usually boiled alive.
    more: Its extract flavours seafood sticks and soups. Artichoke hearts or lion's mane mushroom shred into good cakes, and crab apples are only fruit.
  - id: lobster
    name: Lobster
    origin: animal
    kind: shellfish
    all: Homarus | Homarus americanus | Homarus gammarus
    en: lobster
    fr: homard
    de: Hummer
    es: bogavante | lubigante
    it: astice | astici | omaro
    nl: kreeft | kreeften | zeekreeft
    pt: lavagante
    pl: homar | homara
    short: A large clawed crustacean of the North Atlantic.
    more: Its shells are roasted and crushed to make bisque. Tomato, brandy and kombu give a soup much of the same character.
  - id: spiny-lobster
    name: Spiny lobster
    origin: animal
    kind: shellfish
    all: Palinurus | Panulirus | Jasus | Thenus
    en: spiny lobster | rock lobster | slipper lobster | moreton bay bug | balmain bug | langouste
    fr: langouste | cigale de mer
    de: Languste | Bärenkrebs
    es: langosta | santiaguiño
    it: aragosta | aragoste | magnosa
    nl: langoest
    pt: lagosta | cavaco
    pl: langusta
    short: A clawless lobster of warm seas, eaten for its tail.
    more: Much of the catch is flown alive to distant markets. Thick hearts of palm can be grilled in its place.
  - id: langoustine
    name: Langoustine
    origin: animal
    kind: shellfish
    all: Nephrops norvegicus | Nephrops | scampi | Squilla mantis
    en: langoustine | dublin bay prawn | norway lobster | mantis shrimp
    fr: langoustine | squille
    de: Kaisergranat | Kaiserhummer
    es: cigala | galera
    it: scampo | canocchia | canocchie | pannocchia di mare
    nl: langoustine | noorse kreeft
    pt: lagostim
    pl: homarzec | langustynka
    short: A slim orange lobster whose tails are breaded as scampi.
    more: It is trawled from muddy seabeds with a heavy by-catch. Crumbed mushroom pieces with lemon fill the same basket.
  - id: crayfish
    name: Crayfish
    origin: animal
    kind: shellfish
    all: Procambarus clarkii | Astacus | Astacus astacus | Pacifastacus leniusculus
    en: crayfish | crawfish | crawdad | yabby | yabbies | marron crayfish
    fr: écrevisse
    de: Flusskrebs | Krebs | Krebse | Flusskrebse
    es: cangrejo de río | acocil
    it: gambero di fiume | gamberi di fiume
    nl: rivierkreeft | rivierkreeftjes
    pt: lagostim do rio
    pl: rak | raki | raków | rakowy | szyjki rakowe | raka
    short: A small freshwater lobster, farmed mostly in China and Louisiana.
    more: In Nigerian cooking the word means ground dried shrimp, used in nearly every soup. Fermented locust beans give those soups depth without it.
  - id: barnacle
    name: Barnacle
    origin: animal
    kind: shellfish
    all: Pollicipes pollicipes | percebes
    en: barnacle | goose barnacle
    fr: pouce-pied | pouces-pieds
    de: Entenmuschel
    es: percebe | picoroco
    it: lepade
    nl: eendenmossel
    pt: perceve | craca
    pl: kaczenica | pąkla
    short: A crustacean that lives cemented to wave-beaten rocks.
    more: It can look like a plant, and is cut from the cliffs of Galicia and Portugal by hand. Fresh codium seaweed tastes strikingly similar.
  - id: mussel
    name: Mussel
    origin: animal
    kind: shellfish
    all: Mytilus | Mytilus edulis | Mytilus galloprovincialis | Mytilus chilensis
    en: mussel
    fr: moule | moules
    de: Miesmuschel | Muschel | Muscheln | Muschelfleisch
    es: mejillón | mejillones | chorito | cholga
    it: cozza | cozze | mitilo | mitili | datteri di mare
    nl: mossel | mosselen | mosselvlees
    pt: mexilhão | mexilhões | sururu
    pl: małż | małże | małży | omułek | omułki | mule
    short: A dark-shelled mollusc, grown on ropes or stakes in the sea.
    more: It has no brain, but it is an animal, and vegan standards exclude it. Mushrooms steamed with wine and shallots make a similar broth.
  - id: green-lipped-mussel
    name: Green-lipped mussel
    origin: animal
    kind: shellfish
    all: Perna canaliculus | Perna viridis
    en: green-lipped mussel | greenshell mussel
    fr: moule verte | moules vertes
    de: Grünlippmuschel | Grünschalmuschel
    es: mejillón de labio verde
    it: cozza verde
    nl: groenlipmossel
    pt: mexilhão de lábios verdes
    pl: małż zielonowargowy | omułek zielonowargowy
    short: A large mussel farmed in New Zealand.
    more: Freeze-dried, it is a common ingredient of joint supplements for people and dogs. Rosehip and turmeric products are the plant ones in that aisle.
  - id: oyster
    name: Oyster
    origin: animal
    kind: shellfish
    all: Crassostrea | Crassostrea gigas | Magallana gigas | Ostrea edulis
    en: oyster
    fr: huître | huîtres
    de: Auster | Austern
    es: ostra | ostión | ostiones
    it: ostrica | ostriche
    nl: oester | oesters
    pt: ostra
    pl: ostryga | ostrygi | ostryg | ostrygowy
    short: A rough-shelled mollusc, often eaten alive.
    more: Its extract goes into sauces, zinc supplements and a few stouts. Oyster mushrooms and oyster leaf are named after it but are not animal.
  - id: oyster-sauce
    name: Oyster sauce
    origin: animal
    kind: shellfish
    en: oyster sauce | oyster flavoured sauce | oyster flavored sauce
    fr: sauce d'huître | sauce huître | sauce aux huîtres
    de: Austernsauce | Austernsoße
    es: salsa de ostras | salsa de ostión
    it: salsa di ostriche | salsa d'ostrica
    nl: oestersaus
    pt: molho de ostra | molho de ostras
    pl: sos ostrygowy | sosu ostrygowego
    short: A thick brown sauce of oyster extract, sugar and starch.
    more: Cantonese cooks pour it over greens and tofu, so vegetable dishes often contain it. Mushroom stir-fry sauce is sold as its direct replacement.
  - id: scallop
    name: Scallop
    origin: animal
    kind: shellfish
    all: Pecten maximus | Placopecten magellanicus | Argopecten | Argopecten purpuratus | Aequipecten opercularis | Chlamys | Chlamys opercularis | Zygochlamys patagonica | Patinopecten yessoensis
    en: scallop | conpoy | queenies
    fr: saint-jacques | noix de saint-jacques | coquille saint-jacques | coquilles saint-jacques | st-jacques | noix de st-jacques | pétoncle | peigne du canada | peigne du pérou | peigne hauturier | vanneau
    de: Jakobsmuschel | Kammmuschel | Pilgermuschel
    es: vieira | zamburiña | volandeira | callo de hacha | concha de abanico | venera
    it: capasanta | capesante | cappasanta | cappesante | canestrello di mare | canestrello
    nl: sint-jakobsschelp | jakobsschelp | coquille | coquilles | mantelschelp | grote mantel | wijde mantel
    pt: vieira
    pl: przegrzebek | przegrzebki | małże świętego jakuba
    short: The round white muscle of a fan-shaped swimming mollusc.
    more: Most are dredged, which ploughs up the seabed. Scored rounds of king oyster mushroom sear almost identically.
  - id: clam
    name: Clam
    origin: animal
    kind: shellfish
    all: Ruditapes | Ruditapes philippinarum | Ruditapes decussatus | Chamelea gallina | Venus gallina | Meretrix | Meretrix lyrata | Paphia undulata | Mercenaria mercenaria | Donax | vongole | Paratapes undulatus | Paphia textile
    en: clam | quahog | geoduck | clamato | pipi
    fr: palourde | praire | clam | telline | amande de mer | clovisse | mye
    de: Venusmuschel | Teppichmuschel
    es: almeja | chirla | coquina | machas
    it: vongola | tellina | telline | arselle | fasolari | lupini di mare | tartufi di mare
    nl: venusschelp | tapijtschelp | clam
    pt: amêijoa | conquilha | vôngole | lambreta | cadelinhas
    pl: małże wenus
    short: A two-shelled mollusc dug or dredged from sand.
    more: Its juice is the base of chowder and of some tomato cocktails. Diced mushrooms and kelp make a chowder with the same tang.
  - id: cockle
    name: Cockle
    origin: animal
    kind: shellfish
    all: Cerastoderma edule | Cardium edule | Anadara
    en: cockle
    fr: bucarde | coques de mer | coques décortiquées | chair de coques
    de: Herzmuschel
    es: berberecho
    it: cuore edule | cuori di mare
    nl: kokkel | kokkels | kokhaan | kokkelschelp
    pt: berbigão | berbigões
    pl: sercówka | sercówki
    short: A small ribbed mollusc raked from tidal flats.
    more: It is pickled in Britain and tinned in Spain. Laverbread, its partner at a Welsh breakfast, is seaweed.
  - id: razor-clam
    name: Razor clam
    origin: animal
    kind: shellfish
    all: Ensis | Ensis directus | Solen marginatus
    en: razor clam | razor shell
    fr: couteau de mer | couteaux de mer
    de: Schwertmuschel | Scheidenmuschel
    es: navaja | longueirón
    it: cannolicchio | cannolicchi
    nl: scheermes | scheermessen | mesheft
    pt: lingueirão | navalha
    pl: okładniczka
    short: A long, narrow mollusc that burrows upright in sand.
    more: It is grilled with garlic or sold in tins. White asparagus has a similar shape and sweetness.
  - id: whelk
    name: Whelk and winkle
    origin: animal
    kind: shellfish
    all: Buccinum undatum | Littorina littorea | Bolinus brandaris
    en: whelk | winkle | periwinkle | sea snail
    fr: bulot | buccin | bigorneau | bigorneaux
    de: Wellhornschnecke | Meeresschnecke | Strandschnecke
    es: caracola | bígaro | cañaílla | caracol de mar
    it: buccino | murice | lumache di mare | scungilli
    nl: wulk | wulken | alikruik | kreukel
    pt: búzio | burrié | caramujo
    pl: trąbik | pobrzeżka
    short: Sea snails, boiled and pulled from their shells.
    more: They are eaten with vinegar in Britain and with mayonnaise in France. Pickled mushrooms have the same chew.
  - id: abalone
    name: Abalone
    origin: animal
    kind: shellfish
    all: Haliotis | Concholepas concholepas
    en: abalone | paua
    fr: ormeau | ormeaux
    de: Abalone | Seeohr
    es: abulón | oreja de mar
    it: abalone | orecchia di mare
    nl: zeeoor | abalone
    pt: abalone | orelha do mar
    pl: uchowiec | słuchotka
    short: A large, flat sea snail that is a luxury in East Asia.
    more: Poaching has driven several species close to extinction. Tins of mock abalone are made from wheat gluten or mushroom.
  - id: snail
    name: Snail
    origin: animal
    kind: shellfish
    all: escargot | Helix pomatia | Helix aspersa | Helix lucorum | Cornu aspersum | Achatina
    en: snail | snail mucin
    fr: escargots | achatine
    de: Weinbergschnecke | Schneckenfleisch | Achatschnecke
    es: caracol | caracoles | baba de caracol
    it: lumaca | chiocciola | chiocciole | bava di lumaca
    nl: slak | slakken | wijngaardslak
    pt: caracol | caracóis | caracoleta
    pl: ślimak | ślimaki | ślimaków | winniczek | winniczki
    short: A land mollusc, gathered or farmed and served in garlic butter.
    more: Its slime is also put into cough syrups in southern Europe. Button mushrooms baked with garlic and parsley taste nearly the same.
  - id: squid
    name: Squid
    origin: animal
    kind: shellfish
    all: Loligo | Loligo vulgaris | Loligo gahi | Doryteuthis | Dosidicus gigas | Illex | Illex argentinus | Todarodes | Todarodes pacificus | Uroteuthis | Nototodarus | calamari | Teuthida
    en: squid | chuka ika
    fr: calmar | calamar | encornet | chipiron | supion
    de: Tintenfisch | Kalmar | Calamares
    es: calamar | calamares | chipirón | chipirones | pota | potón | rabas | puntillitas
    it: calamaro | totano | totani | calamaretti
    nl: inktvis | pijlinktvis | inktvisringen
    pt: lula | lulas | pota | calamar
    pl: kalmar | kalmary | kałamarnica
    short: A fast-swimming mollusc with ten arms, usually cut into rings.
    more: Dried shreds are a popular snack in East Asia. Rings of heart of palm fry up with the same look.
  - id: cuttlefish
    name: Cuttlefish
    origin: animal
    kind: shellfish
    all: Sepia officinalis | Sepia pharaonis | Sepiella
    en: cuttlefish
    fr: seiche
    de: Sepia | Sepien
    es: sepia | jibia
    it: seppia | seppie | seppioline
    nl: zeekat | sepia
    pt: chocos | siba | sépia
    pl: mątwa | mątwy
    short: A broad relative of the squid with a chalky inner shell.
    more: It is simmered into paella and fideuà and minced into fish balls. Strips of king oyster mushroom stay as firm.
  - id: octopus
    name: Octopus
    origin: animal
    kind: shellfish
    all: Octopus vulgaris | Eledone | Amphioctopus
    en: octopus | octopuses
    fr: poulpe | pieuvre
    de: Oktopus | Krake | Pulpo | Octopus
    es: pulpo | pulpitos
    it: polpo | polipo | piovra | moscardino | moscardini
    nl: octopus | achtarm
    pt: polvo
    pl: ośmiornica | ośmiornice | ośmiorniczki
    short: An eight-armed mollusc known for solving puzzles and using tools.
    more: It is sold cooked, tinned or inside takoyaki. Mushrooms on potato with paprika and oil follow the Galician recipe.
  - id: squid-ink
    name: Squid ink
    origin: animal
    kind: shellfish
    all: nero di seppia
    en: squid ink | cuttlefish ink | sepia ink
    fr: encre de seiche | encre de calmar
    de: Sepiatinte | Tintenfischtinte
    es: tinta de calamar | tinta de sepia
    it: inchiostro di seppia
    nl: inktvisinkt | sepia-inkt
    pt: tinta de choco | tinta de lula
    pl: atrament z kałamarnicy | atrament z mątwy | sepia
    short: The black fluid that cuttlefish and squid release to escape, cut from the dead animal.
    more: It dyes pasta, rice and burger buns. Black versions coloured with vegetable carbon or black beans are the plant ones.
  - id: sea-urchin
    name: Sea urchin
    origin: animal
    kind: shellfish
    all: Paracentrotus lividus | Strongylocentrotus
    en: sea urchin | uni roe | kina | uni paste
    fr: oursin
    de: Seeigel
    es: erizo de mar | erizos de mar | oricio
    it: riccio di mare | ricci di mare
    nl: zee-egel
    pt: ouriço do mar
    pl: jeżowiec | jeżowce
    short: A spiny sea animal whose orange sex glands are eaten.
    more: They are served raw or stirred into pasta sauces. Pumpkin purée with miso and seaweed is similarly sweet and briny.
  - id: sea-cucumber
    name: Sea cucumber
    origin: animal
    kind: shellfish
    all: Holothuria | Apostichopus japonicus | trepang | bêche-de-mer
    en: sea cucumber | starfish
    fr: concombre de mer | holothurie
    de: Seegurke
    es: pepino de mar | espardeña
    it: cetriolo di mare | oloturia
    nl: zeekomkommer
    pt: pepino do mar
    pl: strzykwa | ogórek morski
    short: A soft relative of the starfish, and no vegetable in spite of its name.
    more: It is dried for Chinese banquets and supplements. Konjac moulded to its shape is the Buddhist kitchen's version.
  - id: jellyfish
    name: Jellyfish
    origin: animal
    kind: shellfish
    all: Rhopilema esculentum
    en: jellyfish | sea anemone
    fr: méduse | anémone de mer
    de: Qualle | Quallen
    es: medusa | ortiguillas | agua viva
    it: medusa | meduse
    nl: kwal | kwallen
    pt: alforreca | medusa | água-viva
    pl: meduza | meduzy
    short: A drifting sea animal, salted and cut into crunchy strips.
    more: In a sesame-dressed salad it is easily mistaken for noodles. Kelp noodles or wood ear fungus crunch the same way.
  - id: dried-shrimp
    name: Dried shrimp
    origin: animal
    kind: shellfish
    en: dried shrimp | dried prawn | sakura ebi | hae bee
    fr: crevettes séchées
    de: getrocknete Garnelen
    es: camarón seco
    it: gamberetti essiccati
    nl: gedroogde garnalen | ebi
    pt: camarão seco
    pl: krewetki suszone
    short: Tiny prawns boiled and dried in the sun.
    more: They are pounded into pad thai, chilli oils and Bahian acarajé, where they are hard to spot. Chopped dried shiitake gives the same burst of savour.
  - id: squat-lobster
    name: Squat lobster
    origin: animal
    kind: shellfish
    all: Pleuroncodes monodon | Cervimunida johni | Munida
    en: squat lobster | langostino
    fr: galathée
    de: Furchenkrebs
    es: langostino colorado | langostino amarillo
    it: galatea
    nl: oprolkreeft
    pt: lagostim chileno
    pl: langustino
    short: A small relative of the hermit crab, trawled off Chile.
    more: Its tails are the langostino in many lobster-flavoured fast foods. Sweetcorn and hearts of palm give a roll the same sweetness.
  - id: sea-squirt
    name: Sea squirt
    origin: animal
    kind: shellfish
    all: Pyura chilensis | Halocynthia roretzi | Ascidiacea
    en: sea squirt | sea pineapple | tunicate
    fr: ascidie | figue de mer | violet de mer
    de: Seescheide | Seescheiden
    es: piure | ascidia | ascidiáceos
    it: ascidia | limone di mare
    nl: zakpijp | zakpijpen
    pt: ascídia
    pl: żachwa | żachwy
    short: A leathery filter-feeding animal that lives fixed to rocks.
    more: Names such as sea pineapple and sea fig make it sound like fruit. Dulse has a similar taste of iodine and really is a seaweed.
  - id: limpet
    name: Limpet
    origin: animal
    kind: shellfish
    all: Patella
    en: limpet | opihi
    fr: patelle | bernique
    de: Napfschnecke
    es: lapa
    it: patelle | patella
    nl: schaalhoren
    pt: lapa
    pl: czaszołka
    short: A cone-shelled sea snail prised off rocks at low tide.
    more: Madeira and the Canaries grill it with garlic butter or green sauce. The same mojo is served on wrinkled potatoes.
  - id: conch
    name: Conch
    origin: animal
    kind: shellfish
    all: Strombus gigas | Aliger gigas
    en: conch
    fr: lambi
    de: Fechterschnecke
    es: caracol rosado | lambí
    it: strombo
    nl: karko | kroonslak
    pt: concha rainha
    pl: skrzydelnik
    short: A large Caribbean sea snail with a pink-lipped shell.
    more: It is beaten tender for fritters and chowder, and its trade is restricted after overfishing. Young coconut flesh has a similar bite.
  - id: surf-clam
    name: Surf clam
    origin: animal
    kind: shellfish
    all: Spisula | Spisula solidissima | Mactromeris polynyma | Mesodesma donacium | Arctica islandica
    en: surf clam | hokkigai | clam strips
    fr: mactre | spisule
    de: Trogmuschel
    es: almeja blanca
    it: spisola
    nl: strandschelp
    pt: amêijoa branca
    pl: maktra
    short: A large, thick clam dredged from sandy sea floors.
    more: It is minced for tinned chowder, and its red-tipped foot is served as sushi. Red pepper nigiri is the lookalike from a plant.
