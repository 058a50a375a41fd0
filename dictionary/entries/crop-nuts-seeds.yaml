category: crop
entries:
  - id: nut
    name: Nuts
    origin: plant
    en: nut | nuts | tree nut | tree nuts | nutmeat | nut meats | charoli | chironji
    fr: fruits à coque | fruit à coque | fruits à coques | fruits à écale | oléagineux
    de: Nuss | Nüsse | Nüssen | Schalenfrüchte | Schalenfrucht | Schalenobst
    es: frutos secos | fruto seco | frutos de cáscara | frutos con cáscara
    it: frutta a guscio | frutta con guscio | frutta secca
    nl: noot | noten | nootjes | schaalvruchten | boomnoten | notenpasta | noten gehakt
    pt: frutos de casca rija | frutos secos | oleaginosas
    pl: orzech | orzechy | orzechów | orzechowy | orzeszki | bakalie
    short: The oily, hard-shelled seeds of trees such as almond, hazel and walnut.
    more: They are a major allergen, so labels go on to say which kinds are used.
  - id: peanut
    name: Peanut
    origin: plant
    all: Arachis hypogaea
    en: peanut | groundnut | monkey nut | moongphali | arachis
    fr: cacahuète | cacahouète | arachide
    de: Erdnuss | Erdnüsse
    es: cacahuete | cacahuate | maní | maníes
    it: arachide | noccioline | nocciolina americana
    nl: pinda | pinda's | aardnoot | aardnoten | arachide | apennootjes | pinda's gehakt
    pt: amendoim | amendoins
    pl: orzeszki ziemne | orzeszków ziemnych | orzechy ziemne | orzechów ziemnych | orzechy arachidowe | orzeszki arachidowe | orzeszków arachidowych | arachidowy | arachidy | fistaszki
    short: A legume whose pods ripen under the ground.
    more: It is closer to peas than to tree nuts, and labels declare it as a separate allergen.
  - id: peanut-butter
    name: Peanut butter
    origin: plant
    en: peanut butter | groundnut butter
    fr: beurre de cacahuète | beurre de cacahouète | beurre d'arachide | beurre de cacahuètes
    de: Erdnussbutter | Erdnussmus
    es: mantequilla de cacahuete | mantequilla de maní | manteca de maní | manteca de cacahuete | crema de cacahuete | crema de cacahuate | mantequilla de cacahuate | crema de maní
    it: burro di arachidi | burro d'arachidi | burro di noccioline | crema di arachidi
    nl: pindakaas | pindaboter | pindapasta
    pt: manteiga de amendoim | pasta de amendoim
    pl: masło orzechowe | masła orzechowego | masło arachidowe | masło z orzeszków ziemnych | masło z orzechów ziemnych | pasta arachidowa
    short: Roasted peanuts ground to a paste.
    more: The name describes how it spreads, for its fat is the peanut's own oil and not dairy butter.
  - id: almond
    name: Almond
    origin: plant
    all: Prunus dulcis | Prunus amygdalus | Marcona
    en: almond | badam | nonpareil almond
    fr: amande
    de: Mandel | Mandeln
    es: almendra | almendra fileteada | filetes de almendra
    it: mandorla | mandorle a filetti | filetti di mandorle
    nl: amandel | amandelpasta | amandelen gehakt | amandel gehakt | amandelen grof gehakt | amandelen fijn gehakt
    pt: amêndoa | amêndoa em filetes
    pl: migdał | migdałowy | pasta migdałowa
    short: The kernel of a tree closely related to the peach.
    more: It is ground for marzipan and blended with water to make almond drink.
  - id: cashew
    name: Cashew
    origin: plant
    all: Anacardium occidentale
    en: cashew | cashewnut | kaju
    fr: cajou | noix de cajou | anacarde
    de: Cashew | Cashewnuss | Cashewnüsse | Kaschunuss | Kaschunüsse | Kaschu
    es: anacardo | marañón | nuez de la India | castaña de cajú | cajú | merey
    it: anacardo | anacardi | noci di acagiù
    nl: cashew | cashewnoot | cashewnoten | cashewnoten gehakt
    pt: caju | cajus | castanha de caju | carne de caju
    pl: nerkowiec | nerkowce | nerkowca | nerkowców | orzechy nerkowca | orzechów nerkowca
    short: A curved nut that hangs below the fruit of a tropical tree.
    more: Soaked and blended it turns very smooth, so it is the base of many plant cheeses.
  - id: hazelnut
    name: Hazelnut
    origin: plant
    all: Corylus avellana
    en: hazelnut | hazel | filbert | cobnut | hazelnut mass
    fr: noisette | aveline
    de: Haselnuss | Haselnüsse
    es: avellana
    it: nocciola | nocciole
    nl: hazelnoot | hazelnoten | hazelnoten gehakt | hazelnoot gehakt
    pt: avelã
    pl: orzech laskowy | orzechy laskowe | orzechów laskowych | orzecha laskowego | laskowy | leszczyna
    short: The round nut of the hazel bush.
    more: Most of the crop grows on Turkey's Black Sea coast and goes into pralines and spreads.
  - id: walnut
    name: Walnut
    origin: plant
    all: Juglans regia
    en: walnut | akhrot | walnut meat
    fr: noix | cerneau | cerneaux | cerneaux de noix | noix de Grenoble | noix du Dauphiné | noix du Périgord
    de: Walnuss | Walnüsse | Baumnuss | Baumnüsse
    es: nuez | nueces | nogal | nuez de Castilla
    it: noce | noci | gheriglio | gherigli
    nl: walnoot | walnoten | okkernoot | okkernoten | walnoten gehakt
    pt: noz | nozes | nogueira
    pl: orzech włoski | orzechy włoskie | orzechów włoskich | orzecha włoskiego
    short: A wrinkled, two-lobed nut with a slightly bitter skin.
    more: It has more omega-3 fat than any other common nut, which is also why it goes rancid quickly.
  - id: macadamia
    name: Macadamia
    origin: plant
    all: macadamia
    en: Queensland nut
    fr: noix de macadamia | noix du Queensland
    de: Macadamianuss | Macadamianüsse | Queenslandnüsse | Makadamia
    es: nuez de macadamia | nueces de macadamia
    it: noce di macadamia | noci di macadamia | noci del Queensland
    nl: macadamianoot | macadamianoten
    pt: noz de macadâmia | nozes de macadâmia
    pl: makadamia | orzechy makadamia | orzechów makadamia
    short: A round, rich nut native to Australia.
    more: About three quarters of it is oil, inside one of the hardest of all nut shells.
  - id: pistachio
    name: Pistachio
    origin: plant
    all: Pistacia vera
    en: pistachio | pista
    fr: pistache
    de: Pistazie
    es: pistacho | pistache | alfóncigo
    it: pistacchio | pistacchi
    nl: pistache | pistachenoot | pistachenoten | pistachenoten gehakt | pistaches gehakt
    pt: pistácio | pistache | pistacho
    pl: pistacja | pistacji | pistacjowy | orzechy pistacjowe
    short: A green nut whose shell splits open as it ripens.
    more: The colour is chlorophyll, and is deepest in nuts that are picked early.
  - id: pecan
    name: Pecan
    origin: plant
    all: pecan | Carya illinoinensis
    en: pecan meat
    fr: noix de pécan | pacane
    de: Pekannuss | Pekannüsse | Pecannuss | Pecannüsse | Pekan
    es: pacana | pecana | nuez pecana | nueces pecanas | nuez pecán
    it: noce pecan | noci pecan | noci di pecan
    nl: pecannoot | pecannoten | pecannoten gehakt
    pt: noz-pecã | nozes-pecã | pecã
    pl: pekan | orzechy pekan | orzechów pekan
    short: The nut of a North American hickory tree.
    more: It looks like a slim walnut but is sweeter and softer.
  - id: brazil-nut
    name: Brazil nut
    origin: plant
    all: Bertholletia excelsa
    en: Brazil nut | Brazil nuts | Brazils
    fr: noix du Brésil | noix d'Amazonie
    de: Paranuss | Paranüsse
    es: nuez de Brasil | nueces de Brasil | nuez del Brasil | nueces del Brasil | coquito de Brasil | castaña de Pará
    it: noce del Brasile | noci del Brasile | noci brasiliane
    nl: paranoot | paranoten
    pt: castanha-do-pará | castanha-do-brasil
    pl: orzech brazylijski | orzechy brazylijskie | orzechów brazylijskich
    short: The large seed of a towering Amazon tree.
    more: It is gathered from wild forest and is exceptionally rich in selenium.
  - id: pine-nut
    name: Pine nut
    origin: plant
    all: Pinus pinea
    en: pine nut | pine nuts | pine kernel | pignoli | chilgoza
    fr: pignon | pignon de pin
    de: Pinienkern | Pinie | Zedernuss | Zedernüsse
    es: piñón | piñones
    it: pinolo | pinoli
    nl: pijnboompit | pijnboompitten
    pt: pinhão | pinhões
    pl: orzeszki piniowe | orzeszków piniowych | orzechy piniowe | piniowy | pinii
    short: The soft, ivory seed from the cones of certain pines.
    more: The cones take up to three years to ripen, which helps to explain the price.
  - id: chestnut
    name: Chestnut
    origin: plant
    all: Castanea sativa
    en: chestnut | sweet chestnut
    fr: châtaigne | marron | châtaignier | marron glacé | marrons glacés
    de: Kastanie | Esskastanie | Edelkastanie | Marone | Maroni
    es: castaña
    it: castagna | castagne | marroni
    nl: kastanje | tamme kastanje
    pt: castanha
    pl: kasztan | kasztanowy | kasztan jadalny
    short: A starchy, sweet nut in a glossy brown shell.
    more: Unlike other nuts it has very little fat, and can be milled into flour.
  - id: tiger-nut
    name: Tiger nut
    origin: plant
    all: Cyperus esculentus | chufa
    en: tiger nut | tiger nuts | earth almond
    fr: souchet | noix tigrée
    de: Erdmandel | Tigernuss | Tigernüsse
    es: chufas
    it: zigolo dolce | cipero
    nl: aardamandel | tijgernoot | tijgernoten
    pt: junça
    pl: migdał ziemny | orzechy tygrysie | cibora jadalna
    short: The small, sweet tuber of a sedge, and not a true nut.
    more: In Valencia it is soaked and pressed to make horchata.
  - id: candlenut
    name: Candlenut
    origin: plant
    all: kemiri
    en: candlenut | kukui
    fr: noix de bancoul
    de: Kemirinuss | Lichtnuss
    es: nuez de kukui
    it: noce di kukui
    nl: kemirinoot | kemirinoten
    pt: noz de kukui
    pl: tung molukański
    short: A waxy South East Asian nut that must be cooked before eating.
    more: Ground up, it thickens Indonesian and Malaysian spice pastes.
  - id: baru-nut
    name: Baru nut
    origin: plant
    all: baru
    en: baruka
    fr: noix de baru
    de: Barunuss
    pt: castanha de baru
    short: The seed of a tree from Brazil's Cerrado savannah.
    more: It is a legume, and tastes between a peanut and a cashew when roasted.
  - id: pili-nut
    name: Pili nut
    origin: plant
    en: pili nut | pili nuts
    fr: noix de pili
    de: Pilinuss | Pilinüsse
    es: nuez de pili
    it: noce di pili
    nl: pilinoot
    pt: noz de pili
    pl: orzechy pili
    short: A teardrop-shaped nut from the Philippines.
    more: It is so high in oil that it almost melts when chewed.
  - id: acorn
    name: Acorn
    origin: plant
    en: acorn
    fr: gland de chêne
    de: Eichel
    es: bellota
    it: ghianda
    nl: eikel
    pt: bolota
    pl: żołądź | żołędzie | żołędziowy
    short: The nut of the oak tree.
    more: Once its tannins are leached out it is ground for flour, Korean jelly or a coffee substitute.
  - id: apricot-kernel
    name: Apricot kernel
    origin: plant
    en: apricot kernel
    fr: amande d'abricot | noyau d'abricot
    de: Aprikosenkern | Marillenkern
    es: hueso de albaricoque | almendra de albaricoque
    it: armellina | armelline | mandorle di albicocca
    nl: abrikozenpit | abrikozenpitten
    pt: amêndoa de damasco | caroço de alperce
    pl: pestki moreli | pestek moreli | jądra pestek moreli
    short: The almond-like seed inside an apricot stone.
    more: It gives amaretti biscuits their bitter almond taste.
  - id: sesame
    name: Sesame
    origin: plant
    all: Sesamum indicum
    en: sesame | til | gingelly | benne
    fr: sésame
    de: Sesam
    es: sésamo | ajonjolí
    it: sesamo
    nl: sesam
    pt: sésamo | gergelim
    pl: sezam | sezamowy
    short: A tiny oily seed, among the oldest of all oil crops.
    more: Toasting brings out its flavour, and it must be declared as an allergen in many countries.
  - id: tahini
    name: Tahini
    origin: plant
    all: tahini | tahina | tahin
    en: sesame butter
    fr: tahiné | crème de sésame | beurre de sésame
    de: Sesammus
    es: pasta de sésamo | pasta de semillas de sésamo | crema de sésamo
    it: crema di sesamo
    nl: sesampasta
    pt: tahine
    pl: pasta sezamowa | pasty sezamowej
    short: Sesame seeds ground to a pourable paste.
    more: It gives hummus and halva their richness, with no dairy involved.
  - id: flax
    name: Flax
    origin: plant
    all: Linum usitatissimum
    en: flax | flaxseed | linseed | flaxmeal | alsi
    fr: lin
    de: Lein | Leinsamen | Leinsaat | Leinöl | Goldleinsamen | Flachs
    es: lino | linaza | linaza dorada
    it: lino
    nl: lijnzaad | vlas | vlaszaad | lijnolie
    pt: linhaça | linho | linhaça dourada
    pl: len | lnu | lniany | siemię lniane | siemienia lnianego | siemię
    short: The glossy seed of the plant that linen is made from.
    more: Ground and mixed with water it forms a gel, which bakers use in place of egg.
  - id: chia
    name: Chia
    origin: plant
    all: chia | Salvia hispanica
    pl: szałwia hiszpańska | szałwii hiszpańskiej
    short: The speckled seed of a Mexican sage.
    more: It soaks up many times its weight in liquid and sets into a pudding.
  - id: hemp
    name: Hemp
    origin: plant
    all: Cannabis sativa
    en: hemp | hempseed | hemp hearts | hemp seed hearts
    fr: chanvre | chènevis
    de: Hanf | Hanfherzen
    es: cáñamo
    it: canapa
    nl: hennep
    pt: cânhamo
    pl: konopie | konopi | konopny
    short: The nutty seed of cannabis varieties that are grown for fibre and food.
    more: It is rich in protein and has no intoxicating effect.
  - id: poppy
    name: Poppy seed
    origin: plant
    all: Papaver somniferum
    en: poppy | poppyseed | khus khus
    fr: pavot | œillette | coquelicot | pavot bleu
    de: Mohn | Blaumohn | Graumohn
    es: amapola | adormidera
    it: papavero
    nl: maanzaad | papaver | klaproos
    pt: papoila | papoula
    pl: mak | maku | makiem | makowy
    short: The tiny blue-grey or white seed of the poppy.
    more: It is scattered on bread, and ground into sweet fillings in central Europe.
  - id: pumpkin-seed
    name: Pumpkin seed
    origin: plant
    en: pumpkin seed | pepita | pepitas | pumpkin seed butter
    fr: graines de courge | pépins de courge | graines de citrouille
    de: Kürbiskern
    es: pipas de calabaza | semillas de calabaza
    it: semi di zucca
    nl: pompoenpit | pompoenpitten
    pt: sementes de abóbora | pevides
    pl: pestki dyni | pestek dyni
    short: The flat green seed of a pumpkin.
    more: In Styria a variety without hulls is roasted and pressed for a dark salad oil.
  - id: psyllium
    name: Psyllium
    origin: plant
    all: psyllium | Plantago ovata | Plantago psyllium
    en: ispaghula | isabgol | psyllium husk
    fr: ispaghul
    de: Flohsamen | Flohsamenschalen
    es: psilio | zaragatona
    it: psillio
    nl: vlozaad | vlozaadvezels
    pt: psílio
    pl: babka płesznik | babki płesznik | babka jajowata | babki jajowatej
    short: The seed husk of a plantain herb grown mainly in India.
    more: It swells into a gel that holds gluten-free bread together.
  - id: lotus
    name: Lotus
    origin: plant
    all: Nelumbo nucifera
    en: lotus | makhana | fox nut | fox nuts
    fr: lotus
    de: Lotus | Lotos
    es: loto
    it: loto
    nl: lotus
    pt: lótus
    pl: lotos
    short: A water plant with edible seeds and a crisp, holed root.
    more: The seeds are cooked down to the sweet paste inside mooncakes.
  - id: egusi
    name: Egusi
    origin: plant
    all: egusi
    en: melon seed | magaz
    fr: graines de melon
    de: Melonenkerne
    es: semillas de melón
    it: semi di melone
    nl: meloenpitten
    pt: sementes de melão
    pl: pestki melona
    short: The hulled seeds of melons and gourds.
    more: Ground up, they thicken West African soups and north Indian sauces.
  - id: wattleseed
    name: Wattleseed
    origin: plant
    all: wattleseed
    fr: graines d'acacia
    de: Akaziensamen
    es: semillas de acacia
    it: semi di acacia
    nl: acaciazaad
    pt: sementes de acácia
    pl: nasiona akacji
    short: The roasted seed of Australian acacia trees.
    more: An Aboriginal food of long standing, it tastes of coffee and hazelnut.
