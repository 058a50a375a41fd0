category: animal
entries:
  - id: offal
    name: Offal
    origin: animal
    kind: meat
    en: offal | organ meat | variety meats | meat by-products
    fr: abats | abat | fressure | amourettes
    de: Innereien | Schlachtnebenerzeugnisse
    es: vísceras | despojos | casquería | menudencias | achuras | asadura
    it: frattaglie | interiora | coratella
    nl: orgaanvlees | slachtafval | ingewanden
    pt: miúdos | miudezas | vísceras | fressura
    pl: podroby | podrobów | podrobowy
    short: The internal organs and trimmings of slaughtered animals.
    more: They bulk out sausages, pâtés and pet food. Lentils and dark greens provide the iron for which offal is praised.
  - id: liver
    name: Liver
    origin: animal
    kind: meat
    en: liver
    fr: foie | foies
    de: Leber | Lebern
    es: hígado | higaditos
    it: fegato | fegati | fegatini
    nl: lever | levertjes
    pt: fígado | iscas de fígado
    pl: wątroba | wątróbka | wątroby | wątróbki | wątrobowy
    short: The largest internal organ of a pig, calf, lamb or chicken.
    more: It gives pâté its taste and enriches some gravies and ragùs. Mushrooms cooked down with walnuts and sherry come surprisingly near.
  - id: foie-gras
    name: Foie gras
    origin: animal
    kind: meat
    all: foie gras
    fr: bloc de foie gras
    de: Stopfleber | Gänsestopfleber | Entenstopfleber
    es: hígado graso | foie
    it: fegato grasso
    nl: ganzenlever | eendenlever
    short: The swollen liver of a duck or goose that has been force-fed maize.
    more: Producing it is banned in many countries on welfare grounds. Festive spreads of cashew and truffle are sold as faux gras.
  - id: kidney
    name: Kidney
    origin: animal
    kind: meat
    en: beef kidney | ox kidney | lamb kidney | lamb's kidney | pork kidney | pig's kidney | veal kidney | steak and kidney
    fr: rognon | rognons
    de: Nieren | Niere | Nierchen
    es: riñones | riñón de cerdo | riñón de ternera
    it: rognone | rognoni
    nl: niertjes | nieren
    pt: rim | rins
    pl: nerki | cynaderki
    short: The organ that filters an animal's blood, taken from cattle, sheep or pigs.
    more: Britain bakes it with steak in pies and puddings. Kidney beans are named only for their shape and make a fine pie filling.
  - id: heart
    name: Heart
    origin: animal
    kind: meat
    en: beef heart | ox heart | chicken heart | pork heart | pig's heart | lamb heart
    fr: cœur de porc | cœurs de volaille | cœur de veau | cœurs de canard | cœurs de poulet
    de: Rinderherz | Schweineherz | Hühnerherz | Kalbsherz
    es: corazón de res | corazón de cerdo | corazón de pollo | anticucho
    it: cuore di manzo | cuore di vitello | cuori di pollo
    nl: runderhart | varkenshart | kippenhart | kippenhartjes
    pt: coração de frango | coração de galinha | coração bovino
    pl: serca drobiowe | serca wieprzowe | serce wołowe
    short: The dense heart muscle of cattle, pigs or chickens.
    more: It is skewered in Peru and Brazil and minced into cheap sausages elsewhere. Hearts of palm and artichoke hearts are vegetables.
  - id: tongue
    name: Tongue
    origin: animal
    kind: meat
    en: tongue | ox tongue | lunch tongue
    fr: langue de bœuf | langue de porc | langue de veau
    de: Rinderzunge | Schweinezunge | Kalbszunge | Pökelzunge | Zunge
    es: lengua de res | lengua de ternera | lengua de cerdo | lengua
    it: lingua di manzo | lingua salmistrata | lingua di vitello | lingua
    nl: rundertong | ossentong | varkenstong
    pt: língua bovina | língua de vaca | língua de porco | língua
    pl: ozór | ozorek | ozorki | ozory
    short: The tongue of an ox, calf or pig, boiled and often pressed.
    more: It is sliced cold or tinned in sauce. Braised king oyster mushroom has a similarly smooth bite.
  - id: tripe
    name: Tripe
    origin: animal
    kind: meat
    en: tripe | stomach | hog maw | paunch
    fr: tripes | gras-double | panse | estomac | tripoux
    de: Kutteln | Pansen | Magen | Saumagen | Kaldaunen
    es: callos | mondongo | guatitas | pancita | estómago
    it: trippa | trippe | lampredotto | stomaco
    nl: pens | maag
    pt: dobrada | dobradinha | bucho | estômago
    pl: flaki | flaczki | żołądek | żołądki | przedżołądki
    short: The stomach lining of cattle, sheep or pigs, scalded and bleached.
    more: It is stewed from Madrid to Warsaw. Polish cooks make a meatless version with strips of oyster mushroom.
  - id: chitterlings
    name: Intestines
    origin: animal
    kind: meat
    en: chitterlings | chitlins | intestine
    fr: chaudin | intestin | fraise de veau
    de: Gekröse
    es: chinchulines | intestino | zarajos | chunchullo
    it: pajata | intestino | stigghiola
    nl: dunne darm
    pt: intestino | tripas
    pl: kiszki
    short: The cleaned intestines of pigs, calves or lambs, cooked as a dish.
    more: They are stewed in the American South and grilled in Argentina. Rolled tofu skin has a like chew.
  - id: sweetbread
    name: Sweetbreads
    origin: animal
    kind: meat
    en: sweetbreads | thymus gland | pancreas | thymus
    fr: ris de veau | ris d'agneau
    de: Bries | Kalbsbries
    es: mollejas | lechecillas
    it: animelle
    nl: zwezerik
    pt: molejas | timo de vitela
    pl: grasica
    short: The thymus or pancreas of a calf or lamb.
    more: In spite of the name, it is neither sweet nor bread. Cauliflower or lion's mane mushroom fries to the same soft centre.
  - id: brain
    name: Brain
    origin: animal
    kind: meat
    en: brain | brains
    fr: cervelle
    de: Hirn
    es: sesos
    it: cervello | cervella
    nl: hersenen
    pt: mioleira
    pl: móżdżek | mózg
    short: The brain of a calf, lamb or pig.
    more: It is fried or used in fillings, under tight rules since the BSE crisis. Silken tofu has the same creamy texture.
  - id: lung
    name: Lung and spleen
    origin: animal
    kind: meat
    en: lung | lungs | spleen
    fr: poumon | rate de porc
    de: Lunge | Milz | Beuschel
    es: pulmón | bofe | bazo
    it: polmone | milza
    nl: longen | milt
    pt: pulmão | bofe | baço
    pl: płuca | płucka | śledziona
    short: Spongy organs from the chest and belly of cattle, sheep and pigs.
    more: They are minced into haggis, regional sausages and pet food. Oats and pulses give the same bulk.
  - id: giblets
    name: Giblets
    origin: animal
    kind: meat
    en: giblets | gizzard
    fr: gésier | gésiers | abattis
    de: Hühnerklein | Gänseklein | Hühnermagen | Geflügelklein
    es: menudillos | molleja de pollo
    it: rigaglie | durelli | ventrigli
    nl: kippenmaagjes | spiermaag
    pt: moela | moelas
    pl: żołądki drobiowe
    short: The gizzard, heart, liver and neck of a bird.
    more: They are simmered for gravy or preserved in fat for French salads. Browned onions and soy sauce make a gravy as dark.
  - id: bone-marrow
    name: Bone marrow
    origin: animal
    kind: meat
    en: bone marrow | marrowbone
    fr: moelle | os à moelle
    de: Knochenmark | Rindermark | Markknochen | Markklößchen
    es: tuétano | médula | caracú
    it: midollo
    nl: beenmerg | merg | mergpijp
    pt: tutano
    pl: szpik | szpiku
    short: The soft fat from inside the leg bones of cattle.
    more: It enriches stock, dumplings and traditional risotto Milanese. Vegetable marrow and marrowfat peas share only the word.
  - id: pork-rind
    name: Pork rind
    origin: animal
    kind: meat
    en: pork rind | pork skin | pigskin | pig skin | beef hide | cowhide | rawhide
    fr: couenne | couennes
    de: Schwarte | Schwarten | Schweineschwarte
    es: corteza de cerdo | piel de cerdo | cuero de cerdo
    it: cotenna | cotenne | cotica | cotiche
    nl: zwoerd | varkenszwoerd
    pt: couro suíno | pele suína | courato | pele de porco
    pl: skórki wieprzowe | skóry wieprzowe | skórek wieprzowych
    short: The skin of a pig, cooked soft and ground or left in strips.
    more: Its collagen firms sausages and thickens cassoulet. Mashing some of the beans gives a stew the same body.
  - id: trotter
    name: Trotters, ears and snout
    origin: animal
    kind: meat
    en: trotter | pig's feet | pig's ear | snout | ham hock | cow heel | chicken feet
    fr: pied de porc | pieds de porc | oreille de porc | pied de veau | groin | tête de veau
    de: Schweinefüße | Schweineohr | Schweinskopf | Kalbskopf | Spitzbein
    es: manitas de cerdo | oreja de cerdo | morro | patas de pollo | careta | manitas
    it: piedini di maiale | zampetti | nervetti | musetto
    nl: varkenspoot | varkenspoten | varkensoor
    pt: chispe | mocotó | pé de porco | orelheira | focinho
    pl: nóżki wieprzowe | uszy wieprzowe | kurze łapki | ryje wieprzowe
    short: The feet and face of pigs, calves or chickens, mostly skin and gristle.
    more: Boiled, they release the gelatine that sets pork pie jelly and Brazilian mocotó sweets. Agar sets a stock just as firmly.
  - id: caul-fat
    name: Caul fat
    origin: animal
    kind: meat
    en: caul fat
    fr: crépine
    de: Schweinenetz | Fettnetz
    es: redaño
    it: omento | rete di maiale
    nl: varkensnet | netvet
    pt: redenho
    pl: otrzewna
    short: The lacy membrane of fat around a pig's stomach.
    more: It is wrapped round faggots and terrines and melts away as they cook. Cabbage leaves or rice paper hold a filling in its place.
  - id: tendon
    name: Tendon and connective tissue
    origin: animal
    kind: meat
    en: tendon | sinew | connective tissue
    fr: tendon | tissu conjonctif
    de: Sehne | Sehnen | Bindegewebe
    es: tendón | tejido conjuntivo
    it: tendine | tendini | tessuto connettivo
    nl: pezen | bindweefsel
    pt: tendão | tendões | tecido conjuntivo
    pl: ścięgna | tkanka łączna
    short: The tough cords and sheets that join an animal's muscles to bone.
    more: They are stewed for pho and ground into processed meat. Konjac has a similar springy bite.
  - id: testicles
    name: Testicles and udder
    origin: animal
    kind: meat
    en: testicles | lamb fries | rocky mountain oysters | udder
    fr: animelles | rognons blancs | tétine de vache
    de: Hoden | Euter
    es: criadillas | ubre
    it: testicoli | mammella
    nl: teelballen | uier
    pt: túbaros | testículos | úbere
    pl: jądra bycze | wymię
    short: Reproductive organs and milk glands of cattle and sheep.
    more: They are usually sliced, crumbed and fried, often under a polite name. Battered mushrooms are the plant dish on the same menus.
  - id: cheek
    name: Cheek and head meat
    origin: animal
    kind: meat
    en: beef cheek | ox cheek | pork cheek | pig's cheek | head meat
    fr: joue de bœuf | joue de porc | joues de porc
    de: Ochsenbacke | Schweinebacke | Kopffleisch | Rinderbacke
    es: carrillera | carrillada | cachete de res
    it: guancia di manzo | guancia di maiale | guancia
    nl: runderwang | varkenswang
    pt: bochecha | bochechas
    pl: policzki wołowe | policzki wieprzowe | głowizna
    short: Muscle trimmed from the heads of cattle and pigs.
    more: It is braised whole or minced into burgers and sausages. Slow-cooked aubergine collapses into a sauce in the same way.
  - id: poultry-skin
    name: Chicken skin
    origin: animal
    kind: meat
    en: chicken skin | turkey skin | poultry skin | gribenes
    fr: peau de poulet | peau de dinde | peau de volaille
    de: Hähnchenhaut | Hühnerhaut | Geflügelhaut | Putenhaut
    es: piel de pollo | piel de pavo
    it: pelle di pollo
    nl: kippenvel | kippenhuid
    pt: pele de frango | pele de ave
    pl: skóry z kurczaka | skórki z kurczaka | skóry drobiowe
    short: The fatty skin of poultry, ground into nuggets and sausages or fried as a snack.
    more: It is a cheap way to add fat and flavour. Yuba, the skin of heated soya milk, crisps just like it.
