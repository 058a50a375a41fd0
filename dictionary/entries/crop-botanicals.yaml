category: crop
entries:
  - id: plant
    name: Plants
    origin: plant
    en: plants | botanicals | plant extract
    fr: plante | plantes
    de: Pflanze | Pflanzen
    es: planta | plantas | botánicos
    it: pianta | piante | botaniche
    nl: planten
    pt: planta | plantas
    pl: roślina | rośliny | roślin
    short: Plants or parts of plants that the label does not name one by one.
    more: The word is common on herbal drinks and on colours made from concentrated foods.
  - id: flower
    name: Flowers
    origin: plant
    en: flower | blossom | petal | edible flowers
    fr: fleur | pétale
    de: Blüte | Blüten | Blütenblätter | Blume
    es: flor | flores | pétalo
    it: fiore | fiori | petalo | petali
    nl: bloemen | bloesem | bloemblaadjes
    pt: flor | flores | pétala
    pl: kwiat | kwiaty | kwiatów | kwiatostan
    short: Edible blooms and petals, used for their scent or colour.
    more: In tea blends many are there for the look more than for the taste.
  - id: agave
    name: Agave
    origin: plant
    all: agave | Agave tequilana
    en: blue agave | agave nectar
    fr: miel d'agave | agave bleu
    es: maguey | miel de agave | miel de maguey | aguamiel de maguey
    it: miele di agave
    pt: mel de agave
    pl: agawa | agawy
    short: A spiky Mexican succulent with a sugar-rich core.
    more: Its juice is made into syrup or fermented for tequila.
  - id: maple
    name: Maple
    origin: plant
    all: Acer saccharum
    en: maple | maple sap | maple water
    fr: érable
    de: Ahorn
    es: arce | maple | miel de maple | miel de arce
    it: acero
    nl: esdoorn | ahorn
    pt: ácer | bordo
    pl: klon | klonu | klonowy
    short: A North American tree tapped in spring for its sweet sap.
    more: About forty litres of sap boil down to one of syrup.
  - id: palmyra
    name: Sugar palm
    origin: plant
    all: Borassus | Arenga pinnata
    en: sugar palm | palmyra | toddy palm
    fr: palmier à sucre | rônier
    de: Zuckerpalme | Palmyrapalme
    es: palma de azúcar
    it: palma da zucchero
    nl: suikerpalm | arenpalm
    pt: palmeira-de-açúcar
    pl: palma cukrowa
    short: An Asian palm tapped for the sap of its flower stalks.
    more: Its jelly-like seeds are also canned in syrup for desserts.
  - id: stevia-leaf
    name: Stevia leaf
    origin: plant
    all: Stevia rebaudiana | stevia
    en: stevia leaf | stevia leaves
    fr: feuille de stévia
    de: Steviablatt | Steviablätter
    es: hoja de estevia | hoja de stevia | estevia
    it: foglie di stevia
    nl: steviablad | steviabladeren
    pt: folha de estévia | folha de stevia | estévia
    pl: liście stewii | liść stewii | stewia | stewii
    short: The very sweet leaf of a Paraguayan herb.
    more: The whole leaf sweetens herbal teas and leaves a liquorice aftertaste.
  - id: aloe-vera
    name: Aloe vera
    origin: plant
    all: aloe vera | aloe | Aloe barbadensis
    en: aloe vera gel
    fr: aloès | gel d'aloe vera | aloe vera gel
    es: sábila
    pt: babosa
    pl: aloes | aloesowy
    short: A desert succulent whose leaves are filled with clear gel.
    more: The bitter yellow sap under the skin is removed before the gel is diced into drinks.
  - id: chamomile
    name: Chamomile
    origin: plant
    all: Matricaria
    en: chamomile | camomile
    fr: camomille | matricaire
    de: Kamille
    es: manzanilla | camomila
    it: camomilla
    nl: kamille
    pt: camomila
    pl: rumianek | rumianku
    short: A small daisy whose flowers smell of apples.
    more: The dried heads make one of the most widely drunk bedtime teas.
  - id: hibiscus
    name: Hibiscus
    origin: plant
    all: hibiscus | Hibiscus sabdariffa
    en: roselle
    fr: bissap | karkadé
    de: Hibiskus
    es: hibisco | flor de Jamaica
    it: ibisco | carcadè | karkadè
    pt: hibisco | vinagreira
    pl: hibiskus | ketmia
    short: The fleshy red calyx of a tropical mallow.
    more: It gives most fruit teas their red colour and sharpness.
  - id: rose
    name: Rose
    origin: plant
    all: Rosa damascena | Rosa centifolia
    en: rose | rose petal | rosewater | gulab
    fr: rose | eau de rose
    de: Rose | Rosen | Rosenblüte | Rosenwasser
    es: rosa | rosas | agua de rosas
    it: rosa | rose | acqua di rose
    nl: roos | rozen | rozenwater
    pt: rosa | rosas | água de rosas
    pl: róża | róży | różany | woda różana | płatki róż
    short: The scented petals of the rose, or water distilled from them.
    more: It is the traditional flavour of Turkish delight.
  - id: orange-blossom
    name: Orange blossom
    origin: plant
    en: orange blossom | orange flower | orange flower water
    fr: fleur d'oranger | oranger
    de: Orangenblüte
    es: azahar | agua de azahar
    it: fiori d'arancio | zagara
    nl: oranjebloesem
    pt: flor de laranjeira
    pl: kwiat pomarańczy
    short: The white flower of the bitter orange tree.
    more: Water distilled from it perfumes pastries all round the Mediterranean.
  - id: elderflower
    name: Elderflower
    origin: plant
    en: elderflower
    fr: fleur de sureau
    de: Holunderblüte
    es: flor de saúco
    it: fiori di sambuco
    nl: vlierbloesem
    pt: flor de sabugueiro
    pl: kwiat czarnego bzu | kwiat bzu
    short: The creamy, muscat-scented blossom of the elder tree.
    more: It is picked in early summer and steeped in syrup for cordial.
  - id: lavender
    name: Lavender
    origin: plant
    all: Lavandula
    en: lavender
    fr: lavande
    de: Lavendel
    es: lavanda | espliego
    it: lavanda
    nl: lavendel
    pt: alfazema | lavanda
    pl: lawenda | lawendowy
    short: A Mediterranean shrub with fragrant purple flower spikes.
    more: It is used sparingly in biscuits and teas, as too much tastes of soap.
  - id: jasmine
    name: Jasmine
    origin: plant
    all: Jasminum
    en: jasmine
    fr: jasmin
    de: Jasmin
    es: jazmín
    it: gelsomino
    nl: jasmijn
    pt: jasmim
    pl: jaśmin | jaśminowy
    short: A white flower that releases its scent at night.
    more: Tea is layered with fresh blooms, which are then sifted out.
  - id: violet
    name: Violet
    origin: plant
    all: Viola odorata | Viola tricolor
    en: violet | pansy | heartsease
    fr: violette | pensée sauvage
    de: Veilchen | Stiefmütterchen
    es: violeta
    it: violetta
    nl: viooltje
    pt: violeta | amor-perfeito
    pl: fiołek | fiołka | bratek
    short: A small, sweet-scented spring flower.
    more: It is candied whole in Toulouse, sometimes with egg white, which would then be listed.
  - id: marigold
    name: Marigold
    origin: plant
    all: calendula | Calendula officinalis | Tagetes
    en: marigold
    fr: souci
    de: Ringelblume
    es: cempasúchil
    nl: goudsbloem | afrikaantje
    pt: malmequer
    pl: nagietek | nagietka | aksamitka
    short: An orange garden flower with edible petals.
    more: The petals brighten tea blends, and one kind is the source of lutein.
  - id: cornflower
    name: Cornflower
    origin: plant
    all: Centaurea cyanus
    en: cornflower
    fr: fleur de bleuet | centaurée
    de: Kornblume
    es: aciano
    it: fiordaliso
    nl: korenbloem
    pt: centáurea
    pl: bławatek | bławatka | chaber | chabra
    short: A vivid blue flower that was once a common weed of cornfields.
    more: Its petals keep their colour when dried, and have almost no taste.
  - id: butterfly-pea
    name: Butterfly pea
    origin: plant
    all: Clitoria ternatea
    en: butterfly pea | blue pea
    fr: pois papillon
    de: Schmetterlingserbse
    es: guisante mariposa
    it: pisello farfalla
    nl: vlindererwt | kittelbloem
    pt: ervilha-borboleta
    pl: klitoria
    short: A deep blue flower from South East Asia.
    more: Its infusion turns violet when lemon is added.
  - id: osmanthus
    name: Osmanthus
    origin: plant
    all: osmanthus
    fr: osmanthe
    de: Duftblüte
    es: osmanto
    it: osmanto
    pt: osmanto
    pl: wończa
    short: A tiny golden Chinese flower that smells of apricots.
    more: It scents teas, jellies and rice wine in autumn.
  - id: chrysanthemum
    name: Chrysanthemum
    origin: plant
    en: chrysanthemum
    fr: chrysanthème
    de: Chrysantheme
    es: crisantemo
    it: crisantemo
    nl: chrysant
    pt: crisântemo
    pl: chryzantema
    short: An East Asian daisy whose flowers are dried for tea.
    more: The pale yellow drink is served with dim sum and sold sweetened in cartons.
  - id: cherry-blossom
    name: Cherry blossom
    origin: plant
    all: sakura
    en: cherry blossom
    fr: fleur de cerisier
    de: Kirschblüte
    es: flor de cerezo
    it: fiori di ciliegio
    nl: kersenbloesem
    pt: flor de cerejeira
    pl: kwiat wiśni
    short: The flower of the Japanese ornamental cherry.
    more: It is preserved in salt and plum vinegar for spring sweets.
  - id: daisy
    name: Daisy
    origin: plant
    all: Bellis perennis
    en: daisy | ox eye daisy
    fr: pâquerette
    de: Gänseblümchen
    es: margarita común
    it: pratolina
    nl: madeliefje | margriet
    pt: bonina
    pl: stokrotka
    short: The small white and yellow flower of lawns.
    more: Its heads are dried for flower salts and herbal teas.
  - id: nasturtium
    name: Nasturtium
    origin: plant
    all: Tropaeolum
    en: nasturtium
    fr: capucine
    de: Kapuzinerkresse
    es: capuchina
    it: nasturzio
    nl: Oost-Indische kers
    pt: capuchinha
    pl: nasturcja
    short: A trailing plant with peppery leaves and orange flowers.
    more: Its green seeds can be pickled like capers.
  - id: geranium
    name: Geranium
    origin: plant
    all: Pelargonium
    en: geranium
    fr: géranium
    de: Geranie | Pelargonie
    es: geranio
    it: geranio
    nl: geranium
    pt: gerânio
    pl: pelargonia | geranium
    short: A scented-leaved plant from southern Africa.
    more: Oil from its leaves is a cheaper way to give sweets a rose flavour.
  - id: honeysuckle
    name: Honeysuckle
    origin: plant
    all: Lonicera japonica
    en: honeysuckle
    fr: chèvrefeuille
    de: Geißblatt
    es: madreselva
    it: caprifoglio
    nl: kamperfoelie
    pt: madressilva
    pl: wiciokrzew
    short: A climbing plant with sweetly scented, tubular flowers.
    more: It is named for its nectar, and the dried buds go into Chinese herbal drinks.
  - id: heather
    name: Heather
    origin: plant
    all: Calluna vulgaris
    en: heather
    fr: bruyère
    de: Heidekraut | Heideblüten
    es: brezo
    it: erica
    nl: heide
    pt: urze
    pl: wrzos
    short: A low moorland shrub with tiny purple flowers.
    more: It flavoured Scottish ale before hops arrived.
  - id: lime-blossom
    name: Lime blossom
    origin: plant
    all: Tilia
    en: linden | lime blossom | lime flower
    fr: tilleul
    de: Linde | Lindenblüte
    es: tila | tilo
    it: tiglio
    nl: linde | lindebloesem
    pt: tília
    pl: lipa | lipy | kwiat lipy
    short: The pale, sweet-smelling flower of the linden tree.
    more: The tree is no relation of the citrus lime, and its tea is a French favourite after dinner.
  - id: lemon-balm
    name: Lemon balm
    origin: plant
    all: melissa | Melissa officinalis
    en: lemon balm
    fr: mélisse
    de: Melisse | Zitronenmelisse
    es: melisa | toronjil
    nl: citroenmelisse | melisse
    pt: erva-cidreira | cidreira
    pl: melisa
    short: A lemon-scented herb of the mint family.
    more: Its Greek name means bee, because the flowers attract them.
  - id: lemon-verbena
    name: Lemon verbena
    origin: plant
    all: Aloysia citrodora | verbena
    en: lemon verbena | vervain
    fr: verveine
    de: Verbene | Zitronenverbene | Eisenkraut
    es: hierbaluisa | cedrón | maría luisa
    it: erba luisa | cedrina
    nl: citroenverbena | ijzerhard | ijzerkruid
    pt: lúcia-lima | limonete
    pl: werbena
    short: A South American shrub with intensely lemony leaves.
    more: The leaves keep their scent for years once they are dried.
  - id: nettle
    name: Nettle
    origin: plant
    all: Urtica dioica
    en: nettle | stinging nettle
    fr: ortie
    de: Brennnessel | Brennessel | Nessel
    es: ortiga
    it: ortica | ortiche
    nl: brandnetel
    pt: urtiga
    pl: pokrzywa
    short: A stinging wild plant with nourishing young leaves.
    more: Cooking or drying disarms the sting, leaving a taste like spinach.
  - id: dandelion
    name: Dandelion
    origin: plant
    all: Taraxacum
    en: dandelion
    fr: pissenlit | dent-de-lion
    de: Löwenzahn | Kuhblume
    es: diente de león
    it: tarassaco | dente di leone
    nl: paardenbloem | paardebloem
    pt: dente-de-leão
    pl: mniszek | mniszka
    short: A yellow-flowered weed with bitter leaves and a long root.
    more: The root is roasted for a coffee-like drink, and the lion's teeth of its name are the jagged leaves.
  - id: burdock
    name: Burdock
    origin: plant
    all: Arctium lappa
    en: burdock | gobo
    fr: bardane
    de: Klette | Klettenwurzel
    es: bardana
    it: bardana
    nl: klis | kliswortel
    pt: bardana
    pl: łopian
    short: A thistle-like plant with a long, earthy root.
    more: It is a vegetable in Japan and the partner of dandelion in a British soft drink.
  - id: milk-thistle
    name: Milk thistle
    origin: plant
    all: Silybum marianum
    en: milk thistle
    fr: chardon-Marie
    de: Mariendistel | Milchdistel
    es: cardo mariano | cardo lechero
    it: cardo mariano
    nl: mariadistel | melkdistel
    pt: cardo-mariano | cardo-leiteiro
    pl: ostropest
    short: A purple thistle whose seeds are used in teas and supplements.
    more: It is named after the white veins on its leaves and contains no milk.
  - id: horsetail
    name: Horsetail
    origin: plant
    all: Equisetum arvense
    en: horsetail
    fr: prêle | queue-de-cheval
    de: Schachtelhalm | Ackerschachtelhalm | Zinnkraut
    es: cola de caballo
    it: equiseto | coda cavallina | coda di cavallo
    nl: heermoes | paardenstaart
    pt: erva-cavalinha | equisseto | chá de cavalinha | extrato de cavalinha | folhas de cavalinha | cavalinha erva | cavalinha em pó
    pl: skrzyp
    short: An ancient, brush-like plant that is rich in silica.
    more: Its wiry green stems, which look like a tail, are dried for herbal tea.
  - id: yarrow
    name: Yarrow
    origin: plant
    all: Achillea millefolium
    en: yarrow
    fr: achillée | achillée millefeuille
    de: Schafgarbe
    es: milenrama
    it: achillea
    nl: duizendblad
    pt: milefólio | mil-folhas
    pl: krwawnik
    short: A feathery meadow herb with a bitter, aromatic taste.
    more: It is a part of many Alpine bitters and herb sweets.
  - id: ladys-mantle
    name: Lady's mantle
    origin: plant
    all: Alchemilla
    en: lady's mantle
    fr: alchémille
    de: Frauenmantel
    es: pie de león
    it: alchemilla
    nl: vrouwenmantel
    pt: pé-de-leão
    pl: przywrotnik
    short: A meadow plant with pleated, rounded leaves.
    more: Rich in tannin, it makes a dry-tasting herbal tea.
  - id: ribwort
    name: Ribwort
    origin: plant
    all: Plantago lanceolata
    en: ribwort | ribwort plantain
    fr: plantain lancéolé
    de: Spitzwegerich | Wegerich
    es: llantén
    it: piantaggine
    nl: weegbree | smalle weegbree
    pt: tanchagem
    pl: babka lancetowata | babki lancetowatej
    short: A wayside weed with narrow, ribbed leaves.
    more: Its soothing juice is a standard part of German cough sweets.
  - id: mallow
    name: Mallow
    origin: plant
    all: malva | Malva sylvestris
    en: mallow
    fr: mauve
    de: Malve | Käsepappel
    nl: kaasjeskruid
    pl: malwa | ślaz
    short: A wild plant with soft leaves and purple flowers.
    more: German and Dutch name it after cheese because its seed heads look like little wheels.
  - id: marshmallow-root
    name: Marshmallow root
    origin: plant
    all: Althaea officinalis
    en: marshmallow root | marshmallow leaf
    fr: racine de guimauve | guimauve officinale
    de: Eibisch | Eibischwurzel
    es: raíz de malvavisco
    it: altea
    nl: heemst
    pt: alteia
    pl: prawoślaz
    short: The slippery root of a marsh plant.
    more: It once thickened the sweet of the same name, which is now made with gelatine instead.
  - id: cowslip
    name: Cowslip
    origin: plant
    all: Primula veris
    en: cowslip | primrose
    fr: primevère
    de: Schlüsselblume
    es: prímula
    it: primula
    nl: sleutelbloem
    pt: prímula-dos-prados
    pl: pierwiosnek | pierwiosnka
    short: A nodding yellow spring flower of old pasture.
    more: It is used in Swiss herb drops and was once made into country wine.
  - id: mullein
    name: Mullein
    origin: plant
    all: Verbascum
    en: mullein
    fr: molène | fleur de bouillon-blanc
    de: Königskerze
    es: gordolobo
    it: verbasco
    nl: koningskaars
    pt: verbasco
    pl: dziewanna
    short: A tall, woolly plant with a spike of yellow flowers.
    more: The flowers are dried for teas meant to ease the throat.
  - id: horehound
    name: Horehound
    origin: plant
    all: Marrubium vulgare
    en: horehound
    fr: marrube
    de: Andorn
    es: marrubio
    it: marrubio
    nl: malrove
    pt: marroio
    pl: szanta
    short: A bitter, downy herb of the mint family.
    more: It flavours old-fashioned cough drops and an Australian soft drink.
  - id: speedwell
    name: Speedwell
    origin: plant
    all: Veronica officinalis
    en: speedwell
    fr: véronique
    de: Ehrenpreis
    es: verónica
    it: veronica
    nl: ereprijs
    pt: verónica
    pl: przetacznik
    short: A creeping herb with small blue flowers.
    more: Its slightly bitter leaves were once a European substitute for tea.
  - id: meadowsweet
    name: Meadowsweet
    origin: plant
    all: Filipendula ulmaria
    en: meadowsweet
    fr: reine-des-prés
    de: Mädesüß
    es: ulmaria
    it: olmaria
    nl: moerasspirea
    pt: ulmária
    pl: wiązówka
    short: A waterside plant with frothy, almond-scented flowers.
    more: Aspirin takes its name from the plant's old Latin name, Spiraea.
  - id: woodruff
    name: Woodruff
    origin: plant
    all: Galium odoratum
    en: woodruff
    fr: aspérule
    de: Waldmeister
    es: aspérula
    it: asperula
    nl: lievevrouwebedstro
    pt: aspérula
    pl: marzanka
    short: A woodland herb that smells of new hay as it wilts.
    more: It is the flavour of green jellies and May punch in Germany.
  - id: clover
    name: Clover
    origin: plant
    all: Trifolium pratense
    en: clover | red clover
    fr: trèfle
    de: Klee | Rotklee
    es: trébol
    it: trifoglio
    nl: klaver
    pt: trevo
    pl: koniczyna
    short: A meadow legume with round, nectar-rich flower heads.
    more: The flowers are dried for tea, and the seeds sprouted for salads.
  - id: melilot
    name: Melilot
    origin: plant
    all: Melilotus
    en: melilot | sweet clover | honey clover
    fr: mélilot
    de: Steinklee | Honigklee
    es: meliloto
    it: meliloto
    nl: honingklaver
    pt: meliloto
    pl: nostrzyk
    short: A tall, yellow-flowered clover with a vanilla-like smell.
    more: Beekeepers value it, which is why some languages put honey in its name.
  - id: bison-grass
    name: Bison grass
    origin: plant
    all: Hierochloe odorata
    en: bison grass | buffalo grass | sweetgrass
    fr: herbe de bison | herbe aux bisons
    de: Büffelgras | Bisongras | Mariengras
    es: hierba de bisonte
    it: erba del bisonte
    nl: bizongras | veenreukgras
    pt: erva-de-bisonte
    pl: turówka | trawa żubrowa | trawy żubrowej
    short: A sweet-smelling grass from the forests of eastern Poland.
    more: A blade of it flavours vodka, and the bison only share its woods.
  - id: wormwood
    name: Wormwood
    origin: plant
    all: Artemisia absinthium
    en: wormwood
    fr: grande absinthe | absinthe
    de: Wermutkraut
    es: ajenjo
    it: assenzio
    nl: alsem
    pt: losna
    pl: piołun
    short: An extremely bitter, silver-leaved herb.
    more: It gave vermouth its name and is the defining plant of absinthe.
  - id: mugwort
    name: Mugwort
    origin: plant
    all: Artemisia vulgaris | artemisia
    en: mugwort | yomogi
    fr: armoise | génépi
    de: Beifuß
    es: artemisa
    it: genepì
    nl: bijvoet
    pl: bylica
    short: A bitter, sage-like wild herb.
    more: It seasons rich roasts in Germany and tints rice cakes green in Japan.
  - id: gentian
    name: Gentian
    origin: plant
    all: Gentiana lutea
    en: gentian
    fr: gentiane
    de: Enzian
    es: genciana
    it: genziana
    nl: gentiaan
    pt: genciana
    pl: goryczka
    short: The bitter root of a yellow mountain flower.
    more: It is the backbone of most aperitifs and cocktail bitters.
  - id: angelica
    name: Angelica
    origin: plant
    all: angelica | Angelica archangelica | dong quai
    fr: angélique
    de: Engelwurz | Angelika
    nl: engelwortel
    pl: arcydzięgiel | dzięgiel
    short: A tall, musky relative of celery.
    more: Its stems are candied for cakes, and its root goes into gin.
  - id: orris
    name: Orris
    origin: plant
    all: Iris germanica | Iris pallida
    en: orris | orris root
    fr: iris
    de: Iriswurzel | Veilchenwurzel
    es: raíz de lirio
    it: giaggiolo | iris
    nl: iriswortel
    pt: raiz de lírio
    pl: kosaciec
    short: The dried rootstock of an iris, which smells of violets.
    more: It is aged for years before distillers use it to round out gin.
  - id: calamus
    name: Calamus
    origin: plant
    all: Acorus calamus
    en: calamus | sweet flag
    fr: acore
    de: Kalmus
    es: cálamo
    it: calamo
    nl: kalmoes
    pt: cálamo
    pl: tatarak
    short: The spicy rootstock of a waterside reed.
    more: Small amounts flavour European bitters, though it is banned from food in America.
  - id: cinchona
    name: Cinchona
    origin: plant
    all: Cinchona
    en: cinchona bark
    fr: quinquina
    de: Chinarinde
    es: quina
    it: corteccia di china
    nl: kinabast | kina
    pt: quina
    pl: kora chinowa | chinowiec
    short: The bitter bark of an Andean tree.
    more: It is the natural source of the quinine in tonic water.
  - id: quassia
    name: Quassia
    origin: plant
    all: quassia
    de: Bitterholz
    es: cuasia
    it: quassio
    nl: kwassie
    pl: gorzknia
    short: The intensely bitter wood of a tropical American tree.
    more: Traces of it sharpen soft drinks and aperitifs.
  - id: sarsaparilla
    name: Sarsaparilla
    origin: plant
    all: Smilax
    en: sarsaparilla
    fr: salsepareille
    de: Sarsaparille | Stechwinde
    es: zarzaparrilla
    it: salsapariglia
    nl: sarsaparilla
    pt: salsaparrilha
    pl: kolcorośl
    short: The root of a prickly tropical American vine.
    more: It gave its name to a soft drink much like root beer.
  - id: sassafras
    name: Sassafras
    origin: plant
    all: sassafras
    en: gumbo filé
    es: sasafrás
    it: sassofrasso
    pl: sasafras
    short: A North American tree with aromatic roots and leaves.
    more: The ground leaves thicken gumbo, and the root was the first flavour of root beer.
  - id: wintergreen
    name: Wintergreen
    origin: plant
    all: Gaultheria procumbens
    en: wintergreen
    fr: gaulthérie
    de: Wintergrün
    es: gaulteria
    it: gaulteria
    nl: wintergroen
    pt: gaultéria
    pl: golteria
    short: A low North American shrub with a sweet, medicinal scent.
    more: Its oil is nearly all methyl salicylate, familiar from American mints.
  - id: eucalyptus
    name: Eucalyptus
    origin: plant
    all: eucalyptus
    de: Eukalyptus
    es: eucalipto
    it: eucalipto
    pt: eucalipto
    pl: eukaliptus | eukaliptusowy
    short: An Australian tree with sharp, cooling oil in its leaves.
    more: The oil is paired with menthol in throat sweets.
  - id: ginseng
    name: Ginseng
    origin: plant
    all: ginseng | Panax ginseng | Panax
    pl: żeń-szeń | żeń-szenia
    short: The forked root of a slow-growing East Asian plant.
    more: It is dug after four to six years, and the red kind has been steamed before drying.
  - id: eleuthero
    name: Eleuthero
    origin: plant
    all: Eleutherococcus
    en: eleuthero | Siberian ginseng
    fr: éleuthérocoque
    de: Taigawurzel
    es: eleuterococo
    it: eleuterococco
    nl: Siberische ginseng
    pt: eleuterococo
    pl: eleuterokok
    short: The root of a thorny shrub from north-east Asia.
    more: It is sold as Siberian ginseng, though it is not a true ginseng.
  - id: ginkgo
    name: Ginkgo
    origin: plant
    all: ginkgo | Ginkgo biloba | gingko
    pl: miłorząb | miłorzębu
    short: An ancient Chinese tree with fan-shaped leaves.
    more: The leaves go into supplements, and the cooked seeds into Asian dishes.
  - id: maca
    name: Maca
    origin: plant
    all: Lepidium meyenii
    en: maca
    fr: maca
    de: Maca
    es: maca
    it: maca
    nl: maca
    pt: maca peruana | raiz de maca
    pl: maca
    short: A radish-like root from the high Andes.
    more: It is dried to a malty powder for smoothies and bars.
  - id: ashwagandha
    name: Ashwagandha
    origin: plant
    all: ashwagandha | Withania somnifera | ashwaganda
    de: Schlafbeere
    pl: witania
    short: The root of an Indian shrub of the nightshade family.
    more: Its Sanskrit name means smell of a horse, and it is a mainstay of Ayurveda.
  - id: moringa
    name: Moringa
    origin: plant
    all: moringa | Moringa oleifera
    en: drumstick tree | drumstick leaves | drumstick pods
    de: Meerrettichbaum
    short: A fast-growing Indian tree with edible leaves and pods.
    more: The dried leaf makes a green powder with a taste of spinach and horseradish.
  - id: rhodiola
    name: Rhodiola
    origin: plant
    all: rhodiola | Rhodiola rosea
    en: roseroot
    fr: orpin rose
    de: Rosenwurz
    es: rodiola
    it: rodiola
    nl: rozenwortel
    pt: rodiola
    pl: różeniec
    short: A succulent of Arctic cliffs whose cut root smells of roses.
    more: Its extract is added to drinks that are sold for stamina.
  - id: schisandra
    name: Schisandra
    origin: plant
    all: schisandra | schizandra
    es: esquisandra
    pt: esquisandra
    pl: cytryniec
    short: The red berry of a climbing plant from northern China.
    more: Its Chinese name means five-flavour fruit, as it is sweet, sour, salty, bitter and hot.
  - id: astragalus
    name: Astragalus
    origin: plant
    all: astragalus
    en: milk vetch
    fr: astragale
    de: Tragantwurzel
    es: astrágalo
    it: astragalo
    nl: hokjespeul
    pt: astrágalo
    pl: traganek
    short: The sweetish, fibrous root of a Chinese legume.
    more: It is called milk vetch from an old belief that goats grazing on it gave more.
  - id: echinacea
    name: Echinacea
    origin: plant
    all: echinacea
    en: coneflower
    fr: échinacée
    de: Sonnenhut
    es: equinácea
    nl: zonnehoed
    pt: equinácea
    pl: jeżówka
    short: A purple daisy from the North American prairies.
    more: Its root and leaves are put into winter teas and lozenges.
  - id: valerian
    name: Valerian
    origin: plant
    all: Valeriana officinalis
    en: valerian
    fr: valériane
    de: Baldrian
    es: valeriana
    it: valeriana
    nl: valeriaan
    pt: valeriana
    pl: kozłek | kozłka | waleriana
    short: The strong-smelling root of a tall meadow plant.
    more: It is blended into night-time teas with herbs that mask its odour.
  - id: passionflower
    name: Passionflower
    origin: plant
    all: passiflora | Passiflora incarnata
    en: passionflower
    fr: passiflore
    de: Passionsblume
    es: pasiflora | pasionaria
    nl: passiebloem
    pl: męczennica
    short: The leaves and stems of a climbing relative of the passion fruit.
    more: They make a mild, grassy tea that is drunk in the evening.
  - id: st-johns-wort
    name: St John's wort
    origin: plant
    all: Hypericum perforatum
    en: St John's wort
    fr: millepertuis
    de: Johanniskraut
    es: hipérico | hierba de San Juan
    it: iperico
    nl: sint-janskruid
    pt: hipericão
    pl: dziurawiec | dziurawca
    short: A yellow wildflower that blooms around midsummer.
    more: It weakens the effect of many medicines, so its teas carry a warning.
  - id: mountain-tea
    name: Mountain tea
    origin: plant
    all: Sideritis
    en: mountain tea | ironwort
    fr: thé des montagnes
    de: Bergtee
    es: té de montaña | rabo de gato
    it: tè di montagna
    nl: bergthee
    pt: chá-da-montanha
    pl: gojnik
    short: A woolly herb from the mountains of Greece and the Balkans.
    more: Whole stalks are simmered to make a mild drink without caffeine.
  - id: cistus
    name: Cistus
    origin: plant
    all: Cistus
    en: rock rose
    fr: ciste
    de: Zistrose
    es: jara
    it: cisto
    nl: cistusroos
    pt: esteva
    pl: czystek | czystka
    short: A Mediterranean shrub with sticky, resinous leaves.
    more: It is a very popular herbal tea in Poland.
  - id: senna
    name: Senna
    origin: plant
    all: senna
    fr: séné
    de: Sennesblätter
    es: hojas de sen
    pt: sene
    pl: senes
    short: The leaves and pods of a North African shrub.
    more: It is a strong laxative, found in some slimming teas.
  - id: boldo
    name: Boldo
    origin: plant
    all: boldo | Peumus boldus
    short: A Chilean tree with camphor-scented leaves.
    more: Its tea is drunk after heavy meals throughout South America.
  - id: carqueja
    name: Carqueja
    origin: plant
    all: carqueja | Baccharis
    short: A bitter South American shrub with flat, winged stems.
    more: It is brewed on its own or mixed into maté.
  - id: lapacho
    name: Lapacho
    origin: plant
    all: lapacho | pau d'arco
    pt: ipê-roxo
    short: The inner bark of a South American flowering tree.
    more: It is boiled to make a reddish, woody-tasting tea.
  - id: cats-claw
    name: Cat's claw
    origin: plant
    all: Uncaria tomentosa
    en: cat's claw
    fr: griffe de chat
    de: Katzenkralle
    es: uña de gato
    it: unghia di gatto
    nl: kattenklauw
    pt: unha-de-gato
    pl: koci pazur
    short: The bark of an Amazonian vine.
    more: It is named after the hooked thorns by which it climbs.
  - id: devils-claw
    name: Devil's claw
    origin: plant
    all: Harpagophytum
    en: devil's claw
    fr: griffe du diable
    de: Teufelskralle
    es: harpagofito | garra del diablo
    it: artiglio del diavolo
    nl: duivelsklauw
    pt: garra-do-diabo
    pl: czarci pazur
    short: The bitter tuber of a Kalahari desert plant.
    more: The claw is its barbed fruit, which is not the part that is used.
  - id: damiana
    name: Damiana
    origin: plant
    all: damiana | Turnera diffusa
    short: A small aromatic shrub from Mexico.
    more: Its leaves flavour a liqueur from Baja California and some herbal teas.
  - id: gotu-kola
    name: Gotu kola
    origin: plant
    all: gotu kola | Centella asiatica | centella
    en: pennywort
    de: Tigergras
    pl: wąkrota
    short: A creeping Asian marsh herb with round leaves.
    more: It is shredded for Sri Lankan salads and juiced in Vietnam.
  - id: neem
    name: Neem
    origin: plant
    all: neem | Azadirachta indica
    fr: margousier
    de: Niem
    pt: nim
    pl: miodla indyjska
    short: An Indian tree with very bitter leaves and flowers.
    more: A little is eaten at the south Indian new year to stand for life's sorrows.
  - id: garcinia
    name: Garcinia
    origin: plant
    all: Garcinia cambogia | garcinia
    en: Malabar tamarind | kudampuli
    short: A small, sour, pumpkin-shaped fruit from southern India.
    more: Its smoked rind sours Keralan curries and is sold as a slimming extract.
  - id: goats-rue
    name: Goat's rue
    origin: plant
    all: Galega officinalis
    en: goat's rue
    fr: galéga | rue de chèvre
    de: Geißraute
    es: galega | ruda cabruna
    it: galega
    nl: geitenruit
    pt: galega
    pl: rutwica
    short: A lilac-flowered legume that was once grown as fodder.
    more: It is a traditional part of teas for nursing mothers.
  - id: shepherds-purse
    name: Shepherd's purse
    origin: plant
    all: Capsella bursa-pastoris
    en: shepherd's purse
    fr: bourse-à-pasteur
    de: Hirtentäschel
    es: bolsa de pastor
    it: borsa del pastore
    nl: herderstasje
    pt: bolsa-de-pastor
    pl: tasznik
    short: A small wild relative of the cabbage with heart-shaped pods.
    more: In Shanghai it is a common green in dumplings.
  - id: chickweed
    name: Chickweed
    origin: plant
    all: Stellaria media
    en: chickweed
    fr: mouron des oiseaux
    de: Vogelmiere | Hühnerdarm
    es: pamplina
    it: centocchio
    nl: vogelmuur
    pt: morugem
    pl: gwiazdnica
    short: A soft, sprawling weed with a mild taste of raw sweetcorn.
    more: Hens are fond of it, which is how it came by its name.
  - id: catnip
    name: Catnip
    origin: plant
    all: Nepeta cataria
    en: catnip | catmint
    fr: cataire | herbe à chat
    de: Katzenminze
    es: hierba gatera
    it: erba gatta
    nl: kattenkruid
    pt: erva-dos-gatos
    pl: kocimiętka
    short: A grey-leaved relative of mint that excites cats.
    more: For people it makes only a gentle, lemony tea.
  - id: bearberry
    name: Bearberry
    origin: plant
    all: Arctostaphylos uva-ursi | uva ursi
    en: bearberry
    de: Bärentraube
    es: gayuba
    it: uva ursina
    nl: berendruif
    pt: uva-ursina
    pl: mącznica
    short: A trailing evergreen shrub of northern heaths.
    more: It is the leathery leaves, not the red berries, that are used in herbal teas.
  - id: goldenrod
    name: Goldenrod
    origin: plant
    all: Solidago
    en: goldenrod
    fr: verge d'or
    de: Goldrute
    es: vara de oro
    it: verga d'oro
    nl: guldenroede
    pt: vara-de-ouro
    pl: nawłoć
    short: A tall late-summer plant with plumes of yellow flowers.
    more: The flowering tops make a faintly aniseed tea.
  - id: mistletoe
    name: Mistletoe
    origin: plant
    all: Viscum album
    en: mistletoe
    fr: gui
    de: Mistel
    es: muérdago
    it: vischio
    nl: maretak
    pt: visco
    pl: jemioła
    short: An evergreen that grows on the branches of other trees.
    more: Only the leaves and twigs are used for tea, since the berries are poisonous.
  - id: willow
    name: Willow
    origin: plant
    all: Salix alba
    en: willow | willow bark
    fr: saule
    de: Weidenrinde
    es: corteza de sauce
    it: salice
    nl: wilg | wilgenbast
    pt: salgueiro
    pl: wierzba | kora wierzby
    short: A waterside tree with bitter bark.
    more: The bark holds salicin, a forerunner of aspirin.
  - id: birch
    name: Birch
    origin: plant
    all: Betula
    en: birch | birch sap | birch water
    fr: bouleau | sève de bouleau
    de: Birke | Birken
    es: abedul
    it: betulla
    nl: berk | berken
    pt: bétula | vidoeiro
    pl: brzoza | brzozy | brzozowy | oskoła
    short: A white-barked northern tree that is tapped for its watery sap.
    more: Its leaves are brewed as tea, and its wood was the first source of xylitol.
  - id: pine
    name: Pine
    origin: plant
    all: Pinus sylvestris
    en: pine | pine needle
    fr: pin | pins | bourgeons de pin | pin sylvestre
    de: Kiefer | Latschenkiefer | Zirbe
    es: pino
    it: pino | pino mugo
    nl: den | dennen
    pt: pinheiro | pinho
    pl: sosna | sosny | sosnowy
    short: A conifer with resinous needles, buds and bark.
    more: The young shoots are steeped in sugar for syrups and throat sweets.
  - id: spruce
    name: Spruce and fir
    origin: plant
    all: Picea abies | Abies alba
    en: spruce | spruce tips | fir
    fr: épicéa | sapin
    de: Fichte | Tanne
    es: abeto | pícea
    it: abete
    nl: spar | sparren
    pt: abeto
    pl: świerk | jodła
    short: Conifers whose soft spring tips taste of lemon and resin.
    more: Their wood and cones give Black Forest specialities their dark smoke.
  - id: beech
    name: Beech
    origin: plant
    all: Fagus sylvatica
    en: beech | beechwood
    fr: hêtre | bois de hêtre
    de: Buche | Buchen | Buchenholz
    es: haya | madera de haya
    it: faggio | legno di faggio
    nl: beuk | beuken | beukenhout
    pt: faia | madeira de faia
    pl: buk | buka | bukowy
    short: A European hardwood that is burned to smoke food.
    more: Its mild, even smoke is the usual one for smoked tofu.
  - id: oak
    name: Oak
    origin: plant
    all: Quercus
    en: oak | oakwood | oak chips
    fr: chêne | bois de chêne
    de: Eiche | Eichen | Eichenholz
    es: roble | encina | madera de roble
    it: quercia | rovere
    nl: eik | eiken | eikenhout
    pt: carvalho
    pl: dąb | dębu | dębowy
    short: A dense hardwood used for barrels and for smoking.
    more: Toasting it releases vanillin, which passes into wine, spirits and vinegar.
  - id: hickory
    name: Hickory
    origin: plant
    all: hickory
    en: hickory wood | hickorywood
    fr: caryer
    de: Hickoryholz
    es: nogal americano
    nl: hickoryhout
    pt: nogueira-americana
    pl: hikora | orzesznik
    short: A North American hardwood related to the pecan.
    more: Its strong, sweet smoke is the signature of barbecue sauce.
  - id: alder
    name: Alder
    origin: plant
    all: Alnus
    en: alder | alderwood
    fr: aulne
    de: Erle | Erlen | Erlenholz
    es: aliso
    it: ontano
    nl: els | elzen | elzenhout
    pt: amieiro
    pl: olcha | olchy | olchowy | olsza
    short: A riverside tree whose wood gives a light smoke.
    more: Polish smokehouses favour it for the golden colour that it leaves.
  - id: applewood
    name: Fruit wood
    origin: plant
    en: applewood | cherrywood | fruitwood
    fr: bois de pommier
    de: Apfelholz | Kirschholz
    es: madera de manzano
    it: legno di melo
    nl: appelhout | kersenhout
    pt: madeira de macieira
    pl: drewno jabłoni | drewno owocowe
    short: Wood from orchard trees, burned to smoke food.
    more: It gives a gentler, sweeter smoke than oak or hickory.
  - id: wood
    name: Wood
    origin: plant
    en: wood | hardwood | wood chips
    fr: bois
    de: Holz | Hartholz | Laubholz
    es: madera | leña
    it: legno | legna
    nl: hout | hardhout
    pt: madeira | lenha
    pl: drewno | drewna | drzewny
    short: Timber that is burned for smoke or pulped for its fibre.
    more: Only untreated wood may be used for smoking food.
  - id: cedar
    name: Cedar
    origin: plant
    all: Cedrus
    en: cedar | cedarwood
    fr: cèdre
    de: Zeder | Zedernholz
    es: cedro
    it: legno di cedro
    nl: ceder | cederhout
    pt: cedro
    pl: cedr | cedrowy
    short: A fragrant conifer wood.
    more: Food is grilled on planks of it, and sake was traditionally stored in casks of the Japanese kind.
  - id: sandalwood
    name: Sandalwood
    origin: plant
    all: Santalum | Pterocarpus santalinus
    en: sandalwood | red sanders
    fr: santal | bois de santal
    de: Sandelholz
    es: sándalo
    it: sandalo
    nl: sandelhout
    pt: sândalo
    pl: sandałowiec | drzewo sandałowe
    short: The scented or red heartwood of certain Asian trees.
    more: The red kind colours spice mixes and teas, and the white perfumes Indian sherbets.
  - id: acacia
    name: Acacia
    origin: plant
    all: Robinia pseudoacacia
    en: acacia | acacia flower
    fr: acacia | robinier
    de: Akazie | Robinie
    es: acacia
    it: acacia
    nl: acacia
    pt: acácia
    pl: akacja | akacji | akacjowy
    short: A group of thorny trees of the pea family.
    more: African kinds ooze a sap that is sold as a soluble fibre, and the European false acacia has edible flowers.
  - id: yucca
    name: Yucca
    origin: plant
    all: Yucca schidigera
    en: yucca
    fr: yucca
    de: Yucca | Palmlilie
    es: yuca de Mojave
    it: yucca
    nl: yucca
    pt: iúca
    pl: jukka
    short: A spiky desert plant of the American south-west.
    more: Its extract foams, and puts the head on root beer.
  - id: gardenia
    name: Gardenia
    origin: plant
    all: gardenia | Gardenia jasminoides
    de: Gardenie
    pl: gardenii
    short: An East Asian shrub whose orange fruit is used as a dye.
    more: It tints noodles and pickled radish yellow with the same pigment as saffron.
  - id: frankincense
    name: Frankincense
    origin: plant
    all: Boswellia
    en: frankincense | olibanum
    fr: encens | oliban
    de: Weihrauch
    es: incienso
    it: incenso
    nl: wierook
    pt: olíbano
    pl: kadzidłowiec
    short: The fragrant resin of a tree from Arabia and the Horn of Africa.
    more: In Oman it is chewed and steeped in drinking water.
  - id: myrrh
    name: Myrrh
    origin: plant
    all: Commiphora
    en: myrrh
    fr: myrrhe
    de: Myrrhe
    es: mirra
    it: mirra
    nl: mirre
    pt: mirra
    pl: mirra
    short: A bitter, reddish tree resin from Somalia and Arabia.
    more: It is one of the flavours of Italian fernet.
  - id: chicle
    name: Chicle
    origin: plant
    all: Manilkara chicle
    en: chicle
    fr: chiclé
    de: Chicle
    es: goma de chicozapote
    it: chicle
    nl: chicle
    pt: látex de sapoti
    pl: chicle
    short: The dried latex of a Central American tree.
    more: It was the first commercial gum base and is back in plastic-free chewing gums.
  - id: betel
    name: Betel
    origin: plant
    all: Areca catechu
    en: betel | betel leaf | areca | betel nut | supari | paan
    fr: bétel | noix d'arec
    de: Betel | Betelnuss
    es: betel | areca
    it: betel | areca
    nl: betel | betelnoot
    pt: bétel | areca
    pl: betel | areka
    short: A peppery leaf and a palm seed that are chewed together in South Asia.
    more: The seed, areca nut, is a stimulant and a known cause of mouth cancer.
  - id: banana-leaf
    name: Banana leaf
    origin: plant
    en: banana leaf | banana leaves
    fr: feuille de bananier
    de: Bananenblatt | Bananenblätter
    es: hoja de plátano
    it: foglia di banano
    nl: bananenblad
    pt: folha de bananeira
    pl: liść bananowca
    short: The broad, waxy leaf of the banana plant.
    more: Food is wrapped and steamed in it, and the leaf itself is not eaten.
  - id: molokhia
    name: Jute leaf
    origin: plant
    all: molokhia | Corchorus olitorius
    en: jute leaves | jute mallow | mulukhiyah | ewedu
    fr: corète
    short: The leaf of the jute plant, cooked as a green.
    more: It turns slippery like okra, and makes a well-loved Egyptian soup.
  - id: saltbush
    name: Saltbush
    origin: plant
    all: Atriplex
    en: saltbush | orache | orach
    fr: arroche
    de: Melde | Gartenmelde
    es: armuelle
    it: atreplice
    nl: melde
    pt: armoles
    pl: łoboda
    short: A grey-green shrub with naturally salty leaves.
    more: Australians dry it as a seasoning, and Europeans cook a garden kind like spinach.
  - id: oyster-leaf
    name: Oyster leaf
    origin: plant
    all: Mertensia maritima
    en: oyster leaf | oyster leaves
    fr: mertensie | huître végétale
    de: Austernblatt | Austernpflanze
    es: hoja de ostra
    it: erba ostrica
    nl: oesterblad
    pt: folha de ostra
    pl: mertensja
    short: A blue-green leaf from northern shingle beaches.
    more: It tastes remarkably like an oyster, though it is a relative of borage.
  - id: grass-jelly
    name: Grass jelly
    origin: plant
    all: Platostoma palustre | Mesona chinensis
    en: grass jelly | mesona
    fr: gelée d'herbe
    de: Grasgelee
    es: gelatina de hierba
    it: gelatina d'erba
    nl: grasgelei | tjintjau
    pt: gelatina de erva
    pl: galaretka trawiasta
    short: A black jelly made by boiling a Chinese herb of the mint family.
    more: It sets with the plant's own gums and a little starch, without gelatine.
  - id: salep
    name: Salep
    origin: plant
    all: salep | sahlab
    short: A flour made from the dried tubers of orchids.
    more: It thickens a hot Turkish drink and makes ice cream stretchy.
  - id: soapwort
    name: Soapwort
    origin: plant
    all: Saponaria officinalis | saponaria
    en: soapwort
    fr: saponaire
    de: Seifenkraut
    es: jabonera
    nl: zeepkruid
    pt: erva-saboeira
    pl: mydlnica
    short: A pink-flowered plant whose root lathers in water.
    more: Its extract is whipped into halva, where it does the work of egg white.
  - id: ashitaba
    name: Ashitaba
    origin: plant
    all: ashitaba | Angelica keiskei
    short: A bitter Japanese leaf of the carrot family.
    more: Its name means tomorrow's leaf, for the speed at which it regrows after picking.
  - id: couch-grass
    name: Couch grass
    origin: plant
    all: Elymus repens
    en: couch grass | dog grass
    fr: chiendent
    de: Quecke
    es: grama de las boticas
    it: gramigna
    nl: kweekgras
    pt: grama-francesa
    pl: perz
    short: A creeping grass with long, sweetish underground stems.
    more: Gardeners know it as a weed, and herbalists dry the stems for tea.
  - id: coltsfoot
    name: Coltsfoot
    origin: plant
    all: Tussilago farfara
    en: coltsfoot
    fr: tussilage | pas-d'âne
    de: Huflattich
    es: tusílago | uña de caballo
    it: farfara
    nl: klein hoefblad
    pt: tussilagem | unha-de-cavalo
    pl: podbiał
    short: A yellow spring wildflower with hoof-shaped leaves.
    more: It gives its name to coltsfoot rock, a brittle sweet from Lancashire.
  - id: dead-nettle
    name: Dead-nettle
    origin: plant
    all: Lamium album
    en: dead-nettle
    fr: lamier | ortie blanche
    de: Taubnessel
    es: ortiga blanca
    it: falsa ortica | ortica bianca
    nl: dovenetel
    pt: urtiga-branca
    pl: jasnota
    short: A stingless herb of the mint family whose white flowers go into teas.
    more: The Taub of its German name means deaf or numb, and has nothing to do with pigeons.
  - id: horse-chestnut
    name: Horse chestnut
    origin: plant
    all: Aesculus hippocastanum
    en: horse chestnut
    fr: marron d'Inde | marronnier d'Inde
    de: Rosskastanie
    es: castaño de Indias | castaña de Indias
    it: ippocastano
    nl: paardenkastanje
    pt: castanha-da-índia | castanheiro-da-índia
    pl: kasztanowiec | kasztanowca
    short: The seed of the conker tree, whose extract is sold in supplements for the veins.
    more: It is unrelated to the sweet chestnut, and nothing in it comes from a horse.
  - id: epimedium
    name: Horny goat weed
    origin: plant
    all: Epimedium
    en: horny goat weed | barrenwort
    fr: épimède
    de: Ziegenkraut | Elfenblume
    es: hierba de cabra en celo
    nl: geil geitenkruid
    short: A Chinese woodland herb sold in supplements.
    more: Its name comes from a story about goats that grazed on it. Only the leaves are used.
  - id: dragons-blood
    name: Dragon's blood
    origin: plant
    all: Croton lechleri
    en: dragon's blood
    fr: sang de dragon
    de: Drachenblut
    es: sangre de drago | sangre de grado
    it: sangue di drago
    nl: drakenbloed
    pt: sangue de dragão
    pl: smocza krew
    short: The dark red sap of several tropical trees.
    more: It is tapped from the bark and is named only for its colour.
  - id: cinquefoil
    name: Cinquefoil
    origin: plant
    all: Potentilla
    en: cinquefoil | tormentil | silverweed
    fr: potentille | tormentille
    de: Blutwurz | Gänsefingerkraut | Fingerkraut
    es: tormentila | cincoenrama
    it: tormentilla
    nl: tormentil | zilverschoon | ganzerik
    pt: tormentilha
    pl: pięciornik | pięciornik gęsi | pięciornika gęsiego | kurze ziele
    short: A low herb of the rose family whose astringent root flavours teas and bitters.
    more: Its folk names speak of blood, geese and hens, after its red root and the yards where it grows.
  - id: lungwort
    name: Lungwort
    origin: plant
    all: Pulmonaria
    en: lungwort
    fr: pulmonaire
    de: Lungenkraut
    it: polmonaria
    nl: longkruid
    pl: miodunka | miodunki
    short: A woodland herb with spotted leaves, used in cough teas.
    more: Herbalists thought that the leaves looked like lungs, which is all that the name means.
  - id: bedstraw
    name: Bedstraw
    origin: plant
    all: Galium
    en: bedstraw | cleavers | goosegrass
    fr: gaillet | caille-lait
    de: Labkraut
    es: cuajaleche | galio
    it: caglio zolfino
    nl: walstro | kleefkruid
    pt: erva-coalheira
    pl: przytulia
    short: A scrambling meadow herb that is dried for teas.
    more: It was once used to curdle milk, so several languages name it after rennet.
  - id: bauhinia
    name: Bauhinia
    origin: plant
    all: Bauhinia
    es: pezuña de vaca | hojas de pata de vaca
    pt: pata de vaca
    short: The leaf of a South American tree, brewed as a tea.
    more: It is called cow's foot because the leaf is cleft like a hoof.
  - id: medicinal-herb
    name: Medicinal herb
    origin: plant
    all: Bacopa | Tribulus | Tribulus terrestris | Mucuna pruriens | Griffonia | Griffonia simplicifolia | Gymnema | Gymnema sylvestre | triphala | shatavari | Serenoa repens | Vitex agnus-castus | Cimicifuga | kava kava | yohimbe | Andrographis | Euphrasia | Helichrysum | Ononis spinosa | guggul | tongkat ali
    en: saw palmetto | black cohosh | chaste tree | chasteberry | feverfew | slippery elm | skullcap | goldenseal | eyebright | butcher's broom | kava | motherwort | cat's whiskers | bee balm | goat's beard | fish mint | immortelle | cramp bark | brahmi | restharrow | wild lettuce
    fr: palmier nain | gattilier | grande camomille | euphraise | fragon | petit houx | agripaume | orthosiphon | immortelle | frêne | piloselle | fumeterre | bugrane | vigne rouge | hamamélis | pied de chat | aigremoine | busserole
    de: Sägepalme | Mönchspfeffer | Mutterkraut | Augentrost | Mäusedorn | Herzgespann | Katzenbart | Katzenpfötchen | Hauhechel | Blutweiderich | Leberblümchen | Bärwurz | Hahnenfuß | Odermennig | Erdrauch | Tausendgüldenkraut | Weidenröschen | Vogelknöterich | Storchschnabel | Bärlapp | Goldmelisse | Bienenbalsam | Eschenblätter | Hirschzunge
    es: sauzgatillo | eufrasia | rusco | fumaria | hamamelis | agrimonia | siempreviva | fresno | cuachalalate | chancapiedra
    it: agnocasto | eufrasia | pungitopo | fumaria | amamelide | elicriso | pilosella | frassino | ononide
    nl: zaagpalm | monnikspeper | moederkruid | ogentroost | muizendoorn | hartgespan | kattensnor | kattenstaart | varkensgras | berenklauw | geitenbaard | boterbloem | duizendguldenkruid | wilgenroosje
    pt: espinheira-santa | chapéu-de-couro | quebra-pedra | guaco | mulungu | catuaba | marapuama | barbatimão | macela
    pl: palma sabałowa | niepokalanek | świetlik | ruszczyk | serdecznik | kocanka | kocanki | rzepik | wierzbownica | rdest ptasi | jaskółcze ziele | glistnik | kozibród | tarczyca bajkalska
    short: One of the many plants that are dried or extracted for herbal teas and supplements.
    more: Folk names often borrow from animals, but only the plant is used. In a supplement, check the capsule, which may be gelatine.
