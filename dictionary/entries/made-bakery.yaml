category: made
entries:
  - id: bread
    name: Bread
    origin: either
    en: bread | loaf | bun | buns | bread roll | roll | toast | hot dog bun | hot dog roll | hamburger bun | burger bun
    fr: pain | pain de mie | petit pain | toast
    de: Brot | Brötchen | Toast | Toastbrot | Semmel | Kaisersemmel
    es: pan | panes | pan de molde | panecillo | bollo | pan de hamburguesa
    it: pane | pan | panino | pancarré
    nl: brood | broodje | broden | toast
    pt: pão | pães | pão de forma | pão de hambúrguer
    pl: chleb | pieczywo | bułka | bułki | bułeczka
    short: A baked dough of flour, water, salt and yeast.
    more: Plain loaves are vegan, but soft and sliced ones may have milk, egg, honey, lard or emulsifiers. Look for its own list of ingredients.
  - id: baguette
    name: Baguette
    origin: plant
    all: baguette | ciabatta
    en: French stick
    es: barra de pan | chapata
    nl: stokbrood
    pt: baguete
    pl: bagietka
    short: A crusty white loaf made from a lean dough.
    more: The standard recipe is flour, water, yeast and salt, with olive oil in some ciabatta.
  - id: breadcrumbs
    name: Breadcrumbs
    origin: either
    en: breadcrumb | crumb | panko
    fr: chapelure | panko
    de: Paniermehl | Semmelbrösel | Brösel | Semmelmehl | Panko
    es: pan rallado | pan molido | panko
    it: pangrattato | pane grattugiato | panko
    nl: paneermeel | broodkruim | broodkruimels | panko
    pt: pão ralado | farinha de rosca | panko
    pl: bułka tarta | bułki tartej | panko
    short: Dried bread ground for coating or binding.
    more: They are as vegan as the bread they came from, and seasoned kinds may add cheese or whey. Check the parts in brackets.
  - id: crouton
    name: Croutons
    origin: either
    en: crouton
    fr: croûton
    de: Croutons | Backerbsen
    es: picatoste | crutones
    it: crostini
    nl: croutons
    pt: croutons
    pl: grzanki | grzanek
    short: Cubes of bread fried or baked until crisp.
    more: They are cooked in oil or butter, and often dusted with cheese or whey. See what is listed for them.
  - id: rusk
    name: Rusk
    origin: either
    en: rusk
    fr: biscotte
    de: Zwieback
    es: biscote | pan tostado
    it: fette biscottate
    nl: beschuit
    pt: tosta
    pl: suchary | sucharki
    short: Bread or biscuit baked twice until dry.
    more: The rusk in sausages is plain wheat and salt, but table and baby rusks often contain milk or egg. Look at its parts.
  - id: crispbread
    name: Crispbread
    origin: either
    en: crispbread
    fr: pain croustillant
    de: Knäckebrot
    es: pan crujiente
    it: pane croccante
    nl: knäckebröd
    pt: pão estaladiço
    pl: pieczywo chrupkie
    short: A thin, dry Nordic bread, usually of rye.
    more: The plainest are flour, water and salt, while others are mixed with milk or topped with cheese. Check the allergens.
  - id: flatbread
    name: Flatbread
    origin: either
    en: flatbread | wrap | tortilla | tortilla wrap | chapati | roti | lavash
    fr: tortilla | wrap | galette de blé
    de: Fladenbrot | Tortilla | Wrap | Weizenfladen
    es: tortilla | tortilla de trigo | wrap
    it: piadina | tortilla | focaccia
    nl: tortilla | wrap | platbrood
    pt: tortilha | tortilla | wrap
    pl: tortilla | podpłomyk | lawasz
    short: A thin bread cooked on a griddle or in a very hot oven.
    more: Many are flour, water and oil, but lard, ghee and emulsifiers are also used, and in Spain a tortilla is an omelette. Read its parts.
  - id: corn-tortilla
    name: Corn tortilla
    origin: plant
    en: corn tortilla | taco shell
    fr: tortilla de maïs
    de: Maistortilla
    es: tortilla de maíz
    it: tortilla di mais
    nl: maïstortilla
    pt: tortilha de milho
    pl: tortilla kukurydziana
    short: A Mexican flatbread of maize that has been soaked in lime water.
    more: Unlike the wheat tortilla, it is made without fat.
  - id: pitta
    name: Pitta bread
    origin: plant
    all: pita
    en: pitta | pitta bread | pita bread
    fr: pain pita
    de: Pitabrot
    es: pan de pita
    it: pane pita
    nl: pitabrood
    pt: pão pita | pão sírio
    pl: chlebek pita
    short: A round Middle Eastern bread that puffs into a pocket.
    more: Steam makes the hollow, and the dough is only flour, water, yeast and salt.
  - id: naan
    name: Naan
    origin: either
    all: naan
    en: naan bread | paratha
    fr: pain naan
    de: Naanbrot
    es: pan naan
    it: pane naan
    nl: naanbrood
    pt: pão naan
    pl: chlebek naan
    short: A soft South Asian flatbread.
    more: It is traditionally mixed with yogurt and brushed with ghee, though some packaged kinds use oil. Look for milk among the allergens.
  - id: bagel
    name: Bagel
    origin: either
    en: bagel
    fr: bagel
    de: Bagel
    es: bagel
    it: bagel
    nl: bagel
    pt: bagel
    pl: bajgiel | bajgle
    short: A ring of dough that is boiled and then baked.
    more: The plain kind is usually vegan, but some have egg, honey or L-cysteine. Its parts decide.
  - id: pretzel
    name: Pretzel
    origin: either
    en: pretzel
    fr: bretzel
    de: Brezel | Salzstangen | Laugengebäck
    es: pretzel
    it: pretzel | brezel
    nl: pretzel | zoute stokjes
    pt: pretzel
    pl: precel | precle | paluszki
    short: A knot or stick of dough dipped in lye and salted.
    more: Hard ones are mostly vegan, while soft ones may be made with lard, butter or milk. Check the fat that is listed.
  - id: breadstick
    name: Breadsticks
    origin: either
    all: grissini
    en: breadstick
    fr: gressin
    de: Grissini
    es: colines | picos de pan
    it: grissino | taralli
    nl: soepstengel
    pt: gressinos
    pl: paluchy chlebowe
    short: Thin sticks of bread baked until they snap.
    more: Olive oil is the usual fat, but Italian bakers also use lard. Look for strutto, lard or cheese.
  - id: brioche
    name: Brioche
    origin: animal
    kind: egg
    en: brioche | challah
    fr: brioche | brioché | pain au lait | kouign-amann
    de: Brioche | Hefezopf
    es: brioche | ensaimada
    it: brioche | pan brioche
    nl: brioche
    pt: brioche
    pl: brioszka | chałka
    short: A soft, sweet bread enriched with egg and usually butter.
    more: The egg gives it its yellow crumb and glossy crust. Vegan brioche-style buns are marked as such.
  - id: panettone
    name: Panettone
    origin: animal
    kind: egg
    all: panettone | pandoro
    pt: panetone
    short: A tall Italian Christmas bread.
    more: Italian law requires both egg yolk and butter in anything sold under the name. Vegan versions have to be called something else there.
  - id: croissant
    name: Croissant
    origin: either
    all: croissant
    en: Danish pastry
    fr: viennoiserie | pain au chocolat
    de: Plundergebäck | Plunderteig
    es: cruasán | medialuna
    it: cornetto
    pl: rogalik
    short: A flaky roll of yeast dough folded with fat.
    more: Most are made with butter and glazed with egg, but some long-life and chilled kinds use margarine. Read the parts.
  - id: pastry
    name: Pastry
    origin: either
    all: baklava | kunafa
    en: pastry | shortcrust | shortcrust pastry | pie crust | pastry case
    fr: pâte brisée | pâte sablée | pâte sucrée | pâtisserie
    de: Mürbeteig | Mürbteig | Gebäck
    es: masa quebrada | masa brisa | pasta brisa
    it: pasta frolla | frolla | pasta brisée
    nl: zanddeeg | kruimeldeeg | korstdeeg | gebak
    pt: massa quebrada | massa areada
    pl: ciasto kruche | kruche ciasto
    short: A dough of flour and fat for pies and tarts.
    more: The fat may be vegetable, butter or lard, and sweet pastry often has egg. Look for which is named.
  - id: puff-pastry
    name: Puff pastry
    origin: either
    en: puff pastry | flaky pastry
    fr: pâte feuilletée | feuilletage | feuilleté
    de: Blätterteig
    es: hojaldre | masa de hojaldre
    it: pasta sfoglia | sfoglia
    nl: bladerdeeg
    pt: massa folhada
    pl: ciasto francuskie
    short: Pastry folded around fat many times so that it rises in leaves.
    more: Ready-made sheets are often made with margarine, and all-butter ones are not vegan. Check the fat and any egg glaze.
  - id: filo
    name: Filo pastry
    origin: plant
    all: filo | yufka
    en: filo pastry | phyllo | phyllo dough
    fr: pâte filo | pâte phyllo | feuille de brick
    de: Filoteig | Yufkateig
    es: pasta filo | masa filo
    it: pasta fillo
    nl: filodeeg
    pt: massa filo
    pl: ciasto filo
    short: Paper-thin sheets of flour, water and a little oil.
    more: The sheets are vegan as sold, and any butter brushed between them is listed separately.
  - id: choux
    name: Choux pastry
    origin: animal
    kind: egg
    en: choux pastry | profiterole | eclair
    fr: pâte à choux | profiterole | éclair
    de: Brandteig | Windbeutel
    es: pasta choux | profiterol
    it: pasta choux | bignè
    nl: soezendeeg | soesjes
    pt: massa choux | profiterole
    pl: ciasto parzone | ptysie
    short: A light, hollow pastry made by beating eggs into hot dough.
    more: Egg is what makes it puff, and butter is usual too. There is no common vegan version in shops.
  - id: biscuit
    name: Biscuit
    origin: either
    en: biscuit | cookie | digestive | graham cracker | oreo
    fr: biscuit | cookie | sablé | galette
    de: Keks | Plätzchen | Cookie | Printen
    es: galleta | galletita | cookie | alfajor | polvorón
    it: biscotto | frollino | cookie | cantucci | cantuccini
    nl: koek | koekje | biscuit | cookie | pepernoten | kruidnoten | taaitaai
    pt: bolacha | biscoito | cookie
    pl: herbatnik | ciastko | ciastek | ciasteczka | ciasteczek
    short: A small, crisp baked sweet of flour, sugar and fat.
    more: Some are made with vegetable oil alone, and many with butter, milk or egg. Its own ingredients decide.
  - id: shortbread
    name: Shortbread
    origin: animal
    kind: dairy
    en: shortbread | butter biscuit | butter cookie
    fr: petit-beurre | biscuit au beurre | palet breton
    de: Butterkeks | Buttergebäck
    es: galleta de mantequilla | mantecado
    it: biscotto al burro
    nl: boterkoek | roomboterkoekje
    pt: bolacha de manteiga | biscoito amanteigado
    pl: herbatniki maślane | ciastka maślane
    short: A rich, crumbly biscuit made with butter.
    more: Butter can be up to a third of its weight. Biscuits made with plant fat are usually sold as shortcake or marked vegan.
  - id: speculoos
    name: Speculoos
    origin: either
    all: speculoos
    en: caramelised biscuit | speculaas
    fr: spéculos
    de: Spekulatius | Karamellgebäck
    es: galleta caramelizada
    it: biscotto caramellato
    nl: speculaas
    pt: bolacha caramelizada
    pl: ciastka korzenne
    short: A spiced brown-sugar biscuit from Belgium and the Netherlands.
    more: The best-known factory brand is vegan, but bakers' versions use butter. Look at the fat among its parts.
  - id: gingerbread
    name: Gingerbread
    origin: either
    en: gingerbread
    fr: pain d'épices
    de: Lebkuchen | Pfefferkuchen | Pfeffernüsse | Pfeffernuss
    es: pan de jengibre | pan de especias
    it: pan di zenzero | panpepato
    nl: ontbijtkoek | peperkoek | kruidkoek
    pt: pão de especiarias
    pl: piernik | pierniczki
    short: A spiced cake or biscuit sweetened with syrup or honey.
    more: French, German and Polish kinds often contain honey, and many have egg. Check the sweetener and the allergens.
  - id: cracker
    name: Cracker
    origin: either
    en: cracker
    fr: cracker | biscuit salé
    de: Cracker | Kräcker
    es: cracker | galleta salada
    it: cracker
    nl: cracker
    pt: cracker | bolacha de água e sal
    pl: krakers
    short: A thin, dry savoury biscuit.
    more: Plain ones are often flour, oil and salt, but cheese, whey and butter are frequent. Read the parts given for it.
  - id: wafer
    name: Wafer
    origin: either
    en: wafer | cone | wafer cone
    fr: gaufrette | cornet | crêpe dentelle
    de: Waffel | Waffelblatt | Hörnchen
    es: barquillo | oblea | wafer | cucurucho
    it: wafer | cialda | cono
    nl: wafel | wafeltje | hoorntje
    pt: wafer | bolacha wafer | cone
    pl: wafel | wafle | wafelek | waflowy
    short: A very thin, crisp sheet baked from batter.
    more: The batter can be flour, water and oil, though whey or egg is often added for colour. Look for its parts.
  - id: wafer-paper
    name: Wafer paper
    origin: plant
    en: wafer paper | rice paper
    fr: pain azyme | papier azyme | feuille de riz
    de: Oblate | Backoblate | Esspapier | Reispapier
    es: papel de arroz
    it: ostia | ostie | carta di riso
    nl: ouwel | rijstpapier
    pt: hóstia | papel de arroz
    pl: opłatek | opłatki | papier ryżowy
    short: An edible sheet made from starch or rice and water.
    more: It keeps nougat and macaroons from sticking, and the Vietnamese kind wraps summer rolls.
  - id: waffle
    name: Waffle
    origin: either
    en: waffle
    fr: gaufre
    de: belgische Waffel
    es: gofre | waffle
    it: waffle
    nl: stroopwafel | Luikse wafel
    pt: waffle
    pl: gofr | gofry
    short: A batter cake cooked between patterned irons.
    more: Sweet waffles nearly always have egg and butter or milk, while potato waffles usually have neither. Check its parts.
  - id: pancake
    name: Pancake
    origin: either
    en: pancake | crepe | blini
    fr: crêpe | pancake | blini
    de: Pfannkuchen | Crêpe | Palatschinken | Kartoffelpuffer | Reibekuchen
    es: crepe | panqueque | tortita
    it: crespella | crêpe | pancake
    nl: pannenkoek | flensje | poffertjes | pannekoeken
    pt: panqueca | crepe
    pl: naleśnik | placki
    short: A thin cake of batter fried in a pan.
    more: The European recipe uses egg and milk, but Chinese and buckwheat pancakes may be only flour and water. Look at the allergens.
  - id: cake
    name: Cake
    origin: either
    en: cake | muffin | cupcake | pie | pies | scone | crumpet
    fr: gâteau | cake | muffin | tarte | tartelette
    de: Kuchen | Torte | Muffin | Rührteig | Stollen
    es: pastel | tarta | torta | queque | muffin | churros
    it: torta | tortina | crostata | muffin | merendina | cannoli
    nl: cake | taart | muffin | vlaai
    pt: bolo | bolos | queque | tarte | torta | muffin
    pl: tort | babka piaskowa | babeczka | muffin | tarta owocowa
    short: A baked dish of flour and fat, usually sweet.
    more: Egg and butter or milk go into most of them, though vegan recipes exist for all. Assume nothing until you have seen its parts.
  - id: sponge
    name: Sponge cake
    origin: animal
    kind: egg
    en: sponge cake | sponge | sponge fingers | ladyfingers | madeleine | yorkshire pudding
    fr: génoise | biscuit cuillère | biscuits à la cuillère | boudoir | madeleine | quatre-quarts | financier
    de: Biskuit | Löffelbiskuit | Biskuitboden | Kaiserschmarrn
    es: bizcocho | magdalena | soletilla | sobao
    it: pan di Spagna | savoiardi
    nl: lange vingers | biscuitdeeg | eierkoek
    pt: pão de ló | palitos de champanhe
    pl: biszkopt | biszkoptowy
    short: A light cake raised with beaten egg.
    more: Egg is commonly a third or more of the batter. An egg-free sponge will say that it is vegan.
  - id: brownie
    name: Brownie
    origin: either
    all: brownie | blondie
    short: A dense, moist square of chocolate cake.
    more: The classic has butter and egg, but brownie pieces in plant ice cream and date bars do not. Its parts decide.
  - id: cookie-dough
    name: Cookie dough
    origin: either
    en: cookie dough
    fr: pâte à cookie
    de: Keksteig
    es: masa de galleta
    it: impasto per biscotti
    nl: koekjesdeeg
    pt: massa de bolacha
    pl: ciasto ciasteczkowe
    short: Unbaked biscuit mixture, used in pieces in ice cream and bars.
    more: It is usually made with butter and sometimes egg, though plant versions use coconut oil. Read the bracket after it.
  - id: doughnut
    name: Doughnut
    origin: either
    en: doughnut | donut
    fr: beignet | donut
    de: Donut | Krapfen
    es: dónut | dona | rosquilla | buñuelo
    it: ciambella | bombolone | frittella
    nl: donut | oliebol
    pt: donut | rosquinha
    pl: pączek | pączki
    short: A sweet dough that is deep-fried.
    more: Many contain egg and milk, and some are fried in lard, yet several supermarket kinds are vegan. Check the list for this one.
  - id: crumble
    name: Crumble
    origin: either
    en: crumble | streusel
    fr: crumble
    de: Streusel
    es: crumble
    it: crumble
    nl: kruimels | crumble
    pt: crumble
    pl: kruszonka
    short: Flour, sugar and fat rubbed into crumbs and baked.
    more: The fat is butter or margarine, and the name does not say which. Look at its parts.
  - id: macaroon
    name: Macaroons and amaretti
    origin: animal
    kind: egg
    all: amaretti
    en: macaroon | macaron
    fr: macaron
    de: Makrone | Macaron
    es: macaron
    it: macaron
    nl: bitterkoekje | makroon | macaron
    pt: macaron
    pl: makaroniki
    short: Small biscuits of ground almond or coconut, sugar and egg white.
    more: With little or no flour, they rely on the egg to hold together. Vegan ones use aquafaba or potato protein and are labelled.
  - id: granola
    name: Granola
    origin: either
    all: granola
    de: Knuspermüsli
    nl: krokante muesli
    short: Oats and nuts baked with oil and syrup into clusters.
    more: Honey is the syrup in many recipes, and some add butter or milk powder. Look for the sweetener among its parts.
  - id: muesli
    name: Muesli
    origin: either
    en: muesli
    fr: muesli
    de: Müsli
    es: muesli
    it: muesli
    nl: muesli
    pt: muesli
    pl: musli
    short: A raw mix of rolled grains, dried fruit and nuts.
    more: Swiss-style recipes often include whey or milk powder, and others honey. The plainer kinds are vegan, so check the parts.
  - id: cornflakes
    name: Cornflakes
    origin: plant
    en: cornflakes
    fr: corn flakes | pétales de maïs
    de: Cornflakes
    es: corn flakes
    it: corn flakes
    nl: cornflakes
    pt: corn flakes
    pl: corn flakes
    short: Cooked maize rolled flat and toasted with sugar and malt.
    more: The flakes themselves are plant. Any honey or vitamin D3 that a brand adds is listed among their parts and judged there.
  - id: pasta
    name: Pasta
    origin: either
    en: pasta | spaghetti | macaroni | penne | fusilli | tagliatelle | lasagne | lasagna | linguine | fettuccine | farfalle | rigatoni | orzo pasta | pasta shells | risoni | conchiglie
    fr: pâtes | pâtes alimentaires | spaghetti | macaroni | penne | fusilli | tagliatelle | lasagne | coquillettes | torsades | langues d'oiseau
    de: Teigwaren | Pasta | Spaghetti | Makkaroni | Penne | Fusilli | Tagliatelle | Lasagne | Muschelnudeln | Muschelpasta | Hörnchennudeln | Schmetterlingsnudeln | Knöpfle
    es: pasta | pasta alimenticia | pastas alimenticias | espagueti | macarrones | tallarines | lasaña | caracolillos | conchitas de pasta
    it: pasta | pasta alimentare | spaghetti | maccheroni | penne | fusilli | tagliatelle | lasagne | conchiglie | conchiglioni | lumaconi | orecchiette | risoni | lumachine
    nl: pasta | deegwaren | spaghetti | macaroni | penne | fusilli | tagliatelle | lasagne | schelpjespasta
    pt: massa alimentícia | massas alimentícias | macarrão | esparguete | espaguete | lasanha | talharim
    pl: makaron | spaghetti | lazania | lasagne | pasta | makaron muszelki
    short: Wheat dough shaped and then dried or sold fresh.
    more: Dried pasta is normally durum wheat and water, while fresh pasta and ribbons often have egg. Look for egg among its parts.
  - id: durum-pasta
    name: Durum wheat pasta
    origin: plant
    en: durum wheat pasta | semolina pasta
    fr: pâtes de blé dur
    de: Hartweizennudeln | Hartweizenteigwaren | Muscheln aus Hartweizengrieß
    es: pasta de trigo duro | pasta de sémola de trigo duro
    it: pasta di semola | pasta di semola di grano duro | pasta di grano duro
    nl: pasta van harde tarwe
    pt: massa de trigo duro | massa de sêmola
    pl: makaron z pszenicy durum
    short: Pasta made from hard wheat semolina and water.
    more: Durum has enough gluten to hold its shape without egg.
  - id: egg-pasta
    name: Egg pasta and noodles
    origin: animal
    kind: egg
    en: egg pasta | egg noodles | spaetzle
    fr: pâtes aux œufs | nouilles aux œufs | spaetzle
    de: Eiernudeln | Eierteigwaren | Spätzle
    es: pasta al huevo | fideos al huevo
    it: pasta all'uovo | sfoglia all'uovo
    nl: eierpasta | eiernoedels | eiermie
    pt: massa com ovos | massa de ovo | macarrão com ovos
    pl: makaron jajeczny
    short: Pasta or noodles whose dough is mixed with egg.
    more: In Italy it must hold at least four eggs to each kilogram of semolina. Plain dried durum pasta is the vegan choice.
  - id: filled-pasta
    name: Filled pasta
    origin: either
    all: ravioli | tortellini | tortelloni | cannelloni
    fr: ravioles
    de: Maultaschen
    es: raviolis
    it: cappelletti | agnolotti
    pl: uszka
    short: Parcels of pasta around a filling.
    more: The dough usually has egg and the filling cheese or meat, but vegan ranges exist. Both parts need checking.
  - id: noodles
    name: Noodles
    origin: either
    en: noodle | vermicelli | ramen
    fr: nouille | vermicelle | ramen
    de: Nudel | Nudeln | Mie-Nudeln | Ramen
    es: fideo | noodles | ramen
    it: noodles | vermicelli | ramen
    nl: noedel | mie | noodles | vermicelli | ramen
    pt: noodles | aletria | ramen
    pl: kluski | noodle | ramen
    short: Long strips of dough, made from wheat, rice or other starch.
    more: Yellow wheat noodles may contain egg, or may owe their colour to alkaline salts. Look at the parts or the allergen line.
  - id: rice-noodles
    name: Rice and starch noodles
    origin: plant
    all: udon | soba
    en: rice noodles | rice vermicelli | glass noodles | udon noodles | soba noodles
    fr: nouilles de riz | vermicelles de riz
    de: Reisnudeln | Glasnudeln
    es: fideos de arroz
    it: spaghetti di riso | vermicelli di riso | spaghetti di soia
    nl: rijstnoedels | mihoen | glasnoedels
    pt: massa de arroz | macarrão de arroz
    pl: makaron ryżowy | makaron sojowy
    short: Asian noodles made from a flour or starch and water.
    more: Rice, mung bean, udon and soba noodles are all traditionally made without egg.
  - id: gnocchi
    name: Gnocchi
    origin: either
    all: gnocchi
    de: Schupfnudeln
    es: ñoquis
    pt: nhoque
    pl: kopytka
    short: Small Italian dumplings of potato and flour.
    more: Long-life packs are often vegan, whereas fresh ones tend to have egg or milk. Check the allergens.
  - id: dumpling
    name: Dumplings
    origin: either
    all: gyoza
    en: dumpling | wonton | spring roll | samosa | tamale | pakora
    fr: nem | nems | samoussa
    de: Knödel | Kloß | Klöße | Teigtasche | Frühlingsrolle | Nockerl | Nocken
    es: empanadilla | empanada | rollito de primavera | tamal
    it: canederli | involtini primavera
    nl: loempia | knoedel
    pt: rissóis | chamuça | empada
    pl: pierogi | pyzy | knedle
    short: Pieces of dough, plain or wrapped around a filling.
    more: Suet, egg, pork and prawn are all common in them, and so are all-vegetable fillings. The listed parts decide.
  - id: pizza
    name: Pizza
    origin: either
    all: pizza
    en: pizza base | pizza crust
    de: Pizzaboden | Pizzateig
    es: base de pizza
    it: base per pizza
    nl: pizzabodem
    pt: base de pizza
    pl: spód do pizzy
    short: A flat bread base, usually baked with tomato and a topping.
    more: The base is generally vegan and the topping generally has cheese. Read the ingredients of each.
