category: made
entries:
  - id: wine
    name: Wine
    origin: either
    vegetarian: unsure
    all: Chardonnay | Sauvignon | Riesling | Merlot | Chianti | Sauternes | Muscadet | Pinot noir | Cabernet | Gewürztraminer | Syrah | Malbec
    en: wine | red wine | white wine | rosé wine | cooking wine
    fr: vin | vins | vin blanc | vin rouge | vin rosé
    de: Wein | Weißwein | Rotwein | Roséwein
    es: vino | vinos | vino blanco | vino tinto
    it: vino | vini | vino bianco | vino rosso
    nl: wijn | witte wijn | rode wijn
    pt: vinho | vinho branco | vinho tinto
    pl: wino | wina | winem | winie | wino białe | wino czerwone
    short: The fermented juice of grapes.
    more: It is often cleared with egg white, casein, gelatine or isinglass, which are then filtered out and mostly go unlisted. Look for a vegan mark or the word unfined.
  - id: sparkling-wine
    name: Sparkling wine
    origin: either
    vegetarian: unsure
    all: champagne | prosecco
    en: sparkling wine
    fr: vin mousseux | crémant
    de: Sekt | Schaumwein | Champagner
    es: cava | vino espumoso | champán
    it: spumante | vino spumante
    nl: mousserende wijn
    pt: espumante vínico | vinho espumante | champanhe
    pl: wino musujące | szampan
    short: Wine that has fermented a second time under pressure.
    more: The base wine may be fined with milk or fish proteins, although many large houses have stopped. Ask the producer.
  - id: fortified-wine
    name: Fortified wine
    origin: either
    vegetarian: unsure
    all: Marsala
    en: fortified wine | sherry | port | port wine | Madeira wine | vermouth | cream sherry
    fr: porto | madère | xérès | vermouth | banyuls | pineau | pineau des Charentes | pommeau
    de: Sherry | Portwein | Wermutwein | Likörwein | Madeirawein
    es: jerez | vino de Jerez | oporto | vermut | Pedro Ximénez
    it: vino liquoroso | vermut | vermouth | vin santo
    nl: sherry | port | vermout
    pt: vinho do Porto | vinho da Madeira | vermute | xerez
    pl: sherry | porto | wermut
    short: Wine strengthened with grape spirit, such as sherry, port or Marsala.
    more: Gelatine and egg white are traditional for clearing it. The label need not say, so look for a vegan mark.
  - id: rice-wine
    name: Rice wine
    origin: plant
    all: mirin
    en: rice wine | sake | Shaoxing wine | Shaoxing rice wine
    fr: saké | vin de riz | alcool de riz
    de: Reiswein | Sake
    es: sake | vino de arroz
    it: sakè | vino di riso
    nl: rijstwijn | sake
    pt: saqué | vinho de arroz
    pl: sake | wino ryżowe
    short: A drink brewed from rice with koji mould and yeast.
    more: Mirin is the sweet kind used in Japanese cooking, and Shaoxing the amber Chinese one.
  - id: beer
    name: Beer
    origin: either
    vegetarian: unsure
    en: beer | ale | ales | lager | stout | porter
    fr: bière
    de: Bier | Pils | Weizenbier
    es: cerveza
    it: birra
    nl: bier | pils
    pt: cerveja
    pl: piwo | piwa | piwem | piwny
    short: A drink fermented from malted grain and flavoured with hops.
    more: Most bottled lager is vegan, but cask ales are often cleared with isinglass from fish, and some styles add lactose or honey. Ask the brewer or look for a vegan mark.
  - id: cider
    name: Cider
    origin: either
    vegetarian: unsure
    en: cider | cyder | perry
    fr: cidre
    de: Apfelwein | Cidre | Cider
    es: sidra
    it: sidro
    nl: cider | appelwijn
    pt: sidra
    pl: cydr | cydru
    short: The fermented juice of apples, or of pears for perry.
    more: Juice and yeast are all that it needs, but some large brands clear it with gelatine, which goes unlisted. Look for a vegan mark or ask the maker.
  - id: rum
    name: Rum
    origin: plant
    all: cachaça
    en: rum
    fr: rhum | rhum agricole
    de: Rum
    es: ron
    it: rum | rhum
    nl: rum
    pt: rum
    pl: rum | rumu
    short: A spirit distilled from molasses or sugar cane juice.
    more: Dark kinds take their colour from oak casks or caramel colour.
  - id: whisky
    name: Whisky
    origin: plant
    all: whisky
    en: whiskey | Scotch | bourbon whiskey
    de: Whiskey
    es: güisqui
    nl: whiskey
    pt: uísque
    short: A spirit distilled from grain and aged in oak.
    more: Distilling leaves it clear without the finings that beer may need.
  - id: brandy
    name: Brandy
    origin: plant
    all: brandy | cognac | armagnac | calvados | grappa | maraschino liqueur | rakia | slivovitz
    en: fruit brandy | kirsch
    fr: eau-de-vie | kirsch | marc de champagne | marc de Bourgogne
    de: Weinbrand | Branntwein | Kirschwasser | Obstbrand | Obstler | Tresterbrand | Kognak
    es: coñac | aguardiente | orujo de uva | pisco
    it: acquavite
    nl: brandewijn
    pt: aguardente | conhaque | bagaceira
    pl: koniak | winiak | śliwowica
    short: A spirit distilled from wine or other fermented fruit.
    more: Cognac starts as grapes, calvados as apples and kirsch as cherries.
  - id: vodka
    name: Vodka
    origin: plant
    all: vodka
    de: Wodka
    nl: wodka
    pt: vodca
    pl: wódka
    short: A neutral spirit distilled from grain or potatoes.
    more: It is filtered through charcoal, normally made from wood or coconut shell.
  - id: gin
    name: Gin
    origin: plant
    all: gin
    es: ginebra
    nl: jenever
    pt: gim
    pl: dżin
    short: A grain spirit flavoured with juniper berries.
    more: Coriander seed, angelica root and citrus peel are the other usual botanicals.
  - id: tequila
    name: Tequila
    origin: plant
    all: tequila
    short: A Mexican spirit distilled from the roasted heart of blue agave.
    more: The larva in some bottles belongs to mezcal, and is not allowed in tequila.
  - id: anise-spirit
    name: Aniseed spirit
    origin: plant
    all: pastis | ouzo
    en: anisette | absinthe
    fr: anisette | absinthe verte
    de: Anisschnaps | Absinth
    es: anisete | absenta
    it: anisetta | sambuca
    nl: anisette | Absinth
    pt: anisete | absinto
    pl: anyżówka | absynt
    short: A spirit flavoured with aniseed or star anise.
    more: It turns milky with water because the anise oil comes out of solution, and not because of any dairy.
  - id: liqueur
    name: Liqueur
    origin: either
    en: liqueur
    fr: liqueur
    de: Likör
    es: licor
    it: liquore
    nl: likeur
    pt: licor
    pl: likier
    short: A sweetened spirit flavoured with fruit, herbs or nuts.
    more: Clear ones are mostly vegan, but others contain cream, egg or honey, and some red ones carmine. Find out which kind it is.
  - id: orange-liqueur
    name: Citrus liqueur
    origin: plant
    all: triple sec | Cointreau | Grand Marnier | limoncello
    en: orange liqueur
    fr: liqueur d'orange
    de: Orangenlikör
    es: licor de naranja
    it: liquore all'arancia
    nl: sinaasappellikeur
    pt: licor de laranja
    pl: likier pomarańczowy
    short: A sweet spirit flavoured with orange or lemon peel.
    more: It is made from alcohol, peel, sugar and water, and any cloudiness is citrus oil.
  - id: amaretto
    name: Amaretto
    origin: plant
    all: amaretto
    short: An Italian liqueur that tastes of bitter almond.
    more: The taste usually comes from apricot kernels, and unlike amaretti biscuits it has no egg.
  - id: cream-liqueur
    name: Cream liqueur
    origin: animal
    kind: dairy
    en: cream liqueur | Irish cream
    fr: crème de whisky
    de: Sahnelikör
    es: crema de whisky | licor de crema
    it: crema di whisky
    nl: roomlikeur
    pt: licor de natas
    pl: likier śmietankowy
    short: A blend of spirit, sugar and dairy cream.
    more: Caseinate from milk keeps it from separating. Almond and oat versions are sold under their own names.
  - id: advocaat
    name: Advocaat and eggnog
    origin: animal
    kind: egg
    en: advocaat | eggnog | egg liqueur
    fr: liqueur aux œufs | lait de poule
    de: Eierlikör
    es: licor de huevo | rompope
    it: zabaione | liquore all'uovo
    nl: advocaat | eierlikeur
    pt: licor de ovo | gemada
    pl: ajerkoniak | likier jajeczny
    short: A thick drink of egg yolk, sugar and spirit.
    more: The yolk gives both its colour and its body, and eggnog adds milk. It is a common filling in German and Polish chocolates.
  - id: soft-drink
    name: Soft drink
    origin: either
    en: soft drink | lemonade | cordial | ginger beer | ginger ale | tonic water
    fr: limonade | boisson gazeuse
    de: Limonade | Erfrischungsgetränk
    es: refresco | limonada
    it: limonata | gassosa
    nl: frisdrank | limonade
    pt: refrigerante | limonada
    pl: lemoniada | oranżada
    short: A sweetened, flavoured drink without alcohol.
    more: Most are vegan, but a few use carmine, honey or colours carried in fish gelatine. Look at its parts, and ask about orange-coloured ones.
  - id: kombucha
    name: Kombucha
    origin: plant
    all: kombucha
    en: kombucha culture | scoby
    de: Kombuchakultur
    pl: kombucza
    short: Sweet tea fermented by a mat of yeast and bacteria.
    more: The rubbery mat is cellulose, and it lives on tea and sugar alone.
  - id: milky-coffee
    name: Milky coffee
    origin: either
    en: cappuccino | caffè latte | latte macchiato | mocha
    fr: cappuccino
    de: Cappuccino | Latte macchiato
    es: capuchino
    it: cappuccino
    nl: cappuccino
    pt: cappuccino
    pl: cappuccino
    short: Coffee made with steamed milk or a stand-in for it.
    more: It is dairy unless a plant drink is named, and instant mixes contain milk powder. As a flavour name it may mean only coffee, so check the parts.
  - id: milkshake
    name: Milkshake
    origin: animal
    kind: dairy
    en: milkshake
    fr: milk-shake
    de: Milchshake | Milchmischgetränk
    es: batido de leche
    it: frappè | milkshake
    nl: milkshake
    pt: batido de leite | milk-shake
    pl: koktajl mleczny
    short: A cold drink of milk or yogurt whisked with flavouring.
    more: Thick ones add ice cream as well. Plant versions are called shakes and name their base.
  - id: smoothie
    name: Smoothie
    origin: either
    all: smoothie
    it: frullato
    short: A thick drink of blended fruit.
    more: Many are fruit alone, but yogurt, honey and whey are common additions. Read what has gone into it.
  - id: drinking-chocolate
    name: Drinking chocolate
    origin: either
    en: drinking chocolate | hot chocolate
    fr: chocolat en poudre | poudre chocolatée
    de: Trinkschokolade | kakaohaltiges Getränkepulver | Schokoladenpulver
    es: chocolate a la taza | chocolate en polvo
    it: cioccolato in polvere | cioccolata calda
    nl: chocoladepoeder | cacaodrank
    pt: chocolate em pó
    pl: czekolada do picia | czekolada w proszku
    short: Cocoa powder mixed with sugar.
    more: The kind that you stir into milk is often vegan, while the just-add-water kind contains milk powder. Its parts will show which this is.
  - id: water-kefir
    name: Water kefir
    origin: plant
    all: tibicos
    en: water kefir | water kefir grains | water kefir cultures | coconut water kefir
    fr: kéfir d'eau | kéfir de fruits | grains de kéfir de fruits
    de: Wasserkefir | Wasserkefirkristalle | Wasserkefirkulturen | Japankristalle
    es: kéfir de agua
    it: kefir d'acqua | kefir di acqua
    nl: waterkefir | waterkefirkorrels
    pt: kefir de água
    pl: kefir wodny
    short: Sugar water fermented with grains of yeast and bacteria.
    more: It shares only its name with milk kefir. Its grains are grown on sugar and dried fruit.
  - id: fruit-creme
    name: Crème liqueur
    origin: plant
    all: crème de cassis | crème de menthe | crème de mûre | crème de violette
    en: crème de cacao | crème de framboise
    fr: crème de pêche | crème de framboise | crème de griotte | liqueur de cassis
    es: crema de cassis | licor de cassis
    it: crema di cassis
    short: A very sweet liqueur of fruit, mint or flowers steeped in spirit.
    more: The word crème refers to its syrupy body. Unlike a cream liqueur, it holds no milk.
  - id: bitter-aperitif
    name: Bitter aperitif
    origin: either
    vegetarian: unsure
    all: Campari | Aperol
    en: aromatic bitters
    it: bitter rosso | alchermes
    short: A bittersweet drink of herbs and roots steeped in alcohol.
    more: The red kinds were long coloured with cochineal, and in some countries they still are.
