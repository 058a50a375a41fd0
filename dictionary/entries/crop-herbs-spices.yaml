category: crop
entries:
  - id: spice
    name: Spices
    origin: plant
    en: spice | mixed spice | spice mix | spice blend | condiments | spices and condiments
    fr: épice | épicé | mélange d'épices | aromate | condiments | épices et condiments
    de: Gewürz | Gewürze
    es: especia | especias | condimentos | especias y condimentos
    it: spezia | spezie | spezie e condimenti
    nl: specerij | specerijen
    pt: especiaria | condimentos | especiarias e condimentos
    pl: przyprawy | przypraw | przyprawy korzenne | korzenny
    short: Dried seeds, barks, roots and fruits used in small amounts for flavour.
    more: Labelling rules let a small blend go under this one word, which covers plant material only.
  - id: herb
    name: Herbs
    origin: plant
    en: herb | mixed herbs | fines herbes | herbes de Provence | bouquet garni | potherb
    fr: herbe | herbes aromatiques | plantes aromatiques | plante aromatique | fines herbes | herbes de Provence | bouquet garni | tisane
    de: Kräuter | Gartenkräuter | Küchenkräuter | Wildkräuter | Kräuter der Provence
    es: hierba | hierbas aromáticas | plantas aromáticas | finas hierbas | hierbas provenzales
    it: erba | erbe | erbe aromatiche | piante aromatiche | erbe di Provenza
    nl: kruid | kruiden | tuinkruiden | Provençaalse kruiden
    pt: erva | ervas | ervas aromáticas | plantas aromáticas | ervas finas | cheiro-verde
    pl: zioło | zioła | ziół | ziołowy | ziele | zioła prowansalskie
    short: The fragrant leaves of plants, used fresh or dried.
    more: In Europe they need not be named singly when they make up two per cent of the food or less.
  - id: black-pepper
    name: Pepper
    origin: plant
    all: Piper nigrum
    en: pepper | black pepper | white pepper | peppercorn | kali mirch | Tellicherry
    fr: poivre
    de: Pfeffer | Pfefferkorn | Pfefferkörner
    es: pimienta
    it: pepe
    nl: peper | peperkorrels
    pt: pimenta | pimenta-do-reino | pimenta preta
    pl: pieprz | pieprzu | pieprzowy
    short: The dried berry of a tropical Indian vine.
    more: Black, white and green peppercorns are the same fruit, picked and treated differently.
  - id: pink-peppercorn
    name: Pink peppercorn
    origin: plant
    all: Schinus
    en: pink peppercorn
    fr: baies roses | poivre rose
    de: rosa Pfeffer | rosa Beeren
    es: pimienta rosa
    it: pepe rosa
    nl: roze peper
    pt: pimenta-rosa | aroeira
    pl: różowy pieprz | pieprz różowy
    short: The papery pink berry of a South American tree.
    more: It is no true pepper, and belongs to the same family as the cashew.
  - id: sichuan-pepper
    name: Sichuan pepper
    origin: plant
    all: Zanthoxylum | sansho | timut
    en: Sichuan pepper | Szechuan pepper | Szechwan pepper
    fr: poivre de Sichuan
    de: Szechuanpfeffer | Sichuanpfeffer
    es: pimienta de Sichuan
    it: pepe di Sichuan
    nl: szechuanpeper
    pt: pimenta-de-sichuan
    pl: pieprz syczuański
    short: The dried husk of a prickly ash berry.
    more: It makes the lips tingle and go numb instead of burning.
  - id: long-pepper
    name: Long pepper
    origin: plant
    all: Piper longum | pippali
    en: long pepper
    fr: poivre long
    de: langer Pfeffer | Stangenpfeffer
    es: pimienta larga
    it: pepe lungo
    nl: lange peper
    pt: pimenta-longa
    pl: pieprz długi
    short: A catkin-shaped relative of black pepper.
    more: The Romans prized it, and it is still used in Indian pickles and remedies.
  - id: cubeb
    name: Cubeb
    origin: plant
    all: Piper cubeba
    en: cubeb
    fr: cubèbe
    de: Kubebenpfeffer
    es: cubeba
    it: cubebe
    nl: staartpeper
    pt: cubeba
    pl: kubeba
    short: A Javanese peppercorn with a little stalk attached.
    more: Its cool, piny taste is met mostly in gin.
  - id: grains-of-paradise
    name: Grains of paradise
    origin: plant
    all: Aframomum melegueta
    en: grains of paradise | alligator pepper
    fr: maniguette
    de: Paradieskörner
    es: granos del paraíso
    it: grani del paradiso
    nl: paradijskorrels
    pt: grãos-do-paraíso
    pl: aframon
    short: The peppery seeds of a West African relative of ginger.
    more: Medieval Europe used them in place of pepper, and brewers still do.
  - id: chilli
    name: Chilli
    origin: plant
    all: chili | chilli | jalapeño | jalapeños | habanero | chipotle | cayenne | piri piri | peri peri | guajillo | poblano | gochugaru | bhut jolokia | Carolina Reaper | Trinidad Scorpion
    en: chillies | chilies | chile | chiles | chilli pepper | chili pepper | chile pepper | cayenne pepper | hot pepper | bird's eye chilli | bird's eye chillies | Scotch bonnet | ancho | serrano pepper | serrano chilli | ghost pepper | mirch | mirchi | lal mirch | pul biber | pepperoncini | scorpion chilli | scorpion chili | scorpion pepper | moruga scorpion | goat pepper | aleppo pepper | pili-pili | urfa biber
    fr: piment | piment d'Espelette | piment oiseau | piment de Cayenne | poivre de Cayenne | piment scorpion | piment œil d'oiseau | piment langue d'oiseau | pili-pili
    de: Chilis | Chilischote | Cayennepfeffer | Pfefferoni | Peperoncini | Skorpion-Chili | Vogelaugenchili
    es: chile | chiles | guindilla | ají | ajíes | cayena | chile serrano | chile ancho | chile de árbol | pasilla | rocoto | merkén | chile escorpión | ají escorpión | chile ojo de pájaro | chile pico de pájaro | ají cacho de cabra | chile cuerno de cabra | ají panca | piparra | carne de pimiento choricero | carne de ñora | chile morita | chile cascabel | chile piquín | chiltepín
    it: peperoncino | peperoncini | pepe di Caienna | peperoncino scorpione | peperoncino occhio di uccello
    nl: chilipeper | cayennepeper | Spaanse peper | rode peper | rawit | lombok | chilipasta | schorpioenpeper | pili-pili | espelettepeper
    pt: malagueta | pimenta malagueta | pimenta-caiena | caiena | pimenta calabresa | pimenta dedo-de-moça | pimenta vermelha | pimenta biquinho | pimenta-de-bode | jalapenho | pimenta escorpião
    pl: papryczka | papryczek | papryka ostra | ostra papryka | pieprz cayenne | pieprz kajeński | papryka pepperoni | papryki pepperoni | papryczka pepperoni | papryczki pepperoni | ptasie oko
    short: The hot fruit of capsicum plants from the Americas.
    more: The burn is capsaicin, most of which sits in the pale ribs around the seeds.
  - id: paprika
    name: Paprika
    origin: plant
    all: paprika
    en: smoked paprika | pimentón
    fr: piment doux
    de: Paprika | Rosenpaprika
    es: pimentón | pimentón de la Vera
    it: paprica
    pt: colorau | pimentão-doce | páprica
    pl: papryka | paprykowy | papryka słodka
    short: Red capsicum peppers, most often dried and ground as a mild spice.
    more: In German, Dutch and Polish the same word also names the fresh sweet pepper.
  - id: cumin
    name: Cumin
    origin: plant
    all: Cuminum cyminum
    en: cumin | jeera | zeera
    fr: cumin
    de: Kreuzkümmel | Cumin | Kumin
    es: comino
    it: cumino
    nl: komijn | djinten
    pt: cominho
    pl: kmin rzymski | kminu rzymskiego | kumin | kmin
    short: The warm, earthy seed of a small plant of the carrot family.
    more: It is the dominant smell in most curry powders and taco seasonings.
  - id: caraway
    name: Caraway
    origin: plant
    all: Carum carvi
    en: caraway | shahi jeera
    fr: carvi
    de: Kümmel
    es: alcaravea
    it: carvi | cumino dei prati
    nl: karwij | kummel
    pt: alcaravia
    pl: kminek | kminku
    short: A curved brown seed with a sharp, anise-like taste.
    more: It is the traditional seasoning of rye bread and sauerkraut.
  - id: coriander
    name: Coriander
    origin: plant
    all: Coriandrum sativum
    en: coriander | cilantro | dhania | dhaniya
    fr: coriandre
    de: Koriander
    es: cilantro | coriandro | culantro
    it: coriandolo
    nl: koriander | ketoembar
    pt: coentro
    pl: kolendra
    short: A herb whose leaves and seeds taste quite unlike each other.
    more: The seed is mild and orangey, while the leaf seems soapy to some people for genetic reasons.
  - id: turmeric
    name: Turmeric
    origin: plant
    all: curcuma | Curcuma longa
    en: turmeric | haldi
    de: Kurkuma | Gelbwurz | Gelbwurzel
    nl: kurkuma | geelwortel | koenjit
    pt: açafrão-da-terra | açafrão-das-índias
    pl: kurkuma | ostryż | ostryż długi
    short: A bright yellow rootstock related to ginger.
    more: It colours curry powder and mustard, and lends an eggy look to vegan dishes.
  - id: ginger
    name: Ginger
    origin: plant
    all: Zingiber officinale
    en: ginger | adrak | sonth | saunth
    fr: gingembre
    de: Ingwer
    es: jengibre | kion
    it: zenzero
    nl: gember | gemberpasta | djahé
    pt: gengibre
    pl: imbir | imbirowy
    short: The hot, lemony rootstock of a tropical Asian plant.
    more: Drying changes its chemistry and makes it fiercer than when fresh.
  - id: galangal
    name: Galangal
    origin: plant
    all: galanga | Alpinia galanga
    en: galangal | fingerroot | krachai
    de: Galgant
    es: galangal
    nl: laos | galangawortel | kentjoer
    pl: galangal | gałgant
    short: A hard, pine-scented relative of ginger.
    more: It is a defining taste of Thai curry pastes and soups.
  - id: cinnamon
    name: Cinnamon
    origin: plant
    all: Cinnamomum
    en: cinnamon | cassia | cassia bark | dalchini
    fr: cannelle | canelle
    de: Zimt | Zimtrinde | Ceylonzimt | Cassiazimt | Zimtkassie
    es: canela
    it: cannella | cassia
    nl: kaneel
    pt: canela
    pl: cynamon | cynamonowy | cynamonowiec
    short: The dried inner bark of a tropical laurel.
    more: Most that is sold is the stronger cassia kind, with Ceylon quills being thinner and milder.
  - id: clove
    name: Clove
    origin: plant
    all: Syzygium aromaticum
    en: clove | laung
    fr: girofle | clou de girofle | clous de girofle
    de: Nelke | Gewürznelke
    es: clavo | clavo de olor
    it: chiodi di garofano | chiodo di garofano
    nl: kruidnagel
    pt: cravinho | cravo | cravo-da-índia
    pl: goździk | goździki | goździkowy
    short: The dried flower bud of an Indonesian tree.
    more: Its oil, eugenol, is strong enough to numb the gums.
  - id: nutmeg
    name: Nutmeg
    origin: plant
    all: Myristica fragrans
    en: nutmeg | jaiphal
    fr: muscade | noix de muscade | noix muscade
    de: Muskat | Muskatnuss
    es: nuez moscada
    it: noce moscata
    nl: nootmuskaat | muskaatnoot
    pt: noz-moscada
    pl: gałka muszkatołowa | gałki muszkatołowej | muszkatołowy
    short: The hard, aromatic seed of a tree from the Banda Islands.
    more: In spite of its name it is not counted among the nut allergens.
  - id: mace
    name: Mace
    origin: plant
    en: mace | javitri
    fr: macis
    de: Macis | Muskatblüte | Mazis
    es: macis
    it: macis
    nl: foelie
    pt: macis
    pl: kwiat muszkatołowy
    short: The lacy red covering of the nutmeg seed.
    more: It dries to orange, and seasons pale sauces and sausages.
  - id: cardamom
    name: Cardamom
    origin: plant
    all: Elettaria cardamomum
    en: cardamom | cardamon | elaichi
    fr: cardamome | cardamone
    de: Kardamom
    es: cardamomo
    it: cardamomo
    nl: kardemom | kardemon
    pt: cardamomo
    pl: kardamon
    short: A green pod holding sticky, eucalyptus-scented seeds.
    more: It flavours Indian chai, Arabic coffee and Swedish buns alike.
  - id: allspice
    name: Allspice
    origin: plant
    all: Pimenta dioica
    en: allspice
    fr: piment de la Jamaïque | piment de Jamaïque
    de: Piment | Nelkenpfeffer
    es: pimienta de Jamaica | pimienta gorda
    it: pimento | pepe della Giamaica
    nl: piment
    pt: pimenta-da-jamaica
    pl: ziele angielskie | ziela angielskiego
    short: The dried unripe berry of a Caribbean tree.
    more: It is a single spice that happens to taste of clove, cinnamon and nutmeg together.
  - id: anise
    name: Anise
    origin: plant
    all: Pimpinella anisum
    en: anise | aniseed
    fr: anis | anis vert
    de: Anis
    es: anís | matalahúva | matalahúga
    it: anice
    nl: anijs
    pt: anis | erva-doce
    pl: anyż | anyżu | anyżowy | anyżek
    short: A small, sweet seed that tastes like liquorice.
    more: Its oil is what turns pastis and ouzo cloudy in water.
  - id: star-anise
    name: Star anise
    origin: plant
    all: Illicium verum
    en: star anise | star aniseed | chakri phool
    fr: badiane | anis étoilé
    de: Sternanis
    es: anís estrellado | badiana
    it: anice stellato
    nl: steranijs
    pt: anis-estrelado
    pl: anyż gwiazdkowy | badian | anyż gwiaździsty | anyżu gwiaździstego
    short: The star-shaped fruit of a Chinese evergreen.
    more: It shares its flavour compound with aniseed, though the plants are unrelated.
  - id: vanilla
    name: Vanilla
    origin: plant
    all: Vanilla planifolia
    en: vanilla | vanilla bean | vanilla pod | Bourbon vanilla
    fr: vanille | gousse de vanille | vanille Bourbon
    de: Vanille | Vanilleschote | Bourbonvanille | Vanillemark
    es: vainilla | vaina de vainilla | vainilla Bourbon
    it: vaniglia | bacca di vaniglia | bacche di vaniglia | vaniglia Bourbon
    nl: vanille | vanillestokje | bourbonvanille | vanillemerg
    pt: baunilha | vagem de baunilha | baunilha Bourbon
    pl: wanilia | wanilii | waniliowy | laska wanilii | wanilia Bourbon
    short: The cured pod of a climbing orchid from Mexico.
    more: The flowers are pollinated by hand, and the scent develops only over months of curing.
  - id: tonka-bean
    name: Tonka bean
    origin: plant
    all: tonka | Dipteryx odorata
    en: tonka bean
    fr: fève tonka
    de: Tonkabohne
    es: haba tonka
    it: fava tonka
    nl: tonkaboon | tonkabonen
    pt: cumaru | fava tonka
    short: A wrinkled black South American seed that smells of vanilla and hay.
    more: It is grated sparingly because of its coumarin, and is barred from food in the United States.
  - id: saffron
    name: Saffron
    origin: plant
    all: Crocus sativus
    en: saffron | kesar
    fr: safran
    de: Safran
    es: azafrán | hebras de azafrán
    it: zafferano
    nl: saffraan
    pt: açafrão
    pl: szafran
    short: The dried red stigmas of an autumn crocus.
    more: It takes about 150 flowers to make one gram.
  - id: mustard
    name: Mustard
    origin: plant
    all: Sinapis alba | Brassica juncea | Brassica nigra
    en: mustard | mustardseed | mustard greens | sarson | rai
    fr: moutarde
    de: Senf | Senfsaat | Senfkörner | Gelbsenf
    es: mostaza
    it: senape
    nl: mosterd | mosterdzaad
    pt: mostarda
    pl: gorczyca | gorczycy | gorczyczny
    short: The pungent seed of several plants in the cabbage family.
    more: Its heat appears only when the ground seed is wetted, and it is a declared allergen.
  - id: fenugreek
    name: Fenugreek
    origin: plant
    all: Trigonella
    en: fenugreek | methi | kasuri methi | kasoori methi
    fr: fenugrec
    de: Bockshornklee | Bockshornkleesamen | Schabzigerklee
    es: fenogreco | alholva
    it: fieno greco
    nl: fenegriek
    pt: feno-grego | alforva
    pl: kozieradka | kozieradki
    short: A bitter, angular seed with a smell of maple syrup.
    more: Both seed and dried leaf are used in curries, and its scent turns up in imitation maple flavour.
  - id: nigella
    name: Nigella
    origin: plant
    all: Nigella sativa
    en: nigella | kalonji | black cumin | black onion seed
    fr: nigelle | cumin noir
    de: Schwarzkümmel
    es: neguilla | comino negro
    it: nigella | cumino nero
    nl: nigelle | zwarte komijn | nigellazaad
    pt: nigela | cominho-preto
    pl: czarnuszka
    short: A matt black seed with a taste of onion and oregano.
    more: It is the speck on naan and Turkish breads.
  - id: ajwain
    name: Ajwain
    origin: plant
    all: ajwain | ajowan
    en: carom | carom seed
    de: Königskümmel
    pl: adżwan
    short: A tiny Indian seed that tastes strongly of thyme.
    more: It is worked into the dough of samosas and fried snacks.
  - id: asafoetida
    name: Asafoetida
    origin: plant
    all: asafoetida | Ferula
    en: asafetida | hing | compounded asafoetida
    fr: ase fétide
    de: Asant
    es: asafétida
    it: assafetida
    nl: duivelsdrek
    pt: assa-fétida
    pl: asafetyda
    short: The dried resin of a giant fennel, with a strong sulphurous smell.
    more: Fried in oil, it mellows and stands in for onion and garlic.
  - id: amchur
    name: Amchur
    origin: plant
    all: amchur | amchoor
    en: dry mango powder
    short: Unripe mango, dried in the sun and ground.
    more: It sours Indian snacks without making them wet.
  - id: sumac
    name: Sumac
    origin: plant
    all: Rhus coriaria
    en: sumac | sumach
    fr: sumac
    de: Sumach | Sumak
    es: zumaque
    it: sommacco
    nl: sumak
    pt: sumagre
    pl: sumak
    short: The sour, dark red berry of a Middle Eastern shrub, dried and ground.
    more: It is sprinkled where lemon might be, and is part of za'atar.
  - id: mahleb
    name: Mahleb
    origin: plant
    all: mahleb | mahlab
    short: The kernel of a wild cherry stone, used as a spice.
    more: It gives Greek and Armenian festive breads a taste of bitter almond.
  - id: juniper
    name: Juniper
    origin: plant
    all: Juniperus communis
    en: juniper | juniper berry | juniper berries
    fr: genièvre | genévrier
    de: Wacholder | Wacholderbeere | Wachholder
    es: enebro
    it: ginepro
    nl: jeneverbes | jeneverbessen
    pt: zimbro
    pl: jałowiec | jałowca | jałowcowy
    short: The resinous, berry-like cone of an evergreen shrub.
    more: By law it must be the leading flavour of gin.
  - id: liquorice-root
    name: Liquorice root
    origin: plant
    all: Glycyrrhiza glabra
    en: liquorice root | licorice root | liquorice extract | licorice extract | mulethi | liquorice powder | licorice powder
    fr: réglisse
    de: Süßholz | Süßholzwurzel | Lakritzwurzel | Lakritzextrakt | Lakritzpulver
    es: regaliz
    it: liquirizia
    nl: zoethout | zoethoutwortel
    pt: alcaçuz
    pl: lukrecja | lukrecji
    short: The sweet root of a Mediterranean and Asian legume.
    more: Its glycyrrhizin is dozens of times sweeter than sugar and can raise blood pressure.
  - id: horseradish
    name: Horseradish
    origin: plant
    all: Armoracia rusticana
    en: horseradish
    fr: raifort
    de: Meerrettich | Kren
    es: rábano picante | rábano rusticano
    it: rafano | cren | barbaforte
    nl: mierikswortel | mierik
    pt: raiz-forte | rábano-picante
    pl: chrzan | chrzanowy
    short: A white root with a heat that rises up the nose.
    more: Horse is an old word for coarse, and the root itself is pure plant, though its sauces often hold cream.
  - id: wasabi
    name: Wasabi
    origin: plant
    all: wasabi | Eutrema japonicum
    short: A fiery green stem grown in Japanese mountain streams.
    more: It is so costly that most wasabi paste is mainly dyed horseradish.
  - id: achiote
    name: Achiote
    origin: plant
    all: achiote | Bixa orellana
    en: annatto seed
    fr: graines de rocou
    de: Annattosamen
    it: semi di annatto
    nl: annattozaad
    pt: semente de urucum
    pl: nasiona arnoty
    short: The brick-red seed of a tropical American shrub.
    more: Ground with spices, it makes the marinade paste of Yucatán.
  - id: basil
    name: Basil
    origin: plant
    all: Ocimum basilicum
    en: basil | Thai basil | sabja
    fr: basilic
    de: Basilikum
    es: albahaca
    it: basilico
    nl: basilicum
    pt: manjericão | basílico
    pl: bazylia | bazylii | bazyliowy
    short: A tender, clove-scented herb of the mint family.
    more: It blackens in the cold and loses much of its scent when dried.
  - id: tulsi
    name: Tulsi
    origin: plant
    all: tulsi | Ocimum tenuiflorum | Ocimum sanctum
    en: holy basil
    fr: basilic sacré
    nl: heilige basilicum
    short: An Indian basil with a peppery taste.
    more: It is sacred in Hindu households and is mostly drunk as a tea.
  - id: parsley
    name: Parsley
    origin: plant
    all: Petroselinum crispum
    en: parsley
    fr: persil
    de: Petersilie
    es: perejil
    it: prezzemolo
    nl: peterselie | peterselie gehakt | platte peterselie
    pt: salsa | salsinha
    pl: pietruszka | pietruszki | natka | natki | nać | pietruszkowy
    short: A fresh-tasting green herb with flat or curly leaves.
    more: In central Europe one kind is grown for its white root, which goes into soup.
  - id: oregano
    name: Oregano
    origin: plant
    all: oregano | Origanum vulgare
    fr: origan
    de: Dost
    it: origano
    pt: orégão | orégãos
    pl: lebiodka
    short: A pungent Mediterranean herb, familiar from pizza.
    more: It is one of the few herbs that taste stronger dried than fresh.
  - id: marjoram
    name: Marjoram
    origin: plant
    all: Origanum majorana
    en: marjoram
    fr: marjolaine
    de: Majoran | Wurstkraut
    es: mejorana
    it: maggiorana
    nl: marjolein | majoraan
    pt: manjerona
    pl: majeranek | majeranku
    short: A sweeter, gentler relative of oregano.
    more: Germans call it the sausage herb, and it gives meat-free pâtés their familiar taste.
  - id: thyme
    name: Thyme
    origin: plant
    all: Thymus vulgaris
    en: thyme
    fr: thym | serpolet
    de: Thymian | Quendel
    es: tomillo
    it: timo
    nl: tijm
    pt: tomilho
    pl: tymianek | tymianku | macierzanka | tymiankowy
    short: A low, woody herb with tiny aromatic leaves.
    more: Its oil, thymol, stands up well to long cooking.
  - id: rosemary
    name: Rosemary
    origin: plant
    all: Rosmarinus officinalis
    en: rosemary
    fr: romarin
    de: Rosmarin
    es: romero
    it: rosmarino
    nl: rozemarijn
    pt: alecrim
    pl: rozmaryn | rozmarynowy
    short: An evergreen Mediterranean shrub with resinous, needle-like leaves.
    more: Besides flavouring food, it slows the rate at which fats turn rancid.
  - id: sage
    name: Sage
    origin: plant
    all: Salvia officinalis
    en: sage
    fr: sauge
    de: Salbei
    es: salvia
    it: salvia
    nl: salie
    pt: sálvia | salva
    pl: szałwia | szałwii
    short: A herb with soft grey leaves and a musty, camphor-like scent.
    more: With onion it is the classic British seasoning for stuffing.
  - id: bay-leaf
    name: Bay leaf
    origin: plant
    all: Laurus nobilis
    en: bay | bay leaf | bay leaves | laurel | tej patta | tejpatta
    fr: laurier
    de: Lorbeer | Lorbeerblatt | Lorbeerblätter
    es: laurel
    it: alloro | lauro
    nl: laurier | laurierblad | daun salam | salamblad
    pt: louro | loureiro
    pl: liść laurowy | liście laurowe | liścia laurowego | laurowy | wawrzyn
    short: The leathery leaf of the Mediterranean laurel tree.
    more: It gives up its flavour slowly in stocks and brines, and is taken out before eating.
  - id: dill
    name: Dill
    origin: plant
    all: Anethum graveolens
    en: dill | dillweed | suva
    fr: aneth
    de: Dill | Dillspitzen
    es: eneldo
    it: aneto
    nl: dille
    pt: endro | aneto
    pl: koper | kopru | koperek | koperku | koperkowy
    short: A feathery herb with a clean, caraway-like taste.
    more: Its flower heads and seeds are what flavour pickled cucumbers.
  - id: chive
    name: Chives
    origin: plant
    all: Allium schoenoprasum
    en: chive | garlic chives
    fr: ciboulette
    de: Schnittlauch
    es: cebollino | ciboulette
    it: erba cipollina
    nl: bieslook
    pt: cebolinho
    pl: szczypiorek | szczypiorku | szczypior
    short: The thin, hollow leaves of the smallest edible onion.
    more: They are usually freeze-dried, which keeps them green in dips and crisps.
  - id: wild-garlic
    name: Wild garlic
    origin: plant
    all: Allium ursinum
    en: wild garlic | ramsons | bear's garlic | bear garlic
    fr: ail des ours
    de: Bärlauch
    es: ajo de oso
    it: aglio orsino
    nl: daslook
    pt: alho-de-urso
    pl: czosnek niedźwiedzi | czosnku niedźwiedziego
    short: A broad woodland leaf that smells of garlic.
    more: Many languages name it after bears, which were said to eat it on waking in spring.
  - id: tarragon
    name: Tarragon
    origin: plant
    all: Artemisia dracunculus
    en: tarragon
    fr: estragon
    de: Estragon
    es: estragón
    it: dragoncello | estragone
    nl: dragon
    pt: estragão
    pl: estragon
    short: A narrow-leaved herb with a taste of anise.
    more: The French kind sets no usable seed and is grown from cuttings.
  - id: chervil
    name: Chervil
    origin: plant
    all: Anthriscus cerefolium
    en: chervil
    fr: cerfeuil
    de: Kerbel
    es: perifollo
    it: cerfoglio
    nl: kervel
    pt: cerefólio
    pl: trybula
    short: A lacy spring herb like a faintly aniseed parsley.
    more: Heat destroys its flavour, so it is added last.
  - id: lovage
    name: Lovage
    origin: plant
    all: Levisticum officinale
    en: lovage
    fr: livèche
    de: Liebstöckel | Maggikraut
    es: levístico | apio de monte
    it: levistico
    nl: lavas | maggiplant
    pt: levístico
    pl: lubczyk
    short: A tall herb with an intense taste of celery and yeast.
    more: It makes stock cubes taste meaty without any meat.
  - id: savory
    name: Savory
    origin: plant
    all: Satureja
    en: summer savory | winter savory
    fr: sarriette | sariette
    de: Bohnenkraut
    es: ajedrea
    it: santoreggia
    nl: bonenkruid
    pt: segurelha
    pl: cząber | cząbru
    short: A peppery herb that lies between thyme and mint in taste.
    more: It is so often cooked with beans that Germans call it the bean herb.
  - id: mint
    name: Mint
    origin: plant
    all: Mentha
    en: mint | garden mint | pudina
    fr: menthe
    de: Minze | Minz
    es: menta | poleo | peperina
    it: menta | mentuccia | nepitella
    nl: munt
    pt: menta | hortelã | poejo
    pl: mięta | mięty | miętowy
    short: A family of cool-tasting herbs that spread by runners.
    more: The leaves are used fresh in sauces and chutneys, and dried for tea.
  - id: peppermint
    name: Peppermint
    origin: plant
    all: Mentha piperita
    en: peppermint
    fr: menthe poivrée
    de: Pfefferminze | Pfefferminz
    es: menta piperita
    it: menta piperita
    nl: pepermunt
    pt: hortelã-pimenta
    pl: mięta pieprzowa | mięty pieprzowej
    short: A hybrid mint that is especially rich in menthol.
    more: Menthol triggers the nerves that sense cold, hence the chill of mints and gum.
  - id: spearmint
    name: Spearmint
    origin: plant
    all: Mentha spicata
    en: spearmint
    fr: menthe verte | menthe douce | menthe nanah
    de: Krauseminze | Nanaminze | grüne Minze | Spearmint
    es: hierbabuena | yerbabuena
    it: menta verde | menta romana
    nl: groene munt | aarmunt | kruizemunt
    pt: hortelã-verde
    pl: mięta zielona | mięta kędzierzawa
    short: A mild, sweet mint with hardly any menthol.
    more: It is the mint of Moroccan tea and of the mojito.
  - id: lemongrass
    name: Lemongrass
    origin: plant
    all: Cymbopogon
    en: lemongrass
    fr: citronnelle | citronelle
    de: Zitronengras | Lemongras
    es: hierba limón | limoncillo | citronela | lemongrass
    it: citronella | lemongrass
    nl: citroengras | sereh
    pt: erva-príncipe | capim-limão | capim-santo | capim-cidreira
    pl: trawa cytrynowa | trawy cytrynowej
    short: A tough tropical grass with a lemon scent.
    more: The base of the stalk is pounded into curry pastes, and the leaves are dried for tea.
  - id: makrut-lime-leaf
    name: Makrut lime leaf
    origin: plant
    all: Citrus hystrix | makrut
    en: lime leaf | lime leaves | kaffir lime
    fr: combava
    de: Kaffirlimette | Limettenblätter | Kaffernlimettenblätter | Kaffernlimette
    es: lima kaffir | hojas de lima
    it: lime kaffir | foglie di lime
    nl: limoenblad | djeroek poeroet
    pt: lima kaffir | folhas de lima | combava
    pl: papeda | liście limonki | limonka kaffir
    short: The glossy double leaf of a South East Asian lime tree.
    more: It is torn into Thai soups and curries for its perfume.
  - id: curry-leaf
    name: Curry leaf
    origin: plant
    all: Murraya koenigii
    en: curry leaf | curry leaves | kadi patta | green curry leaves
    fr: feuilles de curry | kaloupilé
    de: Curryblatt | Curryblätter
    es: hojas de curry
    it: foglie di curry
    nl: kerrieblad
    pt: folhas de caril
    pl: liście curry
    short: The aromatic leaf of a small south Indian tree.
    more: It is crackled in hot oil, and is not what curry powder is made from.
  - id: pandan
    name: Pandan
    origin: plant
    all: pandan | Pandanus
    en: screwpine | kewra | kewda
    es: pandano
    it: pandano
    pt: pandano
    short: A long, blade-like tropical leaf that smells of fresh rice and vanilla.
    more: Its juice turns South East Asian cakes green.
  - id: shiso
    name: Shiso
    origin: plant
    all: shiso | perilla
    en: beefsteak plant
    fr: pérille
    pl: pachnotka
    short: A frilled East Asian herb with green or purple leaves.
    more: The purple kind dyes Japanese pickles, and Koreans press the seeds for oil.
  - id: epazote
    name: Epazote
    origin: plant
    all: epazote
    pt: erva-de-santa-maria | mastruz
    pl: komosa piżmowa
    short: A strong, tarry-smelling Mexican herb.
    more: A sprig is traditionally boiled with black beans.
  - id: huacatay
    name: Huacatay
    origin: plant
    all: huacatay | Tagetes minuta
    en: black mint
    short: A Peruvian marigold leaf that tastes of mint and basil.
    more: It is ground into the green sauces served with potatoes.
  - id: borage
    name: Borage
    origin: plant
    all: Borago officinalis
    en: borage | starflower
    fr: bourrache
    de: Borretsch
    es: borraja
    it: borragine
    nl: bernagie | komkommerkruid
    pt: borragem
    pl: ogórecznik
    short: A bristly, blue-flowered herb that tastes of cucumber.
    more: It fills Ligurian ravioli, and its seeds are pressed for a supplement oil.
  - id: hyssop
    name: Hyssop
    origin: plant
    all: Hyssopus officinalis
    en: hyssop
    fr: hysope
    de: Ysop
    es: hisopo
    it: issopo
    nl: hyssop
    pt: hissopo
    pl: hyzop
    short: A bitter, minty Mediterranean herb.
    more: It is found mostly in herbal liqueurs and throat sweets.
  - id: burnet
    name: Burnet
    origin: plant
    all: Sanguisorba
    en: burnet | salad burnet
    fr: pimprenelle
    de: Pimpinelle | Bibernelle
    es: pimpinela
    it: pimpinella
    nl: pimpernel
    pt: pimpinela
    pl: krwiściąg
    short: A meadow herb with small, toothed, cucumber-flavoured leaves.
    more: It is one of the seven herbs in Frankfurt's green sauce.
  - id: lemon-myrtle
    name: Lemon myrtle
    origin: plant
    all: Backhousia citriodora
    en: lemon myrtle
    fr: myrte citronné
    de: Zitronenmyrte
    es: mirto limón
    it: mirto limone
    nl: citroenmirte
    pt: murta-limão
    pl: mirt cytrynowy
    short: The leaf of an Australian rainforest tree.
    more: Its oil is almost pure citral, so it smells more lemony than lemons do.
  - id: pepperberry
    name: Pepperberry
    origin: plant
    all: Tasmannia lanceolata
    en: pepperberry | mountain pepper
    fr: poivre de Tasmanie
    de: Bergpfeffer
    es: pimienta de Tasmania
    it: pepe della Tasmania
    nl: bergpeper
    pt: pimenta-da-tasmânia
    pl: pieprz tasmański
    short: The dark berry of a Tasmanian shrub.
    more: It starts sweet and turns hot, and bleeds pink into sauces.
  - id: myrtle
    name: Myrtle
    origin: plant
    all: Myrtus communis
    en: myrtle
    fr: myrte
    de: Myrte
    es: mirto | arrayán
    it: mirto
    nl: mirte
    pt: murta
    pl: mirt
    short: A Mediterranean evergreen with fragrant leaves and blue-black berries.
    more: Sardinians steep the berries to make the liqueur mirto.
  - id: mastic
    name: Mastic
    origin: plant
    all: Pistacia lentiscus | mastiha
    en: mastic | mastic gum
    fr: mastic de Chios
    de: Mastix
    es: almáciga | lentisco
    it: mastice di Chio | lentisco
    nl: mastiek
    pt: mástique
    pl: mastyks
    short: The pine-scented resin of a tree grown on the island of Chios.
    more: It was an early chewing gum and gives stretch to eastern Mediterranean ice cream.
