category: animal
entries:
  - id: honey
    name: Honey
    origin: animal
    kind: bee
    en: honey | honeyed | blossom honey | bee honey | runny honey | shahad
    fr: miel | miels | miellé
    de: Honig | Bienenhonig | Blütenhonig
    es: miel | mieles | miel de abeja | miel de abejas
    it: miele | mieli
    nl: honing | honig | bloemenhoning | bijenhoning
    pt: mel | méis | mel de abelha | mel de abelhas
    pl: miód | miodu | miodem | miody | miodów | miodowy | miód pszczeli
    short: Flower nectar that bees concentrate and store as their winter food.
    more: Keepers take it from the hive and often feed the colony sugar syrup in return. Maple, agave or date syrup sweetens in the same way.
  - id: honeydew-honey
    name: Honeydew honey
    origin: animal
    kind: bee
    en: honeydew honey | forest honey | pine honey
    fr: miel de miellat | miellat | miel de sapin | miel de forêt
    de: Waldhonig | Honigtauhonig | Tannenhonig
    es: miel de mielada | mielato | miel de bosque
    it: miele di melata | melata
    nl: honingdauwhoning | boshoning
    pt: mel de melada | mel de melato
    pl: miód spadziowy | spadź
    short: A dark honey that bees make from the sugary droppings of sap-sucking insects.
    more: It is gathered in fir and oak woods and owes nothing to the melon of the same name. Date syrup has a similar malty taste.
  - id: manuka-honey
    name: Manuka honey
    origin: animal
    kind: bee
    en: manuka honey
    fr: miel de manuka
    de: Manukahonig
    es: miel de manuka
    it: miele di manuka
    nl: manukahoning
    pt: mel de manuka
    pl: miód manuka
    short: Honey from bees that forage on the manuka shrub of New Zealand and Australia.
    more: It is added to lozenges and drinks for its antibacterial reputation. Pastilles of menthol, ginger or liquorice soothe a throat without it.
  - id: comb-honey
    name: Comb honey
    origin: animal
    kind: bee
    en: comb honey | cut comb | bee honeycomb
    fr: miel en rayon | rayon de miel
    de: Wabenhonig | Honigwabe | Scheibenhonig
    es: miel en panal | panal de miel | panal de abeja
    it: miele in favo | favo
    nl: raathoning | honingraat
    pt: mel em favo | favo de mel
    pl: miód plastrowy | plaster miodu
    short: Honey sold still sealed in the wax cells that the bees built.
    more: Both the wax and its filling come from the hive. The crunchy sweet called honeycomb is different, being sugar puffed with bicarbonate.
  - id: royal-jelly
    name: Royal jelly
    origin: animal
    kind: bee
    all: gelée royale
    en: royal jelly
    fr: gelées royales
    de: Weiselfuttersaft | Gelee Royal | Königinnenfuttersaft
    es: jalea real
    it: pappa reale | gelatina reale
    nl: koninginnengelei | koninginnenbrij
    pt: geleia real
    pl: mleczko pszczele | mleczka pszczelego
    short: A secretion from the heads of worker bees, fed to larvae that will become queens.
    more: The larvae are pulled from their cells so that it can be collected. Tonics based on ginseng or B vitamins are sold for the same purpose.
  - id: propolis
    name: Propolis
    origin: animal
    kind: bee
    all: propolis
    en: bee glue | bee resin
    de: Bienenharz | Kittharz
    es: propóleo | propóleos
    it: propoli
    nl: bijenhars
    pt: própole
    pl: kit pszczeli | propolisu | propolisowy
    short: Tree resin that bees mix with wax and saliva to seal their hive.
    more: It is scraped from the frames for throat sprays and sweets. Sage or thyme lozenges are a plant choice, provided they hold no honey.
  - id: bee-pollen
    name: Bee pollen
    origin: animal
    kind: bee
    en: bee pollen | pollen | bee bread
    fr: pollen | pollen d'abeille | pain d'abeille
    de: Blütenpollen | Bienenpollen | Pollen | Bienenbrot | Perga
    es: polen | polen de abeja | pan de abeja
    it: polline | polline d'api | pane d'api
    nl: bijenpollen | stuifmeel | bijenbrood | pollen
    pt: pólen | pólen de abelha | pólen apícola
    pl: pyłek pszczeli | pyłek kwiatowy | pyłku pszczelego | pyłku kwiatowego | pierzga
    short: Pellets of flower pollen that bees pack together with nectar and saliva.
    more: A trap at the hive entrance brushes them off the returning foragers' legs. Hemp hearts or chopped nuts make a similar topping.
  - id: bee-product
    name: Bee product
    origin: animal
    kind: bee
    all: Apis mellifera | apilarnil
    en: bee | bees | honeybee | bee venom | apitoxin | drone brood
    fr: abeille | venin d'abeille | apicole
    de: Biene | Bienen | Bienengift
    es: abeja | veneno de abeja | apitoxina | apícola
    it: api | veleno d'api | apistico
    nl: bijen | bijengif | honingbij
    pt: abelha | apitoxina | apícola
    pl: pszczeli | pszczoła | pszczół | jad pszczeli
    short: Something taken from honey bees or their hive, such as venom or brood.
    more: Venom is collected by giving the bees mild electric shocks, and brood is the larvae themselves. Herbal supplements with a vegan mark exclude both.
  - id: mead
    name: Mead
    origin: animal
    kind: bee
    en: mead | honey wine | metheglin
    fr: hydromel | chouchen
    de: Met | Honigwein | Honigmet
    es: hidromiel
    it: idromele
    nl: honingwijn
    pt: hidromel
    pl: miód pitny | trójniak | dwójniak | półtorak | czwórniak
    short: An alcoholic drink fermented from honey and water.
    more: Honey is its main ingredient, even when the drink is dry. A sweet cider or dessert wine marked vegan fills the same glass.
  - id: insect
    name: Insects
    origin: animal
    kind: insect
    en: insect | edible insects | larva | larvae
    fr: insecte | larve
    de: Insekt | Insekten | Larve | Speiseinsekten
    es: insecto | larva
    it: insetto | insetti | larva | larve
    nl: insect | insecten | larve | larven
    pt: inseto | insecto | larva
    pl: owad | owady | owadów | larwa | larwy | larw
    short: Farmed or gathered insects, eaten whole or milled into a protein powder.
    more: They are sold as a greener protein, but they are animals, and thousands go into a kilogram. Pulses give protein with a smaller footprint still.
  - id: cricket
    name: Cricket
    origin: animal
    kind: insect
    all: Acheta domesticus | Acheta | Gryllus | Gryllodes sigillatus
    en: cricket | house cricket
    fr: grillon | grillon domestique
    de: Hausgrille | Heimchen | Grillenmehl | Grillenpulver
    es: grillo | grillo doméstico
    it: grillo | grilli | grillo domestico
    nl: krekel | huiskrekel
    pt: grilo | grilo doméstico
    pl: świerszcz | świerszcza | świerszcz domowy
    short: The house cricket, reared in crates, frozen and usually ground to powder.
    more: It may be called cricket flour in bars, pasta and crackers, though no grain is involved. European labels also print its Latin name, Acheta domesticus.
  - id: mealworm
    name: Mealworm
    origin: animal
    kind: insect
    all: Tenebrio molitor | Tenebrio
    en: mealworm | yellow mealworm
    fr: ver de farine | vers de farine | ténébrion | ténébrion meunier
    de: Mehlwurm | Mehlwürmer | Mehlkäfer
    es: gusano de la harina | gusanos de la harina
    it: tarma della farina | verme della farina | camola
    nl: meelworm | meelwormen | meeltor
    pt: larva da farinha | tenébrio | bicho da farinha
    pl: mącznik | mącznik młynarek | mącznika
    short: The larva of a darkling beetle, dried as a snack or milled.
    more: In 2021 it became the first insect approved as a novel food in the EU. Roasted chickpeas have the same nutty crunch.
  - id: buffalo-worm
    name: Lesser mealworm
    origin: animal
    kind: insect
    all: Alphitobius diaperinus | Alphitobius
    en: lesser mealworm | buffalo worm
    fr: petit ténébrion | ver buffalo | vers buffalo
    de: Buffalowurm | Buffalowürmer | Getreideschimmelkäfer
    es: escarabajo del estiércol | gusano búfalo
    it: verme della farina minore
    nl: buffaloworm | kleine meelworm
    pt: cascudinho | larva de búfalo
    pl: pleśniakowiec | pleśniakowiec lśniący
    short: A small beetle larva, often marketed as the buffalo worm.
    more: It is minced into burgers and protein powders that can sit beside meat-free ones on the shelf. Look for a vegan mark to tell them apart.
  - id: locust
    name: Locust or grasshopper
    origin: animal
    kind: insect
    all: Locusta migratoria | chapulines
    en: locust | locusts | migratory locust | grasshopper
    fr: criquet | criquet migrateur | sauterelle
    de: Heuschrecke | Wanderheuschrecke
    es: saltamontes | chapulín | langosta migratoria
    it: locusta | cavalletta
    nl: sprinkhaan | sprinkhanen | treksprinkhaan
    pt: gafanhoto
    pl: szarańcza | szarańczy | konik polny
    short: Large jumping insects, fried or freeze-dried and eaten whole.
    more: Mexico toasts them with chilli and lime as chapulines. Locust bean gum is unrelated and comes from the carob tree.
  - id: silkworm
    name: Silkworm
    origin: animal
    kind: insect
    all: Bombyx mori | beondegi
    en: silkworm | silk protein | silk amino acids | sericin | fibroin
    fr: ver à soie | vers à soie | protéine de soie | séricine
    de: Seidenraupe | Seidenprotein | Sericin
    es: gusano de seda | gusanos de seda | proteína de seda | sericina
    it: baco da seta | bachi da seta | proteine della seta | sericina
    nl: zijderups | zijdeproteïne
    pt: bicho da seda | proteína da seda | sericina
    pl: jedwabnik | proteiny jedwabiu | serycyna
    short: The pupa of the silk moth, or protein from the cocoon that it spins.
    more: The pupae die when cocoons are heated for reeling, and are tinned as a snack in Korea. Silken tofu and corn silk have nothing to do with it.
  - id: ant
    name: Ants
    origin: animal
    kind: insect
    all: escamoles
    en: ants | leafcutter ant | weaver ant | termite
    fr: fourmi | termite
    de: Ameisen getrocknet | Blattschneiderameise | Termite
    es: hormiga | chicatana | hormiga culona
    it: formiche
    nl: mieren | termieten
    pt: formiga | tanajura | saúva
    pl: mrówka | mrówki | mrówek
    short: Whole ants or their larvae, eaten toasted or as a sour seasoning.
    more: They are a delicacy in Mexico, Colombia and Thailand, and flavour a few gins. Lemongrass or sumac gives the same citrus note.
  - id: agave-worm
    name: Edible caterpillars
    origin: animal
    kind: insect
    all: gusano de maguey | sal de gusano
    en: agave worm | maguey worm | mezcal worm | mopane worm | caterpillar | witchetty grub | waxworm
    fr: chenille | ver d'agave
    de: Agavenraupe | Raupe
    es: gusano | chinicuil | oruga de maguey
    it: bruco | bruchi | verme dell'agave
    nl: rups | rupsen | agaveworm
    pt: lagarta | larva de agave
    pl: gąsienica | gąsienice
    short: Moth larvae gathered from agave plants or mopane trees.
    more: One is dropped into some bottles of mezcal, and others are ground into worm salt. Tequila and most mezcals are bottled without.
  - id: black-soldier-fly
    name: Black soldier fly
    origin: animal
    kind: insect
    all: Hermetia illucens
    en: black soldier fly
    fr: mouche soldat noire
    de: Soldatenfliege
    es: mosca soldado negra
    it: mosca soldato nera
    nl: zwarte soldaatvlieg
    pt: mosca soldado negra
    pl: czarna mucha
    short: A fly whose larvae are reared on food waste for protein and fat.
    more: The meal goes chiefly into pet food and fish feed. Products based on yeast or pulses offer novel protein without the larvae.
  - id: stingless-bee-honey
    name: Stingless bee honey
    origin: animal
    kind: bee
    en: stingless bee honey | sugarbag | melipona honey
    fr: miel de mélipone
    de: Meliponenhonig
    es: miel de melipona | miel melipona
    it: miele di melipona
    nl: meliponahoning
    pt: mel de jataí | mel de uruçu
    pl: miód melipona
    short: A thin, sour honey from small tropical bees that store it in wax pots.
    more: A colony makes only about a kilogram a year, and needs it. Coconut blossom syrup is a tropical sweetener taken from a plant.
  - id: oxymel
    name: Oxymel and honey vinegar
    origin: animal
    kind: bee
    all: oxymel
    en: honey vinegar | honegar
    fr: vinaigre de miel
    de: Honigessig | Sauerhonig
    es: vinagre de miel | ojimiel
    it: aceto di miele | ossimele
    nl: honingazijn
    pt: vinagre de mel | oximel
    pl: ocet miodowy | oksymel
    short: Honey mixed with vinegar, or fermented until it turns into vinegar.
    more: It is sold as a herbal tonic and used in dressings. Cider vinegar with maple syrup is as sweet and sharp.
  - id: scale-insect
    name: Kermes and lac dye
    origin: animal
    kind: insect
    all: Kermes vermilio | Kerria lacca
    en: kermes | lac dye | laccaic acid
    fr: kermès | acide laccaïque
    de: Kermes | Laccainsäure
    es: quermes | ácido lacaico
    it: chermes | acido laccaico
    nl: kermes
    pt: quermes
    pl: kermes | czerwiec polski
    short: Red dyes crushed from sap-sucking scale insects related to the cochineal.
    more: Lac dye still colours some drinks and sweets in Japan and China. Beetroot and radish extracts give reds from plants.
  - id: scorpion
    name: Scorpions and other novelty bugs
    origin: animal
    kind: insect
    en: scorpion | tarantula | cicada | giant water bug | beetle | cockroach
    fr: scorpion | mygale | punaise d'eau
    de: Skorpion | Vogelspinne | Zikade
    es: alacrán | escorpión | jumil | jumiles | ahuautle
    it: scorpione | tarantola
    nl: schorpioen | vogelspin
    pt: escorpião | tarântula
    pl: skorpion | ptasznik
    short: Small creatures set whole in lollipops and spirits or fried as street snacks.
    more: They are there mainly as a dare. Scorpion chilli is a pepper and gives a thrill with no animal.
