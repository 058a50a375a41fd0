category: crop
entries:
  - id: fruit
    name: Fruit
    origin: plant
    en: fruit | tropical fruit | exotic fruit | stone fruit | vine fruit | fruit flesh | multifruit | snake fruit | salak | jamun | bael | huito | fruit salad
    fr: fruit | fruits exotiques | chair de fruit | multifruits | salade de fruits
    de: Frucht | Früchte | Früchten | Obst | Fruchtfleisch | Trockenobst | Mehrfrucht | Wildfrucht | Wildfrüchte
    es: fruta | fruto | curuba | calafate | ensalada de frutas
    it: frutta | frutto | frutti | macedonia di frutta
    nl: fruit | vrucht | vruchten | vruchtvlees
    pt: fruta | fruto | salada de frutas
    pl: owoc | owoce | owoców | owocowy | wieloowocowy
    short: The fleshy, seed-bearing parts of plants, usually sweet or sour.
    more: A mix may change with the harvest, which is why a label can leave the proportions open.
  - id: berry
    name: Berries
    origin: plant
    en: berry | berries | forest fruits | fruits of the forest | summer fruits | red fruits | forest berries | buffalo berry
    fr: baie | baies | fruits rouges | fruits des bois | petits fruits
    de: Beere | Waldbeeren | Waldfrucht | Waldfrüchte | Wildbeeren
    es: baya | bayas | frutos rojos | frutas del bosque | frutos del bosque
    it: bacca | bacche | frutti di bosco | frutti rossi
    nl: bes | bessen | bosvruchten | rood fruit
    pt: baga | bagas | frutos vermelhos | frutas vermelhas | frutos silvestres
    pl: owoce leśne | owoców leśnych | owoce jagodowe
    short: Small, soft, juicy fruits such as raspberries and currants.
    more: They spoil within days, so manufacturers mostly use them frozen or freeze-dried.
  - id: citrus
    name: Citrus
    origin: plant
    all: citrus
    en: citrus fruit | citrus peel | mixed peel | citrus rind
    fr: agrume
    de: Zitrus | Zitrusfrucht | Zitrusfrüchte
    es: cítricos
    it: agrume | agrumi
    nl: citrusvrucht | citrusvruchten
    pt: citrino | citrinos | cítricos
    pl: cytrus | cytrusowy
    short: The family of fruits that includes oranges, lemons and limes.
    more: Peel from the juice trade is the main source of pectin and citrus fibre.
  - id: apple
    name: Apple
    origin: plant
    all: Malus domestica | Granny Smith | Golden Delicious | Braeburn | Elstar | Jonagold | Boskoop | Pink Lady | Royal Gala | Gala | Fuji
    en: apple | Bramley | applesauce | Cox | apple butter | honeycrisp | dessert apple | cider apple | cooking apple | apple cider
    fr: pomme | reinette | pomme à cidre | pomme à cuire | beurre de pomme
    de: Apfel | Äpfel | Äpfeln | Apfelmus | Apfelbutter | Mostäpfel | Bratapfel | Apfelschnitzel
    es: manzana | manzana reineta | manzana de sidra
    it: mela | mele | renetta | annurca | mela da sidro
    nl: appel | appelen | appelmoes | goudreinet
    pt: maçã | maçãs
    pl: jabłko | jabłka | jabłek | jabłkowy | jabłeczny
    short: A crisp orchard fruit descended from wild trees in Kazakhstan.
    more: Its mild juice and purée are used to sweeten and bulk out many other fruit products.
  - id: crab-apple
    name: Crab apple
    origin: plant
    all: Malus sylvestris
    en: crab apple
    fr: pomme sauvage | pommette
    de: Holzapfel | Wildapfel | Zierapfel
    es: manzana silvestre
    it: mela selvatica
    nl: wilde appel
    pt: maçã-brava
    pl: rajskie jabłka | rajskie jabłuszka
    short: A tiny, sour wild apple with no link to shellfish.
    more: It holds so much pectin that its juice sets to a jelly with sugar alone.
  - id: pear
    name: Pear
    origin: plant
    all: Pyrus communis | nashi | Conference
    en: pear | Bartlett | Williams pear
    fr: poire | poire Williams | poire conférence | poire beurré | beurré hardy | poire beurré hardy
    de: Birne | Butterbirne | Williamsbirne | Williams Christ | Speckbirne | Birnel | Mostbirne
    es: pera | peras | pera conferencia | pera mantecosa | pera de manteca
    it: pera | pere | pera butirra
    nl: peer | peren | stoofpeer | stoofperen
    pt: pêra | peras | pêra rocha | pêra manteiga
    pl: gruszka | gruszek | gruszkowy
    short: A soft, juicy relative of the apple.
    more: It ripens from the core outwards, so it is picked hard.
  - id: quince
    name: Quince
    origin: plant
    all: Cydonia oblonga
    en: quince
    fr: coing
    de: Quitte
    es: membrillo | carne de membrillo | dulce de membrillo
    it: cotogna | mela cotogna | mele cotogne
    nl: kweepeer | kweeperen | kwee
    pt: marmelo
    pl: pigwa | pigwy | pigwowy | pigwowiec | pigwowca
    short: A hard, fragrant yellow fruit that turns red when cooked.
    more: Its firm paste is called carne de membrillo in Spain, though it is only fruit and sugar.
  - id: orange
    name: Orange
    origin: plant
    all: Citrus sinensis
    en: orange | navel orange | Valencia orange | orange rind | orange cells
    fr: orange | cellules d'orange | suprêmes d'orange
    de: Orange | Apfelsine | Orangenfilets | Orangenzellen
    es: naranja
    it: arancia | arance | arancio | filetti di arancia
    nl: sinaasappel | sinaas | appelsien
    pt: laranja
    pl: pomarańcza | pomarańczy | pomarańczowy
    short: The most widely grown citrus fruit.
    more: The juice comes from the flesh, and most orange flavouring from the oil in the peel.
  - id: blood-orange
    name: Blood orange
    origin: plant
    all: sanguinello | tarocco
    en: blood orange
    fr: orange sanguine
    de: Blutorange
    es: naranja sanguina | naranja de sangre | sanguina
    it: arancia rossa | arance rosse | arancia sanguigna
    nl: bloedsinaasappel | bloedappelsien
    pt: laranja sanguínea | laranja de sangue
    pl: czerwona pomarańcza | krwista pomarańcza
    short: An orange with dark red flesh, grown above all in Sicily.
    more: The colour is a plant pigment that develops during cold nights.
  - id: bitter-orange
    name: Bitter orange
    origin: plant
    all: Citrus aurantium | chinotto | neroli
    en: bitter orange | Seville orange
    fr: orange amère | bigarade
    de: Bitterorange | Pomeranze
    es: naranja amarga | naranja agria
    it: arancia amara | arance amare
    nl: pomerans | bittere sinaasappel
    pt: laranja amarga
    pl: gorzka pomarańcza
    short: A sour orange with a thick, aromatic peel.
    more: It is the fruit of British marmalade and of orange liqueurs.
  - id: mandarin
    name: Mandarin
    origin: plant
    all: Citrus reticulata | satsuma
    en: mandarin | tangerine | clementine | mandarin orange | mandarin rind | honey tangerine | honey mandarin | honey murcott
    fr: mandarine | clémentine | tangerine
    de: Mandarine | Clementine | Klementine | Mandarinenfilets
    es: mandarina | clementina | tangerina
    it: mandarino | clementina
    nl: mandarijn | clementine
    pt: tangerina | mandarina | clementina | mexerica | ponkan
    pl: mandarynka | mandarynek | mandarynkowy | klementynka
    short: A small, sweet citrus fruit with a loose skin.
    more: It is one of the wild ancestors from which the orange was bred.
  - id: lemon
    name: Lemon
    origin: plant
    all: Citrus limon
    en: lemon | nimbu | lemon rind | meyer lemon
    fr: citron
    de: Zitrone
    es: limón | limones
    it: limone | limoni
    nl: citroen
    pt: limão | limões | limão siciliano
    pl: cytryna | cytrynowy
    short: A sour yellow citrus fruit.
    more: Its juice is about five per cent citric acid, and stops cut fruit from browning.
  - id: lime
    name: Lime
    origin: plant
    all: Citrus aurantifolia
    en: lime | key lime | finger lime | loomi | lime rind | blood lime
    fr: citron vert | lime | limette | citron caviar
    de: Limette | Limone | Kaviarlimette | Zitronenkaviar
    es: lima | limas | caviar cítrico
    it: lime | limetta | limone caviale
    nl: limoen
    pt: lima | limas | limão taiti | limão caviar
    pl: limonka | limonek | limonkowy | limetka
    short: A small, sharp green citrus fruit of the tropics.
    more: In the Gulf it is dried whole until black and used as a spice.
  - id: grapefruit
    name: Grapefruit
    origin: plant
    all: Citrus paradisi
    en: grapefruit | grapefruit rind
    fr: pamplemousse
    de: Grapefruit
    es: pomelo | toronja
    it: pompelmo
    nl: grapefruit | pompelmoes
    pt: toranja
    pl: grejpfrut | grejpfrutowy
    short: A large, bittersweet citrus fruit first found in Barbados.
    more: Its juice changes how the body handles some medicines.
  - id: pomelo
    name: Pomelo
    origin: plant
    all: Citrus maxima
    en: pomelo | pummelo | honey pomelo
    fr: pomelo | pomelo miel
    de: Pomelo | Pampelmuse | Honigpomelo
    es: pampelmusa
    it: pomelo
    nl: pomelo | honingpomelo
    pt: pomelo
    pl: pomelo | pomelo miodowe
    short: The largest citrus fruit, with a very thick pith.
    more: Native to South East Asia, it is a parent of the grapefruit and less bitter.
  - id: bergamot
    name: Bergamot
    origin: plant
    all: Citrus bergamia
    en: bergamot
    fr: bergamote
    de: Bergamotte
    es: bergamota
    it: bergamotto
    nl: bergamot
    pt: bergamota
    pl: bergamotka | bergamotowy
    short: A perfumed citrus fruit grown mainly in Calabria.
    more: The oil of its rind is what scents Earl Grey tea.
  - id: citron
    name: Citron
    origin: plant
    all: Citrus medica
    en: citron | etrog
    fr: cédrat
    de: Zitronatzitrone | Zedrat
    es: cidra
    it: cedro
    nl: cederappel | sukadeschil
    pt: cidra
    pl: cytron | cedrat
    short: An ancient citrus fruit that is nearly all rind.
    more: The rind is candied for panettone and fruit cakes.
  - id: yuzu
    name: Yuzu
    origin: plant
    all: yuzu | sudachi
    short: A knobbly, highly scented East Asian citrus fruit.
    more: It yields little juice, so the zest is valued as much as the flesh.
  - id: kumquat
    name: Kumquat
    origin: plant
    all: kumquat | calamansi
    es: quinoto
    pt: kinkan | cunquate
    pl: kumkwat
    short: An olive-sized citrus fruit that is eaten whole.
    more: Unusually, the skin is the sweet part and the flesh the sour.
  - id: grape
    name: Grape
    origin: plant
    all: Vitis vinifera
    en: grape | grape must | Concord | muscat | verjuice | verjus | tempranillo grape | Thompson seedless
    fr: raisin | moût de raisin | moût | muscat | verjus
    de: Traube | Weintraube | Traubenmost | Most | Weinbeere
    es: uva | uvas | mosto | mosto de uva | moscatel | arrope
    it: uva | uve | mosto | mosto d'uva | saba | vincotto
    nl: druif | druiven | druivenmost
    pt: uva | uvas | mosto | mosto de uva
    pl: winogrono | winogrona | winogron | winogronowy | moszcz | moszcz gronowy
    short: The berry of the vine, eaten fresh, dried or pressed.
    more: Must is its unfermented juice, which is boiled down to sweeten balsamic vinegar.
  - id: raisin
    name: Raisin
    origin: plant
    en: raisin | sultana | currant | Zante currant | kishmish | flame raisins | vostizza currants
    fr: raisin sec | raisins secs | raisins de Corinthe | sultanine
    de: Rosine | Sultanine | Korinthe | Sultana
    es: pasa | pasas | uva pasa | uvas pasas | sultana | sultanina
    it: uvetta | uva passa | uva sultanina | sultanina
    nl: rozijn | rozijnen | krent | krenten | sultana
    pt: passa | passas | uva-passa | uvas-passas | sultana | corintos | sultanina
    pl: rodzynki | rodzynek | rodzynka | sułtanki | rodzynki sułtańskie
    short: A dried grape, sold also as sultanas and currants.
    more: A trace of vegetable oil is often added to keep them from clumping.
  - id: banana
    name: Banana
    origin: plant
    all: Musa
    en: banana | kela
    fr: banane
    de: Banane
    es: plátano | banana | banano | guineo | cambur
    it: banana
    nl: banaan | bananen
    pt: banana
    pl: banan | bananowy
    short: The fruit of a giant tropical herb.
    more: Nearly all that are exported are one variety, the Cavendish.
  - id: strawberry
    name: Strawberry
    origin: plant
    all: Fragaria
    en: strawberry | strawberries
    fr: fraise | fraise des bois | gariguette
    de: Erdbeere | Erdbeer | Walderdbeere
    es: fresa | fresón | frutilla
    it: fragola | fragoline
    nl: aardbei | aardbeien
    pt: morango
    pl: truskawka | truskawek | truskawkowy | poziomka | poziomek | poziomkowy
    short: A soft red fruit that carries its seeds on the outside.
    more: Its colour fades with cooking, so products often add a separate red, which is worth checking.
  - id: raspberry
    name: Raspberry
    origin: plant
    all: Rubus idaeus
    en: raspberry | raspberries
    fr: framboise | framboisier
    de: Himbeere | Himbeer
    es: frambuesa
    it: lampone
    nl: framboos | frambozen
    pt: framboesa
    pl: malina | malinowy
    short: A fragrant cane fruit made of many tiny juicy beads.
    more: It comes away from its core when picked, which leaves it hollow and fragile.
  - id: blackberry
    name: Blackberry
    origin: plant
    all: Rubus fruticosus
    en: blackberry | blackberries | bramble | marionberry | dewberry
    fr: mûre | mûres | ronce
    de: Brombeere | Brombeer
    es: mora | moras | zarzamora
    it: mora | more | rovo
    nl: braam | bramen
    pt: amora
    pl: jeżyna | jeżynowy
    short: The glossy dark fruit of the bramble.
    more: Its leaves are also dried as a base for herbal teas.
  - id: boysenberry
    name: Boysenberry and loganberry
    origin: plant
    en: boysenberry | loganberry | tayberry
    fr: mûre de Boysen | mûroise
    de: Boysenbeere | Loganbeere
    es: mora de Boysen
    it: mora di Boysen
    nl: boysenbes | loganbes
    pt: boysenberry
    pl: malinojeżyna
    short: Large, wine-red crosses between raspberries and blackberries.
    more: They are too soft to travel, so most go into jam and ice cream.
  - id: blueberry
    name: Blueberry
    origin: plant
    all: Vaccinium corymbosum
    en: blueberry | blueberries | huckleberry | rabbit eye blueberry
    fr: bleuet | myrtille cultivée
    de: Blaubeere | Blaubeer | Kulturheidelbeere | Wildblaubeere
    es: arándano | arándano azul | mora azul
    it: mirtillo
    nl: blauwe bes | blauwe bessen
    pt: mirtilo
    pl: borówka | borówek | borówkowy | borówka amerykańska
    short: A round blue berry from North America with pale flesh.
    more: The dusty bloom on its skin is a wax that the plant makes itself.
  - id: bilberry
    name: Bilberry
    origin: plant
    all: Vaccinium myrtillus
    en: bilberry | bilberries | whortleberry
    fr: myrtille
    de: Heidelbeere | Heidelbeer | Wildheidelbeere | Waldheidelbeere
    es: mirtilo
    it: mirtillo nero
    nl: bosbes | bosbessen
    pt: mirtilo silvestre
    pl: jagoda | jagody | jagód | jagodowy | czarna jagoda | borówka czernica | czernica
    short: The small wild blueberry of European heaths and woods.
    more: It is dark all the way through and stains whatever it touches.
  - id: cranberry
    name: Cranberry
    origin: plant
    all: Vaccinium macrocarpon | cranberry | cranberries
    fr: canneberge | atocas
    de: Moosbeere | Kranbeere
    es: arándano rojo | arándano agrio
    it: mirtillo rosso | ossicocco
    nl: veenbes | veenbessen
    pt: arando | oxicoco | mirtilo vermelho
    pl: żurawina | żurawinowy
    short: A sharp red berry that grows in bogs.
    more: It floats, so growers flood the beds to harvest it.
  - id: lingonberry
    name: Lingonberry
    origin: plant
    all: Vaccinium vitis-idaea
    en: lingonberry | cowberry | cowberries
    fr: airelle
    de: Preiselbeere | Preiselbeer | Wildpreiselbeere
    es: arándano encarnado
    it: mirtillo rosso selvatico
    nl: vossenbes | vossenbessen | rode bosbes
    pt: airela
    pl: brusznica | borówka brusznica
    short: A tart red berry of Nordic forests.
    more: Its own benzoic acid lets it keep for months without cooking.
  - id: cloudberry
    name: Cloudberry
    origin: plant
    all: Rubus chamaemorus
    en: cloudberry | salmonberry
    fr: plaquebière | chicouté
    de: Moltebeere
    es: mora de los pantanos
    it: camemoro
    nl: kruipbraam
    pt: amora-ártica
    pl: moroszka
    short: An amber berry that grows wild on Arctic bogs.
    more: It is hard to cultivate, so the jam is a costly Scandinavian treat.
  - id: blackcurrant
    name: Blackcurrant
    origin: plant
    all: Ribes nigrum
    en: blackcurrant | cassis
    fr: cassis
    de: schwarze Johannisbeere | Cassis
    es: grosella negra | casis
    it: ribes nero
    nl: zwarte bes | zwarte bessen | cassis
    pt: groselha negra | groselha preta | cássis
    pl: czarna porzeczka | czarnej porzeczki | porzeczka czarna
    short: A strongly scented, nearly black bush berry.
    more: It has about three times the vitamin C of an orange, weight for weight.
  - id: redcurrant
    name: Redcurrant
    origin: plant
    all: Ribes rubrum
    en: redcurrant | whitecurrant
    fr: groseille
    de: Johannisbeere | Johannisbeer | Ribisel
    es: grosella
    it: ribes
    nl: aalbes | aalbessen | rode bes | rode bessen
    pt: groselha
    pl: porzeczka | porzeczek | porzeczkowy
    short: A translucent, sour berry that hangs in strings.
    more: Its acid and pectin help other fruit to set as jam.
  - id: gooseberry
    name: Gooseberry
    origin: plant
    all: Ribes uva-crispa
    en: gooseberry | gooseberries
    fr: groseille à maquereau | groseilles à maquereau | groseilles à maquereaux
    de: Stachelbeere | Stachelbeer
    es: grosella espinosa | uva espina
    it: uva spina
    nl: kruisbes | kruisbessen | stekelbes
    pt: groselha-espinhosa
    pl: agrest | agrestowy
    short: A veined, tart berry from a thorny bush.
    more: English names it after the goose and French after the mackerel, though it is only a fruit.
  - id: elderberry
    name: Elderberry
    origin: plant
    all: Sambucus nigra
    en: elderberry | elderberries | elder
    fr: sureau | baie de sureau
    de: Holunder | Holunderbeere | Fliederbeere
    es: saúco
    it: sambuco
    nl: vlier | vlierbes | vlierbessen
    pt: sabugueiro
    pl: czarny bez | czarnego bzu | bez czarny | bzu czarnego | bzu | dziki bez | bzowy
    short: The small black fruit of the elder tree.
    more: Always cooked before use, its juice is a common purple food colour.
  - id: aronia
    name: Aronia
    origin: plant
    all: aronia
    en: chokeberry
    de: Apfelbeere
    nl: appelbes | appelbessen
    pl: aronii | aroniowy
    short: A dark, mouth-drying berry grown widely in Poland.
    more: It is so rich in pigment that a little juice turns a drink deep red.
  - id: sea-buckthorn
    name: Sea buckthorn
    origin: plant
    all: Hippophae rhamnoides
    en: sea buckthorn | seaberry
    fr: argousier | argouse
    de: Sanddorn
    es: espino amarillo
    it: olivello spinoso
    nl: duindoorn
    pt: espinheiro-marítimo
    pl: rokitnik | rokitnikowy
    short: A sour orange berry from a spiny coastal shrub.
    more: Its pulp contains oil as well as juice, which is rare in a berry.
  - id: mulberry
    name: Mulberry
    origin: plant
    all: Morus alba | Morus nigra
    en: mulberry | mulberries
    fr: mûrier | mûre blanche
    de: Maulbeere | Maulbeer
    es: morera | mora blanca
    it: gelso | gelsi | more di gelso
    nl: moerbei | moerbeien
    pt: amoreira | amora branca
    pl: morwa | morwy
    short: A long, blackberry-like fruit that grows on a tree.
    more: The white kind dries to a chewy snack that tastes of toffee.
  - id: haskap
    name: Haskap
    origin: plant
    all: haskap | Lonicera caerulea
    en: honeyberry | honeyberries
    fr: camerise
    de: Maibeere | Honigbeere
    es: madreselva azul
    it: caprifoglio turchino
    nl: honingbes | honingbessen
    pl: jagoda kamczacka | jagody kamczackiej
    short: The oblong blue fruit of a Siberian honeysuckle.
    more: Sold also as honeyberry, it ripens before the first strawberries and owes nothing to bees but pollination.
  - id: rowan
    name: Rowan
    origin: plant
    all: Sorbus aucuparia
    en: rowan | rowanberry
    fr: sorbier | sorbe
    de: Eberesche | Vogelbeere
    es: serbal
    it: sorbo
    nl: lijsterbes
    pt: tramazeira
    pl: jarzębina
    short: The bitter scarlet berry of the mountain ash.
    more: It is cooked into jellies and steeped in spirits.
  - id: saskatoon
    name: Saskatoon
    origin: plant
    all: Amelanchier
    en: saskatoon | serviceberry | juneberry
    fr: amélanche
    de: Felsenbirne
    es: guillomo
    it: pero corvino
    nl: krentenboompje
    pt: amelanqueiro
    pl: świdośliwa
    short: A purple prairie fruit that looks like a blueberry.
    more: It is really kin to the apple, and its seeds add a hint of almond.
  - id: barberry
    name: Barberry
    origin: plant
    all: Berberis
    en: barberry | zereshk
    fr: épine-vinette
    de: Berberitze
    es: agracejo
    it: crespino
    nl: zuurbes
    pt: bérberis
    pl: berberys
    short: A tiny, very sour red berry.
    more: Dried, it is scattered over Persian rice.
  - id: goji
    name: Goji
    origin: plant
    all: goji | Lycium barbarum
    en: wolfberry | goji berry
    fr: baie de goji
    de: Gojibeere | Bocksdorn | Wolfsbeere
    es: baya de goji
    it: bacche di goji
    nl: gojibes | gojibessen
    pt: baga de goji
    pl: jagody goji | kolcowój
    short: A small red berry of the nightshade family, sold dried.
    more: Most come from Ningxia in China, where they are added to soups and teas.
  - id: acai
    name: Açaí
    origin: plant
    all: açaí | Euterpe oleracea
    es: asaí | azaí
    short: The dark purple fruit of an Amazonian palm.
    more: Its thin, oily pulp spoils fast and is exported frozen or as powder.
  - id: acerola
    name: Acerola
    origin: plant
    all: acerola | Malpighia
    en: Barbados cherry
    fr: acérole
    de: Acerolakirsche
    pt: aceroleira
    pl: aceroli
    short: A soft, cherry-like tropical fruit that is very high in vitamin C.
    more: Its powder is added to bread and other foods as a natural antioxidant.
  - id: cherry
    name: Cherry
    origin: plant
    all: Prunus avium
    en: cherry | cherries
    fr: cerise | bigarreau | queues de cerise | merise
    de: Kirsche | Kirsch | Süßkirsche | Herzkirsche | Wildkirsche | Vogelkirsche
    es: cereza | picota
    it: ciliegia | ciliegie | ciliege
    nl: kers | kersen
    pt: cereja
    pl: czereśnia | czereśni | czereśniowy
    short: A small, glossy stone fruit of early summer.
    more: Glacé and cocktail cherries are dyed, sometimes with carmine, so read the colour that follows.
  - id: sour-cherry
    name: Sour cherry
    origin: plant
    all: Prunus cerasus | amarena | Montmorency
    en: sour cherry | tart cherry | morello | morello cherry
    fr: griotte
    de: Sauerkirsche | Schattenmorelle | Weichsel
    es: guinda
    it: amarene | visciola | marasca | marasche
    nl: kriek | krieken | morel | morellen | zure kers
    pt: ginja
    pl: wiśnia | wiśni | wiśnie | wiśniowy
    short: A dark, acid cherry grown for cooking and juice.
    more: It keeps its flavour in jam and baking far better than sweet kinds.
  - id: cornelian-cherry
    name: Cornelian cherry
    origin: plant
    all: Cornus mas
    en: cornelian cherry | cornel
    fr: cornouille
    de: Kornelkirsche
    es: cornejo
    it: corniola
    nl: kornoelje
    pt: corniso
    pl: dereń | derenia
    short: The tart red fruit of a European dogwood.
    more: Poles and Turks make it into preserves, sherbets and liqueurs.
  - id: peach
    name: Peach
    origin: plant
    all: Prunus persica
    en: peach | peaches | blood peach | donut peach | doughnut peach | saturn peach
    fr: pêche | pêches | pêche sanguine | pêche de vigne
    de: Pfirsich | Blutpfirsich | Weinbergpfirsich | Plattpfirsich
    es: melocotón | melocotones | durazno | paraguayo
    it: pesca | pesche | percoca | percoche | pesca tabacchiera | pasta di pesca
    nl: perzik | platte perzik
    pt: pêssego
    pl: brzoskwinia | brzoskwiń | brzoskwiniowy
    short: A downy stone fruit first grown in China.
    more: Firm clingstone kinds are used for canning because they keep their shape.
  - id: nectarine
    name: Nectarine
    origin: plant
    en: nectarine
    fr: nectarine | brugnon
    de: Nektarine
    es: nectarina | pelón
    it: nettarina | pesca noce | pesche noci
    nl: nectarine
    pt: nectarina
    pl: nektarynka | nektarynek
    short: A peach with a smooth skin.
    more: A single gene accounts for the missing fuzz.
  - id: apricot
    name: Apricot
    origin: plant
    all: Prunus armeniaca
    en: apricot | khubani
    fr: abricot
    de: Aprikose | Marille
    es: albaricoque | damasco | chabacano | orejones
    it: albicocca | albicocche
    nl: abrikoos | abrikozen
    pt: alperce | damasco | alperche
    pl: morela | moreli | morelowy
    short: A small, velvety orange stone fruit.
    more: Dried ones stay bright only when treated with sulphur dioxide, and otherwise go brown.
  - id: plum
    name: Plum
    origin: plant
    all: Prunus domestica | mirabelle
    en: plum | damson | greengage | blood plum
    fr: prune | quetsche | reine-claude | prune d'Ente
    de: Pflaume | Zwetschge | Zwetsche | Zwetschke | Reneklode | Eierpflaume | Powidl | Blutpflaume
    es: ciruela
    it: prugna | prugne | susina
    nl: pruim | pruimen | kwets | eierpruim | mirabel | reine claude
    pt: ameixa
    pl: śliwka | śliwek | śliwkowy | śliwa | mirabelka | węgierka | renkloda
    short: A smooth-skinned stone fruit, sweet inside and sharp at the skin.
    more: In central Europe it is boiled for hours into a thick, dark spread.
  - id: prune
    name: Prune
    origin: plant
    en: prune
    fr: pruneau | pruneaux | crème de pruneaux
    de: Backpflaume | Trockenpflaume | Dörrpflaume
    es: ciruela pasa | ciruelas pasas
    it: prugna secca | prugne secche
    nl: gedroogde pruimen | pruimedant
    pt: ameixa seca
    pl: śliwka suszona | suszone śliwki
    short: A plum of a sugary variety, dried whole.
    more: It is rich in sorbitol, and its purée keeps cakes moist with less fat.
  - id: ume
    name: Ume plum
    origin: plant
    all: ume | umeboshi | Prunus mume
    short: A sour Japanese fruit that is closer to the apricot than the plum.
    more: Salted and dried with red shiso leaves, it becomes umeboshi.
  - id: sloe
    name: Sloe
    origin: plant
    all: Prunus spinosa
    en: sloe | blackthorn
    fr: prunelle
    de: Schlehe
    es: endrina
    it: prugnolo
    nl: sleedoorn | sleepruim
    pt: abrunho
    pl: tarnina
    short: The tiny, astringent wild plum of the blackthorn.
    more: It is steeped in spirit to make sloe gin and pacharán.
  - id: fig
    name: Fig
    origin: plant
    all: Ficus carica
    en: fig | figs | anjeer
    fr: figue
    de: Feige
    es: higo | higos | breva
    it: fico | fichi | miele di fichi | cotto di fichi
    nl: vijg | vijgen
    pt: figo | figos
    pl: figa | figi | fig | figę | figowy
    short: A soft, seedy fruit that is really a cluster of flowers turned inwards.
    more: Some kinds are pollinated by tiny wasps, but most grown for sale need none, and vegans generally eat them all.
  - id: date
    name: Date
    origin: plant
    all: Phoenix dactylifera | Medjool | Medjoul | Deglet Nour | Deglet Noor
    en: date | dates | khajur
    fr: datte | miel de datte
    de: Dattel | Datteln | Dattelhonig
    es: dátil | miel de dátil
    it: dattero | datteri | miele di datteri
    nl: dadel | dadelpasta
    pt: tâmara | mel de tâmara
    pl: daktyl | daktylowy | pasta daktylowa
    short: The sticky, sugary fruit of a desert palm.
    more: Its paste binds and sweetens many raw snack bars.
  - id: melon
    name: Melon
    origin: plant
    all: Cucumis melo | cantaloupe | galia | Charentais
    en: melon | rockmelon | muskmelon
    fr: melon | cantaloup
    de: Melone | Zuckermelone
    es: melón | melones | melón piel de sapo | cantalupo
    it: melone | cantalupo
    nl: meloen
    pt: melão | melões | meloa | cantalupo
    pl: melon | melonowy | kantalupa
    short: A sweet, scented fruit of the cucumber family.
    more: It gains no more sugar once it is cut from the vine.
  - id: honeydew-melon
    name: Honeydew melon
    origin: plant
    en: honeydew melon | honeydew
    fr: melon miel | melon jaune
    de: Honigmelone | Honigtaumelone
    es: melón rocío de miel | melón miel | melón amarillo
    it: melone giallo | melone d'inverno
    nl: honingmeloen
    pt: melão amarelo
    pl: melon miodowy | melona miodowego
    short: A smooth, pale melon with green or white flesh.
    more: The name praises its sweetness, and it has nothing from bees in it.
  - id: watermelon
    name: Watermelon
    origin: plant
    all: Citrullus lanatus
    en: watermelon | watermelon rind
    fr: pastèque | melon d'eau
    de: Wassermelone
    es: sandía
    it: anguria | cocomero
    nl: watermeloen
    pt: melancia
    pl: arbuz | arbuzowy
    short: A huge African gourd with crisp red flesh.
    more: Its colour is lycopene, the same pigment as in tomatoes.
  - id: pineapple
    name: Pineapple
    origin: plant
    all: ananas | Ananas comosus
    en: pineapple
    es: piña | piñas
    pt: abacaxi
    pl: ananasowy
    short: A spiky tropical fruit formed from many fused berries.
    more: Raw, it contains bromelain, an enzyme that breaks down protein and tingles on the tongue.
  - id: mango
    name: Mango
    origin: plant
    all: Mangifera indica | Alphonso
    en: mango | mangoes | aam | kesar mango
    fr: mangue
    de: Mango
    es: mango
    it: mango | manghi
    nl: mango
    pt: manga
    pl: mango
    short: A large, fragrant stone fruit from South Asia.
    more: Ripe ones are pulped for drinks, and green ones are pickled or made into chutney.
  - id: papaya
    name: Papaya
    origin: plant
    all: Carica papaya
    en: papaya | pawpaw | papaw
    fr: papaye
    de: Papaya
    es: papaya | lechosa | fruta bomba
    it: papaia | papaya
    nl: papaja | papaya
    pt: papaia | mamão | mamões
    pl: papaja | papai
    short: A soft orange tropical fruit with peppery black seeds.
    more: The unripe fruit is shredded for salads and tapped for the enzyme papain.
  - id: passion-fruit
    name: Passion fruit
    origin: plant
    all: Passiflora edulis | maracujá
    en: passion fruit | granadilla
    fr: fruit de la passion | fruits de la passion | passion
    de: Passionsfrucht
    es: maracuyá | fruta de la pasión | parchita | granadilla
    it: frutto della passione
    nl: passievrucht
    pl: marakuja | marakui
    short: A wrinkled tropical fruit full of sharp, perfumed pulp.
    more: Missionaries named the vine because they saw the Crucifixion in its flower.
  - id: kiwi
    name: Kiwi fruit
    origin: plant
    all: kiwi | kiwis | Actinidia
    en: kiwifruit | Chinese gooseberry
    pt: quivi
    short: A furry brown berry with bright green or golden flesh.
    more: It comes from China and was renamed by New Zealand exporters.
  - id: pomegranate
    name: Pomegranate
    origin: plant
    all: Punica granatum
    en: pomegranate | anardana | anar
    fr: grenade
    de: Granatapfel | Granatäpfel
    es: granada
    it: melagrana | melograno
    nl: granaatappel
    pt: romã | romãs
    pl: granat | granatu
    short: A leathery fruit packed with juicy red seeds.
    more: Its juice is boiled down to a sour molasses in Middle Eastern cooking.
  - id: guava
    name: Guava
    origin: plant
    all: Psidium guajava
    en: guava | amrood
    fr: goyave
    de: Guave
    es: guayaba
    it: guava | guaiava
    nl: guave | guava
    pt: goiaba
    pl: gujawa | guawa
    short: A musky tropical fruit with pink or white flesh.
    more: It has enough pectin to set into the sliceable paste that Brazilians call goiabada.
  - id: feijoa
    name: Feijoa
    origin: plant
    all: feijoa
    en: pineapple guava
    pt: goiaba-serrana
    short: A green, egg-shaped South American fruit with a perfumed taste.
    more: It is a garden favourite in New Zealand, where it flavours drinks and sweets.
  - id: lychee
    name: Lychee
    origin: plant
    all: litchi | lychee
    fr: letchi
    de: Litschi
    es: lichi
    pt: líchia
    pl: liczi
    short: A Chinese fruit with a rough red shell and translucent flesh.
    more: Its scent shares several compounds with the rose.
  - id: longan
    name: Longan
    origin: plant
    all: longan
    fr: longane | œil de dragon
    de: Drachenauge
    es: ojo de dragón
    pt: olho-de-dragão
    short: A small brown relative of the lychee.
    more: The dark seed showing through the flesh earned it the name dragon's eye.
  - id: rambutan
    name: Rambutan
    origin: plant
    all: rambutan
    fr: ramboutan
    nl: ramboetan
    pt: rambutão
    short: A South East Asian fruit covered in soft red spines.
    more: Its name comes from the Malay word for hair.
  - id: mangosteen
    name: Mangosteen
    origin: plant
    all: Garcinia mangostana
    en: mangosteen
    fr: mangoustan
    de: Mangostane | Mangostan
    es: mangostán | mangostino
    it: mangostano
    nl: mangistan
    pt: mangostão
    pl: mangostan
    short: A purple tropical fruit with sweet white segments.
    more: It is unrelated to the mango, and its thick rind is used for extracts.
  - id: dragon-fruit
    name: Dragon fruit
    origin: plant
    all: pitaya | pitahaya
    en: dragon fruit
    fr: fruit du dragon
    de: Drachenfrucht
    es: fruta del dragón
    it: frutto del drago
    nl: drakenfruit | drakenvrucht
    pt: pitaia
    pl: smoczy owoc | pitaja
    short: The bright pink fruit of a climbing cactus.
    more: The red-fleshed kind tastes mild but colours smoothies a vivid magenta.
  - id: prickly-pear
    name: Prickly pear
    origin: plant
    all: Opuntia ficus-indica
    en: prickly pear | cactus pear | cactus fruit
    fr: figue de Barbarie
    de: Kaktusfeige
    es: higo chumbo | jugo de tuna | pulpa de tuna | tuna roja | tuna verde | mermelada de tuna | xoconostle
    it: fico d'India | fichi d'India
    nl: cactusvijg
    pt: figo-da-índia
    pl: opuncja | opuncji
    short: The seedy, sweet fruit of a paddle cactus.
    more: It tastes a little like watermelon and is a major crop in Sicily and Mexico.
  - id: persimmon
    name: Persimmon
    origin: plant
    all: kaki | Diospyros kaki
    en: persimmon | sharon fruit
    fr: plaquemine
    de: Sharonfrucht
    es: caqui | persimón
    it: cachi | caco
    nl: sharonfruit
    pt: dióspiro | caqui
    pl: persymona
    short: A glossy orange autumn fruit from East Asia.
    more: Many kinds pucker the mouth until they are jelly-soft.
  - id: physalis
    name: Physalis
    origin: plant
    all: physalis
    en: cape gooseberry | cape gooseberries | goldenberry | golden berries | Inca berry
    fr: coqueret
    de: Kapstachelbeere | Andenbeere
    es: uchuva | aguaymanto | alquequenje
    it: alchechengi
    nl: ananaskers | goudbes | incabessen
    pt: fisális
    pl: miechunka
    short: A tangy golden berry inside a papery lantern.
    more: It comes from the Andes and is related to the tomatillo.
  - id: jackfruit
    name: Jackfruit
    origin: plant
    all: jackfruit | Artocarpus heterophyllus
    en: kathal | jackfruit meat | jackfruit flesh
    fr: jacquier | jaque | jaquier | fruit du jaquier
    de: Jackfrucht | Jackfruchtfleisch
    es: yaca | jaca
    it: giaca
    nl: nangka
    pt: jaca | carne de jaca
    pl: dżakfrut | chlebowiec
    short: The largest fruit to grow on a tree, native to southern India.
    more: Picked unripe it is bland and stringy, and shreds like pulled pork.
  - id: breadfruit
    name: Breadfruit
    origin: plant
    all: Artocarpus altilis
    en: breadfruit
    fr: fruit à pain
    de: Brotfrucht
    es: fruta de pan | panapén | fruta del pan | fruto del pan
    it: frutto del pane
    nl: broodvrucht
    pt: fruta-pão
    pl: owoc chlebowca
    short: A starchy Pacific fruit that is roasted or fried.
    more: It is named after the smell and texture of its cooked flesh.
  - id: durian
    name: Durian
    origin: plant
    all: durian
    nl: doerian
    pt: durião
    short: A large, spiky South East Asian fruit with a powerful smell.
    more: Its flesh is as soft as custard and flavours sweets and ices.
  - id: custard-apple
    name: Custard apple
    origin: plant
    all: cherimoya | Annona
    en: custard apple | sugar apple | sitaphal
    fr: chérimole | pomme cannelle | anone
    de: Rahmapfel | Zimtapfel
    es: chirimoya | anón
    it: annona | cirimoia
    nl: custardappel
    pt: anona | fruta-do-conde | atemoia
    pl: czerymoja | flaszowiec
    short: A scaly green fruit with soft, sweet white pulp.
    more: The name describes the texture only, as there is no milk or egg in it.
  - id: soursop
    name: Soursop
    origin: plant
    all: graviola | guanábana
    en: soursop
    fr: corossol
    de: Stachelannone
    nl: zuurzak
    short: A prickly tropical American fruit with tangy, fibrous flesh.
    more: It is mostly sieved into juices and sorbets.
  - id: tamarind
    name: Tamarind
    origin: plant
    all: Tamarindus indica
    en: tamarind | imli
    fr: tamarin
    de: Tamarinde
    es: tamarindo
    it: tamarindo
    nl: tamarinde | asem
    pt: tamarindo
    pl: tamaryndowiec | tamaryndowca | tamarynd
    short: The sticky, sour brown pulp of a tropical tree's pod.
    more: It gives the tang to pad thai, brown sauce and Indian chutneys.
  - id: star-fruit
    name: Star fruit
    origin: plant
    all: carambola
    en: star fruit
    fr: carambole
    de: Sternfrucht | Karambole
    nl: stervrucht | sterfruit
    pl: karambola
    short: A waxy yellow fruit that slices into five-pointed stars.
    more: It is high in oxalic acid, and people with kidney disease are told to avoid it.
  - id: loquat
    name: Loquat
    origin: plant
    all: Eriobotrya japonica
    en: loquat | medlar
    fr: nèfle
    de: Mispel | Wollmispel
    es: níspero
    it: nespola
    nl: mispel
    pt: nêspera
    pl: nieśplik | nieszpułka
    short: A small, apricot-coloured spring fruit with large shiny seeds.
    more: In much of Europe it has taken over the name of the older medlar.
  - id: jujube
    name: Jujube
    origin: plant
    all: Ziziphus jujuba
    en: jujube fruit | Chinese date | red date
    fr: jujube
    de: Jujube | chinesische Dattel
    es: azufaifa
    it: giuggiola
    nl: jujube
    pt: açofeifa
    pl: głożyna
    short: An Asian fruit that is crisp when fresh and date-like when dried.
    more: It sweetens Chinese and Korean teas and porridges.
  - id: baobab
    name: Baobab
    origin: plant
    all: baobab | Adansonia digitata
    en: monkey bread fruit
    fr: pain de singe
    de: Affenbrotbaum | Affenbrot
    nl: apenbroodboom
    pt: baobá | embondeiro
    short: The fruit of a massive African tree.
    more: Its tart pulp dries on the branch and needs only milling to become a powder.
  - id: lucuma
    name: Lúcuma
    origin: plant
    all: lúcuma
    en: eggfruit
    pl: lukuma
    short: A dry-fleshed yellow Peruvian fruit that tastes of caramel.
    more: It is Peru's favourite ice cream flavour and is exported as a powder.
  - id: sapodilla
    name: Sapodilla
    origin: plant
    all: sapote | mamey
    en: sapodilla | chikoo | chiku
    fr: sapotille
    de: Breiapfel
    es: zapote | chicozapote
    it: sapodilla
    nl: sapodilla
    pt: sapoti
    pl: sapodilla
    short: A soft brown tropical fruit with a malty sweetness.
    more: The same tree gives chicle, the original base of chewing gum.
  - id: camu-camu
    name: Camu camu
    origin: plant
    all: camu camu
    short: A very sour berry from the banks of Amazonian rivers.
    more: It is sold as a powder for its exceptionally high vitamin C.
  - id: amla
    name: Amla
    origin: plant
    all: amla | Phyllanthus emblica
    en: Indian gooseberry | amalaki
    short: A hard, sour green fruit from India.
    more: It is pickled, candied and used widely in Ayurvedic preparations.
  - id: maqui
    name: Maqui
    origin: plant
    all: maqui
    short: A deep purple wild berry from southern Chile.
    more: The Mapuche have long gathered it, and it is now freeze-dried for export.
  - id: noni
    name: Noni
    origin: plant
    all: noni | Morinda citrifolia
    short: A lumpy Pacific fruit with a rank smell when ripe.
    more: Its juice is usually blended with grape to make it drinkable.
  - id: monk-fruit
    name: Monk fruit
    origin: plant
    all: luo han guo | Siraitia grosvenorii
    en: monk fruit
    fr: fruit des moines
    de: Mönchsfrucht
    es: fruta del monje
    it: frutto del monaco
    nl: monniksfruit
    pt: fruta-dos-monges
    pl: owoc mnicha
    short: A small Chinese gourd with intensely sweet flesh.
    more: The sweetness comes from mogrosides, which supply almost no calories.
  - id: tamarillo
    name: Tamarillo
    origin: plant
    all: tamarillo
    en: tree tomato
    de: Baumtomate
    es: tomate de árbol
    nl: boomtomaat
    short: An egg-shaped Andean fruit with tangy, tomato-like pulp.
    more: The skin is bitter, so it is peeled before juicing.
  - id: lulo
    name: Lulo
    origin: plant
    all: lulo | naranjilla
    short: An orange Andean fruit with sour green pulp.
    more: Its juice, between lime and rhubarb in taste, is an everyday drink in Colombia.
  - id: jabuticaba
    name: Jabuticaba
    origin: plant
    all: jabuticaba | jaboticaba
    short: A grape-like Brazilian fruit that grows straight from the trunk.
    more: It ferments within days of picking, so it is made into jelly and liqueur.
  - id: pitanga
    name: Pitanga
    origin: plant
    all: pitanga
    en: Surinam cherry
    short: A ribbed red Brazilian fruit of the myrtle family.
    more: Its resinous, tart pulp is sold frozen for juice.
  - id: hog-plum
    name: Hog plum
    origin: plant
    all: Spondias
    en: hog plum | ambarella
    fr: mombin
    de: Mombinpflaume
    es: jobo | jocote
    it: mombin
    nl: mombinpruim
    pt: cajá | umbu | seriguela | taperebá
    pl: śliwiec
    short: A group of sharp yellow tropical fruits related to the mango.
    more: Pigs forage for the windfalls, which explains the English name.
  - id: pequi
    name: Pequi
    origin: plant
    all: pequi
    short: A strongly scented yellow fruit of central Brazil.
    more: Its oily flesh is cooked with rice and covers a layer of fine spines.
  - id: ackee
    name: Ackee
    origin: plant
    all: ackee
    en: akee
    fr: akée
    de: Akee
    es: seso vegetal
    it: aki
    nl: aki
    pt: akee
    pl: bligia
    short: A Jamaican fruit whose soft yellow lobes are eaten as a vegetable.
    more: Cooked, it looks so like scrambled egg that it is used as a stand-in.
  - id: arbutus
    name: Arbutus
    origin: plant
    all: Arbutus unedo
    en: arbutus | strawberry tree
    fr: arbouse
    de: Erdbeerbaum
    es: madroño
    it: corbezzolo
    nl: aardbeiboom
    pt: medronho
    pl: chruścina
    short: The rough red berry of a Mediterranean evergreen.
    more: It is mealy when raw, and is made into jam or a Portuguese brandy.
  - id: kakadu-plum
    name: Kakadu plum
    origin: plant
    all: Terminalia ferdinandiana
    en: Kakadu plum
    fr: prune de Kakadu
    de: Buschpflaume
    es: ciruela de Kakadu
    it: prugna Kakadu
    nl: kakadupruim
    pt: ameixa Kakadu
    pl: śliwka kakadu
    short: A small green fruit from northern Australia.
    more: It has the highest level of vitamin C recorded in any fruit.
  - id: rosehip
    name: Rosehip
    origin: plant
    all: Rosa canina
    en: rosehip | dog rose
    fr: cynorrhodon | cynorhodon | églantier
    de: Hagebutte | Hetschepetsch | Hundsrose
    es: escaramujo | rosa mosqueta
    it: cinorrodo
    nl: rozenbottel | rozebottel | bottelroos
    pt: roseira-brava | rosa mosqueta
    pl: dzika róża | dzikiej róży | owoc róży
    short: The red fruit of the wild rose.
    more: It gives body to most fruit teas once its itchy hairs are sieved out.
  - id: hawthorn
    name: Hawthorn
    origin: plant
    all: Crataegus
    en: hawthorn
    fr: aubépine | cenelle
    de: Weißdorn
    es: espino blanco | majuelo | tejocote
    it: biancospino
    nl: meidoorn
    pt: pilriteiro | espinheiro-alvar
    pl: głóg | głogu
    short: A hedgerow tree with small, mealy red fruit.
    more: In China a larger kind is pressed into sweet flakes and rolls.
  - id: brazilian-fruit
    name: Brazilian palm or savanna fruit
    origin: plant
    all: buriti | bacuri | mangaba | tucumã | pupunha | cagaita
    es: nance | aguaje | chontaduro | pejibaye
    pt: murici
    short: One of the wild fruits of the Amazon and the dry savanna.
    more: They are mostly sold as frozen pulp for juices and ices.
  - id: bush-fruit
    name: Australian bush fruit
    origin: plant
    all: quandong | Davidson plum | riberry | muntries | kutjera
    en: bush tomato | lilly pilly
    short: A tart native fruit of Australia, gathered wild or grown in small orchards.
    more: It is usually dried and ground, or cooked into sauces and jams.
