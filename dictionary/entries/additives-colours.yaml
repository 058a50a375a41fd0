category: substance
entries:
  - id: carmine
    name: Carmine
    origin: animal
    kind: insect
    number: E120
    all: Dactylopius coccus | CI 75470
    en: carmine | carmines | cochineal | cochineal extract | carminic acid | natural red 4 | crimson lake | carmine lake
    fr: carmin | carmins | cochenille | acide carminique | carmin de cochenille | rouge carmin | rouge naturel 4
    de: Karmin | Carmin | echtes Karmin | Cochenille | Koschenille | Karminsäure | Carminsäure
    es: carmín | carmines | cochinilla | ácido carmínico | carmín de cochinilla | grana cochinilla | rojo natural 4
    it: carminio | cocciniglia | acido carminico | carminio di cocciniglia | rosso naturale 4
    nl: karmijn | karmijnen | karmijnzuur | cochenille | karmijnrood
    pt: carmim | carmins | carminas | cochonilha | ácido carmínico | carmim de cochonilha | vermelho natural 4
    pl: karmin | karminy | koszenila | kwas karminowy
    short: A red dye made from crushed female cochineal insects.
    more: The insects are farmed on prickly pear cactus, mostly in Peru, and killed for the pigment. It colours pink yogurts, sweets and sausages, and may be called a natural colour. Beetroot red and anthocyanins are the plant alternatives.

  - id: e100
    name: Curcumin
    origin: plant
    number: E100
    en: curcumin | curcumins | turmeric yellow
    fr: curcumine
    de: Kurkumin | Curcumin
    es: curcumina
    it: curcumina
    nl: curcumine | kurkumine
    pt: curcumina
    pl: kurkumina
    short: The bright yellow pigment of turmeric root.
    more: It is extracted with solvents and used in mustard, pickles and sweets. Being plant, it often supplies the eggy yellow of vegan custard and mayonnaise.

  - id: e101
    name: Riboflavin
    origin: plant
    number: E101
    otherNumbers: E101a | E106
    en: riboflavin | riboflavine | vitamin B2 | vit B2 | riboflavin-5-phosphate | lactoflavin
    fr: riboflavine | vitamine B2 | riboflavine-5-phosphate
    de: Riboflavin | Vitamin B2 | Riboflavin-5-Phosphat | Lactoflavin
    es: riboflavina | vitamina B2 | riboflavina-5-fosfato
    it: riboflavina | vitamina B2 | riboflavina-5-fosfato
    nl: riboflavine | vitamine B2 | riboflavine-5-fosfaat
    pt: riboflavina | vitamina B2 | riboflavina-5-fosfato
    pl: ryboflawina | witamina B2 | ryboflawiny-5-fosforan
    short: Vitamin B2, used both to fortify foods and to colour them yellow.
    more: It was first isolated from milk, but today's supply is fermented by fungi or bacteria. That is the kind added to flour, cereals and plant drinks.

  - id: e102
    name: Tartrazine
    origin: plant
    number: E102
    en: tartrazine | yellow 5 | yellow no. 5 | FD&C yellow 5 | FD&C yellow no. 5 | yellow 5 lake | FD&C yellow 5 lake | FD&C yellow no. 5 lake
    fr: tartrazine
    de: Tartrazin
    es: tartrazina | tartracina | amarillo 5 | amarillo no. 5
    it: tartrazina
    nl: tartrazine
    pt: tartrazina | amarelo tartrazina | tartarazina
    pl: tartrazyna
    short: A lemon-yellow synthetic dye, called Yellow 5 in the US.
    more: It is made from petrochemicals, with no animal ingredient. UK and EU packs that use it must warn of possible effects on children's attention.

  - id: e103
    name: Alkanet
    origin: plant
    number: E103
    en: alkanet | alkannin
    fr: orcanette | alkannine
    de: Alkannin | Alkanna
    es: alcanina | ancusa de tintes
    it: alcannina | alcanna
    nl: alkannine
    pt: alcanina
    pl: alkanina
    short: A deep red colour from the root of dyer's alkanet, a relative of borage.
    more: It dissolves in fat and gives rogan josh its traditional hue. Old European lists used the same number for a synthetic yellow, and neither is animal.

  - id: e104
    name: Quinoline yellow
    origin: plant
    number: E104
    en: quinoline yellow
    fr: jaune de quinoléine
    de: Chinolingelb
    es: amarillo de quinoleína
    it: giallo di chinolina | giallo chinolina
    nl: chinolinegeel
    pt: amarelo de quinoleína
    pl: żółcień chinolinowa
    short: A greenish-yellow synthetic dye, first made from coal tar.
    more: It tints lemon sweets and drinks in Europe and Australia but is not a US food colour. No animal material goes into it.

  - id: e107
    name: Yellow 2G
    origin: plant
    number: E107
    en: yellow 2G
    fr: jaune 2G
    de: Gelb 2G
    es: amarillo 2G
    it: giallo 2G
    nl: geel 2G
    pt: amarelo 2G
    pl: żółcień 2G
    short: A synthetic yellow azo dye that has dropped out of food use.
    more: It was a coal-tar colour for drinks and sweets. Finding it on a label suggests a very old product, though not an animal one.

  - id: e110
    name: Sunset yellow
    origin: plant
    number: E110
    en: sunset yellow | sunset yellow FCF | orange yellow S | yellow 6 | yellow no. 6 | FD&C yellow 6 | FD&C yellow no. 6 | yellow 6 lake | FD&C yellow 6 lake | FD&C yellow no. 6 lake
    fr: jaune orangé S | jaune soleil FCF | jaune soleil
    de: Gelborange S | Sunsetgelb FCF
    es: amarillo ocaso | amarillo ocaso FCF | amarillo anaranjado S | amarillo crepúsculo | amarillo 6 | amarillo no. 6
    it: giallo tramonto | giallo tramonto FCF | giallo arancio S
    nl: zonnegeel | zonnegeel FCF | oranjegeel S
    pt: amarelo crepúsculo | amarelo crepúsculo FCF | amarelo-sol FCF
    pl: żółcień pomarańczowa | żółcień pomarańczowa FCF
    short: An orange synthetic dye, known in the US as Yellow 6.
    more: This petroleum-based colour is behind many orange sodas and corn snacks. On the snacks, it is the cheese powder that needs checking.

  - id: e121
    name: Citrus Red 2
    origin: plant
    number: E121
    en: citrus red 2 | citrus red no. 2
    fr: rouge citrin no 2
    de: Citrusrot 2
    es: rojo cítrico 2
    it: rosso agrumi 2
    nl: citrusrood 2
    pt: vermelho cítrico 2
    pl: czerwień cytrusowa 2
    short: A synthetic dye allowed in the US only on the skins of whole oranges.
    more: It makes early, greenish fruit look ripe. The dye is petrochemical, though the same oranges may be waxed with shellac.

  - id: e122
    name: Azorubine
    origin: plant
    number: E122
    en: azorubine | carmoisine
    fr: azorubine | carmoisine
    de: Azorubin | Carmoisin
    es: azorrubina | carmoisina
    it: azorubina | carmoisina
    nl: azorubine | karmozijn
    pt: azorrubina | carmoisina
    pl: azorubina | karmoizyna
    short: A bluish-red synthetic dye, also called carmoisine.
    more: The name sounds like carmine, but it is an azo dye made from petroleum and not from insects. It is typical of raspberry-flavoured sweets and syrups.

  - id: e123
    name: Amaranth dye
    origin: plant
    number: E123
    en: amaranth dye | amaranth colour | red 2 | FD&C red no. 2
    fr: colorant amarante | rouge amarante
    de: Amaranthrot
    es: rojo amaranto | rojo 2
    it: rosso amaranto
    nl: amarantrood
    pt: vermelho bordeaux | bordeaux S | vermelho amaranto
    pl: czerwień amarantowa
    short: A dark red synthetic dye that shares only its name with the amaranth plant.
    more: It is petrochemical, and has been banned in the US since 1976. The EU keeps it for aperitifs and fish roe.

  - id: e124
    name: Ponceau 4R
    origin: plant
    number: E124
    all: ponceau 4R | ponceau
    en: cochineal red A | brilliant scarlet 4R
    fr: rouge cochenille A | rouge ponceau
    de: Cochenillerot A | Cochenillerot
    es: rojo cochinilla A | rojo ponceau | rojo ponceau 4R | punzó 4R
    it: rosso cocciniglia A
    nl: cochenillerood A
    pt: vermelho de cochonilha A | vermelho ponceau
    pl: czerwień koszenilowa A | czerwień koszenilowa | pąs 4R
    short: A scarlet synthetic dye, confusingly also named cochineal red A.
    more: It was invented to imitate the insect colour and contains none of it. Real cochineal is E120, so go by the number when both are printed.

  - id: e125
    name: Ponceau SX
    origin: plant
    number: E125
    all: ponceau SX
    en: scarlet GN | FD&C red no. 4
    fr: écarlate GN
    de: Scharlach GN
    es: escarlata GN
    it: scarlatto GN
    nl: scharlaken GN
    pt: escarlate GN
    pl: szkarłat GN
    short: A synthetic red once used for maraschino cherries.
    more: Few countries still allow this petroleum dye in food. Do not confuse its US name, Red No. 4, with Natural Red 4, which is carmine.

  - id: e127
    name: Erythrosine
    origin: plant
    number: E127
    en: erythrosine | erythrosin | red 3 | red no. 3 | FD&C red 3 | FD&C red no. 3 | red 3 lake
    fr: érythrosine
    de: Erythrosin
    es: eritrosina | rojo 3 | rojo no. 3
    it: eritrosina
    nl: erytrosine | erythrosine
    pt: eritrosina | vermelho eritrosina
    pl: erytrozyna
    short: A cherry-pink synthetic dye containing iodine, known in the US as Red 3.
    more: It is made from petrochemicals and mineral iodine. Cocktail cherries are its main use; brands that drop it sometimes switch to carmine, so re-read a changed recipe.

  - id: e128
    name: Red 2G
    origin: plant
    number: E128
    en: red 2G
    fr: rouge 2G
    de: Rot 2G
    es: rojo 2G
    it: rosso 2G
    nl: rood 2G
    pt: vermelho 2G
    pl: czerwień 2G
    short: A synthetic red dye that the EU withdrew in 2007.
    more: It held no animal matter itself. Its chief use was keeping British sausages and burgers pink.

  - id: e129
    name: Allura red
    origin: plant
    number: E129
    en: allura red | allura red AC | red 40 | red no. 40 | FD&C red 40 | FD&C red no. 40 | red 40 lake | FD&C red 40 lake | FD&C red no. 40 lake
    fr: rouge allura | rouge allura AC
    de: Allurarot | Allurarot AC
    es: rojo allura | rojo allura AC | rojo 40 | rojo no. 40
    it: rosso allura | rosso allura AC
    nl: allurarood | allurarood AC
    pt: vermelho allura | vermelho allura AC | vermelho 40
    pl: czerwień allura | czerwień allura AC
    short: The most widely used synthetic red dye, called Red 40 in the US.
    more: It is made from petroleum, despite the rumour that it comes from beetles. The insect dye is carmine, which is always named separately.

  - id: e131
    name: Patent blue V
    origin: plant
    number: E131
    en: patent blue | patent blue V
    fr: bleu patenté | bleu patenté V
    de: Patentblau | Patentblau V
    es: azul patente | azul patente V | azul patentado V
    it: blu patentato | blu patentato V
    nl: patentblauw | patentblauw V
    pt: azul patenteado V | azul patente V
    pl: błękit patentowy | błękit patentowy V
    short: A sky-blue synthetic dye used in European sweets and liqueurs.
    more: It is built from petrochemicals and often mixed with yellow to make green. In gummy sweets, gelatine is the likelier obstacle.

  - id: e132
    name: Indigotine
    origin: plant
    number: E132
    en: indigotine | indigo carmine | blue 2 | blue no. 2 | FD&C blue 2 | FD&C blue no. 2 | blue 2 lake | FD&C blue 2 lake | FD&C blue no. 2 lake
    fr: indigotine | carmin d'indigo
    de: Indigotin | Indigokarmin | Indigocarmin
    es: indigotina | carmín de índigo | índigo carmín | azul 2 | azul no. 2
    it: indigotina | carminio d'indaco | carminio di indaco
    nl: indigotine | indigokarmijn
    pt: indigotina | carmim de índigo | azul indigotina | índigo-carmim
    pl: indygotyna | indygokarmin
    short: A synthetic blue closely related to the dye in jeans.
    more: Its other name, indigo carmine, misleads, for it has no carmine or any other insect product in it. US labels call it Blue 2.

  - id: e133
    name: Brilliant blue
    origin: plant
    number: E133
    en: brilliant blue | brilliant blue FCF | blue 1 | blue no. 1 | FD&C blue 1 | FD&C blue no. 1 | blue 1 lake | FD&C blue 1 lake | FD&C blue no. 1 lake
    fr: bleu brillant | bleu brillant FCF
    de: Brillantblau | Brillantblau FCF | Brilliantblau FCF
    es: azul brillante | azul brillante FCF | azul 1 | azul no. 1
    it: blu brillante | blu brillante FCF
    nl: briljantblauw | briljantblauw FCF
    pt: azul brilhante | azul brilhante FCF
    pl: błękit brylantowy | błękit brylantowy FCF
    short: The vivid synthetic blue of sports drinks and ice lollies, called Blue 1 in the US.
    more: It is made from petroleum. A "lake" version is the same dye fixed on a mineral aluminium base, and is just as free of animal matter.

  - id: e140
    name: Chlorophyll
    origin: plant
    number: E140
    en: chlorophyll | chlorophyllin | chlorophylls and chlorophyllins
    fr: chlorophylle | chlorophylline | chlorophylles et chlorophyllines
    de: Chlorophyll | Chlorophylline | Chlorophylle und Chlorophylline
    es: clorofila | clorofilina | clorofilas y clorofilinas
    it: clorofilla | clorofille | clorofillina | clorofilline
    nl: chlorofyl | chlorofylen | chlorofyllinen
    pt: clorofila | clorofilina
    pl: chlorofil | chlorofile i chlorofiliny | chlorofilina
    short: The green pigment of leaves, extracted from grass, alfalfa or nettles.
    more: It gives a soft olive shade to sweets and pasta and fades quickly in light. Western food grades are taken straight from the plants.

  - id: e141
    name: Copper chlorophyll
    origin: plant
    number: E141
    en: copper chlorophyll | copper chlorophyllin | sodium copper chlorophyllin | copper complexes of chlorophylls and chlorophyllins | copper complexes of chlorophyllins | copper complexes of chlorophylls
    fr: complexes cuivriques des chlorophylles et chlorophyllines | complexes cuivriques de chlorophylles et de chlorophyllines | complexes cuivriques de chlorophyllines | complexes cuivriques de chlorophylles | complexes cuivre-chlorophylles | complexes cuivre-chlorophyllines
    de: Kupferkomplexe der Chlorophylle und Chlorophylline | Kupferkomplexe der Chlorophylle | Kupferkomplexe der Chlorophylline | kupferhaltige Komplexe der Chlorophylle und Chlorophylline | Kupferchlorophyllin
    es: complejos cúpricos de clorofilas y clorofilinas | complejos cúpricos de clorofilinas | clorofilina cúprica | clorofila cúprica | complejos cúpricos de clorofilas
    it: complessi delle clorofille e delle clorofilline con rame | complessi rameici delle clorofille e delle clorofilline | clorofillina rameica | complessi rameici delle clorofille | complessi rameici delle clorofilline
    nl: kopercomplexen van chlorofylen en chlorofyllinen | kopercomplexen van chlorofyllinen | koperchlorofylline
    pt: complexos cúpricos de clorofilas e clorofilinas | clorofilina cúprica | clorofila cúprica | complexos cúpricos de clorofilas | complexos cúpricos de clorofilinas
    pl: kompleksy miedziowe chlorofili i chlorofilin | kompleksy miedziowe chlorofilin
    short: Leaf pigment stabilised with copper to give a bright, lasting green.
    more: Mint ice cream and lime sweets are typical uses. EU and US rules require it to come from plants such as alfalfa.

  - id: e142
    name: Green S
    origin: plant
    number: E142
    en: green S dye | acid brilliant green
    fr: vert S | vert acide brillant
    de: Grün S | Brillantsäuregrün
    es: verde S
    it: verde S
    nl: groen S
    pt: verde S
    pl: zieleń S
    short: A synthetic blue-green dye, familiar from tinned peas and mint sauce.
    more: It restores colour that canning destroys. It is a coal-tar type of dye with no animal input.

  - id: e143
    name: Fast green
    origin: plant
    number: E143
    en: fast green | fast green FCF | green 3 | FD&C green 3 | FD&C green no. 3
    fr: vert solide FCF
    de: Echtgrün FCF
    es: verde rápido FCF | verde sólido FCF | verde 3
    it: verde solido FCF
    nl: fast green FCF
    pt: verde rápido FCF | verde rápido
    pl: zieleń trwała FCF
    short: A sea-green synthetic dye, called Green 3 in the US.
    more: It is petroleum-based and among the least used American food colours. The EU does not permit it.

  - id: e150
    name: Caramel colour
    origin: plant
    number: E150
    en: caramel colour | caramel color | caramel colouring | caramel coloring | colour caramel | color caramel
    fr: colorant caramel | caramel colorant | couleur caramel
    de: Zuckerkulör | Zuckercouleur | Farbstoff Karamell | Karamellfarbstoff | Kulör
    es: color caramelo | colorante caramelo | colorante de caramelo | caramelo colorante
    it: colorante caramello
    nl: kleurstof karamel | karamelkleurstof
    pt: corante caramelo | corante de caramelo | cor de caramelo
    pl: barwnik karmel | barwnik karmelowy
    short: A brown colour made by heating sugar or glucose syrup until it darkens.
    more: Unlike caramel sweets, it is made with no butter or cream. All four classes, lettered a to d, are produced from plant sugars in practice.

  - id: e150a
    name: Plain caramel
    origin: plant
    number: E150a
    en: plain caramel | caustic caramel
    fr: caramel ordinaire
    de: einfaches Zuckerkulör | einfache Zuckerkulör
    es: caramelo natural | caramelo clase I | caramelo simple
    it: caramello semplice
    nl: gewone karamel
    pt: caramelo simples | caramelo I
    pl: karmel zwykły | karmel prosty
    short: The simplest caramel colour, cooked from sugar without ammonia or sulphites.
    more: It stays clear in strong alcohol, so whisky and brandy use it. It is a colouring only, with none of the dairy found in toffee.

  - id: e150b
    name: Caustic sulphite caramel
    origin: plant
    number: E150b
    en: caustic sulphite caramel | caustic sulfite caramel
    fr: caramel de sulfite caustique
    de: Sulfitlaugen-Zuckerkulör
    es: caramelo de sulfito cáustico | caramelo clase II
    it: caramello solfito-caustico
    nl: alkali-sulfietkaramel
    pt: caramelo sulfítico cáustico | caramelo II
    pl: karmel siarczynowy
    short: A reddish caramel colour made by heating sugar with sulphites.
    more: It tolerates the tannins in tea drinks, vermouth and cognac. Plant sugar and mineral salts are its only inputs.

  - id: e150c
    name: Ammonia caramel
    origin: plant
    number: E150c
    en: ammonia caramel
    fr: caramel ammoniacal
    de: Ammoniak-Zuckerkulör | Ammoniakkulör
    es: caramelo amónico | caramelo clase III
    it: caramello ammoniacale
    nl: ammoniakkaramel
    pt: caramelo de amónia | caramelo III
    pl: karmel amoniakalny
    short: A dark caramel colour made by heating sugar with synthetic ammonia.
    more: It stays dissolved in salty foods such as soy sauce and gravy browning. It is not animal, but check gravies for meat fat or stock.

  - id: e150d
    name: Sulphite ammonia caramel
    origin: plant
    number: E150d
    en: sulphite ammonia caramel | sulfite ammonia caramel | ammonia sulphite caramel
    fr: caramel au sulfite d'ammonium | caramel de sulfite d'ammonium
    de: Ammonsulfit-Zuckerkulör | Ammoniumsulfit-Zuckerkulör | Ammonsulfitkulör
    es: caramelo de sulfito amónico | caramelo clase IV | caramelo IV
    it: caramello solfito-ammoniacale
    nl: sulfiet-ammoniakkaramel | ammoniumsulfietkaramel
    pt: caramelo sulfítico de amónia | caramelo IV
    pl: karmel amoniakalno-siarczynowy
    short: The acid-proof caramel colour that makes cola brown.
    more: Glucose syrup from maize or wheat is heated with ammonium and sulphite salts. Cheaper balsamic vinegars are darkened with it too.

  - id: e151
    name: Brilliant black
    origin: plant
    number: E151
    en: brilliant black | brilliant black BN | brilliant black PN | black PN
    fr: noir brillant BN | noir brillant PN | noir brillant
    de: Brillantschwarz | Brillantschwarz BN | Brillantschwarz PN
    es: negro brillante | negro brillante BN | negro brillante PN
    it: nero brillante BN | nero brillante PN
    nl: briljantzwart | briljantzwart BN | briljantzwart PN
    pt: negro brilhante BN | negro brilhante PN
    pl: czerń brylantowa | czerń brylantowa PN | czerń brylantowa BN
    short: A violet-black synthetic azo dye.
    more: It is petrochemical and has nothing to do with squid ink. Besides liquorice sweets it colours lumpfish roe, which is animal.

  - id: e153
    name: Vegetable carbon
    origin: plant
    number: E153
    otherNumbers: E152
    en: vegetable carbon | vegetable charcoal | carbon black | activated charcoal | activated carbon
    fr: charbon végétal | charbon végétal médicinal | charbon actif
    de: Pflanzenkohle | Aktivkohle
    es: carbón vegetal | carbón activado
    it: carbone vegetale | carbone attivo
    nl: plantaardige koolstof | actieve kool
    pt: carvão vegetal | carvão ativado
    pl: węgiel roślinny | węgiel aktywny
    short: A black pigment made by charring wood, coconut shells or other plant matter.
    more: Older guides warn that it may be burnt bone, but the EU specification allows only plant material. It blackens liquorice, ice cream and burger buns.

  - id: e154
    name: Brown FK
    origin: plant
    number: E154
    en: brown FK
    fr: brun FK
    de: Braun FK
    es: marrón FK
    it: bruno FK
    nl: bruin FK
    pt: castanho FK
    pl: brąz FK
    short: A mixture of synthetic brown dyes, no longer authorised in the EU.
    more: The letters stand for "for kippers", which it made look well smoked. The dye was petrochemical even though the food was fish.

  - id: e155
    name: Brown HT
    origin: plant
    number: E155
    en: brown HT | chocolate brown HT
    fr: brun HT | brun chocolat HT
    de: Braun HT
    es: marrón HT
    it: bruno HT
    nl: bruin HT
    pt: castanho HT | marrom HT
    pl: brąz HT
    short: A heat-stable synthetic brown that imitates cocoa.
    more: It is an azo dye from petroleum with no chocolate in it. The cakes and flavoured milks it colours should be checked for dairy and egg.

  - id: e160
    name: Carotenoids
    origin: plant
    number: E160
    en: carotenoids
    fr: caroténoïdes
    de: Carotinoide
    es: carotenoides
    it: carotenoidi
    nl: carotenoïden
    pt: carotenoides
    pl: karotenoidy
    short: A family of yellow to red pigments that includes carotene, annatto and paprika.
    more: They are extracted from plants and algae or made synthetically. A letter after the number would say which one is meant, and none is taken from animals.

  - id: e160a
    name: Carotenes
    origin: plant
    number: E160a
    all: Blakeslea trispora
    en: carotene | carotenes | beta-carotene | mixed carotenes | algal carotenes | b-carotene | provitamin A
    fr: carotène | carotènes | bêta-carotène | carotènes mélangés | provitamine A
    de: Carotin | Carotine | Karotin | Beta-Carotin | Betakarotin | Provitamin A
    es: caroteno | carotenos | betacaroteno | mezcla de carotenos | provitamina A
    it: carotene | caroteni | betacarotene | caroteni misti | provitamina A
    nl: caroteen | carotenen | bètacaroteen | provitamine A
    pt: caroteno | carotenos | betacaroteno | provitamina A
    pl: karoten | karoteny | beta-karoten | prowitamina A
    short: The orange pigment of carrots, obtained from plants, algae, fungi or synthesis.
    more: It gives margarine its buttery shade. The pigment is never animal, though a few soft drinks disperse it in fish gelatine, which a maker will confirm if asked.

  - id: e160b
    name: Annatto
    origin: plant
    number: E160b
    all: annatto | Bixa orellana
    en: annatto extract | annatto colour | annatto color | bixin | norbixin | annatto norbixin | annatto bixin | achiote
    fr: rocou | roucou | bixine | norbixine | norbixine de rocou | bixine de rocou
    de: Bixin | Norbixin | Annatto-Norbixin | Annatto-Bixin
    es: achiote | anato | bija | bixina | norbixina | norbixina de annato | annato | urucú
    it: bissina | norbissina | norbissina di annatto
    nl: anatto | bixine | norbixine | annatto norbixine
    pt: urucum | anato | bixina | norbixina | urucu | colorífico
    pl: annato | biksyna | norbiksyna | norbiksyna annato | arnota
    short: An orange colour washed from the seed coats of the tropical achiote shrub.
    more: It is what makes Red Leicester and custard powder golden. The colour is plant, so judge the food that it is in.

  - id: e160c
    name: Paprika extract
    origin: plant
    number: E160c
    en: paprika extract | paprika oleoresin | oleoresin paprika | oleoresin of paprika | extractives of paprika | capsanthin | capsorubin
    fr: extrait de paprika | oléorésine de paprika | capsanthine | capsorubine
    de: Paprikaextrakt | Capsanthin | Capsorubin
    es: extracto de pimentón | oleorresina de pimentón | extracto de páprika | oleorresina de páprika | capsantina | capsorrubina
    it: estratto di paprika | estratto di paprica | capsantina | capsorubina
    nl: paprika-extract | capsanthine | capsorubine
    pt: extrato de pimentão | extrato de páprica | oleorresina de páprica | capsantina
    pl: ekstrakt z papryki | ekstrakt papryki | kapsantyna | kapsorubina
    short: A red-orange oil extracted from dried sweet peppers.
    more: It brings colour with hardly any heat to crisps, sauces and sausages. It is a plant colour, usually thinned with sunflower oil.

  - id: e160d
    name: Lycopene
    origin: plant
    number: E160d
    en: lycopene
    fr: lycopène
    de: Lycopin | Lykopin
    es: licopeno
    it: licopene
    nl: lycopeen
    pt: licopeno
    pl: likopen
    short: The red pigment of tomatoes.
    more: It is extracted from the fruit, fermented by a mould or synthesised. Makers use it to replace carmine in drinks and meat-free sausages.

  - id: e160e
    name: Apocarotenal
    origin: plant
    number: E160e
    en: apocarotenal | beta-apo-8'-carotenal
    fr: apocaroténal | bêta-apo-8'-caroténal | bêta-apocaroténal-8'
    de: Apocarotinal | Beta-apo-8'-Carotinal
    es: apocarotenal | beta-apo-8'-carotenal
    it: apocarotenale | beta-apo-8'-carotenale
    nl: apocarotenal | bèta-apo-8'-carotenal
    pt: apocarotenal | beta-apo-8'-carotenal
    pl: apokarotenal | beta-apo-8'-karotenal
    short: A synthetic copy of an orange-red pigment found in citrus peel and spinach.
    more: It gives a deeper shade than carotene to drinks and cheese slices. The pigment is made without animals; for orange drinks you can ask whether its carrier is starch or gelatine.

  - id: e160f
    name: Apocarotenoic ester
    origin: plant
    number: E160f
    en: ethyl ester of beta-apo-8'-carotenoic acid | apocarotenoic ester
    fr: ester éthylique de l'acide bêta-apocaroténique-8'
    de: Beta-apo-8'-Carotinsäureethylester
    es: éster etílico del ácido beta-apo-8'-carotenoico
    it: estere etilico dell'acido beta-apo-8'-carotenico
    nl: ethylester van bèta-apo-8'-caroteenzuur
    pt: éster etílico do ácido beta-apo-8'-caroténico
    pl: ester etylowy kwasu beta-apo-8'-karotenowego
    short: A synthetic yellow-orange relative of carotene.
    more: It has left the EU's food list and now goes mainly into hen feed to deepen yolks. The compound is made in a chemical plant and not taken from eggs.

  - id: e161
    name: Xanthophylls
    origin: plant
    number: E161
    otherNumbers: E161a | E161c | E161d | E161e | E161f
    en: xanthophylls | flavoxanthin | cryptoxanthin | rubixanthin | violaxanthin | rhodoxanthin
    fr: xanthophylles | flavoxanthine | cryptoxanthine | violaxanthine
    de: Xanthophylle | Flavoxanthin
    es: xantofilas | flavoxantina
    it: xantofille | flavoxantina
    nl: xanthofyllen | flavoxanthine | xanthofylen
    pt: xantofilas | flavoxantina
    pl: ksantofile | flawoksantyna
    short: A group of yellow pigments found in petals and leaves.
    more: Lutein from marigolds is the only one in wide use. Animals store them from their feed, but commercial supplies come from plants or synthesis.

  - id: e161b
    name: Lutein
    origin: plant
    number: E161b
    en: lutein | lutein esters | tagetes extract
    fr: lutéine | extrait de tagète
    de: Lutein | Tagetesextrakt
    es: luteína
    it: luteina
    nl: luteïne
    pt: luteína
    pl: luteina
    short: A yellow pigment extracted from marigold petals.
    more: It is also what colours egg yolk, but eggs are not used to make it. In eye supplements, check the capsule for gelatine.

  - id: e161g
    name: Canthaxanthin
    origin: plant
    number: E161g
    en: canthaxanthin
    fr: canthaxanthine
    de: Canthaxanthin
    es: cantaxantina
    it: cantaxantina
    nl: canthaxanthine
    pt: cantaxantina
    pl: kantaksantyna
    short: An orange-pink pigment, named after the chanterelle and made synthetically.
    more: It occurs in flamingos and shellfish too, but is not harvested from them. Most goes into feed for farmed salmon and hens.

  - id: e161h
    name: Zeaxanthin
    origin: plant
    number: E161h
    en: zeaxanthin
    fr: zéaxanthine
    de: Zeaxanthin
    es: zeaxantina
    it: zeaxantina
    nl: zeaxanthine
    pt: zeaxantina
    pl: zeaksantyna
    short: The pigment that makes maize yellow.
    more: The additive is taken from marigolds or peppers, or synthesised. It usually partners lutein in supplements, whose softgel shells may be animal.

  - id: e161j
    name: Astaxanthin
    origin: either
    number: E161j
    en: astaxanthin
    fr: astaxanthine
    de: Astaxanthin
    es: astaxantina
    it: astaxantina
    nl: astaxanthine
    pt: astaxantina
    pl: astaksantyna
    short: The red pigment of salmon and prawns, obtained from algae, synthesis or krill.
    more: Most supplements grow it in the microalga Haematococcus, but some extract it from crustaceans. Look for the alga's name on the pack.

  - id: e162
    name: Beetroot red
    origin: plant
    number: E162
    en: beetroot red | beet red | betanin
    fr: rouge de betterave | bétanine
    de: Beetenrot | Betenrot | Betanin
    es: rojo de remolacha | betanina | rojo remolacha
    it: rosso di barbabietola | betanina | rosso barbabietola
    nl: bietenrood | betanine
    pt: vermelho de beterraba | betanina
    pl: czerwień buraczana | betanina
    short: A purplish-pink colour concentrated from beetroot juice.
    more: It browns with heat, so it suits ices and icings, and makes meat-free burgers seem to cook. It is a common plant replacement for carmine.

  - id: e163
    name: Anthocyanins
    origin: plant
    number: E163
    otherNumbers: E163a | E163b | E163c | E163d | E163e | E163f
    en: anthocyanin | anthocyanins | grape skin extract | enocianina
    fr: anthocyanes | anthocyanines
    de: Anthocyane | Anthocyan
    es: antocianinas | antocianos
    it: antociani | antocianine | enocianina
    nl: anthocyanen | anthocyaninen | antocyanen
    pt: antocianinas
    pl: antocyjany | antocyjaniny
    short: Red, purple and blue pigments from grape skins, black carrots and red cabbage.
    more: Their shade shifts with acidity, being reddest in sour drinks and sweets. They are always soaked out of fruit or vegetables.

  - id: e164
    name: Gardenia yellow
    origin: plant
    number: E164
    en: gardenia yellow | crocin
    fr: jaune de gardénia | crocine
    de: Gardeniengelb | Crocin
    es: amarillo de gardenia | crocina
    it: giallo di gardenia | crocina
    nl: gardeniageel | crocine
    pt: amarelo de gardénia | crocina
    pl: żółcień gardeniowa | krocyna
    short: A golden colour from gardenia fruit, with the same pigment as saffron.
    more: East Asian noodles and pickled radish are dyed with it. Australia gives this number to saffron, and both are plants.

  - id: e165
    name: Gardenia blue
    origin: plant
    number: E165
    en: gardenia blue | genipin blue
    fr: bleu de gardénia
    de: Gardenienblau
    es: azul de gardenia
    it: blu di gardenia
    nl: gardeniablauw
    pt: azul de gardénia
    pl: błękit gardeniowy
    short: A blue formed when an extract of gardenia fruit reacts with amino acids.
    more: Those are normally from soya protein, which keeps it a plant colour. It is common in Japanese and Korean sweets.

  - id: e166
    name: Sandalwood red
    origin: plant
    number: E166
    en: sandalwood red | red sandalwood | red saunders
    fr: santal rouge
    de: rotes Sandelholz
    es: sándalo rojo
    it: sandalo rosso
    nl: rood sandelhout
    pt: sândalo vermelho
    pl: sandałowiec czerwony
    short: A brick-red dye from the heartwood of an Indian tree.
    more: It is a wood extract with little scent. Scandinavian spiced herring is one traditional use, so note what it is colouring.

  - id: e134
    name: Spirulina extract
    origin: plant
    number: E134
    en: phycocyanin | spirulina blue
    fr: phycocyanine
    de: Phycocyanin
    es: ficocianina
    it: ficocianina
    nl: fycocyanine
    pt: ficocianina
    pl: fikocyjanina
    short: A blue protein pigment washed out of spirulina.
    more: Spirulina is a pond-grown cyanobacterium and not an animal. Its blue has replaced synthetic dye in many sugar-coated sweets.

  - id: e170
    name: Calcium carbonate
    origin: plant
    number: E170
    en: calcium carbonate | chalk | ground limestone | limestone
    fr: carbonate de calcium | carbonates de calcium | craie
    de: Calciumcarbonat | Kalziumkarbonat | Calciumkarbonat | Kalziumcarbonat | kohlensaurer Kalk
    es: carbonato de calcio | carbonato cálcico
    it: carbonato di calcio | calcio carbonato
    nl: calciumcarbonaat | calciumcarbonaten
    pt: carbonato de cálcio
    pl: węglan wapnia | węglanu wapnia
    short: Purified chalk or limestone, used as a white colour and a source of calcium.
    more: By law it goes into most UK wheat flour, and it fortifies many plant drinks. Food grades are quarried; the oyster-shell and eggshell kinds in supplements are normally named as such.

  - id: e171
    name: Titanium dioxide
    origin: plant
    number: E171
    en: titanium dioxide | titanium oxide
    fr: dioxyde de titane | oxyde de titane
    de: Titandioxid
    es: dióxido de titanio | bióxido de titanio
    it: biossido di titanio | diossido di titanio
    nl: titaandioxide | titaniumdioxide
    pt: dióxido de titânio
    pl: dwutlenek tytanu | ditlenek tytanu
    short: A brilliant white pigment refined from mineral ore.
    more: It makes icing and sweet shells opaque. The EU banned it from food in 2022 on safety grounds, while Great Britain still allows it.

  - id: e172
    name: Iron oxides
    origin: plant
    number: E172
    en: iron oxide | iron oxides and hydroxides | iron hydroxide
    fr: oxyde de fer | oxydes de fer | oxydes et hydroxydes de fer
    de: Eisenoxid | Eisenoxide und Eisenhydroxide | Eisenhydroxid
    es: óxido de hierro | óxidos de hierro | óxidos e hidróxidos de hierro
    it: ossido di ferro | ossidi di ferro | ossidi e idrossidi di ferro
    nl: ijzeroxide | ijzeroxiden en -hydroxiden
    pt: óxido de ferro | óxidos de ferro | óxidos e hidróxidos de ferro
    pl: tlenek żelaza | tlenki żelaza | tlenki i wodorotlenki żelaza
    short: Red, yellow and black pigments that are chemically the same as rust and ochre.
    more: They are precipitated from iron salts and have no connection with blood. Cake decorations and vegan deli slices both use them.

  - id: e173
    name: Aluminium
    origin: plant
    number: E173
    en: aluminium | aluminum | aluminium lake | aluminum lake
    fr: aluminium
    de: Aluminium
    es: aluminio | laca de aluminio | laca alumínica
    it: alluminio
    nl: aluminium
    pt: alumínio | laca de alumínio
    pl: aluminium | glin
    short: A metal that gives cake decorations a silver finish and serves as the base of "lake" dyes.
    more: It is refined from bauxite. Silver sugar balls often have gelatine or shellac under the shine, so read their whole list.

  - id: e174
    name: Silver
    origin: plant
    number: E174
    en: silver | edible silver | vark | chandi vark
    fr: argent
    de: Silber | Blattsilber
    es: plata
    it: argento
    nl: zilver
    pt: prata
    pl: srebro
    short: The precious metal, used as thin leaf or powder on sweets.
    more: It is mineral. Indian silver leaf, or vark, was traditionally beaten between sheets of ox gut, a method now banned there, so ask for machine-made leaf.

  - id: e175
    name: Gold
    origin: plant
    number: E175
    en: gold | edible gold | gold leaf
    fr: or alimentaire | feuille d'or | paillettes d'or
    de: Gold | Blattgold
    es: oro | pan de oro
    it: oro | foglia d'oro
    nl: goud | bladgoud
    pt: ouro | folha de ouro
    pl: złoto | płatki złota
    short: Real gold, beaten into flakes for chocolates and liqueurs.
    more: The metal is tasteless and passes through the body unchanged. Gold-coloured sprays are usually mica instead and may be bound with shellac.

  - id: e180
    name: Litholrubine BK
    origin: plant
    number: E180
    en: litholrubine BK | lithol rubine
    fr: litholrubine BK
    de: Litholrubin BK
    es: litolrubina BK
    it: litolrubino BK
    nl: litholrubine BK
    pt: litolrubina BK
    pl: czerwień litolowa BK
    short: A synthetic red pigment permitted only on cheese rind.
    more: The dye is petrochemical. Seeing it almost certainly means that the product is a dairy cheese.

  - id: e181
    name: Tannic acid
    origin: plant
    number: E181
    en: tannic acid | tannins
    fr: acide tannique | tanins
    de: Gerbsäure | Tannine
    es: ácido tánico | taninos
    it: acido tannico | tannini
    nl: looizuur | tannine
    pt: ácido tânico | taninos
    pl: kwas taninowy | taniny
    short: An astringent plant substance from tara pods, sumac or oak galls.
    more: It clears and firms up wine and beer. Galls are growths that a tree makes around insect larvae, but the tannin is the tree's own.

  - id: e182
    name: Orchil
    origin: plant
    number: E182
    en: orchil | orcein
    fr: orseille | orcéine
    de: Orseille | Orcein
    es: orchilla | orceína
    it: oricello | orceina
    nl: orceïne
    pt: urzela | orceína
    pl: orceina
    short: An old purple dye made from lichens.
    more: Lichens are fungi living with algae, so it counts with the plants. It has all but vanished from food.

  - id: e183
    name: Jagua blue
    origin: plant
    number: E183
    en: jagua blue | genipin-glycine blue
    fr: bleu de jagua
    de: Jagua-Blau
    es: azul de jagua
    it: blu di jagua
    nl: jaguablauw
    pt: azul de jenipapo
    pl: błękit jagua
    short: A deep blue made from the unripe fruit of the South American genipap tree.
    more: The clear juice turns blue on reacting with synthetic glycine. It is one of few plant blues that survive acid drinks.
