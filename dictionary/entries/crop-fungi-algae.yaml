category: crop
entries:
  - id: yeast
    name: Yeast
    origin: plant
    all: Saccharomyces cerevisiae | Saccharomyces
    en: yeast | baker's yeast | brewer's yeast
    fr: levure | levure boulangère | levure de boulanger | levure de boulangerie | levure de bière | levure de panification | crème de levure
    de: Hefe | Hefen | Backhefe | Bäckerhefe | Bierhefe | Trockenhefe | Germ
    es: levadura | levadura de cerveza | levadura de panadería
    it: lievito | lievito di birra | crema di lievito
    nl: gist | bakkersgist | biergist
    pt: levedura | fermento biológico | fermento de padeiro | levedura de cerveja | levedo
    pl: drożdże | drożdży | drożdżowy | drożdże piekarskie | drożdże piwowarskie | drożdże winiarskie
    short: A single-celled fungus that raises bread and ferments beer and wine.
    more: It is grown on molasses and, though alive, is no more an animal than a mushroom is.
  - id: yeast-extract
    name: Yeast extract
    origin: plant
    en: yeast extract | autolysed yeast | autolyzed yeast | autolysed yeast extract | autolyzed yeast extract | hydrolysed yeast
    fr: extrait de levure | levure autolysée | autolysat de levure
    de: Hefeextrakt | Hefeautolysat
    es: extracto de levadura | levadura autolizada
    it: estratto di lievito
    nl: gistextract
    pt: extrato de levedura | extracto de levedura
    pl: ekstrakt drożdżowy | ekstrakt z drożdży | wyciąg z drożdży
    short: The savoury contents of yeast cells, with the cell walls taken out.
    more: It is rich in glutamate, and gives a meaty taste to foods that hold no meat.
  - id: nutritional-yeast
    name: Nutritional yeast
    origin: plant
    en: nutritional yeast | yeast flakes | inactive yeast | deactivated yeast | nooch
    fr: levure maltée | levure nutritionnelle | levure désactivée | levure diététique
    de: Hefeflocken | Nährhefe | Edelhefe | Würzhefe
    es: levadura nutricional | levadura inactiva
    it: lievito alimentare | lievito inattivo | lievito nutrizionale
    nl: edelgist | edelgistvlokken | gistvlokken
    pt: levedura nutricional | levedura inativa
    pl: płatki drożdżowe | drożdże nieaktywne
    short: Yeast that has been killed by heat and dried into yellow flakes.
    more: Its nutty, cheese-like taste makes it a staple of vegan sauces.
  - id: torula-yeast
    name: Torula yeast
    origin: plant
    all: torula | Cyberlindnera jadinii
    en: torula yeast
    fr: levure torula
    de: Torulahefe
    es: levadura torula
    it: lievito torula
    nl: torulagist
    pt: levedura torula
    pl: drożdże torula
    short: A savoury yeast grown on wood sugars or molasses.
    more: It is dried as a seasoning and often carries smoke flavour in snacks.
  - id: koji
    name: Koji
    origin: plant
    all: koji | Aspergillus oryzae
    en: koji rice | rice koji
    short: Grain or soya beans grown through with a cultivated mould.
    more: Its enzymes start the making of miso, soy sauce and sake.
  - id: rhizopus
    name: Tempeh mould
    origin: plant
    all: Rhizopus | Rhizopus oligosporus | Rhizopus oryzae
    en: tempeh starter | tempeh culture
    short: The white mould that knits soya beans into tempeh.
    more: Its spores are raised on rice and sold as a powder.
  - id: red-yeast-rice
    name: Red yeast rice
    origin: plant
    all: Monascus purpureus | angkak
    en: red yeast rice
    fr: levure de riz rouge
    de: Rotschimmelreis
    es: arroz de levadura roja
    it: riso rosso fermentato
    nl: rode gist rijst
    pt: arroz vermelho fermentado
    pl: czerwony ryż fermentowany
    short: Rice fermented with a mould that turns it crimson.
    more: It colours Chinese foods, and contains a substance identical to a cholesterol medicine.
  - id: mycoprotein
    name: Mycoprotein
    origin: plant
    all: Fusarium venenatum
    en: mycoprotein | mycelium
    fr: mycoprotéine | mycélium
    de: Mykoprotein | Mycoprotein | Myzel | Pilzmyzel
    es: micoproteína | micelio
    it: micoproteina | micelio
    nl: mycoproteïne | mycelium
    pt: micoproteína | micélio
    pl: mykoproteina | mikoproteina | grzybnia
    short: A fibrous protein made of fungal threads grown in tanks.
    more: It is vegan in itself, but is often bound with egg white, which the label lists separately.
  - id: mushroom
    name: Mushroom
    origin: plant
    en: mushroom | fungus | fungi | wild mushroom | lobster mushroom | beefsteak mushroom | beefsteak fungus | cauliflower mushroom | blewit | parasol mushroom | matsutake | forest mushroom
    fr: champignon | champignons sauvages | champignons des bois | pied bleu | pieds bleus | coulemelle | champignon forestier | champignon langue de bœuf
    de: Pilz | Pilze | Speisepilz | Waldpilz | Wildpilze | Mischpilze | Krause Glucke | Fette Henne | Schafchampignon | Ziegenbart | Parasolpilz | Schüppling | Ochsenzungenpilz | Rotkappe | Birkenpilz
    es: seta | setas | hongo | callampa | pie azul | huevo de rey | oronja
    it: fungo | funghi | ovoli | pioppini | piopparelli | porcinelli | mazza di tamburo
    nl: paddenstoel | paddestoel | zwam | zwammen | bospaddenstoelen | biefstukzwam | eierboleet | parasolzwam
    pt: cogumelo | cogumelo-do-sol
    pl: grzyb | grzyby | grzybów | grzybowy | gąska zielonka | gąski zielonki | kozaki | czubajka kania | kania
    short: The fleshy fruiting body of a fungus.
    more: Fungi are neither plants nor animals, and all edible kinds suit a vegan diet.
  - id: button-mushroom
    name: Button mushroom
    origin: plant
    all: Agaricus bisporus | portobello
    en: button mushroom | chestnut mushroom | cremini | crimini | portabella | champignon | horse mushroom
    fr: champignon de Paris | champignons de Paris | champignon de couche
    de: Champignon | Kulturchampignon | Egerling | Zuchtchampignon
    es: champiñón | champiñones
    it: champignon | prataiolo | prataioli
    nl: champignon | kastanjechampignon | Parijse champignons
    pt: champignon | cogumelo-de-paris
    pl: pieczarka | pieczarek | pieczarkowy
    short: The common cultivated mushroom, white or brown.
    more: Button, chestnut and portobello are one species in different colours and ages.
  - id: oyster-mushroom
    name: Oyster mushroom
    origin: plant
    all: Pleurotus | Pleurotus ostreatus
    en: oyster mushroom | abalone mushroom
    fr: pleurote | pleurote en huître | pleurote en forme d'huître
    de: Austernpilz | Austernseitling | Seitling | Kalbfleischpilz | Austernsaitling
    es: seta de ostra | setas de ostra | seta ostra | setas ostra | hongo ostra | champiñón ostra | gírgola | orellana
    it: fungo ostrica | funghi ostrica | orecchione | geloni
    nl: oesterzwam | oesterzwammen
    pt: cogumelo-ostra | cogumelos-ostra | pleuroto | repolga
    pl: boczniak | boczniaki | boczniak ostrygowaty
    short: A fan-shaped mushroom that grows in shelves on wood.
    more: It is named after its shape, and tears into strips that fry like meat.
  - id: king-oyster-mushroom
    name: King oyster mushroom
    origin: plant
    all: eryngii | Pleurotus eryngii
    en: king oyster mushroom | king oyster | king trumpet
    fr: pleurote du panicaut
    de: Kräuterseitling | Königsausternpilz
    es: seta de cardo
    it: cardoncello | cardoncelli
    nl: koningsoesterzwam | koningsoesterzwammen
    pt: cogumelo-do-cardo
    pl: boczniak królewski | boczniak mikołajkowy
    short: A mushroom with a thick, firm white stem.
    more: Cut into rounds, the stem is seared as a stand-in for scallops.
  - id: shiitake
    name: Shiitake
    origin: plant
    all: shiitake | shitake | Lentinula edodes | shii-take | shiitake dashi
    fr: lentin du chêne
    pl: twardnik japoński
    short: A brown East Asian mushroom grown on logs or sawdust.
    more: Drying multiplies its savoury taste, so it makes a fish-free dashi.
  - id: porcini
    name: Porcini
    origin: plant
    all: Boletus edulis | Boletus
    en: porcini | cep | ceps | penny bun | bolete
    fr: cèpe | bolet | cèpe de Bordeaux
    de: Steinpilz | Herrenpilz
    es: boleto | hongo blanco | hongos porcini | setas porcini
    it: porcini | fungo porcino | funghi porcini
    nl: eekhoorntjesbrood | porcini | boleet | boleten
    pt: boleto | míscaro | cogumelos porcini | funghi porcini
    pl: borowik | prawdziwek | prawdziwki
    short: A stout wild mushroom with a deep, nutty flavour.
    more: Its Italian name means piglets, after its plump shape, and it resists all attempts at farming.
  - id: bay-bolete
    name: Bay bolete
    origin: plant
    all: Imleria badia | Xerocomus badius
    en: bay bolete
    fr: bolet bai
    de: Maronenröhrling | Maronenpilz | Ziegenlippe
    es: boleto bayo
    it: boleto baio
    nl: kastanjeboleet
    pt: boleto-baio
    pl: podgrzybek | podgrzybki | koźlarz
    short: A chestnut-capped wild mushroom of conifer woods.
    more: It is gathered in great amounts in Poland, and dried or pickled.
  - id: slippery-jack
    name: Slippery jack
    origin: plant
    all: Suillus luteus | Suillus
    en: slippery jack
    fr: bolet jaune | nonnette voilée
    de: Butterpilz | Butterröhrling
    es: boleto anillado
    it: pinarolo | boleto giallo
    nl: bruine ringboleet | boterzwam
    pt: boleto-anelado
    pl: maślak | maślaki | maślaków
    short: A pine-wood mushroom with a slimy brown cap.
    more: Several languages name it after butter for its greasy feel, and it is common in dried mixes.
  - id: chanterelle
    name: Chanterelle
    origin: plant
    all: Cantharellus cibarius
    en: chanterelle | girolle
    fr: chanterelle | girolle | girole
    de: Pfifferling | Eierschwamm | Eierschwammerl
    es: rebozuelo | chantarela
    it: finferlo | finferli | gallinaccio | gallinacci
    nl: cantharel | cantharellen | dooierzwam | hanenkam | hanenkammen
    pt: cantarelo
    pl: kurki | kurek | pieprznik
    short: A golden, funnel-shaped wild mushroom.
    more: It smells faintly of apricots and lives only among the roots of trees.
  - id: black-trumpet
    name: Black trumpet
    origin: plant
    all: Craterellus cornucopioides
    en: black trumpet | horn of plenty
    fr: trompette de la mort | trompettes de la mort | trompette des morts
    de: Totentrompete | Herbsttrompete
    es: trompeta de los muertos | trompeta negra | trompeta de la muerte
    it: trombetta dei morti
    nl: hoorn des overvloeds | doodstrompet
    pt: trombeta-dos-mortos
    pl: lejkowiec
    short: A thin, dark, hollow wild mushroom.
    more: In spite of its grim French name it is safe, and dries to a smoky seasoning.
  - id: morel
    name: Morel
    origin: plant
    all: Morchella
    en: morel
    fr: morille
    de: Morchel
    es: colmenilla | morilla
    it: spugnola
    nl: morielje
    pt: pantorra
    pl: smardz
    short: A spring mushroom with a pitted, conical cap.
    more: It has to be cooked, and is usually sold dried at a high price.
  - id: truffle
    name: Truffle
    origin: plant
    all: Tuber melanosporum | Tuber aestivum | Tuber magnatum | Tuber borchii
    en: black truffle | white truffle | summer truffle | winter truffle | truffle oil | truffle juice
    fr: truffe d'été | truffe noire | truffe blanche | truffe du Périgord | jus de truffe | huile de truffe
    de: Sommertrüffel | schwarzer Trüffel | weißer Trüffel | Wintertrüffel | Trüffelöl | Trüffelsaft
    es: trufa de verano | trufa negra | trufa blanca | aceite de trufa
    it: tartufo estivo | tartufo d'estate | scorzone | tartufo nero | tartufi neri | tartufo bianco | tartufi bianchi | tartufi estivi | olio al tartufo
    nl: zomertruffel | zwarte truffel | witte truffel | truffelolie
    pt: trufa negra | trufa branca | trufa de verão
    pl: czarna trufla | trufla czarna | biała trufla | trufla biała | trufla letnia | olej truflowy
    short: A strongly scented fungus that grows underground on tree roots.
    more: It is found with the help of trained dogs, which some vegans prefer to avoid.
  - id: milk-cap
    name: Milk cap
    origin: plant
    all: Lactarius deliciosus
    en: milk cap | saffron milk cap | bloody milk cap
    fr: lactaire | lactaire délicieux | lactaire sanguin
    de: Reizker | Milchling
    es: níscalo | robellón
    it: lattario
    nl: melkzwam
    pt: sancha | lactário
    pl: rydz | rydze | mleczaj
    short: An orange wild mushroom of pine woods.
    more: The milk in its name is the coloured sap that oozes from cut gills.
  - id: honey-fungus
    name: Honey fungus
    origin: plant
    all: Armillaria mellea
    en: honey fungus | honey mushroom
    fr: armillaire
    de: Hallimasch | Honigpilz
    es: armilaria | hongo de miel
    it: chiodini | chiodino | fungo del miele
    nl: honingzwam
    pt: cogumelo-do-mel
    pl: opieńka | opieńka miodowa | opieńki miodowe
    short: A clustered wild mushroom with a honey-coloured cap.
    more: It must be boiled well, and is sold pickled in Italy and eastern Europe.
  - id: hedgehog-mushroom
    name: Hedgehog mushroom
    origin: plant
    all: Hydnum repandum
    en: hedgehog mushroom
    fr: champignon pied-de-mouton | hydne sinué | pied de mouton | pieds de mouton
    de: Semmelstoppelpilz
    es: seta gamuza | seta lengua de vaca | seta lengua de gato
    it: steccherino
    nl: gele stekelzwam | schapenvoetje
    pt: cogumelo pé-de-carneiro | pé-de-carneiro
    pl: kolczak
    short: A cream-coloured wild mushroom with soft spines under its cap.
    more: The French call it sheep's foot, and it stays firm in the pan.
  - id: maitake
    name: Maitake
    origin: plant
    all: maitake | Grifola frondosa
    en: hen of the woods
    fr: poule des bois
    de: Klapperschwamm
    nl: eikhaas
    pl: żagwica
    short: A frilly mushroom that grows in large clumps at the foot of oaks.
    more: The ruffled look explains its other name, hen of the woods.
  - id: chicken-of-the-woods
    name: Chicken of the woods
    origin: plant
    all: Laetiporus sulphureus
    en: chicken of the woods
    fr: polypore soufré | poulet des bois
    de: Schwefelporling
    es: pollo del bosque
    it: poliporo sulfureo
    nl: zwavelzwam
    pt: frango-do-bosque
    pl: żółciak siarkowy
    short: A bright yellow bracket fungus that grows on trees.
    more: Young pieces pull apart like cooked poultry, hence the name.
  - id: lions-mane
    name: Lion's mane
    origin: plant
    all: Hericium erinaceus | Hericium
    en: lion's mane
    fr: crinière de lion | hydne hérisson
    de: Igelstachelbart | Löwenmähne | Affenkopfpilz
    es: melena de león
    it: criniera di leone
    nl: pruikzwam
    pt: juba-de-leão
    pl: soplówka | soplówka jeżowata
    short: A white mushroom covered in long, soft spines.
    more: It is pressed into plant steaks and sold powdered as a supplement.
  - id: enoki
    name: Enoki
    origin: plant
    all: enoki | enokitake | Flammulina
    de: Samtfußrübling
    nl: fluweelpootje
    pl: płomiennica
    short: A Japanese mushroom with long, thin white stems.
    more: It gets that shape from being grown in the dark in narrow jars.
  - id: shimeji
    name: Shimeji
    origin: plant
    all: shimeji
    en: beech mushroom
    de: Buchenpilz
    nl: beukenzwam
    short: A small East Asian mushroom that grows in tight bunches.
    more: Bitter when raw, it turns nutty and stays crunchy once cooked.
  - id: nameko
    name: Nameko
    origin: plant
    all: nameko | Pholiota
    en: butterscotch mushroom
    fr: pholiote
    de: Stockschwämmchen
    it: foliota
    pl: łuskwiak
    short: A small amber mushroom with a slippery coating.
    more: It thickens miso soup and is common in jars of mixed mushrooms.
  - id: straw-mushroom
    name: Straw mushroom
    origin: plant
    all: Volvariella volvacea
    en: straw mushroom
    fr: champignon de paille | volvaire
    de: Strohpilz
    es: seta de paja
    it: fungo di muschio | funghi di muschio
    nl: beurszwam
    pt: cogumelo-de-palha
    pl: pochwiak
    short: A tropical mushroom raised on rice straw.
    more: It is picked while still closed like an egg, and exported in cans.
  - id: wood-ear
    name: Wood ear
    origin: plant
    all: Auricularia | mu-err
    en: wood ear | cloud ear | black fungus | jelly ear
    fr: champignon noir | champignons noirs | oreille de Judas
    de: Judasohr | Wolkenohrpilz
    es: oreja de Judas | hongo negro
    it: orecchio di Giuda
    nl: judasoor | boomoor
    pt: orelha-de-judas
    pl: grzyby mun | mun | uszak
    short: A thin, dark, rubbery fungus that grows on trees.
    more: It has little taste and is put in spring rolls and soups for its crunch.
  - id: snow-fungus
    name: Snow fungus
    origin: plant
    all: Tremella
    en: snow fungus | silver ear
    fr: trémelle
    de: Silberohr
    es: hongo de nieve
    it: fungo della neve
    nl: sneeuwzwam
    pt: cogumelo-da-neve
    pl: trzęsak
    short: A translucent, frilly white fungus from China.
    more: Simmered, it gives sweet soups a jelly-like body without gelatine.
  - id: reishi
    name: Reishi
    origin: plant
    all: reishi | Ganoderma lucidum | lingzhi
    pl: lakownica
    short: A woody, varnished-looking bracket fungus.
    more: Too tough and bitter to eat, it is taken as a tea or an extract.
  - id: chaga
    name: Chaga
    origin: plant
    all: chaga | Inonotus obliquus
    de: Schillerporling
    pl: czaga | błyskoporek
    short: A black, cinder-like fungus that grows on birch trees.
    more: In Russia and Finland it has long been brewed as a coffee-like drink.
  - id: turkey-tail
    name: Turkey tail fungus
    origin: plant
    all: Trametes versicolor | Coriolus
    en: turkey tail mushroom
    fr: tramète
    de: Schmetterlingstramete
    es: hongo cola de pavo
    it: fungo coda di tacchino
    nl: elfenbankje
    pt: cogumelo cauda de peru
    pl: wrośniak
    short: A thin bracket fungus with bands of colour like a bird's fan.
    more: It is leathery, and is used only as a powder in drinks and supplements.
  - id: huitlacoche
    name: Huitlacoche
    origin: plant
    all: huitlacoche | cuitlacoche
    en: corn smut
    short: A grey-black fungus that swells the kernels of maize.
    more: Mexicans prize it as an earthy filling for quesadillas.
  - id: lichen
    name: Lichen
    origin: plant
    en: lichen | Iceland moss | reindeer moss | dagad phool | stone flower
    fr: lichen | mousse d'Islande
    de: Flechte | Isländisch Moos | Rentierflechte
    es: liquen | líquenes
    it: lichene | licheni
    nl: korstmos | korstmossen | IJslands mos | rendiermos
    pt: líquen | líquenes
    pl: porost | porosty | porostów | płucnica
    short: A partnership of a fungus and an alga that grows on rocks and trees.
    more: It is the usual source of vegan vitamin D3, which otherwise comes from sheep's wool.
  - id: algae
    name: Algae
    origin: plant
    en: alga | algae | algal | microalgae | microalga
    fr: algue | microalgue | micro-algues
    de: Alge | Algen | Mikroalge
    es: alga | algas | microalga | macroalga
    it: alga | alghe | microalga | microalghe | algale
    nl: alg | algen | microalgen
    pt: alga | algas | microalga | macroalga
    pl: alga | algi | alg | glony | glonów | mikroalgi | mikroalg
    short: Simple water organisms that live on sunlight, from single cells to giant kelp.
    more: They make the omega-3 fats that fish accumulate, and are the vegan source of them.
  - id: seaweed
    name: Seaweed
    origin: plant
    en: seaweed | sea vegetable | sea greens
    fr: algue marine | goémon | varech | légumes de mer
    de: Seetang | Meeresalge | Tang | Meeresgemüse | Braunalge | Rotalge
    es: algas marinas | algas de mar
    it: alghe marine
    nl: zeewier | wier | wieren | zeegroente
    pt: algas marinhas
    pl: wodorosty | wodorost | algi morskie
    short: Large marine algae that are gathered or farmed for food.
    more: It brings iodine and a taste of the sea to fish-free products.
  - id: nori
    name: Nori
    origin: plant
    all: nori | Porphyra | Pyropia
    en: laver | laverbread
    pl: szkarłatnica
    short: A red seaweed that is dried in thin, dark sheets.
    more: The sheets are made much as paper is, then toasted for sushi and snacks.
  - id: kelp
    name: Kelp
    origin: plant
    all: kombu | Laminaria | Saccharina | Ascophyllum nodosum | kombu dashi
    en: kelp | sugar kelp | kelp dashi
    fr: laminaire | kelp | dashi de kombu
    de: Kelp | Zuckertang
    es: kelp | dashi de kombu
    it: kelp | dashi di kombu
    nl: kelp | suikerwier
    pt: kelp | dashi de kombu
    pl: listownica | kelp
    short: A large brown seaweed of cold seas.
    more: Glutamate was first identified in its broth, which is the base of Japanese dashi.
  - id: wakame
    name: Wakame
    origin: plant
    all: wakame | Undaria pinnatifida | Alaria
    fr: fougère de mer
    short: A silky green-brown seaweed.
    more: It swells to many times its dried size in miso soup and salads.
  - id: dulse
    name: Dulse
    origin: plant
    all: dulse | Palmaria palmata
    en: dillisk
    de: Lappentang
    pl: rodymenia
    short: A purple-red seaweed from North Atlantic shores.
    more: It is chewed dried in Ireland, and tastes smoky when it is fried.
  - id: sea-lettuce
    name: Sea lettuce
    origin: plant
    all: Ulva | Ulva lactuca | aonori
    en: sea lettuce
    fr: laitue de mer | ulve
    de: Meersalat | Meerlattich
    es: lechuga de mar
    it: lattuga di mare
    nl: zeesla
    pt: alface-do-mar
    pl: sałata morska | ulwa
    short: A thin, bright green seaweed of the shoreline.
    more: Its sheets are only two cells thick and dry to fine flakes.
  - id: sea-spaghetti
    name: Sea spaghetti
    origin: plant
    all: Himanthalia elongata
    en: sea spaghetti | thongweed
    fr: haricot de mer | spaghetti de mer
    de: Meeresspaghetti | Riementang
    es: espagueti de mar
    it: spaghetti di mare
    nl: zeespaghetti | riemwier
    pt: esparguete-do-mar
    pl: spaghetti morskie
    short: A brown Atlantic seaweed that grows in long straps.
    more: It is harvested in Brittany and Galicia and boiled like pasta.
  - id: hijiki
    name: Hijiki and arame
    origin: plant
    all: hijiki | hiziki | arame
    short: Dark Japanese seaweeds sold in wiry dried shreds.
    more: Arame is mild and sweet, while British authorities advise against hijiki for its arsenic.
  - id: irish-moss
    name: Irish moss
    origin: plant
    all: Chondrus crispus | Gracilaria
    en: Irish moss | sea moss
    fr: mousse d'Irlande | pioca
    de: Knorpeltang | Irisch Moos
    es: musgo de Irlanda
    it: muschio irlandese
    nl: Iers mos
    pt: musgo-da-irlanda
    pl: chrząstnica | mech irlandzki
    short: A small red seaweed that sets to a jelly when boiled.
    more: Brewers use it to clear beer, and it gave carrageenan its name.
  - id: bladderwrack
    name: Bladderwrack
    origin: plant
    all: fucus | Fucus vesiculosus
    en: bladderwrack
    de: Blasentang
    es: fuco
    it: quercia marina
    nl: blaaswier
    pt: bodelha
    pl: morszczyn
    short: A brown shore seaweed buoyed by small air pockets.
    more: Iodine was once extracted from it, and it is still sold as a source.
  - id: cochayuyo
    name: Cochayuyo
    origin: plant
    all: cochayuyo | Durvillaea
    en: bull kelp
    short: A thick, rubbery kelp from the coast of Chile.
    more: It is dried in bundles and replaces meat in stews.
  - id: spirulina
    name: Spirulina
    origin: plant
    all: spirulina | Arthrospira | Arthrospira platensis
    fr: spiruline
    es: espirulina
    pt: espirulina
    short: A blue-green microbe that is farmed in warm ponds.
    more: Its blue pigment colours sweets, and the whole powder is about 60 per cent protein.
  - id: chlorella
    name: Chlorella
    origin: plant
    all: chlorella
    fr: chlorelle
    es: clorela
    it: clorella
    pt: clorela
    short: A single-celled green freshwater alga.
    more: Its tough cell wall is cracked in processing so that it can be digested.
  - id: schizochytrium
    name: Schizochytrium
    origin: plant
    all: Schizochytrium | Schizochytrium sp | Ulkenia | Crypthecodinium cohnii
    short: A marine microalga grown in tanks for its oil.
    more: The oil is rich in DHA and replaces fish oil in vegan foods and infant formula.
  - id: mortierella
    name: Mortierella
    origin: plant
    all: Mortierella alpina | M. alpina
    short: A soil fungus that is fermented for its oil.
    more: The oil supplies arachidonic acid, a fat otherwise found in meat and eggs.
  - id: haematococcus
    name: Haematococcus
    origin: plant
    all: Haematococcus pluvialis | Haematococcus
    short: A freshwater microalga that turns red in strong sunlight.
    more: It is farmed for astaxanthin, the pigment that wild salmon get from their diet.
  - id: dunaliella
    name: Dunaliella
    origin: plant
    all: Dunaliella salina | Dunaliella
    short: A microalga that thrives in very salty lagoons.
    more: It packs itself with beta-carotene, which is harvested as a food colour.
  - id: lithothamnium
    name: Lithothamnium
    origin: plant
    all: Lithothamnium | Lithothamnium calcareum | Phymatolithon calcareum
    en: calcified seaweed
    fr: lithothamne | maërl | algue marine calcaire | algue calcaire
    de: Kalkalge | Calciumalge
    es: litotamnio
    it: litotamnio
    nl: kalkalg | kalkwier
    pt: litotâmnio
    pl: litotamnion
    short: A red seaweed that builds itself a chalky skeleton.
    more: Ground up, it adds calcium to plant drinks, and though it looks like coral it is not an animal.
  - id: fairy-ring-mushroom
    name: Fairy ring mushroom
    origin: plant
    all: Marasmius oreades
    en: fairy ring mushroom | mousseron
    fr: mousseron | faux mousseron
    de: Nelkenschwindling
    es: senderuela
    it: gambesecche
    nl: weidekringzwam
    pt: marasmo
    pl: twardzioszek
    short: A small tan mushroom that grows in rings on grassland.
    more: It dries well and swells back to shape, so it is common in French wild mixes.
  - id: yellowfoot
    name: Yellowfoot
    origin: plant
    all: Craterellus tubaeformis | Craterellus lutescens
    en: yellowfoot | winter chanterelle
    fr: chanterelle en tube | chanterelle jaune
    de: Trompetenpfifferling
    es: camagroc | angula de monte
    it: finferla
    nl: trechtercantharel
    pt: cantarelo-de-pé-amarelo
    pl: pieprznik trąbkowy
    short: A slender wild mushroom with a brown cap and a hollow yellow stem.
    more: Spaniards call it the elver of the hills because of its thin shape.
