category: crop
entries:
  - id: sunflower
    name: Sunflower
    origin: plant
    all: Helianthus annuus
    en: sunflower | sunflowerseed
    fr: tournesol
    de: Sonnenblume | Sonnenblumen
    es: girasol | maravilla
    it: girasole
    nl: zonnebloem | zonnebloempitten
    pt: girassol | girassóis
    pl: słonecznik | słonecznikowy
    short: A tall daisy grown for its oily seeds.
    more: They give a mild cooking oil, and a lecithin that is used where soya is unwanted.
  - id: rapeseed
    name: Rapeseed
    origin: plant
    all: canola | Brassica napus
    en: rapeseed | rape seed | oilseed rape | rape oil | colza
    fr: colza | navette
    de: Raps | Rübsen
    es: colza | nabina | raps
    it: colza | ravizzone
    nl: koolzaad | raapzaad | raapolie
    pt: colza
    pl: rzepak | rzepakowy
    short: The small black seed of a yellow-flowered relative of the cabbage.
    more: Its oil, called canola in North America, is low in saturated fat.
  - id: palm
    name: Palm
    origin: plant
    all: Elaeis guineensis
    en: palm | oil palm | palm fruit | palmolein | palm olein | palm stearin | palm superolein | palm shortening
    fr: palme | palmier | oléine de palme | stéarine de palme
    de: Palm | Palme | Ölpalme | Palmolein | Palmstearin
    es: palma | palmera | oleína de palma | estearina de palma | manteca de palma
    it: palma | oleina di palma | stearina di palma
    nl: palm | palmoleïne | palmstearine
    pt: palma | palmeira | dendê | azeite de dendê | oleína de palma | estearina de palma
    pl: palma | palmowy | oleina palmowa | stearyna palmowa
    short: A tropical tree whose fruit gives a fat that is semi-solid at room temperature.
    more: It is wholly a plant product, though some shoppers avoid it because forests are cleared to grow it.
  - id: palm-kernel
    name: Palm kernel
    origin: plant
    en: palm kernel | palm kernel olein | palm kernel stearin
    fr: palmiste
    de: Palmkern
    es: palmiste | almendra de palma | palmiche
    it: palmisto | palmisti
    nl: palmpit | palmpitten
    pt: palmiste
    pl: ziarna palmowe | ziaren palmowych | ziarna palmy | rdzeń palmowy | rdzenia palmy
    short: The seed inside the fruit of the oil palm.
    more: Its fat is harder than palm oil and melts sharply, which suits confectionery coatings.
  - id: olive
    name: Olive
    origin: plant
    all: Olea europaea | Kalamata | Kalamon | Manzanilla olive | Hojiblanca | Arbequina | Picual | Taggiasca | Leccino | Nocellara | Halkidiki | Castelvetrano
    en: olive | gordal
    fr: olive | picholine
    de: Olive
    es: aceituna | oliva | aceituna manzanilla | aceituna gordal
    it: oliva | taggiasche | olive di Gaeta
    nl: olijf | olijven
    pt: azeitona | oliva
    pl: oliwka | oliwek | oliwkowy
    short: The oily fruit of a Mediterranean tree.
    more: It is too bitter to eat from the branch, so table olives are cured in brine, salt or lye.
  - id: olive-oil
    name: Olive oil
    origin: plant
    en: olive oil | evoo | olive pomace oil
    fr: huile d'olive | huile de grignons d'olive | filet d'huile d'olive
    de: Olivenöl | Oliventresteröl
    es: aceite de oliva | AOVE | aceite de orujo de oliva
    it: olio d'oliva | olio di oliva | olio evo | olio extravergine di oliva | olio extra vergine di oliva | olio extravergine d'oliva | olio extra vergine d'oliva | olio di sansa di oliva
    nl: olijfolie
    pt: azeite | azeite de oliva
    pl: oliwa | oliwy | oliwą | oliwie | oliwa z oliwek | oliwa z wytłoczyn z oliwek | oliwa z wytłoczyn oliwek
    short: Oil pressed from whole olives.
    more: The extra virgin grade is extracted by mechanical means alone and must pass a tasting panel.
  - id: coconut
    name: Coconut
    origin: plant
    all: Cocos nucifera
    en: coconut | copra | coconut meat | coconut flesh | nariyal | khopra | nata de coco | creamed coconut | coconut water | cream of coconut | coconut jelly | coconut aminos
    fr: coco | cocos | noix de coco | coprah | chair de coco | chair de noix de coco | cocotier
    de: Kokos | Kokosnuss | Kokosnüsse | Kokosfleisch | Kokosnussfleisch | Kokosblüte | Kokosraspel | Kopra | Kokoscreme | Kokosnusscreme | Kokosschnitzel
    es: coco | cocos | copra | carne de coco | nuez de coco | cocotero | crema de coco
    it: cocco | noce di cocco | copra
    nl: kokos | kokosnoot | kokosnoten | kokosvlees | kokosbloesem | klapper | santen | kokoscrème
    pt: coco | cocos | coqueiro | copra | carne de coco | creme de coco
    pl: kokos | kokosowy | orzech kokosowy | wiórki kokosowe | wiórków kokosowych | mleczko kokosowe
    short: The large seed of a tropical palm, lined with rich white flesh.
    more: Its milk and cream are that flesh pressed with water, and have nothing to do with dairy.
  - id: shea
    name: Shea
    origin: plant
    all: Butyrospermum parkii | Vitellaria paradoxa | karité
    en: shea | shea butter | sheanut | shea stearin | shea olein
    fr: beurre de karité
    de: Shea | Sheabutter | Sheanuss | Karitébutter
    es: manteca de karité | mantequilla de karité
    it: burro di karité
    nl: shea | sheaboter | karitéboter | galamboter
    pt: manteiga de karité | carité | manteiga de carité
    pl: shea | masło shea | masła shea | masłosz | tłuszcz shea | masło karite
    short: A West African tree whose nuts give a firm fat called shea butter.
    more: It stands in for part of the cocoa butter in some chocolate and firms up plant spreads.
  - id: sal
    name: Sal
    origin: plant
    all: Shorea robusta
    en: sal | sal butter | sal seed
    fr: sal | beurre de sal
    de: Sal | Salbutter | Salfett
    es: grasa de sal | manteca de sal | shorea
    it: sal | burro di sal
    nl: sal | salboter | salvet
    pt: gordura de sal | manteiga de sal | shorea
    pl: sal | masło sal | damarzyk
    short: An Indian forest tree whose seeds give a hard fat.
    more: It is one of the six plant fats that European law allows in chocolate beside cocoa butter.
  - id: illipe
    name: Illipe
    origin: plant
    all: illipe | Shorea stenoptera
    en: illipe butter | Borneo tallow | tengkawang
    fr: beurre d'illipé
    de: Illipebutter | Borneotalg
    es: manteca de illipe | sebo de Borneo
    it: burro di illipe | sego del Borneo
    nl: illipeboter | borneotalg
    pt: manteiga de illipe | sebo de Bornéu
    pl: masło illipe
    short: A hard fat from the nuts of a Borneo rainforest tree.
    more: Its old name, Borneo tallow, describes only its firmness, which is close to that of cocoa butter.
  - id: kokum
    name: Kokum
    origin: plant
    all: kokum | Garcinia indica
    en: kokum butter | kokum gurgi | kokam
    fr: beurre de kokum
    de: Kokumbutter
    es: manteca de kokum
    it: burro di kokum
    nl: kokumboter
    pt: manteiga de kokum
    pl: masło kokum
    short: A sour purple fruit from western India with a fatty seed.
    more: The dried rind sharpens curries, and the seed fat helps chocolate to resist heat.
  - id: mango-kernel
    name: Mango kernel
    origin: plant
    en: mango kernel | mango butter | mango seed butter
    fr: noyau de mangue | beurre de mangue
    de: Mangokern | Mangobutter
    es: hueso de mango | manteca de mango
    it: nocciolo di mango | burro di mango
    nl: mangopit | mangoboter
    pt: caroço de manga | manteiga de manga
    pl: pestki mango | masło mango
    short: The seed inside a mango stone, pressed for its solid fat.
    more: It is a by-product of juice making that ends up in confectionery fats.
  - id: safflower
    name: Safflower
    origin: plant
    all: Carthamus | Carthamus tinctorius
    en: safflower | kardi
    fr: carthame | safran bâtard | faux safran
    de: Saflor | Färberdistel | Distel | Safflor | Bastardsafran
    es: cártamo | alazor
    it: cartamo | zafferano bastardo
    nl: saffloer | distel
    pt: cártamo
    pl: krokosz | krokoszowy | krokosz barwierski
    short: A thistle-like plant grown for its oily seeds and orange petals.
    more: A concentrate of the petals gives sweets a yellow colour.
  - id: cottonseed
    name: Cottonseed
    origin: plant
    all: Gossypium
    en: cottonseed | cotton
    fr: coton
    de: Baumwolle | Baumwollsaat | Baumwollsamen
    es: algodón
    it: cotone
    nl: katoen | katoenzaad
    pt: algodão
    pl: bawełna | bawełniany
    short: The seed that is left when cotton fibre has been combed off.
    more: Its refined oil is a common frying fat in American and Indian snacks.
  - id: grapeseed
    name: Grapeseed
    origin: plant
    en: grapeseed
    fr: pépins de raisin
    de: Traubenkern
    es: pepita de uva | semilla de uva
    it: vinacciolo | vinaccioli
    nl: druivenpit | druivenpitten
    pt: grainha de uva | semente de uva
    pl: pestki winogron | pestek winogron
    short: The pips of grapes, saved from wine and juice making.
    more: They yield a light green oil and an extract rich in tannins.
  - id: camelina
    name: Camelina
    origin: plant
    all: camelina
    en: gold of pleasure
    fr: cameline
    de: Leindotter
    nl: huttentut | dederzaad
    pl: lnianka | lnicznik | olej rydzowy
    short: An old European oilseed of the cabbage family.
    more: Its oil tastes grassy and is high in omega-3 fat.
  - id: argan
    name: Argan
    origin: plant
    all: argan | Argania spinosa
    fr: arganier
    pt: argão
    pl: arganowy
    short: A thorny Moroccan tree with oil-rich kernels.
    more: For food use the kernels are roasted before pressing, which makes the oil nutty.
  - id: babassu
    name: Babassu
    origin: plant
    all: babassu
    es: babasú
    pt: babaçu
    short: A wild Brazilian palm with very hard, oily nuts.
    more: Its fat behaves much like coconut oil, and the pulp is ground into a flour.
  - id: castor-bean
    name: Castor bean
    origin: plant
    all: Ricinus communis
    en: castor bean | castor seed
    fr: ricin
    de: Rizinus
    es: ricino
    it: ricino
    nl: ricinus | wonderboom
    pt: rícino | mamona
    pl: rącznik | rycynowy
    short: The seed of a tropical shrub, pressed for castor oil.
    more: The refined oil helps sweets out of their moulds, and is unrelated to castoreum from beavers.
  - id: evening-primrose
    name: Evening primrose
    origin: plant
    all: Oenothera biennis
    en: evening primrose
    fr: onagre
    de: Nachtkerze
    es: onagra
    it: enotera
    nl: teunisbloem
    pt: onagra | prímula
    pl: wiesiołek | wiesiołka | wiesiołkowy
    short: A yellow wildflower that opens at dusk, grown for its seed oil.
    more: The oil is rich in gamma-linolenic acid and is sold mostly in capsules, whose shell is listed separately.
  - id: sacha-inchi
    name: Sacha inchi
    origin: plant
    all: sacha inchi | Plukenetia volubilis
    en: Inca peanut
    short: The seed of an Amazonian vine with star-shaped pods.
    more: It is roasted as a snack or pressed for an oil high in omega-3.
  - id: cupuacu
    name: Cupuaçu
    origin: plant
    all: cupuaçu | Theobroma grandiflorum
    en: cupuacu butter
    fr: beurre de cupuaçu
    de: Cupuaçubutter
    es: copoazú | manteca de copoazú
    it: burro di cupuaçu
    nl: cupuaçuboter
    pt: manteiga de cupuaçu
    pl: masło cupuacu
    short: An Amazonian relative of cocoa with tart white pulp.
    more: The pulp goes into juices and ices, and the seeds give a soft fat.
