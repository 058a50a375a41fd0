category: substance
entries:
  - id: water
    name: Water
    origin: plant
    en: water | aqua | drinking water | potable water | spring water | mineral water | tap water | well water | ice | sea water | cooking water | steam
    fr: eau | eaux | eau potable | eau de source | eau minérale | eau de mer | eau de cuisson | eau de constitution | glaçon | aqua
    de: Wasser | Trinkwasser | Quellwasser | Mineralwasser | Tafelwasser | Brauwasser | Meerwasser | Leitungswasser | aqua
    es: agua | agua potable | agua mineral | agua de manantial | agua de mar | agua de cocción | hielo
    it: acqua | acqua potabile | acqua minerale | acqua di sorgente | acqua di mare | acqua oligominerale | ghiaccio | aqua | acqua di cottura
    nl: water | drinkwater | bronwater | mineraalwater | zeewater | leidingwater | brouwwater | aqua | kookwater
    pt: água | água potável | água mineral | água de nascente | água do mar | gelo
    pl: woda | wody | wodą | wodę | wodzie | woda pitna | woda źródlana | woda mineralna | lód | aqua
    short: Drinking water from the mains, a well or a spring.
    more: Lists run in order of weight, so water at the front shows that it makes up more of the product than anything else.
  - id: carbonated-water
    name: Carbonated water
    origin: plant
    en: carbonated water | sparkling water | soda water | seltzer | club soda
    fr: eau gazéifiée | eau gazeuse | eau pétillante
    de: kohlensäurehaltiges Wasser | Sodawasser | Sprudelwasser
    es: agua carbonatada | agua con gas | agua gasificada
    it: acqua gassata | acqua frizzante | acqua gasata
    nl: koolzuurhoudend water | bruiswater | sprankelend water | spuitwater | sodawater
    pt: água gaseificada | água com gás | água carbonatada
    pl: woda gazowana | woda sodowa
    short: Water with carbon dioxide dissolved in it under pressure.
    more: The gas comes from springs, fermentation or industry, and gives the slight sourness as well as the fizz.
  - id: salt
    name: Salt
    origin: plant
    en: salt | table salt | cooking salt | common salt | rock salt | kosher salt | Himalayan salt | sodium chloride | vacuum salt | sendha namak
    fr: sel | sels | sel de table | sel de cuisine | sel gemme | sel alimentaire | chlorure de sodium
    de: Salz | Speisesalz | Kochsalz | Steinsalz | Siedesalz | Tafelsalz | Ursalz | Kristallsalz | Natriumchlorid | Himalayasalz
    es: sal | sales | sal común | sal de mesa | sal gema | cloruro de sodio | cloruro sódico | sal de cocina | sal de roca
    it: sale | sali | sale da cucina | sale alimentare | salgemma | cloruro di sodio | sale a grana fine | sale a grana grossa | sale grana grossa | sale grana fine
    nl: zout | keukenzout | tafelzout | steenzout | bakkerszout | natriumchloride | kookzout
    pt: sal | sais | sal de cozinha | sal de mesa | sal-gema | cloreto de sódio
    pl: sól | soli | sól kuchenna | sól kamienna | sól spożywcza | sól warzona | sól kłodawska | chlorek sodu | z solą | solą kamienną | solą kuchenną | solą himalajską | i solą | oraz solą
    short: Sodium chloride, a mineral that is mined as rock or evaporated from brine.
    more: It seasons and preserves, and the anti-caking agents that keep it running freely are mineral or synthetic too.
  - id: sea-salt
    name: Sea salt
    origin: plant
    all: fleur de sel | sel gris
    en: sea salt | marine salt | solar salt
    fr: sel marin | sel de mer | sel de Guérande | sel de Camargue
    de: Meersalz | Meeressalz | Seesalz
    es: sal marina | sal de mar | flor de sal | sal del mar
    it: sale marino | sale di mare | fior di sale
    nl: zeezout
    pt: sal marinho | sal do mar | flor de sal
    pl: sól morska | soli morskiej | kwiat soli | solą morską
    short: Salt left behind when sea water evaporates.
    more: Traces of other minerals and the shape of its crystals are all that set it apart from table salt.
  - id: iodised-salt
    name: Iodised salt
    origin: plant
    en: iodised salt | iodized salt
    fr: sel iodé
    de: Jodsalz | Jodspeisesalz | jodiertes Speisesalz | jodiertes Salz | Iodsalz
    es: sal yodada | sal yodatada | sal iodada
    it: sale iodato
    nl: gejodeerd zout | jodiumzout | broodzout
    pt: sal iodado
    pl: sól jodowana
    short: Table salt with a trace of iodine added to protect the thyroid.
    more: The iodine goes in as potassium iodide or iodate, both made from mineral deposits.
  - id: curing-salt
    name: Curing salt
    origin: plant
    en: curing salt | nitrite salt | nitrite curing salt | pickling salt | Prague powder
    fr: sel nitrité | sel de salaison
    de: Pökelsalz | Nitritpökelsalz
    es: sal de cura | sal nitrificante | sal nitritada | sal curante
    it: sale nitritato | sale per salagione
    nl: pekelzout | nitrietzout | nitrietpekelzout | colorozozout
    pt: sal de cura | sal nitrificado
    pl: sól peklująca | sól peklowa | peklosól | mieszanka peklująca | sól peklująca azotynowa
    short: Salt mixed with a little sodium nitrite or nitrate.
    more: It is mineral itself, but its usual job is to keep ham and sausages pink, so read the rest of the list with care.
  - id: black-salt
    name: Black salt
    origin: plant
    all: kala namak
    en: black salt
    fr: sel noir
    de: Schwarzsalz
    es: sal negra
    it: sale nero
    nl: zwart zout
    pt: sal negro
    pl: czarna sól
    short: A kiln-fired South Asian rock salt that smells of sulphur.
    more: Vegan cooks use it to make tofu taste of egg, though there is no egg in it.
  - id: brine
    name: Brine
    origin: plant
    en: brine | salt water | salt solution | saline
    fr: saumure | eau salée
    de: Lake | Salzlake | Salzwasser | Salzlösung | Aufgussflüssigkeit
    es: salmuera | líquido de gobierno | líquido de cobertura
    it: salamoia | liquido di governo
    nl: pekel | pekelwater | opgiet | opgietvloeistof
    pt: salmoura | líquido de cobertura
    pl: solanka | solance | zalewa | zalewie
    short: Salt dissolved in water, used to pickle or pack food.
    more: It adds only salt, so what matters is the food that sits in it, be it olives or tuna.
  - id: sugar
    name: Sugar
    origin: plant
    en: sugar | sucrose | saccharose | cane sugar | beet sugar | caster sugar | castor sugar | granulated sugar | pearl sugar | nib sugar | liquid sugar | sugar syrup | evaporated cane juice | evaporated cane syrup | cane syrup | rock sugar | candy sugar
    fr: sucre | saccharose | sucre de canne | sucre de betterave | sucre semoule | sucre perlé | sucre candi | sirop de sucre
    de: Zucker | Saccharose | Rohrzucker | Rübenzucker | Kristallzucker | Hagelzucker | Kandiszucker | Kandis | Zuckersirup | Flüssigzucker | Raffinade | Rohrrohzucker | Streuzucker
    es: azúcar | azúcares | sacarosa | azúcar de caña | azúcar de remolacha | azúcar blanquilla | azúcar dorada
    it: zucchero | zuccheri | saccarosio | zucchero di canna | zucchero di barbabietola | zucchero semolato
    nl: suiker | sacharose | saccharose | sucrose | rietsuiker | bietsuiker | kristalsuiker | parelsuiker | kandij | kandijsuiker | suikerstroop | kandijstroop | kandijsiroop
    pt: açúcar | açúcares | sacarose | açúcar de cana | açúcar cristal | açúcar de beterraba
    pl: cukier | cukru | cukrem | cukry | cukrów | cukrze | cukrowy | sacharoza | cukier trzcinowy | cukier buraczany | cukry proste
    short: Sucrose, crystallised from the juice of sugar cane or sugar beet.
    more: Some cane refineries, mainly in the United States, filter it through bone char, which does not stay in the sugar; beet sugar and US certified organic sugar are made without it.
  - id: brown-sugar
    name: Brown sugar
    origin: plant
    all: demerara | muscovado | mascobado
    en: brown sugar | raw cane sugar | turbinado
    fr: sucre roux | sucre brun | cassonade | vergeoise | sucre complet
    de: brauner Zucker | Rohrohrzucker | Vollrohrzucker | Rohzucker | Farinzucker | Kandisfarin
    es: azúcar moreno | azúcar morena | azúcar mascabado | azúcar mascabo | azúcar rubia
    it: zucchero bruno | zucchero grezzo
    nl: bruine suiker | basterdsuiker | ruwe rietsuiker | oersuiker
    pt: açúcar mascavado | açúcar mascavo | açúcar amarelo
    pl: cukier brązowy | brązowy cukier
    short: Sugar that keeps some of its molasses, or has had some mixed back in.
    more: The more molasses it holds, the darker, damper and more like liquorice it is.
  - id: jaggery
    name: Jaggery and panela
    origin: plant
    all: panela | rapadura
    en: jaggery | gur | sucanat
    fr: jaggery
    de: Jaggery
    es: piloncillo | chancaca | papelón
    it: jaggery
    nl: jaggery | goela djawa | oerzoet
    pt: jaggery
    pl: jaggery
    short: Cane or palm juice boiled down and set in blocks without refining.
    more: It is the everyday whole sugar of South Asia and Latin America, and never passes through a refinery's filters.
  - id: palm-sugar
    name: Palm and coconut sugar
    origin: plant
    all: gula jawa | gula djawa | gula melaka
    en: palm sugar | coconut sugar | coconut blossom sugar | coconut palm sugar
    fr: sucre de palme | sucre de coco | sucre de fleur de coco
    de: Palmzucker | Kokosblütenzucker | Kokoszucker
    es: azúcar de palma | azúcar de coco | azúcar de flor de coco | miel de palma | miel de coco
    it: zucchero di palma | zucchero di cocco | zucchero di fiori di cocco
    nl: palmsuiker | kokosbloesemsuiker | kokossuiker
    pt: açúcar de palma | açúcar de coco | mel de palma | mel de coco
    pl: cukier palmowy | cukier kokosowy
    short: Sugar boiled down from the sap of palm flowers.
    more: Tappers cut the flower stalk and collect what drips out, which cooks to a toffee-like taste.
  - id: icing-sugar
    name: Icing sugar
    origin: plant
    en: icing sugar | powdered sugar | confectioners sugar | confectioner's sugar
    fr: sucre glace | sucre impalpable
    de: Puderzucker | Staubzucker
    es: azúcar glas | azúcar glasé | azúcar glass | azúcar impalpable | azúcar lustre | azúcar flor
    it: zucchero a velo
    nl: poedersuiker | bloemsuiker
    pt: açúcar de confeiteiro | açúcar em pó | açúcar impalpável
    pl: cukier puder | cukru pudru
    short: White sugar milled to a fine dust.
    more: A little starch or calcium phosphate is usually blended in to stop it caking.
  - id: invert-sugar
    name: Invert sugar
    origin: plant
    en: invert sugar | inverted sugar | invert syrup | invert sugar syrup | golden syrup | refiners syrup | invert cane syrup
    fr: sucre inverti | sirop de sucre inverti
    de: Invertzucker | Invertzuckersirup | Invertzuckercreme | Invertsirup
    es: azúcar invertido | azúcar invertida
    it: zucchero invertito
    nl: invertsuiker | invertsuikerstroop | invertsuikersiroop | geïnverteerde suiker
    pt: açúcar invertido
    pl: cukier inwertowany | cukru inwertowanego | syrop inwertowany
    short: Sugar that has been split into glucose and fructose with acid or a yeast enzyme.
    more: It resists crystallising and keeps cakes soft, and although it looks like honey no bees are involved.
  - id: caramelised-sugar
    name: Caramelised sugar
    origin: plant
    en: caramelised sugar | caramelized sugar | burnt sugar | caramelised sugar syrup | caramel sugar syrup
    fr: sucre caramélisé | caramel aromatique | sucre brûlé | sirop de sucre caramélisé
    de: karamellisierter Zucker | Karamellzucker | Karamelzucker | Karamellzuckersirup | Karamellsirup | Caramelzucker
    es: azúcar caramelizado | azúcar quemado | caramelo líquido | caramelo natural
    it: zucchero caramellato | zucchero caramellizzato | zucchero bruciato
    nl: gekarameliseerde suiker | gebrande suiker | karamelsuikerstroop | karamelstroop | karamelsuiker
    pt: açúcar caramelizado | açúcar queimado
    pl: cukier karmelizowany | cukier palony | syrop karmelowy | cukier skarmelizowany
    short: Sugar heated on its own until it turns brown and slightly bitter.
    more: Unlike caramel sweets and sauces, it is made with no butter or cream.
  - id: vanilla-sugar
    name: Vanilla sugar
    origin: plant
    en: vanilla sugar | vanillin sugar
    fr: sucre vanillé | sucre vanilliné
    de: Vanillezucker | Vanillinzucker
    es: azúcar avainillado | azúcar vainillado
    it: zucchero vanigliato | zucchero vanillinato
    nl: vanillesuiker | vanillinesuiker
    pt: açúcar baunilhado
    pl: cukier waniliowy | cukier wanilinowy
    short: Sugar scented with vanilla pods or vanillin.
    more: Continental bakers use sachets of it where British recipes call for vanilla extract.
  - id: glucose
    name: Glucose
    origin: plant
    en: glucose | liquid glucose | glucose syrup | glucose solids | corn syrup | corn syrup solids | starch syrup | mizuame
    fr: glucose | sirop de glucose
    de: Glukose | Glucose | Glukosesirup | Glucosesirup | Stärkesirup | Glykose
    es: glucosa | jarabe de glucosa | jarabe de maíz | miel de maíz | miel Karo
    it: glucosio | sciroppo di glucosio
    nl: glucose | glucosestroop | glucosesiroop | glukose
    pt: glucose | glicose | xarope de glicose | xarope de glucose | mel de milho
    pl: glukoza | glukozowy | syrop glukozowy | syrop skrobiowy
    short: A simple sugar made by breaking down maize, wheat or potato starch.
    more: As a syrup it stops sweets going grainy and gives them their chew.
  - id: dextrose
    name: Dextrose
    origin: plant
    en: dextrose | grape sugar | corn sugar
    fr: dextrose | sucre de raisin
    de: Dextrose | Traubenzucker
    es: dextrosa | azúcar de uva
    it: destrosio | zucchero d'uva
    nl: dextrose | druivensuiker
    pt: dextrose
    pl: dekstroza | cukier gronowy
    short: Glucose in dry crystals, made from starch.
    more: It is less sweet than table sugar, browns readily and feeds yeast and other ferments.
  - id: fructose
    name: Fructose
    origin: plant
    en: fructose | fruit sugar | levulose
    fr: fructose | lévulose | sucre de fruits | sirop de maïs à haute teneur en fructose
    de: Fruktose | Fructose | Fruchtzucker | Fruchtsüße | Traubensüße | Apfelsüße
    es: fructosa | fructuosa | levulosa
    it: fruttosio
    nl: fructose | vruchtensuiker | fruitsuiker | fructosestroop | fructosesiroop
    pt: frutose | fructose
    pl: fruktoza | fruktozowy | cukier owocowy
    short: The very sweet sugar of fruit, made commercially from starch or sucrose.
    more: Honey is rich in it, but the fructose on a label is refined from maize, wheat, beet or fruit juice.
  - id: glucose-fructose-syrup
    name: Glucose-fructose syrup
    origin: plant
    en: glucose-fructose syrup | fructose-glucose syrup | glucose-fructose | high fructose corn syrup | high fructose syrup | HFCS | isoglucose
    fr: sirop de glucose-fructose | sirop de fructose-glucose | glucose-fructose | isoglucose
    de: Glukose-Fruktose-Sirup | Fruktose-Glukose-Sirup | Glucose-Fructose-Sirup | Fructose-Glucose-Sirup | Isoglukose
    es: jarabe de glucosa y fructosa | jarabe de fructosa y glucosa | jarabe de glucosa-fructosa | jarabe de maíz de alta fructosa | jarabe de alta fructosa | JMAF | isoglucosa
    it: sciroppo di glucosio-fruttosio | sciroppo di fruttosio-glucosio | isoglucosio
    nl: glucose-fructosestroop | fructose-glucosestroop | glucose-fructosesiroop | fructose-glucosesiroop
    pt: xarope de glucose-frutose | xarope de glicose-frutose | xarope de glicose e frutose | xarope de glucose e frutose
    pl: syrop glukozowo-fruktozowy | syrop fruktozowo-glukozowy | izoglukoza
    short: Starch syrup in which part of the glucose has been turned into sweeter fructose.
    more: The enzymes that do the work come from bacteria and moulds, and the starch from maize or wheat.
  - id: maltose
    name: Maltose
    origin: plant
    en: maltose | malt sugar | high maltose corn syrup
    fr: maltose
    de: Maltose | Malzzucker
    es: maltosa
    it: maltosio
    nl: maltose | moutsuiker
    pt: maltose
    pl: maltoza | maltozowy
    short: A mild sugar that forms when starch is broken down, as in malting barley.
    more: The name is close to lactose, but it has no link with milk.
  - id: maltodextrin
    name: Maltodextrin
    origin: plant
    en: maltodextrin
    fr: maltodextrine
    de: Maltodextrin
    es: maltodextrina
    it: maltodestrina
    nl: maltodextrine
    pt: maltodextrina
    pl: maltodekstryna
    short: A bland white powder made by partly breaking down starch.
    more: It bulks out seasonings and drink powders, and starts as maize, wheat, potato or tapioca.
  - id: dextrin
    name: Dextrin
    origin: plant
    en: dextrin | resistant dextrin
    fr: dextrine
    de: Dextrin
    es: dextrina
    it: destrina
    nl: dextrine
    pt: dextrina
    pl: dekstryna
    short: Starch that has been roasted dry until it dissolves in water.
    more: It keeps coatings on chips crisp and acts as an edible glue on sweets and nuts.
  - id: molasses
    name: Molasses
    origin: plant
    en: molasses | treacle | black treacle | blackstrap molasses | blackstrap
    fr: mélasse
    de: Melasse | Zuckerrübensirup | Rübenkraut
    es: melaza | miel de caña | miel de panela | miel de chancaca | miel de piloncillo
    it: melassa
    nl: melasse | keukenstroop
    pt: melaço | melado | mel de cana | mel de engenho
    pl: melasa
    short: The dark syrup left when sugar has been crystallised out of cane or beet juice.
    more: Spanish and Portuguese labels may call it cane honey, but it owes nothing to bees.
  - id: trehalose
    name: Trehalose
    origin: plant
    en: trehalose
    fr: tréhalose
    de: Trehalose
    es: trehalosa
    it: trealosio
    nl: trehalose
    pt: trealose
    pl: trehaloza
    short: A mildly sweet sugar made from starch with microbial enzymes.
    more: Mushrooms and insects both hold it naturally, but neither is the source of the food ingredient.
  - id: isomaltulose
    name: Isomaltulose
    origin: plant
    all: Palatinose
    en: isomaltulose
    fr: isomaltulose
    de: Isomaltulose
    es: isomaltulosa
    it: isomaltulosio
    nl: isomaltulose
    pt: isomaltulose
    pl: izomaltuloza
    short: A slowly digested sugar made by rearranging beet sucrose.
    more: A bacterial enzyme makes the change, and sports drinks are its main use.
  - id: allulose
    name: Allulose
    origin: plant
    en: allulose | psicose
    fr: allulose
    de: Allulose
    es: alulosa
    it: allulosio
    nl: allulose
    pt: alulose
    pl: alluloza
    short: A rare sugar with very few calories, made from fructose.
    more: It browns and dissolves like sugar, and usually starts as maize starch.
  - id: xylose
    name: Xylose
    origin: plant
    en: xylose | d-xylose | wood sugar | arabinose
    fr: xylose | arabinose
    de: Xylose | Arabinose
    es: xilosa | arabinosa
    it: xilosio | arabinosio
    nl: xylose
    pt: xilose
    pl: ksyloza
    short: A sugar released from wood, straw or maize cobs.
    more: It browns very quickly, so it is used to give roasted colour and taste.
  - id: ribose
    name: Ribose
    origin: plant
    en: ribose | d-ribose
    fr: ribose
    de: Ribose
    es: ribosa
    it: ribosio
    nl: ribose
    pt: ribose
    pl: ryboza
    short: A five-carbon sugar made by fermenting glucose with bacteria.
    more: Energy drinks and sports powders list it as D-ribose.
  - id: tagatose
    name: Tagatose
    origin: either
    vegetarian: yes
    sources: any
    en: tagatose | d-tagatose
    fr: tagatose
    de: Tagatose
    es: tagatosa
    it: tagatosio
    nl: tagatose
    pt: tagatose
    pl: tagatoza
    short: A low-calorie sugar made from milk sugar or from fructose.
    more: The older process starts with lactose from whey, and newer ones with maize or beet. The label seldom says which, so ask the maker.
  - id: inulin
    name: Inulin
    origin: plant
    en: inulin
    fr: inuline
    de: Inulin
    es: inulina
    it: inulina
    nl: inuline
    pt: inulina
    pl: inulina
    short: A soluble fibre extracted from chicory root or agave.
    more: It gives low-fat foods a creamy feel without any dairy.
  - id: oligofructose
    name: Oligofructose
    origin: plant
    all: FOS
    en: oligofructose | fructo-oligosaccharide | fructan
    fr: oligofructose | fructo-oligosaccharide | fructane
    de: Oligofruktose | Oligofructose | Fructo-Oligosaccharide | Frukto-Oligosaccharide
    es: oligofructosa | fructooligosacárido
    it: oligofruttosio | frutto-oligosaccaridi
    nl: oligofructose | fructo-oligosachariden | fructo-oligosacchariden
    pt: oligofrutose | fruto-oligossacarídeo | fruto-oligossacárido
    pl: oligofruktoza | fruktooligosacharydy
    short: A slightly sweet fibre made from chicory inulin or from sugar.
    more: It replaces some of the sugar in cereal bars and feeds bacteria in the gut.
  - id: isomalto-oligosaccharide
    name: Isomalto-oligosaccharide
    origin: plant
    en: isomalto-oligosaccharide | IMO
    fr: isomalto-oligosaccharide
    de: Isomalto-Oligosaccharid
    es: isomalto-oligosacárido
    it: isomalto-oligosaccaride
    nl: isomalto-oligosacharide
    pt: isomalto-oligossacarídeo
    pl: izomaltooligosacharydy
    short: A sticky, partly digestible syrup made from starch.
    more: It holds protein bars together, and is usually made from tapioca or maize.
  - id: vinegar
    name: Vinegar
    origin: plant
    en: vinegar | spirit vinegar | distilled vinegar | white vinegar | malt vinegar | rice vinegar | buffered vinegar
    fr: vinaigre | vinaigre d'alcool | vinaigre de riz | vinaigre de malt
    de: Essig | Branntweinessig | Weingeistessig | Tafelessig | Essigessenz | Reisessig | Malzessig | Säureessig
    es: vinagre | vinagre de alcohol | vinagre de arroz
    it: aceto | aceti | aceto di alcol | aceto di alcool | aceto di riso
    nl: azijn | natuurazijn | alcoholazijn | rijstazijn | tafelazijn | moutazijn
    pt: vinagre | vinagre de álcool | vinagre de arroz
    pl: ocet | octu | octem | occie | ocet spirytusowy | ocet ryżowy | octu spirytusowego | zalewa octowa | zalewie octowej
    short: A sour liquid made by letting bacteria turn alcohol into acetic acid.
    more: The alcohol comes from grain, sugar beet or fruit, and the bacteria need only air to do their work.
  - id: wine-vinegar
    name: Wine vinegar
    origin: plant
    en: wine vinegar | sherry vinegar | champagne vinegar | white wine vinegar | red wine vinegar
    fr: vinaigre de vin | vinaigre de vin blanc | vinaigre de vin rouge | vinaigre de Xérès
    de: Weinessig | Weißweinessig | Rotweinessig | Sherryessig
    es: vinagre de vino | vinagre de vino blanco | vinagre de vino tinto | vinagre de Jerez
    it: aceto di vino | aceto di vino bianco | aceto di vino rosso | aceto di sherry
    nl: wijnazijn | wittewijnazijn | rodewijnazijn | sherryazijn
    pt: vinagre de vinho | vinagre de vinho branco | vinagre de vinho tinto
    pl: ocet winny | octu winnego | ocet z białego wina | ocet z czerwonego wina | octu z białego wina | ocet z wina białego | ocet z wina czerwonego
    short: Vinegar soured from red or white wine.
    more: It is a grape product, though the wine is now and then cleared with animal finings that only a vegan mark rules out.
  - id: cider-vinegar
    name: Cider vinegar
    origin: plant
    en: cider vinegar | apple cider vinegar | cyder vinegar | apple vinegar
    fr: vinaigre de cidre
    de: Apfelessig | Obstessig | Apfelweinessig
    es: vinagre de sidra | vinagre de manzana
    it: aceto di mele | aceto di sidro
    nl: appelazijn | ciderazijn | appelciderazijn
    pt: vinagre de sidra | vinagre de maçã
    pl: ocet jabłkowy | ocet cydrowy | ocet z cydru
    short: Vinegar made from fermented apple juice.
    more: The cloudy "mother" in unfiltered bottles is a mat of bacteria and cellulose.
  - id: balsamic-vinegar
    name: Balsamic vinegar
    origin: plant
    all: balsamico | aceto balsamico | aceto balsamico di Modena
    en: balsamic vinegar | balsamic | balsamic vinegar of Modena
    fr: vinaigre balsamique | balsamique | vinaigre balsamique de Modène | crème de balsamique | crème balsamique | crème de vinaigre balsamique | condiment balsamique
    de: Balsamessig | Balsamicoessig | Balsamicocreme | Condimento bianco | Condimento balsamico
    es: vinagre balsámico | vinagre de Módena | crema de vinagre balsámico | crema balsámica | reducción de vinagre balsámico
    it: aceto balsamico | crema di aceto balsamico | condimento balsamico
    nl: balsamicoazijn | balsamicocrème
    pt: vinagre balsâmico | creme balsâmico
    pl: ocet balsamiczny
    short: A dark, sweet vinegar made from cooked grape must and wine vinegar.
    more: Its colour comes from the must, from years in wood or from added caramel colour.
  - id: alcohol
    name: Alcohol
    origin: plant
    number: E1510
    en: alcohol | ethanol | ethyl alcohol | grain alcohol | neutral spirit | rectified spirit
    fr: alcool | éthanol | alcool éthylique
    de: Alkohol | Ethanol | Ethylalkohol | Äthylalkohol | Weingeist | Trinkalkohol | Agraralkohol
    es: alcohol | etanol | alcohol etílico
    it: alcol | alcool | etanolo | alcol etilico | alcool etilico
    nl: alcohol | ethanol | ethylalcohol
    pt: álcool | etanol | álcool etílico
    pl: alkohol | etanol | alkohol etylowy | spirytus
    short: Ethanol, distilled from fermented grain, potatoes or sugar.
    more: In food it carries flavourings and keeps mould off packaged bread and cakes.
  - id: baking-powder
    name: Baking powder
    origin: plant
    en: baking powder | chemical yeast
    fr: levure chimique | poudre à lever | poudres à lever | poudre levante | poudre à pâte
    de: Backpulver | Weinsteinbackpulver
    es: levadura química | polvo de hornear | polvo para hornear | polvos de hornear
    it: lievito chimico | polvere lievitante | lievito per dolci | polveri da forno | polvere da forno
    nl: bakpoeder
    pt: fermento | fermento químico | fermento em pó | levedura química
    pl: proszek do pieczenia
    short: A mix of bicarbonate of soda, a dry acid and starch that makes cakes rise.
    more: The acid is a mineral phosphate or cream of tartar, which despite its name comes from grapes.
  - id: sourdough
    name: Sourdough
    origin: plant
    en: sourdough | sourdough starter | sourdough culture | leaven | levain
    fr: levain | levain panaire
    de: Sauerteig | Natursauerteig | Backferment | Anstellgut | Sauerteigstarter
    es: masa madre
    it: lievito madre | pasta madre | lievito naturale | pasta acida
    nl: zuurdesem | desem | zuurdeeg
    pt: massa mãe | massa madre | fermento natural | massa azeda
    pl: zakwas | zakwasie | kwas chlebowy | zakwas chlebowy
    short: Flour and water left to ferment with wild yeasts and bacteria.
    more: Its lactic acid bacteria live on the flour, so no milk is needed to keep it going.
  - id: caffeine
    name: Caffeine
    origin: plant
    en: caffeine
    fr: caféine
    de: Koffein | Coffein
    es: cafeína
    it: caffeina
    nl: cafeïne | coffeïne
    pt: cafeína
    pl: kofeina
    short: The stimulant of coffee and tea, added to colas and energy drinks.
    more: It is either recovered when coffee is decaffeinated or made synthetically.
  - id: quinine
    name: Quinine
    origin: plant
    en: quinine | quinine hydrochloride | quinine sulphate
    fr: quinine | chlorhydrate de quinine
    de: Chinin
    es: quinina | clorhidrato de quinina
    it: chinino | chinina | cloridrato di chinino
    nl: kinine
    pt: quinino | quinina
    pl: chinina
    short: The bitter substance in tonic water, taken from cinchona bark.
    more: It was long the main treatment for malaria, and it makes drinks glow blue under ultraviolet light.
  - id: smoke
    name: Smoke
    origin: plant
    en: smoke | wood smoke | hardwood smoke | hickory smoke | beechwood smoke | oak smoke | mesquite smoke | applewood smoke
    fr: fumée de bois | fumée de bois de hêtre | fumée de hêtre | fumage | fumée
    de: Rauch | Buchenholzrauch | Buchenrauch | Holzrauch | Tannenrauch
    es: humo | humo de madera | humo de haya
    it: fumo | fumo di legno | fumo di faggio | affumicatura
    nl: rook | houtrook | beukenhoutrook
    pt: fumo | fumaça | fumo de madeira
    pl: dym | dymu | dymem | dym wędzarniczy
    short: Smoke from smouldering wood, used to flavour and preserve.
    more: Beech, oak and hickory are the usual fuels, for tofu and paprika as much as for bacon.
  - id: smoke-flavouring
    name: Smoke flavouring
    origin: plant
    en: smoke flavouring | smoke flavoring | smoke flavour | smoke flavor | liquid smoke | smoke aroma | hickory smoke flavor | hickory smoke flavour | mesquite smoke flavor
    fr: arôme de fumée | arômes de fumée | arôme fumée | fumée liquide
    de: Raucharoma | Raucharomen | Flüssigrauch
    es: aroma de humo | aromas de humo | sabor humo | sabor a humo | humo líquido
    it: aroma di affumicatura | aromi di affumicatura | aromatizzante di affumicatura | aroma di fumo | aroma fumo
    nl: rookaroma
    pt: aroma de fumo | aroma de fumaça | fumaça líquida
    pl: aromat dymu wędzarniczego | aromat dymu | aromat wędzarniczy
    short: Wood smoke that has been condensed in water and cleaned of tar.
    more: It can make a food taste of bacon with nothing but wood behind it.
  - id: flavouring
    name: Flavouring
    origin: either
    sources: any
    en: flavouring | flavoring | flavour | flavor | flavoured | flavored | aroma | essence | flavouring substance | flavoring substance | flavouring preparation | flavouring agent | flavoring agent | flavourant
    fr: arôme | aromatisé | aromatisant | essence | goût | saveur | substance aromatisante | préparation aromatisante
    de: Aroma | Aromen | Aromastoff | Aromaextrakt | aromatisiert | Geschmack | Geschmacksstoff | Essenz
    es: aroma | aromatizante | aromatizado | saborizante | saborizado | sabor | sabores | esencia | sustancia aromatizante
    it: aroma | aromi | aromatizzante | aromatizzato | gusto | sapore | essenza
    nl: aroma | aroma's | aromastof | smaak | smaakstof | smaakstoffen | gearomatiseerd | essence
    pt: aroma | aromatizante | aromatizado | saborizante | flavorizante | sabor | sabores | essência
    pl: aromat | aromatyzowany | smak | smaku | smakowy | esencja | substancja aromatyzująca | substancje aromatyzujące | środek aromatyzujący
    short: A concentrated mix of taste and smell compounds whose recipe need not be declared.
    more: Most are plant or synthetic, but "natural" flavourings may also be made from milk, meat or seafood. It turns green when the label names a plant as its source; otherwise look for a vegan mark or ask the maker.
  - id: vanillin
    name: Vanillin
    origin: plant
    en: vanillin | ethyl vanillin
    fr: vanilline | éthylvanilline
    de: Vanillin | Ethylvanillin
    es: vainillina | vanillina | etilvainillina | etilvanillina
    it: vanillina | etilvanillina
    nl: vanilline | ethylvanilline
    pt: vanilina | etilvanilina
    pl: wanilina | etylowanilina
    short: The main scent compound of vanilla, usually made synthetically.
    more: It comes from petrochemicals, wood pulp or fermented rice bran, and not from beavers, as is sometimes claimed.
  - id: menthol
    name: Menthol
    origin: plant
    en: menthol
    fr: menthol
    de: Menthol
    es: mentol
    it: mentolo
    nl: menthol
    pt: mentol
    pl: mentol
    short: The compound that makes mint feel cold.
    more: It is crystallised from cornmint oil or synthesised, and used in gum and throat sweets.
  - id: aroma-compound
    name: Plant scent compounds
    origin: plant
    en: eucalyptol | anethole | limonene | citral | benzaldehyde | cinnamaldehyde | methyl salicylate | thymol
    fr: eucalyptol | anéthol | limonène | citral | benzaldéhyde | thymol
    de: Eukalyptol | Anethol | Limonen-Terpene | Citral | Benzaldehyd | Thymol
    es: eucaliptol | anetol | limoneno | citral | benzaldehído | timol
    it: eucaliptolo | anetolo | citrale | benzaldeide | timolo
    nl: eucalyptol | anethol | citral | benzaldehyde
    pt: eucaliptol | anetol | limoneno | citral | benzaldeído
    pl: eukaliptol | anetol | cytral | tymol
    short: Single named compounds behind scents such as aniseed, lemon, almond and eucalyptus.
    more: They are separated from essential oils or copied by chemical synthesis.
  - id: cultures
    name: Cultures
    origin: either
    all: Lactobacillus | Lactobacillus acidophilus | Lactobacillus bulgaricus | Lactobacillus delbrueckii | Lactobacillus delbrueckii subsp bulgaricus | Lactobacillus casei | Lactobacillus paracasei | Lactobacillus rhamnosus | Lactobacillus plantarum | Lactobacillus reuteri | Lactobacillus helveticus | Lacticaseibacillus | Lactiplantibacillus | Lactococcus | Lactococcus lactis | Leuconostoc | Streptococcus thermophilus | Bifidobacterium | Bifidobacterium lactis | Bifidobacterium animalis | Bifidobacterium bifidum | Bifidobacterium longum | Bacillus coagulans | Bacillus subtilis | Pediococcus | Propionibacterium | bifidus | acidophilus | bulgaricus | thermophilus | rhamnosus | paracasei | L acidophilus | L bulgaricus | L casei | L paracasei | L rhamnosus | L plantarum | S thermophilus | B lactis | B bifidum | L reuteri | L helveticus | L lactis | B animalis | B longum | B breve | B infantis | Lactobacillus rhamnosus GG
    en: culture | lactic culture | lactic acid culture | lactic acid bacteria | lactic acid starter culture | lactic ferment | starter culture | starter | live culture | active culture | live and active cultures | bacterial culture | bacteria | yogurt culture | yoghurt culture | live yogurt culture | kefir culture | ripening culture | probiotic | probiotic culture | ferment | cheese culture | yogurt ferments | kefir ferments
    fr: ferment | ferment lactique | ferments lactiques | ferments du yaourt | ferments de yaourt | ferments d'affinage | ferments de maturation | bactéries lactiques | culture lactique | cultures lactiques | culture bactérienne | cultures bactériennes | cultures | levains lactiques | probiotique | flore de surface | ferments du kéfir | ferments de kéfir | ferments lactiques du yaourt
    de: Kultur | Kulturen | Milchsäurebakterien | Milchsäurekulturen | Milchsäurebakterienkulturen | Starterkulturen | Joghurtkulturen | Kefirkulturen | Reifekulturen | Reifungskulturen | Säuerungskulturen | Bakterienkulturen | Bakterien | Säurewecker | Bifidobakterien | Jogurtkulturen | Käsereikulturen | Käsekulturen | Milchsäuerungskulturen
    es: fermento | fermento láctico | fermentos lácticos | fermentos del yogur | cultivo láctico | cultivos lácticos | cultivos | cultivos iniciadores | cultivo iniciador | bacterias lácticas | bacterias ácido lácticas | probiótico | bifidobacterias | fermento lácteo | fermentos lácteos | cultivo lácteo | cultivos lácteos | fermentos de kéfir
    it: fermenti | fermenti lattici | fermenti lattici vivi | fermenti dello yogurt | colture starter | colture batteriche | colture | batteri lattici | probiotici | bifidobatteri | fermenti di kefir | fermenti lattici dello yogurt
    nl: zuursel | cultuur | culturen | melkzuurbacteriën | melkzuurcultuur | melkzuurculturen | melkzuurfermenten | yoghurtcultuur | yoghurtculturen | yoghurtfermenten | startercultuur | starterculturen | fermenten | bacteriën | probiotica | kaasculturen | kefirculturen
    pt: fermento lático | fermentos láticos | fermento láctico | fermentos lácticos | cultura lática | culturas láticas | culturas lácticas | culturas | culturas de arranque | bactérias láticas | bactérias lácticas | probiótico | fermentos | fermento lácteo | fermentos lácteos | cultura láctea | culturas lácteas
    pl: kultury | kultury bakterii | kultury bakterii mlekowych | kultury bakterii fermentacji mlekowej | bakterie fermentacji mlekowej | bakterie kwasu mlekowego | bakterie mlekowe | kultury bakterii jogurtowych | bakterie jogurtowe | kultury jogurtowe | kultury starterowe | bakterie | bakterii | probiotyk | kultury kefirowe
    short: Live bacteria added to sour or ripen a food.
    more: The bacteria are not animals, but they are often grown on milk before they are added. Makers of plant yogurts use dairy-free ones, so look for the words vegan cultures or a vegan mark.
  - id: mould-culture
    name: Mould cultures
    origin: either
    vegetarian: yes
    all: Penicillium | Penicillium roqueforti | Penicillium candidum | Penicillium camemberti | Geotrichum | Geotrichum candidum
    en: mould culture | mold culture | mould | mold
    fr: moisissure | moisissures nobles
    de: Edelschimmel | Schimmelkulturen | Edelschimmelkulturen
    es: moho | mohos
    it: muffa | muffe
    nl: schimmelcultuur | schimmelculturen | schimmel
    pt: bolor | bolores
    pl: kultury pleśni | pleśń
    short: Edible moulds that form the rind or blue veins of a ripened food.
    more: They are fungi, but are sometimes raised on a medium that holds milk, and mostly go into cheese and salami. On a nut cheese, look for a vegan mark.
  - id: cultured-sugar
    name: Cultured sugar or flour
    origin: plant
    en: cultured dextrose | cultured sugar | cultured wheat flour | cultured wheat starch | cultured corn syrup | cultured corn starch
    fr: dextrose fermenté
    de: fermentierte Dextrose
    es: dextrosa cultivada | dextrosa fermentada
    it: destrosio fermentato
    nl: gefermenteerde dextrose
    pt: dextrose fermentada
    pl: fermentowana dekstroza
    short: Sugar or flour fermented with bacteria and dried, for use as a preservative.
    more: The acids formed hold back mould in bread, much as calcium propionate does.
  - id: gum-base
    name: Gum base
    origin: either
    en: gum base | chewing gum base
    fr: gomme base | gomme de base | base de gomme
    de: Kaumasse | Kaugummibase | Gummibase
    es: goma base | base de goma
    it: gomma base
    nl: gombasis | gom basis
    pt: goma base | base de goma
    pl: baza gumowa
    short: The insoluble part of chewing gum, a blend of polymers, resins and softeners.
    more: The polymers are synthetic or from tree latex, but the softeners can include stearates, glycerol or lanolin from animals. The recipe is not declared, so look for a vegan mark or ask the maker.
  - id: wax
    name: Wax
    origin: either
    sources: any
    en: wax | waxes | food grade wax
    fr: cire
    de: Wachs
    es: cera | ceras
    it: cera | cere
    nl: wax | waslaag
    pt: cera | ceras
    pl: wosk
    short: A thin water-repellent coat that makes fruit and sweets shine.
    more: It may be carnauba palm wax or paraffin, but also beeswax or shellac from insects. Look for its name or number, as E901 and E904 are the animal ones.
  - id: lye
    name: Lye
    origin: plant
    en: lye | lye water | pretzel lye | kansui
    fr: lessive de soude
    de: Lauge | Natronlauge | Brezellauge | Brezenlauge
    es: lejía de sosa
    it: liscivia
    nl: loog | natronloog
    pt: lixívia de soda
    pl: ług | ług sodowy
    short: A strong mineral alkali dissolved in water.
    more: A quick dip gives pretzels their brown crust, and a milder kind makes ramen noodles springy.
  - id: nigari
    name: Nigari
    origin: plant
    all: nigari
    en: nigari | bittern salts
    short: The magnesium-rich liquid left when salt is taken from sea water.
    more: It sets soya milk into tofu, doing the job that rennet does in cheese.
  - id: pectin-sugar
    name: Jam sugar
    origin: plant
    en: jam sugar | gelling sugar | preserving sugar
    fr: sucre gélifiant
    de: Gelierzucker
    es: azúcar gelificante
    it: zucchero gelificante
    nl: geleisuiker
    pt: açúcar gelificante
    pl: cukier żelujący
    short: Sugar blended with pectin and citric acid for making jam.
    more: The set comes from apple or citrus pectin and not from gelatine.
  - id: hydrolysed-vegetable-protein
    name: Hydrolysed vegetable protein
    origin: plant
    en: hydrolysed vegetable protein | hydrolyzed vegetable protein | hydrolysed plant protein | HVP | liquid aminos
    fr: protéines végétales hydrolysées | hydrolysat de protéines végétales
    de: Würze | Speisewürze | hydrolysiertes Pflanzeneiweiß | Pflanzeneiweißhydrolysat | Suppenwürze
    es: proteína vegetal hidrolizada
    it: proteine vegetali idrolizzate
    nl: gehydrolyseerd plantaardig eiwit
    pt: proteína vegetal hidrolisada
    pl: hydrolizat białka roślinnego | hydrolizowane białko roślinne
    short: Soya, maize or wheat protein broken down into savoury amino acids.
    more: It is what makes many stock cubes and crisps taste meaty when they hold no meat.
