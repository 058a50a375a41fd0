category: animal
entries:
  - id: animal
    name: Animal origin
    origin: animal
    kind: other
    vegetarian: unsure
    en: animal | animals | animal origin | of animal origin | animal derived | animal source | animal derivatives | animal by-products | non vegetarian
    fr: animal | animale | animaux | animales | origine animale | sous-produits animaux
    de: tierisch | Tier | Tiere | Tieren | tierischen Ursprungs | tierischer Herkunft | tierische Nebenerzeugnisse
    es: animal | animales | origen animal
    it: animale | animali | origine animale
    nl: dierlijk | dierlijke | dier | dieren | dierlijke oorsprong
    pt: animal | animais | origem animal
    pl: zwierzęcy | zwierzęce | zwierzęcego | zwierząt | odzwierzęcy | pochodzenia zwierzęcego
    short: The label says that this ingredient comes from an animal, without saying which.
    more: Fats, proteins and emulsifiers described this way are usually from pigs or cattle. The maker can name the species, but no answer would make it vegan.
  - id: gelatine
    name: Gelatine
    origin: animal
    kind: other
    number: E441
    otherNumbers: E428
    en: gelatine | gelatin | leaf gelatine | aspic
    fr: gélatine | aspic
    de: Gelatine | Speisegelatine | Blattgelatine | Aspik
    es: gelatina | grenetina | áspic
    it: gelatina | gelatina alimentare | gelatina animale
    nl: gelatine | bladgelatine | aspic
    pt: gelatina
    pl: żelatyna | żelatyny | żelatynowy | auszpik
    short: A setting agent boiled out of the skin and bones of pigs, cattle or fish.
    more: It makes gummy sweets, marshmallows, mousses and capsule shells, and halal or kosher kinds are still animal. Look for pectin, agar or carrageenan instead.
  - id: collagen
    name: Collagen
    origin: animal
    kind: other
    en: collagen | collagen peptides | collagen hydrolysate | marine collagen | ossein
    fr: collagène | osséine
    de: Kollagen | Collagen | Kollagenhydrolysat | Kollagenpeptide
    es: colágeno
    it: collagene
    nl: collageen | collageenhydrolysaat
    pt: colágeno | colagénio
    pl: kolagen | kolagenu | kolagenowy
    short: The fibrous protein of animal skin, bone and tendon.
    more: Drinks and powders take it from cattle hides or, when called marine, from fish skin. Plants make none, so vegan boosters supply vitamin C and amino acids instead.
  - id: elastin
    name: Elastin
    origin: animal
    kind: other
    en: elastin
    fr: élastine
    de: Elastin
    es: elastina
    it: elastina
    nl: elastine
    pt: elastina
    pl: elastyna
    short: The stretchy protein of animal ligaments and arteries.
    more: Beauty supplements extract it from cattle or fish and pair it with collagen. There is no plant source, and the body builds its own from ordinary protein.
  - id: keratin
    name: Keratin
    origin: animal
    kind: other
    vegetarian: unsure
    en: keratin | feather | feathers
    fr: kératine
    de: Keratin
    es: queratina
    it: cheratina
    nl: keratine
    pt: queratina
    pl: keratyna
    short: The tough protein of wool, feathers, horn and hoof.
    more: It is broken down into a powder for hair and nail supplements. Tablets of biotin and zinc aim at the same result without it.
  - id: rennet
    name: Rennet
    origin: animal
    kind: other
    vegetarian: unsure
    en: rennet | rennin
    fr: présure
    de: Lab | Labferment | Labenzym | Labextrakt | Labpulver
    es: cuajo | renina
    it: caglio | presame
    nl: stremsel | leb | stremmiddel
    pt: coalho | renina
    pl: podpuszczka | podpuszczki | podpuszczkowy
    short: The enzyme mixture that curdles milk for cheese, traditionally from a calf's stomach.
    more: Unless the label calls it microbial or vegetarian, assume a slaughtered animal supplied it. Either way it is used to set dairy milk, while nut cheeses need none.
  - id: animal-rennet
    name: Animal rennet
    origin: animal
    kind: other
    en: animal rennet | calf rennet | lamb rennet | kid rennet | traditional rennet
    fr: présure animale | présure de veau | caillette
    de: tierisches Lab | Kälberlab | Naturlab | Labmagen
    es: cuajo animal | cuajo de ternero | cuajo de cordero
    it: caglio animale | caglio di vitello | caglio di agnello | caglio di capretto
    nl: dierlijk stremsel | kalfsstremsel | lebmaag
    pt: coalho animal | coalho de vitelo
    pl: podpuszczka zwierzęca | podpuszczka cielęca
    short: An extract of the fourth stomach of an unweaned calf, lamb or kid.
    more: The animal is killed to obtain it, so the cheese is not even vegetarian. Thistle and microbial coagulants exist, but only plant-based cheese avoids the milk as well.
  - id: pepsin
    name: Pepsin
    origin: animal
    kind: other
    en: pepsin
    fr: pepsine
    de: Pepsin
    es: pepsina
    it: pepsina
    nl: pepsine
    pt: pepsina
    pl: pepsyna
    short: A protein-digesting enzyme taken from the stomach lining of pigs.
    more: It is blended into some rennets and sold in digestive aids. Papain from papaya and bromelain from pineapple also break down protein.
  - id: pancreatin
    name: Pancreatin
    origin: animal
    kind: other
    en: pancreatin | pancrelipase | trypsin | chymotrypsin | pancreatic enzymes
    fr: pancréatine | trypsine | chymotrypsine
    de: Pankreatin | Trypsin | Chymotrypsin
    es: pancreatina | tripsina | quimotripsina
    it: pancreatina | tripsina | chimotripsina
    nl: pancreatine | trypsine | chymotrypsine
    pt: pancreatina | tripsina | quimotripsina
    pl: pankreatyna | trypsyna | chymotrypsyna
    short: Digestive enzymes extracted from the pancreas of pigs or cattle.
    more: They pre-digest the protein in some infant formulas and fill enzyme capsules. Supplements grown from Aspergillus moulds are the non-animal kind, but ask a doctor before changing a medicine.
  - id: isinglass
    name: Isinglass
    origin: animal
    kind: fish
    all: isinglass
    en: fish glue | fish finings | isinglass finings
    fr: ichtyocolle | colle de poisson
    de: Hausenblase | Fischleim
    es: cola de pescado | ictiocola | colapez
    it: colla di pesce | ittiocolla
    nl: vislijm | huisblad
    pt: cola de peixe | ictiocola
    pl: karuk | klej rybi
    short: A collagen made from the dried swim bladders of fish.
    more: Brewers and winemakers use it to drag yeast out of the drink, and seldom have to list it. Choose unfined beer or a bottle marked vegan.
  - id: casing
    name: Sausage casing
    origin: animal
    kind: meat
    en: natural casing | hog casing | sheep casing | animal casing | collagen casing | sausage skin | sausage casing
    fr: boyau | boyaux | boyau naturel | boyau collagénique
    de: Naturdarm | Saitling | Schweinedarm | Schafsaitling | Schafdarm | Rinderdarm | Kollagendarm | Eiweißsaitling | Darm | Därme
    es: tripa natural | tripa de colágeno | tripa
    it: budello | budella | budello naturale
    nl: natuurdarm | darm | darmen | varkensdarm | schapendarm | collageendarm | natuurlijk omhulsel
    pt: tripa natural | tripa | tripa de colágeno
    pl: osłonka naturalna | osłonka białkowa | osłonka kolagenowa | jelito | jelita | jelicie
    short: The skin of a sausage, made from cleaned intestine or from cattle-hide collagen.
    more: Natural means that it is gut from a pig, sheep or cow. Plant sausages use seaweed alginate or a cellulose skin that is peeled off.
  - id: bone
    name: Bone
    origin: animal
    kind: meat
    en: bone | bones | bone meal | bonemeal | bone ash
    fr: os | poudre d'os
    de: Knochen | Knochenmehl
    es: hueso de jamón | huesos de jamón | harina de huesos | hueso de vaca | hueso de pollo
    it: ossa | farina d'ossa | farina di ossa
    nl: botten | beenderen | beendermeel
    pt: osso | ossos | farinha de osso
    pl: kość | kości | kostny
    short: The skeleton of slaughtered animals, simmered for broth or ground for calcium.
    more: Long cooking draws out gelatine and gives stock its body. Dried mushrooms and kombu bring a like depth to a plant broth.
  - id: bone-char
    name: Bone char
    origin: animal
    kind: other
    en: bone char | bone charcoal | bone black | animal charcoal
    fr: noir animal | charbon d'os | charbon animal
    de: Knochenkohle | Tierkohle
    es: carbón de huesos | carbón animal
    it: carbone animale | carbone d'ossa
    nl: beenderkool
    pt: carvão de osso | carvão animal
    pl: węgiel kostny
    short: Cattle bones burnt to a porous charcoal.
    more: Some cane sugar refineries, chiefly in the Americas, filter syrup through it to remove colour. Beet sugar and certified organic sugar never meet it.
  - id: blood
    name: Blood
    origin: animal
    kind: meat
    en: blood | dried blood
    fr: sang
    de: Blut | Trockenblut
    es: sangre
    it: sangue
    nl: bloed
    pt: sangue
    pl: krew | krwi | krwią
    short: Blood collected at the slaughterhouse, mostly from pigs and cattle.
    more: It colours and sets black pudding and thickens some stews. Blood oranges owe their colour to plant pigments and are unrelated.
  - id: blood-plasma
    name: Blood plasma
    origin: animal
    kind: meat
    en: blood plasma | plasma | blood protein | serum albumin | blood albumin | fibrinogen | thrombin | fibrin
    fr: plasma | plasma sanguin | thrombine
    de: Blutplasma | Plasma | Bluteiweiß | Thrombin
    es: plasma | plasma sanguíneo | trombina | proteínas sanguíneas
    it: plasma | plasma sanguigno | trombina
    nl: bloedplasma | plasma | bloedeiwit | trombine
    pt: plasma | plasma sanguíneo | trombina
    pl: plazma | osocze | plazma krwi | trombina
    short: The pale, protein-rich liquid left when the red cells are spun out of blood.
    more: It binds sausages and glues offcuts into steaks without adding colour. Methylcellulose does the binding in plant-based versions.
  - id: haemoglobin
    name: Haemoglobin
    origin: animal
    kind: meat
    en: haemoglobin | hemoglobin | haem iron | heme iron | globin
    fr: hémoglobine | fer héminique
    de: Hämoglobin | Hämeisen
    es: hemoglobina | hierro hemo
    it: emoglobina | ferro eme
    nl: hemoglobine | heemijzer
    pt: hemoglobina | ferro heme
    pl: hemoglobina | żelazo hemowe
    short: The red, iron-carrying protein of pig or cattle blood.
    more: It darkens meat products and supplies the iron in some supplements. Soya leghaemoglobin, used in a few burgers, is a separate protein brewed with yeast.
  - id: lard
    name: Lard
    origin: animal
    kind: meat
    en: lard | pork lard | leaf lard | lard oil
    fr: saindoux | panne de porc
    de: Schmalz | Schweineschmalz | Griebenschmalz | Flomen | Liesen
    es: manteca | manteca de cerdo | unto de cerdo | unto
    it: strutto | sugna
    nl: reuzel | varkensreuzel | smout
    pt: banha | banha de porco | pingue
    pl: smalec | smalcu | smalcem | sadło | okrasa
    short: Pig fat, melted down and strained.
    more: It shortens pastry and is traditional in refried beans, tamales and many Spanish and Italian breads. Vegetable shortening or olive oil takes its place.
  - id: tallow
    name: Tallow
    origin: animal
    kind: meat
    en: tallow | dripping | drippings | beef dripping | oleo stock | oleostearin | premier jus | tallowate
    fr: suif | blanc de bœuf
    de: Talg | Rindertalg | Unschlitt
    es: sebo | primer jugo bovino
    it: sego
    nl: talg | rundertalg | ossewit | rundvet
    pt: sebo
    pl: łój | łoju
    short: The hard rendered fat of cattle or sheep.
    more: Some chip shops fry in it, and it appears in South American biscuits. Ask whether the fryer holds vegetable oil.
  - id: suet
    name: Suet
    origin: animal
    kind: meat
    en: suet | beef suet | shredded suet
    fr: graisse de rognon
    de: Nierenfett | Nierentalg
    es: grasa de riñonada
    it: grasso di rognone
    nl: niervet
    pt: gordura de rim
    pl: łój nerkowy
    short: The firm raw fat from around the kidneys of cattle and sheep.
    more: It goes into dumplings, mincemeat and Christmas pudding. Packets marked vegetable suet are palm and sunflower fat rolled in flour.
  - id: animal-fat
    name: Animal fat
    origin: animal
    kind: meat
    en: animal fat | animal shortening | animal oil | rendered fat
    fr: graisse animale | graisses animales | matière grasse animale
    de: tierisches Fett | tierische Fette | Tierfett
    es: grasa animal | grasas animales
    it: grasso animale | grassi animali
    nl: dierlijk vet | dierlijke vetten
    pt: gordura animal | gorduras animais
    pl: tłuszcz zwierzęcy | tłuszcze zwierzęce
    short: Fat rendered from carcasses, with the species left unstated.
    more: It is commonly a mix of lard and tallow, used in cheap pastry, stock cubes and frying. Choose a product that names a plant oil.
  - id: poultry-fat
    name: Goose and poultry fat
    origin: animal
    kind: meat
    en: schmaltz | goose fat | duck fat
    fr: graisse d'oie | graisse de canard
    de: Gänseschmalz | Entenschmalz
    es: grasa de pato | grasa de oca
    it: grasso d'oca | grasso d'anatra
    nl: ganzenvet | eendenvet
    pt: gordura de pato | gordura de ganso
    pl: smalec gęsi | smalec kaczy
    short: Soft fat rendered from the skin of geese, ducks or chickens.
    more: It coats luxury roast potatoes and preserves confit. Rapeseed oil and a dusting of semolina crisp potatoes just as well.
  - id: fish-oil
    name: Fish oil
    origin: animal
    kind: fish
    en: fish oil | marine oil | fish body oil
    fr: huile de poisson | huiles de poissons | huile marine
    de: Fischöl | Lachsöl | Thunfischöl | Fischtran
    es: aceite de pescado
    it: olio di pesce
    nl: visolie
    pt: óleo de peixe
    pl: olej rybi | olej z ryb | oleju rybiego
    short: Oil pressed from anchovies, sardines and other oily fish.
    more: It is the hidden source of omega-3 in some breads, juices and spreads. Algal oil has the same EPA and DHA, since algae are where the fish get them.
  - id: cod-liver-oil
    name: Cod liver oil
    origin: animal
    kind: fish
    en: cod liver oil | fish liver oil
    fr: huile de foie de morue
    de: Lebertran | Dorschlebertran
    es: aceite de hígado de bacalao
    it: olio di fegato di merluzzo
    nl: levertraan
    pt: óleo de fígado de bacalhau
    pl: tran | tranu | olej z wątroby dorsza
    short: Oil steamed out of the livers of cod.
    more: It is taken for vitamins A and D and omega-3. Algal oil with vitamin D3 from lichen covers the last two, and carrots the first.
  - id: shark-liver-oil
    name: Shark liver oil
    origin: animal
    kind: fish
    en: shark liver oil | shark squalene
    fr: huile de foie de requin
    de: Haifischleberöl | Haileberöl
    es: aceite de hígado de tiburón
    it: olio di fegato di squalo
    nl: haaienleverolie
    pt: óleo de fígado de tubarão
    pl: olej z wątroby rekina
    short: A squalene-rich oil from the livers of deep-sea sharks.
    more: These sharks breed slowly, and several species are threatened. Olives and amaranth yield the same squalene.
  - id: chondroitin
    name: Chondroitin
    origin: animal
    kind: other
    en: chondroitin | chondroitin sulphate | chondroitin sulfate
    fr: chondroïtine | sulfate de chondroïtine
    de: Chondroitin | Chondroitinsulfat
    es: condroitina | sulfato de condroitina | condroitín sulfato
    it: condroitina | condroitin solfato
    nl: chondroïtine | chondroïtinesulfaat
    pt: condroitina | sulfato de condroitina
    pl: chondroityna | siarczan chondroityny
    short: A substance extracted from the cartilage of cattle, pigs, chickens or sharks.
    more: It usually shares a tablet with glucosamine. Vegan joint formulas use a fermented imitation or leave it out.
  - id: cartilage
    name: Cartilage
    origin: animal
    kind: other
    en: cartilage | gristle | shark cartilage
    fr: cartilage
    de: Knorpel | Haiknorpel
    es: cartílago
    it: cartilagine
    nl: kraakbeen
    pt: cartilagem
    pl: chrząstka | chrząstki
    short: The rubbery tissue of animal joints, windpipes and shark skeletons.
    more: It is powdered for supplements and left in some reformed meats. Nothing in plants corresponds to it, so pick a formula without.
  - id: castoreum
    name: Castoreum
    origin: animal
    kind: other
    all: castoreum
    de: Bibergeil
    es: castóreo
    it: castoreo
    nl: bevergeil
    pt: castóreo
    pl: kastoreum | strój bobrowy
    short: A scent from glands near the tail of the beaver.
    more: It once rounded out vanilla and berry flavours and still goes into a Swedish schnapps. It is now very rare in food, where vanillin costs far less.
  - id: musk
    name: Animal musk
    origin: animal
    kind: other
    en: deer musk | civet | civetone | ambergris
    fr: ambre gris | musc animal
    de: Zibet | Ambra | Hirschmoschus
    es: almizcle | algalia | ámbar gris
    it: zibetto | ambra grigia
    nl: civet | grijze amber
    pt: almíscar | âmbar cinzento
    pl: piżmo | cybet | ambra
    short: Strong-smelling secretions of the musk deer, the civet or the sperm whale.
    more: They were prized for perfuming sweets and liqueurs. Synthetic musks and ambrette seed have almost wholly replaced them.
  - id: kopi-luwak
    name: Civet coffee
    origin: animal
    kind: other
    vegetarian: unsure
    all: kopi luwak
    en: civet coffee
    fr: café de civette
    de: Katzenkaffee
    es: café de civeta
    it: caffè di zibetto
    nl: civetkoffie
    pt: café de civeta
    pl: kawa luwak
    short: Coffee beans collected from the droppings of the Asian palm civet.
    more: Much of it comes from animals caged and fed on coffee cherries. Any ordinary coffee is made without them.
  - id: cholesterol
    name: Cholesterol
    origin: animal
    kind: other
    vegetarian: unsure
    en: cholesterol
    fr: cholestérol
    de: Cholesterin | Cholesterol
    es: colesterol
    it: colesterolo
    nl: cholesterol
    pt: colesterol
    pl: cholesterol
    short: A waxy sterol of animal cells, extracted from wool grease or spinal cord.
    more: As an ingredient it is rare outside formula and supplements. The phytosterols in cholesterol-lowering spreads come from plants.
  - id: bile
    name: Ox bile
    origin: animal
    kind: other
    en: bile | ox bile | ox gall | bile salts | desoxycholic acid
    fr: bile | fiel de bœuf
    de: Ochsengalle | Rindergalle | Gallensalze
    es: bilis | hiel de buey
    it: bile
    nl: ossengal | galzouten
    pt: bílis | bile
    pl: żółć wołowa
    short: Digestive fluid from the gall bladders of slaughtered cattle.
    more: It emulsifies fat and is dried for digestion supplements. Artichoke leaf is the herbal product sold for the same complaint.
  - id: animal-protein
    name: Animal protein
    origin: animal
    kind: other
    vegetarian: unsure
    en: animal protein | hydrolysed animal protein | hydrolyzed animal protein
    fr: protéine animale | protéines animales
    de: tierisches Eiweiß | tierisches Protein | Bindegewebseiweiß
    es: proteína animal | proteínas animales | proteína cárnica
    it: proteine animali | proteina animale
    nl: dierlijk eiwit | dierlijke eiwitten
    pt: proteína animal | proteínas animais
    pl: białko zwierzęce | białka zwierzęce
    short: Protein recovered from skin, trimmings or blood, often broken down with enzymes.
    more: It helps ham and chicken hold added water and gives a meaty taste. Hydrolysed vegetable protein is the soya or maize counterpart.
  - id: meat-extract
    name: Meat extract
    origin: animal
    kind: meat
    en: meat extract | beef extract | meat juices
    fr: extrait de viande | jus de viande
    de: Fleischextrakt | Rindfleischextrakt | Fleischsaft
    es: extracto de carne | jugo de carne
    it: estratto di carne
    nl: vleesextract | vleessap
    pt: extrato de carne
    pl: ekstrakt mięsny | wyciąg mięsny
    short: Beef broth boiled down to a dark, salty paste.
    more: A little of it flavours gravy granules, stock cubes and savoury snacks. Yeast extract tastes remarkably alike.
  - id: antler
    name: Antler and horn
    origin: animal
    kind: other
    en: antler | deer antler | velvet antler | deer velvet | hoof | hooves
    fr: bois de cerf | bois de velours
    de: Geweih | Hirschgeweih
    es: asta de ciervo | cuerno de ciervo | pezuña
    it: corno di cervo | palco di cervo
    nl: gewei | hertengewei
    pt: chifre | galhada
    pl: poroże | poroża
    short: The antlers of deer, or the horn and hoof of cattle, ground to a powder.
    more: Velvet antler is sawn from living stags for tonics. Ginseng is the plant traditionally taken for the same ends.
  - id: birds-nest
    name: Edible bird's nest
    origin: animal
    kind: other
    vegetarian: unsure
    en: edible bird's nest | swiftlet nest | swallow's nest
    fr: nid d'hirondelle | nids d'hirondelle | nid de salangane
    de: Schwalbennest | Salanganennest
    es: nido de golondrina | nido de salangana
    it: nido di rondine
    nl: zwaluwnest | eetbaar vogelnestje
    pt: ninho de andorinha
    pl: jaskółcze gniazdo | gniazdo salangany
    short: The hardened saliva from which swiftlets build their nests.
    more: It is dissolved into sweet soups and tinned drinks in East Asia. White fungus gives the same jelly-like strands.
  - id: pearl-powder
    name: Pearl and shell calcium
    origin: animal
    kind: shellfish
    en: pearl powder | mother of pearl | oyster shell | oyster shell calcium | coral calcium | nacre
    fr: poudre de nacre | nacre | coquille d'huître | calcium de corail
    de: Perlenpulver | Perlmutt | Austernschale | Muschelkalk | Korallencalcium | Sango Koralle
    es: polvo de perla | nácar | concha de ostra | calcio de coral
    it: polvere di perla | madreperla | guscio d'ostrica | calcio di corallo
    nl: parelpoeder | parelmoer | oesterschelp | koraalcalcium
    pt: pó de pérola | madrepérola | concha de ostra | cálcio de ostra | cálcio de coral
    pl: masa perłowa | muszle ostryg | wapń koralowy
    short: Calcium carbonate ground from pearls, oyster shells or coral.
    more: Molluscs and polyps laid it down, and it ends up in calcium tablets. Quarried limestone is chemically the same.
  - id: placenta
    name: Placenta and gland extracts
    origin: animal
    kind: other
    all: placenta
    en: adrenal | adrenal gland | thyroid gland | glandular | glandulars
    fr: extrait glandulaire
    de: Plazenta | Drüsenextrakt
    es: extracto glandular
    it: estratto ghiandolare
    nl: klierextract
    pt: extrato glandular
    pl: łożysko | łożyska
    short: Dried organs of sheep, pigs or cattle, sold in beauty drinks and supplements.
    more: They come from slaughterhouses and breeding farms. There is little evidence of benefit, so nothing needs to replace them.
  - id: emu-oil
    name: Emu, mink and marine mammal oils
    origin: animal
    kind: other
    en: emu oil | mink oil | seal oil | whale oil | turtle oil
    fr: huile d'émeu | huile de vison | huile de phoque | huile de baleine
    de: Emuöl | Nerzöl | Robbenöl | Walöl
    es: aceite de emú | aceite de visón | aceite de foca
    it: olio di emù | olio di visone | olio di foca
    nl: emoe-olie | nertsolie | zeehondenolie
    pt: óleo de emu | óleo de vison | óleo de foca
    pl: olej z norek | olej z foki | olej z emu
    short: Oils rendered from the body fat of emus, mink, seals or whales.
    more: They are sold in capsules and balms, and each needs the animal's death. Algal oil replaces them as a supplement and jojoba on the skin.
  - id: bone-broth
    name: Bone broth
    origin: animal
    kind: meat
    en: bone broth | bone stock | bone extract | tonkotsu
    fr: bouillon d'os
    de: Knochenbrühe | Knochenextrakt
    es: caldo de huesos
    it: brodo di ossa
    nl: bottenbouillon
    pt: caldo de ossos
    pl: bulion kostny | wywar z kości
    short: Stock made by simmering animal bones for many hours.
    more: It is dried into protein powders and is the base of creamy ramen. Soya milk with miso and shiitake makes a broth as rich.
  - id: meat-meal
    name: Meat and bone meal
    origin: animal
    kind: meat
    en: meat meal | meat and bone meal | poultry meal | animal digest | greaves
    fr: farine de viande | farines animales
    de: Fleischmehl | Tiermehl
    es: harina de carne
    it: farina di carne
    nl: vleesmeel | diermeel
    pt: farinha de carne | farinha de vísceras
    pl: mączka mięsna | mączka mięsno-kostna
    short: Slaughterhouse remains cooked, pressed free of fat and ground.
    more: It is chiefly an ingredient of pet food. Complete plant-based dog foods use pea and yeast protein, and are worth discussing with a vet.
  - id: fish-gelatine
    name: Fish gelatine
    origin: animal
    kind: fish
    en: fish gelatine | fish gelatin | fish collagen
    fr: gélatine de poisson | collagène de poisson
    de: Fischgelatine | Fischkollagen
    es: gelatina de pescado | colágeno de pescado
    it: gelatina di pesce
    nl: visgelatine | viscollageen
    pt: gelatina de peixe
    pl: żelatyna rybna | żelatyna rybia | kolagen rybi
    short: Gelatine extracted from fish skin and scales.
    more: It is chosen for kosher and halal sweets and to carry carotene colour in soft drinks. Starch or acacia gum carries the colour in vegan ones.
  - id: pork-gelatine
    name: Pork gelatine
    origin: animal
    kind: meat
    en: pork gelatine | pork gelatin | porcine gelatine | porcine gelatin
    fr: gélatine de porc | gélatine porcine
    de: Schweinegelatine
    es: gelatina de cerdo | gelatina porcina
    it: gelatina suina | gelatina di maiale
    nl: varkensgelatine
    pt: gelatina de porco | gelatina suína
    pl: żelatyna wieprzowa
    short: Gelatine drawn from pig skins with acid and hot water.
    more: It is the commonest kind in European gummy sweets. Chews set with pectin or starch are a little softer and hold no pig.
  - id: beef-gelatine
    name: Beef gelatine
    origin: animal
    kind: meat
    en: beef gelatine | beef gelatin | bovine gelatine | bovine gelatin | halal gelatine | kosher gelatin
    fr: gélatine de bœuf | gélatine bovine
    de: Rindergelatine | Rindgelatine
    es: gelatina bovina | gelatina de vacuno
    it: gelatina bovina
    nl: rundergelatine | rundgelatine
    pt: gelatina bovina | gelatina de vaca
    pl: żelatyna wołowa
    short: Gelatine drawn from cattle hides and bones after soaking in lime.
    more: Sweets marked pork free often use it, and so do most hard capsules. Capsules of cellulose, labelled HPMC, are the plant kind.
  - id: protamine
    name: Protamine and milt extract
    origin: animal
    kind: fish
    en: protamine | milt protein | milt extract
    fr: protamine
    de: Protamin
    es: protamina
    it: protammina
    nl: protamine
    pt: protamina
    pl: protamina
    short: A protein extracted from the sperm of salmon or herring.
    more: Japan uses it to preserve rice dishes and noodles. Vinegar or fermented polylysine keeps them without fish.
  - id: guanine
    name: Pearl essence
    origin: animal
    kind: fish
    en: pearl essence | guanine | fish scales
    fr: essence d'Orient | guanine
    de: Fischsilber | Guanin
    es: esencia de perla | guanina
    it: essenza di perla | guanina
    nl: parelessence | guanine
    pt: essência de pérola | guanina
    pl: esencja perłowa | guanina
    short: Glittering crystals scraped from the scales of herring and similar fish.
    more: They give a sheen to cosmetics and, rarely, to coatings. Edible lustre is now normally made from the mineral mica.
  - id: pregastric-lipase
    name: Animal lipase
    origin: animal
    kind: other
    en: animal lipase | pregastric esterase | calf lipase | kid lipase | lamb lipase
    fr: lipase animale
    de: tierische Lipase
    es: lipasa animal
    it: lipasi animale
    nl: dierlijke lipase
    pt: lipase animal
    pl: lipaza zwierzęca
    short: A fat-splitting enzyme from glands at the root of a calf's, kid's or lamb's tongue.
    more: It gives provolone and Romano cheeses their peppery bite. Lipase grown from moulds exists, and is labelled microbial.
  - id: wool
    name: Wool
    origin: animal
    kind: other
    vegetarian: yes
    en: wool | sheep's wool | sheep wool
    fr: laine de mouton
    de: Schafwolle | Schafswolle
    es: lana de oveja
    it: lana di pecora
    nl: schapenwol
    pt: lã de ovelha
    pl: wełna owcza | wełny owczej
    short: The fleece of sheep, whose grease is the usual starting point for vitamin D3.
    more: Labels name it when they explain where that vitamin came from. D2, or D3 from lichen, needs no sheep.
