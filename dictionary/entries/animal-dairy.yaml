category: animal
entries:
  - id: milk
    name: Milk
    origin: animal
    kind: dairy
    en: milk | cow's milk | cows milk | cow milk | dairy milk | whole milk | wholemilk | skim milk | skimmilk | milky | half and half | half & half | doodh | dudh | haymilk
    fr: lait | laits | lait de vache | lacté | lactée
    de: Milch | Kuhmilch | Vollmilch | Magermilch | Rohmilch | Heumilch | Weidemilch | Alpenmilch | Biomilch
    es: leche | leche de vaca
    it: latte | latte vaccino | latte di mucca | latte di vacca
    nl: melk | koemelk | weidemelk
    pt: leite | leite de vaca
    pl: mleko | mleka | mlekiem | mleku | mleko krowie | mleka krowiego
    short: The liquid that cows make to feed their calves, and cow's milk unless the label names another animal.
    more: Skimmed, dried and lactose-free milk all come from the same udder. Soya and oat drinks stand in for it in nearly any recipe.
  - id: dairy
    name: Dairy
    origin: animal
    kind: dairy
    en: dairy | dairy product | dairy ingredient | dairy blend | milk product | milk derivative | milk ingredient | modified milk ingredients | milk component | lacteal
    fr: laitier | laitière | laitage | produit laitier | produits laitiers | substances laitières | substances laitières modifiées | dérivés du lait
    de: Milcherzeugnis | Milchprodukt | Milchbestandteil | Molkereiprodukt | Milchmischerzeugnis | Milchzubereitung | Milcherzeugnisse
    es: lácteo | láctea | derivados lácteos | producto lácteo | derivados de leche | derivados de la leche
    it: latticino | latticini | lattiero | lattiero caseario | caseario | latteo | derivati del latte
    nl: zuivel | zuivelproduct | melkbestanddeel | melkbestanddelen | melkproduct | melkderivaat
    pt: lácteo | láctea | laticínio | lacticínio | derivados de leite | derivados do leite | composto lácteo | bebida láctea
    pl: mleczny | nabiał | nabiału | nabiałowy | mleczarski | produkty mleczne | przetwory mleczne | pochodne mleka
    short: A general word for milk and anything made from it.
    more: Labels use it for blends of whey, milk protein and butterfat whose make-up varies. Whatever the blend, it began in a milking parlour, so look for a version marked dairy free.
  - id: milk-solids
    name: Milk solids
    origin: animal
    kind: dairy
    en: milk solids | milk solid | dairy solids | nonfat milk solids | non fat milk solids | milk solids non fat | dairy whitener | milk crumb | NFDM | MSNF | SMP
    fr: solides du lait | solides de lait | extrait sec de lait | matière sèche du lait | matières sèches laitières
    de: Milchtrockenmasse | Milchfeststoffe | Trockenmilch | Trockenmilcherzeugnis
    es: sólidos lácteos | sólidos de leche | sólidos de la leche
    it: solidi del latte | sostanza secca del latte
    nl: droge melkbestanddelen | vaste melkbestanddelen | melkdrogestof
    pt: sólidos de leite | sólidos do leite | sólidos lácteos
    pl: sucha masa mleczna | masa mleczna
    short: Everything that remains of milk once its water has been removed.
    more: Australian and Indian labels use the term for any mix of milk powder, whey and milk fat. It turns up in crisps and dark chocolate, where a plainer flavour often does without it.
  - id: milk-fat
    name: Milk fat
    origin: animal
    kind: dairy
    en: milkfat | butterfat | anhydrous milk fat | anhydrous milkfat | dairy fat
    fr: matière grasse laitière | matières grasses laitières | matière grasse de lait | matière grasse du lait | matière grasse butyrique | graisse butyrique | MGLA | matière grasse lactique | huile butyrique
    de: Milchfett | Butterfett | Butterreinfett
    es: grasa láctea | grasa de leche | grasa butírica | materia grasa láctea | grasa láctica
    it: grasso del latte | grasso di latte | grassi del latte | grasso butirrico
    nl: melkvet | botervet
    pt: gordura láctea | gordura de leite | gordura do leite | gordura anidra de leite | matéria gorda láctea | gordura butírica | matéria gorda butírica
    pl: tłuszcz mleczny | tłuszczu mlecznego | tłuszcz mlekowy | bezwodny tłuszcz mleczny
    short: The fat of milk, spun out of cream and freed of nearly all its water.
    more: Makers add a little to dark chocolate to soften it and delay a white bloom. Bars whose only fat is cocoa butter avoid it.
  - id: butter-oil
    name: Butter oil
    origin: animal
    kind: dairy
    en: butteroil | concentrated butter | clarified butter | AMF
    fr: beurre concentré | huile de beurre | beurre clarifié | beurre pâtissier
    de: Butteröl | Butterschmalz | Bratbutter
    es: aceite de mantequilla | mantequilla concentrada | mantequilla clarificada | aceite de manteca
    it: burro anidro | burro concentrato | burro chiarificato | olio di burro
    nl: boterolie | boterconcentraat | geklaarde boter
    pt: óleo de manteiga | manteiga concentrada | manteiga clarificada
    pl: olej maślany | masło klarowane | masło skoncentrowane
    short: Butter that has been melted and stripped of its water and protein.
    more: Despite the word oil, it is pure dairy fat, used in pastry and ice cream because it keeps well. Refined coconut oil behaves much the same way.
  - id: milk-protein
    name: Milk protein
    origin: animal
    kind: dairy
    en: milk protein | milkprotein | dairy protein | lactoprotein | milk protein concentrate | milk protein isolate | MPC | lactium
    fr: protéine de lait | protéines de lait | protéines du lait | protéines laitières | lactoprotéine | protéine lactique | protéines lactiques
    de: Milcheiweiß | Milchprotein | Milcheiweißerzeugnis
    es: proteína de leche | proteínas de leche | proteínas de la leche | proteína láctea | proteínas lácteas | lactoproteína
    it: proteine del latte | proteina del latte | proteine di latte | lattoproteine
    nl: melkeiwit | melkeiwitten | melkproteïne
    pt: proteína do leite | proteínas do leite | proteína de leite | proteínas de leite | proteína láctea | proteínas lácteas
    pl: białko mleka | białka mleka | białek mleka | białka mleczne
    short: Casein and whey protein, filtered together out of skimmed milk.
    more: It firms yogurt and raises the protein figure of bars and shakes. Hydrolysing it makes it easier to digest but no less dairy, so choose products based on pea or soya.
  - id: casein
    name: Casein
    origin: animal
    kind: dairy
    en: casein | rennet casein | micellar casein | acid casein | casein phosphopeptide | recaldent
    fr: caséine
    de: Kasein | Casein | Labkasein
    es: caseína
    it: caseina | caseine
    nl: caseïne | kaasstof
    pt: caseína
    pl: kazeina | kazeinowy
    short: The main protein of milk, which clots to form curd.
    more: It gives imitation cheese its stretch and is used to clear some white wines. Check for it in soya cheeses and in creamers that call themselves non-dairy.
  - id: caseinate
    name: Caseinate
    origin: animal
    kind: dairy
    en: caseinate | sodium caseinate | calcium caseinate | potassium caseinate | magnesium caseinate | ammonium caseinate | iron caseinate | zinc caseinate
    fr: caséinate | caséinate de sodium | caséinate de calcium | caséinate de potassium | caséinate de magnésium
    de: Kaseinat | Caseinat | Natriumkaseinat | Natriumcaseinat | Calciumcaseinat | Calciumkaseinat | Kalziumkaseinat | Kaliumcaseinat | Kaliumkaseinat
    es: caseinato | caseinato de sodio | caseinato sódico | caseinato de calcio | caseinato cálcico | caseinato de potasio
    it: caseinato | caseinato di sodio | caseinato di calcio | caseinato di potassio | sodio caseinato | calcio caseinato
    nl: caseïnaat | caseïnaten | natriumcaseïnaat | calciumcaseïnaat | kaliumcaseïnaat
    pt: caseinato | caseinato de sódio | caseinato de cálcio | caseinato de potássio
    pl: kazeinian | kazeinian sodu | kazeinian wapnia | kazeinian potasu
    short: Milk casein treated with an alkali so that it dissolves in water.
    more: The sodium or calcium in the name can make it look like a mineral salt. It often hides in coffee whitener and coconut milk powder, so look for brands that use acacia gum instead.
  - id: lactose
    name: Lactose
    origin: animal
    kind: dairy
    en: lactose | milk sugar | lactose monohydrate
    fr: lactose | sucre de lait | sucre du lait
    de: Laktose | Lactose | Milchzucker
    es: lactosa | azúcar de leche
    it: lattosio | zucchero del latte | zucchero di latte
    nl: lactose | melksuiker
    pt: lactose | açúcar do leite
    pl: laktoza | laktozy | laktozę | cukier mleczny | cukier mlekowy
    short: The sugar of milk, crystallised from the whey that cheesemaking leaves.
    more: It carries flavours in crisp seasonings and bulks out tablets. Lactic acid and the lactates sound similar but are normally fermented from plant sugars.
  - id: lactulose
    name: Lactulose
    origin: animal
    kind: dairy
    en: lactulose
    fr: lactulose
    de: Laktulose | Lactulose
    es: lactulosa
    it: lattulosio
    nl: lactulose
    pt: lactulose
    pl: laktuloza
    short: An indigestible sugar made by rearranging the lactose of milk.
    more: It is sold as a laxative and added to a few foods to feed gut bacteria. Inulin from chicory is a plant prebiotic with no dairy starting point.
  - id: galacto-oligosaccharides
    name: Galacto-oligosaccharides
    origin: animal
    kind: dairy
    en: galacto-oligosaccharide | galacto-oligosaccharides
    fr: galacto-oligosaccharide
    de: Galacto-Oligosaccharide | Galakto-Oligosaccharide
    es: galactooligosacárido
    it: galatto-oligosaccaridi
    nl: galacto-oligosachariden | galacto-oligosacchariden
    pt: galacto-oligossacarídeo
    pl: galaktooligosacharydy
    short: Short chains of sugar built by enzymes from milk lactose.
    more: Infant formula uses them to mimic the fibre of breast milk. Fructo-oligosaccharides, which often appear beside them, are the plant equivalent.
  - id: whey
    name: Whey
    origin: animal
    kind: dairy
    en: whey | sweet whey | acid whey | milk serum | whey solids | milk whey
    fr: lactosérum | petit-lait | sérum de lait
    de: Molke | Molken | Süßmolke | Sauermolke | Molkenerzeugnis | Milchserum | Sirte | Käsemilch
    es: suero de leche | lactosuero | suero lácteo | suero | suero de queso | suero lácteo dulce | lactoserum
    it: siero di latte | siero del latte | siero | lattosiero | lattoinnesto
    nl: wei | melkwei | weipoeder | melkweipoeder | weiproduct | kaaswei | weiderivaat | weibestanddelen | weiconcentraat | weipoederconcentraat | weifiltraat | weifiltraatpoeder
    pt: soro de leite | soro lácteo | soro do leite | soro | lactossoro | lactosoro
    pl: serwatka | serwatki | serwatkowy | serwatkę
    short: The watery part of milk that is left when curds are strained off for cheese.
    more: Dried, it adds protein and browning to crisps, bread and chocolate. It always comes from an animal's milk. Look for pea or soya protein in its place.
  - id: whey-protein
    name: Whey protein
    origin: animal
    kind: dairy
    en: whey protein | whey isolate | whey protein isolate | whey protein concentrate | WPC | WPI | simplesse
    fr: protéine de lactosérum | protéines de lactosérum | protéines sériques | whey | protéines de sérum
    de: Molkeneiweiß | Molkenprotein | Molkeneiweißkonzentrat | Whey
    es: proteína de suero | proteínas de suero | proteína de suero de leche | seroproteína | whey
    it: sieroproteine | proteine del siero di latte | proteine del siero del latte | whey
    nl: wei-eiwit | wei-eiwitten | weiproteïne | wei-eiwitconcentraat | wei-eiwitisolaat | whey
    pt: proteína de soro de leite | proteína do soro do leite | proteína do soro de leite | whey
    pl: białko serwatkowe | białka serwatkowe | białek serwatkowych | whey
    short: The soluble proteins of milk, concentrated from cheese whey.
    more: It is the usual base of sports shakes and protein bars. A blend of pea and rice protein gives a similar spread of amino acids without the cow.
  - id: lactalbumin
    name: Lactalbumin
    origin: animal
    kind: dairy
    en: lactalbumin | lactoalbumin | alpha-lactalbumin | milk albumin
    fr: lactalbumine | lactoalbumine
    de: Lactalbumin | Laktalbumin | Milchalbumin
    es: lactoalbúmina | lactalbúmina
    it: lattoalbumina | lattalbumina
    nl: lactalbumine | lactoalbumine
    pt: lactalbumina | lactoalbumina
    pl: laktoalbumina | laktalbumina
    short: One of the proteins in the whey of cow's milk.
    more: It enriches infant formula and medical drinks. The name sounds like egg albumen, but this one is dairy, and soya protein is the usual replacement.
  - id: lactoglobulin
    name: Lactoglobulin
    origin: animal
    kind: dairy
    en: lactoglobulin | beta-lactoglobulin
    fr: lactoglobuline | bêta-lactoglobuline
    de: Lactoglobulin | Laktoglobulin
    es: lactoglobulina | betalactoglobulina
    it: lattoglobulina | beta-lattoglobulina
    nl: lactoglobuline
    pt: lactoglobulina
    pl: laktoglobulina
    short: The most plentiful protein in cow's whey.
    more: It foams and gels well and is a common cause of milk allergy. A few firms now brew a copy with microbes, which the pack will advertise as animal-free.
  - id: lactoferrin
    name: Lactoferrin
    origin: animal
    kind: dairy
    en: lactoferrin | apolactoferrin
    fr: lactoferrine
    de: Lactoferrin | Laktoferrin
    es: lactoferrina
    it: lattoferrina
    nl: lactoferrine
    pt: lactoferrina
    pl: laktoferyna
    short: An iron-binding protein extracted from skimmed milk or whey.
    more: Thousands of litres of milk yield a single kilogram for formula and supplements. Iron tablets based on ferrous salts have no dairy source.
  - id: lactoperoxidase
    name: Lactoperoxidase
    origin: animal
    kind: dairy
    en: lactoperoxidase
    fr: lactoperoxydase
    de: Lactoperoxidase | Laktoperoxidase
    es: lactoperoxidasa
    it: lattoperossidasi
    nl: lactoperoxidase
    pt: lactoperoxidase
    pl: laktoperoksydaza
    short: An antibacterial enzyme separated from cow's milk.
    more: It appears in some toothpastes, dry-mouth gels and supplements. Versions that rely on xylitol alone leave the milk out.
  - id: milk-permeate
    name: Milk permeate
    origin: animal
    kind: dairy
    en: permeate | milk permeate | whey permeate | dairy product solids | retentate | milk retentate
    fr: perméat | rétentat
    de: Permeat | Molkenpermeat | Milchpermeat | Retentat
    es: permeado | retenido lácteo
    it: permeato | retentato
    nl: permeaat | weipermeaat | melkpermeaat | retentaat
    pt: permeado | permeato
    pl: permeat | permeatu | retentat
    short: The lactose and minerals that pass through the filter when protein is taken out of milk or whey.
    more: It is a cheap filler that also lets bakers cut salt. American labels may call it dairy product solids, and maltodextrin does the same bulking job from starch.
  - id: milk-minerals
    name: Milk minerals
    origin: animal
    kind: dairy
    en: milk minerals | milk calcium | whey minerals | dairy minerals
    fr: minéraux du lait | minéraux de lait | calcium de lait | calcium laitier
    de: Milchmineralien | Milchcalcium | Milchmineralstoffe
    es: minerales de la leche | minerales lácteos | calcio lácteo
    it: minerali del latte | calcio del latte
    nl: melkmineralen | melkcalcium | melkzouten
    pt: minerais do leite | minerais lácteos | cálcio do leite
    pl: minerały mleczne | wapń z mleka
    short: Calcium phosphate and other salts recovered from whey.
    more: Although they are minerals, a cow supplied them. Calcium carbonate from limestone or seaweed fortifies food just as well.
  - id: milk-fat-globule-membrane
    name: Milk fat globule membrane
    origin: animal
    kind: dairy
    all: MFGM
    en: milk fat globule membrane | milk phospholipids | glycomacropeptide
    fr: membrane des globules gras du lait
    de: Milchfettkügelchenmembran
    es: membrana del glóbulo graso de la leche
    it: membrana del globulo di grasso del latte
    nl: melkvetbolletjesmembraan
    pt: membrana do glóbulo de gordura do leite
    pl: otoczka kuleczek tłuszczu mlecznego
    short: The thin coat of fat and protein that surrounds each droplet of cream.
    more: It is recovered from buttermilk or whey for premium infant formula. Sunflower lecithin supplies some of the same phospholipids from a plant.
  - id: colostrum
    name: Colostrum
    origin: animal
    kind: dairy
    all: colostrum
    en: beestings | first milk | kharvas
    de: Kolostrum | Biestmilch | Kolostralmilch | Erstmilch
    es: calostro
    it: colostro
    nl: biest | biestmelk
    pt: colostro
    pl: siara | siary | kolostrum
    short: The thick first milk that a cow or goat gives after birth.
    more: It is dried for supplements because it is rich in antibodies meant for the newborn. No plant makes anything like it, so such products are best simply skipped.
  - id: curd
    name: Curd
    origin: animal
    kind: dairy
    vegetarian: unsure
    en: milk curd | cheese curd | cheese curds | curd cheese | curds and whey | curds | junket
    fr: caillé | lait caillé | caillebotte
    de: Käsebruch | Dickmilch
    es: cuajada | leche cuajada
    it: cagliata | giuncata
    nl: wrongel
    pt: coalhada | leite coalhado
    pl: skrzep mleczny | skrzep | zsiadłe mleko | mleko zsiadłe
    short: The soft lumps that form when milk is set with acid or rennet.
    more: Pressed and ripened, they become cheese. Bean curd, or tofu, is made the same way from soya and is the plant counterpart.
  - id: cream
    name: Cream
    origin: animal
    kind: dairy
    en: cream | double cream | single cream | heavy cream | whipping cream | whipped cream | sweet cream | sweetcream | dairy cream | malai | chantilly
    fr: crème | crème fleurette | crème liquide | crème de lait | crème fouettée | crème entière | chantilly | gratin dauphinois
    de: Sahne | Rahm | Schlagsahne | Obers | Schlagobers | Süßrahm | Kaffeesahne | Vollrahm | Halbrahm | Nidel | Nidle
    es: nata | crema de leche | crema láctea | media crema | crema para batir | chantilly | crema batida | crema doble | crema fresca | crema entera | crema de vaca | doble crema
    it: panna | crema di latte | crema del latte | fior di panna | crema leggera
    nl: room | slagroom | kookroom | koffieroom
    pt: nata | natas | creme de leite
    pl: śmietanka | śmietanki | śmietankowy | śmietankę | kremówka
    short: The fatty layer that is skimmed or spun from the top of milk.
    more: It enriches soups, sauces, toffee and ice cream. Oat and soya creams pour and cook like it, and chilled coconut cream whips.
  - id: sour-cream
    name: Soured cream
    origin: animal
    kind: dairy
    all: smetana
    en: sour cream | soured cream | cultured cream | crema mexicana
    fr: crème aigre | crème sure | crème acidulée
    de: Sauerrahm | saure Sahne | Schmand | Schmant
    es: crema agria | nata agria | crema ácida | natilla costarricense
    it: panna acida
    nl: zure room
    pt: nata azeda | natas ácidas | creme azedo
    pl: śmietana | śmietany | śmietanowy | śmietanę | kwaśna śmietana
    short: Cream thickened and sharpened by lactic acid bacteria.
    more: It goes into dips and, dried, on to crisps. Blended cashews with lemon juice give the same tang without milk.
  - id: creme-fraiche
    name: Crème fraîche
    origin: animal
    kind: dairy
    all: crème fraîche
    fr: crème épaisse | crème d'Isigny
    de: Crème double | Crème légère
    es: nata fresca
    it: panna fresca
    nl: verse room
    pt: natas frescas
    short: A rich French cultured cream with about 30 per cent fat or more.
    more: Its fat keeps it from splitting in hot sauces, so ready meals often contain it. Cultured oat versions are sold in the same small tubs.
  - id: clotted-cream
    name: Clotted cream
    origin: animal
    kind: dairy
    all: clotted cream | kaymak | kajmak
    en: cornish cream | devonshire cream | devon cream | qishta | ashta
    short: A very thick cream that forms as a crust on slowly heated milk.
    more: Cornwall spreads it on scones and stirs it into fudge, and Turkey makes a cousin called kaymak. The solid top of a tin of coconut milk is the nearest plant match.
  - id: butter
    name: Butter
    origin: animal
    kind: dairy
    en: butter | buttered | dairy butter | creamery butter | makhan | makkhan | beurre noisette | beurre
    fr: beurre | beurré | beurre noisette
    de: Butter | Süßrahmbutter | Sauerrahmbutter | Markenbutter
    es: mantequilla | manteca de vaca | manteca de leche
    it: burro
    nl: boter | roomboter | grasboter
    pt: manteiga | amanteigado
    pl: masło | masła | masłem | maśle | maślany
    short: Cream churned until its fat gathers into a solid.
    more: A kilogram takes more than twenty litres of cow's milk. Cocoa, shea and nut butters share only the name, and plant blocks bake the same way.
  - id: buttermilk
    name: Buttermilk
    origin: animal
    kind: dairy
    en: buttermilk | butter milk | chaas | chhaas
    fr: babeurre | lait ribot | lait battu | lait de beurre
    de: Buttermilch
    es: suero de mantequilla | mazada | suero de manteca
    it: latticello
    nl: karnemelk | botermelk
    pt: leitelho | soro de manteiga
    pl: maślanka | maślanki | maślankowy
    short: The thin liquid left after churning butter, or milk soured to resemble it.
    more: Its acid lifts soda bread and pancakes, and it is the base of ranch dressing. Soya drink with a spoon of vinegar curdles into a good substitute.
  - id: ghee
    name: Ghee
    origin: animal
    kind: dairy
    all: ghee | ghi | smen | samneh | niter kibbeh
    en: desi ghee | cow ghee
    pt: manteiga de garrafa
    short: Butter simmered until its water has gone and it tastes nutty.
    more: It is made from cow or buffalo milk and is central to Indian sweets and curries. Vanaspati, sold as vegetable ghee, is hardened plant oil instead.
  - id: khoa
    name: Khoa
    origin: animal
    kind: dairy
    all: khoa | khoya | mawa | khowa | khava | rabri | rabdi | basundi
    short: Milk boiled down in an open pan to a thick paste or soft dough.
    more: It is the body of barfi, peda and gulab jamun. Sweets built on cashews or gram flour may do without it, though they can still hold ghee.
  - id: yogurt
    name: Yogurt
    origin: animal
    kind: dairy
    all: yogurt | yoghurt
    en: yoghourt | yogourt | greek yogurt | dahi | curd yogurt | matzoon
    fr: yaourt | yogourt | yoghourt
    de: Joghurt | Jogurt | Joghurterzeugnis
    es: yogur | yogures | yoghourt
    it: iogurt
    nl: hangop | joghurt | jogurt
    pt: iogurte
    pl: jogurt | jogurtu | jogurtowy
    short: Milk set by fermenting it with lactic acid bacteria.
    more: The powder also coats raisins and cereal bars. The same bacteria grow happily in soya, oat or coconut, and those pots name the plant first.
  - id: yogurt-drink
    name: Yogurt drink
    origin: animal
    kind: dairy
    all: lassi | ayran | doogh | Yakult | Actimel
    en: drinking yogurt
    fr: yaourt à boire
    de: Trinkjoghurt
    es: yogur líquido | yogur bebible
    it: yogurt da bere
    nl: drinkyoghurt
    pt: iogurte líquido
    pl: jogurt pitny
    short: Dairy yogurt thinned with water or milk, and salted or sweetened.
    more: Lassi is the Indian form and ayran the Turkish one. Blending soya yogurt with mango or mint makes either without milk.
  - id: kefir
    name: Kefir
    origin: animal
    kind: dairy
    all: kefir | kephir
    en: milk kefir
    pt: quefir
    pl: kefiru | kefirowy
    short: A sour, faintly fizzy milk fermented with grains of bacteria and yeast.
    more: It began in the Caucasus and is usually made from cow's milk. Water kefir is a different drink, brewed from sugar and fruit.
  - id: skyr
    name: Skyr
    origin: animal
    kind: dairy
    all: skyr
    short: A thick Icelandic food made from cultured, strained skimmed milk.
    more: Straining takes three or four litres of milk for each kilogram. High-protein soya pots are sold as its plant counterpart.
  - id: fermented-milk
    name: Fermented milk
    origin: animal
    kind: dairy
    all: filmjölk | viili | ryazhenka | amasi | koumiss | kumys
    en: cultured milk | soured milk | sour milk | acidophilus milk | laban | leben | kumis
    fr: lait fermenté | leben | lben
    de: Sauermilch | Schwedenmilch | Setzmilch
    es: leche fermentada | jocoque | kumis
    it: latte fermentato
    nl: gefermenteerde melk | zure melk
    pt: leite fermentado
    pl: mleko fermentowane | mleko acidofilne
    short: Milk soured on purpose with bacteria, to drink or to eat with a spoon.
    more: Small probiotic bottles are mostly this with sugar. Fermenting uses up some lactose but leaves the milk protein, so pick a cultured oat or soya shot.
  - id: condensed-milk
    name: Condensed milk
    origin: animal
    kind: dairy
    en: condensed milk | sweetened condensed milk
    fr: lait concentré sucré | lait condensé
    de: Kondensmilch | gezuckerte Kondensmilch
    es: leche condensada | lechera
    it: latte condensato
    nl: gecondenseerde melk
    pt: leite condensado
    pl: mleko zagęszczone | mleko skondensowane
    short: Cow's milk with most of its water removed, usually preserved with sugar.
    more: It is the base of fudge, caramel and Brazilian brigadeiros. Tins made from coconut or oats boil down in the same way.
  - id: evaporated-milk
    name: Evaporated milk
    origin: animal
    kind: dairy
    en: evaporated milk
    fr: lait évaporé | lait concentré non sucré
    de: evaporierte Milch
    es: leche evaporada
    it: latte evaporato
    nl: koffiemelk | geëvaporeerde melk
    pt: leite evaporado
    pl: mleko odparowane
    short: Unsweetened milk reduced to less than half its volume and sterilised.
    more: The heat gives it a cooked taste that suits coffee and pumpkin pie. Soya drink simmered down by half replaces it in baking.
  - id: dulce-de-leche
    name: Dulce de leche
    origin: animal
    kind: dairy
    all: dulce de leche | arequipe | manjar blanco
    en: milk caramel | milk jam | cajeta
    fr: confiture de lait
    de: Milchkaramell | Milchkonfitüre
    es: cajeta | manjar
    nl: melkkaramel
    pt: doce de leite
    pl: masa kajmakowa | kajmakowy | masa krówkowa
    short: Milk and sugar cooked slowly into a brown caramel spread.
    more: It fills alfajores across South America, and Mexican cajeta uses goat's milk. Date or coconut caramel gives a similar depth.
  - id: malted-milk
    name: Malted milk
    origin: animal
    kind: dairy
    all: Ovomaltine | Ovaltine
    en: malted milk | horlicks
    fr: lait malté
    de: Malzmilch
    es: leche malteada
    it: latte maltato
    nl: moutmelk
    pt: leite maltado
    pl: mleko słodowe
    short: A powder of whole milk dried together with malted barley and wheat flour.
    more: It flavours bedtime drinks, biscuits and the centres of chocolate balls. Plain malt extract carries the same taste with no milk.
  - id: goat-milk
    name: Goat's milk
    origin: animal
    kind: dairy
    en: goat's milk | goat milk | caprine milk
    fr: lait de chèvre
    de: Ziegenmilch | Geißenmilch
    es: leche de cabra
    it: latte di capra | latte caprino
    nl: geitenmelk
    pt: leite de cabra
    pl: mleko kozie | kozie mleko | mleka koziego
    short: The milk of dairy goats, sharper in taste than cow's milk.
    more: It is often sold as a gentler alternative, but it has lactose and casein and is just as much an animal product. Plant drinks are the only non-dairy choice.
  - id: sheep-milk
    name: Sheep's milk
    origin: animal
    kind: dairy
    en: sheep's milk | sheep milk | ewe's milk | ewe milk
    fr: lait de brebis
    de: Schafmilch | Schafsmilch
    es: leche de oveja
    it: latte di pecora | latte ovino
    nl: schapenmelk
    pt: leite de ovelha
    pl: mleko owcze | owcze mleko | mleka owczego
    short: The rich milk of ewes, with nearly twice the fat of cow's milk.
    more: Most goes into cheeses such as feta, pecorino and Roquefort. Cashew-based cheeses come closest to its richness.
  - id: buffalo-milk
    name: Buffalo milk
    origin: animal
    kind: dairy
    en: buffalo milk
    fr: lait de bufflonne | lait de bufflesse
    de: Büffelmilch
    es: leche de búfala
    it: latte di bufala | latte bufalino
    nl: buffelmelk
    pt: leite de búfala
    pl: mleko bawole | mleka bawolego
    short: The very creamy milk of the water buffalo.
    more: It supplies nearly half of India's milk and Italy's best-known mozzarella. Full-fat coconut milk matches its body in cooking.
  - id: camel-milk
    name: Camel, mare or donkey milk
    origin: animal
    kind: dairy
    en: camel milk | mare's milk | donkey milk | ass's milk | yak milk
    fr: lait de chamelle | lait de jument | lait d'ânesse
    de: Kamelmilch | Stutenmilch | Eselsmilch
    es: leche de camella | leche de yegua | leche de burra
    it: latte di cammella | latte di cavalla | latte d'asina | latte di asina
    nl: kamelenmelk | paardenmelk | ezelinnenmelk
    pt: leite de camela | leite de égua | leite de burra
    pl: mleko wielbłądzie | mleko klaczy | mleko kobyle | mleko ośle
    short: Milk from less usual dairy animals, mostly sold dried as a health food.
    more: Yields are small, and the mother usually lets down milk only with her young close by. A fortified plant drink supplies the calcium without the animal.
  - id: lactose-free-milk
    name: Lactose-free milk
    origin: animal
    kind: dairy
    en: lactose free milk | lactose reduced milk
    fr: lait sans lactose | lait délactosé
    de: laktosefreie Milch
    es: leche sin lactosa | leche deslactosada
    it: latte senza lattosio | latte delattosato
    nl: lactosevrije melk
    pt: leite sem lactose | leite zero lactose
    pl: mleko bez laktozy | mleko bezlaktozowe
    short: Ordinary cow's milk whose sugar has been split by the enzyme lactase.
    more: It is shelved beside plant drinks but keeps all of its milk protein and fat. Check that the carton names oats, soya or nuts.
  - id: filled-milk
    name: Filled milk
    origin: animal
    kind: dairy
    en: filled milk | fat filled milk | recombined milk | toned milk | milk replacer powder
    fr: lait réengraissé | lait recombiné
    de: Filled Milk | rekombinierte Milch
    es: leche rellena | leche recombinada | leche con grasa vegetal
    it: latte ricombinato
    nl: gerecombineerde melk
    pt: leite recombinado | mistura láctea
    pl: mleko rekombinowane
    short: Skimmed milk with fat put back in, often palm oil in place of cream.
    more: The vegetable fat on the label can mislead, since the rest is dairy. Coconut milk powder without caseinate is wholly plant.
  - id: infant-milk
    name: Infant milk
    origin: animal
    kind: dairy
    en: infant milk | follow-on milk | growing up milk
    fr: lait infantile | lait de suite | lait de croissance | préparation de suite
    de: Anfangsmilch | Folgemilch | Säuglingsmilch
    es: leche de continuación | leche infantil
    it: latte di proseguimento | latte per lattanti
    nl: opvolgmelk | zuigelingenmelk
    pt: leite de transição | leite para lactentes
    pl: mleko modyfikowane | mleko następne
    short: Cow's or goat's milk adjusted to suit babies, and used in some baby cereals.
    more: It usually holds fish oil as well. Ordinary plant drinks are not safe replacements for infants, so ask a health professional about soya or rice formula.
  - id: whey-cream
    name: Whey cream and butter
    origin: animal
    kind: dairy
    vegetarian: unsure
    en: whey cream | whey butter
    fr: crème de lactosérum | beurre de lactosérum
    de: Molkenrahm | Molkensahne | Molkenbutter
    es: nata de suero | mantequilla de suero
    it: crema di siero | panna di siero | burro di siero
    nl: weiroom | weiboter
    pt: creme de soro | creme de soro de leite | manteiga de soro
    pl: śmietanka serwatkowa | masło serwatkowe
    short: Fat skimmed from cheese whey, and the butter churned from it.
    more: It is cheaper than fresh cream and may carry traces of rennet. Bakers who avoid dairy use a block of shea or palm fat.
  - id: lactobionic-acid
    name: Lactobionic acid
    origin: animal
    kind: dairy
    en: lactobionic acid
    fr: acide lactobionique
    de: Lactobionsäure
    es: ácido lactobiónico
    it: acido lattobionico
    nl: lactobionzuur
    pt: ácido lactobiónico
    pl: kwas laktobionowy
    short: An acid made by oxidising milk sugar.
    more: Its calcium salt firms instant puddings and carries calcium in syrups. Calcium gluconate is the equivalent made from glucose.
  - id: cultured-whey
    name: Cultured whey
    origin: animal
    kind: dairy
    en: cultured whey | fermented whey | whey culture
    fr: lactosérum fermenté | sérum d'ensemencement | sérum naturel
    de: fermentierte Molke | Molkenkultur
    es: suero fermentado
    it: siero innesto | siero fermentato
    nl: gefermenteerde wei
    pt: soro fermento | soro fermentado
    pl: serwatka fermentowana
    short: Whey soured by bacteria, used to start cheeses or to keep bread from going mouldy.
    more: Bakers choose it because it reads better than a preservative's name. Cultured wheat flour does the same without milk.
  - id: milk-sweet
    name: Milk sweet
    origin: animal
    kind: dairy
    all: gulab jamun | rasgulla | rasmalai | barfi | burfi | kalakand | kheer | brigadeiro
    en: sandesh | milk cake | milk peda | kesar peda
    es: glorias | jamoncillo
    pt: beijinho
    short: A sweet made by boiling milk down with sugar, or from fresh curds in syrup.
    more: Most also hold ghee or butter. Sweets based on cashews or coconut are sometimes free of milk, so read their own lists.
