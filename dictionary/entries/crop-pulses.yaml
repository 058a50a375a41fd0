category: crop
entries:
  - id: pulse
    name: Pulses
    origin: plant
    en: pulse | legume | dal | dals | dhal | daal | honey locust
    fr: légumineuse | légumes secs
    de: Hülsenfrucht | Hülsenfrüchte | Leguminosen
    es: legumbre | leguminosa
    it: legume | legumi | leguminose
    nl: peulvrucht | peulvruchten
    pt: leguminosa
    pl: rośliny strączkowe | roślin strączkowych | strączkowe
    short: The dried seeds of pod plants, such as beans, peas and lentils.
    more: They hold about twice as much protein as cereals do.
  - id: soya
    name: Soya
    origin: plant
    all: Glycine max
    en: soya | soy | soja | soybean | soyabean | soya bean | soy bean | kinako
    fr: soja | soya | fève de soja | steak de soja
    de: Soja | Sojabohne | Soya
    es: soja | soya | haba de soja | frijol de soya | poroto de soja
    it: soia | soja | fagioli di soia
    nl: soja | sojaboon | sojabonen
    pt: soja | feijão de soja
    pl: soja | soi | soję | soją | sojowy | pasta sojowa
    short: An East Asian bean that is rich in both protein and oil.
    more: It is turned into tofu, drinks, sauce and lecithin, and is a declared allergen.
  - id: edamame
    name: Edamame
    origin: plant
    all: edamame
    en: mukimame
    short: Soya beans picked while they are green and tender.
    more: They are blanched, often in the pod, and usually sold frozen.
  - id: tofu
    name: Tofu
    origin: plant
    all: tofu
    en: bean curd | beancurd | soya bean curd | soybean curd | soy curd | soya curd | silken tofu
    fr: tofou | caillé de soja
    de: Seidentofu | Räuchertofu | Naturtofu | Sojaquark | Bohnenquark | Bohnenkäse
    es: cuajada de soja
    nl: tahoe
    short: Curds of soya drink pressed into a block.
    more: It is set with a mineral salt such as nigari or gypsum, and not with rennet.
  - id: tempeh
    name: Tempeh
    origin: plant
    all: tempeh | tempe
    short: Cooked soya beans bound into a cake by an edible mould.
    more: It comes from Java, where it is traditionally fermented in leaves.
  - id: natto
    name: Natto
    origin: plant
    all: natto
    short: Soya beans fermented with Bacillus bacteria until they are sticky.
    more: Pungent and stringy, it is eaten over rice at Japanese breakfasts.
  - id: okara
    name: Okara
    origin: plant
    all: okara
    short: The pulp that is left when soya drink is strained.
    more: It adds fibre and moisture to burgers and baked goods.
  - id: yuba
    name: Yuba
    origin: plant
    all: yuba
    en: tofu skin | bean curd skin | bean curd sheet
    fr: peau de tofu
    de: Tofuhaut
    es: piel de tofu
    it: pelle di tofu
    nl: tofuvel
    pt: pele de tofu
    pl: kożuch sojowy
    short: The skin lifted from simmering soya drink.
    more: Dried in sheets or sticks, it is used as a wrapper or layered to imitate poultry.
  - id: textured-soya
    name: Textured soya
    origin: plant
    en: textured soya protein | textured soy protein | textured vegetable protein | TVP | soya mince | soya chunks | soya meat | soy meat
    fr: protéines de soja texturées | viande de soja
    de: Sojafleisch | Sojaschnetzel | Sojagranulat | Sojahack
    es: soja texturizada | carne de soja | carne de soya
    it: soia testurizzata | carne di soia
    nl: sojabrokken | sojavlees | sojagehakt
    pt: proteína texturizada de soja | soja texturizada | carne de soja
    pl: teksturowane białko sojowe | granulat sojowy
    short: Defatted soya flour cooked under pressure into spongy pieces.
    more: Once soaked it has the chew of mince and takes on the flavour of its sauce.
  - id: pea
    name: Pea
    origin: plant
    all: Pisum sativum
    en: pea | peas | garden pea | garden peas | split pea | split peas | petit pois | petits pois | marrowfat | marrowfat peas | matar | vatana | mushy peas
    fr: pois | petit pois | petits pois | pois cassés
    de: Erbse | Schälerbse | Markerbse
    es: guisante | arveja | chícharo
    it: pisello | piselli | pisellini
    nl: erwt | erwten | doperwt | doperwten | spliterwten | tuinerwten | kapucijners
    pt: ervilha
    pl: groch | grochu | grochowy | groszek | groszku
    short: The round seed of a climbing legume, eaten green or dried.
    more: Dried yellow peas supply the protein in many plant burgers and drinks.
  - id: mangetout
    name: Mangetout
    origin: plant
    all: mangetout
    en: snow pea | snow peas | sugar snap | snap pea | snap peas
    fr: pois gourmand
    de: Zuckerschote | Zuckererbse | Kaiserschote | Kefe
    es: tirabeque | bisalto
    it: taccola | taccole
    nl: peultjes | sugarsnaps
    pt: ervilha torta
    pl: groszek cukrowy
    short: A pea that is eaten together with its tender pod.
    more: The pod lacks the tough lining of ordinary peas, hence the French name for eat it all.
  - id: chickpea
    name: Chickpea
    origin: plant
    all: Cicer arietinum
    en: chickpea | chick pea | chick peas | garbanzo | garbanzo bean | chana | chana dal | Bengal gram | kabuli chana
    fr: pois chiche | pois chiches
    de: Kichererbse
    es: garbanzo
    it: cece | ceci
    nl: kikkererwt | kikkererwten | kekererwten
    pt: grão-de-bico
    pl: ciecierzyca | cieciorka
    short: A knobbly, nutty pulse from the Middle East.
    more: It is the main ingredient of hummus and falafel.
  - id: gram-flour
    name: Gram flour
    origin: plant
    all: besan
    en: gram flour | sattu
    fr: farine de pois chiche
    de: Kichererbsenmehl
    es: harina de garbanzo
    it: farina di ceci
    nl: kikkererwtenmeel
    pt: farinha de grão-de-bico
    pl: mąka z ciecierzycy
    short: Flour milled from split chickpeas.
    more: It makes the batter for pakoras and binds well without egg or gluten.
  - id: aquafaba
    name: Aquafaba
    origin: plant
    all: aquafaba
    en: chickpea water
    es: acuafaba
    it: acquafaba
    pl: akwafaba
    short: The cooking water of chickpeas or other pulses.
    more: It whips into a foam like egg white, for meringues and mayonnaise.
  - id: lentil
    name: Lentil
    origin: plant
    all: Lens culinaris
    en: lentil | masoor | masoor dal | Puy lentil | beluga lentil
    fr: lentille | lentille corail | lentille beluga | lentillon | lentilles vertes du Puy | lentilles du Puy
    de: Linse | Belugalinse | Tellerlinse | Berglinse
    es: lenteja | lenteja pardina | lenteja beluga | lenteja caviar | pardina
    it: lenticchia | lenticchie | lenticchie beluga | lenticchie di Castelluccio
    nl: linze | linzen | belugalinzen
    pt: lentilha | lentilha beluga | lentilha coral
    pl: soczewica | soczewicy | soczewica beluga
    short: A small, lens-shaped pulse that cooks without soaking.
    more: Red ones are hulled and collapse into a purée, while green and black ones keep their shape.
  - id: bean
    name: Beans
    origin: plant
    all: Phaseolus vulgaris
    en: bean
    fr: haricot
    de: Bohne | Käferbohne | Feuerbohne
    es: alubia | judía | frijol | fríjoles | frejol | poroto | habichuela | caraota | ayocote
    it: fagiolo | fagioli
    nl: boon | bonen | boontjes | bruine bonen | pronkbonen | pronkboon
    pt: feijão | feijões
    pl: fasola | fasolka | fasolowy
    short: The seeds or pods of a large group of legumes, most of them from the Americas.
    more: Dried ones need soaking and a hard boil, which canned ones have already had.
  - id: kidney-bean
    name: Kidney bean
    origin: plant
    en: kidney bean | red kidney bean | rajma | red kidney | dark red kidney
    fr: haricot rouge | haricots rognons
    de: Kidneybohne | Nierenbohne | Kidney
    es: alubia roja | judía roja | frijol rojo | alubia riñón | alubia de riñón | judía riñón | judía de riñón | frijol riñón
    it: fagioli rossi | fagioli kidney
    nl: kidneyboon | kidneybonen | nierboon | nierbonen
    pt: feijão vermelho | feijão encarnado
    pl: fasola czerwona | czerwona fasola | fasola kidney
    short: A large, dark red bean named after its shape.
    more: It stays whole through long cooking, which suits chilli and rajma curry.
  - id: white-bean
    name: White bean
    origin: plant
    all: cannellini
    en: white bean | haricot | haricot bean | navy bean | great northern bean | white kidney bean
    fr: haricot blanc | lingot | mogette | haricot coco | coco de Paimpol | lingots du Nord | haricots tarbais
    de: weiße Bohnen
    es: alubia blanca | judía blanca | faba | fabes | pochas
    it: fagioli bianchi | cannellino
    nl: witte bonen
    pt: feijão branco
    pl: fasola biała | biała fasola | fasola masłowa
    short: A mild, pale bean with a thin skin.
    more: The small haricot kind is the one in tins of baked beans.
  - id: black-bean
    name: Black bean
    origin: plant
    en: black bean | turtle bean | black turtle bean
    fr: haricot noir
    de: schwarze Bohnen
    es: frijol negro | alubia negra | poroto negro
    it: fagioli neri | fagiolo tartaruga
    nl: zwarte bonen
    pt: feijão preto
    pl: fasola czarna | czarna fasola
    short: A small, shiny bean eaten across Latin America.
    more: Its skin holds purple pigments that darken the cooking water.
  - id: pinto-bean
    name: Pinto bean
    origin: plant
    all: borlotti
    en: pinto | pinto bean | cranberry bean | romano bean
    fr: haricot pinto | haricot marbré
    de: Wachtelbohne | Pintobohne | Borlottibohne
    es: alubia pinta | judía pinta | frijol pinto | frijol bayo
    it: borlotto
    nl: kievitsboon | kievitsbonen | pintobonen
    pt: feijão carioca | feijão catarino | feijão rajado
    pl: fasola pinto
    short: A beige bean streaked with red or brown.
    more: The markings fade in the pot, and it mashes easily for refried beans.
  - id: butter-bean
    name: Butter bean
    origin: plant
    all: Phaseolus lunatus
    en: butter bean | lima bean | gigantes
    fr: haricot de Lima | pois du Cap | haricot de Soissons
    de: Limabohne | Butterbohne | Riesenbohne | Mondbohne
    es: judión | garrofón | pallar | judía de Lima | alubia mantequilla | judía de manteca | frijol mantequilla | poroto manteca | judía manteca | judías de manteca
    it: fagioli di Lima | bianchi di Spagna | fagioli burro
    nl: limabonen | boterboon | boterbonen | reuzenbonen
    pt: feijão-manteiga | feijão-de-lima | feijoca
    pl: fasola Jaś | Piękny Jaś | fasola limeńska | fasola maślana
    short: A large, flat, cream-coloured bean.
    more: The name comes from its soft texture, and no butter is involved.
  - id: green-bean
    name: Green bean
    origin: plant
    en: green bean | French bean | string bean | runner bean | wax bean | fine beans | yardlong bean | winged bean
    fr: haricot vert | haricot beurre | haricots beurre | haricot plat | haricot princesse
    de: Brechbohne | Prinzessbohne | Wachsbohne | Stangenbohne | Buschbohne | Fisole | grüne Bohnen | Schnittbohne | Flügelbohne
    es: judía verde | ejote | chaucha | vainita | poroto verde
    it: fagiolino | fagiolini | fagiolini burro
    nl: sperzieboon | sperziebonen | snijboon | snijbonen | haricots verts | kousenband | prinsessenbonen | prinsessenboon
    pt: feijão-verde | vagem | vagens
    pl: fasolka szparagowa | fasola szparagowa
    short: The unripe pod of a bean plant, eaten whole.
    more: Yellow kinds are called butter beans in France, purely for their colour.
  - id: flageolet
    name: Flageolet
    origin: plant
    all: flageolet
    fr: haricot chevrier | haricots chevriers
    es: verdina
    short: A small French bean harvested while it is still pale green.
    more: It is shelled before it has fully ripened, which keeps it delicate.
  - id: broad-bean
    name: Broad bean
    origin: plant
    all: Vicia faba
    en: broad bean | fava | faba | fava bean | faba bean | field bean | horse bean | foul medames | ful medames
    fr: fève | féverole | gourgane
    de: Ackerbohne | Saubohne | Pferdebohne | Puffbohne | Favabohne | Fababohne | dicke Bohnen
    es: haba | habas | habitas | habón | habones
    it: fava | fave | favino
    nl: tuinboon | tuinbonen | veldboon | veldbonen | paardenboon | paardenbonen | favabonen
    pt: fava | favas
    pl: bób | bobu | bobik
    short: A big, flat bean grown in the Old World since the Stone Age.
    more: Its mild protein is increasingly used in meat and egg alternatives.
  - id: mung-bean
    name: Mung bean
    origin: plant
    all: Vigna radiata | mung
    en: mung bean | moong | moong dal | green gram
    fr: haricot mungo | mungo
    de: Mungbohne | Mungobohne
    es: judía mungo | frijol mungo | mungo
    it: fagioli mung | fagioli mungo
    nl: mungboon | mungbonen
    pt: feijão-mungo | feijão moyashi
    pl: fasola mung
    short: A small green bean from India, yellow once it is split.
    more: Its starch makes glass noodles, and its protein scrambles like egg.
  - id: bean-sprout
    name: Bean sprouts
    origin: plant
    en: bean sprout | beansprouts | mung bean seedlings
    fr: pousses de haricot mungo | germes de soja
    de: Bohnensprossen | Mungobohnenkeimlinge | Sojasprossen
    es: brotes de soja | germinados
    it: germogli di soia
    nl: taugé
    pt: rebentos de soja | broto de feijão | moyashi
    pl: kiełki fasoli mung
    short: The crisp white shoots of germinated mung or soya beans.
    more: They are grown in the dark for under a week, on water alone.
  - id: urad
    name: Urad
    origin: plant
    all: urad | Vigna mungo
    en: urid | udad | urad dal | black gram | black lentil | urd | urd dal
    fr: haricot urd
    de: Urdbohne | Linsenbohne
    es: frijol urad
    it: fagiolo indiano nero
    nl: urdboon
    pt: feijão-urad
    pl: fasola urad
    short: A black-skinned Indian pulse that is white inside.
    more: Its sticky flour makes poppadoms, and ferments with rice for dosa batter.
  - id: adzuki-bean
    name: Adzuki bean
    origin: plant
    all: adzuki | azuki
    en: aduki | adzuki bean | red bean
    fr: haricot azuki
    de: Adzukibohne | Azukibohne
    nl: adukibonen
    pt: feijão-azuki
    short: A small, sweetish red bean from East Asia.
    more: Boiled with sugar, it becomes the paste inside mochi and buns.
  - id: black-eyed-bean
    name: Black-eyed bean
    origin: plant
    all: Vigna unguiculata
    en: black-eyed bean | black-eyed pea | black-eyed peas | blackeye bean | cowpea | cow peas | lobia | blackeye peas | black eye beans
    fr: niébé | cornille
    de: Augenbohne | Kuhbohne | Schwarzaugenbohne
    es: caupí | carilla | frijol de vaca
    it: fagioli dall'occhio | fagioli con l'occhio | fagioli occhio nero | fagioli dall'occhio nero
    nl: zwartoogbonen | ogenbonen | koeienboon
    pt: feijão-frade | feijão-fradinho | feijão-de-corda
    pl: fasola czarne oczko | wspięga
    short: A cream-coloured African pulse with a dark spot.
    more: Also called the cowpea, it is ground and fried for akara and acarajé.
  - id: pigeon-pea
    name: Pigeon pea
    origin: plant
    all: Cajanus cajan
    en: pigeon pea | pigeon peas | toor | toor dal | tur dal | tuvar | arhar | gungo peas | red gram
    fr: pois d'Angole | pois pigeon
    de: Straucherbse | Taubenerbse
    es: gandul | guandú | frijol de palo
    it: caiano
    nl: duivenerwt | duivenerwten
    pt: guandu | feijão-guandu | andu
    pl: nikla indyjska
    short: A tropical pulse that grows on a shrub.
    more: Split, it is the toor dal of sambar, and the bird in its name is only one that was fed on it.
  - id: moth-bean
    name: Moth bean
    origin: plant
    all: Vigna aconitifolia
    en: moth bean | moth dal | matki | dew bean | tepary bean
    fr: haricot papillon
    de: Mattenbohne | Mottenbohne
    es: frijol moth
    it: fagiolo moth
    nl: motboon
    pt: feijão-moth
    pl: fasola moth
    short: A tiny brown pulse from India's dry lands.
    more: Moth is its Hindi name and not the insect, and its flour makes Bikaneri bhujia.
  - id: horse-gram
    name: Horse gram
    origin: plant
    all: kulthi | Macrotyloma uniflorum
    en: horse gram
    short: A hard, reddish pulse eaten in southern India.
    more: It got its English name from being used as fodder, and makes an earthy broth.
  - id: lupin
    name: Lupin
    origin: plant
    all: Lupinus
    en: lupin | lupine | lupini
    fr: lupin
    de: Lupine | Süßlupine
    es: altramuz | altramuces | lupino | tarwi | chocho
    it: lupino | lupini
    nl: lupine
    pt: tremoço
    pl: łubin | łubinowy
    short: The flat yellow seed of a flowering legume, high in protein.
    more: It is a declared allergen, as some people who react to peanuts react to it too.
  - id: grass-pea
    name: Grass pea
    origin: plant
    all: Lathyrus sativus
    en: grass pea | chickling vetch
    fr: gesse
    de: Platterbse
    es: almorta
    it: cicerchia | cicerchie
    nl: zaailathyrus
    pt: chícharo
    pl: lędźwian
    short: An angular pulse that survives drought and poor soil.
    more: It lives on in the soups of central Italy and the gachas of La Mancha.
  - id: guar-bean
    name: Guar bean
    origin: plant
    all: Cyamopsis tetragonoloba
    en: guar bean | cluster bean
    fr: haricot de guar
    de: Guarbohne
    es: judía de guar
    it: fagiolo di guar
    nl: guarboon
    pt: feijão-guar
    pl: fasola guar
    short: A slim Indian pod that is cooked as a vegetable.
    more: Its ripe seeds are milled to make guar gum.
  - id: alfalfa
    name: Alfalfa
    origin: plant
    all: alfalfa | Medicago sativa
    en: lucerne
    fr: luzerne
    de: Luzerne
    it: erba medica
    nl: luzerne
    pt: alfafa | luzerna
    pl: lucerna
    short: A clover-like legume eaten as fine sprouts.
    more: Its leaves are also dried for green powders and used as a source of chlorophyll.
  - id: mesquite
    name: Mesquite
    origin: plant
    all: mesquite | Prosopis
    es: mezquite
    pt: algaroba
    short: A thorny American tree with sweet pods and fragrant wood.
    more: The pods are milled into a caramel-like flour, and the wood is burned to smoke food.
