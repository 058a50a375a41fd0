category: substance
entries:
  - id: vitamin-a
    name: Vitamin A
    origin: plant
    all: retinol
    en: vitamin A | vitamin A palmitate | vitamin A acetate | retinyl palmitate | retinyl acetate | retinol palmitate
    fr: vitamine A | palmitate de vitamine A | acétate de vitamine A | palmitate de rétinyle | acétate de rétinyle | palmitate de rétinol
    de: Vitamin A | Vitamin-A-Palmitat | Vitamin-A-Acetat | Retinylpalmitat | Retinylacetat
    es: vitamina A | palmitato de vitamina A | acetato de vitamina A | palmitato de retinilo | acetato de retinilo | palmitato de retinol
    it: vitamina A | palmitato di retinile | acetato di retinile | retinil palmitato | retinil acetato
    nl: vitamine A | retinylpalmitaat | retinylacetaat
    pt: vitamina A | palmitato de retinilo | palmitato de retinila | acetato de retinilo | acetato de retinila | palmitato de retinol
    pl: witamina A | witaminy A | palmitynian retinylu | octan retinylu
    short: A vitamin needed for sight, made synthetically for adding to food.
    more: It once came from fish liver oil, but the palmitate and acetate in fortified foods are built from simple chemicals.
  - id: vitamin-b1
    name: Vitamin B1 (thiamin)
    origin: plant
    all: B1
    en: vitamin B1 | thiamin | thiamine | thiamin mononitrate | thiamine mononitrate | thiamin hydrochloride | thiamine hydrochloride | thiamine HCl
    fr: vitamine B1 | thiamine | mononitrate de thiamine | chlorhydrate de thiamine
    de: Vitamin B1 | Thiamin | Thiaminmononitrat | Thiaminhydrochlorid
    es: vitamina B1 | tiamina | mononitrato de tiamina | clorhidrato de tiamina
    it: vitamina B1 | tiamina | tiamina mononitrato | tiamina cloridrato | cloridrato di tiamina
    nl: vitamine B1 | thiamine | thiaminemononitraat | thiaminehydrochloride
    pt: vitamina B1 | tiamina | mononitrato de tiamina | cloridrato de tiamina
    pl: witamina B1 | tiamina | monoazotan tiaminy | chlorowodorek tiaminy
    short: A synthetic copy of the B vitamin that helps release energy from starch.
    more: Milling strips it from wheat, so many countries require it to be put back into white flour.
  - id: vitamin-b3
    name: Vitamin B3 (niacin)
    origin: plant
    number: E375
    all: B3
    en: vitamin B3 | vitamin PP | niacin | niacinamide | nicotinamide | nicotinic acid
    fr: vitamine B3 | vitamine PP | niacine | niacinamide | nicotinamide | acide nicotinique
    de: Vitamin B3 | Niacin | Niacinamid | Nicotinamid | Nikotinamid | Nicotinsäure | Nicotinsäureamid | Nikotinsäure
    es: vitamina B3 | vitamina PP | niacina | niacinamida | nicotinamida | ácido nicotínico
    it: vitamina B3 | vitamina PP | niacina | niacinamide | nicotinammide | nicotinamide | acido nicotinico
    nl: vitamine B3 | niacine | niacinamide | nicotinamide | nicotinezuur
    pt: vitamina B3 | vitamina PP | niacina | niacinamida | nicotinamida | ácido nicotínico
    pl: witamina B3 | witamina PP | niacyna | nikotynamid | amid kwasu nikotynowego | kwas nikotynowy | nikotynoamid
    short: A B vitamin added to flour, cereals and energy drinks.
    more: Meat is rich in it, but the added form is synthesised from pyridine chemicals, so there is no source to ask about.
  - id: vitamin-b5
    name: Vitamin B5 (pantothenic acid)
    origin: plant
    all: B5
    en: vitamin B5 | pantothenic acid | calcium pantothenate | calcium D-pantothenate | D-calcium pantothenate | pantothenate
    fr: vitamine B5 | acide pantothénique | pantothénate de calcium | D-pantothénate de calcium
    de: Vitamin B5 | Pantothensäure | Calciumpantothenat | Calcium-D-Pantothenat
    es: vitamina B5 | ácido pantoténico | pantotenato de calcio | D-pantotenato cálcico | D-pantotenato de calcio
    it: vitamina B5 | acido pantotenico | pantotenato di calcio | calcio D-pantotenato | D-pantotenato di calcio
    nl: vitamine B5 | pantotheenzuur | calciumpantothenaat | calcium-D-pantothenaat | pantoteenzuur
    pt: vitamina B5 | ácido pantoténico | pantotenato de cálcio | D-pantotenato de cálcio
    pl: witamina B5 | kwas pantotenowy | pantotenian wapnia | D-pantotenian wapnia
    short: A B vitamin found in nearly every food, and added in synthetic form.
    more: Makers use its calcium salt because the pure acid is a sticky, unstable oil.
  - id: vitamin-b6
    name: Vitamin B6
    origin: plant
    all: B6
    en: vitamin B6 | pyridoxine | pyridoxine hydrochloride | pyridoxine HCl | pyridoxal-5-phosphate
    fr: vitamine B6 | pyridoxine | chlorhydrate de pyridoxine
    de: Vitamin B6 | Pyridoxin | Pyridoxinhydrochlorid
    es: vitamina B6 | piridoxina | clorhidrato de piridoxina
    it: vitamina B6 | piridossina | cloridrato di piridossina | piridossina cloridrato
    nl: vitamine B6 | pyridoxine | pyridoxinehydrochloride
    pt: vitamina B6 | piridoxina | cloridrato de piridoxina
    pl: witamina B6 | pirydoksyna | chlorowodorek pirydoksyny
    short: A B vitamin that the body uses to handle protein.
    more: Labels often give its chemical name, pyridoxine hydrochloride, which is wholly synthetic.
  - id: vitamin-b7
    name: Vitamin B7 (biotin)
    origin: plant
    all: B7
    en: vitamin B7 | vitamin H | biotin | D-biotin | vitamin B8
    fr: vitamine B7 | vitamine B8 | vitamine H | biotine | D-biotine | B8
    de: Vitamin B7 | Vitamin H | Biotin | D-Biotin | Vitamin B8
    es: vitamina B7 | vitamina B8 | vitamina H | biotina | D-biotina
    it: vitamina B7 | vitamina B8 | vitamina H | biotina | D-biotina
    nl: vitamine B7 | vitamine B8 | vitamine H | biotine | D-biotine | B8
    pt: vitamina B7 | vitamina H | biotina | D-biotina | vitamina B8
    pl: witamina B7 | witamina H | biotyna | D-biotyna | witamina B8
    short: A B vitamin needed in tiny amounts, made by chemical synthesis.
    more: It was first isolated from egg yolk, which has no part in making it today.
  - id: vitamin-b9
    name: Vitamin B9 (folic acid)
    origin: plant
    all: B9
    en: vitamin B9 | folic acid | folate | folacin | methylfolate | pteroylmonoglutamic acid
    fr: vitamine B9 | acide folique | folate | acide ptéroylmonoglutamique
    de: Vitamin B9 | Folsäure | Folat | Pteroylmonoglutaminsäure
    es: vitamina B9 | ácido fólico | folato | ácido pteroilmonoglutámico
    it: vitamina B9 | acido folico | folato | acido pteroilmonoglutammico
    nl: vitamine B9 | vitamine B11 | foliumzuur | folaat | B11
    pt: vitamina B9 | ácido fólico | folato | ácido N-pteroil-L-glutâmico
    pl: witamina B9 | kwas foliowy | folian | kwas pteroilomonoglutaminowy
    short: The synthetic form of folate, the B vitamin of green leaves.
    more: It is added to flour and cereals because it lowers the risk of spinal defects in early pregnancy.
  - id: vitamin-b12
    name: Vitamin B12
    origin: plant
    all: B12
    en: vitamin B12 | cobalamin | cyanocobalamin | methylcobalamin | hydroxocobalamin
    fr: vitamine B12 | cobalamine | cyanocobalamine | méthylcobalamine
    de: Vitamin B12 | Cobalamin | Cyanocobalamin | Methylcobalamin | Hydroxocobalamin
    es: vitamina B12 | cobalamina | cianocobalamina | metilcobalamina
    it: vitamina B12 | cobalamina | cianocobalamina | metilcobalamina
    nl: vitamine B12 | cobalamine | cyanocobalamine | methylcobalamine
    pt: vitamina B12 | cobalamina | cianocobalamina | metilcobalamina
    pl: witamina B12 | kobalamina | cyjanokobalamina | metylokobalamina
    short: A vitamin made by bacteria, which are grown in tanks to supply it.
    more: Plants provide almost none, so fortified foods and supplements are how vegans get it.
  - id: vitamin-b
    name: B vitamins
    origin: plant
    en: vitamin B | B vitamins | B vitamin | vitamin B complex
    fr: vitamine B | vitamines B | vitamines du groupe B
    de: Vitamin B | B-Vitamine | Vitamin-B-Komplex
    es: vitamina B | vitaminas del grupo B | complejo B
    it: vitamina B | vitamine del gruppo B
    nl: vitamine B | B-vitamines | B-vitaminen
    pt: vitamina B | vitaminas do complexo B
    pl: witamina B | witaminy z grupy B
    short: A group of eight water-soluble vitamins, often added together.
    more: All eight are made by synthesis or fermentation when they are used to fortify food.
  - id: vitamin-d
    name: Vitamin D
    origin: either
    sources: lichen | algae
    all: D3
    en: vitamin D | vitamin D3 | cholecalciferol | colecalciferol | calciferol
    fr: vitamine D | vitamine D3 | cholécalciférol | calciférol
    de: Vitamin D | Vitamin D3 | Cholecalciferol | Colecalciferol
    es: vitamina D | vitamina D3 | colecalciferol
    it: vitamina D | vitamina D3 | colecalciferolo
    nl: vitamine D | vitamine D3 | cholecalciferol
    pt: vitamina D | vitamina D3 | colecalciferol
    pl: witamina D | witaminy D | witamina D3 | cholekalcyferol
    short: A vitamin whose usual form, D3, is mostly made from the grease of sheep's wool.
    more: D3 can also come from lichen or algae, and plain "vitamin D" may be D2 from yeast, so the name alone does not settle it. Look for D2, a plant source or a vegan mark.
  - id: vitamin-d2
    name: Vitamin D2
    origin: plant
    all: D2
    en: vitamin D2 | ergocalciferol
    fr: vitamine D2 | ergocalciférol
    de: Vitamin D2 | Ergocalciferol
    es: vitamina D2 | ergocalciferol
    it: vitamina D2 | ergocalciferolo
    nl: vitamine D2 | ergocalciferol
    pt: vitamina D2 | ergocalciferol
    pl: witamina D2 | ergokalcyferol
    short: The form of vitamin D made by shining ultraviolet light on a sterol from yeast or fungi.
    more: Plant drinks often use it in place of D3, which tends to come from wool.
  - id: vitamin-k
    name: Vitamin K
    origin: plant
    all: K1 | K3
    en: vitamin K | vitamin K1 | phylloquinone | phytonadione | phytomenadione | menadione | menadione sodium bisulfite | vitamin K3
    fr: vitamine K | vitamine K1 | phylloquinone | phytoménadione | ménadione | vitamine K3
    de: Vitamin K | Vitamin K1 | Phyllochinon | Phytomenadion | Menadion | Vitamin K3
    es: vitamina K | vitamina K1 | filoquinona | fitomenadiona | menadiona | vitamina K3
    it: vitamina K | vitamina K1 | fillochinone | fitomenadione | menadione | vitamina K3
    nl: vitamine K | vitamine K1 | fyllochinon | fytomenadion | menadion | vitamine K3
    pt: vitamina K | vitamina K1 | filoquinona | fitomenadiona | menadiona | vitamina K3
    pl: witamina K | witamina K1 | filochinon | fitomenadion | menadion | witamina K3
    short: The vitamin that blood needs in order to clot.
    more: The added kind is a synthetic copy of the one in kale and spinach.
  - id: vitamin-k2
    name: Vitamin K2
    origin: plant
    all: K2 | MK-7
    en: vitamin K2 | menaquinone
    fr: vitamine K2 | ménaquinone
    de: Vitamin K2 | Menachinon
    es: vitamina K2 | menaquinona
    it: vitamina K2 | menachinone
    nl: vitamine K2 | menachinon | menaquinon
    pt: vitamina K2 | menaquinona
    pl: witamina K2 | menachinon
    short: A form of vitamin K made by bacteria.
    more: Supplements get it by synthesis or from the same bacterium that ferments soya beans into natto.
  - id: minerals
    name: Minerals
    origin: plant
    en: minerals | mineral | trace minerals | trace elements | electrolytes
    fr: minéraux | minéral | minérale | sels minéraux | substances minérales | oligo-éléments | électrolytes
    de: Mineralstoff | Mineralien | Mineralsalz | Spurenelemente | Elektrolyte
    es: minerales | mineral | sales minerales | oligoelementos | electrolitos
    it: minerali | sali minerali | oligoelementi | elettroliti
    nl: mineralen | mineraal | mineraalzouten | spoorelementen | elektrolyten
    pt: minerais | mineral | sais minerais | oligoelementos | eletrólitos
    pl: minerały | składniki mineralne | sole mineralne | mineralny | elektrolity
    short: Elements such as iron, calcium and zinc, added as simple salts.
    more: They are refined from rock, ore or brine, and those taken from milk or shell are named as such.
  - id: iron
    name: Iron
    origin: plant
    en: iron | reduced iron | electrolytic iron | carbonyl iron
    fr: fer | fer réduit | fer élémentaire
    de: Eisen
    es: hierro | hierro reducido
    it: ferro
    nl: ijzer
    pt: ferro | ferro reduzido
    pl: żelazo
    short: The metal that blood needs to carry oxygen, added to flour and cereals.
    more: "\"Reduced iron\" is simply the metal as a very fine powder, made from ore."
  - id: ferrous-sulphate
    name: Ferrous sulphate
    origin: plant
    en: ferrous sulphate | ferrous sulfate | iron sulphate | iron sulfate
    fr: sulfate ferreux | sulfate de fer
    de: Eisensulfat | Eisen-II-sulfat
    es: sulfato ferroso | sulfato de hierro
    it: solfato ferroso | solfato di ferro
    nl: ijzersulfaat | ferrosulfaat
    pt: sulfato ferroso | sulfato de ferro
    pl: siarczan żelaza | siarczan żelaza II
    short: A pale green iron salt that the body absorbs well.
    more: It is made from iron and sulphuric acid, and is the usual iron in enriched pasta and baby formula.
  - id: ferrous-fumarate
    name: Ferrous fumarate
    origin: plant
    en: ferrous fumarate | iron fumarate
    fr: fumarate ferreux | fumarate de fer
    de: Eisenfumarat | Eisen-II-fumarat
    es: fumarato ferroso | fumarato de hierro
    it: fumarato ferroso
    nl: ijzerfumaraat | ferrofumaraat
    pt: fumarato ferroso
    pl: fumaran żelaza
    short: A reddish-brown iron salt of synthetic fumaric acid.
    more: It has little taste, which suits it to infant cereals and maize flour.
  - id: ferric-pyrophosphate
    name: Iron phosphates
    origin: plant
    en: ferric pyrophosphate | ferric diphosphate | iron pyrophosphate | ferric orthophosphate | ferric phosphate | iron phosphate
    fr: pyrophosphate de fer | pyrophosphate ferrique | diphosphate ferrique | diphosphate de fer | phosphate de fer
    de: Eisenpyrophosphat | Eisendiphosphat | Eisen-III-diphosphat | Eisenphosphat
    es: pirofosfato férrico | pirofosfato de hierro | difosfato férrico | fosfato férrico | ortofosfato férrico
    it: pirofosfato ferrico | pirofosfato di ferro | difosfato ferrico
    nl: ijzerpyrofosfaat | ijzerdifosfaat | ijzerfosfaat | ferripyrofosfaat
    pt: pirofosfato férrico | pirofosfato de ferro | difosfato férrico | ortofosfato férrico
    pl: pirofosforan żelaza | difosforan żelaza
    short: Pale mineral iron salts that barely dissolve.
    more: They fortify rice, drinks and meat substitutes without turning them grey or metallic.
  - id: iron-chelate
    name: Chelated iron
    origin: plant
    en: ferrous bisglycinate | iron bisglycinate | ferric sodium EDTA | sodium iron EDTA | ferrous citrate | ferric citrate
    fr: bisglycinate de fer | bisglycinate ferreux | citrate de fer
    de: Eisenbisglycinat | Eisencitrat
    es: bisglicinato ferroso | bisglicinato de hierro | citrato de hierro
    it: bisglicinato ferroso | citrato di ferro
    nl: ijzerbisglycinaat | ijzercitraat
    pt: bisglicinato ferroso | bisglicinato de ferro
    pl: diglicynian żelaza | cytrynian żelaza
    short: Iron held by a small synthetic molecule so that it is absorbed more easily.
    more: The wrapping keeps the phytates in wholegrains and beans from locking the iron away.
  - id: calcium
    name: Calcium
    origin: plant
    en: calcium | calcium salt
    fr: calcium | sels de calcium
    de: Calcium | Kalzium | Calciumsalz
    es: calcio | sales de calcio | sales cálcicas
    it: calcio | sali di calcio
    nl: calcium | calciumzout
    pt: cálcio | sais de cálcio
    pl: wapń | wapnia | sole wapnia
    short: The mineral of bones and teeth, added to flour and plant drinks.
    more: It nearly always comes from limestone, phosphate rock or a chalky seaweed.
  - id: calcium-citrate-malate
    name: Calcium citrate malate
    origin: plant
    en: calcium citrate malate
    fr: citrate-malate de calcium
    de: Calciumcitratmalat
    es: citrato malato de calcio
    it: citrato malato di calcio
    nl: calciumcitraatmalaat
    pt: citrato malato de cálcio
    pl: cytrynian-jabłczan wapnia
    short: A soluble calcium salt of two fruit acids.
    more: It is made from limestone, and fortifies juice without leaving it gritty.
  - id: magnesium
    name: Magnesium
    origin: plant
    en: magnesium | marine magnesium
    fr: magnésium | magnésium marin
    de: Magnesium
    es: magnesio
    it: magnesio
    nl: magnesium
    pt: magnésio
    pl: magnez
    short: A mineral that muscles and nerves need, taken from rock or sea water.
    more: "\"Marine magnesium\" means that it was recovered from brine, not from sea creatures."
  - id: magnesium-chelate
    name: Magnesium bisglycinate
    origin: plant
    en: magnesium bisglycinate | magnesium glycinate | magnesium malate
    fr: bisglycinate de magnésium | malate de magnésium
    de: Magnesiumbisglycinat | Magnesiummalat
    es: bisglicinato de magnesio
    it: bisglicinato di magnesio | magnesio bisglicinato
    nl: magnesiumbisglycinaat
    pt: bisglicinato de magnésio
    pl: diglicynian magnezu | jabłczan magnezu
    short: Magnesium bound to synthetic glycine, or in a related form to malic acid.
    more: Supplements use it because it loosens the bowels less than the simple salts do.
  - id: potassium
    name: Potassium
    origin: plant
    en: potassium
    fr: potassium
    de: Kalium
    es: potasio
    it: potassio
    nl: kalium
    pt: potássio
    pl: potas
    short: A mineral that works with sodium to balance the body's fluids.
    more: It is mined as potash and added to sports drinks and low-sodium salt.
  - id: sodium
    name: Sodium
    origin: plant
    en: sodium
    fr: sodium
    de: Natrium
    es: sodio
    it: sodio
    nl: natrium
    pt: sódio
    pl: sód | sodu
    short: The mineral that makes up two fifths of table salt by weight.
    more: On mineral water and sports drinks it is listed with the other dissolved salts.
  - id: chloride
    name: Chloride
    origin: plant
    en: chloride
    fr: chlorure
    de: Chlorid
    es: cloruro
    it: cloruro
    nl: chloride
    pt: cloreto
    pl: chlorek | chlorki
    short: The partner of sodium in salt, and one of the body's main electrolytes.
    more: Water picks it up from the rock that it flows through.
  - id: phosphorus
    name: Phosphorus
    origin: plant
    en: phosphorus
    fr: phosphore
    de: Phosphor
    es: fósforo
    it: fosforo
    nl: fosfor
    pt: fósforo
    pl: fosfor
    short: A mineral that pairs with calcium in bones.
    more: It is added to meal replacements as phosphates made from mined rock.
  - id: zinc
    name: Zinc
    origin: plant
    en: zinc
    fr: zinc
    de: Zink
    es: zinc | cinc
    it: zinco
    nl: zink
    pt: zinco
    pl: cynk
    short: A trace metal needed for healing and immunity.
    more: It is smelted from ore, and often added to meat substitutes to match what meat provides.
  - id: zinc-oxide
    name: Zinc oxide
    origin: plant
    en: zinc oxide
    fr: oxyde de zinc
    de: Zinkoxid
    es: óxido de zinc | óxido de cinc
    it: ossido di zinco
    nl: zinkoxide
    pt: óxido de zinco
    pl: tlenek cynku
    short: A white mineral powder made by burning zinc in air.
    more: It is cheap and tasteless, which makes it the usual zinc in breakfast cereals.
  - id: zinc-sulphate
    name: Zinc sulphate
    origin: plant
    en: zinc sulphate | zinc sulfate
    fr: sulfate de zinc
    de: Zinksulfat
    es: sulfato de zinc | sulfato de cinc
    it: solfato di zinco
    nl: zinksulfaat
    pt: sulfato de zinco
    pl: siarczan cynku
    short: A zinc salt made with sulphuric acid.
    more: It dissolves fully, so it is chosen for baby formula and liquid feeds.
  - id: zinc-gluconate
    name: Zinc gluconate
    origin: plant
    en: zinc gluconate
    fr: gluconate de zinc
    de: Zinkgluconat
    es: gluconato de zinc
    it: gluconato di zinco | zinco gluconato
    nl: zinkgluconaat
    pt: gluconato de zinco
    pl: glukonian cynku
    short: Zinc joined to an acid that is fermented from glucose.
    more: It is the form most often found in lozenges and fortified drinks.
  - id: zinc-citrate
    name: Zinc citrate and chelates
    origin: plant
    en: zinc citrate | zinc picolinate | zinc bisglycinate | zinc lactate | zinc glycinate
    fr: citrate de zinc | bisglycinate de zinc | lactate de zinc
    de: Zinkcitrat | Zinkbisglycinat | Zinklactat
    es: citrato de zinc | lactato de zinc
    it: citrato di zinco | lattato di zinco
    nl: zinkcitraat | zinklactaat
    pt: citrato de zinco | bisglicinato de zinco
    pl: cytrynian cynku | mleczan cynku
    short: Zinc bound to a fermented or synthetic organic acid.
    more: These forms taste less harsh than the sulphate, so they go into chewable tablets and gum.
  - id: iodine
    name: Iodine
    origin: plant
    en: iodine | iodide
    fr: iode | iodure
    de: Jod | Iod | Jodid
    es: yodo | yoduro
    it: iodio | ioduro
    nl: jodium | jodide
    pt: iodo | iodeto
    pl: jod | jodu
    short: A trace element that the thyroid needs, taken from brines and nitrate deposits.
    more: Dairy and fish supply most people's iodine, so it is a useful addition to a plant drink.
  - id: potassium-iodide
    name: Potassium iodide
    origin: plant
    en: potassium iodide | sodium iodide
    fr: iodure de potassium | iodure de sodium
    de: Kaliumjodid | Kaliumiodid | Natriumjodid | Natriumiodid
    es: yoduro de potasio | yoduro potásico | ioduro de potasio | yoduro de sodio
    it: ioduro di potassio | ioduro di sodio
    nl: kaliumjodide | natriumjodide
    pt: iodeto de potássio | iodeto de sódio
    pl: jodek potasu | jodek sodu
    short: A mineral salt that supplies iodine.
    more: A few thousandths of a per cent is enough to iodise table salt.
  - id: fluoride
    name: Fluoride
    origin: plant
    en: fluoride | sodium fluoride | potassium fluoride
    fr: fluor | fluorure | fluorure de sodium | fluorure de potassium
    de: Fluorid | Natriumfluorid | Kaliumfluorid
    es: flúor | fluoruro | fluoruro de sodio | fluoruro de potasio
    it: fluoro | fluoruro | fluoruro di sodio
    nl: fluoride | natriumfluoride
    pt: flúor | fluoreto | fluoreto de sódio
    pl: fluor | fluorek | fluorek sodu
    short: A mineral that hardens tooth enamel.
    more: France, Germany and Mexico are among the countries where it is added to table salt.
  - id: selenium
    name: Selenium
    origin: plant
    en: selenium | selenomethionine | L-selenomethionine
    fr: sélénium | sélénométhionine
    de: Selen | Selenomethionin
    es: selenio | selenometionina
    it: selenio | selenometionina
    nl: selenium | seleen
    pt: selénio | selenometionina
    pl: selen | selenometionina
    short: A trace element that is recovered when copper is refined.
    more: How much crops contain depends on the soil, so meal replacements add a measured dose.
  - id: sodium-selenite
    name: Sodium selenite
    origin: plant
    en: sodium selenite | sodium selenate
    fr: sélénite de sodium | sélénate de sodium | séléniate de sodium
    de: Natriumselenit | Natriumselenat
    es: selenito de sodio | selenito sódico | selenato de sodio | seleniato de sodio
    it: selenito di sodio | selenato di sodio
    nl: natriumseleniet | natriumselenaat
    pt: selenito de sódio | selenato de sódio
    pl: selenin sodu | selenian sodu
    short: An inorganic salt that supplies selenium.
    more: It is used by the microgram in baby formula and multivitamins.
  - id: copper
    name: Copper
    origin: plant
    en: copper | copper gluconate | cupric gluconate | copper citrate | cupric oxide | copper oxide
    fr: cuivre | gluconate de cuivre | citrate de cuivre
    de: Kupfer | Kupfergluconat | Kupfercitrat
    es: cobre | gluconato de cobre | gluconato cúprico
    it: rame | gluconato di rame | gluconato rameico
    nl: koper | kopergluconaat | kopercitraat
    pt: cobre | gluconato de cobre
    pl: miedź | miedzi | glukonian miedzi
    short: A trace metal that helps the body use iron.
    more: Fortified foods carry it as a salt made from the mined metal.
  - id: manganese
    name: Manganese
    origin: plant
    en: manganese | manganese sulphate | manganese sulfate | manganese gluconate | manganese chloride | manganese citrate | manganese oxide | manganous oxide | manganous sulphate | manganous sulfate
    fr: manganèse | sulfate de manganèse | gluconate de manganèse | oxyde de manganèse | sulfate manganeux
    de: Mangan | Mangansulfat | Mangangluconat | Manganoxid
    es: manganeso | sulfato de manganeso | gluconato de manganeso | óxido de manganeso
    it: manganese | solfato di manganese | gluconato di manganese | ossido di manganese
    nl: mangaan | mangaansulfaat | mangaangluconaat | mangaanoxide
    pt: manganês | sulfato de manganês | óxido de manganês
    pl: mangan | siarczan manganu | tlenek manganu
    short: A trace metal from ore that several of the body's enzymes need.
    more: Wholegrains and tea are rich in it, so it is added mainly to foods meant as a whole diet.
  - id: chromium
    name: Chromium
    origin: plant
    en: chromium | chromium chloride | chromium picolinate | chromic chloride | chromium polynicotinate | chromium nicotinate
    fr: chrome | chlorure de chrome | picolinate de chrome
    de: Chrom | Chromchlorid | Chrom-III-chlorid | Chrompicolinat
    es: cromo | cloruro de cromo | picolinato de cromo
    it: cromo | cloruro di cromo | picolinato di cromo
    nl: chroom | chroomchloride | chroompicolinaat
    pt: crómio | cromo | cloreto de cromo | picolinato de cromo
    pl: chrom | chlorek chromu | pikolinian chromu
    short: A trace metal added to slimming products and supplements.
    more: Both its chloride and its picolinate are manufactured from chromite ore.
  - id: molybdenum
    name: Molybdenum
    origin: plant
    en: molybdenum | sodium molybdate | ammonium molybdate
    fr: molybdène | molybdate de sodium
    de: Molybdän | Natriummolybdat
    es: molibdeno | molibdato de sodio
    it: molibdeno | molibdato di sodio
    nl: molybdeen | natriummolybdaat
    pt: molibdénio | molibdato de sódio
    pl: molibden | molibdenian sodu
    short: A trace metal that helps the body break down sulphites.
    more: Pulses are its richest food source, and the added form is a salt made from ore.
  - id: boron
    name: Boron
    origin: plant
    en: boron
    fr: bore
    de: Bor
    es: boro
    it: boro
    nl: borium
    pt: boro
    pl: bor
    short: A trace element mined as borax.
    more: It appears in some multivitamins, although it has not been shown to be essential to people.
  - id: amino-acids
    name: Amino acids
    origin: either
    sources: any
    en: amino acid | essential amino acids
    fr: acide aminé | acides aminés
    de: Aminosäure
    es: aminoácido
    it: aminoacido | amminoacido
    nl: aminozuur | aminozuren
    pt: aminoácido
    pl: aminokwas
    short: The building blocks of protein, added singly or as a mix.
    more: Most are fermented from plant sugars, but some are still extracted from feathers, hair or milk protein. Look for the word fermented or a vegan mark.
  - id: bcaa
    name: Branched-chain amino acids
    origin: either
    sources: any
    all: BCAA
    en: branched-chain amino acids | BCAAs
    fr: acides aminés ramifiés | acides aminés à chaîne ramifiée
    de: verzweigtkettige Aminosäuren
    es: aminoácidos ramificados | aminoácidos de cadena ramificada
    it: aminoacidi ramificati | aminoacidi a catena ramificata
    nl: vertakte aminozuren
    pt: aminoácidos de cadeia ramificada
    pl: aminokwasy rozgałęzione
    short: A mix of leucine, isoleucine and valine sold for muscle recovery.
    more: Cheaper powders are extracted from duck feathers or hair, and others are fermented from maize. Makers who use the fermented kind usually say so.
  - id: isoleucine
    name: Isoleucine
    origin: either
    sources: any
    en: isoleucine | L-isoleucine
    fr: isoleucine | L-isoleucine
    de: Isoleucin | L-Isoleucin
    es: isoleucina | L-isoleucina
    it: isoleucina | L-isoleucina
    nl: isoleucine | L-isoleucine
    pt: isoleucina | L-isoleucina
    pl: izoleucyna | L-izoleucyna
    short: An essential amino acid used in sports powders.
    more: It is usually fermented, but can be separated from hydrolysed feathers along with leucine. Ask the maker which process was used.
  - id: valine
    name: Valine
    origin: either
    sources: any
    en: valine | L-valine
    fr: valine | L-valine
    de: Valin | L-Valin
    es: valina | L-valina
    it: valina | L-valina
    nl: valine | L-valine
    pt: valina | L-valina
    pl: walina | L-walina
    short: One of the three branched-chain amino acids.
    more: Bacteria fed on glucose make most of it, though blends drawn from animal keratin are also sold. A vegan mark or the word fermented settles it.
  - id: tyrosine
    name: Tyrosine
    origin: either
    sources: any
    en: tyrosine | L-tyrosine | N-acetyl-L-tyrosine
    fr: tyrosine | L-tyrosine
    de: Tyrosin | L-Tyrosin
    es: tirosina | L-tirosina
    it: tirosina | L-tirosina
    nl: tyrosine | L-tyrosine
    pt: tirosina | L-tirosina
    pl: tyrozyna | L-tyrozyna
    short: An amino acid added to energy drinks and pre-workout powders.
    more: Much of it is a by-product of extracting cystine from feathers and hair, while the rest is fermented. Ask the maker for the source.
  - id: lysine
    name: Lysine
    origin: plant
    en: lysine | L-lysine | lysine hydrochloride | L-lysine hydrochloride | L-lysine HCl
    fr: lysine | L-lysine | hydrochlorure de lysine
    de: Lysin | L-Lysin | Lysinhydrochlorid
    es: lisina | L-lisina
    it: lisina | L-lisina | lisina cloridrato
    nl: lysine | L-lysine | lysinehydrochloride
    pt: lisina | L-lisina | cloridrato de lisina
    pl: lizyna | L-lizyna | chlorowodorek lizyny
    short: An essential amino acid made by fermenting sugar.
    more: Cereals are short of it, so it is added to round out grain proteins.
  - id: methionine
    name: Methionine
    origin: plant
    en: methionine | L-methionine | DL-methionine
    fr: méthionine | L-méthionine
    de: Methionin | L-Methionin
    es: metionina | L-metionina
    it: metionina | L-metionina
    nl: methionine | L-methionine
    pt: metionina | L-metionina
    pl: metionina | L-metionina
    short: A sulphur-bearing amino acid, made by synthesis or fermentation.
    more: It tops up soya and pea protein, which hold rather little.
  - id: tryptophan
    name: Tryptophan
    origin: plant
    en: tryptophan | L-tryptophan
    fr: tryptophane | L-tryptophane
    de: Tryptophan | L-Tryptophan
    es: triptófano | L-triptófano
    it: triptofano | L-triptofano
    nl: tryptofaan | L-tryptofaan
    pt: triptofano | L-triptofano
    pl: tryptofan | L-tryptofan
    short: The amino acid from which the body makes serotonin.
    more: It is linked in popular belief with turkey, but the ingredient is fermented from glucose.
  - id: threonine
    name: Threonine
    origin: plant
    en: threonine | L-threonine
    fr: thréonine | L-thréonine
    de: Threonin | L-Threonin
    es: treonina | L-treonina
    it: treonina | L-treonina
    nl: threonine | L-threonine
    pt: treonina | L-treonina
    pl: treonina | L-treonina
    short: An essential amino acid produced by bacteria fed on maize sugar.
    more: It turns up in complete amino acid drinks and medical foods.
  - id: phenylalanine
    name: Phenylalanine
    origin: plant
    en: phenylalanine | L-phenylalanine
    fr: phénylalanine | L-phénylalanine
    de: Phenylalanin | L-Phenylalanin
    es: fenilalanina | L-fenilalanina
    it: fenilalanina | L-fenilalanina
    nl: fenylalanine | L-fenylalanine
    pt: fenilalanina | L-fenilalanina
    pl: fenyloalanina | L-fenyloalanina
    short: An essential amino acid, fermented on a large scale to make aspartame.
    more: Labels warn of it because people with the condition PKU cannot break it down.
  - id: histidine
    name: Histidine
    origin: either
    sources: any
    en: histidine | L-histidine
    fr: histidine | L-histidine
    de: Histidin | L-Histidin
    es: histidina | L-histidina
    it: istidina | L-istidina
    nl: histidine | L-histidine
    pt: histidina | L-histidina
    pl: histydyna | L-histydyna
    short: An essential amino acid added to infant formula and sports drinks.
    more: It is now largely fermented, but has also been extracted from blood meal. The label will not say, so ask the maker.
  - id: arginine
    name: Arginine
    origin: either
    sources: any
    en: arginine | L-arginine | L-arginine hydrochloride | L-arginine HCl
    fr: arginine | L-arginine
    de: Arginin | L-Arginin
    es: arginina | L-arginina
    it: arginina | L-arginina
    nl: arginine | L-arginine
    pt: arginina | L-arginina
    pl: arginina | L-arginina
    short: An amino acid sold to widen blood vessels during exercise.
    more: Fermentation supplies most of it, and hydrolysed feathers or hair the remainder. Look for a statement that it is fermented or vegan.
  - id: glutamine
    name: Glutamine
    origin: plant
    en: glutamine | L-glutamine
    fr: glutamine | L-glutamine
    de: Glutamin | L-Glutamin
    es: glutamina | L-glutamina
    it: glutammina | L-glutammina | glutamina
    nl: glutamine | L-glutamine
    pt: glutamina | L-glutamina
    pl: glutamina | L-glutamina
    short: The most plentiful free amino acid in the body, made commercially by fermentation.
    more: It would not survive the acid used to break down animal protein, so that route is not used.
  - id: alanine
    name: Alanine
    origin: plant
    en: alanine | L-alanine | DL-alanine
    fr: alanine | L-alanine
    de: Alanin | L-Alanin
    es: alanina | L-alanina
    it: alanina | L-alanina
    nl: alanine | L-alanine
    pt: alanina | L-alanina
    pl: alanina | L-alanina
    short: A slightly sweet amino acid, made by fermentation or synthesis.
    more: Japanese pickles and seasonings use it to round off salty and sour tastes.
  - id: beta-alanine
    name: Beta-alanine
    origin: plant
    en: beta-alanine
    fr: bêta-alanine
    de: Beta-Alanin
    es: beta-alanina
    it: beta-alanina
    nl: bèta-alanine
    pt: beta-alanina
    pl: beta-alanina
    short: A synthetic amino acid used in pre-workout drinks.
    more: It is the cause of the harmless tingling that those drinks can bring on.
  - id: aspartic-acid
    name: Aspartic acid
    origin: plant
    en: aspartic acid | L-aspartic acid
    fr: acide aspartique
    de: Asparaginsäure
    es: ácido aspártico
    it: acido aspartico
    nl: asparaginezuur
    pt: ácido aspártico
    pl: kwas asparaginowy
    short: An amino acid made from fumaric acid and ammonia with a bacterial enzyme.
    more: It is named after asparagus, and forms one half of the aspartame molecule.
  - id: proline
    name: Proline
    origin: either
    sources: any
    en: proline | L-proline
    fr: proline | L-proline
    de: Prolin | L-Prolin
    es: prolina | L-prolina
    it: prolina | L-prolina
    nl: proline | L-proline
    pt: prolina | L-prolina
    pl: prolina | L-prolina
    short: An amino acid that is abundant in collagen.
    more: It can be fermented from sugar or separated from gelatine. Skin supplements use both kinds, so look for a vegan mark.
  - id: serine
    name: Serine
    origin: either
    sources: any
    en: serine | L-serine
    fr: L-sérine
    de: Serin | L-Serin
    es: serina | L-serina
    it: serina | L-serina
    nl: serine | L-serine
    pt: serina | L-serina
    pl: seryna | L-seryna
    short: An amino acid first found in silk.
    more: It is made with microbes or extracted from silk waste and hair. Only the maker can say which.
  - id: citrulline
    name: Citrulline
    origin: plant
    en: citrulline | L-citrulline | citrulline malate | L-citrulline malate
    fr: citrulline | L-citrulline | malate de citrulline
    de: Citrullin | L-Citrullin | Citrullinmalat
    es: citrulina | L-citrulina | malato de citrulina
    it: citrullina | L-citrullina
    nl: citrulline | L-citrulline
    pt: citrulina | L-citrulina
    pl: cytrulina | L-cytrulina | jabłczan cytruliny
    short: An amino acid named after the watermelon in which it was discovered.
    more: Sports powders get theirs from bacterial fermentation.
  - id: theanine
    name: Theanine
    origin: plant
    en: theanine | L-theanine
    fr: théanine | L-théanine
    de: Theanin | L-Theanin
    es: teanina | L-teanina
    it: teanina | L-teanina
    nl: theanine | L-theanine
    pt: teanina | L-teanina
    pl: teanina | L-teanina
    short: The amino acid that gives green tea its savoury taste.
    more: It is extracted from tea leaves or synthesised, and often paired with caffeine.
  - id: taurine
    name: Taurine
    origin: plant
    en: taurine
    fr: taurine
    de: Taurin
    es: taurina
    it: taurina
    nl: taurine
    pt: taurina
    pl: tauryna
    short: A sulphur compound added to energy drinks, made synthetically.
    more: It was named after the ox bile in which it was found, but no bulls are involved in making it.
  - id: carnitine
    name: Carnitine
    origin: plant
    en: carnitine | L-carnitine | L-carnitine tartrate | L-carnitine L-tartrate | acetyl-L-carnitine
    fr: carnitine | L-carnitine | tartrate de L-carnitine
    de: Carnitin | L-Carnitin | L-Carnitin-L-Tartrat
    es: carnitina | L-carnitina
    it: carnitina | L-carnitina
    nl: carnitine | L-carnitine
    pt: carnitina | L-carnitina
    pl: karnityna | L-karnityna | winian L-karnityny
    short: A compound that carries fat into cells to be burnt.
    more: Its name comes from the Latin for meat, yet the ingredient is made by synthesis or with bacteria.
  - id: creatine
    name: Creatine
    origin: plant
    en: creatine
    fr: créatine
    de: Kreatin | Creatin
    es: creatina
    it: creatina
    nl: creatine
    pt: creatina
    pl: kreatyna
    short: A compound that muscles use for short bursts of effort.
    more: The supplement is synthesised from sarcosine and cyanamide, and is not extracted from meat.
  - id: choline
    name: Choline
    origin: plant
    en: choline | choline bitartrate
    fr: choline | bitartrate de choline
    de: Cholin | Cholinbitartrat
    es: colina | bitartrato de colina
    it: colina | colina bitartrato | bitartrato di colina
    nl: choline | cholinebitartraat
    pt: colina | bitartarato de colina
    pl: cholina | dwuwinian choliny
    short: A vitamin-like nutrient used by the liver and nerves.
    more: Eggs are its best-known source, but the added salts are synthetic.
  - id: inositol
    name: Inositol
    origin: plant
    en: inositol | myo-inositol
    fr: inositol | myo-inositol
    de: Inosit | Inositol | Myo-Inositol
    es: inositol | mioinositol
    it: inositolo | mio-inositolo
    nl: inositol
    pt: inositol | mio-inositol
    pl: inozytol | mio-inozytol
    short: A sugar-like compound added to energy drinks and baby formula.
    more: It is made from the phytic acid in maize or rice bran.
  - id: glucuronolactone
    name: Glucuronolactone
    origin: plant
    en: glucuronolactone | D-glucuronolactone
    fr: glucuronolactone
    de: Glucuronolacton
    es: glucuronolactona
    it: glucuronolattone
    nl: glucuronolacton
    pt: glucuronolactona | glucoronolactona
    pl: glukuronolakton
    short: A relative of glucose that is found in many energy drinks.
    more: It is made by oxidising starch.
  - id: betaine
    name: Betaine
    origin: plant
    en: betaine | trimethylglycine
    fr: bétaïne
    de: Betain
    es: betaína
    it: betaina
    nl: betaïne
    pt: betaína
    pl: betaina
    short: A compound named after the sugar beet that is rich in it.
    more: It is separated from beet molasses or synthesised for sports supplements.
  - id: omega-3
    name: Omega-3 fatty acids
    origin: either
    sources: any
    all: omega-3 | DHA | EPA
    en: omega-3 fatty acids | docosahexaenoic acid | eicosapentaenoic acid
    fr: acides gras oméga-3 | acide docosahexaénoïque | acide eicosapentaénoïque
    de: Omega-3-Fettsäuren | Docosahexaensäure | Eicosapentaensäure
    es: ácidos grasos omega-3 | ácido docosahexaenoico | ácido eicosapentaenoico
    it: acidi grassi omega-3 | acido docosaesaenoico | acido eicosapentaenoico
    nl: omega-3-vetzuren | docosahexaeenzuur
    pt: ácidos gordos ómega-3 | ácidos graxos ômega-3 | ácido docosa-hexaenoico
    pl: kwasy omega-3 | kwasy tłuszczowe omega-3 | kwas dokozaheksaenowy
    short: Polyunsaturated fats, of which DHA and EPA are mostly taken from fish oil.
    more: The same fats can be had from farmed algae, and a shorter one from flax. Look for a named plant or alga, and for fish among the allergens.
  - id: alpha-linolenic-acid
    name: Linolenic and linoleic acids
    origin: plant
    en: alpha-linolenic acid | linolenic acid | linoleic acid | gamma-linolenic acid
    fr: acide alpha-linolénique | acide linoléique
    de: Alpha-Linolensäure | Linolsäure
    es: ácido alfa-linolénico | ácido linoleico
    it: acido alfa-linolenico | acido linoleico
    nl: alfa-linoleenzuur | linolzuur
    pt: ácido alfa-linolénico | ácido linoleico
    pl: kwas alfa-linolenowy | kwas linolowy
    short: Essential fats that are taken from seed oils.
    more: Both are named after flax, and the body cannot make either for itself.
  - id: cla
    name: Conjugated linoleic acid
    origin: plant
    en: conjugated linoleic acid
    fr: acide linoléique conjugué
    de: konjugierte Linolsäure
    es: ácido linoleico conjugado
    it: acido linoleico coniugato
    nl: geconjugeerd linolzuur
    pt: ácido linoleico conjugado
    pl: sprzężony kwas linolowy
    short: A rearranged fatty acid sold in slimming products.
    more: It occurs in milk and beef, but the supplement is made from safflower or sunflower oil.
  - id: arachidonic-acid
    name: Arachidonic acid
    origin: either
    sources: any
    en: arachidonic acid
    fr: acide arachidonique
    de: Arachidonsäure
    es: ácido araquidónico
    it: acido arachidonico
    nl: arachidonzuur
    pt: ácido araquidónico
    pl: kwas arachidonowy
    short: An omega-6 fat added to baby formula.
    more: It usually comes from the soil fungus Mortierella alpina, and sometimes from egg yolk. Look for the source beside it.
  - id: mct
    name: Medium-chain triglycerides
    origin: plant
    all: MCT
    en: medium-chain triglycerides
    fr: triglycérides à chaîne moyenne | triglycérides à chaînes moyennes | TCM
    de: mittelkettige Triglyceride
    es: triglicéridos de cadena media | TCM
    it: trigliceridi a catena media
    nl: middellangeketentriglyceriden | middellange keten triglyceriden
    pt: triglicéridos de cadeia média | triglicerídeos de cadeia média | TCM
    pl: średniołańcuchowe trójglicerydy | trójglicerydy średniołańcuchowe
    short: A thin, tasteless oil separated from coconut or palm kernel oil.
    more: It carries flavourings and polishes sweets, besides being sold as a quick source of energy.
  - id: plant-sterols
    name: Plant sterols
    origin: plant
    en: plant sterol esters | phytosterols | plant stanols | plant stanol esters | plant sterols
    fr: stérols végétaux | esters de stérols végétaux | phytostérols | esters de stanols végétaux | stanols végétaux
    de: Pflanzensterine | Pflanzensterinester | Phytosterine | Phytosterole | Pflanzenstanolester | Pflanzenstanole
    es: esteroles vegetales | ésteres de esteroles vegetales | fitoesteroles | fitosteroles
    it: steroli vegetali | esteri di steroli vegetali | fitosteroli
    nl: plantensterolen | plantensterolesters | fytosterolen | plantenstanolesters
    pt: esteróis vegetais | ésteres de esteróis vegetais | fitoesteróis | fitosteróis
    pl: sterole roślinne | estry steroli roślinnych | fitosterole | estry stanoli roślinnych
    short: Plant relatives of cholesterol that reduce how much of it the gut absorbs.
    more: They are recovered from vegetable oil refining or from pine wood pulp.
  - id: beta-glucan
    name: Beta-glucan
    origin: plant
    en: beta-glucan | b-glucan | β-glucan
    fr: bêta-glucane
    de: Beta-Glucan
    es: betaglucano
    it: betaglucano
    nl: bètaglucaan | bètaglucanen
    pt: betaglucano | betaglucana
    pl: beta-glukan
    short: A soluble fibre from oats, barley, yeast or mushrooms.
    more: It is what makes porridge gluey, and the oat and barley kinds help to lower cholesterol.
  - id: coenzyme-q10
    name: Coenzyme Q10
    origin: plant
    all: Q10 | CoQ10
    en: coenzyme Q10 | ubiquinone | ubiquinol
    fr: coenzyme Q10 | ubiquinone
    de: Coenzym Q10 | Ubichinon
    es: coenzima Q10 | ubiquinona
    it: coenzima Q10 | ubichinone
    nl: co-enzym Q10
    pt: coenzima Q10
    pl: koenzym Q10 | ubichinon
    short: An orange compound that cells use to make energy.
    more: It was discovered in beef heart and is now fermented with yeast or bacteria.
  - id: lipoic-acid
    name: Alpha-lipoic acid
    origin: plant
    en: alpha-lipoic acid | lipoic acid
    fr: acide alpha-lipoïque
    de: Alpha-Liponsäure
    es: ácido alfa lipoico
    it: acido alfa-lipoico | acido lipoico
    nl: alfa-liponzuur
    pt: ácido alfa-lipoico
    pl: kwas alfa-liponowy
    short: A sulphur-bearing antioxidant sold as a supplement.
    more: Foods hold far too little to extract, so all of it is synthesised.
  - id: melatonin
    name: Melatonin
    origin: plant
    en: melatonin
    fr: mélatonine
    de: Melatonin
    es: melatonina
    it: melatonina
    nl: melatonine
    pt: melatonina
    pl: melatonina
    short: A synthetic copy of the hormone that signals night to the body.
    more: Early supplements used the pineal glands of cattle, a practice that has been given up.
  - id: hyaluronic-acid
    name: Hyaluronic acid
    origin: either
    sources: any
    en: hyaluronic acid | sodium hyaluronate
    fr: acide hyaluronique | hyaluronate de sodium
    de: Hyaluronsäure | Natriumhyaluronat
    es: ácido hialurónico | hialuronato de sodio
    it: acido ialuronico | ialuronato di sodio
    nl: hyaluronzuur
    pt: ácido hialurónico | hialuronato de sódio
    pl: kwas hialuronowy | hialuronian sodu
    short: A water-holding substance of skin and joints, added to beauty drinks.
    more: It is fermented with bacteria or extracted from cockerels' combs. Look for the word fermented or a vegan mark.
  - id: msm
    name: Methylsulphonylmethane
    origin: plant
    en: methylsulphonylmethane | methylsulfonylmethane
    fr: méthylsulfonylméthane
    de: Methylsulfonylmethan
    es: metilsulfonilmetano
    it: metilsulfonilmetano
    nl: methylsulfonylmethaan
    pt: metilsulfonilmetano
    pl: metylosulfonylometan
    short: A synthetic sulphur compound sold for the joints.
    more: It is often blended with glucosamine or chondroitin, which usually do come from animals.
  - id: nucleotides
    name: Nucleotides
    origin: plant
    en: nucleotides
    fr: nucléotides
    de: Nukleotide | Nucleotide
    es: nucleótidos
    it: nucleotidi
    nl: nucleotiden
    pt: nucleótidos | nucleotídeos
    pl: nukleotydy
    short: The units of genetic material, added to baby formula.
    more: For that use they are split from the RNA of yeast.
  - id: polyphenols
    name: Polyphenols
    origin: plant
    en: polyphenols | flavonoids | bioflavonoids | catechins | EGCG
    fr: polyphénols | flavonoïdes | bioflavonoïdes | catéchines
    de: Polyphenole | Flavonoide | Bioflavonoide | Catechine
    es: polifenoles | flavonoides | bioflavonoides | catequinas
    it: polifenoli | flavonoidi | bioflavonoidi | catechine
    nl: polyfenolen | flavonoïden | bioflavonoïden
    pt: polifenóis | flavonoides | bioflavonoides | catequinas
    pl: polifenole | flawonoidy | bioflawonoidy | katechiny
    short: Bitter or colourful compounds that plants make to defend themselves.
    more: Tea leaves, grape skins and citrus peel are the main commercial sources.
  - id: resveratrol
    name: Resveratrol
    origin: plant
    en: resveratrol
    fr: resvératrol
    de: Resveratrol
    es: resveratrol
    it: resveratrolo
    nl: resveratrol
    pt: resveratrol
    pl: resweratrol
    short: A polyphenol known from grape skins.
    more: Supplements mostly take it from Japanese knotweed root or make it with yeast.
  - id: quercetin
    name: Quercetin and rutin
    origin: plant
    en: quercetin | rutin
    fr: quercétine | rutine
    de: Quercetin | Rutin
    es: quercetina | rutina
    it: quercetina | rutina
    nl: quercetine | rutine
    pt: quercetina | rutina
    pl: kwercetyna | rutyna
    short: Two related yellow pigments of onions, apples and buckwheat.
    more: They are extracted in bulk from the flower buds of the pagoda tree.
  - id: isoflavones
    name: Isoflavones
    origin: plant
    en: isoflavones
    fr: isoflavones
    de: Isoflavone
    es: isoflavonas
    it: isoflavoni
    nl: isoflavonen
    pt: isoflavonas
    pl: izoflawony
    short: Plant compounds that weakly resemble oestrogen.
    more: They are concentrated from soya beans or red clover.
  - id: piperine
    name: Piperine
    origin: plant
    en: piperine
    fr: pipérine
    de: Piperin
    es: piperina
    it: piperina
    nl: piperine
    pt: piperina
    pl: piperyna
    short: The compound that gives black pepper its bite.
    more: It is extracted from peppercorns and added to turmeric supplements to aid absorption.
  - id: capsaicin
    name: Capsaicin
    origin: plant
    en: capsaicin
    fr: capsaïcine
    de: Capsaicin
    es: capsaicina
    it: capsaicina
    nl: capsaïcine
    pt: capsaicina
    pl: kapsaicyna
    short: The compound that makes chillies hot.
    more: It is drawn from the pale ribs of the fruit, and lets makers set the heat of a sauce exactly.
  - id: phosphatidylserine
    name: Phosphatidylserine
    origin: either
    sources: any
    en: phosphatidylserine
    fr: phosphatidylsérine
    de: Phosphatidylserin
    es: fosfatidilserina
    it: fosfatidilserina
    nl: fosfatidylserine
    pt: fosfatidilserina
    pl: fosfatydyloseryna
    short: A fatty part of cell membranes, sold as a memory supplement.
    more: Most is now made from soya or sunflower lecithin, but a kind from fish is also sold. Look for the plant's name beside it.
  - id: gaba
    name: GABA
    origin: plant
    all: GABA
    en: gamma-aminobutyric acid
    fr: acide gamma-aminobutyrique
    de: Gamma-Aminobuttersäure
    es: ácido gamma-aminobutírico
    it: acido gamma-amminobutirrico
    nl: gamma-aminoboterzuur
    pt: ácido gama-aminobutírico
    pl: kwas gamma-aminomasłowy
    short: A nerve messenger that is added to drinks sold for relaxation.
    more: It is synthesised or fermented, and the "butyric" in its full name does not mean that butter is used.
  - id: cbd
    name: Cannabidiol
    origin: plant
    all: CBD
    en: cannabidiol
    fr: cannabidiol
    de: Cannabidiol
    es: cannabidiol
    it: cannabidiolo
    nl: cannabidiol
    pt: canabidiol
    pl: kannabidiol
    short: A compound from hemp flowers that does not intoxicate.
    more: It is usually dissolved in hemp seed or coconut oil before it goes into drinks and sweets.
  - id: cordyceps
    name: Cordyceps
    origin: either
    vegetarian: unsure
    sources: any
    all: Cordyceps | Cordyceps sinensis | Cordyceps militaris
    de: Raupenpilz
    pl: kordyceps | maczużnik
    short: A fungus that grows on caterpillars in the wild and on grain when farmed.
    more: The wild kind is sold with the insect still attached. Most supplements use the farmed kind, and say so.
  - id: squalene
    name: Squalene
    origin: either
    vegetarian: unsure
    sources: any
    en: squalene | squalane
    fr: squalène
    de: Squalen
    es: escualeno
    it: squalene
    nl: squaleen
    pt: esqualeno
    pl: skwalen
    short: An oil taken from shark livers, or from olives and sugar cane.
    more: The two are chemically the same, so only a stated source tells them apart.
  - id: ceramides
    name: Ceramides
    origin: either
    vegetarian: unsure
    sources: any
    en: ceramide
    fr: céramide
    de: Ceramid
    es: ceramida
    it: ceramide
    nl: ceramide
    pt: ceramida
    pl: ceramidy
    short: Waxy fats sold in supplements for the skin.
    more: Most now come from wheat or rice, but they can also be taken from milk or animal tissue.
  - id: plant-compound
    name: Isolated plant compound
    origin: plant
    en: berberine | hesperidin | diosmin | fucoidan | silymarin | hydroxytryptophan | para-aminobenzoic acid | paba | sulforaphane | apigenin | luteolin | naringin
    fr: berbérine | hespéridine | diosmine | silymarine | naringine
    de: Berberin | Hesperidin | Diosmin | Silymarin | Naringin
    es: berberina | hesperidina | diosmina | silimarina
    it: berberina | esperidina | diosmina | silimarina
    nl: berberine | hesperidine | silymarine
    pt: berberina | hesperidina | diosmina | silimarina
    pl: berberyna | hesperydyna | diosmina | sylimaryna
    short: A single substance purified from a plant or seaweed, or copied synthetically.
    more: It is the active part of a supplement. The capsule around it may be gelatine, and is listed separately.
  - id: glucosamine
    name: Glucosamine
    origin: either
    vegetarian: unsure
    sources: any
    en: glucosamine | glucosamine sulphate | glucosamine sulfate | glucosamine hydrochloride
    fr: glucosamine | sulfate de glucosamine
    de: Glucosamin | Glukosamin | Glucosaminsulfat
    es: glucosamina | sulfato de glucosamina
    it: glucosamina | glucosammina | glucosamina solfato
    nl: glucosamine | glucosaminesulfaat
    pt: glucosamina | glicosamina | sulfato de glucosamina
    pl: glukozamina | siarczan glukozaminy
    short: An amino sugar for joint supplements, made from shellfish shells or by fermenting maize.
    more: Shells are the older and commoner source, and must then be named as an allergen. The fermented kind is usually marked as vegan.
  - id: chitosan
    name: Chitosan
    origin: either
    vegetarian: unsure
    sources: any
    en: chitosan
    fr: chitosane | chitosan
    de: Chitosan
    es: quitosano | quitosán
    it: chitosano
    nl: chitosan
    pt: quitosana | quitosano
    pl: chitozan
    short: A fibre made from the shells of prawns and crabs, or from fungi.
    more: Slimming pills mostly use the shellfish kind, and European wines the fungal kind. Only a stated source tells them apart.
  - id: leghaemoglobin
    name: Soya leghaemoglobin
    origin: plant
    en: leghemoglobin | leghaemoglobin
    fr: léghémoglobine
    de: Leghämoglobin
    es: leghemoglobina
    it: legemoglobina
    nl: leghemoglobine
    pt: leghemoglobina
    pl: leghemoglobina
    short: A red protein from soya roots, made in quantity by yeast.
    more: It gives some plant burgers the colour and taste of meat. No blood is involved.
