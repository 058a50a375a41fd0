category: substance
entries:
  - id: e415
    name: Xanthan gum
    origin: plant
    number: E415
    en: xanthan gum | xanthan | xantham gum
    fr: gomme xanthane | gomme de xanthane | xanthane
    de: Xanthan | Xanthangummi | Xanthan Gum
    es: goma xantana | goma xantan | goma de xantano | goma xántica | xantana
    it: gomma di xanthan | gomma xanthan | gomma di xantano | gomma xantana | xantano | xanthan
    nl: xanthaangom | xanthaan | xantaangom
    pt: goma xantana | xantana
    pl: guma ksantanowa | ksantan
    short: A thickener made by bacteria fermenting sugar.
    more: A pinch keeps dressings mixed and holds gluten-free bread together. The bacteria are normally fed on glucose from maize or wheat, and the gum is purified afterwards.

  - id: e412
    name: Guar gum
    origin: plant
    number: E412
    en: guar gum | guar | guar flour
    fr: gomme guar | gomme de guar | farine de guar | farine de graines de guar | guar
    de: Guarkernmehl | Guargummi | Guarmehl | Guar
    es: goma guar | goma de guar | guar
    it: gomma di guar | gomma guar | farina di semi di guar | guar
    nl: guargom | guarpitmeel | guarmeel | guar
    pt: goma guar | goma de guar | guar
    pl: guma guar | mączka guar | guar
    short: The ground inner seed of the guar bean, grown mainly in India and Pakistan.
    more: It thickens without heating and keeps ice crystals small. It is only milled bean, and is common in tinned coconut milk.

  - id: e410
    name: Locust bean gum
    origin: plant
    number: E410
    en: locust bean gum | carob bean gum | carob gum | carob seed flour | carobin | locust gum
    fr: farine de graines de caroube | gomme de caroube | gomme caroube | gomme de graines de caroube
    de: Johannisbrotkernmehl | Carubin | Johannisbrotgummi | Carobin
    es: goma garrofín | goma de garrofín | garrofín | goma de algarrobo | goma de algarroba | harina de semillas de algarroba
    it: farina di semi di carrube | farina di semi di carruba | gomma di carrube
    nl: johannesbroodpitmeel | johannesbroodpitgom | carobbegom
    pt: farinha de semente de alfarroba | farinha de sementes de alfarroba | goma de alfarroba | goma jataí | goma alfarroba
    pl: mączka chleba świętojańskiego | guma karobowa | mączka z nasion chleba świętojańskiego
    short: A thickener milled from the seeds of the carob tree.
    more: No insect is involved, since "locust bean" is just an old name for the carob pod. It gives body to ice cream and soft cheeses, vegan ones included.

  - id: e414
    name: Gum arabic
    origin: plant
    number: E414
    en: gum arabic | arabic gum | acacia gum | gum acacia | acacia fibre | acacia fiber
    fr: gomme arabique | gomme d'acacia | gomme acacia | fibre d'acacia
    de: Gummi arabicum | Akaziengummi | Akazienfaser
    es: goma arábiga | goma de acacia | goma acacia
    it: gomma arabica | gomma d'acacia | gomma di acacia
    nl: arabische gom | acaciagom
    pt: goma arábica | goma acácia | goma de acácia
    pl: guma arabska | guma akacjowa | gumy arabskiej
    short: The dried sap of acacia trees, gathered mostly in Sudan and Chad.
    more: It carries flavour oils in soft drinks and gives pastilles their chew. The sap is plant, but on shiny sweets check whether shellac or beeswax follows it in the list.

  - id: e440
    name: Pectin
    origin: plant
    number: E440
    otherNumbers: E440a | E440b
    en: pectin | pectins | amidated pectin | fruit pectin | citrus pectin
    fr: pectine | pectines | pectine amidée | pectine de fruits
    de: Pektin | Pektine | Pectin | amidiertes Pektin
    es: pectina | pectinas | pectina amidada
    it: pectina | pectine | pectina amidata
    nl: pectine | pectinen | pectines | geamideerde pectine
    pt: pectina | pectinas | pectina amidada
    pl: pektyna | pektyny | pektyna amidowana
    short: A gelling fibre extracted from citrus peel and apple pulp.
    more: It is what makes jam set. Fruit jellies made with it need no gelatine, though some recipes use both, so read on down the list.

  - id: e407
    name: Carrageenan
    origin: plant
    number: E407
    en: carrageenan | carrageenans | carrageenan gum | carageenan | carrageen | furcellaran
    fr: carraghénane | carraghénanes | carraghénine | carragénine | carraghénate
    de: Carrageen | Carrageenan | Karrageen
    es: carragenina | carragenano | carragenanos | carragenato | carragenan
    it: carragenina | carragenine | carragenano
    nl: carrageen | carragenen | carrageenan
    pt: carragenina | carragena | carragenana | goma carragena
    pl: karagen | karagenian | karagenina
    short: A gelling agent extracted from red seaweeds.
    more: It keeps cocoa suspended in drinks and sets jellies without gelatine. The seaweed is farmed chiefly in Indonesia and the Philippines, and nothing animal is used to refine it.

  - id: e407a
    name: Processed eucheuma seaweed
    origin: plant
    number: E407a
    en: processed eucheuma seaweed | semi-refined carrageenan
    fr: algues Eucheuma transformées | algue Euchema transformée
    de: verarbeitete Eucheuma-Algen | verarbeitete Euchema-Algen
    es: algas Eucheuma transformadas | alga Eucheuma procesada
    it: alghe Eucheuma trasformate | alga Eucheuma trasformata
    nl: verwerkt Eucheuma-wier
    pt: algas Eucheuma transformadas
    pl: przetworzone wodorosty morskie z gatunku Eucheuma | przetworzone wodorosty Eucheuma
    short: A less refined carrageenan that still holds the seaweed's own cellulose.
    more: The weed is simply cooked in alkali, washed and ground. It binds water in cooked ham as well as in meat-free slices, so the rest of the list matters more.

  - id: e406
    name: Agar
    origin: plant
    number: E406
    all: agar | agar-agar | kanten
    en: agar gum | china grass
    fr: gélose
    short: A firm-setting jelly boiled out of red seaweed.
    more: It is the best-known plant replacement for gelatine, and it stays set in a warm room. Japanese and South-East Asian desserts have used it for centuries.

  - id: e418
    name: Gellan gum
    origin: plant
    number: E418
    en: gellan gum | gellan
    fr: gomme gellane | gomme de gellane | gellane
    de: Gellan | Gellangummi
    es: goma gellan | goma gelana | goma gelán
    it: gomma di gellano | gomma gellano | gomma gellan | gellano
    nl: gellangom | gellan
    pt: goma gelana | goma gellan
    pl: guma gellan | guma gellanowa
    short: A gelling agent fermented from sugar by a bacterium first found on a pond plant.
    more: Tiny amounts stop the calcium in oat and almond drinks from sinking. It is grown in tanks on glucose and is a standard part of vegan recipes.

  - id: e400
    name: Alginic acid
    origin: plant
    number: E400
    en: alginic acid | alginate | algin
    fr: acide alginique | alginate
    de: Alginsäure | Alginat
    es: ácido algínico | alginato
    it: acido alginico | alginato | alginati
    nl: alginezuur | alginaat | alginaten
    pt: ácido algínico | alginato
    pl: kwas alginowy | alginian
    short: The gummy substance that makes brown seaweeds flexible.
    more: It is washed out of harvested kelp, and its salts, the alginates, thicken and gel foods. All of them are algal, whichever mineral is named with them.

  - id: e401
    name: Sodium alginate
    origin: plant
    number: E401
    en: sodium alginate
    fr: alginate de sodium
    de: Natriumalginat
    es: alginato de sodio | alginato sódico
    it: alginato di sodio
    nl: natriumalginaat
    pt: alginato de sódio
    pl: alginian sodu
    short: A seaweed thickener that sets into a gel on meeting calcium.
    more: That trick makes popping pearls and the pepper strips in stuffed olives. It is extracted from kelp; with olives, check the filling for anchovy.

  - id: e402
    name: Potassium alginate
    origin: plant
    number: E402
    en: potassium alginate
    fr: alginate de potassium
    de: Kaliumalginat
    es: alginato de potasio | alginato potásico
    it: alginato di potassio
    nl: kaliumalginaat
    pt: alginato de potássio
    pl: alginian potasu
    short: A kelp gum used where a recipe has to be low in sodium.
    more: It thickens puddings and glazes just as the sodium form does. Seaweed and a mineral alkali are its only raw materials.

  - id: e403
    name: Ammonium alginate
    origin: plant
    number: E403
    en: ammonium alginate
    fr: alginate d'ammonium
    de: Ammoniumalginat
    es: alginato de amonio | alginato amónico
    it: alginato di ammonio
    nl: ammoniumalginaat
    pt: alginato de amónio
    pl: alginian amonu
    short: Seaweed gum neutralised with ammonia, used in icings and sauces.
    more: The ammonia is made industrially from air and natural gas, so neither half is animal. It is one of the rarer alginates.

  - id: e404
    name: Calcium alginate
    origin: plant
    number: E404
    en: calcium alginate
    fr: alginate de calcium
    de: Calciumalginat
    es: alginato de calcio | alginato cálcico
    it: alginato di calcio
    nl: calciumalginaat
    pt: alginato de cálcio
    pl: alginian wapnia
    short: The insoluble gel that forms when seaweed gum meets calcium.
    more: It makes the edible skin of many vegan sausages in place of gut or collagen. Some meat sausages use it too, so it says nothing about the filling.

  - id: e405
    name: Propylene glycol alginate
    origin: plant
    number: E405
    en: propylene glycol alginate | propane-1,2-diol alginate
    fr: alginate de propylène glycol | alginate de propane-1,2-diol
    de: Propylenglycolalginat
    es: alginato de propilenglicol
    it: alginato di propan-1,2-diolo | alginato di glicole propilenico
    nl: propyleenglycolalginaat
    pt: alginato de propilenoglicol
    pl: alginian glikolu propylenowego
    short: A kelp gum altered with a petrochemical so that it works in acid foods.
    more: It steadies salad dressings and the head on beer. It holds nothing animal, although a beer may separately have been cleared with isinglass.

  - id: e408
    name: Baker's yeast glycan
    origin: plant
    number: E408
    en: baker's yeast glycan
    fr: glycane de levure de boulanger
    de: Backhefeglykan
    es: glicano de levadura
    it: glicano di lievito
    nl: bakkersgistglycaan
    pt: glicano de levedura
    pl: glikan drożdżowy
    short: The washed and dried cell walls of baker's yeast.
    more: It lends a creamy thickness to low-fat dressings. Yeast is a fungus, so this sits with the plant ingredients.

  - id: e409
    name: Arabinogalactan
    origin: plant
    number: E409
    en: arabinogalactan | larch gum
    fr: arabinogalactane
    de: Arabinogalactan | Lärchengummi
    es: arabinogalactano
    it: arabinogalattano
    nl: arabinogalactaan
    pt: arabinogalactana
    pl: arabinogalaktan
    short: A soluble fibre soaked out of larch wood.
    more: The "galact" in its name is the sugar galactose, which the tree makes without any milk. It is met mostly in American fibre supplements.

  - id: e411
    name: Oat gum
    origin: plant
    number: E411
    en: oat gum
    fr: gomme d'avoine
    de: Hafergummi
    es: goma de avena
    it: gomma di avena
    nl: havergom
    pt: goma de aveia
    pl: guma owsiana
    short: The sticky soluble fibre of oats, separated for use as a thickener.
    more: It is the beta-glucan that makes porridge gluey. It comes from the bran alone and is seldom listed by number now.

  - id: e413
    name: Tragacanth
    origin: plant
    number: E413
    en: tragacanth | gum tragacanth | tragacanth gum
    fr: gomme adragante | adragante
    de: Traganth | Tragant
    es: goma tragacanto | goma de tragacanto | tragacanto
    it: gomma adragante
    nl: tragant | tragacanth | tragantgom
    pt: goma adragante | goma tragacanto
    pl: tragakanta | guma tragakanta
    short: The dried sap of thorny milkvetch shrubs from Iran and Turkey.
    more: Cake decorators knead it into sugar paste so that flowers dry hard. The gum is plant, but such pastes may also hold egg white or gelatine.

  - id: e416
    name: Karaya gum
    origin: plant
    number: E416
    en: karaya gum | gum karaya | sterculia gum
    fr: gomme karaya
    de: Karayagummi | Karaya
    es: goma karaya
    it: gomma di karaya
    nl: karayagom
    pt: goma karaya | goma caraia
    pl: guma karaya
    short: A gum tapped from Sterculia trees in India and Africa.
    more: It swells greatly in cold water and smells faintly of vinegar. This tree sap serves as a cheaper stand-in for tragacanth in sauces and fillings.

  - id: e417
    name: Tara gum
    origin: plant
    number: E417
    all: Caesalpinia spinosa
    en: tara gum | tara
    fr: gomme tara | gomme de tara | tara
    de: Tarakernmehl
    es: goma tara | goma de tara
    it: gomma di tara | farina di semi di tara
    nl: taragom | tarapitmeel
    pt: goma tara | goma de tara
    pl: guma tara
    short: A thickener ground from the seeds of the Peruvian tara tree.
    more: It behaves somewhere between guar and locust bean gum and is popular in sorbets. Nothing but the seed goes into it.

  - id: e419
    name: Gum ghatti
    origin: plant
    number: E419
    en: gum ghatti | ghatti gum
    fr: gomme ghatti
    de: Ghattigummi
    es: goma ghatti
    it: gomma ghatti
    nl: ghattigom
    pt: goma ghatti
    pl: guma ghatti
    short: The hardened sap of the Indian axlewood tree.
    more: It emulsifies drinks and syrups much as gum arabic does. It is picked from the bark by hand, and the name has no link with ghee.

  - id: e423
    name: Modified gum arabic
    origin: plant
    number: E423
    en: octenyl succinic acid modified gum arabic | modified gum acacia | modified gum arabic
    fr: gomme arabique modifiée à l'acide octénylsuccinique
    de: octenylbernsteinsäuremodifiziertes Gummi arabicum
    es: goma arábiga modificada
    it: gomma arabica modificata
    nl: gemodificeerde arabische gom
    pt: goma arábica modificada
    pl: guma arabska modyfikowana
    short: Acacia gum treated with a synthetic acid so that it grips oil better.
    more: Less of it is needed than of the plain gum to carry flavours in drinks. Both the sap and the reagent are free of animal matter.

  - id: e424
    name: Curdlan
    origin: plant
    number: E424
    en: curdlan | curdlan gum
    fr: curdlane
    de: Curdlan
    es: curdlano
    it: curdlano
    nl: curdlan
    pt: curdlana
    pl: kurdlan
    short: A bacterial gum that sets firmly when heated.
    more: It is named for the way it curdles, and contains no curd. Fermented from glucose, it gives bounce to Asian noodles and vegan seafood.

  - id: e425
    name: Konjac gum
    origin: plant
    number: E425
    en: konjac gum | konjac glucomannan | glucomannan
    fr: gomme de konjac | glucomannane | glucomannane de konjac
    de: Konjakgummi | Glucomannan | Konjak-Glucomannan
    es: goma konjac | goma de konjac | glucomanano
    it: gomma di konjac | glucomannano
    nl: konjacgom | glucomannaan
    pt: goma konjac | goma de konjac | glucomanano
    pl: guma konjac | glukomannan
    short: A very absorbent fibre from the corm of the konjac plant.
    more: It forms the springy gel of shirataki noodles and imitation prawns. The gum is plant; traditional konjac blocks are sometimes set with shell lime, which a maker can confirm.

  - id: e426
    name: Soybean hemicellulose
    origin: plant
    number: E426
    en: soybean hemicellulose | soluble soybean polysaccharide
    fr: hémicellulose de soja
    de: Sojabohnen-Polyose
    es: hemicelulosa de soja
    it: emicellulosa di soia
    nl: sojahemicellulose
    pt: hemicelulose de soja
    pl: hemiceluloza sojowa
    short: A soluble fibre taken from the pulp left after making soya protein.
    more: It keeps cooked noodles and rice from clumping. It is wholly from the bean and counts as soya for anyone with that allergy.

  - id: e427
    name: Cassia gum
    origin: plant
    number: E427
    en: cassia gum
    fr: gomme cassia | gomme de cassia
    de: Cassiagummi
    es: goma cassia | goma de casia
    it: gomma cassia | gomma di cassia
    nl: cassiagom
    pt: goma de cássia
    pl: guma cassia | guma kasja
    short: A gelling aid milled from the seeds of sicklepod, a senna plant.
    more: It is unrelated to cassia cinnamon. This seed flour firms up carrageenan gels in desserts and, very often, pet food.

  - id: e437
    name: Tamarind seed gum
    origin: plant
    number: E437
    en: tamarind seed gum | tamarind gum | tamarind seed polysaccharide
    fr: gomme de tamarin
    de: Tamarindenkerngummi
    es: goma de tamarindo
    it: gomma di tamarindo
    nl: tamarindegom
    pt: goma de tamarindo
    pl: guma tamaryndowa
    short: A smooth thickener from the stones inside tamarind pods.
    more: Japanese makers favour it for thick brown sauces. The gum is plant, but those sauces often contain fish or oyster extract.

  - id: gum
    name: Gum
    origin: plant
    en: gum | gums | hydrocolloid
    fr: gomme | gommes | gomme végétale
    de: Pflanzengummi
    es: goma | gomas | goma vegetal
    it: gomma | gomme | gomma vegetale
    nl: gom | gommen
    pt: goma
    pl: guma | gumy | guma roślinna
    short: A general word for thickeners from seeds, tree sap, seaweed or fermentation.
    more: Guar, acacia and xanthan are the usual ones, and none is animal. The "gum base" of chewing gum is a different thing and can hold animal fats.

  - id: e460
    name: Cellulose
    origin: plant
    number: E460
    en: cellulose | microcrystalline cellulose | powdered cellulose | cellulose gel
    fr: cellulose | cellulose microcristalline | gel de cellulose
    de: Cellulose | Zellulose | mikrokristalline Cellulose
    es: celulosa | celulosa microcristalina | gel de celulosa
    it: cellulosa | cellulosa microcristallina
    nl: cellulose | microkristallijne cellulose
    pt: celulose | celulose microcristalina
    pl: celuloza | celuloza mikrokrystaliczna
    short: The fibre of plant cell walls, purified from wood pulp or cotton.
    more: It bulks out tablets and stops shreds from clumping. It is always plant, though the grated cheese it is dusted on may not be.

  - id: e461
    name: Methyl cellulose
    origin: plant
    number: E461
    en: methyl cellulose
    fr: méthylcellulose
    de: Methylcellulose | Methylzellulose
    es: metilcelulosa
    it: metilcellulosa
    nl: methylcellulose
    pt: metilcelulose
    pl: metyloceluloza
    short: A modified plant fibre that gels when hot and loosens as it cools.
    more: That habit lets it bind meat-free burgers in the pan, the job egg white does in other recipes. It starts as wood pulp.

  - id: e462
    name: Ethyl cellulose
    origin: plant
    number: E462
    en: ethyl cellulose
    fr: éthylcellulose
    de: Ethylcellulose
    es: etilcelulosa
    it: etilcellulosa
    nl: ethylcellulose
    pt: etilcelulose
    pl: etyloceluloza
    short: A water-repelling film former made from wood pulp.
    more: It coats vitamins and flavours to protect them or mask their taste. Makers sometimes choose it as a plant alternative to shellac.

  - id: e463
    name: Hydroxypropyl cellulose
    origin: plant
    number: E463
    otherNumbers: E463a
    en: hydroxypropyl cellulose | low-substituted hydroxypropyl cellulose
    fr: hydroxypropylcellulose
    de: Hydroxypropylcellulose
    es: hidroxipropilcelulosa
    it: idrossipropilcellulosa
    nl: hydroxypropylcellulose
    pt: hidroxipropilcelulose
    pl: hydroksypropyloceluloza
    short: Plant cellulose treated with propylene oxide to make it disperse in water.
    more: It binds tablets and steadies whipped toppings. Its raw materials are wood and petroleum, so only the topping's fat and protein need a look.

  - id: e464
    name: Hydroxypropyl methyl cellulose
    origin: plant
    number: E464
    all: HPMC
    en: hydroxypropyl methyl cellulose | hypromellose | modified cellulose
    fr: hydroxypropylméthylcellulose | hypromellose | cellulose modifiée
    de: Hydroxypropylmethylcellulose | Hydroxypropylmethylzellulose | Hypromellose
    es: hidroxipropilmetilcelulosa | hipromelosa
    it: idrossipropilmetilcellulosa | ipromellosa
    nl: hydroxypropylmethylcellulose | hypromellose
    pt: hidroxipropilmetilcelulose | hipromelose
    pl: hydroksypropylometyloceluloza | hypromeloza
    short: A modified wood fibre that forms vegetarian capsule shells and supports gluten-free bread.
    more: On a supplement it is the sign that the capsule is not gelatine. In gluten-free loaves, check for egg white as well.

  - id: e465
    name: Ethyl methyl cellulose
    origin: plant
    number: E465
    en: ethyl methyl cellulose | methyl ethyl cellulose
    fr: méthyléthylcellulose | éthylméthylcellulose
    de: Ethylmethylcellulose | Methylethylcellulose
    es: etilmetilcelulosa | metiletilcelulosa
    it: etilmetilcellulosa
    nl: ethylmethylcellulose
    pt: etilmetilcelulose
    pl: etylometyloceluloza
    short: A cellulose derivative that whips into a stable foam.
    more: It is used in imitation creams and aerated toppings. Wood pulp and synthetic reagents are all that go into it.

  - id: e466
    name: Cellulose gum
    origin: plant
    number: E466
    all: CMC
    en: cellulose gum | carboxymethyl cellulose | sodium carboxymethyl cellulose | carmellose
    fr: gomme de cellulose | gomme cellulosique | carboxyméthylcellulose | carboxyméthylcellulose sodique | carboxyméthylcellulose de sodium
    de: Carboxymethylcellulose | Natriumcarboxymethylcellulose | Cellulosegummi
    es: carboximetilcelulosa | carboximetilcelulosa sódica | carboximetilcelulosa de sodio | goma de celulosa
    it: carbossimetilcellulosa | carbossimetilcellulosa sodica | gomma di cellulosa
    nl: carboxymethylcellulose | natriumcarboxymethylcellulose | cellulosegom
    pt: carboximetilcelulose | carboximetilcelulose sódica | carboximetilcelulose de sódio | goma de celulose
    pl: karboksymetyloceluloza | sól sodowa karboksymetylocelulozy | guma celulozowa
    short: A clear, tasteless thickener made from wood pulp or cotton fibre.
    more: It keeps tortillas pliable and gives body to syrups and diet drinks. The fibre is made soluble with synthetic chemicals, none of them animal.

  - id: e467
    name: Ethyl hydroxyethyl cellulose
    origin: plant
    number: E467
    en: ethyl hydroxyethyl cellulose
    fr: éthylhydroxyéthylcellulose
    de: Ethylhydroxyethylcellulose
    es: etilhidroxietilcelulosa
    it: etilidrossietilcellulosa
    nl: ethylhydroxyethylcellulose
    pt: etil-hidroxietilcelulose
    pl: etylohydroksyetyloceluloza
    short: A water-soluble form of plant cellulose, listed by Codex as a thickener.
    more: It is far commoner in paint than in food and has no EU food approval. It is made from wood and petrochemicals.

  - id: e468
    name: Croscarmellose sodium
    origin: plant
    number: E468
    en: croscarmellose sodium | croscarmellose | cross-linked sodium carboxymethyl cellulose | cross-linked cellulose gum
    fr: croscarmellose sodique | carboxyméthylcellulose de sodium réticulée
    de: Croscarmellose-Natrium | vernetzte Natriumcarboxymethylcellulose | vernetzte Carboxymethylcellulose
    es: croscarmelosa sódica | carboximetilcelulosa sódica entrelazada
    it: croscarmellosa sodica | carbossimetilcellulosa sodica reticolata
    nl: croscarmellosenatrium | vernette natriumcarboxymethylcellulose
    pt: croscarmelose sódica | carboximetilcelulose de sódio reticulada
    pl: kroskarmeloza sodowa | usieciowana karboksymetyloceluloza
    short: A cross-linked cellulose gum that swells and bursts tablets apart in water.
    more: It comes from wood or cotton. In sweetener tablets, look beside it for lactose, a common filler.

  - id: e469
    name: Hydrolysed cellulose gum
    origin: plant
    number: E469
    en: enzymatically hydrolysed carboxymethyl cellulose | enzymatically hydrolysed cellulose gum
    fr: carboxyméthylcellulose hydrolysée de manière enzymatique
    de: enzymatisch hydrolysierte Carboxymethylcellulose
    es: carboximetilcelulosa hidrolizada enzimáticamente
    it: carbossimetilcellulosa idrolizzata enzimaticamente
    nl: enzymatisch gehydrolyseerde carboxymethylcellulose
    pt: carboximetilcelulose hidrolisada enzimaticamente
    pl: enzymatycznie zhydrolizowana karboksymetyloceluloza
    short: Cellulose gum cut into shorter chains by an enzyme from a mould.
    more: The result is a thinner plant stabiliser for low-fat foods. Old Australian lists gave the number 469 to sodium caseinate, a milk protein, which is now declared by name.

  - id: e457
    name: Alpha-cyclodextrin
    origin: plant
    number: E457
    otherNumbers: E458
    en: alpha-cyclodextrin | gamma-cyclodextrin
    fr: alpha-cyclodextrine | gamma-cyclodextrine
    de: Alpha-Cyclodextrin | Gamma-Cyclodextrin
    es: alfa-ciclodextrina | gamma-ciclodextrina
    it: alfa-ciclodestrina | gamma-ciclodestrina
    nl: alfa-cyclodextrine | gamma-cyclodextrine
    pt: alfa-ciclodextrina | gama-ciclodextrina
    pl: alfa-cyklodekstryna | gamma-cyklodekstryna
    short: A ring of glucose units made from starch, used as a fibre and emulsifier.
    more: Bacterial enzymes form the ring from maize or potato starch, along with a larger gamma form. It can stand in for egg in dressings and icings.

  - id: e459
    name: Beta-cyclodextrin
    origin: plant
    number: E459
    en: beta-cyclodextrin | cyclodextrin
    fr: bêta-cyclodextrine | cyclodextrine
    de: Beta-Cyclodextrin | Cyclodextrin
    es: beta-ciclodextrina | ciclodextrina
    it: beta-ciclodestrina | ciclodestrina
    nl: bèta-cyclodextrine | cyclodextrine
    pt: beta-ciclodextrina | ciclodextrina
    pl: beta-cyklodekstryna | cyklodekstryna
    short: A hollow, ring-shaped molecule made from starch that traps flavours inside it.
    more: It protects aromas in instant drinks and snacks and hides bitterness. The ring is plant; the flavouring it carries is listed separately.

  - id: e1200
    name: Polydextrose
    origin: plant
    number: E1200
    en: polydextrose
    fr: polydextrose
    de: Polydextrose
    es: polidextrosa
    it: polidestrosio
    nl: polydextrose
    pt: polidextrose
    pl: polidekstroza
    short: A low-calorie soluble fibre made by heating glucose with sorbitol and an acid.
    more: It replaces the bulk of sugar in diet bars and desserts. The glucose is from maize or wheat starch.

  - id: e1201
    name: Polyvinylpyrrolidone
    origin: plant
    number: E1201
    en: polyvinylpyrrolidone | povidone
    fr: polyvinylpyrrolidone | povidone
    de: Polyvinylpyrrolidon | Povidon
    es: polivinilpirrolidona | povidona
    it: polivinilpirrolidone | povidone
    nl: polyvinylpyrrolidon | povidon
    pt: polivinilpirrolidona | povidona
    pl: poliwinylopirolidon | powidon
    short: A soluble synthetic polymer that glues tablets together.
    more: It is built from petrochemicals and passes through the body unchanged. You will see it on supplements and table-top sweeteners.

  - id: e1202
    name: Polyvinylpolypyrrolidone
    origin: plant
    number: E1202
    all: PVPP
    en: polyvinylpolypyrrolidone | crospovidone
    fr: polyvinylpolypyrrolidone | crospovidone
    de: Polyvinylpolypyrrolidon | Crospovidon
    es: polivinilpolipirrolidona | crospovidona
    it: polivinilpolipirrolidone | crospovidone
    nl: polyvinylpolypyrrolidon | crospovidon
    pt: polivinilpolipirrolidona | crospovidona
    pl: poliwinylopolipirolidon | krospowidon
    short: An insoluble synthetic powder that clears haze from beer and wine.
    more: It grabs tannins and is then filtered out. Producers use it as a vegan alternative to casein and other animal finings.

  - id: e1203
    name: Polyvinyl alcohol
    origin: plant
    number: E1203
    all: PVA
    en: polyvinyl alcohol
    fr: alcool polyvinylique
    de: Polyvinylalkohol
    es: alcohol polivinílico
    it: alcol polivinilico
    nl: polyvinylalcohol
    pt: álcool polivinílico
    pl: alkohol poliwinylowy
    short: A synthetic film that coats supplement tablets against damp.
    more: It is a petroleum-based solid with no drinkable alcohol in it. The coating is vegan whether or not the tablet inside is.

  - id: e1204
    name: Pullulan
    origin: plant
    number: E1204
    en: pullulan
    fr: pullulane
    de: Pullulan
    es: pululano
    it: pullulano
    nl: pullulan
    pt: pululana | pululano
    pl: pullulan
    short: A clear edible film made by a fungus growing on starch syrup.
    more: It forms melt-in-the-mouth breath strips and capsule shells. Organic supplement brands often pick it in place of gelatine.

  - id: e1205
    name: Methacrylate copolymers
    origin: plant
    number: E1205
    otherNumbers: E1206 | E1207
    en: methacrylate copolymer | basic methacrylate copolymer | neutral methacrylate copolymer | anionic methacrylate copolymer
    fr: copolymère méthacrylate | copolymère méthacrylate basique
    de: Methacrylat-Copolymer | basisches Methacrylat-Copolymer
    es: copolímero de metacrilato
    it: copolimero di metacrilato
    nl: methacrylaatcopolymeer
    pt: copolímero de metacrilato
    pl: kopolimer metakrylanu
    short: Acrylic coatings that control where in the gut a supplement dissolves.
    more: The basic, neutral and anionic kinds have a number each, and all are petrochemical. They do a job that insect shellac does on other tablets.

  - id: e1208
    name: Copovidone
    origin: plant
    number: E1208
    en: copovidone | polyvinylpyrrolidone-vinyl acetate copolymer
    fr: copovidone
    de: Copovidon | Polyvinylpyrrolidon-Vinylacetat-Copolymer
    es: copovidona
    it: copovidone
    nl: copovidon
    pt: copovidona
    pl: kopowidon
    short: A flexible synthetic binder and film for food supplements.
    more: It is povidone softened with vinyl acetate so that coatings do not crack. Both starting materials come from oil or natural gas.

  - id: e1209
    name: Polyvinyl alcohol-polyethylene glycol copolymer
    origin: plant
    number: E1209
    en: polyvinyl alcohol-polyethylene glycol graft copolymer
    fr: copolymère greffé d'alcool polyvinylique et de polyéthylèneglycol
    de: Polyvinylalkohol-Polyethylenglycol-Pfropfcopolymer
    es: copolímero de injerto de alcohol polivinílico y polietilenglicol
    it: copolimero a innesto di alcol polivinilico-polietilenglicole
    nl: polyvinylalcohol-polyethyleenglycol-entcopolymeer
    pt: copolímero de enxerto de álcool polivinílico-polietilenoglicol
    pl: kopolimer szczepiony alkoholu poliwinylowego i glikolu polietylenowego
    short: A quick-dissolving synthetic coating that makes tablets easier to swallow.
    more: Two petrochemical polymers are grafted together to make it. EU rules confine it to solid food supplements.

  - id: e1210
    name: Carbomer
    origin: plant
    number: E1210
    en: carbomer | sodium polyacrylate
    fr: carbomère | polyacrylate de sodium
    de: Carbomer | Natriumpolyacrylat
    es: carbómero | poliacrilato de sodio
    it: carbomero | poliacrilato di sodio
    nl: carbomeer | natriumpolyacrylaat
    pt: carbómero | poliacrilato de sódio
    pl: karbomer | poliakrylan sodu
    short: A synthetic gel former made from acrylic acid.
    more: It thickens liquid supplements and slows the release of tablets. Its source is propylene from petroleum.
