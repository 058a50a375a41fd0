category: crop
entries:
  - id: vegetable
    name: Vegetables
    origin: plant
    en: vegetable | veg | veggies | root vegetable | sabzi
    fr: légume | légumes | crudités | macédoine de légumes
    de: Gemüse | Wurzelgemüse | Suppengrün | Suppengemüse
    es: verdura | hortaliza | vegetales
    it: verdura | ortaggio | ortaggi | vegetali
    nl: groente | groenten | groentes | soepgroente | rauwkost
    pt: legume | hortaliça | hortícola | produtos hortícolas | vegetais | verdura
    pl: warzywo | warzywa | warzyw | warzywny | jarzyny | jarzynowy | włoszczyzna
    short: The edible leaves, roots, stems and savoury fruits of plants.
    more: Before oil, fat or protein, the word means that the source is a plant.
  - id: greens
    name: Leafy greens
    origin: plant
    en: greens | leafy greens | salad leaves | mixed leaves | baby leaves | mesclun | microgreens | saag | mixed salad | salad greens | komatsuna | sea kale | pigweed | duckweed
    fr: mesclun | jeunes pousses | légumes-feuilles | mélange de salades
    de: Blattgemüse | Blattsalat | Pflücksalat | Mischsalat | Blutampfer | Eiskraut | Hirschhornwegerich | Geißfuß | Giersch | Wasserlinsen
    es: hojas verdes | brotes tiernos | mézclum | quelites | hoja santa
    it: misticanza | verdure a foglia | erbette | insalata a foglia | barba di frate | agretti | insalata mista
    nl: bladgroente | slamix | gemengde sla | zeekool | bloedzuring | hertshoornweegbree | eendenkroos
    pt: folhas verdes | folhosas | taioba | jambu | ora-pro-nóbis
    pl: warzywa liściaste | mix sałat
    short: Leaves that are eaten raw in salads or cooked as a vegetable.
    more: Bagged mixes vary with the season, so the label may not name each leaf.
  - id: tomato
    name: Tomato
    origin: plant
    all: Solanum lycopersicum | San Marzano
    en: tomato | tomatoes | beef tomato | beef tomatoes | beefsteak tomato | beefsteak tomatoes | oxheart tomato | cherry tomato | cherry tomatoes | plum tomato | plum tomatoes | Roma tomato | vine tomato | tamatar | tomato flesh | ox heart tomato | buffalo tomato | salad tomatoes
    fr: tomate | tomate cerise | tomate cœur de bœuf | tomates cœur de bœuf | chair de tomate | tomate grappe | caviar de tomates | tomate cornue | filets de tomate
    de: Tomate | Fleischtomate | Eiertomate | Kirschtomate | Cherrytomate | Ochsenherztomate | Strauchtomate | Tomatenfruchtfleisch | Tomatenfleisch | Paradeiser | Cocktailtomate | Honigtomate | Tomatenfilets
    es: tomate | jitomate | tomate cherry | tomate pera | tomate corazón de buey | carne de tomate | filetes de tomate
    it: pomodoro | pomodori | pomodorino | datterino | datterini | ciliegino | pelati | pomodoro cuore di bue | pomodori cuore di bue | filetti di pomodoro | pomodorini | pomodori a filetti | pomodoro a filetti
    nl: tomaat | tomaten | tomaatjes | vleestomaat | vleestomaten | kerstomaat | kerstomaten | cherrytomaat | cherrytomaten | trostomaten | pomodori | ossenhart tomaat | ossenharttomaten | honingtomaat | honingtomaten | snoeptomaatjes | snoeptomaten | snacktomaten | tomatenfilet
    pt: tomate | tomate cereja | tomate coração de boi | tomate chucha
    pl: pomidor | pomidorowy | pomidorki | pomidor bawole serce | pomidory bawole serce | pomidory koktajlowe | pomidorki koktajlowe
    short: The juicy red fruit of a South American nightshade, used as a vegetable.
    more: It is naturally high in glutamate, which is why it makes sauces taste savoury.
  - id: passata
    name: Passata and tomato purée
    origin: plant
    all: passata
    en: tomato purée | tomato paste | sieved tomatoes
    fr: concentré de tomate | coulis de tomate | purée de tomate
    de: Tomatenmark | passierte Tomaten
    es: tomate triturado | concentrado de tomate
    it: passata di pomodoro | concentrato di pomodoro
    nl: tomatenpuree | gezeefde tomaten | tomatenpasta
    pt: polpa de tomate | concentrado de tomate | massa de tomate
    pl: przecier pomidorowy | koncentrat pomidorowy | pasta pomidorowa | pasty pomidorowej
    short: Tomatoes sieved free of skins and seeds, and often boiled down.
    more: Double concentrate has at least 28 per cent solids, against about six in the fresh fruit.
  - id: tomatillo
    name: Tomatillo
    origin: plant
    all: tomatillo
    es: tomate de cáscara | miltomate
    short: A tart green Mexican fruit in a papery husk.
    more: It is the base of salsa verde and is closer to the physalis than to the tomato.
  - id: potato
    name: Potato
    origin: plant
    all: Solanum tuberosum
    en: potato | potatoes | aloo | Maris Piper | russet | Yukon Gold | salad potatoes
    fr: pomme de terre | pommes de terre | patate | ratte | pomme de terre de consommation | pommes de terre de consommation
    de: Kartoffel | Kartoffeln | Speisekartoffel | Erdapfel | Erdäpfel
    es: patata | papa | papas | chuño
    it: patata | patate
    nl: aardappel | aardappelen | krieltjes
    pt: batata
    pl: ziemniak | ziemniaczany | kartofle | kartoflany
    short: A starchy tuber first farmed in the Andes.
    more: Besides chips and crisps, it supplies a starch and a protein that sets when heated.
  - id: sweet-potato
    name: Sweet potato
    origin: plant
    all: Ipomoea batatas
    en: sweet potato | sweet potatoes | kumara
    fr: patate douce
    de: Süßkartoffel | Batate
    es: boniato | batata | camote
    it: patata dolce | patate dolci | patata americana | batata
    nl: zoete aardappel | bataat
    pt: batata-doce
    pl: batat | słodkie ziemniaki | słodki ziemniak
    short: The sweet root of a tropical vine, unrelated to the potato.
    more: Purple kinds are concentrated to give sweets and drinks a red colour.
  - id: yam
    name: Yam
    origin: plant
    all: Dioscorea | ube
    en: yam | yams | suran
    fr: igname
    de: Yams | Yamswurzel
    es: ñame
    it: igname
    nl: yam | yamswortel
    pt: inhame | cará
    pl: pochrzyn | jams
    short: A large, rough-skinned tropical tuber.
    more: It is a West African staple, drier and starchier than the sweet potato that Americans call by its name.
  - id: cassava
    name: Cassava
    origin: plant
    all: Manihot esculenta
    en: cassava | manioc | yuca | gari | garri
    fr: manioc
    de: Maniok | Kassava | Cassava
    es: yuca | mandioca
    it: manioca
    nl: cassave | maniok
    pt: mandioca | aipim | macaxeira | massa de mandioca | tucupi
    pl: maniok | kassawa
    short: A starchy tropical root from South America.
    more: It is soaked, dried or cooked to make it safe, and is the source of tapioca.
  - id: taro
    name: Taro
    origin: plant
    all: taro | Colocasia esculenta
    en: eddoe | dasheen | arbi | cocoyam
    es: malanga
    nl: tajer
    pl: kolokazja
    short: The starchy corm of a broad-leaved wetland plant.
    more: Its purple-flecked flesh is fried as crisps and flavours Asian drinks.
  - id: onion
    name: Onion
    origin: plant
    all: Allium cepa
    en: onion | pyaz | Vidalia | silverskin onion
    fr: oignon | ognon | oignon grelot | oignon de Roscoff
    de: Zwiebel | Zwiebeln | Silberzwiebel | Speisezwiebel | Gemüsezwiebel
    es: cebolla | cebollita | cebolla dorada
    it: cipolla | cipolline | borettane | lampascioni
    nl: ui | uien | uitjes | ajuin | zilveruitjes | zilverui | saladeui
    pt: cebola | cebola dourada
    pl: cebula | cebulka | cebulowy | cebulka perłowa | cebula perłowa
    short: A layered bulb that is the starting point of most savoury cooking.
    more: Its sharp sulphur compounds turn sweet when it is cooked slowly.
  - id: spring-onion
    name: Spring onion
    origin: plant
    all: Allium fistulosum
    en: spring onion | scallion | green onion | salad onion | Welsh onion
    fr: ciboule | cébette | oignon nouveau | oignon vert | cive
    de: Frühlingszwiebel | Lauchzwiebel
    es: cebolleta | cebolla de verdeo | cebollín | calçot
    it: cipollotto
    nl: lente-ui | lente-uitjes | bosui | bosuitjes | stengelui
    pt: cebolinha | ceboleta
    pl: dymka | cebula dymka
    short: A young onion eaten with its green leaves.
    more: Dried rings of it are the green flecks in instant noodles.
  - id: shallot
    name: Shallot
    origin: plant
    en: shallot | eschalot | echalion
    fr: échalote
    de: Schalotte
    es: chalota | chalote | escalonia
    it: scalogno
    nl: sjalot | sjalotten | sjalotjes
    pt: chalota | échalote
    pl: szalotka
    short: A small, mild onion that grows in clusters.
    more: Its fine layers melt away in sauces and fry to a crisp topping.
  - id: garlic
    name: Garlic
    origin: plant
    all: Allium sativum
    en: garlic | garlic clove | clove of garlic | lahsun | lehsun | elephant garlic
    fr: ail | aulx | gousse d'ail
    de: Knoblauch | Knoblauchzehe
    es: ajo | ajos | diente de ajo | ajetes
    it: aglio | agli | spicchio d'aglio
    nl: knoflook | look | knoflookpasta
    pt: alho | alhos | dente de alho | massa de alho
    pl: czosnek | czosnku | czosnkiem | czosnkowy | pasta czosnkowa
    short: A pungent bulb made up of cloves.
    more: Its smell forms only when a clove is cut, and black garlic is the same bulb aged in gentle heat.
  - id: leek
    name: Leek
    origin: plant
    all: Allium porrum
    en: leek
    fr: poireau | poireaux
    de: Lauch | Porree
    es: puerro | poro
    it: porro | porri
    nl: prei | preien
    pt: alho-francês | alho-poró | alho-porro
    pl: por | pora | pory | porów | porem
    short: A mild relative of the onion with a long white stem.
    more: Growers heap soil around it to keep the stem pale and tender.
  - id: carrot
    name: Carrot
    origin: plant
    all: Daucus carota
    en: carrot | gajar | Chantenay
    fr: carotte
    de: Karotte | Möhre | Mohrrübe | Rüebli | Babykarotte | Möhrchen
    es: zanahoria
    it: carota | carote
    nl: wortel | wortelen | worteltjes | peen | winterpeen
    pt: cenoura
    pl: marchew | marchwi | marchewka | marchewek | marchwiowy | marchewkowy
    short: A sweet, crunchy root, most often orange.
    more: Concentrates of orange and black carrots are widely used to colour food.
  - id: parsnip
    name: Parsnip
    origin: plant
    all: Pastinaca sativa
    en: parsnip
    fr: panais
    de: Pastinake
    es: chirivía
    it: pastinaca
    nl: pastinaak | pastinaken
    pt: pastinaca | cherovia
    pl: pasternak
    short: A cream-coloured root related to the carrot.
    more: Frost turns some of its starch to sugar, so winter roots are the sweetest.
  - id: celery
    name: Celery
    origin: plant
    all: Apium graveolens
    en: celery | celery heart | celery rib | ajmoda
    fr: céleri | céleri branche | cœur de céleri
    de: Sellerie | Staudensellerie | Stangensellerie
    es: apio
    it: sedano | cuore di sedano
    nl: selderij | selder | selderie | bleekselderij
    pt: aipo | salsão
    pl: seler | selerowy | seler naciowy
    short: A marsh plant grown for its crisp stalks, leaves and aromatic seeds.
    more: It underlies most stocks, and European labels must mark it as an allergen.
  - id: celeriac
    name: Celeriac
    origin: plant
    en: celeriac | celery root
    fr: céleri-rave
    de: Knollensellerie
    es: apionabo | apio nabo
    it: sedano rapa
    nl: knolselderij | knolselder
    pt: aipo-rábano
    pl: seler korzeniowy | korzeń selera
    short: A kind of celery grown for its knobbly, swollen base.
    more: It stores all winter, and counts as celery for allergy purposes.
  - id: beetroot
    name: Beetroot
    origin: plant
    all: Beta vulgaris
    en: beetroot | beet | beets | red beet | chukandar
    fr: betterave | betterave rouge
    de: Rote Bete | Rote Beete | Bete | Beete | Rande | Rote Rübe
    es: remolacha | betabel | betarraga
    it: barbabietola | rapa rossa | rape rosse
    nl: biet | bieten | bietjes | rode biet | kroot
    pt: beterraba
    pl: burak | buraczki | buraczany | burak ćwikłowy | botwina | botwinka
    short: A sweet, earthy root with deep crimson flesh.
    more: Its juice is a common plant alternative to carmine, and makes meat-free burgers look pink.
  - id: radish
    name: Radish
    origin: plant
    all: Raphanus sativus | daikon
    en: radish | radishes | mooli
    fr: radis
    de: Radieschen | Rettich
    es: rábano | rabanito
    it: ravanello | ramolaccio
    nl: radijs | radijzen | radijsjes | rammenas | rettich
    pt: rabanete | rábano
    pl: rzodkiew | rzodkwi | rzodkiewka | rzodkiewek
    short: A crisp, peppery root of the cabbage family.
    more: Red-fleshed kinds are concentrated as a food colour, and long white ones are pickled.
  - id: turnip
    name: Turnip
    origin: plant
    en: turnip | shalgam
    fr: navet
    de: Rübe | Rüben | Speiserübe | Mairübe | Navette | Mairübchen | Butterrübe
    es: nabo | nabos
    it: rapa | rape
    nl: raap | rapen | meiraap | meiknol | boterraap
    pt: nabo | nabos
    pl: rzepa | rzepy
    short: A round white root with a mild mustard taste.
    more: In the Middle East it is pickled with beetroot until it turns pink.
  - id: swede
    name: Swede
    origin: plant
    all: rutabaga
    en: swede | neeps
    fr: chou-navet
    de: Steckrübe | Kohlrübe
    es: colinabo
    it: navone
    nl: koolraap
    pt: couve-nabo
    pl: brukiew | brukwi
    short: A yellow-fleshed root that arose as a cross of turnip and cabbage.
    more: Its firm dice give the crunch to British sweet pickle.
  - id: turnip-greens
    name: Turnip greens
    origin: plant
    en: turnip greens | turnip tops | rapini | broccoli rabe
    fr: fanes de navet
    de: Stängelkohl | Rübstiel
    es: grelos | nabizas
    it: cime di rapa | friarielli
    nl: raapstelen
    pt: grelos | nabiças
    pl: rzepa brokułowa
    short: The leaves and flowering shoots of the turnip.
    more: Their bitterness is prized in Galicia, Portugal and southern Italy.
  - id: kohlrabi
    name: Kohlrabi
    origin: plant
    en: kohlrabi
    fr: chou-rave
    de: Kohlrabi
    es: colirrábano
    it: cavolo rapa
    nl: koolrabi
    pt: couve-rábano
    pl: kalarepa
    short: A cabbage grown for its round, swollen stem.
    more: Peeled, it tastes like a sweet broccoli stalk.
  - id: cabbage
    name: Cabbage
    origin: plant
    all: Brassica oleracea
    en: cabbage | savoy | savoy cabbage | sweetheart cabbage | hispi
    fr: chou | choux | chou de Milan | chou cabus | chou cœur de bœuf
    de: Kohl | Weißkohl | Weißkraut | Wirsing | Spitzkohl | Kraut | Kabis | Butterkohl | Wirz
    es: col | coles | repollo | berza | col corazón de buey
    it: cavolo | verza | cavolo cappuccio | cappuccio
    nl: kool | wittekool | spitskool | savooiekool | savooikool
    pt: couve | repolho | couve-lombarda | couve-coração | couve coração de boi
    pl: kapusta | kapuściany | kapusta włoska
    short: A vegetable with a dense head of thick leaves.
    more: It is the same species as kale, broccoli and cauliflower, bred into another shape.
  - id: red-cabbage
    name: Red cabbage
    origin: plant
    en: red cabbage
    fr: chou rouge
    de: Rotkohl | Rotkraut | Blaukraut
    es: lombarda | col lombarda | repollo morado
    it: cavolo rosso
    nl: rodekool
    pt: couve-roxa | repolho roxo
    pl: kapusta czerwona | czerwona kapusta
    short: A cabbage coloured purple by anthocyanins.
    more: The pigment turns red in acid and blue in alkali, so it serves as a colouring too.
  - id: sauerkraut
    name: Sauerkraut
    origin: plant
    en: sauerkraut
    fr: chou fermenté | chou à choucroute | choucroute crue | jus de choucroute
    de: Sauerkraut
    es: chucrut
    it: crauti
    nl: zuurkool
    pt: chucrute
    pl: kapusta kiszona | kiszona kapusta | kapusta kwaszona
    short: Shredded cabbage fermented in its own salted juice.
    more: The sourness is lactic acid made by bacteria on the leaves, which has no link to milk.
  - id: chinese-cabbage
    name: Chinese leaves
    origin: plant
    all: pak choi | bok choy | choi sum | tatsoi | mizuna
    en: Chinese cabbage | Chinese leaf | Chinese leaves | napa | napa cabbage | wombok | pak choy | gai lan | pok choi | kai-lan
    fr: chou chinois | pe-tsaï
    de: Chinakohl | Senfkohl
    es: col china
    it: cavolo cinese
    nl: Chinese kool | paksoi
    pt: couve-chinesa
    pl: kapusta pekińska | kapusta chińska
    short: A group of juicy, mild East Asian cabbages.
    more: The long-headed napa kind is the one that is fermented for kimchi.
  - id: kale
    name: Kale
    origin: plant
    en: kale | curly kale | cavolo nero | collard | collard greens | spring greens | dinosaur kale
    fr: kale | chou kale | chou frisé
    de: Grünkohl | Federkohl | Schwarzkohl | Palmkohl
    es: kale | col rizada
    it: cavolo nero | cavolo riccio | kale
    nl: boerenkool | palmkool
    pt: couve-manteiga | couve-galega | couve-frisada | couve-portuguesa | kale
    pl: jarmuż
    short: A loose-leaved cabbage that forms no head.
    more: It stands through hard frost, and its sturdy leaves bake into crisps.
  - id: broccoli
    name: Broccoli
    origin: plant
    all: broccoli
    en: broccolini | calabrese | tenderstem
    fr: brocoli
    de: Brokkoli
    es: brócoli | brécol | bimi
    it: broccolo | broccoletti
    pt: brócolos | brócolis
    pl: brokuł | brokułowy
    short: A cabbage eaten for its head of green flower buds.
    more: It is cut before the buds open, as they then turn yellow and bitter.
  - id: cauliflower
    name: Cauliflower
    origin: plant
    all: romanesco
    en: cauliflower | gobi | gobhi
    fr: chou-fleur | choux-fleurs
    de: Blumenkohl | Karfiol
    es: coliflor
    it: cavolfiore
    nl: bloemkool
    pt: couve-flor
    pl: kalafior | kalafiorowy
    short: A cabbage with a tight white head of undeveloped flowers.
    more: Grated, it stands in for rice or for the flour in pizza bases.
  - id: brussels-sprout
    name: Brussels sprout
    origin: plant
    en: Brussels sprout | Brussel sprout
    fr: chou de Bruxelles | choux de Bruxelles
    de: Rosenkohl | Kohlsprossen
    es: col de Bruselas | coles de Bruselas
    it: cavolini di Bruxelles | cavoletti di Bruxelles | cavolo di Bruxelles | cavoli di Bruxelles
    nl: spruitjes | spruiten | spruitkool
    pt: couve-de-bruxelas
    pl: brukselka | kapusta brukselska
    short: A miniature cabbage that buds along a tall stalk.
    more: Modern varieties have been bred to be much less bitter than the old ones.
  - id: spinach
    name: Spinach
    origin: plant
    all: Spinacia oleracea
    en: spinach | palak
    fr: épinard
    de: Spinat | Blattspinat
    es: espinaca
    it: spinacio | spinaci | spinacino
    nl: spinazie | bladspinazie | spinazie gehakt | spinazie fijn gehakt
    pt: espinafre
    pl: szpinak | szpinakowy
    short: A soft, dark green leaf that wilts in seconds.
    more: Dried and powdered, it is what colours green pasta and wraps.
  - id: water-spinach
    name: Water spinach
    origin: plant
    all: kangkong
    en: water spinach | ong choy
    fr: liseron d'eau
    de: Wasserspinat
    es: espinaca de agua
    it: spinacio d'acqua
    nl: waterspinazie | kangkoeng
    pt: espinafre-d'água
    pl: szpinak wodny
    short: A hollow-stemmed leaf vegetable of tropical wetlands.
    more: It belongs to the morning glory family and stays crunchy in a stir-fry.
  - id: chard
    name: Chard
    origin: plant
    en: chard | Swiss chard | silverbeet
    fr: blette | bette | poirée | côtes de blettes | côtes de bettes
    de: Mangold | Krautstiel
    es: acelga
    it: bietola | bieta | biete
    nl: snijbiet | warmoes
    pt: acelga
    pl: boćwina | burak liściowy
    short: A beet grown for its broad leaves and fleshy stalks.
    more: The stalks may be white, yellow or red, and take longer to cook than the leaf.
  - id: lettuce
    name: Lettuce
    origin: plant
    all: Lactuca sativa | lollo rosso | lollo bionda | batavia | iceberg
    en: lettuce | romaine | cos | little gem | butterhead | butter lettuce | butterhead lettuce | romaine hearts | lettuce hearts | oak leaf lettuce | deer tongue lettuce
    fr: laitue | romaine | sucrine | cœur de laitue | laitue beurre | feuille de chêne | salade frisée | salade verte | salade iceberg | salade romaine | salade batavia
    de: Kopfsalat | Eisbergsalat | Eissalat | Romanasalat | Römersalat | Salatherzen | Buttersalat | Eichblattsalat | Lattich | Gartensalat | Bindesalat
    es: lechuga | cogollo | lechuga mantecosa | lechuga mantequilla | corazones de lechuga | lechuga trocadero
    it: lattuga | lattughino | cuori di lattuga | insalata iceberg | insalata riccia | insalata romana | insalata gentile
    nl: sla | kropsla | ijsbergsla | botersla | eikenbladsla | bindsla | romeinse sla
    pt: alface | alface manteiga | alface americana
    pl: sałata | sałata masłowa | sałaty masłowej | sałata lodowa | sałata rzymska
    short: The commonest salad leaf, a member of the daisy family.
    more: Its Latin name refers to the white sap that seeps from a cut stem.
  - id: lambs-lettuce
    name: Lamb's lettuce
    origin: plant
    all: Valerianella
    en: lamb's lettuce | corn salad | mâche | lamb lettuce
    fr: mâche | doucette
    de: Feldsalat | Vogerlsalat | Nüsslisalat | Rapunzel
    es: canónigo
    it: valerianella | songino | soncino
    nl: veldsla
    pt: canónigos | alface-de-cordeiro
    pl: roszponka
    short: A small, soft winter salad leaf that grows in rosettes.
    more: It began as a weed of cornfields, and only its name has to do with sheep.
  - id: rocket
    name: Rocket
    origin: plant
    all: rucola | Eruca sativa
    en: rocket | arugula | salad rocket
    fr: roquette
    de: Rauke
    es: rúcula | arúgula | roqueta | rúgula
    it: rughetta | ruchetta
    nl: raketsla
    pt: rúcula
    pl: rukola
    short: A jagged salad leaf with a peppery bite.
    more: The heat comes from mustard oils and grows stronger as the plant ages.
  - id: endive
    name: Endive
    origin: plant
    all: Cichorium endivia
    en: endive | escarole | frisée
    fr: endive | scarole | frisée
    de: Endivie | Frisée
    es: endibia | endivia | escarola
    it: indivia | scarola | insalata belga
    nl: andijvie | krulandijvie
    pt: endívia | escarola
    pl: endywia
    short: A slightly bitter salad plant related to chicory.
    more: Growers shade its centre to keep the inner leaves pale and mild.
  - id: radicchio
    name: Radicchio
    origin: plant
    all: radicchio
    fr: trévise
    es: achicoria roja
    it: trevisano | radicchio trevigiano
    nl: roodlof
    short: A red Italian chicory with white ribs.
    more: Grilling softens its marked bitterness.
  - id: watercress
    name: Watercress
    origin: plant
    all: Nasturtium officinale
    en: watercress
    fr: cresson | cresson de fontaine
    de: Brunnenkresse
    es: berro
    it: crescione
    nl: waterkers
    pt: agrião | agriões
    pl: rukiew wodna | rukwi wodnej
    short: A peppery leaf grown in beds of running water.
    more: It is one of the oldest leaf vegetables and a relative of mustard.
  - id: cress
    name: Cress
    origin: plant
    all: Lepidium sativum
    en: cress | garden cress | halim | salad cress
    fr: cresson alénois
    de: Kresse | Gartenkresse
    es: mastuerzo
    it: crescione inglese
    nl: tuinkers | sterrenkers
    pt: mastruço
    pl: rzeżucha
    short: A hot-tasting herb cut as a tiny seedling.
    more: It is ready about a week after sowing and needs no soil.
  - id: purslane
    name: Purslane
    origin: plant
    all: Portulaca oleracea
    en: purslane
    fr: pourpier
    de: Portulak | Postelein
    es: verdolaga
    it: portulaca | porcellana
    nl: postelein
    pt: beldroega
    pl: portulaka
    short: A creeping plant with succulent, lemony leaves.
    more: It has an unusual amount of omega-3 fat for a leaf.
  - id: sorrel
    name: Sorrel
    origin: plant
    all: Rumex acetosa
    en: sorrel | sheep sorrel | sheep's sorrel
    fr: oseille
    de: Sauerampfer
    es: acedera
    it: acetosa
    nl: zuring | schapenzuring
    pt: azedinha
    pl: szczaw | szczawiu | szczawiowy
    short: A spear-shaped leaf with a sharp, sour taste.
    more: Oxalic acid gives the tang that defines Polish sorrel soup.
  - id: fat-hen
    name: Fat hen
    origin: plant
    all: Chenopodium album
    en: fat hen | lamb's quarters | goosefoot | bathua
    fr: chénopode
    de: Gänsefuß
    es: cenizo | huauzontle
    it: farinello
    nl: melganzenvoet | ganzenvoet
    pt: ansarina
    pl: lebioda
    short: A wild leaf related to quinoa, cooked like spinach.
    more: Its farmyard names come from its use as feed and from the shape of its leaves.
  - id: samphire
    name: Samphire
    origin: plant
    all: Salicornia
    en: samphire | glasswort | sea asparagus | marsh samphire
    fr: salicorne
    de: Queller | Meeresspargel
    es: espárrago de mar
    it: asparago di mare
    nl: zeekraal
    pl: soliród
    short: A jointed, succulent plant of salt marshes.
    more: It takes up so much sea salt that it is dried and ground as a seasoning.
  - id: sea-aster
    name: Sea aster
    origin: plant
    all: Aster tripolium
    en: sea aster
    fr: aster maritime
    de: Strandaster
    es: áster marino
    it: astro marino
    nl: lamsoor | lamsoren | zeeaster
    pt: áster-marítimo
    pl: aster solny
    short: A salty, fleshy leaf gathered on North Sea mudflats.
    more: The Dutch call it lamb's ear because of its shape.
  - id: cucumber
    name: Cucumber
    origin: plant
    all: Cucumis sativus
    en: cucumber | kheera | kachri
    fr: concombre
    de: Gurke | Salatgurke | Schlangengurke
    es: pepino
    it: cetriolo
    nl: komkommer | snackkomkommer
    pt: pepino
    pl: ogórek | ogórka | ogórki | ogórków | ogórkowy
    short: A long green fruit of the gourd family, eaten raw.
    more: About 95 per cent of it is water.
  - id: gherkin
    name: Gherkin
    origin: plant
    all: cornichon
    en: gherkin
    de: Gewürzgurke | Essiggurke | Cornichons
    es: pepinillo
    it: cetriolino | cetriolini
    nl: augurk | augurken
    pt: pepininho | maxixe
    pl: korniszon
    short: A small, bumpy cucumber grown for pickling.
    more: It is picked a few days after flowering, while the seeds are still soft.
  - id: courgette
    name: Courgette
    origin: plant
    en: courgette | zucchini | vegetable marrow | baby marrow | summer squash | pattypan | custard squash
    fr: courgette | pâtisson
    de: Zucchini | Zucchetti | Patisson
    es: calabacín | calabacines | calabacita | zapallito
    it: zucchina | zucchine | zucchino
    nl: courgette
    pt: curgete | courgette | abobrinha
    pl: cukinia | cukinii | kabaczek | patison
    short: A summer squash picked young, with soft skin and seeds.
    more: Left on the plant, it swells into a marrow.
  - id: pumpkin
    name: Pumpkin
    origin: plant
    all: Cucurbita | hokkaido | kabocha
    en: pumpkin | squash | winter squash | kaddu | pumpkin flesh | pumpkin butter | red kuri | kuri squash | spaghetti squash | cheese pumpkin | honeynut squash
    fr: potiron | citrouille | courge | potimarron | giraumon | courge musquée | courge spaghetti
    de: Kürbis | Kürbisse | Kürbisfleisch | Butterkürbis | Moschuskürbis | Spaghettikürbis | Muskatkürbis
    es: calabaza | zapallo | auyama | ahuyama
    it: zucca | zucche | zucca spaghetti
    nl: pompoen | muskaatpompoen | spaghettipompoen
    pt: abóbora | jerimum | moranga
    pl: dynia | dyni | dynię | dyniowy | dynia makaronowa
    short: A hard-skinned gourd with sweet orange flesh.
    more: It keeps for months, and its concentrate gives foods a warm yellow.
  - id: butternut-squash
    name: Butternut squash
    origin: plant
    all: butternut
    en: butternut squash | butternut pumpkin | buttercup squash
    fr: courge butternut | doubeurre
    de: Butternusskürbis | Butternutkürbis | Butternuss
    es: calabaza moscada | calabaza cacahuete | calabaza mantequilla
    it: zucca violina
    nl: flespompoen | butternutpompoen
    pt: abóbora-manteiga | abóbora-menina
    pl: dynia piżmowa | dynia masłowa
    short: A pear-shaped winter squash with dense, smooth flesh.
    more: It is named after its taste and has neither butter nor nuts in it.
  - id: fig-leaf-gourd
    name: Fig-leaf gourd
    origin: plant
    all: Cucurbita ficifolia
    en: fig-leaf gourd | shark fin melon
    fr: courge de Siam
    de: Feigenblattkürbis
    es: cabello de ángel | cidra cayote | chilacayote | alcayota
    it: zucca del Siam
    nl: vijgenbladpompoen
    pt: gila | chila
    pl: dynia figolistna
    short: A gourd whose white flesh cooks into fine strands.
    more: Simmered in syrup it becomes angel's hair, a filling for Spanish and Portuguese pastries.
  - id: bitter-gourd
    name: Bitter gourd
    origin: plant
    all: Momordica charantia | karela
    en: bitter gourd | bitter melon
    fr: margose
    de: Bittermelone | Bittergurke
    es: melón amargo
    it: zucca amara
    nl: sopropo
    pt: melão-de-são-caetano
    pl: przepękla
    short: A warty, intensely bitter Asian gourd.
    more: Cooks salt or blanch it to draw out some of the bitterness.
  - id: gourd
    name: Gourd
    origin: plant
    all: Lagenaria | Benincasa
    en: gourd | bottle gourd | ash gourd | ridge gourd | snake gourd | winter melon | lauki | dudhi | tinda | parwal
    fr: calebasse
    de: Flaschenkürbis | Wachskürbis
    es: calabaza de peregrino
    it: cucuzza
    nl: fleskalebas | kalebas
    pt: cabaça
    pl: tykwa
    short: A group of mild, watery Asian vegetables related to the marrow.
    more: The bottle gourd goes into curries, and the ash gourd is candied as petha.
  - id: chayote
    name: Chayote
    origin: plant
    all: chayote
    en: choko | chow chow
    fr: christophine | chouchou
    pt: chuchu
    pl: kolczoch
    short: A pale green, pear-shaped gourd from Central America.
    more: It has a single soft seed and stays crisp when cooked.
  - id: aubergine
    name: Aubergine
    origin: plant
    all: Solanum melongena
    en: aubergine | eggplant | egg plant | brinjal | baingan | garden egg | turkey berry
    fr: aubergine | caviar d'aubergine
    de: Aubergine | Eierfrucht | Melanzani
    es: berenjena
    it: melanzana
    nl: aubergine | eierplant | eiervrucht
    pt: beringela | berinjela | jiló
    pl: bakłażan | oberżyna
    short: A glossy purple fruit of the nightshade family, cooked as a vegetable.
    more: The name eggplant comes from early varieties that were small, white and oval.
  - id: sweet-pepper
    name: Sweet pepper
    origin: plant
    all: Capsicum annuum
    en: sweet pepper | bell pepper | red pepper | green pepper | yellow pepper | orange pepper | peppers | capsicum | pimiento | pimento | piquillo | shimla mirch
    fr: poivron | piquillo | poivron corne de bœuf | poivron corne de taureau | piment corne de bœuf
    de: Gemüsepaprika | Paprikaschote | Spitzpaprika | Peperoni | Ochsenhornpaprika | Stierhornpaprika
    es: pimiento | pimientos | morrón | pimiento morrón | piquillo | ñora | pimiento choricero | pimiento cuerno de toro
    it: peperone | peperoni | friggitelli | peperone corno di bue | peperone corno di toro | peperoni corno
    nl: puntpaprika | rode paprika | groene paprika | gele paprika | paprikapasta
    pt: pimento | pimentos | pimentão | pimentões | massa de pimentão
    pl: papryka czerwona | papryka zielona | papryka żółta | pasta paprykowa
    short: A hollow, crunchy capsicum with no heat.
    more: Green ones are simply unripe, and sweeten as they turn yellow or red.
  - id: okra
    name: Okra
    origin: plant
    all: okra
    en: lady's fingers | ladies fingers | bhindi
    fr: gombo
    de: Okraschote
    es: quimbombó | ocra | quingombó
    it: gombo | ocra
    pt: quiabo
    pl: piżmian
    short: A ridged green pod from the mallow family.
    more: Its slippery juice thickens gumbo and West African stews.
  - id: asparagus
    name: Asparagus
    origin: plant
    all: Asparagus officinalis
    en: asparagus
    fr: asperge
    de: Spargel
    es: espárrago | yemas de espárrago | triguero
    it: asparago | asparagi
    nl: asperge
    pt: espargo | aspargo
    pl: szparag | szparagowy
    short: The spring shoot of a long-lived perennial plant.
    more: White spears are the same plant as green, grown under soil away from light.
  - id: artichoke
    name: Artichoke
    origin: plant
    all: Cynara scolymus
    en: artichoke | globe artichoke | artichoke heart | hearts of artichoke | artichoke bottom
    fr: artichaut | cœur d'artichaut | cœurs d'artichauts | fond d'artichaut
    de: Artischocke | Artischockenherz | Artischockenherzen | Artischockenböden
    es: alcachofa | alcaucil | corazón de alcachofa | corazones de alcachofa
    it: carciofo | carciofi | carciofini | cuori di carciofo | cuori di carciofi | cuore di carciofo
    nl: artisjok | artisjokken | artisjokhart | artisjokharten | artisjokkenharten
    pt: alcachofra | coração de alcachofra | corações de alcachofra
    pl: karczoch | serca karczochów | serca karczocha
    short: The unopened flower bud of a large thistle.
    more: Its heart is the tender centre that is left when the tough scales are trimmed off.
  - id: cardoon
    name: Cardoon
    origin: plant
    all: Cynara cardunculus
    en: cardoon | thistle
    fr: cardon | chardon
    de: Kardone | Kardy
    es: cardo
    it: cardo | cardi
    nl: kardoen
    pt: cardo | cardo-de-coalho
    pl: kard | karczoch hiszpański
    short: A thistle grown for its thick, celery-like stalks.
    more: Its flowers can curdle milk, and serve as a plant rennet in Iberia.
  - id: jerusalem-artichoke
    name: Jerusalem artichoke
    origin: plant
    all: topinambur | Helianthus tuberosus
    en: Jerusalem artichoke | sunchoke
    fr: topinambour
    es: tupinambo | pataca
    it: topinambour
    nl: aardpeer | aardperen
    pt: tupinambo
    pl: słonecznik bulwiasty
    short: The knobbly tuber of a kind of sunflower.
    more: It stores inulin in place of starch, which makes it sweet and rather windy.
  - id: palm-heart
    name: Heart of palm
    origin: plant
    all: palmito
    en: heart of palm | hearts of palm | palm heart
    fr: cœur de palmier | cœurs de palmier
    de: Palmherz | Palmherzen | Palmenherzen
    es: palmitos | corazón de palma | corazones de palma | corazones de palmito
    it: cuore di palma | cuori di palma
    nl: palmhart | palmharten
    pt: coração de palmeira | coração de palmito
    pl: serca palmy | serce palmy | serca palmowe
    short: The tender white core of a palm's growing stem.
    more: It flakes when pulled apart, so it is used to imitate crab and fish.
  - id: bamboo
    name: Bamboo
    origin: plant
    all: Bambusa
    en: bamboo | bamboo shoot
    fr: bambou
    de: Bambus
    es: bambú
    it: bambù
    nl: bamboe
    pt: bambu
    pl: bambus | bambusowy | pędy bambusa
    short: A giant grass whose young shoots are boiled and eaten.
    more: Its stems also yield a white, tasteless fibre for baked goods.
  - id: water-chestnut
    name: Water chestnut
    origin: plant
    all: Eleocharis dulcis
    en: water chestnut | singhara
    fr: châtaigne d'eau
    de: Wasserkastanie
    es: castaña de agua
    it: castagna d'acqua | castagne d'acqua
    nl: waterkastanje
    pt: castanha-d'água
    pl: kasztany wodne
    short: The corm of an Asian marsh sedge, and not a nut.
    more: It stays crunchy even after canning and cooking.
  - id: fennel
    name: Fennel
    origin: plant
    all: Foeniculum vulgare
    en: fennel | saunf
    fr: fenouil
    de: Fenchel
    es: hinojo
    it: finocchio | finocchi | finocchietto
    nl: venkel
    pt: funcho
    pl: koper włoski | kopru włoskiego | fenkuł
    short: An aniseed-flavoured plant used for its bulb, fronds and seeds.
    more: The seeds are the typical taste of Italian sausage and of its meat-free copies.
  - id: salsify
    name: Salsify
    origin: plant
    all: Scorzonera
    en: salsify | oyster plant
    fr: salsifis | scorsonère
    de: Schwarzwurzel | Haferwurzel
    es: salsifí | escorzonera
    it: scorzobianca | barba di becco
    nl: schorseneer | schorseneren
    pt: escorcioneira
    pl: skorzonera | salsefia
    short: A long, thin winter root with white flesh.
    more: It is nicknamed the oyster plant for a faint taste of the sea.
  - id: rhubarb
    name: Rhubarb
    origin: plant
    all: Rheum
    en: rhubarb
    fr: rhubarbe
    de: Rhabarber
    es: ruibarbo
    it: rabarbaro
    nl: rabarber
    pt: ruibarbo
    pl: rabarbar | rabarbarowy
    short: A sour pink leaf stalk that is sweetened and used like fruit.
    more: Only the stalks are eaten, as the leaves hold too much oxalic acid.
  - id: avocado
    name: Avocado
    origin: plant
    all: Persea americana | Hass
    en: avocado
    fr: avocat
    de: Avocado
    es: aguacate | palta
    it: avocado
    nl: avocado
    pt: abacate | pêra-abacate
    pl: awokado
    short: A soft, oily green fruit from Central America.
    more: It ripens only after picking, and its oil is pressed from the flesh and not the stone.
  - id: caper
    name: Caper
    origin: plant
    all: Capparis spinosa
    en: caper | caperberry | caperberries
    fr: câpre | câpron
    de: Kaper | Kapern | Kapernäpfel
    es: alcaparra | alcaparrón
    it: cappero | capperi | cucunci | capperi di Pantelleria
    nl: kappertjes | kappers | kapperappeltjes
    pt: alcaparra
    pl: kapar | kapary
    short: The pickled flower bud of a Mediterranean shrub.
    more: The buds are picked one by one, and the smallest fetch the highest price.
  - id: vine-leaf
    name: Vine leaf
    origin: plant
    en: vine leaf | vine leaves | grape leaves
    fr: feuille de vigne
    de: Weinblatt | Weinblätter
    es: hoja de parra | hojas de vid
    it: foglie di vite
    nl: wijnblad | wijnbladeren | druivenbladeren
    pt: folha de videira | folhas de uva
    pl: liście winogron | liście winorośli
    short: The young leaf of the grapevine, usually kept in brine.
    more: It is rolled around rice to make dolmades.
  - id: nopal
    name: Cactus
    origin: plant
    all: nopal | Opuntia
    en: cactus | nopales | cactus pads
    fr: cactus
    de: Kaktus
    es: cactus | nopalitos
    it: cactus
    nl: cactus
    pt: cacto
    pl: kaktus
    short: The flat, fleshy pad of the prickly pear cactus.
    more: With its spines scraped off, it is grilled or pickled in Mexico.
  - id: jicama
    name: Jícama
    origin: plant
    all: jícama
    en: yam bean
    de: Yambohne
    pt: jacatupé
    short: The crisp, juicy root of a Mexican bean vine.
    more: It is eaten raw with lime and chilli, or sliced thinly as a wrap.
  - id: yacon
    name: Yacón
    origin: plant
    all: yacón
    fr: poire de terre
    es: miel de yacón
    pl: jakon
    short: A sweet, watery Andean tuber of the daisy family.
    more: Its juice is boiled to a syrup whose sugars are largely indigestible.
  - id: arracacha
    name: Arracacha
    origin: plant
    all: arracacha
    pt: mandioquinha | batata-baroa
    short: A yellow Andean root related to carrot and celery.
    more: Brazilians purée it for soups and baby food.
  - id: konjac
    name: Konjac
    origin: plant
    all: Amorphophallus konjac | konjac
    en: konjac root | konnyaku | shirataki | elephant foot yam | elephant yam | konjac jelly
    fr: racine de konjac | shirataki
    de: Konjakwurzel | Teufelszunge | Shirataki | Konjak
    es: raíz de konjac | shirataki
    it: radice di konjac | shirataki
    nl: konjacwortel | shirataki
    pt: raiz de konjac | shirataki
    pl: korzeń konjac | dziwidło | shirataki
    short: An Asian corm made up mostly of the fibre glucomannan.
    more: It sets into a springy gel for noodles and imitation seafood.
  - id: plantain
    name: Plantain
    origin: plant
    en: plantain | matoke
    fr: banane plantain
    de: Kochbanane
    es: plátano macho
    it: platano
    nl: bakbanaan | bakbananen
    pt: banana-da-terra | banana-pão
    pl: plantan | banan warzywny
    short: A starchy banana that is cooked before eating.
    more: Green ones are fried as crisps, and black-ripe ones turn sweet in the pan.
  - id: banana-blossom
    name: Banana blossom
    origin: plant
    en: banana blossom | banana flower | banana heart
    fr: fleur de bananier
    de: Bananenblüte
    es: flor de plátano
    it: fiore di banano
    nl: bananenbloesem
    pt: flor de bananeira | coração de bananeira
    pl: kwiat bananowca
    short: The purple bud at the end of a bunch of bananas.
    more: Its layers flake like white fish, so it is battered for vegan fish and chips.
  - id: fiddlehead
    name: Fern shoots
    origin: plant
    en: fiddlehead | fern | bracken | ostrich fern
    fr: crosse de fougère | tête de violon
    de: Farnspitzen
    es: brotes de helecho
    it: germogli di felce
    nl: varenscheuten
    pt: broto de samambaia
    pl: pędy paproci
    short: The coiled young fronds of certain ferns.
    more: They are gathered in spring in Canada and Korea, and must be well cooked.
  - id: sugar-cane
    name: Sugar cane
    origin: plant
    all: Saccharum officinarum
    en: sugar cane | cane | ganna
    fr: canne | canne à sucre
    de: Zuckerrohr
    es: caña | caña de azúcar
    it: canna | canna da zucchero
    nl: suikerriet | riet
    pt: cana | cana-de-açúcar
    pl: trzcina cukrowa | trzciny cukrowej | trzcina | trzcinowy
    short: A giant tropical grass with sweet juice in its stems.
    more: It supplies about four fifths of the world's sugar, along with molasses and rum.
  - id: sugar-beet
    name: Sugar beet
    origin: plant
    en: sugar beet
    fr: betterave sucrière | betterave à sucre
    de: Zuckerrübe | Zuckerrübenschnitzel | Rübenschnitzel
    es: remolacha azucarera
    it: barbabietola da zucchero
    nl: suikerbiet
    pt: beterraba sacarina | beterraba açucareira
    pl: burak cukrowy | buraków cukrowych
    short: A large white beet grown for sugar in cool climates.
    more: Its sugar is refined without bone char, and the spent pulp gives a food fibre.
  - id: andean-tuber
    name: Andean tuber
    origin: plant
    all: olluco | ulluco | mashua | Oxalis tuberosa
    fr: oca du Pérou
    es: oca andina | papalisa
    short: A small, brightly coloured root crop of the high Andes.
    more: It is cooked like a potato. The Spanish name of one kind, oca, is also the word for a goose.
