category: crop
entries:
  - id: cocoa
    name: Cocoa
    origin: plant
    all: Theobroma cacao
    en: cocoa | cacao | cocoa bean | cocoa nibs | cacao nibs | cocoa solids | cacao solids | cocoa processed with alkali
    fr: cacao | fève de cacao | grué | grué de cacao | cacaoté
    de: Kakao | Kakaobohne | Kakaonibs | Magerkakao | Cacao
    es: cacao | cocoa | haba de cacao
    it: cacao | fave di cacao
    nl: cacao | cacaoboon | cacaobonen | cacaonibs
    pt: cacau | mel de cacau
    pl: kakao | kakaowy | kakaowiec | kakaowca | masa kakaowa | pasta kakaowa
    short: The fermented, roasted seed of a tropical tree, and the base of chocolate.
    more: Cocoa powder is what remains when most of the fat has been pressed out, and holds no milk.
  - id: cocoa-mass
    name: Cocoa mass
    origin: plant
    en: cocoa mass | cocoa liquor | cocoa paste | cacao mass | cacao liquor | cacao paste | chocolate liquor | unsweetened chocolate
    fr: pâte de cacao | masse de cacao | liqueur de cacao | pâte et beurre de cacao
    de: Kakaomasse
    es: pasta de cacao | masa de cacao | licor de cacao
    it: pasta di cacao | massa di cacao | pasta cacao
    nl: cacaomassa | cacaopasta
    pt: pasta de cacau | massa de cacau | licor de cacau | liquor de cacau
    pl: miazga kakaowa | miazgi kakaowej
    short: Roasted cocoa beans ground to a smooth paste.
    more: It is also called cocoa liquor because it flows when warm, though it holds no alcohol.
  - id: cocoa-butter
    name: Cocoa butter
    origin: plant
    en: cocoa butter | cacao butter | cocoa fat
    fr: beurre de cacao
    de: Kakaobutter | Cacaobutter | Kakaofett
    es: manteca de cacao | mantequilla de cacao | grasa de cacao | manteca de cocoa
    it: burro di cacao | burro cacao
    nl: cacaoboter | cacaovet
    pt: manteiga de cacau | gordura de cacau
    pl: masło kakaowe | masła kakaowego | tłuszcz kakaowy | tłuszczu kakaowego
    short: The pale fat pressed from cocoa beans, which is not a dairy product.
    more: It melts just below body temperature, which is why chocolate snaps and then melts in the mouth.
  - id: carob
    name: Carob
    origin: plant
    all: Ceratonia siliqua
    en: carob | locust bean | St John's bread
    fr: caroube | caroubier
    de: Johannisbrot | Carob
    es: algarroba | algarrobo | garrofa | algarrobina
    it: carruba | carrube | carrubo
    nl: johannesbrood | carobe | carob
    pt: alfarroba
    pl: karob | karobowy | chleb świętojański | chleba świętojańskiego
    short: The sweet brown pod of a Mediterranean tree.
    more: Roasted and ground, it serves as a caffeine-free stand-in for cocoa.
  - id: coffee
    name: Coffee
    origin: plant
    all: arabica | robusta | Coffea arabica | espresso
    en: coffee | coffee bean | cold brew | mocha coffee
    fr: café | cafés | expresso
    de: Kaffee | Kaffeebohne | Bohnenkaffee | Röstkaffee
    es: café | cafés
    it: caffè
    nl: koffie | koffieboon | koffiebonen | oploskoffie
    pt: café | cafés
    pl: kawa | kawy | kawę | kawą | kawowy
    short: The roasted seed of a tropical shrub's berry.
    more: Instant coffee is the same brew dried by spraying or freezing.
  - id: cascara
    name: Coffee cherry
    origin: plant
    en: coffee cherry | coffee fruit | cascara
    fr: cerise de café
    de: Kaffeekirsche
    es: cereza de café
    it: ciliegia di caffè
    nl: koffiebes
    pt: cereja de café
    pl: owoc kawowca
    short: The dried fruit that surrounds the coffee bean.
    more: It brews into a mild, raisin-like drink with a little caffeine.
  - id: tea
    name: Tea
    origin: plant
    all: Camellia sinensis | oolong | Darjeeling | Assam | Earl Grey | pu-erh | lapsang souchong | pekoe
    en: tea | teas | black tea | white tea
    fr: thé | thés | thé noir | thé blanc | théier
    de: Tee | Tees | Schwarztee | Weißtee
    es: té | tés | té negro
    it: tè | thè | tè nero
    nl: thee | zwarte thee
    pt: chá | chás | chá preto
    pl: herbata | herbaciany | herbatka
    short: The dried leaves of an Asian camellia.
    more: Black, oolong and white teas come from the same plant and differ in how far the leaf is left to oxidise.
  - id: green-tea
    name: Green tea
    origin: plant
    all: sencha | bancha | gunpowder | hojicha | genmaicha | gyokuro | kukicha | tencha
    en: green tea
    fr: thé vert
    de: Grüntee | grüner Tee
    es: té verde
    it: tè verde
    nl: groene thee
    pt: chá verde
    pl: zielona herbata | zielonej herbaty | herbata zielona
    short: Tea leaves that are heated soon after picking so that they stay green.
    more: Japanese makers steam the leaf, while Chinese makers mostly fire it in a pan.
  - id: matcha
    name: Matcha
    origin: plant
    all: matcha
    short: Shade-grown green tea milled to a fine powder.
    more: The whole leaf is consumed, so it colours and flavours food strongly.
  - id: rooibos
    name: Rooibos
    origin: plant
    all: rooibos | Aspalathus linearis
    en: redbush
    fr: thé rouge
    de: Rotbusch | Roibusch
    short: A South African shrub whose needle-like leaves make a red infusion.
    more: It has no caffeine and little tannin, so it does not turn bitter with long steeping.
  - id: honeybush
    name: Honeybush
    origin: plant
    all: honeybush | Cyclopia
    en: honey bush
    fr: buisson de miel
    de: Honigbusch
    es: arbusto de miel
    it: cespuglio del miele
    nl: honingbos | honingstruik
    pt: arbusto de mel
    pl: miodokrzew
    short: A South African shrub brewed as a caffeine-free tea.
    more: It is named after the scent of its flowers and contains no honey.
  - id: yerba-mate
    name: Yerba maté
    origin: plant
    all: yerba mate | Ilex paraguariensis
    en: maté
    fr: maté
    de: Mate
    es: mate | yerba
    it: mate | erba mate
    nl: maté
    pt: erva-mate | mate | chimarrão
    pl: mate | ostrokrzew paragwajski
    short: The leaves of a South American holly, brewed for their caffeine.
    more: In Argentina and Uruguay it is sipped from a gourd through a metal straw.
  - id: guayusa
    name: Guayusa
    origin: plant
    all: guayusa
    short: A caffeine-rich holly leaf from the Ecuadorian Amazon.
    more: It brews smoother than its relative maté and appears in energy drinks.
  - id: guarana
    name: Guaraná
    origin: plant
    all: guaraná | Paullinia cupana
    pl: guarany
    short: The seed of an Amazonian climber, richer in caffeine than coffee beans.
    more: It flavours Brazil's best-known soft drink and many energy drinks.
  - id: kola-nut
    name: Kola nut
    origin: plant
    all: Cola nitida | Cola acuminata
    en: kola | kola nut | cola nut
    fr: kola | noix de kola | noix de cola
    de: Kolanuss | Colanuss
    es: nuez de cola | nuez de kola
    it: noce di cola
    nl: kolanoot | colanoot
    pt: noz de cola
    pl: orzeszki kola | orzech kola
    short: The bitter, caffeine-bearing seed of a West African tree.
    more: It gave cola drinks their name, though few of them use it now.
  - id: chicory
    name: Chicory
    origin: plant
    all: Cichorium intybus
    en: chicory | witloof | Belgian endive
    fr: chicorée | chicon
    de: Zichorie | Chicorée | Wegwarte
    es: achicoria
    it: cicoria | puntarelle | catalogna
    nl: cichorei | witlof | witloof | chicorei
    pt: chicória | almeirão
    pl: cykoria | cykorii
    short: A blue-flowered plant grown for its bitter leaves and its thick root.
    more: The root is roasted as a coffee substitute and is the main source of inulin fibre.
  - id: hop
    name: Hops
    origin: plant
    all: Humulus lupulus
    en: hop | hops
    fr: houblon
    de: Hopfen
    es: lúpulo
    it: luppolo
    nl: hop | hoppe | hopbellen
    pt: lúpulo
    pl: chmiel | chmielu | chmielowy | szyszki chmielu
    short: The papery green cones of a climbing plant.
    more: Their resins make beer bitter and help it to keep.
