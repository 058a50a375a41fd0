category: substance
entries:
  - id: beeswax
    name: Beeswax
    origin: animal
    kind: bee
    number: E901
    all: cera alba | cera flava
    en: beeswax | bees wax | white beeswax | yellow beeswax
    fr: cire d'abeille | cire d'abeilles | cire d'abeille blanche et jaune
    de: Bienenwachs | Bienenwachs weiß und gelb
    es: cera de abeja | cera de abejas | cera de abejas blanca y amarilla
    it: cera d'api | cera di api | cera vergine
    nl: bijenwas
    pt: cera de abelha | cera de abelhas
    pl: wosk pszczeli | wosku pszczelego | wosk pszczeli biały i żółty
    short: The wax that honeybees secrete to build their combs.
    more: It is melted out of harvested comb and used to polish gummy sweets and coat fruit. Gelatine-free sweets often still contain it, so look for ones glazed with carnauba wax alone.

  - id: shellac
    name: Shellac
    origin: animal
    kind: insect
    vegetarian: yes
    number: E904
    en: shellac | confectioner's glaze | confectionery glaze | resinous glaze | pharmaceutical glaze | lac resin | gum lac | pure food glaze
    fr: gomme laque | shellac | gomme shellac
    de: Schellack | Shellac
    es: goma laca | shellac
    it: gommalacca | shellac
    nl: schellak | shellac
    pt: goma-laca | shellac
    pl: szelak | szelaku
    short: A glossy resin secreted by lac insects on trees in India and Thailand.
    more: It is scraped from the twigs with many of the insects still inside. It shines chocolate-coated nuts, jelly beans and citrus fruit, often as "confectioner's glaze". Zein from maize and carnauba wax are the plant alternatives.

  - id: lanolin
    name: Lanolin
    origin: animal
    kind: other
    vegetarian: yes
    number: E913
    all: adeps lanae
    en: lanolin | wool wax | wool grease | wool fat
    fr: lanoline | graisse de laine
    de: Lanolin | Wollwachs | Wollfett
    es: lanolina | grasa de lana
    it: lanolina | grasso di lana
    nl: lanoline | wolvet
    pt: lanolina | gordura de lã
    pl: lanolina
    short: The grease washed out of sheep's wool.
    more: It softens some chewing gum bases and is the raw material for most vitamin D3. Vegetarians generally accept it, while vegans can look for D2 or for D3 from lichen.

  - id: e903
    name: Carnauba wax
    origin: plant
    number: E903
    all: carnauba | Copernicia cerifera
    en: carnauba wax
    fr: cire de carnauba
    de: Carnaubawachs | Karnaubawachs
    es: cera de carnauba | cera carnauba
    it: cera di carnauba | cera carnauba
    nl: carnaubawas
    pt: cera de carnaúba
    pl: wosk carnauba | wosk karnauba
    short: A hard wax beaten from the leaves of a Brazilian palm.
    more: It gives sweets a high shine and is the standard vegan glaze. It is often blended with beeswax, so see whether that is listed too.

  - id: e902
    name: Candelilla wax
    origin: plant
    number: E902
    all: candelilla
    en: candelilla wax
    fr: cire de candelilla
    de: Candelillawachs
    es: cera de candelilla | cera candelilla
    it: cera di candelilla | cera candelilla
    nl: candelillawas
    pt: cera de candelila | cera de candelilha
    pl: wosk kandelila | wosk candelilla
    short: A wax boiled from the stems of a desert shrub in northern Mexico.
    more: It glazes sweets and firms chewing gum. Vegan recipes use it as a direct swap for beeswax.

  - id: e900
    name: Dimethylpolysiloxane
    origin: plant
    number: E900
    otherNumbers: E900a | E900b
    en: dimethylpolysiloxane | polydimethylsiloxane | dimethicone | methyl silicone | simethicone
    fr: diméthylpolysiloxane | polydiméthylsiloxane
    de: Dimethylpolysiloxan | Polydimethylsiloxan
    es: dimetilpolisiloxano | polidimetilsiloxano
    it: dimetilpolisilossano
    nl: dimethylpolysiloxaan
    pt: dimetilpolissiloxano | polidimetilsiloxano
    pl: dimetylopolisiloksan | polidimetylosiloksan
    short: A silicone oil that stops frying oil and boiling jam from foaming.
    more: It is synthesised from silicon and methanol-derived chemicals. A few parts per million are enough, and none of it is animal.

  - id: e905
    name: Microcrystalline wax
    origin: plant
    number: E905
    otherNumbers: E905c
    en: microcrystalline wax | paraffin wax | paraffin | petroleum wax
    fr: cire microcristalline | paraffine | cire de paraffine
    de: mikrokristallines Wachs | Paraffin
    es: cera microcristalina | parafina
    it: cera microcristallina | paraffina
    nl: microkristallijne was | paraffine
    pt: cera microcristalina | parafina
    pl: wosk mikrokrystaliczny | parafina
    short: A pliable wax refined from petroleum.
    more: It is used in chewing gum and on the skins of melons and other tropical fruit. It is mineral, with no beeswax in it.

  - id: e905a
    name: Mineral oil
    origin: plant
    number: E905a
    otherNumbers: E905d | E905e | E905f | E905g
    en: mineral oil | white mineral oil | liquid paraffin
    fr: huile minérale | huile de paraffine
    de: Mineralöl | Paraffinöl | Weißöl
    es: aceite mineral | parafina líquida
    it: olio minerale | olio di paraffina
    nl: minerale olie | paraffineolie
    pt: óleo mineral
    pl: olej mineralny | olej parafinowy
    short: A clear, highly refined petroleum oil that keeps sweets and raisins from sticking.
    more: The later letters after its number mark grades of thickness. It is not animal, but American gummies polished with it usually contain gelatine.

  - id: e905b
    name: Petroleum jelly
    origin: plant
    number: E905b
    en: petroleum jelly | petrolatum
    fr: vaseline | pétrolatum
    de: Vaseline
    es: vaselina | petrolato
    it: vaselina
    nl: vaseline
    pt: vaselina | petrolato
    pl: wazelina
    short: A soft mixture of mineral oils and waxes, used as a release agent.
    more: It is a jelly only in texture and holds no gelatine. Some countries allow it on bakery tins and as a fruit coating.

  - id: e906
    name: Benzoin gum
    origin: plant
    number: E906
    en: benzoin gum | gum benzoin | benzoin resin
    fr: benjoin | résine de benjoin
    de: Benzoeharz
    es: benjuí | goma benjuí
    it: benzoino
    nl: benzoëhars
    pt: benjoim
    pl: żywica benzoesowa
    short: A vanilla-scented resin tapped from styrax trees in South-East Asia.
    more: It has long been used to varnish chocolate figures. The resin is plant, though such varnishes can include shellac.

  - id: e907
    name: Hydrogenated poly-1-decene
    origin: plant
    number: E907
    en: hydrogenated poly-1-decene
    fr: poly-1-décène hydrogéné
    de: hydriertes Poly-1-decen
    es: poli-1-deceno hidrogenado
    it: poli-1-decene idrogenato
    nl: gehydrogeneerd poly-1-deceen
    pt: poli-1-deceno hidrogenado
    pl: uwodorniony poli-1-deken
    short: A colourless synthetic oil for glazing sweets and dried fruit.
    more: It is built up from ethylene as a purer substitute for mineral oil. No natural fat goes into it.

  - id: e908
    name: Rice bran wax
    origin: plant
    number: E908
    en: rice bran wax
    fr: cire de son de riz
    de: Reiskleiewachs
    es: cera de salvado de arroz
    it: cera di crusca di riso
    nl: rijstzemelenwas
    pt: cera de farelo de arroz
    pl: wosk z otrąb ryżowych
    short: A hard wax removed from rice bran oil during refining.
    more: It coats sweets and fruit much as carnauba does. It is a by-product of milling rice.

  - id: e909
    name: Spermaceti
    origin: animal
    kind: other
    number: E909
    all: spermaceti
    en: spermaceti wax
    fr: blanc de baleine
    de: Walrat
    es: espermaceti | esperma de ballena
    it: bianco di balena
    nl: walschot
    pt: espermacete
    pl: olbrot | spermacet
    short: A wax taken from the head of the sperm whale.
    more: It could be had only by killing the whale, and trade in it is now banned. Jojoba and synthetic cetyl esters have replaced it.

  - id: e912
    name: Montan acid esters
    origin: plant
    number: E912
    en: montan acid esters | montan wax
    fr: esters de l'acide montanique
    de: Montansäureester
    es: ésteres de ácido montánico
    it: esteri dell'acido montanico
    nl: esters van montaanzuur
    pt: ésteres do ácido montânico
    pl: estry kwasu montanowego
    short: A fossil plant wax extracted from brown coal.
    more: It was used to polish citrus peel until the EU withdrew it in 2014. It counts as mineral.

  - id: e914
    name: Oxidised polyethylene wax
    origin: plant
    number: E914
    en: oxidised polyethylene wax | oxidized polyethylene
    fr: cire de polyéthylène oxydée
    de: Polyethylenwachsoxidate
    es: cera de polietileno oxidada
    it: cera polietilenica ossidata
    nl: geoxideerde polyethyleenwas
    pt: cera de polietileno oxidada
    pl: utleniony wosk polietylenowy
    short: A synthetic wax that keeps citrus and other thick-skinned fruit from drying out.
    more: It is made from the same gas as polythene. Packers often mix it with shellac, so check for E904 on the same label.

  - id: e915
    name: Rosin esters
    origin: plant
    number: E915
    en: rosin | colophony | esters of colophony
    fr: colophane | esters de colophane
    de: Kolophonium | Kolophonester
    es: colofonia
    it: colofonia
    nl: colofonium
    pt: colofónia
    pl: kalafonia
    short: Pine resin and its derivatives, used in fruit coatings and chewing gum.
    more: Rosin is what remains when turpentine is distilled from the sap. It is a tree resin, unlike shellac, which it resembles.

  - id: e290
    name: Carbon dioxide
    origin: plant
    number: E290
    en: carbon dioxide | carbonic acid | CO2
    fr: dioxyde de carbone | gaz carbonique | anhydride carbonique | acide carbonique
    de: Kohlensäure | Kohlendioxid | Kohlenstoffdioxid | Quellkohlensäure | Gärungskohlensäure
    es: dióxido de carbono | anhídrido carbónico | gas carbónico
    it: anidride carbonica | biossido di carbonio | diossido di carbonio
    nl: koolzuur | koolzuurgas | kooldioxide | koolstofdioxide
    pt: dióxido de carbono | gás carbónico | anidrido carbónico
    pl: dwutlenek węgla | ditlenek węgla
    short: The gas that makes drinks fizzy.
    more: It is captured from fermentation, fertiliser works or natural springs, and purified. It also fills food packs to slow mould.

  - id: e941
    name: Nitrogen
    origin: plant
    number: E941
    en: nitrogen
    fr: azote
    de: Stickstoff
    es: nitrógeno
    it: azoto
    nl: stikstof
    pt: azoto | nitrogénio
    pl: azot
    short: The main gas of the air, used to push oxygen out of packets.
    more: It cushions crisps and gives canned stout and coffee a creamy head with no cream. It is distilled from liquefied air.

  - id: e942
    name: Nitrous oxide
    origin: plant
    number: E942
    en: nitrous oxide
    fr: protoxyde d'azote
    de: Distickstoffmonoxid | Lachgas | Distickstoffoxid
    es: óxido nitroso
    it: protossido di azoto | protossido d'azoto
    nl: distikstofoxide | distikstofmonoxide | lachgas
    pt: óxido nitroso
    pl: podtlenek azotu
    short: The propellant gas that whips cream as it leaves the can.
    more: It is made by heating ammonium nitrate. Dairy and plant spray creams use it alike, so judge by the cream.

  - id: e938
    name: Argon
    origin: plant
    number: E938
    en: argon
    fr: argon
    de: Argon
    es: argón
    it: argon
    nl: argon
    pt: árgon | argônio
    pl: argon
    short: An inert gas separated from air for packing delicate foods.
    more: Being heavy, it settles over wine or oil and shuts out oxygen. It is an element and reacts with nothing.

  - id: e939
    name: Helium
    origin: plant
    number: E939
    en: helium
    fr: hélium
    de: Helium
    es: helio
    it: elio
    nl: helium
    pt: hélio
    pl: hel
    short: A very light inert gas, occasionally used to test food packs for leaks.
    more: It is recovered from natural gas wells. It leaves nothing behind in the food.

  - id: e943a
    name: Butane
    origin: plant
    number: E943a
    otherNumbers: E943 | E943b
    en: butane | isobutane
    fr: butane | isobutane
    de: Butan | Isobutan
    es: butano | isobutano
    it: butano | isobutano
    nl: butaan | isobutaan
    pt: butano | isobutano
    pl: butan | izobutan
    short: A petroleum gas that drives oil out of cooking sprays.
    more: Isobutane, E943b, does the same job, and both evaporate at once. In butter-flavoured sprays it is the flavouring that may be dairy.

  - id: e944
    name: Propane
    origin: plant
    number: E944
    en: propane
    fr: propane
    de: Propan
    es: propano
    it: propano
    nl: propaan
    pt: propano
    pl: propan
    short: A fuel gas used as a propellant in pan and baking sprays.
    more: It is blended with butane to raise the pressure in the can. It comes from natural gas and oil refining.

  - id: e946
    name: Octafluorocyclobutane
    origin: plant
    number: E946
    otherNumbers: E940 | E945
    en: octafluorocyclobutane | chloropentafluoroethane | dichlorodifluoromethane
    fr: octafluorocyclobutane
    de: Octafluorcyclobutan
    es: octafluorociclobutano
    it: ottafluorociclobutano
    nl: octafluorcyclobutaan
    pt: octafluorociclobutano
    pl: oktafluorocyklobutan
    short: A synthetic fluorinated propellant for foamed and sprayed foods.
    more: It and the older gases numbered 940 and 945 are made from minerals and petroleum. They have been all but abandoned for their harm to the atmosphere.

  - id: e948
    name: Oxygen
    origin: plant
    number: E948
    en: oxygen
    fr: oxygène
    de: Sauerstoff
    es: oxígeno
    it: ossigeno
    nl: zuurstof
    pt: oxigénio
    pl: tlen
    short: A gas from the air, added to some packs and bottled waters.
    more: It lets cut salad keep breathing. Its best-known packaging use is keeping raw meat red.

  - id: e949
    name: Hydrogen
    origin: plant
    number: E949
    en: hydrogen
    fr: hydrogène
    de: Wasserstoff
    es: hidrógeno
    it: idrogeno
    nl: waterstof
    pt: hidrogénio
    pl: wodór
    short: The lightest gas, permitted for packaging and dissolved in some drinks.
    more: It is made from natural gas or by splitting water. Food factories mainly use it to harden oils.

  - id: e1520
    name: Propylene glycol
    origin: plant
    number: E1520
    otherNumbers: E490
    en: propylene glycol | propane-1,2-diol | monopropylene glycol
    fr: propylène glycol | propane-1,2-diol
    de: Propylenglycol | Propylenglykol | 1,2-Propandiol
    es: propilenglicol | propano-1,2-diol
    it: glicole propilenico | 1,2-propandiolo
    nl: propyleenglycol | propaan-1,2-diol
    pt: propilenoglicol
    pl: glikol propylenowy
    short: A syrupy synthetic liquid that carries flavours and colours and holds moisture.
    more: It is made mostly from petroleum, and partly from plant-oil glycerol. It keeps desiccated coconut and icing soft.

  - id: e1521
    name: Polyethylene glycol
    origin: plant
    number: E1521
    en: polyethylene glycol | macrogol
    fr: polyéthylène glycol | macrogol
    de: Polyethylenglycol | Polyethylenglykol | Macrogol
    es: polietilenglicol
    it: polietilenglicole | glicole polietilenico
    nl: polyethyleenglycol | macrogol
    pt: polietilenoglicol
    pl: glikol polietylenowy
    short: A water-soluble synthetic wax used in tablet coatings.
    more: It also helps effervescent tablets slip from the press. It is made from ethylene oxide and contains no fat.

  - id: e1505
    name: Triethyl citrate
    origin: plant
    number: E1505
    en: triethyl citrate
    fr: citrate de triéthyle
    de: Triethylcitrat
    es: citrato de trietilo
    it: citrato di trietile
    nl: triëthylcitraat
    pt: citrato de trietilo | citrato de trietila | citrato trietílico
    pl: cytrynian trietylu | cytrynian trietylowy
    short: A flavour solvent made from citric acid and alcohol.
    more: Both are fermented from plants. It is also a whipping aid for egg white, so see what it is listed with.

  - id: e1517
    name: Diacetin
    origin: either
    number: E1517
    otherNumbers: E1516
    sources: soya | rapeseed | palm | coconut | sunflower
    en: diacetin | glyceryl diacetate | glycerol diacetate | monoacetin
    fr: diacétine | diacétate de glycéryle
    de: Diacetin | Glycerindiacetat
    es: diacetina | diacetato de glicerilo
    it: diacetina | diacetato di glicerile
    nl: diacetine | glyceryldiacetaat
    pt: diacetina | diacetato de glicerilo
    pl: diacetyna | dioctan glicerolu
    short: A solvent for flavourings, made from glycerol and acetic acid.
    more: Its status follows that of the glycerol, which is usually vegetable and sometimes from tallow. The flavour supplier will know.

  - id: e1518
    name: Triacetin
    origin: either
    number: E1518
    sources: soya | rapeseed | palm | coconut | sunflower
    en: triacetin | glyceryl triacetate | glycerol triacetate
    fr: triacétine | triacétate de glycéryle
    de: Triacetin | Glycerintriacetat
    es: triacetina | triacetato de glicerilo
    it: triacetina | triacetato di glicerile
    nl: triacetine | glyceryltriacetaat
    pt: triacetina | triacetato de glicerilo
    pl: triacetyna | trioctan glicerolu
    short: An oily liquid from glycerol that carries flavours and softens chewing gum.
    more: The acetic part is synthetic, while the glycerol may be split from plant or animal fat. Ask for a vegetable grade.

  - id: e1519
    name: Benzyl alcohol
    origin: plant
    number: E1519
    en: benzyl alcohol
    fr: alcool benzylique
    de: Benzylalkohol
    es: alcohol bencílico
    it: alcol benzilico
    nl: benzylalcohol
    pt: álcool benzílico
    pl: alkohol benzylowy
    short: A faintly floral solvent for flavourings in liqueurs and sweets.
    more: Jasmine contains it, but the additive is made from toluene. It is not the intoxicating kind of alcohol.

  - id: e1503
    name: Castor oil
    origin: plant
    number: E1503
    en: castor oil
    fr: huile de ricin
    de: Rizinusöl
    es: aceite de ricino
    it: olio di ricino
    nl: ricinusolie | wonderolie
    pt: óleo de rícino
    pl: olej rycynowy
    short: A thick oil pressed from castor beans, used to stop hard sweets sticking.
    more: It is a seed oil. It is unrelated to castoreum, the flavouring from beavers.
