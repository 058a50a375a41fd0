category: crop
entries:
  - id: cereal
    name: Cereals
    origin: plant
    en: cereal | multigrain | ancient grains | breadstuff
    fr: céréale | céréalier | multicéréales
    de: Getreide | Cerealien | Zerealien | Mehrkorn | Urgetreide
    es: cereal | multicereales | gofio
    it: cereale | multicereali
    nl: graan | granen | meergranen
    pt: cereal | cereais | multicereais
    pl: zboże | zbóż | zbożowy | wielozbożowy
    short: The edible seeds of grasses such as wheat, rice, oats and maize.
    more: Those that hold gluten must be named on a European label, so the word is usually followed by a list.
  - id: wheat
    name: Wheat
    origin: plant
    all: Triticum aestivum | Triticum vulgare
    en: wheat | wholewheat | wheatgerm | wheatflour | wheatmeal | wheat berries | maida | gehun | graham flour | red fife | wheaten | bread flour | cake flour | pastry flour | pasta flour | pizza flour
    fr: blé | blés | froment | blé poulard
    de: Weizen | Weichweizen | Grahammehl | Ruchmehl | Brotmehl | Weizenbrotmehl | Pizzamehl | Spätzlemehl
    es: trigo | trigo candeal | mote de trigo | trigo mote
    it: frumento | grano | grano tenero | manitoba | farina bigia | cruschello
    nl: tarwe | tarwebloem | patentbloem
    pt: trigo
    pl: pszenica | pszenny | pszeniczny | graham | krupczatka | mąka chlebowa | mąka tortowa | mąka makaronowa | mąka pszenna chlebowa | mąka pszenna tortowa | mąka pszenna makaronowa
    short: The grain behind most bread, biscuits and cakes.
    more: Its proteins form gluten when wetted, which lets a dough stretch and hold gas.
  - id: durum-wheat
    name: Durum wheat
    origin: plant
    all: durum | Triticum durum
    en: durum wheat | hard wheat
    fr: blé dur
    de: Hartweizen | Durumweizen | Hartweizengries
    es: trigo duro
    it: grano duro | frumento duro | Senatore Cappelli
    nl: harde tarwe | durumtarwe
    pt: trigo duro | trigo grano duro | trigo rijo
    pl: pszenica durum | pszenica twarda | pszenicy twardej
    short: A hard, amber wheat grown chiefly for pasta and couscous.
    more: Its firm protein lets dried pasta hold its shape with no egg in the dough.
  - id: semolina
    name: Semolina
    origin: plant
    en: semolina | farina | sooji | suji | rava | rawa | cream of wheat | grits
    fr: semoule
    de: Grieß | Hartweizengrieß | Dunst
    es: sémola | semolina
    it: semola | semolino | semolato
    nl: griesmeel | gries
    pt: sêmola | semolina
    pl: semolina | kasza manna | kaszy manny | kaszka | grysik | kaszka manna
    short: The gritty inner part of a grain, most often durum wheat, milled coarsely.
    more: It is the base of pasta and couscous, and is dusted under pizza to stop it sticking.
  - id: bulgur
    name: Bulgur
    origin: plant
    all: bulgur
    en: bulghur | bulgar | burghul | cracked wheat | dalia | daliya
    fr: boulgour | boulghour
    es: burgol | trigo burgol
    it: boulgour
    pt: triguilho | trigo para quibe
    short: Wheat that has been parboiled, dried and cracked.
    more: Being cooked already, it needs only a soak before it goes into tabbouleh or pilaf.
  - id: couscous
    name: Couscous
    origin: plant
    all: couscous
    en: ptitim | maftoul | moghrabieh
    de: Kuskus
    es: cuscús | alcuzcuz
    it: cuscus | fregola
    nl: koeskoes
    pt: cuscuz
    pl: kuskus
    short: Tiny beads of semolina, rolled with water, steamed and dried.
    more: A North African staple, it is normally made from durum wheat and nothing else.
  - id: freekeh
    name: Freekeh
    origin: plant
    all: freekeh
    en: frikeh | farik
    fr: frik | blé vert
    pt: trigo verde
    short: Durum wheat picked green and roasted over a fire.
    more: Burning off the chaff gives this Levantine grain its smoky taste.
  - id: spelt
    name: Spelt
    origin: plant
    all: Triticum spelta
    en: spelt | dinkel
    fr: épeautre | grand épeautre
    de: Dinkel | Grünkern | Urdinkel
    es: espelta | escanda
    it: spelta | farro spelta
    nl: spelt
    pt: espelta | trigo vermelho
    pl: orkisz | orkiszowy
    short: An old, hulled relative of bread wheat with a nutty taste.
    more: It contains gluten, and in Germany is also harvested unripe and smoked as Grünkern.
  - id: emmer
    name: Emmer
    origin: plant
    all: Triticum dicoccum
    en: emmer | farro
    fr: amidonnier
    de: Emmer | Zweikorn
    es: farro | emmer
    it: farro | dicocco
    nl: emmertarwe | emmerkoren | emmer
    pt: farro
    pl: płaskurka
    short: One of the first wheats to be farmed, sold in Italy as farro.
    more: The grains stay chewy when boiled, which suits soups and salads.
  - id: einkorn
    name: Einkorn
    origin: plant
    all: einkorn | Triticum monococcum
    fr: petit épeautre | engrain
    es: escaña
    it: monococco | piccolo farro
    nl: eenkoorn | eenkoren
    pl: samopsza
    short: A small-grained ancient wheat with one seed in each spikelet.
    more: Its flour is yellow with carotenoids and makes a soft, sticky dough.
  - id: khorasan-wheat
    name: Khorasan wheat
    origin: plant
    all: khorasan | kamut
    es: jorasán
    it: grano turanico
    short: A large-grained relative of durum wheat, often sold as Kamut.
    more: It takes its name from a historic region of Iran and bakes to a golden colour.
  - id: triticale
    name: Triticale
    origin: plant
    all: triticale
    pl: pszenżyto | pszenżytni
    short: A cross between wheat and rye.
    more: Breeders made it to join the yield of one parent to the hardiness of the other.
  - id: gluten
    name: Gluten
    origin: plant
    all: gluten
    en: vital wheat gluten | vital gluten
    de: Weizenkleber | Klebereiweiß
    it: glutine
    pl: glutenu
    short: The stretchy protein left when the starch is washed out of wheat flour.
    more: Bakers add it to strengthen dough, and it gives many meat alternatives their chew.
  - id: seitan
    name: Seitan
    origin: plant
    all: seitan
    en: mianjin
    short: Wheat gluten kneaded and cooked into a firm, sliceable food.
    more: Buddhist cooks in China have used it in place of meat for centuries.
  - id: oat
    name: Oats
    origin: plant
    all: Avena sativa
    en: oat | oats | oatmeal | oatbran | oatflakes | oat groats | jai | oat milk | milky oats
    fr: avoine
    de: Hafer | Nackthafer
    es: avena
    it: avena
    nl: haver | havermout
    pt: aveia
    pl: owies | owsa | owsem | owsiany | płatki owsiane górskie
    short: A cool-climate cereal, usually rolled into flakes or cut into meal.
    more: Its soluble fibre, beta-glucan, is what makes porridge and oat drinks creamy.
  - id: rice
    name: Rice
    origin: plant
    all: Oryza sativa | basmati | arborio | carnaroli | vialone nano
    en: rice | jasmine rice | glutinous rice | sticky rice | sushi rice | paddy | poha | chawal | murmura | sona masoori | calrose | risotto rice | cream of rice | pudding rice | hom mali | cargo rice | mochiko
    fr: riz | riz gluant | riz pour risotto | riz à risotto | riz à sushi | riz pour sushi | riz cargo | riz à dessert | hom mali
    de: Reis | Naturreis | Jasminreis | Klebreis | Langkornreis | Rundkornreis | Puffreis | Risottoreis | Milchreis-Rundkorn | Rundkorn-Milchreis | Sushireis
    es: arroz | arroz bomba | crema de arroz | arroz para risotto | arroz para sushi | arroz para paella
    it: riso | risi | riso venere | crema di riso | riso per risotto | riso per risotti | riso per sushi | riso a grana media | riso a grana lunga | riso a grana tonda | riso bianco a grana media | riso bianco a grana lunga
    nl: rijst | zilvervliesrijst | pandanrijst | kleefrijst | ketanrijst | ketan | risottorijst | dessertrijst | paprijst | sushirijst
    pt: arroz | arroz agulha | arroz carolino | creme de arroz | arroz arbóreo | arroz para risoto | arroz para sushi
    pl: ryż | ryżu | ryżem | ryżowy | ryż do risotto | ryż do sushi
    short: The grain of a marsh grass, and the staple food of much of Asia.
    more: Brown rice keeps its bran, while white rice has had it polished away.
  - id: wild-rice
    name: Wild rice
    origin: plant
    all: Zizania
    en: wild rice
    fr: riz sauvage
    de: Wildreis
    es: arroz salvaje | arroz silvestre
    it: riso selvatico | riso selvaggio
    nl: wilde rijst
    pt: arroz selvagem
    pl: dziki ryż | dzikiego ryżu | ryż dziki
    short: The long black seed of a North American lake grass.
    more: It is only a cousin of true rice, and splits open as it cooks.
  - id: barley
    name: Barley
    origin: plant
    all: Hordeum vulgare
    en: barley | pearl barley | pot barley | jau
    fr: orge | orges | crème d'orge
    de: Gerste | Graupen | Perlgraupen | Rollgerste | Biertreber
    es: cebada
    it: orzo
    nl: gerst | gerste | gort | parelgort | bierbostel
    pt: cevada | cevadinha
    pl: jęczmień | jęczmienia | jęczmienny | pęczak | kasza perłowa | kasza mazurska | kasza wiejska
    short: A hardy cereal used for malt, soups and coffee substitutes.
    more: Pearl barley is the grain with its hull and bran rubbed off, and still contains gluten.
  - id: malt
    name: Malt
    origin: plant
    en: malt | malted barley | barley malt | maltings | caramel malt | crystal malt | chocolate malt | munich malt | vienna malt | pilsner malt | pale ale malt | lager malt
    fr: malt | malt caramel | malt munich | malt pilsen
    de: Malz | Gerstenmalz | Karamellmalz | Caramalz | Pilsner Malz | Pilsener Malz | Münchner Malz | Wiener Malz
    es: malta | malta caramelo | malta pilsen | malta caramelizada
    it: malto | malto caramello | malto pilsner
    nl: mout | gerstemout | karamelmout | pilsmout
    pt: malte | malte caramelo | malte de caramelo | malte pilsen
    pl: słód | słodu | słody | słodem | słodowy | słód karmelowy | słód pilzneński | słód monachijski
    short: Grain, usually barley, that has been sprouted and then dried in a kiln.
    more: Sprouting turns its starch to sugar, which flavours beer, bread and breakfast cereals.
  - id: rye
    name: Rye
    origin: plant
    all: Secale cereale
    en: rye | ryemeal | rye chops
    fr: seigle
    de: Roggen | Waldstaudenroggen
    es: centeno
    it: segale | segala
    nl: rogge
    pt: centeio
    pl: żyto | żyta | żytem | żytni
    short: A northern cereal that makes dense, dark bread and crispbread.
    more: Its gluten is weak, so rye loaves are usually raised with sourdough.
  - id: maize
    name: Maize
    origin: plant
    all: Zea mays
    en: maize | corn | cornmeal | masa | masa harina | hominy | makki | makai | corn masa | nixtamalized corn
    fr: maïs | maïs bleu | crème de maïs
    de: Mais | Kukuruz
    es: maíz | maíces | nixtamal | maíz nixtamalizado | masa de maíz | masa de maíz nixtamalizado | maíz pozolero | maíz cacahuazintle | chuchoca
    it: mais | granoturco | granturco | fioretto di mais
    nl: maïs | maïsgrits | maïsgrutten
    pt: milho | fubá | canjica | quirera | flocão | canjiquinha
    pl: kukurydza | kukurydziany
    short: A tall American cereal, known as corn in the United States.
    more: It is milled for tortillas and snacks, and is the source of much starch, syrup and oil.
  - id: cornflour
    name: Cornflour
    origin: plant
    en: cornflour | cornstarch | maizena
    fr: maïzena
    de: Maizena
    es: maicena | maizena
    it: maizena
    nl: maïzena
    pt: maisena | maizena
    pl: maizena
    short: The fine white starch of maize, called cornstarch in America.
    more: It thickens sauces and custards without adding a taste of its own.
  - id: polenta
    name: Polenta
    origin: plant
    all: polenta
    short: Coarsely ground maize, or the porridge that is boiled from it.
    more: In northern Italy it is left to set, then sliced and grilled.
  - id: sweetcorn
    name: Sweetcorn
    origin: plant
    en: sweetcorn | baby corn | corn on the cob | corn cob | cream style corn
    fr: maïs doux | épis de maïs
    de: Zuckermais | Gemüsemais | Maiskolben | Maiskölbchen
    es: maíz dulce | elote | choclo | mazorca
    it: mais dolce | pannocchia
    nl: suikermaïs | maïskolf | maïskolfjes
    pt: milho doce | milho verde
    pl: kukurydza cukrowa | kukurydza słodka | kolby kukurydzy | kolbki kukurydzy
    short: Maize picked young, while its kernels are tender and sugary.
    more: The sugar turns to starch soon after picking, so it is canned or frozen within hours.
  - id: popping-corn
    name: Popping corn
    origin: plant
    en: popping corn | popcorn kernels
    fr: maïs à éclater | maïs à pop-corn
    de: Popcornmais | Puffmais
    es: maíz palomero | maíz pisingallo
    it: mais da popcorn
    nl: pofmaïs
    pt: milho de pipoca | milho para pipoca
    pl: kukurydza pękająca
    short: A hard-hulled maize whose kernels burst when heated.
    more: Steam builds up inside each one until the starch blows out as a foam.
  - id: millet
    name: Millet
    origin: plant
    all: Panicum miliaceum
    en: millet | bajra | ragi | pearl millet | finger millet | foxtail millet | barnyard millet | kodo | proso | little millet | kodo millet | nachni
    fr: millet
    de: Hirse | Goldhirse | Braunhirse
    es: mijo | mijos
    it: miglio
    nl: gierst
    pt: painço | milhete | milho-miúdo | milho painço
    pl: proso | prosa | jaglany | jagły | prosem | prosu
    short: The small round grain of several drought-hardy grasses.
    more: It has no gluten, and is a staple across India and the Sahel.
  - id: sorghum
    name: Sorghum
    origin: plant
    all: sorghum
    en: jowar
    fr: sorgho
    es: sorgo
    it: sorgo
    pt: sorgo
    pl: sorgo
    short: A heat-loving African cereal with round, gluten-free grains.
    more: It is ground for flatbreads, brewed, and pressed for the syrup in its stalks.
  - id: teff
    name: Teff
    origin: plant
    all: teff | Eragrostis tef
    de: Zwerghirse
    es: tef
    pl: miłka abisyńska
    short: An Ethiopian cereal with grains as small as poppy seeds.
    more: Its flour is fermented to make injera, a spongy flatbread.
  - id: fonio
    name: Fonio
    origin: plant
    all: fonio
    en: acha
    short: A tiny, fast-growing grain from West Africa.
    more: It cooks in minutes to a texture much like couscous.
  - id: quinoa
    name: Quinoa
    origin: plant
    all: quinoa
    es: quinua
    pt: quinua
    pl: komosa | komosa ryżowa
    short: The seed of an Andean plant related to spinach, cooked like a grain.
    more: A bitter coating of saponins is washed or polished off before it is sold.
  - id: amaranth
    name: Amaranth
    origin: plant
    all: Amaranthus
    en: amaranth | rajgira | callaloo
    fr: amarante
    de: Amaranth | Amarant | Fuchsschwanz
    es: amaranto | kiwicha
    it: amaranto
    nl: amarant
    pt: amaranto
    pl: amarantus | szarłat | amarantusowy
    short: A plant grown for its tiny seeds and, in the tropics, its leaves.
    more: The Aztecs popped the seeds, which is how they still appear in cereal bars.
  - id: canihua
    name: Cañihua
    origin: plant
    all: cañihua | kaniwa
    short: A small, dark Andean seed closely related to quinoa.
    more: It grows high on the Altiplano and has very little of quinoa's bitterness.
  - id: buckwheat
    name: Buckwheat
    origin: plant
    all: Fagopyrum esculentum
    en: buckwheat | kasha | kuttu
    fr: sarrasin | blé noir
    de: Buchweizen
    es: trigo sarraceno | alforfón | sarraceno
    it: grano saraceno | saraceno
    nl: boekweit
    pt: trigo sarraceno | trigo mourisco
    pl: gryka | gryki | gryczany
    short: The three-cornered seed of a plant related to rhubarb.
    more: Despite the name it is no wheat and has no gluten, and it makes Breton galettes and soba.
  - id: groats
    name: Groats
    origin: plant
    en: groats
    fr: gruau
    de: Grütze
    es: grañones
    it: grano mondato
    nl: grutten
    pt: grumos de cereais
    pl: kasza | kaszy | kasze
    short: Cereal grains with the hull taken off, left whole or broken.
    more: They are boiled as porridge or as a side dish, above all in eastern Europe.
  - id: jobs-tears
    name: Job's tears
    origin: plant
    all: Coix
    en: Job's tears | adlay
    fr: larmes de Job
    de: Hiobsträne
    es: lágrimas de Job
    it: lacrime di Giobbe
    nl: jobstranen
    pt: lágrima-de-nossa-senhora
    pl: łzawnica
    short: The bead-like grain of a tropical Asian grass.
    more: It is simmered in Chinese soups and roasted for a Korean tea.
  - id: canary-seed
    name: Canary seed
    origin: plant
    en: canary seed | canary grass
    fr: alpiste
    de: Kanariensaat
    es: alpiste
    it: scagliola
    nl: kanariezaad
    pt: alpiste
    pl: mozga kanaryjska
    short: The seed of a Mediterranean grass, named after the birds that are fed on it.
    more: Hairless kinds have been bred for people, and in Mexico it is soaked to make a drink.
  - id: wheatgrass
    name: Cereal grass
    origin: plant
    en: wheatgrass | barley grass | oat grass | oat straw
    fr: herbe de blé | herbe d'orge
    de: Weizengras | Gerstengras | Dinkelgras
    es: hierba de trigo | hierba de cebada | pasto de trigo
    it: erba di grano | erba d'orzo
    nl: tarwegras | gerstegras
    pt: erva de trigo | erva de cevada
    pl: trawa pszeniczna | młody jęczmień | młodego jęczmienia | trawa jęczmienna
    short: The young green leaves of wheat, barley or oats.
    more: They are cut before any grain forms, then juiced or dried for green drinks.
  - id: tapioca
    name: Tapioca
    origin: plant
    all: tapioca
    en: sabudana | tapioca pearls
    fr: perles du Japon
    de: Tapioka
    nl: tapiocaparels
    pt: polvilho | polvilho azedo | polvilho doce
    pl: tapioka | tapiokowy
    short: Starch washed out of the cassava root.
    more: It gives the bounce to bubble tea pearls and to many gluten-free breads.
  - id: sago
    name: Sago
    origin: plant
    en: sago
    fr: sagou
    de: Sago
    es: sagú
    it: sago | sagù
    nl: sago
    pt: sagu
    pl: sago
    short: Starch from the pith of a tropical palm.
    more: It is rolled into pearls that turn clear when they are boiled.
  - id: arrowroot
    name: Arrowroot
    origin: plant
    all: arrowroot | Maranta arundinacea
    fr: marante
    de: Pfeilwurzel | Pfeilwurz
    es: arrurruz
    it: maranta
    nl: pijlwortel
    pt: araruta
    pl: maranta
    short: A fine starch from the rootstock of a tropical American plant.
    more: It sets clear, so cooks choose it for fruit glazes.
  - id: kudzu
    name: Kudzu
    origin: plant
    all: kudzu | kuzu | Pueraria
    short: A climbing Asian bean whose root yields a cooking starch.
    more: Japanese confectioners use it for glossy, translucent sweets.
