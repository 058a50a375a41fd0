category: animal
entries:
  - id: meat
    name: Meat
    origin: animal
    kind: meat
    en: meat | meats | red meat | gosht
    fr: viande | carné
    de: Fleisch
    es: carne | cárnico
    it: carne | carni
    nl: vlees
    pt: carne | cárneo
    pl: mięso | mięsa | mięsem | mięsny
    short: The muscle of a slaughtered mammal or bird.
    more: When no species is given it is most often pork, beef or chicken. Seitan, soya chunks and lentils fill the same place in a dish.
  - id: minced-meat
    name: Minced meat
    origin: animal
    kind: meat
    en: minced meat | ground meat | mince | keema | qeema | kheema
    fr: viande hachée | steak haché | chair à saucisse
    de: Hackfleisch | Hack | Faschiertes | Mett | Wurstbrät | Hackepeter | Kalbsbrät | Schweinebrät
    es: carne picada | carne molida
    it: carne macinata | carne trita | carne tritata
    nl: gehakt vlees | rundergehakt | varkensgehakt | kipgehakt | half-om-half | gehakt
    pt: carne moída | carne picada
    pl: mięso mielone
    short: Meat and fat ground together, usually from beef, pork or lamb trimmings.
    more: One pack may hold meat from many animals. Soya mince or brown lentils cook down the same way in a ragù or chilli.
  - id: mechanically-separated-meat
    name: Mechanically separated meat
    origin: animal
    kind: meat
    en: mechanically separated meat | mechanically recovered meat | mechanically deboned meat
    fr: viande séparée mécaniquement | VSM
    de: Separatorenfleisch
    es: carne separada mecánicamente | carne mecánicamente separada
    it: carne separata meccanicamente
    nl: separatorvlees
    pt: carne mecanicamente separada | carne separada mecanicamente | CMS
    pl: mięso oddzielone mechanicznie | mięso oddzielane mechanicznie | MOM
    short: A paste made by forcing stripped carcasses through a sieve.
    more: It is mostly chicken or pork and bulks out cheap hot dogs and nuggets. Soya and wheat versions of both have much the same smooth texture.
  - id: beef
    name: Beef
    origin: animal
    kind: meat
    all: Bos taurus | wagyu
    en: beef | bovine | cattle | cow | cows | ox | oxen | bull | steer | heifer | angus | aberdeen angus
    fr: bœuf | bœufs | bovin | bovine | vache | génisse | taureau | charolais | jeune bovin
    de: Rind | Rinder | Rinds | Rindfleisch | Ochse | Ochsen | Kuh | Kühe | Jungbulle | Färse | Beef
    es: vacuno | res | carne de res | buey | bovino | vaca | novillo | añojo | toro | vacuna | pulpa negra de res
    it: manzo | bovino | bovina | bue | buoi | vacca | vaccino | mucca | scottona | vitellone | chianina | fassona
    nl: rund | runder | runderen | rundvlees | runds | koe | koeien | ossen | beef
    pt: bovino | bovina | vaca | boi | novilho | carne de vaca | vacum
    pl: wołowina | wołowy | wołowiny | wół | bydlęcy | bydło | krowi | krowa
    short: The meat of cattle, or anything else taken from their carcasses.
    more: It also lies behind much of the gelatine, tallow and stock in packaged food. Seitan and mushrooms give the closest chew and savour.
  - id: veal
    name: Veal
    origin: animal
    kind: meat
    en: veal | calf | calves
    fr: veau | veaux
    de: Kalb | Kalbs | Kälber | Kalbfleisch
    es: ternera | ternero | lechal de ternera
    it: vitello | vitella
    nl: kalf | kalfs | kalfsvlees | kalveren
    pt: vitela | vitelo | bezerro
    pl: cielęcina | cielęcy | cielęciny | cielę
    short: The pale meat of calves, killed at under a year old.
    more: Most are male calves born to keep dairy cows in milk. Breaded celeriac or seitan makes a good schnitzel instead.
  - id: pork
    name: Pork
    origin: animal
    kind: meat
    all: Sus scrofa domesticus
    en: pork | pig | pigs | porcine | swine | hog | hogs | piglet | suckling pig | chashu | hock | jowl | baby back ribs
    fr: porc | porcs | porcin | porcine | cochon | porcelet | cochon de lait | truie
    de: Schwein | Schweine | Schweins | Schweinefleisch | Ferkel | Spanferkel | Schweinekamm | Schweinebrust | Schopfbraten | Schäufele | Gnagi | Wädli | Sauenfleisch | Eberfleisch
    es: cerdo | porcino | puerco | chancho | cochino | cochinillo | lechón | marrano | cerdo ibérico | secreto ibérico | presa ibérica | pluma ibérica | gorrín
    it: maiale | suino | suina | suini | porco | maialino | cinta senese | scrofa | bombette
    nl: varken | varkens | varkensvlees | speenvarken | hamlap | hamlappen
    pt: porco | suíno | suína | porcino | leitão | leitoa | costelinha | febras | secretos | cachaço de porco
    pl: wieprzowina | wieprzowy | wieprzowiny | wieprz | świnia | świński | prosięcy | prosiak | prosięcina | pachwina | biodrówka
    short: The meat of pigs, which are slaughtered at about six months old.
    more: It is the basis of ham, bacon and most sausages, and a main source of gelatine. Young jackfruit shreds like pulled pork.
  - id: lamb
    name: Lamb
    origin: animal
    kind: meat
    en: lamb
    fr: agneau | agneaux | agnelet
    de: Lamm | Lämmer | Lammfleisch
    es: cordero | lechazo | ternasco | borrego
    it: agnello | abbacchio
    nl: lam | lams | lamsvlees
    pt: cordeiro | borrego | anho
    pl: jagnięcina | jagnięcy | jagnię
    short: The meat of a sheep less than a year old.
    more: It is common in kebabs, curries and shepherd's pie, where aubergine or lentils take the same spices. Lamb's lettuce is only a salad leaf.
  - id: mutton
    name: Mutton and sheep
    origin: animal
    kind: meat
    all: Ovis aries
    en: mutton | sheep | ovine | ewe | ewes | hogget
    fr: mouton | ovin | ovine | brebis
    de: Hammel | Schaf | Schafs | Schafe | Schaffleisch
    es: carnero | oveja | ovino
    it: montone | pecora | ovino | castrato
    nl: schaap | schapen | schapenvlees
    pt: carneiro | ovelha | ovino
    pl: baranina | barani | owca | owczy | owiec
    short: The meat of grown sheep, or another product of the animal.
    more: It is darker and stronger than lamb, and in India the word often means goat. Soya chunks stand up to the same long stewing.
  - id: goat
    name: Goat
    origin: animal
    kind: meat
    en: goat | caprine | chevon | kid goat | cabrito
    fr: chevreau | caprin | caprine | cabri | viande de chèvre
    de: Ziege | Ziegen | Zicklein | Kitz | Gitzi
    es: cabra | cabrito | chivo | caprino
    it: capra | capretto
    nl: geit | geiten | geitenvlees
    pt: cabra | cabrito | bode | caprino | chanfana
    pl: koza | kozi | kozie | koziego | koźlina | koźlęcina | kozina
    short: The meat or another product of the domestic goat.
    more: It is widely eaten in South Asia, Africa and the Caribbean, and in Europe comes largely from the dairy trade's male kids. Green jackfruit suits the same curries.
  - id: chicken
    name: Chicken
    origin: animal
    kind: meat
    all: Gallus gallus
    en: chicken | hen | hens | broiler | capon | poussin | rooster | cockerel | murgh | chook | bantam
    fr: poulet | poule | coq | chapon | coquelet | poularde
    de: Huhn | Hühner | Hühnchen | Hähnchen | Hahn | Henne | Hendl | Poulet | Suppenhuhn | Poularde | Kapaun | Chicken | Stubenküken | Gockel | Mistkratzerli
    es: pollo | gallina | capón | pollito | pularda
    it: pollo | polli | gallina | cappone
    nl: kip | kippen | kippenvlees | kipfilet | kippetje | kuiken | haantje | kipvlees | kippenvet | kipvet | kippoeder | kipextract | kipdij | kipdijfilet | scharrelkip | kipseparatorvlees | kippendij | kippendijen | haantjes
    pt: frango | galinha | galeto | galo | capão
    pl: kurczak | kurczaka | kurczę | kurczęcy | kurcząt | kurczęcia | kura | kury | kur | kurzy | kurze | kurzego | kogut | brojler | kurczęta | kapłon
    short: The meat of the domestic fowl, usually killed at five to seven weeks old.
    more: Its fat and powder also season instant noodles, crisps and stock. Soya or pea pieces copy the texture, and some chicken-style seasonings are all plant.
  - id: turkey
    name: Turkey
    origin: animal
    kind: meat
    all: Meleagris gallopavo
    en: turkey
    fr: dinde | dindon | dindonneau
    de: Pute | Puten | Truthahn | Truthühner | Truten
    es: pavo | pavita | guajolote
    it: tacchino | tacchina
    nl: kalkoen | kalkoenen | kalkoenvel
    pt: peru | peito de peru
    pl: indyk | indyka | indyczy | indyków | indyczka
    short: The meat of a large farmed bird that came from North America.
    more: Beyond the holiday roast, it is used for lean ham, rashers and mince. Nut roasts and seitan slices cover both uses.
  - id: duck
    name: Duck
    origin: animal
    kind: meat
    en: duck | duckling | mallard
    fr: canard | canette | caneton | magret | colvert | cannette
    de: Ente | Enten | Flugente | Barbarieente
    es: pato | ánade | magret
    it: anatra | anitra | germano reale
    nl: eend | eenden
    pt: pato | marreco
    pl: kaczka | kaczki | kaczy | kacze | kaczek
    short: The dark, fatty meat of farmed or wild ducks.
    more: Most farmed birds are reared indoors without water to swim in. Tinned mock duck, made of wheat gluten, is the long-standing Chinese substitute.
  - id: goose
    name: Goose
    origin: animal
    kind: meat
    en: goose | geese
    fr: oie | oies
    de: Gans | Gänse
    es: ganso | oca
    it: oca | oche
    nl: gans | ganzen
    pt: ganso
    pl: gęś | gęsi | gęsina | gęsiny | gęsie | gęsiego | półgęsek
    short: The rich meat of a large waterfowl, eaten mostly at winter feasts.
    more: The birds are also kept for fat, liver and down. A stuffed squash goes with the same red cabbage and chestnuts.
  - id: poultry
    name: Poultry
    origin: animal
    kind: meat
    en: poultry | fowl
    fr: volaille
    de: Geflügel
    es: ave | aves | ave de corral | aves de corral | aviar
    it: pollame | avicolo | carne di volatili
    nl: gevogelte | pluimvee
    pt: ave | aves
    pl: drób | drobiu | drobiowy
    short: Meat from farmed birds, usually chicken or turkey.
    more: The general word lets a maker change the mix from batch to batch. In stock and gravy, a vegetable bouillon with sage and thyme gives a similar taste.
  - id: guinea-fowl
    name: Guinea fowl
    origin: animal
    kind: meat
    en: guinea fowl | guinea hen
    fr: pintade | pintadeau
    de: Perlhuhn | Perlhühner
    es: pintada | gallina de Guinea
    it: faraona
    nl: parelhoen
    pt: galinha d'angola | pintada
    pl: perliczka | perlica
    short: An African bird farmed for its lightly gamey meat.
    more: France rears the most in Europe and uses it in terrines. Chestnut and mushroom terrine has a like earthy taste.
  - id: quail
    name: Quail
    origin: animal
    kind: meat
    en: quail
    fr: cailles
    de: Wachtel
    es: codorniz | codornices
    it: quaglia | quaglie
    nl: kwartel
    pt: codorna | codorniz
    pl: przepiórka | przepiórczy
    short: A very small game bird, now mostly farmed.
    more: It is killed at about five weeks and served whole. Stuffed mushrooms make a similar single portion.
  - id: pheasant
    name: Pheasant
    origin: animal
    kind: meat
    en: pheasant
    fr: faisan
    de: Fasan
    es: faisán
    it: fagiano
    nl: fazant
    pt: faisão
    pl: bażant | bażanci
    short: A long-tailed game bird, bred in pens and released to be shot.
    more: It goes into game pies and pâtés and may carry lead shot. Wild mushrooms with juniper give a comparable flavour.
  - id: partridge
    name: Partridge and grouse
    origin: animal
    kind: meat
    en: partridge | grouse | woodcock | snipe | ptarmigan
    fr: perdrix | perdreau | bécasse | grive | tétras
    de: Rebhuhn | Rebhühner | Schnepfe | Moorhuhn
    es: perdiz | perdices | becada
    it: pernice | starna | beccaccia
    nl: patrijs | patrijzen | houtsnip | korhoen
    pt: perdiz | galinhola
    pl: kuropatwa | cietrzew
    short: Ground-nesting birds that are shot for sport and for the table.
    more: Spain tins partridge in vinegar and makes it into pâté. Artichokes or mushrooms in escabeche use the same marinade.
  - id: pigeon
    name: Pigeon
    origin: animal
    kind: meat
    en: pigeon | squab | wood pigeon
    fr: pigeon | pigeonneau | palombe
    de: Taube | Tauben | Täubchen
    es: pichón | paloma
    it: piccione | colombaccio
    nl: duif | duiven | houtduif
    pt: pombo
    pl: gołąb | gołębia | gołębie
    short: The dark meat of wild wood pigeons or of farmed young birds called squab.
    more: It is the classic filling of Moroccan pastilla, which almonds and chickpeas can fill instead. Pigeon peas are a pulse and unrelated.
  - id: ostrich
    name: Ostrich and emu
    origin: animal
    kind: meat
    en: ostrich | emu
    fr: autruche | émeu
    de: Straußenfleisch | Straußen | Emu
    es: avestruz | ñandú | carne de emú
    it: struzzo | emù
    nl: struisvogel | emoevlees
    pt: avestruz | emu
    pl: struś | strusia | strusi | strusina
    short: The lean red meat of large flightless birds raised on farms.
    more: It is sold as steaks, burgers and biltong. Bean burgers are similarly low in fat.
  - id: rabbit
    name: Rabbit
    origin: animal
    kind: meat
    en: rabbit
    fr: lapin | lapereau
    de: Kaninchen
    es: conejo
    it: coniglio | conigli
    nl: konijn | konijnen
    pt: coelho
    pl: królik | królika | króliczy
    short: The white meat of rabbits, most of them farmed in cages.
    more: It appears in paella, terrines and baby food in southern Europe. Butter beans and artichokes make a paella without it.
  - id: hare
    name: Hare
    origin: animal
    kind: meat
    en: hare
    fr: lièvre
    de: Hase | Hasen | Wildhase
    es: liebre
    it: lepre
    nl: haas | hazen
    pt: lebre
    pl: zając | zająca | zajęczy
    short: A wild relative of the rabbit, hunted for its dark meat.
    more: Traditional stews thicken the sauce with its blood. Mushrooms braised in red wine are the plant answer to that dish.
  - id: venison
    name: Venison
    origin: animal
    kind: meat
    all: alce
    en: venison | deer | roe deer | stag
    fr: cerf | biche | chevreuil | daim | venaison
    de: Hirsch | Reh | Rehe | Rehfleisch | Rehrücken | Rehkeule | Damwild | Rotwild | Rehwild
    es: venado | ciervo | corzo | gamo
    it: cervo | capriolo | daino | camoscio
    nl: hert | herten | ree | reeën | reevlees | hertenvlees
    pt: veado | cervo | corço
    pl: jeleń | jelenia | jeleni | jelenina | sarna | sarny | sarnina
    short: The meat of deer, whether shot in the wild or farmed.
    more: Being lean, it is usually mixed with pork fat in sausages. Beetroot and walnuts give burgers a similar dark, earthy taste.
  - id: reindeer
    name: Reindeer and elk
    origin: animal
    kind: meat
    en: reindeer | caribou | elk | moose
    fr: renne | caribou | orignal | wapiti
    de: Rentier | Elch
    es: reno | alce
    it: renna | alce
    nl: rendier | eland
    pt: rena | alce
    pl: renifer | łoś | łosia
    short: Meat from the large deer of the far north.
    more: Nordic shops sell it smoked, dried or in salami. Smoked tofu goes with the same lingonberries and mash.
  - id: wild-boar
    name: Wild boar
    origin: animal
    kind: meat
    all: Sus scrofa
    en: wild boar | boar
    fr: sanglier | marcassin
    de: Wildschwein | Schwarzwild
    es: jabalí
    it: cinghiale
    nl: wild zwijn | everzwijn | zwijn | zwijnen
    pt: javali
    pl: mięso dzika | mięso z dzika | szynka z dzika | kiełbasa z dzika
    short: The wild ancestor of the pig, hunted or farmed for its strong meat.
    more: It flavours Tuscan ragù and many French pâtés. Porcini and lentils make a sauce of equal depth.
  - id: game
    name: Game
    origin: animal
    kind: meat
    en: game | game meat | game bird
    fr: gibier
    de: Wildbret | Wildfleisch | Wildgeflügel | Wildfond | Gams | Gämse
    es: carne de caza | caza
    it: selvaggina | cacciagione
    nl: wildvlees | wildbraad | wildfond
    pt: carne de caça | caça
    pl: dziczyzna | dziczyzny
    short: Meat from hunted animals such as deer, boar, hare and pheasant.
    more: Pies and stews use whichever mix the season offers. Chestnuts, mushrooms and juniper recreate the autumn flavour.
  - id: horse
    name: Horse
    origin: animal
    kind: meat
    en: horse | horsemeat | equine | foal
    fr: cheval | chevaline | poulain | équin
    de: Pferd | Pferde | Fohlen
    es: caballo | equino | potro
    it: cavallo | equino | puledro | sfilacci
    nl: paard | paarden | paardenvlees
    pt: cavalo | equino
    pl: konina | koński | koniny | koń
    short: The lean, slightly sweet meat of horses.
    more: It is eaten in Italy, France and the Low Countries, and turns up in smoked slices and fried snacks. Smoked seitan is the nearest sandwich filling.
  - id: donkey
    name: Donkey
    origin: animal
    kind: meat
    en: donkey | ejiao
    fr: âne | ânesse
    de: Esel
    es: asno | carne de burro
    it: asino | asina | somaro
    nl: ezel | ezelvlees
    pt: jumento | carne de burro
    pl: osioł | ośli | osła
    short: The meat or hide of the donkey.
    more: The meat goes into some Italian and French salami, and the hide is boiled into the Chinese tonic ejiao. Sweets of black sesame, walnut and dates can be had without it.
  - id: buffalo
    name: Buffalo and bison
    origin: animal
    kind: meat
    en: buffalo meat | water buffalo | bison | yak | carabeef
    fr: buffle | bufflonne | bison | yack
    de: Büffel | Wasserbüffel | Bison | Yak
    es: búfalo | búfala | bisonte
    it: bufalo | bufala | bufalino | bisonte
    nl: buffel | bizon
    pt: búfalo | búfala | bubalino | bisonte
    pl: bawół | bawoli | bizon | żubrzyna | mięso żubra
    short: Meat from the heavy wild and farmed relatives of cattle.
    more: India exports much water buffalo from its dairy herds. Buffalo sauce is named after the American city, though it often contains butter.
  - id: kangaroo
    name: Kangaroo
    origin: animal
    kind: meat
    en: kangaroo | wallaby
    fr: kangourou
    de: Känguru
    es: canguro
    it: canguro
    nl: kangoeroe
    pt: canguru
    pl: kangur | kangura
    short: Lean red meat from wild kangaroos shot in Australia.
    more: It is sold as steaks and sausages and used widely in pet food. Tempeh is a firm, iron-rich alternative for the barbecue.
  - id: camel
    name: Camel and llama
    origin: animal
    kind: meat
    en: camel | llama | alpaca | antelope | springbok | kudu | zebra meat
    fr: chameau | dromadaire | lama | antilope
    de: Kamel | Lama | Antilope | Springbock
    es: camello | carne de llama | alpaca | antílope
    it: cammello | dromedario | antilope
    nl: kameel | kamelen | antilope | springbok
    pt: camelo | lhama | antílope
    pl: wielbłąd | wielbłądzi | antylopa
    short: Meat from grazing animals of deserts, high plains and savannah.
    more: Camel is eaten in North Africa and Arabia, llama in the Andes, and antelope as South African biltong. Dried mushroom strips travel just as well.
  - id: guinea-pig
    name: Guinea pig and other rodents
    origin: animal
    kind: meat
    en: guinea pig | squirrel | capybara | coypu
    fr: cochon d'Inde | ragondin
    de: Meerschweinchen | Nutria
    es: cuy | cuyes | cobaya | carpincho | chigüiro
    it: porcellino d'India
    nl: beverrat
    pt: porquinho da índia | capivara
    pl: świnka morska | nutria
    short: Rodents raised or hunted for meat, above all in South America.
    more: Peru and Ecuador roast guinea pig whole as cuy. Andean tarwi beans and quinoa are the region's plant proteins.
  - id: frog
    name: Frog
    origin: animal
    kind: meat
    en: frog | frogs' legs
    fr: grenouille | cuisses de grenouille
    de: Froschschenkel | Frosch
    es: rana | ancas de rana
    it: rana | rane | cosce di rana
    nl: kikkerbillen | kikkerbilletjes | kikker
    pt: rã | rãs | coxas de rã
    pl: żaba | żabie udka
    short: The hind legs of frogs, mostly caught wild in Indonesia or farmed in Asia.
    more: Europe imports them frozen by the thousand tonnes. Oyster mushrooms fried with garlic and parsley have a like tenderness.
  - id: reptile
    name: Crocodile, turtle and snake
    origin: animal
    kind: meat
    en: crocodile | alligator | turtle meat | softshell turtle | terrapin | snake meat | iguana | turtle soup
    fr: crocodile | alligator | tortue
    de: Krokodil | Alligator | Schildkröte
    es: cocodrilo | caimán | tortuga | iguana
    it: coccodrillo | tartaruga
    nl: krokodil | schildpad
    pt: crocodilo | jacaré | tartaruga
    pl: krokodyl | żółw | żółwia
    short: Meat from reptiles, often a by-product of farms that sell their skins.
    more: It is sold as novelty jerky and in some Asian soups and jellies. Grass jelly is a herbal dessert much like the kind made with turtle shell.
  - id: whale
    name: Whale and seal
    origin: animal
    kind: meat
    en: whale | whale meat | seal meat | blubber | muktuk
    fr: baleine | phoque
    de: Walfleisch | Robbenfleisch
    es: ballena | foca
    it: balena | foca
    nl: walvis | zeehond
    pt: baleia | foca
    pl: wieloryb | foka
    short: Meat and fat of marine mammals, hunted by Norway, Japan and Arctic peoples.
    more: It is sold tinned, dried or as sausage, and most countries ban its import. Seaweed snacks are a coastal souvenir without it.
  - id: steak
    name: Steak
    origin: animal
    kind: meat
    all: ribeye | entrecôte | chateaubriand | tournedos | picanha
    en: steak | beefsteak | sirloin | rump steak | t-bone | porterhouse | filet mignon | topside | silverside | striploin | flank steak | skirt steak | chuck steak | chuck | tri-tip | burnt ends | rump | prime rib | top round | ground round | eye of round
    fr: steak | bifteck | rumsteck | faux-filet | bavette d'aloyau | onglet | filet mignon | aloyau | bavette
    de: Steak | Rumpsteak | Beefsteak | Tafelspitz | Hochrippe | Beiried
    es: bistec | bife | entrecot | chuletón | arrachera | churrasco | bisté | entraña | cuadril | peceto
    it: bistecca | controfiletto | costata | scamone | girello di manzo | girello
    nl: biefstuk | ossenhaas | kogelbiefstuk
    pt: bife | alcatra | contrafilé | maminha | fraldinha | filé mignon | coxão | patinho
    pl: stek | befsztyk | antrykot | rostbef | rumsztyk | ligawa
    short: A thick slice of muscle, from cattle unless another animal is named.
    more: The tender cuts come from the back and hindquarters. A slab of seitan or a portobello mushroom can be seared the same way.
  - id: brisket
    name: Brisket and stewing cuts
    origin: animal
    kind: meat
    all: ossobuco
    en: brisket | shin of beef | oxtail | short ribs | osso buco
    fr: paleron | macreuse | jarret | plat de côtes | queue de bœuf | tendron | gîte
    de: Ochsenschwanz | Beinscheibe | Haxe | Hachse | Eisbein | Stelze
    es: morcillo | jarrete | rabo de toro | osobuco | codillo | matambre
    it: stinco | spezzatino | coda di bue
    nl: schenkel | ossenstaart | sukadelap | riblap | runderlappen
    pt: rabada | acém | chambão | cupim | joelho de porco
    pl: golonka | golonki | pręga | szponder | ogon wołowy
    short: Hard-working muscles from the chest, leg or tail, cooked slowly until soft.
    more: Their collagen melts to gelatine and thickens the gravy. Jackfruit or king oyster mushrooms pull apart in the same manner.
  - id: loin
    name: Loin and chops
    origin: animal
    kind: meat
    en: loin | tenderloin | pork chop | lamb chop | spare ribs | spareribs | back ribs | boston butt | pork shoulder
    fr: échine | côtelette | travers de porc | gigot | longe de porc | longe de veau | longe de thon
    de: Kotelett | Lende | Schweinelende | Rippchen | Spareribs | Karree
    es: solomillo | chuleta | costilla | costillas | costillar | aguja de cerdo | lomo | lomito
    it: lonza | arista | braciola | costine | lombata
    nl: karbonade | varkenshaas | spareribs | procureur | kotelet
    pt: costeleta | costela | entrecosto | bisteca | pernil | lombinho | lombo
    pl: schab | schabu | schabowy | karkówka | karczek | żeberka | łopatka | polędwica | polędwicy | polędwiczka
    short: Cuts from along the spine and ribs, most often of a pig or lamb.
    more: They are sold for roasting and grilling, frequently in a sweet marinade. The same glaze works on tempeh or strips of corn on the cob.
  - id: pork-belly
    name: Pork belly and back fat
    origin: animal
    kind: meat
    en: pork belly | fatback | back fat | salt pork | pork jowl
    fr: lard | poitrine de porc | bardière | barde | gorge de porc | lard gras | ventrèche
    de: Schweinebauch | Bauchspeck | Rückenspeck | Wammerl
    es: tocino | papada | torrezno
    it: pancia di maiale | lardello | lardelli | gola di suino
    nl: buikspek | rugspek | speklap | kinnebakspek
    pt: toucinho | entremeada | barriga de porco | papada
    pl: słonina | słoniny | podgardle | podgardla
    short: The fatty layers from the underside, cheek and back of a pig.
    more: They are diced into sausages and pâtés to keep them moist. Coconut fat plays that part in plant-based ones.
  - id: roast-meat
    name: Roast and pulled meat
    origin: animal
    kind: meat
    all: roast beef | pulled pork | porchetta | carnitas | char siu
    en: barbacoa meat
    fr: rosbif | rôti de porc | rôti de bœuf
    de: Schweinebraten | Rinderbraten | Krustenbraten
    es: rosbif | cochinita pibil | carne asada | carne mechada
    it: rosbif | arrosto di maiale | brasato di manzo
    nl: rosbief | fricandeau
    pt: rosbife | carne assada
    pl: pieczeń rzymska | pieczeń wieprzowa | pieczeń wołowa
    short: A joint of pork or beef cooked whole, then sliced or shredded.
    more: It fills sandwiches, buns and tacos. Versions made from jackfruit or pea protein are sold in the same sauces.
  - id: kebab-meat
    name: Kebab meat
    origin: animal
    kind: meat
    en: doner meat | kebab meat | doner kebab | gyro meat | shawarma | seekh kebab
    fr: viande de kebab | chawarma
    de: Dönerfleisch | Kebabfleisch | Drehspieß | Gyros | Cevapcici
    es: carne de kebab | carne al pastor
    it: carne di kebab | arrosticini
    nl: shoarma | shoarmavlees | dönervlees
    pt: carne de kebab | espetada de carne
    pl: mięso kebab | szaszłyk
    short: Seasoned lamb, beef or chicken stacked on a spit or pressed on to a skewer.
    more: Factory cones often add milk protein as well. Falafel or seitan shavings go in the same flatbread.
  - id: chicken-wing
    name: Wings and drumsticks
    origin: animal
    kind: meat
    en: chicken wing | drumettes | chicken drumstick | buffalo wings
    fr: pilon de poulet | manchon de poulet | aiguillette | manchons
    de: Hähnchenflügel | Chicken Wings | Hähnchenkeule
    es: pechuga | jamoncitos
    it: alette di pollo | sovracosce | fusi di pollo
    nl: kippenvleugel | kippenpoot | drumsticks
    pt: coxinha da asa | asa de frango
    pl: skrzydełka | podudzie | udko
    short: Joints of chicken or other poultry, usually sold on the bone.
    more: Their skin and fat make them the usual cut for frying and hot sauce. Battered cauliflower takes the same coating.
  - id: meatball
    name: Meatball
    origin: animal
    kind: meat
    en: meatball | meatloaf | meat loaf | faggots
    fr: boulette de viande | boulettes de viande | pain de viande
    de: Fleischbällchen | Fleischklößchen | Hackbällchen | Hackbraten | Fleischpflanzerl | Köttbullar
    es: albóndiga de carne | albóndigas de carne
    it: polpette di carne | polpettine di carne
    nl: gehaktbal | gehaktballen | gehaktballetjes | soepballetjes
    pt: almôndega de carne | almôndegas de carne
    pl: klopsiki mięsne | pulpety mięsne
    short: Minced pork or beef bound with breadcrumbs and usually egg.
    more: Small ones bob in tinned soups and pasta. Balls of pea protein or lentils are sold for the same sauces.
  - id: raw-beef
    name: Steak tartare and carpaccio
    origin: animal
    kind: meat
    all: steak tartare
    en: beef carpaccio | beef tartare
    fr: tartare de bœuf | carpaccio de bœuf
    de: Tatar | Schabefleisch | Rindercarpaccio
    es: tartar de ternera
    it: battuta di manzo | carpaccio di manzo
    nl: tartaar | rundercarpaccio
    pt: bife tártaro
    pl: tatar wołowy
    short: Raw lean beef, chopped finely or shaved thin.
    more: It is generally served with egg yolk or Parmesan. Roast beetroot or dried tomato is prepared in the same two ways.
  - id: breast-or-leg
    name: Breast or leg meat
    origin: animal
    kind: meat
    en: breast | thigh | leg meat | wings | shank | shoulder
    fr: poitrine | cuisse | haut de cuisse | pilons | épaule
    de: Brust | Keule | Nacken | Bauch | Hüfte | Flügel | Schulter
    es: muslo | contramuslo | pierna | espaldilla | alitas
    it: petto | coscia | cosce | sovracoscia | spalla
    nl: borst | dij | dijen | bout | vleugels | schouder
    pt: peito | coxa | sobrecoxa | perna | asas
    pl: pierś | piersi | udziec | udo | uda | udka | goleń | giczka
    short: A cut from the chest or limbs of a bird or a mammal.
    more: Labels leave out the animal when the name of the product gives it. Seitan and pressed tofu slice and roast in much the same way.
  - id: meat-dish
    name: Meat dish
    origin: animal
    kind: meat
    all: bulgogi | feijoada | coxinha | cassoulet
    en: scotch egg | cottage pie | shepherd's pie | coq au vin
    fr: blanquette de veau | bourguignon | tourtière | pieds paquets | pot-au-feu | tartiflette
    de: Königsberger Klopse | Sauerbraten | Labskaus
    es: fabada | cocido madrileño | chilorio | compango
    it: amatriciana | bollito misto | saltimbocca
    nl: hachee | bitterballen | huzarensalade | blinde vink
    pt: cozido à portuguesa | rojões | sarapatel
    pl: bigos | rosół | galareta
    short: A traditional dish whose recipe is built on meat.
    more: Meat-free versions exist, and say so in their name. The plain name means that meat, its fat or its stock is inside.
