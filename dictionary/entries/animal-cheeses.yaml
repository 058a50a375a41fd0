category: animal
entries:
  - id: cheese
    name: Cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    en: cheese | cheeses | cheesy | cheese solids | cheese rind | hard cheese | soft cheese | enzyme modified cheese
    fr: fromage | fromager | fromagère | spécialité fromagère | frometon
    de: Käse | Hartkäse | Schnittkäse | Weichkäse | Reibekäse | Käserinde
    es: queso | quesos | quesito
    it: formaggio | formaggi | cacio
    nl: kaas | kazen | kaaspoeder
    pt: queijo | queijos | queijinho
    pl: ser | sera | sery | serów | serem | serze | serowy | ser żółty | ser podpuszczkowy
    short: Milk curdled, drained and usually ripened.
    more: A kilogram of hard cheese takes about ten litres of milk, and may be set with rennet from calves. Nutritional yeast and cultured cashew cheeses give the savoury taste without either.
  - id: processed-cheese
    name: Processed cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    en: processed cheese | process cheese | american cheese | cheese spread | cheese food | velveeta
    fr: fromage fondu | fromages fondus | crème de gruyère | cancoillotte
    de: Schmelzkäse | Schmelzkäsezubereitung | Kochkäse
    es: queso fundido | queso procesado | queso americano
    it: formaggio fuso | formaggino | formaggini | sottilette
    nl: smeltkaas | smeerkaas
    pt: queijo fundido | queijo processado
    pl: ser topiony | serek topiony
    short: Cheese melted with emulsifying salts, and often butter and whey, then set in slices or tubs.
    more: Its plastic look does not make it any less dairy. Slices of coconut oil and starch melt on a burger in the same way.
  - id: cream-cheese
    name: Cream cheese
    origin: animal
    kind: dairy
    all: cream cheese
    en: full fat soft cheese | medium fat soft cheese | neufchatel cheese
    fr: fromage à la crème | fromage à tartiner
    de: Frischkäse | Doppelrahmfrischkäse | Rahmfrischkäse | Frischkäsezubereitung
    es: queso crema | queso de untar
    it: formaggio spalmabile | formaggio fresco
    nl: roomkaas | verse kaas | zuivelspread | monchou
    pt: queijo creme | queijo para barrar
    pl: serek śmietankowy | serek | serka | serki | serek kremowy
    short: A soft, unripened spread of soured milk and cream.
    more: It is the body of cheesecake and the frosting on carrot cake. Almond, cashew and soya spreads replace it weight for weight.
  - id: cottage-cheese
    name: Cottage cheese
    origin: animal
    kind: dairy
    all: cottage cheese
    en: farmer cheese | pot cheese
    fr: fromage cottage
    de: Hüttenkäse | körniger Frischkäse
    es: queso cottage
    it: fiocchi di latte
    nl: hüttenkäse
    pt: queijo cottage
    pl: serek wiejski | serek ziarnisty
    short: Loose curds of skimmed milk in a light cream dressing.
    more: It is bought mainly as a lean source of protein. Crumbled tofu stirred into soya yogurt has the same lumps and much of the protein.
  - id: quark
    name: Quark
    origin: animal
    kind: dairy
    all: quark | twaróg | tvorog
    fr: séré
    de: Speisequark | Magerquark | Topfen | Schichtkäse
    nl: kwark | plattekaas
    pl: twarogu | twarogowy | twarożek | twarożku | twarożkowy | ser biały
    short: A fresh curd of soured milk, eaten across central and eastern Europe.
    more: It fills German cheesecake, strudel and Polish pierogi. Strained soya yogurt is the usual plant stand-in.
  - id: fromage-frais
    name: Fromage frais
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: fromage frais | fromage blanc | petit-suisse
    fr: faisselle | fromages frais | fontainebleau
    es: queso batido
    pl: serek homogenizowany
    short: A smooth French fresh cheese with the texture of thick yogurt.
    more: Children's fruit pots are commonly made of it. Soya desserts with added calcium come in the same sizes.
  - id: mascarpone
    name: Mascarpone
    origin: animal
    kind: dairy
    all: mascarpone
    short: An Italian cream thickened with acid into a rich, mild cheese.
    more: It is the main ingredient of tiramisu and softens tomato sauces. Soaked cashews blended with coconut cream are as smooth.
  - id: ricotta
    name: Ricotta
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: ricotta
    en: whey cheese | anari | manouri | mizithra
    fr: brousse | brocciu | sérac | recuite
    de: Molkenkäse | Ziger
    es: requesón | ricota | mató
    it: ricotte | seirass
    nl: weikaas
    pt: ricota
    pl: ricotty
    short: A soft, grainy cheese made by reheating the whey left from other cheeses.
    more: It fills ravioli and cannoli, and its whey may have been drawn with animal rennet. Mashed tofu with lemon works in both.
  - id: paneer
    name: Paneer
    origin: animal
    kind: dairy
    all: paneer | panir | chhena | chenna | chhana
    short: An Indian fresh cheese of cow or buffalo milk, curdled with lemon juice or vinegar.
    more: It needs no rennet, so it suits vegetarians but not vegans. Firm tofu holds its shape in the same curries.
  - id: labneh
    name: Labneh
    origin: animal
    kind: dairy
    all: labneh | labne | labaneh | kashk | jameed | shanklish | chakka | shrikhand
    short: Yogurt strained until it is as thick as cheese, and sometimes dried.
    more: It is served with oil and za'atar in the Levant, and dried into kashk in Iran. Soya yogurt strains in a cloth overnight just as well.
  - id: cheddar
    name: Cheddar
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: cheddar
    en: tasty cheese | cheddar cheese
    de: Chester | Chesterkäse
    pl: cheddara
    short: A firm cow's milk cheese from Somerset, now made all over the world.
    more: Its powder flavours most cheese crisps and boxed macaroni. Nutritional yeast with a little mustard comes close in a sauce.
  - id: stilton
    name: Stilton
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: stilton | stichelton | shropshire blue
    short: A blue-veined cow's milk cheese from three counties of the English Midlands.
    more: It is melted into broccoli soup and baked into savoury biscuits. White miso gives soup a similar salty depth.
  - id: monterey-jack
    name: Monterey Jack and Colby
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: monterey jack | colby | pepper jack | colby jack
    en: jack cheese | brick cheese | muenster | string cheese | longhorn cheese | teleme | oka cheese
    short: Mild American cheeses of cow's milk that melt easily.
    more: They make up most shredded blends for nachos and burritos. A cashew queso sauce covers the same dishes.
  - id: parmesan
    name: Parmesan
    origin: animal
    kind: dairy
    vegetarian: no
    all: parmesan | parmigiano reggiano | parmigiano
    de: Parmesankäse
    es: parmesano | reggianito
    nl: parmezaan | parmezaanse kaas | parmezaanse
    pt: parmesão
    pl: parmezan | parmezanu
    short: A hard, grainy Italian cheese of cow's milk, aged for at least a year.
    more: Its rules require calf rennet, so it is not vegetarian either, and it hides in pesto and risotto. Cashews ground with nutritional yeast make a sprinkle in its place.
  - id: grana-padano
    name: Grana Padano
    origin: animal
    kind: dairy
    vegetarian: no
    all: grana padano | trentingrana
    it: grana | granone lodigiano
    short: A hard grating cheese of partly skimmed cow's milk from the Po valley.
    more: It is set with calf rennet and often preserved with lysozyme from eggs. Toasted breadcrumbs with garlic are the old Italian topping that needs neither.
  - id: pecorino
    name: Pecorino
    origin: animal
    kind: dairy
    vegetarian: no
    all: pecorino | pecorino romano | pecorino sardo | pecorino toscano | fiore sardo
    en: romano cheese
    es: queso romano | queso sardo
    it: pecorini | canestrato
    short: A salty Italian cheese of sheep's milk, usually set with lamb rennet.
    more: It is essential to cacio e pepe and appears in most jars of pesto. Ground almonds with miso give a comparable sharpness.
  - id: mozzarella
    name: Mozzarella
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: mozzarella | bocconcini | fior di latte
    en: pizza cheese
    fr: mozzarelle
    es: mozarela | muzzarella | musarela
    it: mozzarelle | mozzarelline
    pt: muçarela | mussarela | mozarela | mozzarela
    pl: mozzarelli | mozarella
    short: A stretched fresh cheese made from cow or buffalo milk.
    more: It is the standard topping of pizza. Rice- or cashew-based versions melt passably, and pizza marinara has none.
  - id: burrata
    name: Burrata
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: burrata | burratina | stracciatella di bufala
    short: A pouch of mozzarella filled with cream and shreds of curd.
    more: It comes from Puglia and is dairy both inside and out. Silken tofu with olive oil and salt sits well on the same tomatoes.
  - id: provolone
    name: Provolone and scamorza
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: provolone | provola | scamorza | caciocavallo | ragusano | provoleta
    short: Stretched-curd cheeses of southern Italy, hung up to age or to smoke.
    more: The sharp kinds owe their bite to rennet paste from kids or lambs. Smoked tofu brings a like flavour to baked pasta.
  - id: gorgonzola
    name: Gorgonzola
    origin: animal
    kind: dairy
    vegetarian: no
    all: gorgonzola | dolcelatte
    short: A soft blue cheese of cow's milk from Lombardy and Piedmont.
    more: It is set with calf rennet and is one of the usual four cheeses on a pizza. Cashew cheeses ripened with the same mould now exist.
  - id: taleggio
    name: Taleggio
    origin: animal
    kind: dairy
    vegetarian: no
    all: taleggio | quartirolo | salva cremasco | strachitunt
    short: A square, soft cow's milk cheese from Lombardy, set with calf rennet.
    more: It melts into polenta and risotto. A spoon of cashew cream and white miso gives them the same richness.
  - id: fontina
    name: Fontina
    origin: animal
    kind: dairy
    vegetarian: no
    all: fontina | fontal | fromadzo
    short: An Alpine cow's milk cheese from the Aosta valley, made with calf rennet.
    more: It is the base of Italian fonduta and a common filling for gnocchi. A sauce of potato, oil and nutritional yeast is as silky.
  - id: asiago
    name: Asiago and Montasio
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: asiago | montasio | piave | monte veronese | vezzena
    short: Cow's milk cheeses from the mountains of north-east Italy, sold young or aged.
    more: American bakers scatter Asiago over bagels and focaccia. Onion or sesame toppings are the ones to choose instead.
  - id: italian-soft-cheese
    name: Italian soft cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: stracchino | crescenza | robiola | squacquerone | caciotta | bel paese
    it: tomino | tomini | primo sale | primosale | casatella | caprino | formaggella | italico | raviggiolo | prescinseua | casciotta | burrino | tuma | stracciatella vaccina | marzolino
    short: A young, mild Italian cheese of cow, goat or sheep's milk.
    more: Kinds such as stracchino and squacquerone are spread inside piadina and focaccia. Italian shops sell soya and rice versions for the same use.
  - id: italian-hard-cheese
    name: Italian aged cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: castelmagno | cacioricotta | raschera | bagoss
    it: toma | bitto | casera | valtellina casera | puzzone | murazzano | formai de mut | formaggio di fossa | bra duro | bra tenero | spressa | stelvio | piacentinu | vastedda | ubriaco | silter | maiorchino
    short: A firm regional Italian cheese, matured for months in cellars or caves.
    more: Most protected kinds are set with animal rennet and end up in filled pasta. Ravioli of squash or mushroom can be free of them, but check the dough for egg.
  - id: emmental
    name: Emmental
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: emmental | emmentaler | emmenthal
    en: swiss cheese | baby swiss
    es: emental | queso suizo
    it: emmenthaler | emmental svizzero
    nl: emmentaler kaas
    pt: emental | queijo suíço
    pl: ementaler | ementalski
    short: A firm, mild cow's milk cheese with large holes, first made in Switzerland.
    more: Grated, it tops most French gratins, quiches and ready meals. Breadcrumbs and olive oil brown into a crust without it.
  - id: gruyere
    name: Gruyère
    origin: animal
    kind: dairy
    vegetarian: no
    all: gruyère | greyerzer
    es: gruyer
    it: groviera | gruviera
    short: A dense, nutty Swiss cheese of raw cow's milk and calf rennet.
    more: It is melted into fondue and over onion soup. White wine, miso and cashews make a fondue without it.
  - id: comte
    name: Comté and Beaufort
    origin: animal
    kind: dairy
    vegetarian: no
    all: comté | beaufort
    fr: abondance
    short: Large pressed cheeses of raw cow's milk from the French Jura and Alps.
    more: A wheel of Comté takes about 400 litres of milk and is set with calf rennet. Aged nut cheeses have some of the same sweetness.
  - id: raclette
    name: Raclette
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: raclette
    de: Raclettekäse
    short: A washed Alpine cow's milk cheese made for melting over potatoes.
    more: It also flavours winter pizzas and crisps. Plant slices made for the raclette grill are sold in France and Switzerland.
  - id: swiss-cheese
    name: Swiss mountain cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: appenzeller | sbrinz | tête de moine | vacherin | vacherin fribourgeois | schabziger
    en: alpine cheese
    fr: appenzell | étivaz
    de: Bergkäse | Alpkäse | Almkäse | Heumilchkäse | Hobelkäse | Mutschli | Räßkäse
    it: formaggio di malga
    nl: bergkaas
    short: A strong cheese made from the milk of cows on Alpine pastures.
    more: It gives Käsespätzle and fondue mixes their punch, and is nearly always set with calf rennet. Fried onions and nutritional yeast supply some of that flavour.
  - id: brie
    name: Brie
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: brie | coulommiers | brie de meaux
    short: A wide, soft cow's milk cheese with a white mould rind, from east of Paris.
    more: The mould is a fungus, but everything beneath it is dairy. Cashew rounds are ripened with the same culture.
  - id: camembert
    name: Camembert
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: camembert
    pl: camemberta
    short: A small, runny cow's milk cheese from Normandy.
    more: Each one takes about two litres of milk, and it is often sold breaded for frying. Almond and cashew copies can be baked in the same way.
  - id: roquefort
    name: Roquefort
    origin: animal
    kind: dairy
    vegetarian: no
    all: roquefort
    short: A blue cheese of raw sheep's milk, ripened in caves in southern France.
    more: Animal rennet is required by its rules. Fermented tofu has a similar pungency in dressings.
  - id: blue-cheese
    name: Blue cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: danablu | cambozola | fourme d'ambert | bleu d'auvergne | saint agur | cabrales
    en: blue cheese | bleu cheese | danish blue | cashel blue | blue vinny | maytag blue
    fr: fromage bleu | fromage à pâte persillée | fourme | bleu des causses | bleu de gex | bleu de bresse | bresse bleu | bleu du vercors
    de: Blauschimmelkäse | Edelpilzkäse | Schimmelkäse | Bavaria blu
    es: queso azul | valdeón | gamonéu | gamonedo
    it: erborinato | formaggio erborinato
    nl: blauwschimmelkaas | blauwe kaas | schimmelkaas | blauwaderkaas
    pt: queijo azul
    pl: ser pleśniowy | rokpol | lazur
    short: Cheese pierced so that Penicillium mould grows through it in veins.
    more: The milk may be from cows, sheep or goats. In dips, tahini with miso and vinegar gives a like tang.
  - id: reblochon
    name: Reblochon
    origin: animal
    kind: dairy
    vegetarian: no
    all: reblochon | chevrotin
    short: A soft, washed cheese of raw cow's milk from Savoy, set with calf rennet.
    more: It is the cheese of tartiflette. Oat cream with smoked tofu makes a version of that bake.
  - id: french-soft-cheese
    name: French soft cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: chaource | brillat-savarin | saint-marcellin | saint-félicien | boursin | neufchâtel
    fr: saint-albray | caprice des dieux | chaumes | boursault | saint-andré | explorateur | carré de l'est | olivet cendré | gaperon | pérail | kiri | saint-môret | tartare ail et fines herbes | vache qui rit | pavé d'affinois | délice de bourgogne
    short: A creamy French cheese, fresh or briefly ripened, mostly of cow's milk.
    more: Several, such as Brillat-Savarin, have extra cream stirred into the curd. Herb and garlic spreads based on almonds are the easiest swap.
  - id: washed-rind-cheese
    name: Washed-rind cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: époisses | maroilles | livarot | pont-l'évêque | limburger | romadur
    fr: munster | munster géromé | langres | mont d'or | soumaintrain | vieux lille | boulette d'avesnes | herve
    de: Münsterkäse | Weißlacker | Backsteinkäse | Rotschmierkäse
    nl: hervekaas | rommedoe
    short: A soft cow's milk cheese rubbed with brine or spirits until it turns orange and pungent.
    more: Maroilles and Munster flavour tarts and sauces in northern and eastern France. Chinese fermented bean curd is the plant food with the nearest aroma.
  - id: french-pressed-cheese
    name: French pressed cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: mimolette | morbier | saint-nectaire | ossau-iraty | tomme | port salut | saint-paulin | babybel
    fr: cantal | laguiole | tome | tome fraîche | tomme de savoie | tome des bauges | tommette | bethmale | etorki | salers AOP | vieux pané | chamois d'or
    short: A semi-firm French cheese whose curd is pressed but not cooked.
    more: The family includes Cantal, Morbier and the many mountain tommes, of cow or sheep's milk. For aligot, mashed potato can be made stretchy with tapioca starch.
  - id: goat-cheese
    name: Goat's cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: chèvre | crottin | chabichou | picodon | rocamadour
    en: goat's cheese | goat cheese
    fr: fromage de chèvre | bûche de chèvre | crottin de chavignol | sainte-maure | valençay | selles-sur-cher | pélardon | banon | cabécou | pouligny-saint-pierre | rigotte | mothais
    de: Ziegenkäse | Ziegenfrischkäse
    es: queso de cabra | rulo de cabra
    it: formaggio di capra | formaggio caprino
    nl: geitenkaas
    pt: queijo de cabra
    pl: ser kozi | sera koziego
    short: A tangy white cheese of goat's milk, often shaped into logs.
    more: It is the default filling of vegetarian tarts and salads, so those are seldom vegan. Cultured macadamia or cashew logs crumble alike.
  - id: sheep-cheese
    name: Sheep's cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    en: sheep's cheese | sheep cheese | ewe's cheese
    fr: fromage de brebis
    de: Schafskäse | Schafkäse
    es: queso de oveja
    it: formaggio di pecora
    nl: schapenkaas
    pt: queijo de ovelha
    pl: ser owczy | sera owczego
    short: Cheese made from the milk of ewes.
    more: Some people who avoid cow's milk can eat it, but it is dairy all the same. Tofu marinated in brine and oregano suits the same salads.
  - id: feta
    name: Feta
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: feta | sirene | telemea | beyaz peynir
    en: fetta | salad cheese | brined cheese
    de: Fetakäse | Hirtenkäse | Salzlakenkäse | Balkankäse
    nl: witte kaas | fetakaas
    pl: fety | ser sałatkowy | ser solankowy
    short: A crumbly white cheese ripened in brine, made in Greece from sheep and goat's milk.
    more: It is stuffed into olives, peppers and filo pies. Blocks labelled Greek style and made of almonds or coconut oil are the plant kind.
  - id: halloumi
    name: Halloumi
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: halloumi | haloumi | hellim
    en: grilling cheese
    de: Grillkäse
    nl: grillkaas
    short: A springy Cypriot cheese of sheep, goat and cow's milk that can be grilled without melting.
    more: It is a frequent meat-free option in burgers and wraps. Pressed tofu soaked in salt and mint browns in the same way.
  - id: balkan-cheese
    name: Greek, Balkan and Middle Eastern cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: kefalotyri | kefalograviera | graviera | kasseri | kashkaval | kaşar | tulum peyniri | akkawi | nabulsi | sulguni | anthotyro | peynir | cașcaval | trappista | hermelín | korbáčik
    short: A regional cheese from the lands between Hungary and the Levant, often of sheep's milk.
    more: These are fried as saganaki or baked into börek and knafeh. Pastries filled with potato, spinach or nuts are the ones to check instead.
  - id: gouda
    name: Gouda
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: gouda
    de: Goudakäse
    nl: goudse kaas | goudse | goudakaas
    pl: goudy
    short: A Dutch cow's milk cheese, mild when young and crystalline when old.
    more: It is among the commonest cheeses on frozen pizza and in sliced packs. Plant slices in Gouda style use coconut oil and starch.
  - id: edam
    name: Edam
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: edam | edamer
    es: queso de bola
    nl: edammer
    pt: queijo flamengo | queijo do reino
    pl: edamski
    short: A Dutch cheese of partly skimmed cow's milk, shaped into a waxed ball.
    more: It has less fat than Gouda but is no less a milk product. Hummus or a plant slice fills the same sandwich.
  - id: dutch-cheese
    name: Dutch and Belgian cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: maasdam | maasdammer | maasdamer | leerdammer | beemster | old amsterdam | passendale
    en: leyden cheese
    nl: boerenkaas | leidse kaas | komijnekaas | nagelkaas | graskaas | belegen kaas | oude kaas | jonge kaas | abdijkaas | rookkaas | kernhem | milner | parrano | maredsous
    short: A semi-hard cow's milk cheese from the Low Countries, sometimes spiced with cumin or cloves.
    more: It goes into cheese soufflés, biscuits and croquettes. Caraway or cumin with nutritional yeast gives crackers a similar taste.
  - id: german-cheese
    name: German and Austrian cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: tilsiter | tilsit | butterkäse | obatzda | obazda | liptauer
    de: Harzer Käse | Harzer Roller | Handkäse | Sauermilchkäse | Graukäse | Steppenkäse | Wilstermarschkäse | Quargel | Rauchkäse | Räucherkäse | Bierkäse | Moosbacher | Spundekäs | Obatzter | Milbenkäse
    short: A cow's milk cheese or cheese spread from the German-speaking countries.
    more: The range runs from mild Butterkäse to sour, nearly fat-free Harzer. Sunflower-seed spreads are the common plant choice for the same bread.
  - id: nordic-cheese
    name: Nordic cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: havarti | jarlsberg | danbo | esrom | samsø | maribo | västerbotten | västerbottensost | prästost | herrgård | grevé | norvegia | brunost | gjetost | geitost | leipäjuusto | fynbo
    short: A cheese from Denmark, Sweden, Norway or Finland, mostly mild and made for slicing.
    more: Even brown, fudge-like brunost is dairy, being whey boiled down with cream. Oat-based slices and spreads are easy to find in the region.
  - id: manchego
    name: Manchego
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: manchego
    short: A firm Spanish cheese from the milk of Manchega ewes.
    more: In Mexico the same name means a mild melting cheese of cow's milk. Salted almonds go just as well with quince paste.
  - id: spanish-cheese
    name: Spanish regional cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: idiazábal | torta del casar | majorero | arzúa-ulloa | zamorano
    es: queso de tetilla | tetilla | mahón | roncal | queso de burgos | san simón da costa | queso ibérico | ibores | garrotxa | afuega'l pitu | cebreiro | payoyo | queso de la serena | tronchón | queso curado | queso semicurado | queso tierno
    short: A Spanish cheese of sheep, goat or cow's milk, from smoky Idiazábal to soft tetilla.
    more: A few are curdled with thistle flowers in place of rennet, which makes them vegetarian but not vegan. Olives and marinated artichokes are tapas without milk.
  - id: portuguese-cheese
    name: Portuguese regional cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: queijo serra da estrela | queijo são jorge
    pt: queijo da serra | queijo da ilha | queijo de azeitão | queijo de serpa | queijo de nisa | queijo de évora | rabaçal | terrincho | queijo de castelo branco | queijo curado | queijo amanteigado | queijo fresco
    short: A Portuguese cheese, typically of sheep's milk on the mainland and cow's milk in the Azores.
    more: The runny mountain kinds are set with cardoon, a thistle, but the milk is still an animal's. Lupin beans are the local plant snack to have with wine.
  - id: requeijao
    name: Requeijão
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: requeijão | catupiry
    short: A creamy Brazilian cheese spread, or in Portugal a soft whey cheese.
    more: It fills coxinhas, pastéis and pizza crusts. Cashew versions are widely sold in Brazil.
  - id: brazilian-cheese
    name: Brazilian cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: queijo minas | queijo coalho | queijo prato
    pt: minas frescal | minas padrão | queijo de coalho | queijo canastra | queijo meia cura | queijo colonial | queijo manteiga | queijo serrano
    short: A mild cow's milk cheese from Brazil, such as Minas, prato or coalho.
    more: It is kneaded into pão de queijo and grilled on sticks. Cassava rolls made with mashed potato have the same chew.
  - id: queso-fresco
    name: Queso fresco
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: queso fresco | queso blanco | queso panela
    es: quesillo | queso ranchero | queso costeño | queso campesino | queso de freír | queso llanero | queso de mano | queso guayanés | queso telita | queso paisa
    short: A white, unripened Latin American cheese of cow's milk.
    more: It is crumbled over beans and tacos or stuffed into arepas. Salted, crumbled tofu looks and behaves much the same.
  - id: mexican-cheese
    name: Mexican cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: cotija | queso oaxaca | asadero | queso chihuahua
    en: queso | queso quesadilla | oaxaca cheese | chihuahua cheese | enchilado cheese | anejo cheese
    es: queso añejo | queso menonita | queso de hebra | queso adobera | queso doble crema
    short: A Mexican cow's milk cheese, either stringy for melting or dry for grating.
    more: Cotija coats street corn, and Oaxaca fills quesadillas. Refried beans cooked in oil, or squash flowers, are traditional fillings without it.
  - id: south-american-cheese
    name: South American cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    en: chanco cheese
    fr: fromage chanco
    de: Chanco-Käse
    es: queso chanco | queso mantecoso | queso cremoso | cuartirolo | pategrás | queso mar del plata | queso tybo | tybo | queso colonia | queso paria | queso andino | queso gauda | queso paipa | queso de máquina
    it: formaggio chanco
    nl: chanco-kaas
    pt: queijo chanco
    pl: ser chanco
    short: A buttery cow's milk cheese from Argentina, Chile, Uruguay or the Andes.
    more: Most descend from recipes brought by Italian, Swiss and Dutch settlers. Fainá, a chickpea flatbread, is the pizzeria order that can do without it.
  - id: oscypek
    name: Oscypek and bryndza
    origin: animal
    kind: dairy
    vegetarian: unsure
    all: oscypek | bryndza
    de: Brimsen
    pl: oscypka | oscypki | bryndzy | bundz | bunc | redykołka | gołka | żętyca
    short: Sheep's milk cheeses made by shepherds in the Tatra mountains.
    more: Oscypek is smoked in a carved spindle shape, and bryndza is soft and salty. Grilled smoked tofu takes the same cranberry sauce.
  - id: polish-cheese
    name: Polish yellow cheese
    origin: animal
    kind: dairy
    vegetarian: unsure
    en: tylzycki cheese
    fr: fromage tylzycki
    de: Tylzycki-Käse
    es: queso tylzycki
    it: formaggio tylzycki
    nl: tylzycki-kaas
    pt: queijo tylzycki
    pl: ser tylżycki | tylżycki | ser podlaski | ser morski | ser królewski | ser salami | ser zamojski | ser koryciński | ser radamer | radamer | ser bursztyn | ser liliput | ser wędzony | rolada ustrzycka | ser smażony
    short: A mild, semi-hard cow's milk cheese from Poland.
    more: It is melted over zapiekanka and sliced for breakfast. A product called seropodobny swaps in vegetable fat but still contains milk protein.
