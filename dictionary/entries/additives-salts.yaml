category: substance
entries:
  - id: e500
    name: Sodium carbonates
    origin: plant
    number: E500
    en: baking soda | bicarbonate of soda | sodium bicarbonate | bicarbonate | bicarb | bicarb soda | sodium hydrogen carbonate | sodium acid carbonate | sodium carbonate | sodium sesquicarbonate | soda ash
    fr: bicarbonate de sodium | bicarbonate de soude | bicarbonate | carbonate de sodium | carbonates de sodium | carbonate acide de sodium | hydrogénocarbonate de sodium | sesquicarbonate de sodium
    de: Natron | Speisenatron | Backnatron | Natriumcarbonat | Natriumkarbonat | Natriumhydrogencarbonat | Natriumbicarbonat
    es: bicarbonato de sodio | bicarbonato sódico | bicarbonato | carbonato de sodio | carbonatos de sodio | carbonato sódico | carbonato ácido de sodio | hidrogenocarbonato de sodio
    it: bicarbonato di sodio | bicarbonato | carbonato di sodio | carbonati di sodio | carbonato acido di sodio | idrogenocarbonato di sodio
    nl: natriumcarbonaat | natriumcarbonaten | natriumbicarbonaat | natriumwaterstofcarbonaat | zuiveringszout | baksoda
    pt: bicarbonato de sódio | bicarbonato | carbonato de sódio | carbonatos de sódio | hidrogenocarbonato de sódio | carbonato ácido de sódio
    pl: węglan sodu | węglany sodu | wodorowęglan sodu | soda oczyszczona
    short: Baking soda and its stronger relative, mineral salts that raise dough or reduce acidity.
    more: Baking soda gives off carbon dioxide on meeting an acid, while plain sodium carbonate makes ramen springy. Both are mined as trona or made from salt and limestone.

  - id: e503
    name: Ammonium carbonates
    origin: plant
    number: E503
    en: ammonium carbonate | ammonium bicarbonate | ammonium hydrogen carbonate | baker's ammonia | ammonium acid carbonate
    fr: carbonate d'ammonium | carbonates d'ammonium | bicarbonate d'ammonium | carbonate acide d'ammonium | hydrogénocarbonate d'ammonium
    de: Ammoniumcarbonat | Ammoniumhydrogencarbonat | Ammoniumbicarbonat | Hirschhornsalz
    es: carbonato de amonio | carbonatos de amonio | carbonato amónico | bicarbonato de amonio | bicarbonato amónico | carbonato ácido de amonio
    it: carbonato di ammonio | carbonati di ammonio | carbonato d'ammonio | carbonati d'ammonio | carbonato acido di ammonio | carbonato acido d'ammonio | bicarbonato di ammonio | bicarbonato d'ammonio
    nl: ammoniumcarbonaat | ammoniumcarbonaten | ammoniumbicarbonaat | ammoniumwaterstofcarbonaat | hertshoornzout
    pt: carbonato de amónio | carbonatos de amónio | bicarbonato de amónio | hidrogenocarbonato de amónio
    pl: węglan amonu | węglany amonu | wodorowęglan amonu | amoniak spożywczy
    short: A raising agent for crisp biscuits that turns wholly to gas in the oven.
    more: Its old name, hartshorn, recalls that it was once distilled from antlers. It is now made from synthetic ammonia and carbon dioxide.

  - id: e501
    name: Potassium carbonates
    origin: plant
    number: E501
    en: potassium carbonate | potassium bicarbonate | potassium hydrogen carbonate | potash
    fr: carbonate de potassium | carbonates de potassium | bicarbonate de potassium | carbonate acide de potassium
    de: Kaliumcarbonat | Kaliumhydrogencarbonat | Kaliumbicarbonat | Pottasche
    es: carbonato de potasio | carbonatos de potasio | carbonato potásico | bicarbonato de potasio | bicarbonato potásico | carbonato ácido de potasio
    it: carbonato di potassio | carbonati di potassio | bicarbonato di potassio | carbonato acido di potassio
    nl: kaliumcarbonaat | kaliumcarbonaten | kaliumbicarbonaat | kaliumwaterstofcarbonaat
    pt: carbonato de potássio | carbonatos de potássio | bicarbonato de potássio | hidrogenocarbonato de potássio
    pl: węglan potasu | węglany potasu | wodorowęglan potasu | potaż
    short: Mineral alkalis that darken cocoa and raise gingerbread.
    more: Once leached from wood ash, they are now made from mined potassium salts. The bicarbonate replaces baking soda in reduced-salt baking.

  - id: e450
    name: Diphosphates
    origin: plant
    number: E450
    otherNumbers: E450a
    en: diphosphate | disodium diphosphate | sodium acid pyrophosphate | disodium dihydrogen pyrophosphate | disodium dihydrogen diphosphate | disodium pyrophosphate | sodium pyrophosphate | tetrasodium pyrophosphate | tetrasodium diphosphate | tetrapotassium pyrophosphate | calcium acid pyrophosphate | sodium diphosphate | pyrophosphate | SAPP | tetrapotassium diphosphate | trisodium diphosphate | calcium dihydrogen diphosphate
    fr: diphosphate | diphosphates | diphosphate disodique | diphosphate de sodium | diphosphates de sodium | diphosphate tétrasodique | pyrophosphate acide de sodium | pyrophosphate de sodium | pyrophosphate disodique | pyrophosphate de sodium acide | pyrophosphate acide de soude | diphosphate tétrapotassique | diphosphate trisodique
    de: Diphosphat | Diphosphate | Dinatriumdiphosphat | Natriumdiphosphat | Tetranatriumdiphosphat | Dinatriumdihydrogendiphosphat | Natriumpyrophosphat | Tetranatriumpyrophosphat | Tetrakaliumdiphosphat | Trinatriumdiphosphat
    es: difosfato | difosfatos | difosfato disódico | difosfato de sodio | pirofosfato ácido de sodio | pirofosfato de sodio | pirofosfato disódico | pirofosfato tetrasódico | difosfato tetrasódico | difosfato tetrapotásico | difosfato trisódico | pirofosfato ácido de calcio
    it: difosfato | difosfati | difosfato disodico | difosfato di sodio | pirofosfato acido di sodio | pirofosfato di sodio | pirofosfato disodico | sodio pirofosfato | pirofosfato | difosfato tetrasodico | difosfato trisodico | pirofosfato tetrasodico
    nl: difosfaat | difosfaten | dinatriumdifosfaat | natriumdifosfaat | natriumpyrofosfaat | natriumzuurpyrofosfaat | tetranatriumdifosfaat | tetranatriumpyrofosfaat | tetrakaliumdifosfaat
    pt: difosfato | difosfatos | difosfato dissódico | pirofosfato ácido de sódio | pirofosfato de sódio | pirofosfato dissódico | pirofosfato tetrassódico | difosfato tetrassódico | pirofosfato | pirofosfato ácido de cálcio
    pl: difosforan | difosforany | difosforan disodowy | pirofosforan sodu | pirofosforan disodowy | dwufosforany | difosforan tetrasodowy | pirofosforan czterosodowy
    short: Mineral salts that supply the acid half of most baking powders.
    more: They also keep frozen chips from greying. They are made by heating phosphates refined from rock.

  - id: phosphates
    name: Phosphates
    origin: plant
    en: phosphate | phosphates
    fr: phosphate | phosphates
    de: Phosphat | Phosphate
    es: fosfato | fosfatos
    it: fosfato | fosfati
    nl: fosfaat | fosfaten
    pt: fosfato | fosfatos | monofosfato
    pl: fosforan | fosforany
    short: A general name for the mineral salts of phosphoric acid.
    more: They raise cakes, hold water and steady proteins, and are produced from mined rock. The one animal kind, bone phosphate, has its own name and the number E542.

  - id: e339
    name: Sodium phosphates
    origin: plant
    number: E339
    en: sodium phosphate | monosodium phosphate | disodium phosphate | trisodium phosphate | disodium hydrogen phosphate | sodium dihydrogen phosphate | sodium orthophosphate
    fr: phosphate de sodium | phosphates de sodium | phosphate disodique | phosphate monosodique | phosphate trisodique | orthophosphate de sodium
    de: Natriumphosphat | Dinatriumphosphat | Mononatriumphosphat | Trinatriumphosphat
    es: fosfato de sodio | fosfatos de sodio | fosfato sódico | fosfato disódico | fosfato monosódico | fosfato trisódico
    it: fosfato di sodio | fosfati di sodio | fosfato disodico | fosfato monosodico | fosfato trisodico
    nl: natriumfosfaat | natriumfosfaten | dinatriumfosfaat | mononatriumfosfaat | trinatriumfosfaat
    pt: fosfato de sódio | fosfatos de sódio | fosfato dissódico | fosfato monossódico | fosfato trissódico
    pl: fosforan sodu | fosforany sodu | fosforan disodowy | fosforan monosodowy | fosforan trisodowy
    short: Salts of phosphoric acid and soda that control acidity and keep sauces smooth.
    more: They help instant puddings thicken and quick pasta cook. The phosphorus is from rock, so any concern lies with the dairy they often accompany.

  - id: e340
    name: Potassium phosphates
    origin: plant
    number: E340
    en: potassium phosphate | dipotassium phosphate | monopotassium phosphate | tripotassium phosphate | dipotassium hydrogen phosphate | potassium dihydrogen phosphate
    fr: phosphate de potassium | phosphates de potassium | phosphate dipotassique | phosphate monopotassique | phosphate tripotassique | orthophosphates de potassium
    de: Kaliumphosphat | Dikaliumphosphat | Monokaliumphosphat | Dikaliumhydrogenphosphat | Trikaliumphosphat
    es: fosfato de potasio | fosfatos de potasio | fosfato potásico | fosfato dipotásico | fosfato monopotásico | fosfato tripotásico
    it: fosfato di potassio | fosfati di potassio | fosfato dipotassico | fosfato monopotassico | fosfato tripotassico
    nl: kaliumfosfaat | kaliumfosfaten | dikaliumfosfaat | monokaliumfosfaat | trikaliumfosfaat | kaliumorthofosfaten
    pt: fosfato de potássio | fosfatos de potássio | fosfato dipotássico | fosfato monopotássico | fosfato tripotássico
    pl: fosforan potasu | fosforany potasu | fosforan dipotasowy | fosforan monopotasowy | fosforan tripotasowy
    short: Mineral buffers that stop plant drinks and whiteners from curdling in coffee.
    more: They are what makes many oat drinks a "barista" edition. Both the potassium and the phosphate are mined.

  - id: e341
    name: Calcium phosphates
    origin: plant
    number: E341
    en: calcium phosphate | monocalcium phosphate | dicalcium phosphate | tricalcium phosphate | calcium hydrogen phosphate | calcium acid phosphate | calcium salts of orthophosphoric acid
    fr: phosphate de calcium | phosphates de calcium | phosphate tricalcique | phosphate monocalcique | phosphate dicalcique | orthophosphate de calcium | orthophosphate monocalcique
    de: Calciumphosphat | Kalziumphosphat | Tricalciumphosphat | Monocalciumphosphat | Dicalciumphosphat | Calciumorthophosphat
    es: fosfato de calcio | fosfatos de calcio | fosfato cálcico | fosfato tricálcico | fosfato monocálcico | fosfato dicálcico
    it: fosfato di calcio | fosfati di calcio | fosfato tricalcico | fosfato monocalcico | fosfato dicalcico | tricalcio fosfato
    nl: calciumfosfaat | calciumfosfaten | tricalciumfosfaat | monocalciumfosfaat | dicalciumfosfaat | calciumorthofosfaten
    pt: fosfato de cálcio | fosfatos de cálcio | fosfato tricálcico | fosfato monocálcico | fosfato dicálcico
    pl: fosforan wapnia | fosforany wapnia | fosforan triwapniowy | fosforan trójwapniowy | fosforan monowapniowy | fosforan diwapniowy
    short: Mineral salts that raise self-raising flour and add calcium to plant drinks.
    more: Bones are made of the same compound, but this additive is produced from lime and rock phosphate. The bone-derived version has its own number, E542.

  - id: e342
    name: Ammonium phosphates
    origin: plant
    number: E342
    en: ammonium phosphate | diammonium phosphate | monoammonium phosphate
    fr: phosphate d'ammonium | phosphate diammonique
    de: Ammoniumphosphat | Diammoniumphosphat
    es: fosfato de amonio | fosfato diamónico
    it: fosfato di ammonio
    nl: ammoniumfosfaat | diammoniumfosfaat
    pt: fosfato de amónio
    pl: fosforan amonu
    short: Mineral salts that feed yeast in bread, wine and cider.
    more: They supply the nitrogen that a fermentation needs. Synthetic ammonia and phosphate rock are the sources.

  - id: e343
    name: Magnesium phosphates
    origin: plant
    number: E343
    en: magnesium phosphate | dimagnesium phosphate | trimagnesium phosphate
    fr: phosphate de magnésium | phosphates de magnésium
    de: Magnesiumphosphat | Dimagnesiumphosphat
    es: fosfato de magnesio | fosfatos de magnesio
    it: fosfato di magnesio
    nl: magnesiumfosfaat | dimagnesiumfosfaat
    pt: fosfato de magnésio
    pl: fosforan magnezu
    short: White mineral powders that add magnesium and prevent caking.
    more: Meal-replacement shakes are a typical place to find them. They are made from magnesia and phosphoric acid.

  - id: e451
    name: Triphosphates
    origin: plant
    number: E451
    en: triphosphate | sodium tripolyphosphate | sodium triphosphate | pentasodium triphosphate | potassium tripolyphosphate | pentapotassium triphosphate | pentasodium tripolyphosphate
    fr: triphosphate | triphosphate pentasodique | tripolyphosphate de sodium | triphosphate de sodium | triphosphate pentapotassique
    de: Triphosphat | Pentanatriumtriphosphat | Natriumtripolyphosphat | Tripolyphosphat | Pentakaliumtriphosphat
    es: trifosfato | trifosfato pentasódico | tripolifosfato de sodio | trifosfato de sodio | tripolifosfato | tripolifosfato pentasódico | trifosfato de pentasodio
    it: trifosfato | trifosfati | tripolifosfato di sodio | trifosfato pentasodico
    nl: trifosfaat | trifosfaten | pentanatriumtrifosfaat | natriumtripolyfosfaat | pentakaliumtrifosfaat
    pt: trifosfato | tripolifosfato de sódio | trifosfato pentassódico | tripolifosfato de potássio | tripolifosfato
    pl: trifosforany | trójfosforany | trifosforan pentasodowy | tripolifosforan sodu
    short: Mineral salts that make protein foods hold on to water.
    more: They plump ham and frozen seafood and give instant noodles their chew. The salts come from rock whatever they are added to.

  - id: e452
    name: Polyphosphates
    origin: plant
    number: E452
    en: polyphosphate | sodium polyphosphate | sodium hexametaphosphate | sodium metaphosphate | potassium polyphosphate | calcium polyphosphate
    fr: polyphosphate | polyphosphate de sodium | polyphosphates de sodium | hexamétaphosphate de sodium | polyphosphate potassique
    de: Polyphosphat | Natriumpolyphosphat
    es: polifosfato | polifosfato de sodio | polifosfato sódico | hexametafosfato de sodio
    it: polifosfato | polifosfati | polifosfato di sodio | polifosfati di sodio
    nl: polyfosfaat | polyfosfaten | natriumpolyfosfaat
    pt: polifosfato | polifosfato de sódio | hexametafosfato de sódio
    pl: polifosforany | polifosforan sodu
    short: Long-chain mineral phosphates that bind calcium and other metals.
    more: They keep bottled teas clear and cheese spreads smooth. They are made by melting simpler rock-derived phosphates into a glass.

  - id: e456
    name: Potassium polyaspartate
    origin: plant
    number: E456
    en: potassium polyaspartate
    fr: polyaspartate de potassium
    de: Kaliumpolyaspartat
    es: poliaspartato de potasio
    it: poliaspartato di potassio
    nl: kaliumpolyaspartaat
    pt: poliaspartato de potássio
    pl: poliasparaginian potasu
    short: A man-made chain of aspartic acid that keeps tartrate crystals out of wine.
    more: The amino acid is produced with microbial enzymes and not from animal protein. Ask separately about the wine's finings.

  - id: e504
    name: Magnesium carbonate
    origin: plant
    number: E504
    en: magnesium carbonate | magnesium hydroxide carbonate
    fr: carbonate de magnésium | carbonates de magnésium
    de: Magnesiumcarbonat | Magnesiumkarbonat
    es: carbonato de magnesio | carbonatos de magnesio | carbonato magnésico
    it: carbonato di magnesio | carbonati di magnesio
    nl: magnesiumcarbonaat | magnesiumcarbonaten
    pt: carbonato de magnésio
    pl: węglan magnezu | węglany magnezu
    short: A light mineral powder that keeps table salt running freely.
    more: It is the same chalk that climbers rub on their hands. It is obtained from magnesite, dolomite or brine.

  - id: e507
    name: Hydrochloric acid
    origin: plant
    number: E507
    en: hydrochloric acid
    fr: acide chlorhydrique
    de: Salzsäure
    es: ácido clorhídrico
    it: acido cloridrico
    nl: zoutzuur
    pt: ácido clorídrico
    pl: kwas solny | kwas chlorowodorowy
    short: A strong mineral acid used to adjust acidity and to break down starch or protein.
    more: Stomachs make it too, but the industrial acid is produced from brine. Once neutralised it leaves only ordinary salt.

  - id: e508
    name: Potassium chloride
    origin: plant
    number: E508
    en: potassium chloride | potassium salt
    fr: chlorure de potassium
    de: Kaliumchlorid
    es: cloruro de potasio | cloruro potásico
    it: cloruro di potassio
    nl: kaliumchloride
    pt: cloreto de potássio
    pl: chlorek potasu | sól potasowa
    short: A mined salt that replaces part of the sodium in reduced-salt foods.
    more: It tastes salty with a bitter edge and also firms seaweed gels. It is dug from the beds of ancient seas.

  - id: e509
    name: Calcium chloride
    origin: plant
    number: E509
    en: calcium chloride
    fr: chlorure de calcium
    de: Calciumchlorid | Kalziumchlorid
    es: cloruro de calcio | cloruro cálcico
    it: cloruro di calcio
    nl: calciumchloride
    pt: cloreto de cálcio
    pl: chlorek wapnia
    short: A mineral salt that keeps tinned tomatoes and pickles firm.
    more: It sets tofu as well as helping cheese curd to form. It is made from limestone or drawn from natural brines.

  - id: e510
    name: Ammonium chloride
    origin: plant
    number: E510
    en: ammonium chloride | sal ammoniac | salmiak
    fr: chlorure d'ammonium
    de: Ammoniumchlorid | Salmiak | Salmiaksalz
    es: cloruro de amonio | cloruro amónico
    it: cloruro di ammonio | cloruro d'ammonio
    nl: ammoniumchloride | salmiak | salmiakzout
    pt: cloreto de amónio
    pl: chlorek amonu | salmiak
    short: The stinging mineral salt in Nordic and Dutch salty liquorice.
    more: It is made from ammonia and hydrochloric acid. With liquorice, look out for gelatine and a beeswax polish.

  - id: e511
    name: Magnesium chloride
    origin: plant
    number: E511
    all: nigari
    en: magnesium chloride
    fr: chlorure de magnésium
    de: Magnesiumchlorid
    es: cloruro de magnesio | cloruro magnésico
    it: cloruro di magnesio
    nl: magnesiumchloride
    pt: cloreto de magnésio
    pl: chlorek magnezu
    short: The bitter salt left when table salt is taken out of sea water, known in Japan as nigari.
    more: It curdles soya milk into tofu. It is a mineral and has nothing in common with the rennet used for cheese.

  - id: e512
    name: Stannous chloride
    origin: plant
    number: E512
    en: stannous chloride | tin chloride
    fr: chlorure d'étain | chlorure stanneux
    de: Zinn(II)-chlorid | Zinnchlorid
    es: cloruro de estaño | cloruro estannoso
    it: cloruro stannoso
    nl: tin(II)chloride | tinchloride
    pt: cloreto estanoso
    pl: chlorek cyny
    short: A salt of tin that keeps white asparagus pale in the jar.
    more: It mimics the effect that a bare tin can has on its contents. It is made by dissolving the metal in acid.

  - id: e513
    name: Sulphuric acid
    origin: plant
    number: E513
    en: sulphuric acid | sulfuric acid
    fr: acide sulfurique
    de: Schwefelsäure
    es: ácido sulfúrico
    it: acido solforico
    nl: zwavelzuur
    pt: ácido sulfúrico
    pl: kwas siarkowy
    short: A strong acid made from sulphur, used in tiny amounts to adjust acidity.
    more: Brewers and starch makers treat their water with it. Only harmless mineral sulphate remains in the food.

  - id: e514
    name: Sodium sulphate
    origin: plant
    number: E514
    en: sodium sulphate | sodium sulfate | sodium bisulfate | sodium acid sulfate | sodium hydrogen sulphate
    fr: sulfate de sodium | sulfates de sodium
    de: Natriumsulfat
    es: sulfato de sodio | sulfato sódico
    it: solfato di sodio
    nl: natriumsulfaat
    pt: sulfato de sódio
    pl: siarczan sodu
    short: A mineral, also called Glauber's salt, used to dilute powdered colours.
    more: Its acid form sours drinks without a fruity note. It is mined from salt lakes or recovered from chemical works.

  - id: e515
    name: Potassium sulphate
    origin: plant
    number: E515
    en: potassium sulphate | potassium sulfate
    fr: sulfate de potassium | sulfates de potassium
    de: Kaliumsulfat
    es: sulfato de potasio | sulfato potásico
    it: solfato di potassio
    nl: kaliumsulfaat
    pt: sulfato de potássio
    pl: siarczan potasu
    short: A mineral salt used in salt substitutes and brewing water.
    more: It is refined from potash deposits. Being a sulphate, it is not one of the sulphite allergens.

  - id: e516
    name: Calcium sulphate
    origin: plant
    number: E516
    en: calcium sulphate | calcium sulfate | gypsum
    fr: sulfate de calcium | gypse
    de: Calciumsulfat | Kalziumsulfat
    es: sulfato de calcio | sulfato cálcico
    it: solfato di calcio
    nl: calciumsulfaat
    pt: sulfato de cálcio
    pl: siarczan wapnia
    short: Purified gypsum, the traditional Chinese setting agent for tofu.
    more: It is quarried rock, and also conditions dough and brewing water. Tofu set with it is a good source of calcium for vegans.

  - id: e517
    name: Ammonium sulphate
    origin: plant
    number: E517
    en: ammonium sulphate | ammonium sulfate
    fr: sulfate d'ammonium
    de: Ammoniumsulfat
    es: sulfato de amonio | sulfato amónico
    it: solfato di ammonio
    nl: ammoniumsulfaat
    pt: sulfato de amónio
    pl: siarczan amonu
    short: A synthetic salt that nourishes yeast in factory bread.
    more: It helps dough rise at a predictable pace. It is made by combining two inorganic chemicals, ammonia and sulphuric acid.

  - id: e518
    name: Magnesium sulphate
    origin: plant
    number: E518
    en: magnesium sulphate | magnesium sulfate | Epsom salt
    fr: sulfate de magnésium
    de: Magnesiumsulfat
    es: sulfato de magnesio
    it: solfato di magnesio
    nl: magnesiumsulfaat
    pt: sulfato de magnésio
    pl: siarczan magnezu
    short: Epsom salt, added to bottled water and brewing liquor for taste.
    more: It can also curdle soya milk for tofu. It is mined or crystallised from mineral springs.

  - id: e519
    name: Copper sulphate
    origin: plant
    number: E519
    en: copper sulphate | copper sulfate | cupric sulphate | cupric sulfate
    fr: sulfate de cuivre | sulfate cuivrique
    de: Kupfersulfat
    es: sulfato de cobre | sulfato cúprico
    it: solfato di rame | solfato rameico
    nl: kopersulfaat
    pt: sulfato de cobre | sulfato cúprico
    pl: siarczan miedzi
    short: A blue mineral salt that supplies the trace of copper in formulas and meal replacements.
    more: Winemakers also use it to remove eggy smells. It is made from the metal and acid.

  - id: e520
    name: Aluminium sulphate
    origin: plant
    number: E520
    en: aluminium sulphate | aluminum sulfate
    fr: sulfate d'aluminium
    de: Aluminiumsulfat
    es: sulfato de aluminio
    it: solfato di alluminio
    nl: aluminiumsulfaat
    pt: sulfato de alumínio
    pl: siarczan glinu
    short: A firming salt made from bauxite, allowed in candied cherries.
    more: It is mineral. Its other food use is stabilising liquid egg white, which would be listed by name.

  - id: e521
    name: Sodium aluminium sulphate
    origin: plant
    number: E521
    en: sodium aluminium sulphate | sodium aluminum sulfate | aluminium sodium sulphate
    fr: sulfate d'aluminium sodique | sulfate d'aluminium et de sodium
    de: Aluminiumnatriumsulfat
    es: sulfato de aluminio y sodio | sulfato de sodio y aluminio
    it: solfato di alluminio e sodio
    nl: aluminiumnatriumsulfaat
    pt: sulfato de alumínio e sódio
    pl: siarczan glinowo-sodowy
    short: A mineral acid salt in American double-acting baking powders.
    more: It reacts only once the batter is hot. Powders sold as aluminium-free leave it out, but both kinds are vegan.

  - id: e522
    name: Alum
    origin: plant
    number: E522
    en: alum | potassium alum | aluminium potassium sulphate | potassium aluminum sulfate
    fr: alun | sulfate d'aluminium potassique
    de: Alaun | Aluminiumkaliumsulfat
    es: alumbre | sulfato de aluminio y potasio
    it: allume | solfato di alluminio e potassio
    nl: aluin | aluminiumkaliumsulfaat
    pt: alúmen | sulfato de alumínio e potássio
    pl: ałun | siarczan glinowo-potasowy
    short: An astringent mineral crystal traditionally used to crisp pickles.
    more: It also toughens glass noodles in China. It is refined from aluminium ores.

  - id: e523
    name: Ammonium alum
    origin: plant
    number: E523
    en: ammonium alum | aluminium ammonium sulphate | ammonium aluminum sulfate
    fr: sulfate d'aluminium ammonique
    de: Aluminiumammoniumsulfat
    es: sulfato de aluminio y amonio
    it: solfato di alluminio e ammonio
    nl: aluminiumammoniumsulfaat
    pt: sulfato de alumínio e amónio
    pl: siarczan glinowo-amonowy
    short: A type of alum that firms vegetables and fixes their colour.
    more: Japanese pickled aubergine owes its lasting purple to salts of this kind. It is an inorganic chemical.

  - id: e524
    name: Sodium hydroxide
    origin: plant
    number: E524
    en: sodium hydroxide | caustic soda | lye
    fr: hydroxyde de sodium | soude caustique
    de: Natriumhydroxid | Natronlauge | Brezellauge
    es: hidróxido de sodio | hidróxido sódico | sosa cáustica
    it: idrossido di sodio | soda caustica
    nl: natriumhydroxide | natronloog
    pt: hidróxido de sódio | soda cáustica
    pl: wodorotlenek sodu | ług sodowy
    short: Lye, the strong alkali that gives pretzels their brown skin and takes the bitterness from olives.
    more: It is made by passing electricity through salt water. In Bavarian pretzels, the thing to check for is lard.

  - id: e525
    name: Potassium hydroxide
    origin: plant
    number: E525
    en: potassium hydroxide
    fr: hydroxyde de potassium
    de: Kaliumhydroxid
    es: hidróxido de potasio | hidróxido potásico
    it: idrossido di potassio
    nl: kaliumhydroxide
    pt: hidróxido de potássio
    pl: wodorotlenek potasu
    short: A strong mineral alkali used to correct acidity and to treat cocoa.
    more: It is produced by electrolysis of potassium chloride. None of it stays caustic in the finished food.

  - id: e526
    name: Calcium hydroxide
    origin: plant
    number: E526
    en: calcium hydroxide | slaked lime | hydrated lime | pickling lime | trace of lime
    fr: hydroxyde de calcium | chaux éteinte
    de: Calciumhydroxid | Löschkalk | Kalkmilch
    es: hidróxido de calcio | hidróxido cálcico | cal apagada | cal
    it: idrossido di calcio | latte di calce
    nl: calciumhydroxide | gebluste kalk | kalkmelk
    pt: hidróxido de cálcio | cal hidratada
    pl: wodorotlenek wapnia
    short: Slaked lime, made by burning limestone and adding water.
    more: Maize is steeped in it to make tortilla dough, and it sets konjac noodles. This is the mineral sense of "lime" on a pack of corn chips.

  - id: e527
    name: Ammonium hydroxide
    origin: plant
    number: E527
    en: ammonium hydroxide
    fr: hydroxyde d'ammonium
    de: Ammoniumhydroxid
    es: hidróxido de amonio | hidróxido amónico
    it: idrossido di ammonio
    nl: ammoniumhydroxide
    pt: hidróxido de amónio
    pl: wodorotlenek amonu | woda amoniakalna
    short: Ammonia dissolved in water, used to make very dark cocoa.
    more: Most of it evaporates during processing. The ammonia is synthesised from nitrogen in the air.

  - id: e528
    name: Magnesium hydroxide
    origin: plant
    number: E528
    en: magnesium hydroxide | milk of magnesia
    fr: hydroxyde de magnésium | lait de magnésie
    de: Magnesiumhydroxid
    es: hidróxido de magnesio | leche de magnesia | hidróxido magnésico
    it: idrossido di magnesio
    nl: magnesiumhydroxide
    pt: hidróxido de magnésio | leite de magnésia
    pl: wodorotlenek magnezu
    short: A gentle mineral alkali that helps tinned peas stay green.
    more: Stirred into water it is "milk of magnesia", which is milky only in looks. It is precipitated from sea water.

  - id: e529
    name: Calcium oxide
    origin: plant
    number: E529
    en: calcium oxide | quicklime
    fr: oxyde de calcium | chaux vive
    de: Calciumoxid
    es: óxido de calcio | cal viva
    it: ossido di calcio
    nl: calciumoxide
    pt: óxido de cálcio
    pl: tlenek wapnia
    short: Quicklime, made by roasting limestone in a kiln.
    more: It purifies beet juice in sugar works and conditions dough. It turns to slaked lime on touching water, and is mineral throughout.

  - id: e530
    name: Magnesium oxide
    origin: plant
    number: E530
    en: magnesium oxide
    fr: oxyde de magnésium
    de: Magnesiumoxid
    es: óxido de magnesio
    it: ossido di magnesio
    nl: magnesiumoxide
    pt: óxido de magnésio
    pl: tlenek magnezu
    short: A white mineral powder that prevents caking and supplies magnesium.
    more: It is made by heating magnesite or an extract of sea water. "Marine magnesium" on a supplement means the latter and involves no sea creatures.

  - id: e534
    name: Iron tartrate
    origin: plant
    number: E534
    en: iron tartrate
    fr: tartrate de fer
    de: Eisentartrat
    es: tartrato de hierro
    it: tartrato di ferro
    nl: ijzertartraat
    pt: tartarato de ferro
    pl: winian żelaza
    short: An anti-caking agent for salt, made from iron chloride and a tartrate.
    more: It was introduced as an alternative to ferrocyanides. Nothing in it is animal, and only a trace is used.

  - id: e535
    name: Sodium ferrocyanide
    origin: plant
    number: E535
    en: sodium ferrocyanide | yellow prussiate of soda | sodium hexacyanoferrate
    fr: ferrocyanure de sodium
    de: Natriumferrocyanid | Natriumhexacyanoferrat
    es: ferrocianuro de sodio | ferrocianuro sódico
    it: ferrocianuro di sodio
    nl: natriumferrocyanide | natriumhexacyanoferraat
    pt: ferrocianeto de sódio
    pl: żelazocyjanek sodu
    short: A synthetic iron salt that stops table salt from clumping.
    more: The cyanide in it is bound too tightly to do harm at the few parts per million used. It is made from inorganic chemicals.

  - id: e536
    name: Potassium ferrocyanide
    origin: plant
    number: E536
    en: potassium ferrocyanide | potassium hexacyanoferrate
    fr: ferrocyanure de potassium
    de: Kaliumferrocyanid | Kaliumhexacyanoferrat | gelbes Blutlaugensalz
    es: ferrocianuro de potasio | ferrocianuro potásico
    it: ferrocianuro di potassio
    nl: kaliumferrocyanide | kaliumhexacyanoferraat
    pt: ferrocianeto de potássio
    pl: żelazocyjanek potasu
    short: A yellow anti-caking salt that changes how salt crystals grow.
    more: Long ago it was made by burning blood and horn with iron and potash. Modern production is wholly synthetic.

  - id: e538
    name: Calcium ferrocyanide
    origin: plant
    number: E538
    en: calcium ferrocyanide
    fr: ferrocyanure de calcium
    de: Calciumferrocyanid
    es: ferrocianuro de calcio
    it: ferrocianuro di calcio
    nl: calciumferrocyanide
    pt: ferrocianeto de cálcio
    pl: żelazocyjanek wapnia
    short: The rarest of three ferrocyanides allowed to keep salt free-flowing.
    more: It is prepared from lime, an iron salt and industrial cyanide. EU rules restrict it to salt and its substitutes.

  - id: e539
    name: Sodium thiosulphate
    origin: plant
    number: E539
    en: sodium thiosulphate | sodium thiosulfate
    fr: thiosulfate de sodium
    de: Natriumthiosulfat
    es: tiosulfato de sodio
    it: tiosolfato di sodio
    nl: natriumthiosulfaat
    pt: tiossulfato de sódio
    pl: tiosiarczan sodu
    short: A sulphur salt that keeps the iodine in iodised salt from escaping.
    more: It can also slow browning in cut potatoes. It is made from sodium sulphite and mineral sulphur.

  - id: e541
    name: Sodium aluminium phosphate
    origin: plant
    number: E541
    en: sodium aluminium phosphate | sodium aluminum phosphate | acidic sodium aluminium phosphate
    fr: phosphate d'aluminium sodique acide | phosphate d'aluminium et de sodium
    de: saures Natriumaluminiumphosphat | Natriumaluminiumphosphat
    es: fosfato ácido de sodio y aluminio | fosfato de aluminio y sodio | fosfato de sodio y aluminio
    it: fosfato acido di sodio e alluminio
    nl: natriumaluminiumfosfaat
    pt: fosfato de alumínio e sódio | fosfato ácido de alumínio e sódio
    pl: fosforan glinowo-sodowy
    short: A slow-acting mineral raising acid, common in American pancake and muffin mixes.
    more: It lets batter stand without going flat. It comes from ores, so look instead for buttermilk or egg in the mix.

  - id: e542
    name: Bone phosphate
    origin: animal
    kind: other
    number: E542
    en: bone phosphate | edible bone phosphate
    fr: phosphate d'os
    de: Knochenphosphat
    es: fosfato de huesos | fosfato de hueso
    it: fosfato d'ossa | fosfato di ossa | fosfato osseo
    nl: beenderfosfaat
    pt: fosfato de osso | fosfato de ossos
    pl: fosforan kostny
    short: A calcium phosphate powder made from steamed cattle or pig bones.
    more: It is a slaughterhouse product used against caking and as a mineral supplement. Its rock-derived equivalent, E341, is vegan.

  - id: e551
    name: Silicon dioxide
    origin: plant
    number: E551
    en: silicon dioxide | silica | amorphous silica | colloidal silicon dioxide
    fr: dioxyde de silicium | silice
    de: Siliciumdioxid | Siliziumdioxid | Kieselsäure
    es: dióxido de silicio | sílice
    it: biossido di silicio | diossido di silicio | silice
    nl: siliciumdioxide | kiezelzuur
    pt: dióxido de silício | sílica
    pl: dwutlenek krzemu | ditlenek krzemu | krzemionka
    short: A very fine form of the mineral in sand, used to keep powders dry and loose.
    more: Spice blends and instant drinks are its usual places. It is manufactured from quartz.

  - id: e550
    name: Sodium silicate
    origin: plant
    number: E550
    en: sodium silicate | sodium metasilicate
    fr: silicate de sodium
    de: Natriumsilicat | Natriumsilikat
    es: silicato de sodio
    it: silicato di sodio
    nl: natriumsilicaat
    pt: silicato de sódio
    pl: krzemian sodu
    short: Water glass, made by melting sand with soda.
    more: It helps to wash and peel vegetables for canning. Households once stored eggs in it, but it is a pure mineral.

  - id: e552
    name: Calcium silicate
    origin: plant
    number: E552
    en: calcium silicate
    fr: silicate de calcium
    de: Calciumsilicat | Calciumsilikat
    es: silicato de calcio | silicato cálcico
    it: silicato di calcio
    nl: calciumsilicaat
    pt: silicato de cálcio
    pl: krzemian wapnia
    short: An absorbent powder of lime and silica that prevents caking.
    more: It soaks up both oil and moisture in seasoning salts and baking powder. Both of its ingredients are quarried.

  - id: e553a
    name: Magnesium silicate
    origin: plant
    number: E553a
    otherNumbers: E553
    en: magnesium silicate | magnesium trisilicate
    fr: silicate de magnésium
    de: Magnesiumsilicat | Magnesiumsilikat
    es: silicato de magnesio | silicato magnésico
    it: silicato di magnesio
    nl: magnesiumsilicaat
    pt: silicato de magnésio
    pl: krzemian magnezu
    short: A manufactured relative of talc that stops powders and sweets from sticking.
    more: It is precipitated from water glass and a magnesium salt. The bare number 553 covers both this and talc, and both are mineral.

  - id: e553b
    name: Talc
    origin: plant
    number: E553b
    en: talc | talcum
    fr: talc
    de: Talkum | Talk
    es: talco
    it: talco
    nl: talk
    pt: talco
    pl: talk
    short: A soft mined mineral, dusted on chewing gum and used to polish rice.
    more: Food grades must be free of asbestos. It is ground rock and nothing more.

  - id: e554
    name: Sodium aluminosilicate
    origin: plant
    number: E554
    en: sodium aluminosilicate | sodium aluminium silicate | sodium silicoaluminate
    fr: silicate alumino-sodique | aluminosilicate de sodium
    de: Natriumaluminiumsilicat
    es: silicato de sodio y aluminio | silicoaluminato de sodio | aluminosilicato de sodio
    it: silicato di sodio e alluminio
    nl: natriumaluminiumsilicaat
    pt: silicato de alumínio e sódio | aluminossilicato de sódio
    pl: krzemian glinowo-sodowy | glinokrzemian sodu
    short: A synthetic mineral that keeps salt and drink powders flowing.
    more: It is made from silica and alumina. It often appears in coffee whiteners, where caseinate is the ingredient to look for.

  - id: e555
    name: Mica
    origin: plant
    number: E555
    en: mica | potassium aluminium silicate | potassium aluminum silicate | mica-based pearlescent pigment
    fr: mica | silicate alumino-potassique
    de: Glimmer | Kaliumaluminiumsilicat
    es: mica | silicato de potasio y aluminio
    it: mica | silicato di potassio e alluminio
    nl: mica | kaliumaluminiumsilicaat
    pt: mica | silicato de alumínio e potássio
    pl: mika | krzemian glinowo-potasowy
    short: A flaky mineral that gives edible glitter its pearly shine.
    more: The shimmer is not from fish scales or pearls. Pink and red lustres may be tinted with carmine, so read the colours listed with it.

  - id: e556
    name: Calcium aluminium silicate
    origin: plant
    number: E556
    en: calcium aluminium silicate | aluminum calcium silicate | calcium aluminosilicate
    fr: silicate alumino-calcique
    de: Calciumaluminiumsilicat
    es: silicato de calcio y aluminio
    it: silicato di calcio e alluminio
    nl: calciumaluminiumsilicaat
    pt: silicato de alumínio e cálcio
    pl: krzemian glinowo-wapniowy
    short: A clay-like anti-caking powder for salt and vanilla sugar.
    more: It is an inorganic mineral. The EU removed it in 2014 to cut the aluminium in diets.

  - id: e558
    name: Bentonite
    origin: plant
    number: E558
    en: bentonite
    fr: bentonite
    de: Bentonit
    es: bentonita
    it: bentonite
    nl: bentoniet
    pt: bentonite
    pl: bentonit
    short: A swelling clay formed from volcanic ash, used to clear wine and juice.
    more: It drags hazy protein to the bottom of the tank. It is the usual fining agent in wines sold as vegan.

  - id: e559
    name: Kaolin
    origin: plant
    number: E559
    en: kaolin | aluminium silicate | aluminum silicate
    fr: kaolin | silicate d'aluminium
    de: Kaolin | Aluminiumsilicat
    es: caolín | silicato de aluminio
    it: caolino | silicato di alluminio
    nl: kaolien | aluminiumsilicaat
    pt: caulino | caulim | silicato de alumínio
    pl: kaolin | krzemian glinu
    short: White china clay, used as a carrier and against caking.
    more: It is dug from weathered granite and washed. It no longer has EU approval as a food additive but is still listed elsewhere.

  - id: e560
    name: Potassium silicate
    origin: plant
    number: E560
    en: potassium silicate
    fr: silicate de potassium
    de: Kaliumsilicat
    es: silicato de potasio
    it: silicato di potassio
    nl: kaliumsilicaat
    pt: silicato de potássio
    pl: krzemian potasu
    short: A glassy mineral made by fusing sand with potash.
    more: Australia lists it as an anti-caking agent. It is scarcely used, and has no animal component.

  - id: e576
    name: Sodium gluconate
    origin: plant
    number: E576
    en: sodium gluconate
    fr: gluconate de sodium
    de: Natriumgluconat
    es: gluconato de sodio | gluconato sódico
    it: gluconato di sodio
    nl: natriumgluconaat
    pt: gluconato de sódio
    pl: glukonian sodu
    short: A salt of fermented glucose that binds metals and masks bitterness.
    more: It improves the taste of sweeteners and salt substitutes. Maize syrup is the usual starting point.

  - id: e577
    name: Potassium gluconate
    origin: plant
    number: E577
    en: potassium gluconate
    fr: gluconate de potassium
    de: Kaliumgluconat
    es: gluconato de potasio | gluconato potásico
    it: gluconato di potassio
    nl: kaliumgluconaat
    pt: gluconato de potássio
    pl: glukonian potasu
    short: A bland-tasting source of potassium for drinks and supplements.
    more: It also regulates acidity. Gluconic acid from plant sugar is neutralised with potash to make it.

  - id: e578
    name: Calcium gluconate
    origin: plant
    number: E578
    en: calcium gluconate | calcium lactate gluconate
    fr: gluconate de calcium
    de: Calciumgluconat
    es: gluconato de calcio | gluconato cálcico
    it: gluconato di calcio
    nl: calciumgluconaat
    pt: gluconato de cálcio
    pl: glukonian wapnia
    short: A nearly tasteless calcium salt that firms vegetables and fortifies clear drinks.
    more: It is made from limestone and fermented glucose. The blend called calcium lactate gluconate is dairy-free too.

  - id: e579
    name: Ferrous gluconate
    origin: plant
    number: E579
    en: ferrous gluconate | iron gluconate
    fr: gluconate ferreux | gluconate de fer
    de: Eisen-II-gluconat | Eisengluconat
    es: gluconato ferroso | gluconato de hierro
    it: gluconato ferroso | gluconato di ferro
    nl: ijzergluconaat | ijzer(II)gluconaat | ferrogluconaat
    pt: gluconato ferroso | gluconato de ferro
    pl: glukonian żelaza | glukonian żelazawy | glukonian żelaza (II)
    short: An iron salt that fixes the even black of tinned olives.
    more: It reacts with the fruit's own tannins, and no squid ink is involved. The iron is mineral and the gluconate comes from sugar.

  - id: e580
    name: Magnesium gluconate
    origin: plant
    number: E580
    en: magnesium gluconate
    fr: gluconate de magnésium
    de: Magnesiumgluconat
    es: gluconato de magnesio
    it: gluconato di magnesio
    nl: magnesiumgluconaat
    pt: gluconato de magnésio
    pl: glukonian magnezu
    short: A very soluble magnesium salt used as a nutrient and firming agent.
    more: It suits drinks because it is less bitter than Epsom salt. Mined magnesia and fermented glucose are its sources.

  - id: e585
    name: Ferrous lactate
    origin: plant
    number: E585
    en: ferrous lactate | iron lactate
    fr: lactate ferreux | lactate de fer
    de: Eisen-II-lactat | Eisenlactat
    es: lactato ferroso | lactato de hierro
    it: lattato ferroso
    nl: ijzerlactaat | ijzer(II)lactaat | ferrolactaat
    pt: lactato ferroso
    pl: mleczan żelaza | mleczan żelazawy
    short: An iron salt of lactic acid that darkens olives and fortifies foods.
    more: The acid is fermented from sugar and not from milk. The iron is from ore and not from blood.
