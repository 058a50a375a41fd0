category: form
entries:
  - id: flour
    name: Flour
    origin: plant
    en: flour | wholemeal | meal | atta
    fr: farine
    de: Mehl | Schrot
    es: harina
    it: farina | sfarinato
    nl: bloem | meel
    pt: farinha
    pl: mąka | mąki | mąkę | mąką | mączka
    short: Finely milled grain, pulses or nuts, and wheat unless the label names another.
    more: Milling adds nothing from an animal. The iron, calcium and B vitamins in fortified flour are mineral or synthetic.
  - id: starch
    name: Starch
    origin: plant
    en: starch | food starch
    fr: amidon | fécule
    de: Stärke | Speisestärke
    es: almidón | fécula
    it: amido | fecola
    nl: zetmeel
    pt: amido | fécula
    pl: skrobia | skrobi
    short: The carbohydrate that plants store, washed out of maize, wheat, potato or cassava.
    more: It thickens sauces and binds doughs. Animals do not make starch, so it is always of plant origin.
  - id: oil
    name: Oil
    origin: either
    sources: any
    en: oil | frying oil
    fr: huile
    de: Öl | Öle | Ölen
    es: aceite
    it: olio | oli | olii
    nl: olie | oliën | spijsolie
    pt: óleo | óleos
    pl: olej | olejek | olejki
    short: A fat that is liquid at room temperature, pressed from seeds and fruit or rendered from fish.
    more: Nearly all food oil comes from plants, but the bare word does not rule out fish oil or butter oil. It turns green once the label names a plant or says vegetable.
  - id: fibre
    name: Fibre
    origin: plant
    en: fibre | fiber | dietary fibre | dietary fiber
    fr: fibre | fibres alimentaires
    de: Faser | Ballaststoff | Nahrungsfaser
    es: fibra | fibra alimentaria | fibra dietética
    it: fibra | fibra alimentare
    nl: vezel | voedingsvezel
    pt: fibra | fibra alimentar
    pl: błonnik | włókno
    short: The indigestible part of plants, such as oat hulls, citrus pulp or chicory root.
    more: It is added for bulk, to hold water or to raise the fibre figure. Food fibre comes from plant cell walls and roots.
  - id: juice
    name: Juice
    origin: plant
    en: juice
    fr: jus
    de: Saft | Säfte | Direktsaft
    es: zumo | jugo
    it: succo | succhi
    nl: sap | sappen
    pt: sumo | suco
    pl: sok | soku | soki | soków | sokiem
    short: Liquid pressed from fruit or vegetables.
    more: The juices of meat or shellfish are normally listed with the name of the animal, which turns the item red.
  - id: extract
    name: Extract
    origin: either
    sources: any
    en: extract | extractive | oleoresin | infusion | distillate | essential oil
    fr: extrait | oléorésine | infusion | distillat | huile essentielle
    de: Extrakt | Auszug | Auszüge | Aufguss | Destillat | ätherisches Öl
    es: extracto | oleorresina | infusión | destilado | aceite esencial
    it: estratto | oleoresina | infuso | infusione | distillato | olio essenziale | oli essenziali
    nl: extract | oleohars | infusie | aftreksel | distillaat | etherische olie
    pt: extrato | extracto | oleorresina | infusão | destilado | óleo essencial
    pl: ekstrakt | wyciąg | napar | destylat | olejek eteryczny
    short: The soluble part of a food, drawn out with water, alcohol or oil and concentrated.
    more: Extracts are made from herbs, malt and yeast, but also from meat and shellfish. The word beside it decides the colour.
  - id: syrup
    name: Syrup
    origin: plant
    en: syrup
    fr: sirop
    de: Sirup | Dicksaft
    es: jarabe | sirope | almíbar
    it: sciroppo
    nl: siroop | stroop | siropen | diksap
    pt: xarope | calda
    pl: syrop
    short: A thick solution of sugars, made from cane, beet, starch or plant sap.
    more: It sweetens and keeps food moist. Honey has to be declared by its own name, so it does not hide behind this word.
  - id: seed
    name: Seeds
    origin: plant
    en: seed | kernel | grain | wholegrain | germ | bran | sprout | seed butter | oilseed
    fr: graine | grain | pépin | germe | son | pousse
    de: Samen | Saat | Kern | Korn | Körner | Vollkorn | Keim | Keimling | Kleie | Sprossen | Ölsaaten | Ölsamen
    es: semilla | grano | pepita | pipa | germen | salvado | brote
    it: seme | semi | chicco | chicchi | germe | crusca | germoglio | semi oleosi
    nl: zaad | zaden | pit | pitten | korrel | kiem | zemelen | scheuten
    pt: semente | grão | grãos | gérmen | germe | farelo | rebento | broto | sêmea
    pl: nasiona | ziarno | ziaren | pestka | pestek | zarodki | otręby | kiełki
    short: The seeds or grains of a plant, whole, sprouted or parted into bran and germ.
    more: Sunflower, pumpkin, flax and sesame are the usual ones in a mix. They are harvested and cleaned with nothing animal added.
  - id: by-product
    name: By-products
    origin: either
    en: by-product
    fr: sous-produit | coproduit
    de: Nebenerzeugnis | Nebenerzeugnisse | Nebenprodukt
    es: subproducto
    it: sottoprodotto
    nl: bijproduct
    pt: subproduto
    pl: produkty uboczne | produktów ubocznych
    short: What is left over when a crop or a carcass is processed for something else.
    more: The word is common on pet food, where it can mean bran and beet pulp or offal and bone. Only a stated source tells which.
  - id: flesh
    name: Flesh or skin
    origin: either
    vegetarian: unsure
    sources: any
    en: flesh | skin | shell
    fr: chair | peau | croûte | coque
    de: Haut | Häute | Kruste
    es: piel | corteza | hueso
    it: pelle | crosta | guscio
    nl: vel | korst
    pt: pele | crosta
    pl: skóra | skórki
    short: The soft or outer part of a food, which may be a fruit, a nut or an animal.
    more: Beside the name of a plant it is that plant. Alone it may be poultry skin, cheese rind or the flesh of a fish.
  - id: describing-word
    name: Word that needs a food beside it
    origin: either
    vegetarian: unsure
    sources: any
    en: romano | marrow | whites | marron
    fr: julienne | vive | romano | sabre | tartare | tourteau
    de: Wild | Gehacktes | Romano | Herz | Granat
    es: magro | rosada | dorado | lisa | oreja | rabo | tinta | prieta | rubio
    it: affettati | affettato | spianata | cuore | coda | dado | passera
    nl: préparé | wild | hart
    pt: tender | calabresa | dourado | coração | orelha | rabo | tinta
    pl: dzik | serca | mielone
    short: This word describes the food beside it, but alone it names a meat, a fish or a cheese.
    more: Spanish magro means lean, and also lean pork. Italian affettati means sliced, and also cold cuts. With no food beside it, the animal sense is the likelier.
  - id: with-skin
    name: Skin, shell or stone left on
    origin: plant
    en: with skin | skin on | in shell | with shell | with pits | with stone
    fr: avec peau | avec la peau | en coque | avec coque | avec noyau
    de: mit Haut | mit Stein
    es: con piel | con hueso | con cáscara
    it: con pelle | con guscio | in guscio | con nocciolo
    nl: met vel | met vlies | met pit
    pt: com pele | com caroço | com casca
    pl: ze skórą | ze skórką | w łupinie | z pestką
    short: The food beside this phrase has not been peeled, shelled or stoned.
    more: It adds nothing of its own, so the food that it describes decides the colour.
