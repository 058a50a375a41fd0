category: substance
entries:
  - id: e202
    name: Potassium sorbate
    origin: plant
    number: E202
    en: potassium sorbate | sorbate
    fr: sorbate de potassium | sorbate
    de: Kaliumsorbat | Sorbat
    es: sorbato de potasio | sorbato potásico | sorbato
    it: sorbato di potassio | potassio sorbato | sorbato
    nl: kaliumsorbaat | sorbaat
    pt: sorbato de potássio | sorbato
    pl: sorbinian potasu | sorbinian
    short: A synthetic preservative that stops mould and yeast from growing.
    more: It dissolves easily, so it is the usual choice for dips, soft drinks and moist dried fruit. It is made from petrochemical sorbic acid and potash.

  - id: e200
    name: Sorbic acid
    origin: plant
    number: E200
    en: sorbic acid
    fr: acide sorbique
    de: Sorbinsäure
    es: ácido sórbico
    it: acido sorbico
    nl: sorbinezuur
    pt: ácido sórbico
    pl: kwas sorbowy | kwas sorbinowy
    short: A mould inhibitor first found in rowan berries and now synthesised.
    more: It keeps cakes, wraps and spreads fresh with almost no taste. No animal material is used to produce it.

  - id: e201
    name: Sodium sorbate
    origin: plant
    number: E201
    en: sodium sorbate
    fr: sorbate de sodium
    de: Natriumsorbat
    es: sorbato de sodio | sorbato sódico
    it: sorbato di sodio
    nl: natriumsorbaat
    pt: sorbato de sódio
    pl: sorbinian sodu
    short: The sodium salt of sorbic acid, a synthetic mould inhibitor.
    more: It spoils quickly in air, so the potassium salt has displaced it. Both are made without animal ingredients.

  - id: e203
    name: Calcium sorbate
    origin: plant
    number: E203
    en: calcium sorbate
    fr: sorbate de calcium
    de: Calciumsorbat
    es: sorbato de calcio | sorbato cálcico
    it: sorbato di calcio
    nl: calciumsorbaat
    pt: sorbato de cálcio
    pl: sorbinian wapnia
    short: A poorly soluble synthetic preservative for surfaces and wrappers.
    more: The EU dropped it in 2018 for want of safety data. Its calcium is from lime, though it was often used on cheese.

  - id: e210
    name: Benzoic acid
    origin: plant
    number: E210
    en: benzoic acid
    fr: acide benzoïque
    de: Benzoesäure
    es: ácido benzoico
    it: acido benzoico
    nl: benzoëzuur
    pt: ácido benzoico
    pl: kwas benzoesowy
    short: A preservative that occurs in cranberries and is made industrially from toluene.
    more: It works only in sour foods such as pickles and squashes. The supply is entirely petrochemical.

  - id: e211
    name: Sodium benzoate
    origin: plant
    number: E211
    en: sodium benzoate | benzoate of soda | benzoate
    fr: benzoate de sodium | benzoate de soude
    de: Natriumbenzoat
    es: benzoato de sodio | benzoato sódico
    it: benzoato di sodio | sodio benzoato
    nl: natriumbenzoaat
    pt: benzoato de sódio
    pl: benzoesan sodu
    short: A synthetic preservative that keeps yeasts out of fizzy drinks and sauces.
    more: It is benzoic acid neutralised with soda so that it dissolves. Neither part comes from an animal.

  - id: e212
    name: Potassium benzoate
    origin: plant
    number: E212
    en: potassium benzoate
    fr: benzoate de potassium
    de: Kaliumbenzoat
    es: benzoato de potasio | benzoato potásico
    it: benzoato di potassio
    nl: kaliumbenzoaat
    pt: benzoato de potássio
    pl: benzoesan potasu
    short: A sodium-free benzoate preservative, typical of diet colas.
    more: Labels often say that it is there "to protect taste". It is made from petroleum and mined potassium.

  - id: e213
    name: Calcium benzoate
    origin: plant
    number: E213
    en: calcium benzoate
    fr: benzoate de calcium
    de: Calciumbenzoat
    es: benzoato de calcio | benzoato cálcico
    it: benzoato di calcio
    nl: calciumbenzoaat
    pt: benzoato de cálcio
    pl: benzoesan wapnia
    short: The least used of the benzoate preservatives, allowed in juices and brines.
    more: Lime and synthetic benzoic acid are its sources. It dissolves less readily than the sodium salt.

  - id: e214
    name: Ethylparaben
    origin: plant
    number: E214
    otherNumbers: E215
    en: ethylparaben | ethyl p-hydroxybenzoate | sodium ethyl p-hydroxybenzoate
    fr: p-hydroxybenzoate d'éthyle | éthylparabène
    de: Ethylparaben | PHB-Ester
    es: p-hidroxibenzoato de etilo | etilparabeno
    it: p-idrossibenzoato di etile
    nl: ethyl-p-hydroxybenzoaat | ethylparabeen
    pt: p-hidroxibenzoato de etilo | etilparabeno
    pl: p-hydroksybenzoesan etylu
    short: A synthetic preservative that works even in foods that are not acid.
    more: E215 is its sodium salt. It is not animal, but one permitted use is the jelly coat on pâté.

  - id: e216
    name: Propylparaben
    origin: plant
    number: E216
    otherNumbers: E217 | E209
    en: propylparaben | propyl p-hydroxybenzoate | heptylparaben
    fr: p-hydroxybenzoate de propyle | propylparabène
    de: Propylparaben
    es: p-hidroxibenzoato de propilo | propilparabeno
    it: p-idrossibenzoato di propile
    nl: propylparabeen
    pt: propilparabeno
    pl: p-hydroksybenzoesan propylu
    short: A petrochemical mould inhibitor used in some American tortillas and cakes.
    more: The EU withdrew it from food in 2006 over hormonal effects. Like the other parabens it has no animal source.

  - id: e218
    name: Methylparaben
    origin: plant
    number: E218
    otherNumbers: E219
    en: methylparaben | methyl p-hydroxybenzoate | sodium methyl p-hydroxybenzoate
    fr: p-hydroxybenzoate de méthyle | méthylparabène
    de: Methylparaben
    es: p-hidroxibenzoato de metilo | metilparabeno
    it: p-idrossibenzoato di metile
    nl: methyl-p-hydroxybenzoaat | methylparabeen
    pt: p-hidroxibenzoato de metilo | metilparabeno
    pl: p-hydroksybenzoesan metylu
    short: A synthetic preservative for syrups, liquid colours and supplements.
    more: It is made from phenol and methanol. The sodium salt, E219, is the same substance in a more soluble form.

  - id: sulphites
    name: Sulphites
    origin: plant
    en: sulphite | sulphites | sulfite | sulfites | sulphiting agents | sulfiting agents | metabisulphite | metabisulfite
    fr: sulfite | sulfites | disulfite | métabisulfite | bisulfite
    de: Sulfit | Sulfite
    es: sulfito | sulfitos | metabisulfito
    it: solfito | solfiti | metabisolfito
    nl: sulfiet | sulfieten
    pt: sulfito | sulfitos
    pl: siarczyny | siarczynów | pirosiarczyn
    short: Sulphur-based mineral preservatives that prevent browning and spoilage.
    more: They are printed in bold because they can trigger asthma, and not because they are animal. Wine, vinegar and dried fruit are the common carriers.

  - id: e220
    name: Sulphur dioxide
    origin: plant
    number: E220
    en: sulphur dioxide | sulfur dioxide
    fr: anhydride sulfureux | dioxyde de soufre
    de: Schwefeldioxid
    es: dióxido de azufre | anhídrido sulfuroso
    it: anidride solforosa | biossido di zolfo | diossido di zolfo
    nl: zwaveldioxide
    pt: dióxido de enxofre | anidrido sulfuroso
    pl: dwutlenek siarki | ditlenek siarki
    short: A preserving gas made by burning sulphur.
    more: It is why some dried apricots stay orange while untreated ones go brown. It is mineral, and declared as an allergen.

  - id: e221
    name: Sodium sulphite
    origin: plant
    number: E221
    en: sodium sulphite | sodium sulfite
    fr: sulfite de sodium
    de: Natriumsulfit
    es: sulfito de sodio | sulfito sódico
    it: solfito di sodio
    nl: natriumsulfiet
    pt: sulfito de sódio
    pl: siarczyn sodu
    short: A mineral salt that keeps peeled and dried produce from darkening.
    more: It is made by passing sulphur dioxide through soda solution. It also preserves fresh sausages, where the meat is what matters.

  - id: e222
    name: Sodium bisulphite
    origin: plant
    number: E222
    en: sodium bisulphite | sodium bisulfite | sodium hydrogen sulphite
    fr: bisulfite de sodium | sulfite acide de sodium
    de: Natriumhydrogensulfit | Natriumbisulfit
    es: bisulfito de sodio | bisulfito sódico | sulfito ácido de sodio
    it: bisolfito di sodio | sodio bisolfito
    nl: natriumwaterstofsulfiet | natriumbisulfiet
    pt: bissulfito de sódio | hidrogenossulfito de sódio
    pl: wodorosiarczyn sodu
    short: An acidic sulphite that keeps dried potato and bottled lemon juice pale.
    more: It is an inorganic chemical with no animal input. In instant mash, look for milk powder further down.

  - id: e223
    name: Sodium metabisulphite
    origin: plant
    number: E223
    en: sodium metabisulphite | sodium metabisulfite | sodium disulphite
    fr: disulfite de sodium | métabisulfite de sodium
    de: Natriummetabisulfit | Natriumdisulfit
    es: metabisulfito de sodio | metabisulfito sódico | disulfito sódico | disulfito de sodio
    it: metabisolfito di sodio | sodio metabisolfito
    nl: natriummetabisulfiet | natriumdisulfiet
    pt: metabissulfito de sódio | metabissulfito
    pl: pirosiarczyn sodu | disiarczyn sodu
    short: A powder that releases sulphur dioxide, used to preserve food and relax biscuit dough.
    more: It keeps coconut white and prawns from blackening. As a dough softener it is a mineral alternative to L-cysteine.

  - id: e224
    name: Potassium metabisulphite
    origin: plant
    number: E224
    en: potassium metabisulphite | potassium metabisulfite
    fr: disulfite de potassium | métabisulfite de potassium
    de: Kaliummetabisulfit | Kaliumdisulfit
    es: metabisulfito de potasio | metabisulfito potásico | disulfito potásico
    it: metabisolfito di potassio | potassio metabisolfito
    nl: kaliummetabisulfiet | kaliumdisulfiet
    pt: metabissulfito de potássio
    pl: pirosiarczyn potasu | disiarczyn potasu
    short: The winemaker's usual sulphite, also found in Dijon mustard.
    more: It checks wild yeasts and shields against oxygen. Sulphur and potash are all it is made from.

  - id: e225
    name: Potassium sulphite
    origin: plant
    number: E225
    en: potassium sulphite | potassium sulfite
    fr: sulfite de potassium
    de: Kaliumsulfit
    es: sulfito de potasio
    it: solfito di potassio
    nl: kaliumsulfiet
    pt: sulfito de potássio
    pl: siarczyn potasu
    short: A mineral anti-browning agent permitted in Australia and under Codex.
    more: It acts like sodium sulphite without the sodium. People sensitive to sulphites should avoid it, but vegans need not.

  - id: e226
    name: Calcium sulphite
    origin: plant
    number: E226
    en: calcium sulphite | calcium sulfite
    fr: sulfite de calcium
    de: Calciumsulfit
    es: sulfito de calcio | sulfito cálcico
    it: solfito di calcio
    nl: calciumsulfiet
    pt: sulfito de cálcio
    pl: siarczyn wapnia
    short: A preservative made from lime and sulphur dioxide.
    more: It has been used in cider and to keep fruit firm. Both raw materials are mineral.

  - id: e227
    name: Calcium bisulphite
    origin: plant
    number: E227
    en: calcium bisulphite | calcium bisulfite | calcium hydrogen sulphite
    fr: sulfite acide de calcium | bisulfite de calcium
    de: Calciumhydrogensulfit
    es: sulfito ácido de calcio | bisulfito de calcio
    it: bisolfito di calcio
    nl: calciumwaterstofsulfiet
    pt: hidrogenossulfito de cálcio
    pl: wodorosiarczyn wapnia
    short: A sulphite solution that preserves and firms at the same time.
    more: Cherries are soaked in such brine before being candied. It is inorganic; with red glacé cherries, check the dye for carmine.

  - id: e228
    name: Potassium bisulphite
    origin: plant
    number: E228
    en: potassium bisulphite | potassium bisulfite | potassium hydrogen sulphite
    fr: sulfite acide de potassium | bisulfite de potassium
    de: Kaliumhydrogensulfit
    es: sulfito ácido de potasio | bisulfito de potasio
    it: bisolfito di potassio
    nl: kaliumwaterstofsulfiet
    pt: hidrogenossulfito de potássio
    pl: wodorosiarczyn potasu
    short: A liquid sulphite dosed into grape must and fruit juices.
    more: It exists only in solution and is entirely mineral. On wine, it gives no clue to whether animal finings were used.

  - id: e230
    name: Biphenyl
    origin: plant
    number: E230
    en: biphenyl | diphenyl
    fr: biphényle | diphényle
    de: Biphenyl | Diphenyl
    es: bifenilo
    it: bifenile
    nl: bifenyl
    pt: bifenilo
    pl: bifenyl
    short: A petrochemical fungicide once used on citrus peel and wrapping paper.
    more: It is no longer a food additive in the EU. Treated fruit was commonly waxed too, sometimes with shellac.

  - id: e231
    name: Orthophenylphenol
    origin: plant
    number: E231
    otherNumbers: E232
    en: orthophenylphenol | sodium orthophenylphenol | 2-phenylphenol
    fr: orthophénylphénol
    de: Orthophenylphenol
    es: ortofenilfenol
    it: ortofenilfenolo
    nl: orthofenylfenol
    pt: ortofenilfenol
    pl: ortofenylofenol
    short: A synthetic wash that stops citrus fruit rotting in transit.
    more: It and its sodium salt, E232, are now regulated as pesticides. On a net of lemons, the wax listed beside it is what may be animal.

  - id: e233
    name: Thiabendazole
    origin: plant
    number: E233
    en: thiabendazole
    fr: thiabendazole
    de: Thiabendazol
    es: tiabendazol
    it: tiabendazolo
    nl: thiabendazool
    pt: tiabendazol
    pl: tiabendazol
    short: A man-made fungicide applied to the skins of citrus fruit and bananas.
    more: It is often mixed into a wax coat. The chemical is not animal, so check whether that wax is E901 or E904.

  - id: e234
    name: Nisin
    origin: plant
    number: E234
    en: nisin | nisin preparation
    fr: nisine
    de: Nisin
    es: nisina
    it: nisina
    nl: nisine
    pt: nisina
    pl: nizyna
    short: An antibacterial peptide made by fermentation with Lactococcus bacteria.
    more: The major producers now grow the bacteria on sugar and yeast extract. Some older preparations were grown on milk solids, in which case milk has to be declared as an allergen.

  - id: e235
    name: Natamycin
    origin: plant
    number: E235
    en: natamycin | pimaricin
    fr: natamycine
    de: Natamycin
    es: natamicina | pimaricina
    it: natamicina
    nl: natamycine | pimaricine
    pt: natamicina
    pl: natamycyna
    short: An antifungal made by a soil bacterium in fermentation tanks.
    more: It is mostly sprayed on cheese and dried sausage. Some powders are bulked with lactose, which must then appear on the label.

  - id: e236
    name: Formic acid
    origin: plant
    number: E236
    otherNumbers: E237 | E238
    en: formic acid | sodium formate | calcium formate
    fr: acide formique
    de: Ameisensäure
    es: ácido fórmico
    it: acido formico
    nl: mierenzuur | mierezuur
    pt: ácido fórmico
    pl: kwas mrówkowy
    short: A pungent preserving acid, named after ants but made from methanol.
    more: No insects have been used for it in centuries. Neither it nor its salts, 237 and 238, are still allowed as EU food additives.

  - id: e239
    name: Hexamine
    origin: plant
    number: E239
    en: hexamine | hexamethylene tetramine
    fr: hexaméthylènetétramine
    de: Hexamethylentetramin
    es: hexametilentetramina
    it: esametilentetramina
    nl: hexamethyleentetramine
    pt: hexametilenotetramina
    pl: heksametylenotetraamina
    short: A synthetic preservative made from formaldehyde and ammonia.
    more: It is not animal in itself. The EU allows it only in provolone, so it points to a dairy product.

  - id: e242
    name: Dimethyl dicarbonate
    origin: plant
    number: E242
    all: DMDC
    en: dimethyl dicarbonate
    fr: dicarbonate de diméthyle
    de: Dimethyldicarbonat
    es: dicarbonato de dimetilo | dimetil dicarbonato
    it: dimetildicarbonato
    nl: dimethyldicarbonaat
    pt: dicarbonato de dimetilo
    pl: pirowęglan dimetylu | diwęglan dimetylu
    short: A synthetic liquid that sterilises drinks as they are bottled.
    more: Within hours it breaks down into carbon dioxide and a trace of methanol. Iced teas and flavoured waters use it, and it has no animal origin.

  - id: e243
    name: Ethyl lauroyl arginate
    origin: plant
    number: E243
    en: ethyl lauroyl arginate | lauric arginate
    fr: éthyl lauroyl arginate
    de: Ethyllaurylarginat
    es: etil lauroil arginato
    it: etil lauroil arginato
    nl: ethyllauroylarginaat
    pt: etil lauroil arginato
    pl: arginian etylolauroilowy
    short: An antibacterial made from coconut or palm kernel fat, fermented arginine and alcohol.
    more: Its ingredients are plant-derived. Its main use is on cooked meats.

  - id: e246
    name: Glycolipids
    origin: plant
    number: E246
    en: glycolipids | jelly mushroom glycolipids
    fr: glycolipides
    de: Glykolipide
    es: glicolípidos | glucolípidos
    it: glicolipidi
    nl: glycolipiden
    pt: glicolípidos
    pl: glikolipidy
    short: A preservative for soft drinks, fermented from glucose by a jelly fungus.
    more: It was approved in the EU in 2022 as an alternative to sorbates and benzoates. The "jelly" describes the fungus, and no gelatine is involved.

  - id: nitrites
    name: Nitrites and nitrates
    origin: plant
    en: nitrite | nitrites | nitrate | nitrates | curing salt
    fr: nitrite | nitrites | nitrate | sel nitrité
    de: Nitrit | Nitrat | Nitritpökelsalz | Pökelsalz
    es: nitrito | nitratos | sal nitrificante | sal de cura
    it: nitrito | nitriti | nitrati
    nl: nitriet | nitraat | nitrietpekelzout
    pt: nitrito | nitratos | sal de cura
    pl: azotyny | azotany | sól peklująca | peklosól
    short: Mineral curing salts that keep meat pink and guard against botulism.
    more: They are made from synthetic nitrogen compounds. Few plant foods need them, so make sure that the whole list has been read.

  - id: e249
    name: Potassium nitrite
    origin: plant
    number: E249
    en: potassium nitrite
    fr: nitrite de potassium
    de: Kaliumnitrit
    es: nitrito de potasio | nitrito potásico
    it: nitrito di potassio
    nl: kaliumnitriet
    pt: nitrito de potássio
    pl: azotyn potasu
    short: A curing salt used in some lower-sodium hams and sausages.
    more: The salt is an inorganic chemical. The foods that may legally contain it are almost all meat.

  - id: e250
    name: Sodium nitrite
    origin: plant
    number: E250
    en: sodium nitrite
    fr: nitrite de sodium
    de: Natriumnitrit
    es: nitrito de sodio | nitrito sódico
    it: nitrito di sodio | sodio nitrito
    nl: natriumnitriet
    pt: nitrito de sódio
    pl: azotyn sodu
    short: The curing salt that gives bacon and ham their colour and flavour.
    more: It is made from soda and nitrogen oxides, so it is mineral. If no meat shows in the list, part of the label may have been missed.

  - id: e251
    name: Sodium nitrate
    origin: plant
    number: E251
    en: sodium nitrate
    fr: nitrate de sodium
    de: Natriumnitrat
    es: nitrato de sodio | nitrato sódico
    it: nitrato di sodio
    nl: natriumnitraat
    pt: nitrato de sódio
    pl: azotan sodu
    short: A slow-acting curing salt, mined in Chile or made synthetically.
    more: Bacteria turn it into nitrite during long ripening. It is mineral, but its customary uses are salami and Dutch cheese.

  - id: e252
    name: Potassium nitrate
    origin: plant
    number: E252
    en: potassium nitrate | saltpetre | saltpeter
    fr: nitrate de potassium | salpêtre
    de: Kaliumnitrat | Salpeter
    es: nitrato de potasio | nitrato potásico
    it: nitrato di potassio | salnitro
    nl: kaliumnitraat | salpeter
    pt: nitrato de potássio | salitre
    pl: azotan potasu | saletra potasowa
    short: Saltpetre, the traditional curing salt for dried hams.
    more: It was once leached from manure heaps and is now made from potash and nitric acid. Expect meat elsewhere in the list.

  - id: e261
    name: Potassium acetate
    origin: plant
    number: E261
    en: potassium acetate | potassium diacetate
    fr: acétate de potassium | acétates de potassium
    de: Kaliumacetat
    es: acetato de potasio | acetato potásico
    it: acetato di potassio
    nl: kaliumacetaat | kaliumacetaten
    pt: acetato de potássio
    pl: octan potasu | octany potasu
    short: A salt of vinegar's acid that slows bacteria without adding sodium.
    more: It lengthens the life of chilled ready meals and meat alternatives. It is made from acetic acid and a mineral alkali.

  - id: e262
    name: Sodium acetate
    origin: plant
    number: E262
    en: sodium acetate | sodium diacetate | sodium hydrogen acetate
    fr: acétate de sodium | acétates de sodium | diacétate de sodium
    de: Natriumacetat | Natriumdiacetat
    es: acetato de sodio | acetatos de sodio | acetato sódico | diacetato de sodio | diacetato sódico
    it: acetato di sodio | acetati di sodio | diacetato di sodio
    nl: natriumacetaat | natriumacetaten | natriumdiacetaat
    pt: acetato de sódio | acetatos de sódio | diacetato de sódio
    pl: octan sodu | octany sodu | dioctan sodu
    short: A dry form of vinegar, made by neutralising acetic acid with soda.
    more: The diacetate is the sharp taste on salt and vinegar crisps. It is not animal, though such seasonings sometimes include lactose.

  - id: e263
    name: Calcium acetate
    origin: plant
    number: E263
    en: calcium acetate
    fr: acétate de calcium
    de: Calciumacetat
    es: acetato de calcio | acetato cálcico
    it: acetato di calcio
    nl: calciumacetaat
    pt: acetato de cálcio
    pl: octan wapnia
    short: A salt of lime and acetic acid that protects bread from sticky "rope" spoilage.
    more: It also helps instant puddings to set. Food grades use quarried limestone.

  - id: e264
    name: Ammonium acetate
    origin: plant
    number: E264
    en: ammonium acetate
    fr: acétate d'ammonium
    de: Ammoniumacetat
    es: acetato de amonio
    it: acetato di ammonio
    nl: ammoniumacetaat
    pt: acetato de amónio
    pl: octan amonu
    short: An acidity regulator made from ammonia and acetic acid.
    more: Both are bulk synthetic chemicals. It is approved in Australia and New Zealand and rarely used even there.

  - id: e265
    name: Dehydroacetic acid
    origin: plant
    number: E265
    otherNumbers: E266
    en: dehydroacetic acid | sodium dehydroacetate
    fr: acide déhydroacétique | déhydroacétate de sodium
    de: Dehydracetsäure | Natriumdehydracetat
    es: ácido dehidroacético | dehidroacetato de sodio
    it: acido deidroacetico
    nl: dehydroazijnzuur
    pt: ácido desidroacético
    pl: kwas dehydrooctowy
    short: A synthetic mould inhibitor seen on some East Asian pickles and pastries.
    more: Its sodium salt has the number 266. It is petrochemical, and not permitted in European food.

  - id: e267
    name: Buffered vinegar
    origin: plant
    number: E267
    en: buffered vinegar
    fr: vinaigre tamponné
    de: gepufferter Essig
    es: vinagre tamponado
    it: aceto tamponato
    nl: gebufferde azijn
    pt: vinagre tamponado
    pl: ocet buforowany
    short: Fermented vinegar with its sharpness neutralised by a mineral alkali.
    more: It preserves chilled foods without making them taste pickled. The vinegar is brewed from crops such as maize or sugar cane.

  - id: e280
    name: Propionic acid
    origin: plant
    number: E280
    en: propionic acid
    fr: acide propionique
    de: Propionsäure
    es: ácido propiónico
    it: acido propionico
    nl: propionzuur
    pt: ácido propiónico
    pl: kwas propionowy
    short: A mould-stopping acid used in packaged bread and wraps.
    more: It forms naturally in Emmental, but the additive is synthesised from ethylene. No cheese is involved.

  - id: e281
    name: Sodium propionate
    origin: plant
    number: E281
    en: sodium propionate
    fr: propionate de sodium
    de: Natriumpropionat
    es: propionato de sodio | propionato sódico
    it: propionato di sodio
    nl: natriumpropionaat
    pt: propionato de sódio
    pl: propionian sodu
    short: A synthetic mould inhibitor for cakes and tortillas.
    more: Bakers prefer it to the calcium salt when a recipe relies on baking powder. It is made from petrochemical acid and soda.

  - id: e282
    name: Calcium propionate
    origin: plant
    number: E282
    en: calcium propionate
    fr: propionate de calcium
    de: Calciumpropionat
    es: propionato de calcio | propionato cálcico
    it: propionato di calcio
    nl: calciumpropionaat
    pt: propionato de cálcio
    pl: propionian wapnia
    short: The preservative that keeps sliced bread free of mould.
    more: It barely hinders baker's yeast, which is why loaves use it. The calcium is from lime and the acid is synthetic.

  - id: e283
    name: Potassium propionate
    origin: plant
    number: E283
    en: potassium propionate
    fr: propionate de potassium
    de: Kaliumpropionat
    es: propionato de potasio | propionato potásico
    it: propionato di potassio
    nl: kaliumpropionaat
    pt: propionato de potássio
    pl: propionian potasu
    short: An uncommon bakery preservative for low-sodium recipes.
    more: It works against mould like the other propionates. Potash and a man-made acid are its sources.

  - id: e284
    name: Boric acid
    origin: plant
    number: E284
    en: boric acid
    fr: acide borique
    de: Borsäure
    es: ácido bórico
    it: acido borico
    nl: boorzuur
    pt: ácido bórico
    pl: kwas borowy
    short: A mineral preservative made from borate ore.
    more: The EU allows it in just one food, sturgeon caviar. So the acid is not animal but the product nearly always is.

  - id: e285
    name: Borax
    origin: plant
    number: E285
    en: borax | sodium tetraborate
    fr: borax | tétraborate de sodium
    de: Borax | Natriumtetraborat
    es: bórax | tetraborato sódico
    it: borace | tetraborato di sodio
    nl: borax | natriumtetraboraat
    pt: bórax | tetraborato de sódio
    pl: boraks | tetraboran sodu
    short: A salt mined from dry lake beds, banned from most foods.
    more: It survives in European law as a way to keep caviar firm. Treat it as a hint that fish eggs are present.

  - id: lysozyme
    name: Lysozyme
    origin: animal
    kind: egg
    number: E1105
    en: lysozyme | lysozyme hydrochloride
    fr: lysozyme
    de: Lysozym
    es: lisozima
    it: lisozima
    nl: lysozym | lysozyme
    pt: lisozima
    pl: lizozym
    short: An antibacterial enzyme extracted from hen's egg white.
    more: It stops hard cheeses such as Grana Padano from splitting and steadies some wines. Labels normally flag it as egg, and a wine marked vegan will not contain it.

  - id: e586
    name: 4-Hexylresorcinol
    origin: plant
    number: E586
    en: 4-hexylresorcinol | hexylresorcinol
    fr: 4-hexylrésorcinol
    de: 4-Hexylresorcin
    es: 4-hexilresorcinol
    it: 4-esilresorcinolo
    nl: 4-hexylresorcinol
    pt: 4-hexilresorcinol
    pl: 4-heksylorezorcynol
    short: A synthetic dip that prevents black spots on prawns.
    more: The chemical is made from petroleum. It is authorised only for crustaceans, so the food itself will not be vegan.
  - id: imazalil
    name: Imazalil
    origin: plant
    all: imazalil | pyrimethanil | fludioxonil
    es: pirimetanil
    it: pirimetanil
    pt: pirimetanil
    short: A synthetic fungicide that is applied to the peel of citrus fruit.
    more: It is often applied together with a wax, which may be shellac or beeswax and is named separately.
