category: substance
entries:
  - id: modified-starch
    name: Modified starch
    origin: plant
    en: modified starch | modified food starch | food starch modified | starch modified
    fr: amidon modifié | amidons modifiés | amidon transformé | fécule modifiée
    de: modifizierte Stärke
    es: almidón modificado | almidones modificados | fécula modificada
    it: amido modificato | amidi modificati
    nl: gemodificeerd zetmeel | gemodificeerde zetmelen
    pt: amido modificado | amidos modificados | fécula modificada
    pl: skrobia modyfikowana | skrobie modyfikowane
    short: Maize, potato, tapioca or wheat starch treated to withstand heat, acid or freezing.
    more: "\"Modified\" refers to that treatment and not to genetic engineering. It thickens sauces and gives many vegan sweets and cheeses their texture."

  - id: enzymes
    name: Enzymes
    origin: either
    en: enzyme | enzymes | food enzymes
    fr: enzyme | enzymes
    de: Enzym | Enzyme | Labaustauschstoff
    es: enzima | enzimas
    it: enzima | enzimi
    nl: enzym | enzymen
    pt: enzima | enzimas
    pl: enzym | enzymy
    short: Proteins that speed up changes in food, taken from microbes, plants or animals.
    more: In bread they are nearly always from fungi or bacteria, while in cheese they may be from calves' stomachs. Look for "microbial", or ask which enzymes are meant.

  - id: e1100
    name: Amylase
    origin: plant
    number: E1100
    en: amylase | alpha-amylase | fungal amylase | maltogenic amylase | glucoamylase | amyloglucosidase
    fr: amylase | alpha-amylase | amylase fongique | glucoamylase
    de: Amylase | Amylasen | Alpha-Amylase | Glucoamylase
    es: amilasa | alfa-amilasa | glucoamilasa | amilasa maltogénica
    it: amilasi | alfa-amilasi | glucoamilasi
    nl: amylase | alfa-amylase
    pt: amilase | alfa-amilase | amilase maltogênica | glucoamilase
    pl: amylaza | alfa-amylaza | glukoamylaza
    short: An enzyme that breaks starch into sugars, produced by moulds, bacteria or malted grain.
    more: It feeds the yeast in bread and makes oat drinks sweet. Pig pancreas yields one too, but that goes into digestive medicines and not baking.

  - id: e1101
    name: Protease
    origin: either
    number: E1101
    en: protease | proteinase | peptidase
    fr: protéase
    de: Protease | Proteasen
    es: proteasa | peptidasa
    it: proteasi
    nl: protease
    pt: protease
    pl: proteaza
    short: An enzyme that cuts up protein, obtained from microbes, fruit or animal organs.
    more: Bakers soften cracker dough with bacterial kinds, while protein hydrolysates may be made with ones from pigs. Ask for the source unless it is named.

  - id: papain
    name: Papain
    origin: plant
    en: papain
    fr: papaïne
    de: Papain
    es: papaína
    it: papaina
    nl: papaïne
    pt: papaína
    pl: papaina
    short: A protein-digesting enzyme from the sap of unripe papayas.
    more: It is the active part of meat tenderiser and keeps beer clear when chilled. It shares the number 1101 with other proteases but is always plant.

  - id: bromelain
    name: Bromelain
    origin: plant
    en: bromelain | ficin
    fr: bromélaïne | broméline | ficine
    de: Bromelain | Ficin
    es: bromelina | bromelaína | ficina
    it: bromelina | ficina
    nl: bromelaïne | ficine
    pt: bromelina | bromelaína | ficina
    pl: bromelaina | ficyna
    short: A protein-digesting enzyme pressed from pineapple stems.
    more: It is the reason fresh pineapple stops gelatine from setting. Ficin, from fig sap, is a similar plant enzyme.

  - id: e1102
    name: Glucose oxidase
    origin: plant
    number: E1102
    en: glucose oxidase
    fr: glucose oxydase
    de: Glucoseoxidase | Glukose-Oxidase
    es: glucosa oxidasa
    it: glucosio ossidasi
    nl: glucose-oxidase
    pt: glicose oxidase | glucose oxidase
    pl: oksydaza glukozowa
    short: An enzyme from moulds that strengthens dough and mops up oxygen.
    more: Bees put it into honey, but the commercial kind is grown with Aspergillus. Bakers use it in place of bromate.

  - id: e1103
    name: Invertase
    origin: plant
    number: E1103
    en: invertase
    fr: invertase
    de: Invertase
    es: invertasa
    it: invertasi
    nl: invertase
    pt: invertase
    pl: inwertaza
    short: An enzyme from baker's yeast that slowly turns sugar into syrup.
    more: It is how fondant centres go soft after being coated in chocolate, and it keeps marzipan moist. The enzyme is fungal, so check the chocolate.

  - id: e1104
    name: Lipase
    origin: either
    number: E1104
    en: lipase
    fr: lipase
    de: Lipase | Lipasen
    es: lipasa
    it: lipasi
    nl: lipase
    pt: lipase
    pl: lipaza
    short: A fat-splitting enzyme from microbes or from the throat glands of calves, kids and lambs.
    more: The animal kind gives pecorino and provolone their bite, and the kind in bread is normally fungal. Look for "microbial lipase".

  - id: lactase
    name: Lactase
    origin: plant
    en: lactase | lactase enzyme | beta-galactosidase | beta-D-galactosidase
    fr: lactase | enzyme lactase | bêta-galactosidase | bêta-D-galactosidase
    de: Laktase | Lactase
    es: lactasa | enzima lactasa | beta-galactosidasa | β-galactosidasa | enzima deslactosante
    it: lattasi | enzima lattasi
    nl: lactase | lactase-enzym
    pt: lactase | enzima lactase
    pl: laktaza | enzym laktaza
    short: An enzyme from yeast or mould that breaks down milk sugar.
    more: It is not animal itself. It is added to make dairy lactose-free, and such products are still made of milk.

  - id: transglutaminase
    name: Transglutaminase
    origin: either
    en: transglutaminase
    fr: transglutaminase
    de: Transglutaminase
    es: transglutaminasa
    it: transglutaminasi
    nl: transglutaminase
    pt: transglutaminase
    pl: transglutaminaza
    short: An enzyme that bonds proteins together, nicknamed meat glue.
    more: Most is fermented by bacteria, though a form from animal blood is also used, and blends often contain caseinate or gelatine. Ask which preparation went in.

  - id: xylanase
    name: Xylanase
    origin: plant
    en: xylanase | hemicellulase | cellulase
    fr: xylanase | hémicellulase | cellulase
    de: Xylanase | Hemicellulase | Cellulase
    es: xilanasa | hemicelulasa | celulasa
    it: xilanasi | emicellulasi | cellulasi
    nl: xylanase | hemicellulase | cellulase
    pt: xilanase | hemicelulase | celulase
    pl: ksylanaza | hemicelulaza | celulaza
    short: A baking enzyme that loosens the fibre in flour so that loaves rise higher.
    more: It belongs with the cellulases and hemicellulases, which digest plant cell walls. All are produced with fungi or bacteria.

  - id: pectinase
    name: Pectinase
    origin: plant
    en: pectinase | pectolase
    fr: pectinase
    de: Pektinase
    es: pectinasa
    it: pectinasi
    nl: pectinase
    pt: pectinase
    pl: pektynaza
    short: A mould enzyme that breaks down pectin to release and clear fruit juice.
    more: It also strips the pith from tinned mandarins. Clear juice may additionally be fined with gelatine, which this enzyme does not rule out.

  - id: e1400
    name: Dextrin
    origin: plant
    number: E1400
    en: dextrin | roasted starch
    fr: dextrine
    de: Dextrin
    es: dextrina
    it: destrina | destrine
    nl: dextrine
    pt: dextrina
    pl: dekstryna
    short: Starch that has been dry-roasted until it dissolves in water.
    more: It crisps the coating on chips and glues seasoning to nuts. Maize, potato and tapioca are the usual sources.

  - id: e1401
    name: Acid-treated starch
    origin: plant
    number: E1401
    en: acid-treated starch | thin-boiling starch
    fr: amidon traité aux acides
    de: säurebehandelte Stärke
    es: almidón tratado con ácido
    it: amido trattato con acidi
    nl: met zuur behandeld zetmeel
    pt: amido tratado com ácido
    pl: skrobia traktowana kwasem
    short: Plant starch thinned with mineral acid so that it pours when hot and sets when cool.
    more: It gives jelly beans and Turkish delight a firm bite. Sweets based on it can do without gelatine.

  - id: e1402
    name: Alkali-treated starch
    origin: plant
    number: E1402
    en: alkaline treated starch | alkali-treated starch
    fr: amidon traité aux alcalis
    de: alkalisch behandelte Stärke
    es: almidón tratado con álcalis
    it: amido trattato con alcali
    nl: met loog behandeld zetmeel
    pt: amido tratado com álcali
    pl: skrobia traktowana zasadami
    short: Cereal or root starch steeped in lye so that it swells more readily.
    more: The alkali is washed out or neutralised afterwards. Only plant and mineral materials are involved.

  - id: e1403
    name: Bleached starch
    origin: plant
    number: E1403
    en: bleached starch
    fr: amidon blanchi
    de: gebleichte Stärke
    es: almidón blanqueado
    it: amido sbiancato
    nl: gebleekt zetmeel
    pt: amido branqueado
    pl: skrobia bielona
    short: Plant starch whitened with a little peroxide or hypochlorite.
    more: The treatment removes traces of colour and kills microbes. No bone char is used for it.

  - id: e1404
    name: Oxidised starch
    origin: plant
    number: E1404
    en: oxidised starch | oxidized starch
    fr: amidon oxydé
    de: oxidierte Stärke
    es: almidón oxidado
    it: amido ossidato
    nl: geoxideerd zetmeel
    pt: amido oxidado
    pl: skrobia utleniona
    short: Starch treated with hypochlorite to give a clear, soft gel.
    more: It helps batter cling and makes tender gum sweets. Potato or maize is the raw material.

  - id: e1405
    name: Enzyme-treated starch
    origin: plant
    number: E1405
    en: enzyme-treated starch
    fr: amidon traité aux enzymes
    de: enzymatisch behandelte Stärke | enzymatisch modifizierte Stärke
    es: almidón tratado con enzimas
    it: amido trattato con enzimi
    nl: met enzymen behandeld zetmeel
    pt: amido tratado com enzimas
    pl: skrobia traktowana enzymami
    short: Plant starch partly digested by amylase to give a creamy texture.
    more: The enzyme comes from bacteria or moulds. Low-fat spreads use the result to mimic fat.

  - id: e1410
    name: Monostarch phosphate
    origin: plant
    number: E1410
    en: monostarch phosphate
    fr: phosphate d'amidon | phosphate de monoamidon
    de: Monostärkephosphat
    es: fosfato de monoalmidón
    it: fosfato di monoamido
    nl: monozetmeelfosfaat
    pt: fosfato de monoamido
    pl: fosforan monoskrobiowy
    short: Starch with mineral phosphate attached so that it thickens in cool water.
    more: Potato starch carries a little such phosphate naturally. The added kind is from rock.

  - id: e1412
    name: Distarch phosphate
    origin: plant
    number: E1412
    otherNumbers: E1411
    en: distarch phosphate
    fr: phosphate de diamidon
    de: Distärkephosphat
    es: fosfato de dialmidón
    it: fosfato di diamido
    nl: dizetmeelfosfaat
    pt: fosfato de diamido
    pl: fosforan diskrobiowy
    short: Plant starch cross-linked with phosphate to survive stirring and canning.
    more: The links stop its granules from bursting, so pie fillings stay thick. The reagents are inorganic.

  - id: e1413
    name: Phosphated distarch phosphate
    origin: plant
    number: E1413
    en: phosphated distarch phosphate
    fr: phosphate de diamidon phosphaté
    de: phosphatiertes Distärkephosphat
    es: fosfato de dialmidón fosfatado
    it: fosfato di diamido fosfatato
    nl: gefosfateerd dizetmeelfosfaat
    pt: fosfato de diamido fosfatado
    pl: fosforanowany fosforan diskrobiowy
    short: A doubly phosphate-treated starch that copes with freezing and resists digestion.
    more: Low-carbohydrate wraps use a wheat version as fibre. It is made of grain or potato and mineral salts.

  - id: e1414
    name: Acetylated distarch phosphate
    origin: plant
    number: E1414
    en: acetylated distarch phosphate
    fr: phosphate de diamidon acétylé
    de: acetyliertes Distärkephosphat
    es: fosfato de dialmidón acetilado
    it: fosfato di diamido acetilato
    nl: geacetyleerd dizetmeelfosfaat
    pt: fosfato de diamido acetilado
    pl: acetylowany fosforan diskrobiowy
    short: A modified starch that keeps chilled and frozen sauces from weeping.
    more: Tapioca or maize starch is treated with phosphate and a relative of vinegar. Nothing animal is used.

  - id: e1420
    name: Acetylated starch
    origin: plant
    number: E1420
    otherNumbers: E1421
    en: acetylated starch | starch acetate
    fr: amidon acétylé | acétate d'amidon
    de: acetylierte Stärke
    es: almidón acetilado | acetato de almidón
    it: amido acetilato
    nl: geacetyleerd zetmeel
    pt: amido acetilado | acetato de amido
    pl: skrobia acetylowana
    short: Starch treated with a synthetic acetic compound so that it stays soft when cold.
    more: It gives instant and frozen noodles a smooth, springy bite. It is generally made from tapioca.

  - id: e1422
    name: Acetylated distarch adipate
    origin: plant
    number: E1422
    otherNumbers: E1423
    en: acetylated distarch adipate
    fr: adipate de diamidon acétylé
    de: acetyliertes Distärkeadipat
    es: adipato de dialmidón acetilado
    it: adipato di diamido acetilato
    nl: geacetyleerd dizetmeeladipaat
    pt: adipato de diamido acetilado
    pl: acetylowany adypinian diskrobiowy
    short: An acid-proof modified starch, the usual thickener in ketchup and light mayonnaise.
    more: Waxy maize is its common base. The adipate that links it is petrochemical and not from animal fat.

  - id: e1440
    name: Hydroxypropyl starch
    origin: plant
    number: E1440
    en: hydroxypropyl starch
    fr: amidon hydroxypropylé
    de: Hydroxypropylstärke
    es: hidroxipropil almidón | almidón hidroxipropilado
    it: amido idrossipropilato
    nl: hydroxypropylzetmeel
    pt: hidroxipropilamido
    pl: hydroksypropyloskrobia
    short: Plant starch treated with propylene oxide to form clear, flexible gels.
    more: It does not turn rubbery in the fridge. Some vegan softgel capsules are made of it.

  - id: e1442
    name: Hydroxypropyl distarch phosphate
    origin: plant
    number: E1442
    otherNumbers: E1443
    en: hydroxypropyl distarch phosphate
    fr: phosphate de diamidon hydroxypropylé
    de: Hydroxypropyldistärkephosphat
    es: fosfato de dialmidón hidroxipropilado | fosfato de hidroxipropil dialmidón
    it: fosfato di diamido idrossipropilato
    nl: hydroxypropyldizetmeelfosfaat
    pt: fosfato de hidroxipropildiamido
    pl: hydroksypropylofosforan diskrobiowy
    short: A hard-wearing modified starch that gives a glossy, spoonable thickness.
    more: Yogurts of both the dairy and the coconut kind rely on it. It begins as maize or tapioca.

  - id: e1450
    name: Starch sodium octenyl succinate
    origin: plant
    number: E1450
    en: starch sodium octenyl succinate | sodium starch octenyl succinate
    fr: octényle succinate d'amidon sodique
    de: Stärkenatriumoctenylsuccinat
    es: octenil succinato sódico de almidón
    it: ottenilsuccinato di amido e sodio
    nl: zetmeelnatriumoctenylsuccinaat
    pt: octenilsuccinato de amido sódico
    pl: sól sodowa oktenylobursztynianu skrobiowego
    short: A starch altered so that it can hold oil and water together.
    more: It replaces egg yolk in vegan mayonnaise and gelatine as a vitamin carrier. Its oil-loving part is synthetic.

  - id: e1451
    name: Acetylated oxidised starch
    origin: plant
    number: E1451
    en: acetylated oxidised starch | acetylated oxidized starch
    fr: amidon oxydé acétylé
    de: acetylierte oxidierte Stärke
    es: almidón oxidado acetilado
    it: amido acetilato ossidato
    nl: geacetyleerd geoxideerd zetmeel
    pt: amido oxidado acetilado
    pl: acetylowana skrobia utleniona
    short: A twice-treated plant starch that sets into very clear jellies.
    more: It was developed for soft confectionery. Wine gums may use it alone or alongside gelatine, so read the full list.

  - id: e1452
    name: Starch aluminium octenyl succinate
    origin: plant
    number: E1452
    en: starch aluminium octenyl succinate | aluminum starch octenylsuccinate
    fr: octényl succinate d'amidon d'aluminium
    de: Stärkealuminiumoctenylsuccinat
    es: octenil succinato alumínico de almidón
    it: ottenilsuccinato di alluminio e amido
    nl: zetmeelaluminiumoctenylsuccinaat
    pt: octenilsuccinato de amido alumínico
    pl: sól glinowa oktenylobursztynianu skrobiowego
    short: A water-repelling starch powder that keeps encapsulated vitamins from clumping.
    more: It is made from maize starch, a synthetic acid and an aluminium salt. The vitamin it surrounds may need its own check.
