category: substance
entries:
  - id: e420
    name: Sorbitol
    origin: plant
    number: E420
    en: sorbitol | sorbitol syrup
    fr: sorbitol | sirop de sorbitol
    de: Sorbit | Sorbitol | Sorbitsirup
    es: sorbitol | jarabe de sorbitol
    it: sorbitolo | sciroppo di sorbitolo
    nl: sorbitol | sorbitolstroop | sorbitolsiroop
    pt: sorbitol | xarope de sorbitol
    pl: sorbitol | syrop sorbitolowy
    short: A sugar alcohol made from maize or wheat glucose.
    more: It sweetens sugar-free mints and keeps cakes and marzipan moist. Pears and prunes contain it naturally, and it is never taken from animals.

  - id: e421
    name: Mannitol
    origin: plant
    number: E421
    en: mannitol
    fr: mannitol
    de: Mannit | Mannitol
    es: manitol
    it: mannitolo
    nl: mannitol
    pt: manitol
    pl: mannitol
    short: A sugar alcohol that stays dry, used to dust chewing gum.
    more: It is made from fructose or extracted from seaweed. The name comes from manna, the sweet sap of an ash tree.

  - id: e950
    name: Acesulfame K
    origin: plant
    number: E950
    en: acesulfame K | acesulfame potassium | acesulfame | acesulphame K | acesulphame potassium | potassium acesulfame
    fr: acésulfame K | acésulfame de potassium | acésulfame potassium | acésulfame
    de: Acesulfam K | Acesulfam | Acesulfam-Kalium
    es: acesulfamo K | acesulfame K | acesulfamo potásico | acesulfame de potasio | acesulfame potásico | acesulfamo
    it: acesulfame K | acesulfame di potassio | acesulfame
    nl: acesulfaam-K | acesulfaam
    pt: acessulfame K | acesulfame K | acessulfame de potássio | acesulfame de potássio | acessulfame
    pl: acesulfam K | acesulfam potasu | acesulfam
    short: A synthetic sweetener about 200 times as sweet as sugar.
    more: It is nearly always blended with another to hide its bitter edge. It is built from industrial chemicals, and the K stands for potassium.

  - id: e951
    name: Aspartame
    origin: plant
    number: E951
    en: aspartame
    fr: aspartame
    de: Aspartam
    es: aspartamo | aspartame
    it: aspartame
    nl: aspartaam
    pt: aspartame | aspartamo
    pl: aspartam
    short: An intense sweetener made from two amino acids.
    more: Both are produced with microbes and not from animal protein. The phenylalanine warning that goes with it is for people with the disorder PKU.

  - id: e952
    name: Cyclamate
    origin: plant
    number: E952
    en: cyclamate | sodium cyclamate | calcium cyclamate | cyclamic acid
    fr: cyclamate | cyclamate de sodium | acide cyclamique
    de: Cyclamat | Natriumcyclamat
    es: ciclamato | ciclamato de sodio | ciclamato sódico | ácido ciclámico
    it: ciclamato | ciclammato | ciclamato di sodio | ciclammato di sodio
    nl: cyclamaat | natriumcyclamaat | cyclamaten
    pt: ciclamato | ciclamato de sódio
    pl: cyklaminian | cyklaminian sodu | cyklaminiany
    short: A petrochemical sweetener around 30 times as sweet as sugar.
    more: It is common in European and Latin American diet drinks and banned in the US. No animal ingredient is used in making it.

  - id: e953
    name: Isomalt
    origin: plant
    number: E953
    en: isomalt | isomaltitol
    fr: isomalt
    de: Isomalt
    es: isomalt | isomaltitol | isomalta
    it: isomalto | isomalt
    nl: isomalt
    pt: isomalte | isomalt
    pl: izomalt
    short: A sugar replacer made from beet sugar.
    more: It sets glass-clear, which suits sugar-free boiled sweets and cake decorations. Despite the name it contains no malt, and nothing animal either.

  - id: e954
    name: Saccharin
    origin: plant
    number: E954
    en: saccharin | sodium saccharin | saccharin sodium | calcium saccharin
    fr: saccharine | saccharinate de sodium | saccharine sodique
    de: Saccharin | Natriumsaccharin | Saccharin-Natrium
    es: sacarina | sacarina sódica | sacarina de sodio
    it: saccarina | saccarinato di sodio | saccarina sodica
    nl: sacharine | saccharine | natriumsacharine | natriumsacharinaat
    pt: sacarina | sacarina sódica | sacarina de sódio
    pl: sacharyna | sacharynian sodu
    short: The oldest artificial sweetener, discovered in coal tar research in 1879.
    more: It is still wholly synthetic. Sweetener tablets that contain it are sometimes bulked with lactose, so read their other ingredients.

  - id: e955
    name: Sucralose
    origin: plant
    number: E955
    en: sucralose
    fr: sucralose
    de: Sucralose
    es: sucralosa | triclorogalactosacarosa
    it: sucralosio
    nl: sucralose
    pt: sucralose
    pl: sukraloza
    short: A sweetener made by chlorinating sugar, which leaves it some 600 times sweeter.
    more: It keeps its taste through heating and long storage. Cane or beet sugar is its only biological raw material.

  - id: e956
    name: Alitame
    origin: plant
    number: E956
    en: alitame
    fr: alitame
    de: Alitam
    es: alitamo
    it: alitame
    nl: alitaam
    pt: alitame
    pl: alitam
    short: A synthetic sweetener roughly 2,000 times as sweet as sugar.
    more: It is assembled from manufactured amino acids. It won approval in Australia and China but is now hardly produced.

  - id: e957
    name: Thaumatin
    origin: plant
    number: E957
    en: thaumatin
    fr: thaumatine
    de: Thaumatin
    es: taumatina
    it: taumatina
    nl: thaumatine
    pt: taumatina
    pl: taumatyna
    short: An intensely sweet protein from the West African katemfe fruit.
    more: It has a slow, liquorice-like sweetness and masks bitter tastes. It is extracted from the fruit with water.

  - id: e958
    name: Glycyrrhizin
    origin: plant
    number: E958
    en: glycyrrhizin | ammoniated glycyrrhizin | monoammonium glycyrrhizinate
    fr: glycyrrhizine
    de: Glycyrrhizin
    es: glicirricina
    it: glicirrizina
    nl: glycyrrhizine
    pt: glicirrizina
    pl: glicyryzyna
    short: The sweet compound of liquorice root.
    more: It is a plant extract, dozens of times sweeter than sugar. Large amounts raise blood pressure, which explains the warning on some packs.

  - id: e959
    name: Neohesperidine DC
    origin: plant
    number: E959
    en: neohesperidine DC | neohesperidin dihydrochalcone
    fr: néohespéridine DC | néohespéridine dihydrochalcone
    de: Neohesperidin DC
    es: neohesperidina DC | neohesperidina dihidrocalcona
    it: neoesperidina DC | neoesperidina diidrocalcone
    nl: neohesperidine-DC
    pt: neo-hesperidina DC
    pl: neohesperydyna DC
    short: A sweetener made from a bitter substance in Seville oranges.
    more: Adding hydrogen turns the peel compound sweet, with a cool aftertaste. It is of citrus origin and used in tiny amounts in gum and drinks.

  - id: e960
    name: Steviol glycosides
    origin: plant
    number: E960
    otherNumbers: E960a | E960b | E960c | E960d
    en: steviol glycosides | steviol glycosides from stevia | stevia extract | stevia leaf extract | rebaudioside A | rebaudioside M | reb A | reb M | stevioside | enzymatically produced steviol glycosides | glucosylated steviol glycosides
    fr: glycosides de stéviol | glycosides de stéviol issus de stévia | extrait de stévia | rébaudioside A | glucosides de stéviol | glycosides de stéviol glucosylés
    de: Steviolglycoside | Steviolglykoside | Steviolglycoside aus Stevia | Steviaextrakt | enzymatisch hergestellte Steviolglycoside
    es: glucósidos de esteviol | glicósidos de esteviol | glucósidos de esteviol procedentes de estevia | extracto de estevia | glucósidos de esteviol producidos enzimáticamente
    it: glicosidi steviolici | glicosidi dello steviolo | glicosidi steviolici da stevia | glicosidi steviolici prodotti enzimaticamente
    nl: steviolglycosiden | steviolglycosiden uit stevia | enzymatisch geproduceerde steviolglycosiden
    pt: glicosídeos de esteviol | glicósidos de esteviol
    pl: glikozydy stewiolowe | glikozydy stewiolowe ze stewii
    short: The sweet compounds of the stevia leaf, purified into a calorie-free sweetener.
    more: Letters after the number show whether they were extracted, fermented by yeast or altered with enzymes. None of these methods uses animals.

  - id: e961
    name: Neotame
    origin: plant
    number: E961
    en: neotame
    fr: néotame
    de: Neotam
    es: neotamo
    it: neotame
    nl: neotaam
    pt: neotame
    pl: neotam
    short: A synthetic descendant of aspartame, thousands of times sweeter than sugar.
    more: So little is needed that it carries no phenylalanine warning. It is made by adding a petrochemical group to aspartame.

  - id: e962
    name: Aspartame-acesulfame salt
    origin: plant
    number: E962
    en: aspartame-acesulfame salt | salt of aspartame-acesulfame
    fr: sel d'aspartame-acésulfame
    de: Aspartam-Acesulfam-Salz
    es: sal de aspartamo y acesulfamo
    it: sale di aspartame-acesulfame
    nl: aspartaam-acesulfaamzout
    pt: sal de aspartame e acessulfame
    pl: sól aspartamu i acesulfamu
    short: Two synthetic sweeteners crystallised together as one.
    more: The pairing makes chewing gum stay sweet for longer. Neither partner has an animal source.

  - id: e963
    name: Tagatose
    origin: either
    vegetarian: yes
    number: E963
    sources: any
    en: tagatose | D-tagatose
    fr: tagatose
    de: Tagatose
    es: tagatosa
    it: tagatosio
    nl: tagatose
    pt: tagatose
    pl: tagatoza
    short: A low-calorie sugar, traditionally made from the lactose in whey.
    more: Newer processes start from fructose or starch instead, and the two are chemically identical. Ask whether it is dairy-derived.

  - id: e964
    name: Polyglycitol syrup
    origin: plant
    number: E964
    en: polyglycitol syrup | hydrogenated starch hydrolysate
    fr: sirop de polyglycitol
    de: Polyglycitolsirup
    es: jarabe de poliglicitol
    it: sciroppo di poliglicitolo
    nl: polyglycitolstroop
    pt: xarope de poliglicitol
    pl: syrop poliglucitolowy
    short: A mildly sweet syrup made by adding hydrogen to broken-down starch.
    more: It gives bulk to sugar-free sweets and does not crystallise. The starch is from maize, wheat or potato.

  - id: e965
    name: Maltitol
    origin: plant
    number: E965
    en: maltitol | maltitol syrup
    fr: maltitol | sirop de maltitol
    de: Maltit | Maltitol | Maltitsirup
    es: maltitol | jarabe de maltitol
    it: maltitolo | sciroppo di maltitolo
    nl: maltitol | maltitolstroop | maltitolsiroop
    pt: maltitol | xarope de maltitol
    pl: maltitol | syrop maltitolowy
    short: A sugar alcohol from cereal starch that behaves much like sugar.
    more: It is the usual sweetener of no-added-sugar chocolate and protein bars. It is plant, unlike the similarly named lactitol.

  - id: e966
    name: Lactitol
    origin: animal
    kind: dairy
    number: E966
    all: lactositol
    en: lactitol
    fr: lactitol
    de: Lactit | Lactitol | Laktit
    es: lactitol
    it: lattitolo
    nl: lactitol | lactiet
    pt: lactitol
    pl: laktitol | laktytol
    short: A sugar alcohol made from lactose, the sugar of cow's milk.
    more: It sweetens some sugar-free chocolate and biscuits, and need not be flagged as a milk allergen in the EU. Maltitol and xylitol are plant alternatives.

  - id: e967
    name: Xylitol
    origin: plant
    number: E967
    en: xylitol | birch sugar
    fr: xylitol | sucre de bouleau
    de: Xylit | Xylitol | Birkenzucker
    es: xilitol | azúcar de abedul
    it: xilitolo
    nl: xylitol | berkensuiker
    pt: xilitol
    pl: ksylitol | cukier brzozowy
    short: A cool-tasting sugar alcohol made from maize cobs or hardwood.
    more: It is favoured in chewing gum because mouth bacteria cannot feed on it. It is of plant origin, and very poisonous to dogs.

  - id: e968
    name: Erythritol
    origin: plant
    number: E968
    en: erythritol
    fr: érythritol
    de: Erythrit | Erythritol
    es: eritritol
    it: eritritolo
    nl: erytritol | erythritol
    pt: eritritol
    pl: erytrytol | erytrol
    short: An almost calorie-free sugar alcohol made by fermenting glucose with a yeast.
    more: It provides the bulk in most granulated stevia blends. Maize starch is the usual feed for the yeast.

  - id: e969
    name: Advantame
    origin: plant
    number: E969
    en: advantame
    fr: advantame
    de: Advantam
    es: advantamo
    it: advantame
    nl: advantaam
    pt: advantame
    pl: adwantam
    short: A synthetic sweetener about 20,000 times as sweet as sugar.
    more: It is made from aspartame and a relative of vanillin. Both are manufactured without animal materials.
