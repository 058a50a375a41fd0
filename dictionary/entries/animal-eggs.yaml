category: animal
entries:
  - id: egg
    name: Egg
    origin: animal
    kind: egg
    en: egg | eggs | whole egg | hen's egg | hen egg | chicken egg | chicken eggs | free range egg | egg solids | egg product | eggy
    fr: œuf | œufs | œuf de poule | œufs de poule | œufs de poules | ovoproduit
    de: Ei | Eier | Eiern | Eies | Vollei | Volleier | Hühnerei | Hühnereier | Hühnereiern | Hühnervollei | Eipulver | Volleipulver | Hühnereipulver | Hühnervolleipulver | Trockenei | Trockenvollei | Flüssigei | Flüssigvollei | Frischei | Frischeier | Freilandei | Freilandeier | Bodenhaltungsei | Eiprodukt | Eierzeugnis | Eimasse | Eibestandteile | Bioei | Eizubereitung | Eianteil | Eigehalt
    es: huevo | huevos | huevo de gallina | ovoproducto | huevina
    it: uovo | uova | uova di gallina | ovoprodotto | ovoprodotti | misto d'uovo
    nl: ei | eieren | eier | eitje | eitjes | heelei | heeleipoeder | volei | kippenei | kippeneieren | scharrelei | scharreleieren | scharreleipoeder | scharrelheelei | eipoeder | kippeneipoeder | vrije-uitloopei | vrije-uitloopeieren | eiproduct | eibestanddelen
    pt: ovo | ovos | ovo de galinha | ovoproduto
    pl: jaja | jajo | jajko | jajka | jajek | jaj | jajami | jajkiem | jajeczny | jajowy | jaja kurze | masa jajowa | masa jajeczna
    short: The egg of a hen, used whole as liquid or powder to bind, raise and enrich.
    more: Free-range and organic eggs still come from farmed birds, whose male chicks are usually killed. Ground flaxseed binds in baking, and tofu scrambles well.
  - id: egg-white
    name: Egg white
    origin: animal
    kind: egg
    en: egg white | eggwhite | egg whites | egg albumen | albumen | egg albumin | egg protein
    fr: blanc d'œuf | blancs d'œufs | blanc d'œufs | blancs d'œuf | albumen | albumine d'œuf | protéine d'œuf | protéines d'œuf | blancs en neige
    de: Eiklar | Eiklarpulver | Hühnereiweiß | Hühnereiklar | Hühnerei-Eiweiß | Eieiweiß | Eiereiweiß | Trockeneiweiß | Trockeneiklar | Eischnee | Eialbumin | Eiprotein | Eiweiß aus Freilandhaltung | Eiweiß aus Bodenhaltung | Eiweiß vom Ei | Hühnereiweißpulver | Freilandeiweiß
    es: clara de huevo | claras de huevo | albúmina de huevo | proteína de huevo | albumen | claras | clara pasteurizada | clara en polvo | clara líquida | clara deshidratada
    it: albume | albumi | albume d'uovo | bianco d'uovo | chiara d'uovo | proteine dell'uovo
    nl: kippeneiwit | kippenei-eiwit | ei-eiwit | scharrelei-eiwit | scharreleiwit | eiwit van ei | eiwit van kippenei | ei-albumine | eiproteïne | vrije-uitloopeiwit | vrije-uitloopeiwitpoeder | kippeneiwitpoeder
    pt: clara de ovo | claras de ovo | claras de ovos | clara de ovos | clara do ovo | albumina de ovo | proteína de ovo | claras | clara pasteurizada | clara em pó | clara desidratada
    pl: białko jaja | białko jaj | białka jaj | białko jajka | białko jaja kurzego | białko kurze | albumina jaja | białko jajeczne | białka jajek | białko jaj kurzych
    short: The clear part of a hen's egg, almost all water and protein.
    more: It whips into meringue and nougat and binds many meat-free burgers. Aquafaba, the liquid from cooked chickpeas, foams in the same way.
  - id: egg-yolk
    name: Egg yolk
    origin: animal
    kind: egg
    en: egg yolk | eggyolk | yolk
    fr: jaune d'œuf | jaunes d'œufs | jaune d'œufs | jaunes d'œuf
    de: Eigelb | Eigelbpulver | Hühnereigelb | Dotter | Eidotter | Trockeneigelb
    es: yema de huevo | yemas de huevo | yema
    it: tuorlo | tuorli | tuorlo d'uovo | rosso d'uovo | giallo d'uovo
    nl: eigeel | eidooier | eierdooier | dooier | eigeelpoeder | scharreleigeel | scharreleidooier | kippeneigeel | kippeneidooier
    pt: gema | gemas | gema de ovo
    pl: żółtko | żółtka | żółtek | żółtkowy | żółtko jaja | żółtka jaj
    short: The yellow, fatty centre of a hen's egg.
    more: It holds oil and water together in mayonnaise and thickens custard. Vegan versions rely on mustard, pea protein or starch for that.
  - id: albumin
    name: Albumin
    origin: animal
    kind: egg
    en: albumin | ovalbumin | ovoalbumin | conalbumin
    fr: albumine | ovalbumine | ovoalbumine
    de: Albumin | Ovalbumin | Ovoalbumin
    es: albúmina | ovoalbúmina | ovalbúmina
    it: albumina | ovoalbumina | ovalbumina
    nl: albumine | ovalbumine | ovoalbumine
    pt: albumina | ovoalbumina | ovalbumina
    pl: albumina | albuminy | owoalbumina | owalbumina
    short: A soluble protein that food makers nearly always take from egg white.
    more: It sets when heated and is used to soften the tannins of red wine. Potato protein does both jobs, and wines marked vegan use that, clay or nothing.
  - id: egg-protein-fractions
    name: Egg protein fractions
    origin: animal
    kind: egg
    en: ovomucoid | ovomucin | ovotransferrin | ovoglobulin | vitellin | ovovitellin | livetin | phosvitin | avidin
    fr: ovomucoïde | ovomucine | ovotransferrine | vitelline
    de: Ovomucoid | Ovomucin | Ovotransferrin | Vitellin
    es: ovomucoide | ovomucina | ovotransferrina | vitelina
    it: ovomucoide | ovomucina | ovotransferrina | vitellina
    nl: ovomucoïde | ovomucine | ovotransferrine | vitelline
    pt: ovomucoide | ovomucina | ovotransferrina | vitelina
    pl: owomukoid | owomucyna | owotransferyna | witelina
    short: Single proteins purified from the white or yolk of hens' eggs.
    more: They appear mostly in supplements and specialist foods. A chemical name that begins with ovo is the clue that an egg was the source.
  - id: egg-lecithin
    name: Egg lecithin
    origin: animal
    kind: egg
    en: egg lecithin | egg yolk lecithin | egg phospholipids | egg oil
    fr: lécithine d'œuf
    de: Eilecithin | Eilezithin | Eigelblecithin | Eieröl
    es: lecitina de huevo
    it: lecitina d'uovo | lecitina di uovo
    nl: eilecithine
    pt: lecitina de ovo
    pl: lecytyna jajeczna | lecytyna z jaj
    short: The natural emulsifier of egg yolk, extracted for use on its own.
    more: It is dearer than the plant kinds and mostly kept for infant formula and medicines. Soya and sunflower lecithin do the same work.
  - id: egg-wash
    name: Egg wash
    origin: animal
    kind: egg
    en: egg wash | egg glaze
    fr: dorure à l'œuf | dorure aux œufs
    de: Eistreiche | Eiglasur | Eiaustrich | Eianstrich
    es: baño de huevo
    it: doratura all'uovo
    nl: eiglans | eistrijksel
    pt: ovo para pincelar
    pl: glazura jajeczna
    short: Beaten egg brushed on to dough before baking.
    more: It gives pies and buns their golden shine, even when the dough has no egg. Soya drink with a little syrup browns almost as well.
  - id: eggshell
    name: Eggshell
    origin: animal
    kind: egg
    en: eggshell | eggshell membrane | eggshell calcium
    fr: coquille d'œuf | coquilles d'œufs | membrane de coquille d'œuf
    de: Eierschale | Eischale | Eierschalenmembran
    es: cáscara de huevo | membrana de huevo
    it: guscio d'uovo | membrana d'uovo
    nl: eierschaal | eierschalen | eischaal | eierschaalmembraan
    pt: casca de ovo
    pl: skorupki jaj | skorupka jaja | błona skorupy jaja
    short: The ground shell of hens' eggs, or the membrane that lines it.
    more: Egg-breaking plants sell it on for calcium and joint supplements. Calcium from limestone or red algae involves no birds.
  - id: quail-egg
    name: Quail egg
    origin: animal
    kind: egg
    en: quail egg | quail eggs | quail's egg
    fr: œuf de caille | œufs de caille
    de: Wachtelei | Wachteleier
    es: huevo de codorniz | huevos de codorniz
    it: uovo di quaglia | uova di quaglia
    nl: kwartelei | kwarteleieren | kwarteleitjes
    pt: ovo de codorna | ovos de codorna | ovos de codorniz
    pl: jaja przepiórcze | jajka przepiórcze
    short: The small speckled egg of the farmed Japanese quail.
    more: The birds are mostly caged, and the eggs are sold boiled in jars or tins. Marinated tofu cubes take their place in salads and hotpots.
  - id: duck-egg
    name: Duck or goose egg
    origin: animal
    kind: egg
    en: duck egg | duck eggs | goose egg | goose eggs | century egg | salted egg | salted egg yolk | balut
    fr: œuf de cane | œufs de cane | œuf d'oie
    de: Entenei | Enteneier | Gänseei | Gänseeier
    es: huevo de pato | huevo de oca
    it: uovo di anatra | uova di anatra | uova d'oca
    nl: eendenei | eendeneieren | ganzenei | ganzeneieren
    pt: ovo de pata | ovos de pata | ovo de gansa
    pl: jaja kacze | jaja gęsie
    short: The large, rich egg of a farmed duck or goose.
    more: Salted duck yolks fill mooncakes and flavour Asian crisps. Plain lotus or red bean fillings are the ones to check instead.
  - id: liquid-egg
    name: Liquid and boiled egg
    origin: animal
    kind: egg
    en: liquid egg | boiled egg | hard boiled egg | pickled egg
    fr: œuf liquide | œuf dur | œufs durs
    de: Stangenei | Solei | Soleier
    es: huevo líquido | huevo duro | huevo hilado
    it: uovo sodo | uova sode
    nl: vloeibaar ei | gekookt ei | struif
    pt: ovo líquido | ovo cozido | fios de ovos
    pl: jajko na twardo | jaja gotowane
    short: Hens' eggs shelled by machine and sold to factories by the tank or ready cooked.
    more: These often come from caged flocks, since the carton codes do not reach the final label. Tofu with black salt tastes much like them in a sandwich.
