category: substance
entries:
  - id: lecithin
    name: Lecithin
    origin: either
    number: E322
    otherNumbers: E322a
    sources: soya | sunflower | rapeseed | oat | maize
    en: lecithin | lecithins | hydroxylated lecithin | phospholipids | phosphatidylcholine
    fr: lécithine | lécithines | phospholipides
    de: Lecithin | Lecithine | Lezithin | Lezithine | Phospholipide
    es: lecitina | lecitinas | fosfolípidos
    it: lecitina | lecitine | fosfolipidi
    nl: lecithine | lecithinen | lecithines | fosfolipiden
    pt: lecitina | lecitinas | fosfolípidos | fosfolipídios
    pl: lecytyna | lecytyny | fosfolipidy
    short: A fatty emulsifier taken from oilseeds or, less often, egg yolk.
    more: It keeps chocolate flowing and stops spreads from splitting. Nearly all is soya, sunflower or rapeseed, but the bare name covers egg too. In the UK, EU and US egg must be declared, so check the allergen wording.

  - id: glycerol
    name: Glycerol
    origin: either
    number: E422
    sources: soya | rapeseed | palm | coconut | sunflower
    en: glycerol | glycerin | glycerine
    fr: glycérol | glycérine
    de: Glycerin | Glyzerin | Glycerol
    es: glicerol | glicerina
    it: glicerolo | glicerina
    nl: glycerol | glycerine
    pt: glicerol | glicerina
    pl: glicerol | gliceryna | glicerolu
    short: A sweet, syrupy liquid released when plant oils or animal fats are split.
    more: It keeps cakes, icing and cereal bars soft. Most is a by-product of palm, soya or rapeseed processing, though tallow yields the same substance. "Vegetable glycerine" on the label settles it.

  - id: e471
    name: Mono- and diglycerides of fatty acids
    origin: either
    number: E471
    sources: soya | rapeseed | palm | coconut | sunflower
    en: mono- and diglycerides of fatty acids | mono and diglycerides | mono & diglycerides | mono & diglycerides of fatty acids | monoglycerides and diglycerides | monoglycerides and diglycerides of fatty acids | monoglycerides | diglycerides | monoglycerides of fatty acids | diglycerides of fatty acids | distilled monoglycerides | glyceryl monostearate | glycerol monostearate | glyceryl distearate | glyceryl monooleate | glycerol esters of fatty acids | glycerin fatty acid esters
    fr: mono- et diglycérides d'acides gras | mono- et diglycérides | mono et diglycérides des acides gras | mono- et diglycérides d'acides gras alimentaires | monoglycérides et diglycérides d'acides gras | monoglycérides | diglycérides | monoglycérides d'acides gras | diglycérides d'acides gras | monostéarate de glycérol
    de: Mono- und Diglyceride von Speisefettsäuren | Mono- und Diglyceride der Speisefettsäuren | Mono- und Diglyceride aus Speisefettsäuren | Mono- und Diglyceride von Fettsäuren | Mono- u. Diglyceride von Speisefettsäuren | Mono- und Diglyceride | Monoglyceride | Diglyceride | Diglyceride von Speisefettsäuren | Glycerinmonostearat
    es: mono y diglicéridos de ácidos grasos | mono y diglicéridos de los ácidos grasos | monoglicéridos y diglicéridos de ácidos grasos | mono y diglicéridos | monoglicéridos | diglicéridos | monoglicéridos destilados | diglicéridos de ácidos grasos | monoestearato de glicerilo
    it: mono- e digliceridi degli acidi grassi | mono e digliceridi di acidi grassi | mono e digliceridi degli acidi grassi alimentari | mono e digliceridi | monogliceridi | digliceridi | digliceridi degli acidi grassi
    nl: mono- en diglyceriden van vetzuren | mono- en diglyceriden | mono- en diglyceriden van voedingsvetzuren | monoglyceriden | diglyceriden | diglyceriden van vetzuren
    pt: mono e diglicéridos de ácidos gordos | mono e diglicerídeos de ácidos graxos | mono e diglicerídeos de ácidos gordos | mono e diglicéridos | mono e diglicerídeos | monoglicéridos | monoglicerídeos | diglicéridos | diglicerídeos | monoglicerídeos de ácidos graxos | monoestearato de glicerila
    pl: mono- i diglicerydy kwasów tłuszczowych | mono- i diglicerydów kwasów tłuszczowych | mono- i dwuglicerydy kwasów tłuszczowych | mono- i diglicerydy | monoglicerydy | diglicerydy | diglicerydy kwasów tłuszczowych
    short: An emulsifier made by reacting glycerol with fat, which may be plant or animal.
    more: It slows staling in bread and smooths ice cream and margarine. Palm, soya and rapeseed oil are the usual starting point, but lard and tallow are allowed and need not be named. Look for "of vegetable origin", or ask the maker which fat is used.

  - id: e472
    name: Esters of mono- and diglycerides
    origin: either
    number: E472
    sources: soya | rapeseed | palm | coconut | sunflower
    en: esters of mono- and diglycerides of fatty acids | esters of mono- and diglycerides
    fr: esters de mono- et diglycérides d'acides gras | esters des mono- et diglycérides d'acides gras
    de: Ester von Mono- und Diglyceriden von Speisefettsäuren
    es: ésteres de mono y diglicéridos de ácidos grasos
    it: esteri di mono- e digliceridi degli acidi grassi
    nl: esters van mono- en diglyceriden van vetzuren
    pt: ésteres de mono e diglicéridos de ácidos gordos | ésteres de mono e diglicerídeos de ácidos graxos
    pl: estry mono- i diglicerydów kwasów tłuszczowych
    short: A family of emulsifiers made by joining E471 to a food acid.
    more: The missing letter would tell you the acid, which is never the problem. Every member carries fatty acids that can come from vegetable oil or animal fat, so ask about those.

  - id: e472a
    name: Acetic acid esters of mono- and diglycerides
    origin: either
    number: E472a
    sources: soya | rapeseed | palm | coconut | sunflower
    all: ACETEM
    en: acetic acid esters of mono- and diglycerides of fatty acids | acetic acid esters of mono- and diglycerides | acetylated monoglycerides | acetylated mono- and diglycerides | acetic and fatty acid esters of glycerol
    fr: esters acétiques des mono- et diglycérides d'acides gras | monoglycérides acétylés
    de: Essigsäureester von Mono- und Diglyceriden von Speisefettsäuren
    es: ésteres acéticos de mono y diglicéridos de ácidos grasos | monoglicéridos acetilados
    it: esteri acetici di mono- e digliceridi degli acidi grassi
    nl: azijnzuuresters van mono- en diglyceriden van vetzuren | mono- en diglyceriden van vetzuren veresterd met azijnzuur
    pt: ésteres acéticos de mono e diglicéridos de ácidos gordos | ésteres de mono e diglicerídeos de ácidos graxos com ácido acético
    pl: mono- i diglicerydy kwasów tłuszczowych estryfikowane kwasem octowym
    short: A waxy emulsifier made from fat, glycerol and the acid of vinegar.
    more: It forms flexible coatings on nuts and dried fruit and helps toppings whip. The fat can be hardened vegetable oil or lard, and only the maker can say which.

  - id: e472b
    name: Lactic acid esters of mono- and diglycerides
    origin: either
    number: E472b
    sources: soya | rapeseed | palm | coconut | sunflower
    all: LACTEM
    en: lactic acid esters of mono- and diglycerides of fatty acids | lactic acid esters of mono- and diglycerides | lactylated monoglycerides | lactylated mono- and diglycerides | glyceryl lacto esters of fatty acids | lactic and fatty acid esters of glycerol
    fr: esters lactiques des mono- et diglycérides d'acides gras | esters lactiques de mono- et diglycérides d'acides gras
    de: Milchsäureester von Mono- und Diglyceriden von Speisefettsäuren | Milchsäureester von Mono- und Diglyceriden
    es: ésteres lácticos de mono y diglicéridos de ácidos grasos | ésteres lácticos de los mono y diglicéridos de ácidos grasos
    it: esteri lattici di mono- e digliceridi degli acidi grassi | esteri lattici dei mono- e digliceridi degli acidi grassi
    nl: melkzuuresters van mono- en diglyceriden van vetzuren | mono- en diglyceriden van vetzuren veresterd met melkzuur
    pt: ésteres lácticos de mono e diglicéridos de ácidos gordos | ésteres de mono e diglicerídeos de ácidos graxos com ácido lático
    pl: mono- i diglicerydy kwasów tłuszczowych estryfikowane kwasem mlekowym
    short: An emulsifier of fat, glycerol and lactic acid that holds air in mousses and sponges.
    more: The lactic part is fermented from sugar and is not dairy. The doubt is over the fat, usually palm but sometimes animal, so look for a stated plant source.

  - id: e472c
    name: Citric acid esters of mono- and diglycerides
    origin: either
    number: E472c
    sources: soya | rapeseed | palm | coconut | sunflower
    all: CITREM
    en: citric acid esters of mono- and diglycerides of fatty acids | citric acid esters of mono- and diglycerides | monoglyceride citrate | citric and fatty acid esters of glycerol
    fr: esters citriques des mono- et diglycérides d'acides gras | esters citriques de mono- et diglycérides d'acides gras
    de: Citronensäureester von Mono- und Diglyceriden von Speisefettsäuren | Zitronensäureester von Mono- und Diglyceriden von Speisefettsäuren
    es: ésteres cítricos de mono y diglicéridos de ácidos grasos
    it: esteri citrici di mono- e digliceridi degli acidi grassi
    nl: citroenzuuresters van mono- en diglyceriden van vetzuren | mono- en diglyceriden van vetzuren veresterd met citroenzuur
    pt: ésteres cítricos de mono e diglicéridos de ácidos gordos | ésteres de mono e diglicerídeos de ácidos graxos com ácido cítrico
    pl: mono- i diglicerydy kwasów tłuszczowych estryfikowane kwasem cytrynowym
    short: An emulsifier of fat, glycerol and citric acid that stops frying margarine from spitting.
    more: It also stands in for lecithin in chocolate and infant formula. Sunflower and palm grades are common, but the rules permit animal fat too; ask which was bought.

  - id: e472d
    name: Tartaric acid esters of mono- and diglycerides
    origin: either
    number: E472d
    sources: soya | rapeseed | palm | coconut | sunflower
    en: tartaric acid esters of mono- and diglycerides of fatty acids
    fr: esters tartriques des mono- et diglycérides d'acides gras
    de: Weinsäureester von Mono- und Diglyceriden von Speisefettsäuren
    es: ésteres tartáricos de mono y diglicéridos de ácidos grasos
    it: esteri tartarici di mono- e digliceridi degli acidi grassi
    nl: wijnsteenzuuresters van mono- en diglyceriden van vetzuren
    pt: ésteres tartáricos de mono e diglicéridos de ácidos gordos
    pl: mono- i diglicerydy kwasów tłuszczowych estryfikowane kwasem winowym
    short: A little-used baking emulsifier made from fat, glycerol and tartaric acid.
    more: Grapes supply the acid, while the fat may be from plants or from slaughtered animals. A vegan mark on the pack is the quickest way to know.

  - id: e472e
    name: DATEM
    origin: either
    number: E472e
    sources: soya | rapeseed | palm | coconut | sunflower
    all: DATEM
    en: mono- and diacetyl tartaric acid esters of mono- and diglycerides of fatty acids | mono- and diacetyl tartaric acid esters of mono- and diglycerides | diacetyl tartaric acid esters of mono- and diglycerides of fatty acids | diacetyl tartaric acid esters of mono- and diglycerides | diacetyl tartaric acid esters of monoglycerides | diacetyltartaric and fatty acid esters of glycerol | acetylated tartaric acid esters of mono- and diglycerides
    fr: esters monoacétyltartriques et diacétyltartriques des mono- et diglycérides d'acides gras | esters mono- et diacétyltartriques des mono- et diglycérides d'acides gras | esters mono- et diacétyltartriques de mono- et diglycérides d'acides gras | esters diacétyltartriques des mono- et diglycérides d'acides gras | esters tartriques des mono- et diglycérides acétylés
    de: Mono- und Diacetylweinsäureester von Mono- und Diglyceriden von Speisefettsäuren | Diacetylweinsäureester von Mono- und Diglyceriden von Speisefettsäuren | Mono- und Diacetylweinsäureester | Diacetylweinsäureester
    es: ésteres monoacetiltartáricos y diacetiltartáricos de monoglicéridos y diglicéridos de ácidos grasos | ésteres mono y diacetiltartáricos de mono y diglicéridos de ácidos grasos | ésteres diacetiltartáricos de mono y diglicéridos | ésteres de ácido diacetil tartárico
    it: esteri mono- e diacetiltartarici di mono- e digliceridi degli acidi grassi | esteri mono- e diacetiltartarici dei mono- e digliceridi degli acidi grassi
    nl: mono- en diacetylwijnsteenzuuresters van mono- en diglyceriden van vetzuren | mono- en diglyceriden van vetzuren veresterd met mono- en diacetylwijnsteenzuur | mono- en diglyceriden van vetzuren veresterd met monoacetyl- en diacetylwijnsteenzuur
    pt: ésteres mono e diacetiltartáricos de mono e diglicéridos de ácidos gordos | ésteres monoacetiltartáricos e diacetiltartáricos de mono e diglicéridos de ácidos gordos | ésteres de ácido diacetil tartárico e mono e diglicerídeos | ésteres de mono e diglicerídeos de ácidos graxos com ácido diacetil tartárico
    pl: mono- i diglicerydy kwasów tłuszczowych estryfikowane kwasem mono- i diacetylowinowym
    short: A dough strengthener made from fat, glycerol and a modified tartaric acid.
    more: It helps gluten trap gas, which is why most sliced loaves contain it. Large bakeries mostly buy palm or rapeseed grades, yet animal fat is permitted. A "suitable for vegetarians" line rules out lard and tallow.

  - id: e472f
    name: Mixed acetic and tartaric acid esters
    origin: either
    number: E472f
    sources: soya | rapeseed | palm | coconut | sunflower
    all: MATEM
    en: mixed acetic and tartaric acid esters of mono- and diglycerides of fatty acids
    fr: esters mixtes acétiques et tartriques des mono- et diglycérides d'acides gras
    de: gemischte Essig- und Weinsäureester von Mono- und Diglyceriden von Speisefettsäuren
    es: ésteres mixtos acéticos y tartáricos de mono y diglicéridos de ácidos grasos
    it: esteri misti acetici-tartarici di mono- e digliceridi degli acidi grassi
    nl: gemengde azijnzuur- en wijnsteenzuuresters van mono- en diglyceriden van vetzuren
    pt: ésteres mistos acéticos e tartáricos de mono e diglicéridos de ácidos gordos
    pl: mono- i diglicerydy kwasów tłuszczowych estryfikowane mieszaniną kwasu octowego i winowego
    short: A close relative of DATEM that gives bread more volume.
    more: Its two acids are free of animal matter, but they are attached to fatty acids of unstated origin. Ask the bakery whether its improver is all vegetable.

  - id: e472g
    name: Succinylated monoglycerides
    origin: either
    number: E472g
    sources: soya | rapeseed | palm | coconut | sunflower
    en: succinylated monoglycerides
    fr: monoglycérides succinylés
    de: succinylierte Monoglyceride
    es: monoglicéridos succinilados
    it: monogliceridi succinilati
    nl: gesuccinyleerde monoglyceriden
    pt: monoglicerídeos succinilados
    pl: monoglicerydy sukcynylowane
    short: A dough conditioner made by reacting monoglycerides with succinic anhydride.
    more: It appears in American bread and shortening and is not authorised in the EU. The monoglycerides can start as soya oil or as tallow, so the source needs checking.

  - id: fatty-acids
    name: Fatty acids
    origin: either
    number: E570
    sources: soya | rapeseed | palm | coconut | sunflower
    en: fatty acids | stearic acid | palmitic acid | oleic acid | myristic acid | lauric acid
    fr: acides gras | acide stéarique | acide palmitique | acide oléique
    de: Speisefettsäuren | Fettsäuren | Stearinsäure | Palmitinsäure | Ölsäure
    es: ácidos grasos | ácido esteárico | ácido palmítico | ácido oleico
    it: acidi grassi | acido stearico | acido palmitico | acido oleico
    nl: vetzuren | stearinezuur | palmitinezuur | oliezuur
    pt: ácidos gordos | ácidos graxos | ácido esteárico | ácido palmítico | ácido oleico
    pl: kwasy tłuszczowe | kwasów tłuszczowych | kwas stearynowy | kwas palmitynowy | kwas oleinowy
    short: The building blocks of fat, such as stearic acid, split from plant oil or tallow.
    more: They keep pressed mints and tablets from sticking to their moulds. Palm and beef fat give identical molecules, so look for "vegetable stearic acid".

  - id: e470
    name: Salts of fatty acids
    origin: either
    number: E470
    sources: soya | rapeseed | palm | coconut | sunflower
    en: salts of fatty acids | stearates
    fr: sels d'acides gras | stéarates
    de: Salze von Speisefettsäuren | Salze der Speisefettsäuren | Stearate
    es: sales de ácidos grasos | estearatos
    it: sali degli acidi grassi | sali di acidi grassi | stearati
    nl: zouten van vetzuren | stearaten
    pt: sais de ácidos gordos | sais de ácidos graxos | estearatos
    pl: sole kwasów tłuszczowych | stearyniany
    short: Edible soaps, made by combining fatty acids with a mineral such as calcium or magnesium.
    more: They keep powders flowing and help sweets leave the press cleanly. Like any soap they can be boiled from vegetable oil or animal fat, which is the thing to ask about.

  - id: e470a
    name: Sodium, potassium and calcium salts of fatty acids
    origin: either
    number: E470a
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sodium, potassium and calcium salts of fatty acids | calcium salts of fatty acids | sodium salts of fatty acids | potassium salts of fatty acids | calcium stearate | sodium stearate | potassium stearate
    fr: sels de sodium, de potassium et de calcium d'acides gras | sels de calcium d'acides gras | sels de sodium d'acides gras | stéarate de calcium
    de: Natrium-, Kalium- und Calciumsalze von Speisefettsäuren | Calciumsalze von Speisefettsäuren | Natriumsalze von Speisefettsäuren | Calciumstearat
    es: sales sódicas, potásicas y cálcicas de ácidos grasos | sales cálcicas de ácidos grasos | estearato de calcio | estearato cálcico
    it: sali di sodio, di potassio e di calcio degli acidi grassi | sali di calcio degli acidi grassi | stearato di calcio
    nl: natrium-, kalium- en calciumzouten van vetzuren | calciumzouten van vetzuren | calciumstearaat
    pt: sais de sódio, potássio e cálcio de ácidos gordos | sais de cálcio de ácidos gordos | estearato de cálcio
    pl: sole sodowe, potasowe i wapniowe kwasów tłuszczowych | sole wapniowe kwasów tłuszczowych | stearynian wapnia
    short: Fatty acid salts, chiefly calcium stearate, that stop powders and pressed sweets from sticking.
    more: Garlic salt, cake mixes and tablet sweets are the usual places to meet them. The stearate half is sold in both palm and tallow grades, and a label rarely says which.

  - id: e470b
    name: Magnesium stearate
    origin: either
    number: E470b
    otherNumbers: E572
    sources: soya | rapeseed | palm | coconut | sunflower
    en: magnesium stearate | magnesium salts of fatty acids
    fr: stéarate de magnésium | sels de magnésium d'acides gras | sel de magnésium d'acides gras
    de: Magnesiumstearat | Magnesiumsalze von Speisefettsäuren | Magnesiumsalze der Speisefettsäuren
    es: estearato de magnesio | estearato magnésico | sales magnésicas de ácidos grasos | sales de magnesio de ácidos grasos
    it: stearato di magnesio | magnesio stearato | sali di magnesio degli acidi grassi
    nl: magnesiumstearaat | magnesiumzouten van vetzuren
    pt: estearato de magnésio | sais de magnésio de ácidos gordos | sais de magnésio de ácidos graxos
    pl: stearynian magnezu | sole magnezowe kwasów tłuszczowych
    short: A slippery white powder of magnesium and fatty acids, used in mints and tablets.
    more: It lubricates the machines that press them. Palm oil has largely replaced beef fat as its source, though not everywhere; supplement makers often print "vegetable" when it has.

  - id: e473
    name: Sucrose esters of fatty acids
    origin: either
    number: E473
    otherNumbers: E473a
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sucrose esters of fatty acids | sucrose esters | sucrose fatty acid esters | sugar esters | sucrose oligoesters
    fr: sucroesters d'acides gras | sucroesters | esters de saccharose d'acides gras
    de: Zuckerester von Speisefettsäuren | Zuckerester
    es: sucroésteres de ácidos grasos | sucroésteres | ésteres de sacarosa
    it: esteri di saccarosio degli acidi grassi | sucresteri | sucroesteri
    nl: sucrose-esters van vetzuren | suikeresters van vetzuren | suikeresters
    pt: ésteres de sacarose de ácidos gordos | ésteres graxos de sacarose | ésteres de sacarose
    pl: estry sacharozy i kwasów tłuszczowych | estry sacharozy
    short: Emulsifiers made by attaching fatty acids to ordinary sugar.
    more: They turn up in canned coffee, chewy sweets and coatings for fresh fruit. Palm is the common fat and tallow a permitted one, so check with the maker.

  - id: e474
    name: Sucroglycerides
    origin: either
    number: E474
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sucroglycerides
    fr: sucroglycérides
    de: Zuckerglyceride
    es: sucroglicéridos
    it: sucrogliceridi
    nl: sucroglyceriden | suikerglyceriden
    pt: sacaridoglicéridos | sucroglicerídeos
    pl: sacharoglicerydy
    short: An emulsifying mixture formed when sugar reacts with a whole fat or oil.
    more: It is used in drink whiteners and baked goods. Any edible fat will do, lard included, so the product needs a stated plant source to be safe.

  - id: e475
    name: Polyglycerol esters of fatty acids
    origin: either
    number: E475
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polyglycerol esters of fatty acids | polyglycerol esters
    fr: esters polyglycériques d'acides gras | esters de polyglycérol d'acides gras | esters polyglycériques des acides gras
    de: Polyglycerinester von Speisefettsäuren | Polyglycerinester
    es: ésteres poliglicéridos de ácidos grasos | ésteres poliglicéricos de ácidos grasos | ésteres de poliglicerol de ácidos grasos | ésteres de poliglicerol
    it: esteri poliglicerici degli acidi grassi
    nl: polyglycerolesters van vetzuren | polyglycerolesters
    pt: ésteres de poliglicerol de ácidos gordos | ésteres de poliglicerol de ácidos graxos | ésteres de ácidos graxos com poliglicerol
    pl: estry kwasów tłuszczowych i poliglicerolu | estry poliglicerolu i kwasów tłuszczowych
    short: A cake emulsifier built from chains of glycerol and fatty acids.
    more: It lets a factory sponge be whipped in one stage and stay light. Both halves of it can be plant or animal, and cakes that contain it often hold egg as well.

  - id: e476
    name: PGPR
    origin: plant
    number: E476
    all: PGPR
    en: polyglycerol polyricinoleate | polyglycerol esters of interesterified ricinoleic acid
    fr: polyricinoléate de polyglycérol
    de: Polyglycerin-Polyricinoleat
    es: polirricinoleato de poliglicerol | polirricinoleato de poliglicerilo | poliricinoleato de poliglicerol
    it: poliricinoleato di poliglicerolo
    nl: polyglycerolpolyricinoleaat
    pt: polirricinoleato de poliglicerol | poliglicerol polirricinoleato | ésteres de ácido ricinoleico interesterificado com poliglicerol | polirricinoleato
    pl: polirycynooleinian poliglicerolu | polirycynoleinian poliglicerolu
    short: An emulsifier made from castor oil that makes melted chocolate runnier.
    more: It lets makers use less cocoa butter. Its fatty acid comes only from the castor bean, and suppliers pair it with vegetable glycerol. In chocolate, milk is the thing to watch for.

  - id: e477
    name: Propylene glycol esters of fatty acids
    origin: either
    number: E477
    sources: soya | rapeseed | palm | coconut | sunflower
    all: PGMS
    en: propylene glycol esters of fatty acids | propane-1,2-diol esters of fatty acids | propylene glycol monoesters | propylene glycol monostearate | propylene glycol mono- and diesters of fats and fatty acids | propylene glycol mono- and diesters of fatty acids
    fr: esters de propane-1,2-diol d'acides gras | esters de propylène glycol d'acides gras
    de: Propylenglycolester von Speisefettsäuren
    es: ésteres de propano-1,2-diol de ácidos grasos | ésteres de propilenglicol de ácidos grasos
    it: esteri dell'1,2-propandiolo degli acidi grassi
    nl: propyleenglycolesters van vetzuren | esters van propaan-1,2-diol met vetzuren
    pt: ésteres de propilenoglicol de ácidos gordos | ésteres de ácidos graxos com propilenoglicol | monoestearato de propilenoglicol
    pl: estry kwasów tłuszczowych i glikolu propylenowego
    short: A whipping aid made from synthetic propylene glycol and fatty acids.
    more: Boxed cake mixes and instant toppings rely on it for volume. The fatty acids may be from soya, palm or animal fat; ask if the pack makes no vegan claim.

  - id: e478
    name: Lactylated esters of glycerol and propylene glycol
    origin: either
    number: E478
    sources: soya | rapeseed | palm | coconut | sunflower
    en: lactylated fatty acid esters of glycerol and propylene glycol
    fr: esters lactylés d'acides gras du glycérol et du propylène glycol
    de: lactylierte Fettsäureester von Glycerin und Propylenglycol
    es: ésteres lactilados de glicerol y propilenglicol
    it: esteri lattilati di glicerolo e glicole propilenico
    nl: gelactyleerde vetzuuresters van glycerol en propyleenglycol
    pt: ésteres lactilados de glicerol e propilenoglicol
    pl: laktylowane estry glicerolu i glikolu propylenowego
    short: A blended emulsifier for shortenings and icings, used mainly in North America.
    more: "\"Lactylated\" refers to fermented lactic acid and not to milk. It starts from an edible fat that the label need not name, so tallow cannot be excluded."

  - id: e479b
    name: Thermally oxidised soya oil with mono- and diglycerides
    origin: either
    number: E479b
    otherNumbers: E479
    all: TOSOM
    en: thermally oxidised soya bean oil interacted with mono- and diglycerides of fatty acids
    fr: huile de soja oxydée par chauffage ayant réagi avec des mono- et diglycérides d'acides gras
    de: thermooxidiertes Sojaöl verestert mit Mono- und Diglyceriden von Speisefettsäuren
    es: aceite de soja oxidado térmicamente en interacción con mono y diglicéridos de ácidos grasos
    it: prodotto di reazione dell'olio di soia ossidato termicamente con mono- e digliceridi degli acidi grassi
    nl: thermisch geoxideerde sojaolie verkregen door reactie met mono- en diglyceriden van vetzuren
    pt: óleo de soja oxidado termicamente com mono e diglicéridos de ácidos gordos
    pl: termoutleniony olej sojowy z mono- i diglicerydami kwasów tłuszczowych
    short: Heat-treated soya oil combined with E471 to stop frying fats from spattering.
    more: Only part of it is soya. The rest is mono- and diglycerides that may be made from animal fat, so ask about that part.

  - id: e480
    name: Dioctyl sodium sulphosuccinate
    origin: plant
    number: E480
    en: dioctyl sodium sulphosuccinate | dioctyl sodium sulfosuccinate | docusate sodium
    fr: dioctylsulfosuccinate de sodium
    de: Natriumdioctylsulfosuccinat
    es: dioctil sulfosuccinato de sodio
    it: diottilsolfosuccinato di sodio
    nl: natriumdioctylsulfosuccinaat
    pt: dioctil sulfossuccinato de sódio
    pl: dioktylosulfobursztynian sodu
    short: A synthetic wetting agent that helps drink powders dissolve.
    more: Unlike its neighbours in the number list it holds no fatty acid, being built from petrochemicals. It is allowed in the US and Australia but not in EU food.

  - id: e481
    name: Sodium stearoyl lactylate
    origin: either
    number: E481
    sources: soya | rapeseed | palm | coconut | sunflower
    all: SSL
    en: sodium stearoyl lactylate | sodium stearoyl-2-lactylate | sodium lactylate | sodium oleyl lactylate
    fr: stéaroyl-2-lactylate de sodium | stéaroyl lactylate de sodium
    de: Natriumstearoyl-2-lactylat | Natriumstearoyllactylat
    es: estearoil-2-lactilato de sodio | estearoil lactilato de sodio | estearoil-2-lactilato sódico
    it: stearoil-2-lattilato di sodio | stearoil lattilato di sodio | sodio stearoil-2-lattilato
    nl: natriumstearoyl-2-lactylaat | natriumstearoyllactylaat
    pt: estearoil-2-lactilato de sódio | estearoil-2-lactil lactato de sódio | estearoil lactilato de sódio
    pl: stearoilomleczan sodu | stearoilo-2-mleczan sodu
    short: A crumb softener made from stearic acid and lactic acid.
    more: Burger buns and wraps owe their springiness to it. There is no milk in it, but the stearic acid is from either palm oil or tallow; ask the baker which.

  - id: e482
    name: Calcium stearoyl lactylate
    origin: either
    number: E482
    sources: soya | rapeseed | palm | coconut | sunflower
    en: calcium stearoyl lactylate | calcium stearoyl-2-lactylate | calcium lactylate
    fr: stéaroyl-2-lactylate de calcium | stéaroyl lactylate de calcium
    de: Calciumstearoyl-2-lactylat | Calciumstearoyllactylat
    es: estearoil-2-lactilato de calcio | estearoil lactilato de calcio | estearoil-2-lactilato cálcico
    it: stearoil-2-lattilato di calcio
    nl: calciumstearoyl-2-lactylaat | calciumstearoyllactylaat
    pt: estearoil-2-lactilato de cálcio | estearoil-2-lactil lactato de cálcio | estearoil lactato de cálcio
    pl: stearoilomleczan wapnia
    short: A calcium salt of stearic and lactic acids that helps dough stand up to machine mixing.
    more: It suits lean yeast breads and is also added to instant mash. The stearic acid can be plant or animal, so look for a note of vegetable origin.

  - id: e483
    name: Stearyl tartrate
    origin: either
    number: E483
    sources: soya | rapeseed | palm | coconut | sunflower
    en: stearyl tartrate
    fr: tartrate de stéaryle
    de: Stearyltartrat
    es: tartrato de estearilo
    it: tartrato di stearile
    nl: stearyltartraat
    pt: tartarato de estearilo
    pl: winian stearylu
    short: A rarely used dough improver made from tartaric acid and a fatty alcohol.
    more: The stearyl alcohol in it is reduced from hard fats, which can be palm or beef. Only the supplier's specification will show which.

  - id: e484
    name: Stearyl citrate
    origin: either
    number: E484
    sources: soya | rapeseed | palm | coconut | sunflower
    en: stearyl citrate
    fr: citrate de stéaryle
    de: Stearylcitrat
    es: citrato de estearilo
    it: citrato di stearile
    nl: stearylcitraat
    pt: citrato de estearila
    pl: cytrynian stearylu
    short: A fat-soluble form of citric acid that protects margarine and oils from going rancid.
    more: The acid is joined to stearyl alcohol so that it will mix with fat. That alcohol may be derived from plants or tallow, which is worth a question to the maker.

  - id: e485
    name: Sodium stearyl fumarate
    origin: either
    number: E485
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sodium stearyl fumarate | sodium stearoyl fumarate
    fr: stéarylfumarate de sodium
    de: Natriumstearylfumarat
    es: estearil fumarato de sodio
    it: stearilfumarato di sodio
    nl: natriumstearylfumaraat
    pt: estearil fumarato de sódio
    pl: stearylofumaran sodu
    short: A dough conditioner and tablet lubricant made from fumaric acid and a fatty alcohol.
    more: Supplements use it in place of magnesium stearate, but it raises the same question. Its stearyl part is usually vegetable and can be animal.

  - id: e487
    name: Sodium lauryl sulphate
    origin: plant
    number: E487
    en: sodium lauryl sulphate | sodium lauryl sulfate
    fr: laurylsulfate de sodium
    de: Natriumlaurylsulfat
    es: lauril sulfato de sodio
    it: laurilsolfato di sodio
    nl: natriumlaurylsulfaat
    pt: lauril sulfato de sódio
    pl: laurylosiarczan sodu
    short: A foaming agent made from coconut oil, palm kernel oil or petroleum.
    more: US rules allow it as a whipping aid in marshmallows and dried egg white. It is not animal itself, but both of those foods usually are.

  - id: e488
    name: Ethoxylated mono- and diglycerides
    origin: either
    number: E488
    sources: soya | rapeseed | palm | coconut | sunflower
    en: ethoxylated mono- and diglycerides | ethoxylated monoglycerides | polyglycerate 60
    fr: mono- et diglycérides éthoxylés
    de: ethoxylierte Mono- und Diglyceride
    es: mono y diglicéridos etoxilados
    it: mono- e digliceridi etossilati
    nl: geëthoxyleerde mono- en diglyceriden
    pt: mono e diglicerídeos etoxilados
    pl: etoksylowane mono- i diglicerydy
    short: A strong dough conditioner made by treating E471 with ethylene oxide.
    more: It is common in soft American sandwich bread. The fat behind it is often soya but may be animal, and the bakery can tell you.

  - id: polysorbate
    name: Polysorbate
    origin: either
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polysorbate
    fr: polysorbate
    de: Polysorbat
    es: polisorbato
    it: polisorbato | polisorbati
    nl: polysorbaat | polysorbaten
    pt: polissorbato
    pl: polisorbat
    short: One of a group of emulsifiers made from sorbitol, ethylene oxide and a fatty acid.
    more: A number after the name, such as 60 or 80, identifies the fatty acid. Several of those acids are sold from both plant oil and tallow, so ask for the source.

  - id: e430
    name: Polyoxyethylene (8) stearate
    origin: either
    number: E430
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polyoxyethylene (8) stearate
    fr: stéarate de polyoxyéthylène (8)
    de: Polyoxyethylen(8)stearat
    es: estearato de polioxietileno (8)
    it: stearato di poliossietilene (8)
    nl: polyoxyethyleen(8)stearaat
    pt: estearato de polioxietileno (8)
    pl: stearynian polioksyetylenu (8)
    short: An old bakery emulsifier made from stearic acid and ethylene oxide.
    more: It has left the EU list and is now seldom seen. If you meet it, ask whether the stearic acid came from palm or from cattle.

  - id: e431
    name: Polyoxyethylene (40) stearate
    origin: either
    number: E431
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polyoxyethylene (40) stearate | polyoxyethylene stearate | polyoxyl 40 stearate
    fr: stéarate de polyoxyéthylène (40)
    de: Polyoxyethylen(40)stearat
    es: estearato de polioxietileno (40)
    it: stearato di poliossietilene (40)
    nl: polyoxyethyleen(40)stearaat
    pt: estearato de polioxietileno (40)
    pl: stearynian polioksyetylenu (40)
    short: A water-soluble stearic acid emulsifier, used to control foam in some wines.
    more: Europe tolerates it only in certain imported bottles. Its stearic acid has both plant and animal sources, and wine may be fined with animal products besides.

  - id: e432
    name: Polysorbate 20
    origin: either
    number: E432
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polysorbate 20 | polyoxyethylene sorbitan monolaurate
    fr: polysorbate 20 | monolaurate de polyoxyéthylène sorbitane
    de: Polysorbat 20 | Polyoxyethylensorbitanmonolaurat
    es: polisorbato 20
    it: polisorbato 20
    nl: polysorbaat 20
    pt: polissorbato 20
    pl: polisorbat 20
    short: An emulsifier of sorbitol and lauric acid that disperses flavour oils in water.
    more: Lauric acid is nearly always from coconut or palm kernel, which makes this the likeliest polysorbate to be vegan. The specification does not require it, so confirm with the maker.

  - id: e433
    name: Polysorbate 80
    origin: either
    number: E433
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polysorbate 80 | polyoxyethylene sorbitan monooleate | polyoxyethylene (20) sorbitan monooleate
    fr: polysorbate 80 | monooléate de polyoxyéthylène sorbitane
    de: Polysorbat 80 | Polyoxyethylensorbitanmonooleat
    es: polisorbato 80
    it: polisorbato 80
    nl: polysorbaat 80
    pt: polissorbato 80
    pl: polisorbat 80
    short: An emulsifier of sorbitol and oleic acid, used in ice cream and pickles.
    more: It slows melting and keeps dill oil mixed into brine. Oleic acid is refined from both vegetable oils and tallow; in a pickle, a kosher pareve mark points to the plant kind.

  - id: e434
    name: Polysorbate 40
    origin: either
    number: E434
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polysorbate 40 | polyoxyethylene sorbitan monopalmitate
    fr: polysorbate 40
    de: Polysorbat 40
    es: polisorbato 40
    it: polisorbato 40
    nl: polysorbaat 40
    pt: polissorbato 40
    pl: polisorbat 40
    short: An emulsifier of sorbitol and palmitic acid, occasionally found in desserts and sauces.
    more: Despite its name, palmitic acid is plentiful in lard as well as palm oil. Ask which one supplied it.

  - id: e435
    name: Polysorbate 60
    origin: either
    number: E435
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polysorbate 60 | polyoxyethylene sorbitan monostearate | polyoxyethylene (20) sorbitan monostearate
    fr: polysorbate 60 | monostéarate de polyoxyéthylène sorbitane
    de: Polysorbat 60 | Polyoxyethylensorbitanmonostearat
    es: polisorbato 60
    it: polisorbato 60
    nl: polysorbaat 60
    pt: polissorbato 60
    pl: polisorbat 60
    short: An emulsifier of sorbitol and stearic acid that keeps frostings and whipped toppings firm.
    more: The stearic acid can be vegetable or from beef fat. Check "non-dairy" toppings for caseinate too, since the two often go together.

  - id: e436
    name: Polysorbate 65
    origin: either
    number: E436
    sources: soya | rapeseed | palm | coconut | sunflower
    en: polysorbate 65 | polyoxyethylene sorbitan tristearate
    fr: polysorbate 65
    de: Polysorbat 65
    es: polisorbato 65
    it: polisorbato 65
    nl: polysorbaat 65
    pt: polissorbato 65
    pl: polisorbat 65
    short: A waxy emulsifier of sorbitol and three stearic acid units, used in frozen desserts.
    more: It helps ice cream come out of the freezer dry and hold its shape. With so much stearic acid in it, the palm-or-tallow question is the one to put to the maker.

  - id: e442
    name: Ammonium phosphatides
    origin: either
    number: E442
    sources: soya | rapeseed | palm | coconut | sunflower
    en: ammonium phosphatides | ammonium salts of phosphatidic acid | emulsifier YN
    fr: phosphatides d'ammonium
    de: Ammoniumphosphatide | Ammoniumsalze von Phosphatidsäuren
    es: fosfátidos de amonio | sales de amonio del ácido fosfatídico
    it: fosfatidi di ammonio | fosfatidi d'ammonio
    nl: ammoniumfosfatiden
    pt: fosfatidatos de amónio | sais de amônio do ácido fosfatídico
    pl: fosfatydy amonu
    short: A lecithin substitute for chocolate, made from fat, glycerol, phosphate and ammonia.
    more: The fat is normally rapeseed or sunflower oil. The glycerol and fat are not restricted to plants, so a vegan mark or the maker's word is needed to be sure.

  - id: e491
    name: Sorbitan monostearate
    origin: either
    number: E491
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sorbitan monostearate | sorbitan stearate | sorbitan esters
    fr: monostéarate de sorbitane | monostéarate de sorbitan
    de: Sorbitanmonostearat
    es: monoestearato de sorbitán | monoestearato de sorbitano
    it: monostearato di sorbitano | sorbitano monostearato
    nl: sorbitaanmonostearaat | sorbitanmonostearaat
    pt: monoestearato de sorbitano | monoestearato de sorbitana
    pl: monostearynian sorbitolu | monostearynian sorbitanu
    short: A waxy emulsifier of sorbitol and stearic acid, best known from dried yeast.
    more: It shields the yeast cells as they dry and helps them take up water again. The big yeast makers report a vegetable source, though tallow grades exist, so check the brand.

  - id: e492
    name: Sorbitan tristearate
    origin: either
    number: E492
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sorbitan tristearate
    fr: tristéarate de sorbitane | tristéarate de sorbitan
    de: Sorbitantristearat
    es: triestearato de sorbitán | triestearato de sorbitano
    it: tristearato di sorbitano
    nl: sorbitaantristearaat
    pt: triestearato de sorbitano | triestearato de sorbitana
    pl: tristearynian sorbitolu | tristearynian sorbitanu
    short: A hard, fatty emulsifier that delays the white bloom on chocolate coatings.
    more: Most of its weight is stearic acid, which comes from hardened plant oil or from animal fat. Ask the confectioner for the source.

  - id: e493
    name: Sorbitan monolaurate
    origin: either
    number: E493
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sorbitan monolaurate
    fr: monolaurate de sorbitane
    de: Sorbitanmonolaurat
    es: monolaurato de sorbitán
    it: monolaurato di sorbitano
    nl: sorbitaanmonolauraat
    pt: monolaurato de sorbitano
    pl: monolaurynian sorbitolu
    short: An oily emulsifier of sorbitol and lauric acid that curbs foam in boiling jam.
    more: Coconut is by far the likeliest source of the acid. Commercial grades may hold other fatty acids of any origin, so only the maker can be definite.

  - id: e494
    name: Sorbitan monooleate
    origin: either
    number: E494
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sorbitan monooleate
    fr: monooléate de sorbitane
    de: Sorbitanmonooleat
    es: monooleato de sorbitán
    it: monooleato di sorbitano
    nl: sorbitaanmono-oleaat
    pt: mono-oleato de sorbitano
    pl: monooleinian sorbitolu
    short: An amber liquid of sorbitol and oleic acid that holds water droplets in oil.
    more: It goes into tin greases, icings and colour preparations. Oleic acid is traded in both tallow and vegetable grades; look for the latter to be stated.

  - id: e495
    name: Sorbitan monopalmitate
    origin: either
    number: E495
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sorbitan monopalmitate
    fr: monopalmitate de sorbitane
    de: Sorbitanmonopalmitat
    es: monopalmitato de sorbitán
    it: monopalmitato di sorbitano
    nl: sorbitaanmonopalmitaat
    pt: monopalmitato de sorbitano
    pl: monopalmitynian sorbitolu
    short: A flaky emulsifier of sorbitol and palmitic acid for fat spreads and fine bakery goods.
    more: Palm oil usually provides the acid, but animal fats are rich in it too. Without a vegan claim, ask.

  - id: e496
    name: Sorbitan trioleate
    origin: either
    number: E496
    sources: soya | rapeseed | palm | coconut | sunflower
    en: sorbitan trioleate
    fr: trioléate de sorbitane
    de: Sorbitantrioleat
    es: trioleato de sorbitán
    it: trioleato di sorbitano
    nl: sorbitaantrioleaat
    pt: trioleato de sorbitano
    pl: trioleinian sorbitolu
    short: A very oil-loving emulsifier of sorbitol and three oleic acid units.
    more: It has a Codex number but no EU approval for food. Its oleic acid may be pressed from seeds or rendered from carcasses, and labels do not distinguish them.

  - id: e444
    name: Sucrose acetate isobutyrate
    origin: plant
    number: E444
    all: SAIB
    en: sucrose acetate isobutyrate
    fr: acétate isobutyrate de saccharose
    de: Saccharoseacetatisobutyrat
    es: acetato isobutirato de sacarosa | acetato de isobutirato de sacarosa
    it: acetato isobutirrato di saccarosio | saccarosio acetato isobutirrato
    nl: sucroseacetaatisobutyraat
    pt: acetoisobutirato de sacarose | acetato isobutirato de sacarose
    pl: octan izomaślan sacharozy | izomaślan octanu sacharozy
    short: A dense, sticky derivative of sugar that keeps citrus oils from floating in soft drinks.
    more: The "butyrate" in it is a synthetic acid and owes nothing to butter. Expect it in cloudy sports and energy drinks.

  - id: e445
    name: Glycerol esters of wood rosin
    origin: plant
    number: E445
    en: glycerol esters of wood rosin | glycerol ester of wood rosin | glycerol ester of rosin | glycerol ester of gum rosin | ester gum
    fr: esters glycériques de résine de bois | gomme ester
    de: Glycerinester aus Wurzelharz
    es: ésteres glicéridos de colofonia de madera | ésteres de glicerol de colofonia | goma éster | ésteres glicéridos de resina de madera
    it: esteri della glicerina della resina del legno | esteri glicerici di resina del legno
    nl: glycerolesters van houthars
    pt: ésteres de glicerol de colofónia | goma éster
    pl: estry glicerolu i żywicy roślinnej | estry glicerolowe żywicy drzewnej
    short: Pine resin joined to glycerol, used to keep flavour oils suspended in fizzy drinks.
    more: The resin comes from old pine stumps, and the leading drink grades use vegetable glycerol. In orange sodas it is the colour's carrier, sometimes fish gelatine, that is worth asking about.

  - id: e443
    name: Brominated vegetable oil
    origin: plant
    number: E443
    all: BVO
    en: brominated vegetable oil | brominated soybean oil
    fr: huile végétale bromée
    de: bromiertes Pflanzenöl
    es: aceite vegetal bromado
    it: olio vegetale bromurato
    nl: gebromeerde plantaardige olie
    pt: óleo vegetal bromado
    pl: bromowany olej roślinny
    short: Soya or maize oil made heavier with bromine so that it stays mixed in citrus drinks.
    more: It is a plant oil with a mineral element added. The EU does not allow it and the US withdrew approval in 2024, so it marks old or unusual stock.

  - id: e499
    name: Plant sterols
    origin: plant
    number: E499
    en: plant sterols | phytosterols | stigmasterol-rich plant sterols | plant sterol esters | plant stanol esters | plant stanols
    fr: stérols végétaux | phytostérols | esters de stérols végétaux | esters de stanols végétaux
    de: Pflanzensterine | Phytosterine | Pflanzensterinester | Pflanzenstanolester
    es: esteroles vegetales | fitoesteroles | fitosteroles
    it: steroli vegetali | fitosteroli
    nl: plantensterolen | fytosterolen | plantenstanolen
    pt: esteróis vegetais | fitoesteróis | fitosteróis
    pl: sterole roślinne | fitosterole | stanole roślinne
    short: Waxy compounds from soya oil or pine wood that resemble cholesterol.
    more: They seed ice in freeze-at-home cocktails and are added to spreads that lower cholesterol. The sterols are plant, but those spreads and drinks often contain buttermilk or yogurt.

  - id: e999
    name: Quillaia extract
    origin: plant
    number: E999
    all: quillaia | quillaja
    en: quillaia extract | quillaja extract | soapbark extract
    fr: extrait de quillaia
    de: Quillajaextrakt | Quillajarindenextrakt
    es: extracto de quilaya | quillay
    it: estratto di quillaia
    nl: quillaja-extract
    pt: extrato de quilaia
    pl: ekstrakt quillaia | ekstrakt z mydłodrzewu
    short: A foaming extract from the bark and wood of the Chilean soapbark tree.
    more: It puts the head on root beer and ginger beer. Being a tree product, it is the basis of some vegan cocktail foamers that replace egg white.

  - id: e1000
    name: Cholic acid
    origin: animal
    kind: other
    number: E1000
    en: cholic acid
    fr: acide cholique
    de: Cholsäure
    es: ácido cólico
    it: acido colico
    nl: cholzuur
    pt: ácido cólico
    pl: kwas cholowy
    short: An emulsifying acid extracted from the bile of cattle.
    more: It is a slaughterhouse product, once used to help dried egg white whip. It is now rare, and sunflower lecithin does similar work from plants.

  - id: e1001
    name: Choline salts
    origin: plant
    number: E1001
    en: choline salts | choline chloride | choline citrate
    fr: sels de choline | chlorure de choline
    de: Cholinsalze | Cholinchlorid
    es: sales de colina | cloruro de colina
    it: sali di colina | cloruro di colina
    nl: cholinezouten | cholinechloride
    pt: sais de colina | cloreto de colina
    pl: sole choliny | chlorek choliny
    short: Synthetic forms of the nutrient choline, added to formulas and fortified drinks.
    more: Egg and liver are rich in choline, but the added kind is made from simple industrial chemicals. In infant formula, look at the protein and the vitamin D instead.
