category: substance
entries:
  - id: e330
    name: Citric acid
    origin: plant
    number: E330
    en: citric acid
    fr: acide citrique
    de: Citronensäure | Zitronensäure
    es: ácido cítrico
    it: acido citrico
    nl: citroenzuur
    pt: ácido cítrico
    pl: kwas cytrynowy | kwasek cytrynowy | kwasu cytrynowego
    short: The sour acid of lemons, now made by fermenting sugar with a mould.
    more: It sharpens drinks and sweets and keeps tinned tomatoes safely acid. The mould, Aspergillus niger, feeds on molasses or maize syrup.

  - id: e300
    name: Vitamin C
    origin: plant
    number: E300
    en: ascorbic acid | L-ascorbic acid | vitamin C | vit C | ascorbate
    fr: acide ascorbique | acide L-ascorbique | vitamine C
    de: Ascorbinsäure | L-Ascorbinsäure | Askorbinsäure | Vitamin C
    es: ácido ascórbico | ácido L-ascórbico | vitamina C
    it: acido ascorbico | acido L-ascorbico | vitamina C
    nl: ascorbinezuur | L-ascorbinezuur | vitamine C
    pt: ácido ascórbico | ácido L-ascórbico | vitamina C
    pl: kwas askorbinowy | kwas L-askorbinowy | witamina C
    short: Ascorbic acid, a vitamin made from glucose that also stops food from browning.
    more: Bakers add it to flour to strengthen dough. It is produced from maize or wheat sugar by fermentation and chemistry, whichever name the label uses.

  - id: e270
    name: Lactic acid
    origin: plant
    number: E270
    en: lactic acid | L-lactic acid
    fr: acide lactique
    de: Milchsäure
    es: ácido láctico
    it: acido lattico
    nl: melkzuur
    pt: ácido láctico | ácido lático
    pl: kwas mlekowy | kwasu mlekowego
    short: A mild acid made by bacteria fermenting beet, cane or maize sugar.
    more: It is named after the sour milk in which it was discovered, but the commercial acid is not made from dairy. It gives olives, pickles and vegan cheeses their tang.

  - id: e260
    name: Acetic acid
    origin: plant
    number: E260
    en: acetic acid | glacial acetic acid | ethanoic acid
    fr: acide acétique
    de: Essigsäure
    es: ácido acético
    it: acido acetico
    nl: azijnzuur
    pt: ácido acético
    pl: kwas octowy
    short: The acid that makes vinegar sour.
    more: It is fermented from alcohol or synthesised from methanol, and neither route uses animals. Chip-shop "non-brewed condiment" is this acid with water and colour.

  - id: e296
    name: Malic acid
    origin: plant
    number: E296
    en: malic acid | DL-malic acid | L-malic acid
    fr: acide malique
    de: Äpfelsäure | Apfelsäure
    es: ácido málico
    it: acido malico
    nl: appelzuur
    pt: ácido málico
    pl: kwas jabłkowy
    short: The tart acid of green apples, mostly made synthetically.
    more: Its sourness lingers longer than that of citric acid. It is never animal, but the sour gummies it coats often contain gelatine.

  - id: e297
    name: Fumaric acid
    origin: plant
    number: E297
    en: fumaric acid
    fr: acide fumarique
    de: Fumarsäure
    es: ácido fumárico
    it: acido fumarico
    nl: fumaarzuur
    pt: ácido fumárico
    pl: kwas fumarowy
    short: A strong, slow-dissolving food acid named after the fumitory plant.
    more: It keeps tortillas from going mouldy and drink powders from caking. Industry makes it from butane or by fermentation.

  - id: e334
    name: Tartaric acid
    origin: plant
    number: E334
    en: tartaric acid | L-tartaric acid
    fr: acide tartrique | acide L-tartrique
    de: Weinsäure | L-Weinsäure | Weinsteinsäure
    es: ácido tartárico | ácido L-tartárico
    it: acido tartarico | acido L-tartarico
    nl: wijnsteenzuur
    pt: ácido tartárico
    pl: kwas winowy | kwas L-winowy
    short: The main acid of grapes, recovered from the residues of winemaking.
    more: It gives sherbet its bite and reacts with soda in baking powders. The refined crystals are purely a fruit acid.

  - id: e338
    name: Phosphoric acid
    origin: plant
    number: E338
    en: phosphoric acid | orthophosphoric acid
    fr: acide phosphorique | acide orthophosphorique
    de: Phosphorsäure
    es: ácido fosfórico | ácido ortofosfórico
    it: acido fosforico | acido ortofosforico
    nl: fosforzuur
    pt: ácido fosfórico
    pl: kwas fosforowy | kwas ortofosforowy
    short: A mineral acid that gives cola its dry sharpness.
    more: It is made from mined phosphate rock. Bones were a source in the nineteenth century and are not one now.

  - id: e306
    name: Tocopherols
    origin: plant
    number: E306
    en: tocopherol | tocopherols | mixed tocopherols | tocopherol-rich extract | vitamin E | vit E
    fr: tocophérol | tocophérols | extrait riche en tocophérols | extraits riches en tocophérols | vitamine E
    de: Tocopherol | Tocopherole | stark tocopherolhaltige Extrakte | stark tocopherolhaltiger Extrakt | tocopherolhaltige Extrakte | Vit E
    es: tocoferol | tocoferoles | extracto rico en tocoferoles | mezcla de tocoferoles | vitamina E
    it: tocoferolo | tocoferoli | estratto ricco di tocoferolo | estratto ricco di tocoferoli | estratto ricco in tocoferolo | vitamina E
    nl: tocoferol | tocoferolen | tocoferolrijk extract | tocoferolrijke extracten | vitamine E
    pt: tocoferol | tocoferóis | extrato rico em tocoferóis | mistura de tocoferóis | vitamina E
    pl: tokoferol | tokoferole | mieszanina tokoferoli | ekstrakt bogaty w tokoferol | witamina E
    short: Vitamin E, distilled from vegetable oils and used to keep fats fresh.
    more: It is collected while soya, sunflower or rapeseed oil is being refined. Cereals and nut bars list it as a plant alternative to synthetic antioxidants.

  - id: e307
    name: Alpha-tocopherol
    origin: plant
    number: E307
    otherNumbers: E307a | E307b | E307c
    en: alpha-tocopherol | d-alpha-tocopherol | dl-alpha-tocopherol
    fr: alpha-tocophérol | dl-alpha-tocophérol
    de: Alpha-Tocopherol | DL-alpha-Tocopherol
    es: alfa-tocoferol | dl-alfa-tocoferol
    it: alfa-tocoferolo | dl-alfa-tocoferolo
    nl: alfa-tocoferol | dl-alfa-tocoferol
    pt: alfa-tocoferol | dl-alfa-tocoferol
    pl: alfa-tokoferol | dl-alfa-tokoferol
    short: The form of vitamin E that the body uses best, added to protect oils.
    more: A "d" before the name means it came from seed oil and "dl" means it is synthetic. Neither kind is drawn from animals.

  - id: tocopheryl-acetate
    name: Vitamin E acetate
    origin: plant
    en: tocopheryl acetate | tocopherol acetate | alpha-tocopheryl acetate | alpha-tocopherol acetate | dl-alpha-tocopheryl acetate | dl-alpha-tocopherol acetate | d-alpha-tocopheryl acetate | vitamin E acetate
    fr: acétate de tocophéryle | acétate de dl-alpha-tocophéryle | acétate d'alpha-tocophérol | acétate de vitamine E
    de: Tocopherylacetat | DL-alpha-Tocopherylacetat | Vitamin-E-Acetat
    es: acetato de tocoferilo | acetato de dl-alfa-tocoferilo | acetato de tocoferol | acetato de vitamina E
    it: acetato di tocoferile | dl-alfa-tocoferil acetato | tocoferil acetato
    nl: tocoferylacetaat | dl-alfa-tocoferylacetaat
    pt: acetato de tocoferol | acetato de dl-alfa-tocoferila | acetato de tocoferilo
    pl: octan tokoferylu | octan dl-alfa-tokoferylu
    short: A stable form of vitamin E used to fortify cereals and drinks.
    more: Joining the vitamin to acetic acid stops air from spoiling it. It is synthetic or made from seed oil; in capsules, the shell is the part to check.

  - id: e308
    name: Gamma-tocopherol
    origin: plant
    number: E308
    en: gamma-tocopherol
    fr: gamma-tocophérol
    de: Gamma-Tocopherol
    es: gamma-tocoferol
    it: gamma-tocoferolo
    nl: gamma-tocoferol
    pt: gama-tocoferol
    pl: gamma-tokoferol
    short: A synthetic copy of the form of vitamin E most plentiful in soya oil.
    more: It guards frying fats better than it nourishes people. It is seldom sold alone, and has no animal source.

  - id: e309
    name: Delta-tocopherol
    origin: plant
    number: E309
    en: delta-tocopherol
    fr: delta-tocophérol
    de: Delta-Tocopherol
    es: delta-tocoferol
    it: delta-tocoferolo
    nl: delta-tocoferol
    pt: delta-tocoferol
    pl: delta-tokoferol
    short: A minor form of vitamin E that stands up well to heat.
    more: The numbered additive is made synthetically, and seed oils hold it naturally. Its only job in food is to delay rancidity.

  - id: e392
    name: Rosemary extract
    origin: plant
    number: E392
    en: rosemary extract | extract of rosemary | extracts of rosemary | rosemary oleoresin
    fr: extrait de romarin | extraits de romarin
    de: Rosmarinextrakt | Extrakt aus Rosmarin | Extrakte aus Rosmarin
    es: extracto de romero | extractos de romero
    it: estratto di rosmarino | estratti di rosmarino
    nl: rozemarijnextract | extracten van rozemarijn
    pt: extrato de alecrim | extratos de alecrim | extrato de rosmaninho | extracto de rosmaninho
    pl: ekstrakt z rozmarynu | ekstrakty z rozmarynu | wyciąg z rozmarynu
    short: An antioxidant drawn from rosemary leaves, with most of the flavour removed.
    more: Its carnosic acid keeps the oil in crisps and crackers from turning stale. It is a herb product, usually carried in vegetable oil.

  - id: e301
    name: Sodium ascorbate
    origin: plant
    number: E301
    en: sodium ascorbate | sodium L-ascorbate
    fr: ascorbate de sodium | L-ascorbate de sodium
    de: Natriumascorbat | Natrium-L-Ascorbat
    es: ascorbato de sodio | ascorbato sódico | L-ascorbato de sodio
    it: ascorbato di sodio | sodio ascorbato | L-ascorbato di sodio
    nl: natriumascorbaat | natrium-L-ascorbaat
    pt: ascorbato de sódio | L-ascorbato de sódio
    pl: askorbinian sodu | L-askorbinian sodu
    short: A non-acidic salt of vitamin C, made from plant glucose.
    more: It fortifies cereals without souring them. Its other big use is fixing the pink of ham and bacon, where the meat is the issue.

  - id: e302
    name: Calcium ascorbate
    origin: plant
    number: E302
    en: calcium ascorbate
    fr: ascorbate de calcium
    de: Calciumascorbat
    es: ascorbato de calcio | ascorbato cálcico
    it: ascorbato di calcio
    nl: calciumascorbaat
    pt: ascorbato de cálcio
    pl: askorbinian wapnia
    short: Vitamin C combined with mineral calcium.
    more: Packed apple slices are dipped in it to stay white and crisp. The calcium is from limestone and the vitamin from fermented sugar.

  - id: e303
    name: Potassium ascorbate
    origin: plant
    number: E303
    en: potassium ascorbate
    fr: ascorbate de potassium
    de: Kaliumascorbat
    es: ascorbato de potasio | ascorbato potásico
    it: ascorbato di potassio
    nl: kaliumascorbaat
    pt: ascorbato de potássio
    pl: askorbinian potasu
    short: A sodium-free salt of vitamin C, approved as an antioxidant in Australia.
    more: It is made by neutralising sugar-derived ascorbic acid with potash. You are likelier to see it in supplements than in food.

  - id: e304
    name: Ascorbyl palmitate
    origin: either
    number: E304
    otherNumbers: E305
    sources: soya | rapeseed | palm | coconut | sunflower
    en: ascorbyl palmitate | L-ascorbyl palmitate | ascorbyl stearate | fatty acid esters of ascorbic acid | vitamin C palmitate
    fr: palmitate d'ascorbyle | palmitate de L-ascorbyle | stéarate d'ascorbyle | esters d'acides gras de l'acide ascorbique
    de: Ascorbylpalmitat | L-Ascorbylpalmitat | Ascorbylstearat | Fettsäureester der Ascorbinsäure
    es: palmitato de ascorbilo | palmitato de L-ascorbilo | estearato de ascorbilo | ésteres de ácidos grasos del ácido ascórbico | palmitato ascorbilo
    it: palmitato di ascorbile | ascorbil palmitato | stearato di ascorbile | esteri dell'acido ascorbico con acidi grassi
    nl: ascorbylpalmitaat | ascorbylstearaat | vetzuuresters van ascorbinezuur
    pt: palmitato de ascorbilo | palmitato de ascorbila | estearato de ascorbilo | ésteres de ácidos gordos do ácido ascórbico
    pl: palmitynian askorbylu | stearynian askorbylu | estry kwasów tłuszczowych i kwasu askorbinowego
    short: Vitamin C attached to a fatty acid so that it dissolves in oil.
    more: It protects the fat in instant mash and infant formula. The fatty acid is generally from palm but may be from animal fat, so ask if there is no vegan claim.

  - id: e310
    name: Propyl gallate
    origin: plant
    number: E310
    en: propyl gallate
    fr: gallate de propyle
    de: Propylgallat
    es: galato de propilo
    it: gallato di propile
    nl: propylgallaat
    pt: galato de propilo | galato de propila
    pl: galusan propylu
    short: An antioxidant made from plant tannin and a synthetic alcohol.
    more: Gallic acid is named after oak galls and has no link with animal gall. It is often added to lard, so see which fat it is protecting.

  - id: e311
    name: Octyl gallate
    origin: plant
    number: E311
    en: octyl gallate
    fr: gallate d'octyle
    de: Octylgallat
    es: galato de octilo
    it: gallato di ottile
    nl: octylgallaat
    pt: galato de octilo
    pl: galusan oktylu
    short: A fat-soluble antioxidant based on gallic acid from plant tannins.
    more: It was used in margarine and frying oil until the EU removed it in 2018. Its octanol comes from coconut or petroleum.

  - id: e312
    name: Dodecyl gallate
    origin: plant
    number: E312
    otherNumbers: E313
    en: dodecyl gallate | lauryl gallate | ethyl gallate
    fr: gallate de dodécyle
    de: Dodecylgallat
    es: galato de dodecilo
    it: gallato di dodecile
    nl: dodecylgallaat
    pt: galato de dodecilo
    pl: galusan dodecylu
    short: A tannin-derived antioxidant for oils, now little used.
    more: The lauryl alcohol joined to it is made from palm kernel oil or ethylene. It and the related ethyl gallate, number 313, have no current EU approval.

  - id: e314
    name: Guaiac resin
    origin: plant
    number: E314
    en: guaiac resin | gum guaiac
    fr: résine de gaïac
    de: Guajakharz
    es: resina de guayaco
    it: resina di guaiaco
    nl: guajakhars
    pt: resina de guaiaco
    pl: żywica gwajakowa
    short: A resin from lignum vitae wood, one of the earliest food antioxidants.
    more: The resin is a tree product. It was mainly used to keep lard, so check the fat beside it.

  - id: e315
    name: Erythorbic acid
    origin: plant
    number: E315
    en: erythorbic acid | isoascorbic acid
    fr: acide érythorbique | acide isoascorbique
    de: Isoascorbinsäure | Erythorbinsäure
    es: ácido eritórbico | ácido isoascórbico
    it: acido eritorbico
    nl: erythorbinezuur
    pt: ácido eritórbico | ácido isoascórbico
    pl: kwas izoaskorbinowy | kwas erytorbowy
    short: A near twin of vitamin C that prevents browning but has almost no vitamin value.
    more: It is fermented from glucose. Frozen fruit and cured meats are its usual homes.

  - id: e316
    name: Sodium erythorbate
    origin: plant
    number: E316
    otherNumbers: E317 | E318
    en: sodium erythorbate | sodium isoascorbate | potassium erythorbate | calcium erythorbate | erythorbate
    fr: érythorbate de sodium | isoascorbate de sodium
    de: Natriumisoascorbat | Natriumerythorbat
    es: eritorbato de sodio | eritorbato sódico | isoascorbato de sodio
    it: eritorbato di sodio
    nl: natriumerythorbaat | natriumisoascorbaat
    pt: eritorbato de sódio | isoascorbato de sódio
    pl: izoaskorbinian sodu | erytorbinian sodu
    short: A sugar-derived antioxidant that speeds the curing of hot dogs and ham.
    more: The story that it is made from earthworms is a myth. It is vegan itself, as are its rare potassium and calcium forms, but it seldom appears far from meat.

  - id: e319
    name: TBHQ
    origin: plant
    number: E319
    all: TBHQ
    en: tertiary butylhydroquinone | tert-butylhydroquinone
    fr: butylhydroquinone tertiaire | BHQT
    de: tertiär-Butylhydrochinon
    es: terbutilhidroquinona | butilhidroquinona terciaria
    it: butilidrochinone terziario
    nl: tert-butylhydrochinon
    pt: terc-butil-hidroquinona | butil-hidroquinona terciária
    pl: tert-butylohydrochinon
    short: A synthetic antioxidant that lengthens the life of frying oils.
    more: It is made from petrochemicals and is typical of instant noodles and crackers. With noodles, read the flavour sachet for animal stock.

  - id: e320
    name: BHA
    origin: plant
    number: E320
    all: BHA
    en: butylated hydroxyanisole
    fr: butylhydroxyanisol | hydroxyanisole butylé
    de: Butylhydroxyanisol
    es: butilhidroxianisol
    it: butilidrossianisolo
    nl: butylhydroxyanisol
    pt: butil-hidroxianisol
    pl: butylohydroksyanizol
    short: A waxy petroleum-based antioxidant that survives baking.
    more: The "butyl" in its full name is a chemical group and not butter. It preserves both vegetable shortening and lard, so look at which fat is listed.

  - id: e321
    name: BHT
    origin: plant
    number: E321
    all: BHT
    en: butylated hydroxytoluene
    fr: butylhydroxytoluène | hydroxytoluène butylé
    de: Butylhydroxytoluol | Butylhydroxytoluen
    es: butilhidroxitolueno
    it: butilidrossitoluene
    nl: butylhydroxytolueen
    pt: butil-hidroxitolueno
    pl: butylohydroksytoluen
    short: A synthetic antioxidant found in chewing gum and breakfast cereal.
    more: It is sometimes put in the box liner instead of the food. Its raw materials, cresol and isobutene, come from oil and coal.

  - id: e325
    name: Sodium lactate
    origin: plant
    number: E325
    en: sodium lactate
    fr: lactate de sodium
    de: Natriumlactat | Natriumlaktat
    es: lactato de sodio | lactato sódico
    it: lattato di sodio
    nl: natriumlactaat
    pt: lactato de sódio
    pl: mleczan sodu
    short: A mildly salty liquid made by neutralising fermented lactic acid.
    more: It holds moisture and slows bacteria. Lactate is not lactose, and this one begins as beet or maize sugar.

  - id: e326
    name: Potassium lactate
    origin: plant
    number: E326
    en: potassium lactate
    fr: lactate de potassium
    de: Kaliumlactat | Kaliumlaktat
    es: lactato de potasio | lactato potásico
    it: lattato di potassio
    nl: kaliumlactaat
    pt: lactato de potássio
    pl: mleczan potasu
    short: A low-sodium preserving salt of lactic acid.
    more: It is fermented from plant sugar with no milk involved. Chilled sliced meats and their meat-free copies both use it against listeria.

  - id: e327
    name: Calcium lactate
    origin: plant
    number: E327
    en: calcium lactate
    fr: lactate de calcium
    de: Calciumlactat | Calciumlaktat | Kalziumlaktat
    es: lactato de calcio | lactato cálcico
    it: lattato di calcio
    nl: calciumlactaat
    pt: lactato de cálcio
    pl: mleczan wapnia
    short: A soluble calcium salt that firms fruit and fortifies drinks.
    more: Both words suggest dairy, yet it is made from limestone and sugar-fermented acid. It also sets the skin on popping boba.

  - id: e328
    name: Ammonium lactate
    origin: plant
    number: E328
    en: ammonium lactate
    fr: lactate d'ammonium
    de: Ammoniumlactat
    es: lactato de amonio
    it: lattato di ammonio
    nl: ammoniumlactaat
    pt: lactato de amónio
    pl: mleczan amonu
    short: An acidity regulator made from lactic acid and ammonia.
    more: The acid is fermented from sugar and the ammonia is synthetic. It has Australian approval but is not on the EU list.

  - id: e329
    name: Magnesium lactate
    origin: plant
    number: E329
    en: magnesium lactate
    fr: lactate de magnésium
    de: Magnesiumlactat
    es: lactato de magnesio
    it: lattato di magnesio
    nl: magnesiumlactaat
    pt: lactato de magnésio
    pl: mleczan magnezu
    short: A mild-tasting magnesium salt for fortified waters and supplements.
    more: Mined magnesia is dissolved in fermented lactic acid to make it. It carries no lactose or milk protein.

  - id: e331
    name: Sodium citrate
    origin: plant
    number: E331
    en: sodium citrate | trisodium citrate | monosodium citrate | disodium citrate | citrate
    fr: citrate de sodium | citrates de sodium | citrate trisodique | citrate monosodique | citrate | citrate sodique | citrate disodique
    de: Natriumcitrat | Natriumzitrat | Trinatriumcitrat | Mononatriumcitrat | Citrat | Dinatriumcitrat
    es: citrato de sodio | citratos de sodio | citrato sódico | citrato trisódico | citrato | citrato monosódico | citrato disódico
    it: citrato di sodio | citrati di sodio | citrato trisodico | sodio citrato | citrato | citrato monosodico | citrato disodico
    nl: natriumcitraat | natriumcitraten | trinatriumcitraat | citraat | mononatriumcitraat | dinatriumcitraat
    pt: citrato de sódio | citratos de sódio | citrato trissódico | citrato | citrato monossódico | citrato dissódico
    pl: cytrynian sodu | cytryniany sodu | cytrynian trisodowy | cytrynian trójsodowy | cytrynian | cytrynian monosodowy | cytrynian disodowy
    short: A salt of citric acid that softens sourness in drinks and sweets.
    more: It is also what makes processed cheese melt smoothly. The salt itself comes from fermented sugar and soda.

  - id: e332
    name: Potassium citrate
    origin: plant
    number: E332
    en: potassium citrate | tripotassium citrate | monopotassium citrate
    fr: citrate de potassium | citrates de potassium | citrate tripotassique | citrate monopotassique
    de: Kaliumcitrat | Trikaliumcitrat
    es: citrato de potasio | citratos de potasio | citrato potásico | citrato tripotásico
    it: citrato di potassio | citrati di potassio | citrato tripotassico
    nl: kaliumcitraat | kaliumcitraten | trikaliumcitraat
    pt: citrato de potássio | citratos de potássio | citrato tripotássico
    pl: cytrynian potasu | cytryniany potasu | cytrynian tripotasowy
    short: A citric acid salt that steadies acidity without adding sodium.
    more: Sports drinks count it as an electrolyte. It is made from mined potash and mould-fermented acid.

  - id: e333
    name: Calcium citrate
    origin: plant
    number: E333
    en: calcium citrate | tricalcium citrate | dicalcium citrate | monocalcium citrate
    fr: citrate de calcium | citrates de calcium | citrate tricalcique | citrate calcique
    de: Calciumcitrat | Tricalciumcitrat | Kalziumcitrat
    es: citrato de calcio | citratos de calcio | citrato cálcico | citrato tricálcico
    it: citrato di calcio | citrati di calcio | citrato tricalcico
    nl: calciumcitraat | calciumcitraten | tricalciumcitraat
    pt: citrato de cálcio | citratos de cálcio | citrato tricálcico
    pl: cytrynian wapnia | cytryniany wapnia | cytrynian triwapniowy
    short: An easily absorbed calcium salt made from citric acid and lime.
    more: It helps low-sugar jam to set and fortifies juice. When it is there as a nutrient, see whether vitamin D3 has been added with it.

  - id: e335
    name: Sodium tartrate
    origin: plant
    number: E335
    en: sodium tartrate
    fr: tartrate de sodium | tartrates de sodium
    de: Natriumtartrat
    es: tartrato de sodio | tartrato sódico
    it: tartrato di sodio | tartrati di sodio
    nl: natriumtartraat | natriumtartraten
    pt: tartarato de sódio
    pl: winian sodu | winiany sodu
    short: A salt of the grape acid, used to control how jams and jellies set.
    more: It is made by adding soda to tartaric acid from wine lees. In a jelly, check whether the setting agent is pectin or gelatine.

  - id: e336
    name: Cream of tartar
    origin: plant
    number: E336
    en: cream of tartar | potassium tartrate | potassium bitartrate | potassium hydrogen tartrate | potassium acid tartrate | monopotassium tartrate | dipotassium tartrate
    fr: crème de tartre | tartrate de potassium | tartrates de potassium | bitartrate de potassium | tartrate monopotassique
    de: Weinstein | Reinweinstein | Kaliumtartrat | Monokaliumtartrat | Kaliumhydrogentartrat | Dikaliumtartrat
    es: cremor tártaro | crema de tártaro | tartrato de potasio | tartratos de potasio | tartrato potásico | bitartrato de potasio | tartrato monopotásico
    it: cremor tartaro | cremore di tartaro | tartrato di potassio | tartrati di potassio | tartrato monopotassico | bitartrato di potassio | tartrato acido di potassio
    nl: wijnsteen | kaliumtartraat | kaliumtartraten | monokaliumtartraat
    pt: cremor tártaro | creme de tártaro | tartarato de potássio | bitartarato de potássio | tartarato monopotássico
    pl: winian potasu | winiany potasu | kamień winny | wodorowinian potasu | winian monopotasowy
    short: An acidic powder refined from the crystals that form in wine vats.
    more: There is no cream in it, only a potassium salt from grapes. It raises scones with soda and stiffens aquafaba just as it does egg white.

  - id: e337
    name: Sodium potassium tartrate
    origin: plant
    number: E337
    en: sodium potassium tartrate | potassium sodium tartrate | Rochelle salt
    fr: tartrate double de sodium et de potassium | sel de Seignette
    de: Kaliumnatriumtartrat | Natriumkaliumtartrat
    es: tartrato doble de sodio y potasio
    it: tartrato di sodio e di potassio
    nl: kaliumnatriumtartraat
    pt: tartarato de sódio e potássio
    pl: winian sodowo-potasowy | winian potasowo-sodowy
    short: A double salt made from cream of tartar and soda, once known as Rochelle salt.
    more: It buffers acidity in preserves and confectionery. Its origins are grape residue and a mineral.

  - id: e345
    name: Magnesium citrate
    origin: plant
    number: E345
    en: magnesium citrate | trimagnesium citrate
    fr: citrate de magnésium
    de: Magnesiumcitrat | Trimagnesiumdicitrat
    es: citrato de magnesio
    it: citrato di magnesio
    nl: magnesiumcitraat
    pt: citrato de magnésio
    pl: cytrynian magnezu
    short: A soluble magnesium salt made with citric acid.
    more: It is mostly added as a nutrient to drinks and effervescent tablets. The magnesium is taken from rock or sea water.

  - id: e349
    name: Ammonium malate
    origin: plant
    number: E349
    en: ammonium malate
    fr: malate d'ammonium
    de: Ammoniummalat
    es: malato de amonio
    it: malato di ammonio
    nl: ammoniummalaat
    pt: malato de amónio
    pl: jabłczan amonu
    short: A seldom-used buffering salt of malic acid.
    more: Australia and New Zealand list it for adjusting tartness. Both the acid and the ammonia are synthetic.

  - id: e350
    name: Sodium malate
    origin: plant
    number: E350
    en: sodium malate | sodium hydrogen malate
    fr: malate de sodium | malates de sodium | malate acide de sodium
    de: Natriummalat | Natriumhydrogenmalat
    es: malato de sodio | malatos de sodio | malato sódico | malato ácido de sodio
    it: malato di sodio | malati di sodio
    nl: natriummalaat | natriummalaten | natriumwaterstofmalaat
    pt: malato de sódio | malatos de sódio
    pl: jabłczan sodu | jabłczany sodu
    short: A salt of the apple acid that gives a long, gentle sourness.
    more: It is part of the sour dusting on fizzy sweets because it draws little damp. It is made from synthetic malic acid and soda.

  - id: e351
    name: Potassium malate
    origin: plant
    number: E351
    en: potassium malate
    fr: malate de potassium
    de: Kaliummalat
    es: malato de potasio | malato potásico
    it: malato di potassio
    nl: kaliummalaat
    pt: malato de potássio
    pl: jabłczan potasu
    short: The potassium salt of malic acid, used to round off acidity in fruit products.
    more: Ripe fruit contains it naturally. The additive is made from manufactured acid and potash, with nothing from animals.

  - id: e352
    name: Calcium malate
    origin: plant
    number: E352
    en: calcium malate
    fr: malate de calcium | malates de calcium
    de: Calciummalat
    es: malato de calcio | malato cálcico
    it: malato di calcio
    nl: calciummalaat
    pt: malato de cálcio
    pl: jabłczan wapnia
    short: A calcium salt of malic acid that firms fruit and buffers drinks.
    more: It is the same stuff as the "sugar sand" that settles out of maple syrup. Food makers prepare it from limestone.

  - id: e353
    name: Metatartaric acid
    origin: plant
    number: E353
    en: metatartaric acid
    fr: acide métatartrique
    de: Metaweinsäure
    es: ácido metatartárico
    it: acido metatartarico
    nl: metawijnsteenzuur
    pt: ácido metatartárico
    pl: kwas metawinowy
    short: Heat-treated grape acid that stops crystals forming in bottled wine.
    more: It is plant in origin. It tells you nothing about how the wine was fined, which is the real question for vegans.

  - id: e354
    name: Calcium tartrate
    origin: plant
    number: E354
    en: calcium tartrate
    fr: tartrate de calcium
    de: Calciumtartrat
    es: tartrato de calcio | tartrato cálcico
    it: tartrato di calcio
    nl: calciumtartraat
    pt: tartarato de cálcio
    pl: winian wapnia
    short: A barely soluble salt recovered from grape pressings with lime.
    more: It is allowed in rusks and helps to stabilise wine. Grapes and limestone account for all of it.

  - id: e355
    name: Adipic acid
    origin: plant
    number: E355
    en: adipic acid
    fr: acide adipique
    de: Adipinsäure
    es: ácido adípico
    it: acido adipico
    nl: adipinezuur
    pt: ácido adípico
    pl: kwas adypinowy
    short: A synthetic acid that gives a smooth tartness to dessert powders.
    more: Its name is from the Latin for fat, from which it was first prepared, but it is now petrochemical. The jelly mixes that use it are frequently gelatine-based.

  - id: e356
    name: Sodium adipate
    origin: plant
    number: E356
    en: sodium adipate
    fr: adipate de sodium
    de: Natriumadipat
    es: adipato de sodio
    it: adipato di sodio
    nl: natriumadipaat
    pt: adipato de sódio
    pl: adypinian sodu
    short: A buffering salt of adipic acid for fillings and drink powders.
    more: It tastes both sour and salty. Like its parent acid it is made from petroleum and not from adipose tissue.

  - id: e357
    name: Potassium adipate
    origin: plant
    number: E357
    otherNumbers: E359
    en: potassium adipate | ammonium adipate
    fr: adipate de potassium
    de: Kaliumadipat
    es: adipato de potasio
    it: adipato di potassio
    nl: kaliumadipaat
    pt: adipato de potássio
    pl: adypinian potasu
    short: A synthetic acidity regulator, sometimes part of salt substitutes.
    more: It pairs mined potassium with petrochemical adipic acid. The ammonium version, number 359, is equally free of animal matter.

  - id: e363
    name: Succinic acid
    origin: plant
    number: E363
    en: succinic acid
    fr: acide succinique
    de: Bernsteinsäure
    es: ácido succínico
    it: acido succinico
    nl: barnsteenzuur
    pt: ácido succínico
    pl: kwas bursztynowy
    short: A sour, slightly savoury acid first distilled from amber.
    more: It is now synthesised or fermented from glucose. Soups and powdered desserts are among its few uses.

  - id: e364
    name: Disodium succinate
    origin: plant
    number: E364
    en: disodium succinate | sodium succinate
    fr: succinate disodique | succinate de sodium
    de: Dinatriumsuccinat | Natriumsuccinat
    es: succinato disódico | succinato de sodio
    it: succinato disodico
    nl: dinatriumsuccinaat
    pt: succinato dissódico
    pl: bursztynian disodowy
    short: A synthetic seasoning with the savoury taste of clams.
    more: No shellfish is used in making it. Asian noodle sachets often combine it with real seafood extract, so read the neighbouring items.

  - id: e365
    name: Sodium fumarate
    origin: plant
    number: E365
    otherNumbers: E366 | E367 | E368
    en: sodium fumarate | potassium fumarate | calcium fumarate | ammonium fumarate
    fr: fumarate de sodium | fumarate de potassium | fumarate de calcium
    de: Natriumfumarat | Kaliumfumarat | Calciumfumarat
    es: fumarato de sodio | fumarato de potasio | fumarato de calcio
    it: fumarato di sodio | fumarato di potassio
    nl: natriumfumaraat | kaliumfumaraat
    pt: fumarato de sódio | fumarato de potássio
    pl: fumaran sodu | fumaran potasu
    short: A salt of fumaric acid that regulates acidity in baked goods and sweets.
    more: Numbers 366 to 368 are the same thing with potassium, calcium or ammonium. All are synthetic, and are met in Australia more than in Europe.

  - id: e380
    name: Triammonium citrate
    origin: plant
    number: E380
    en: triammonium citrate | ammonium citrate
    fr: citrate de triammonium | citrate d'ammonium
    de: Triammoniumcitrat | Ammoniumcitrat
    es: citrato triamónico | citrato de amonio
    it: citrato triammonico
    nl: triammoniumcitraat
    pt: citrato triamónico
    pl: cytrynian triamonowy
    short: A buffer made from citric acid and ammonia.
    more: It is an occasional emulsifying salt in spreads. The salt is not animal, though the spread may be cheese.

  - id: e381
    name: Ferric ammonium citrate
    origin: plant
    number: E381
    en: ferric ammonium citrate | ammonium ferric citrate | iron ammonium citrate
    fr: citrate d'ammonium ferrique
    de: Eisenammoniumcitrat | Ammoniumeisencitrat
    es: citrato férrico amónico
    it: citrato ferrico di ammonio
    nl: ijzerammoniumcitraat
    pt: citrato férrico amoniacal
    pl: cytrynian amonu i żelaza
    short: A soluble iron compound that fortifies food and keeps salt from caking.
    more: It is the iron in Scotland's Irn-Bru. The metal is mineral and the acid fermented.

  - id: e383
    name: Calcium glycerophosphate
    origin: either
    number: E383
    sources: soya | rapeseed | palm | coconut | sunflower
    en: calcium glycerophosphate
    fr: glycérophosphate de calcium
    de: Calciumglycerophosphat
    es: glicerofosfato de calcio
    it: glicerofosfato di calcio
    nl: calciumglycerofosfaat
    pt: glicerofosfato de cálcio
    pl: glicerofosforan wapnia
    short: A calcium and phosphorus supplement built on glycerol.
    more: It is used in dessert mixes and medical drinks. The minerals are mined, but the glycerol can be from plant or animal fat, so ask about that.

  - id: e384
    name: Isopropyl citrate
    origin: plant
    number: E384
    en: isopropyl citrate
    fr: citrate d'isopropyle
    de: Isopropylcitrat
    es: citrato de isopropilo
    it: citrato di isopropile
    nl: isopropylcitraat
    pt: citrato de isopropila
    pl: cytrynian izopropylu
    short: An oil-soluble form of citric acid that traps traces of metal in fats.
    more: Those metals would otherwise hasten rancidity. It is made with petrochemical isopropanol and is used mainly in the Americas.

  - id: e385
    name: Calcium disodium EDTA
    origin: plant
    number: E385
    all: EDTA
    en: calcium disodium EDTA | calcium disodium ethylenediaminetetraacetate
    fr: EDTA de calcium disodique | EDTA calcio-disodique | éthylène-diamine-tétra-acétate de calcium disodium
    de: Calciumdinatrium-EDTA | Calciumdinatriumethylendiamintetraacetat
    es: EDTA cálcico disódico | EDTA de calcio y disodio | etilendiaminotetraacetato de calcio y disodio | EDTA disódico cálcico | ácido etilendiaminotetraacético
    it: EDTA di calcio disodico | calcio disodico EDTA
    nl: calciumdinatrium-EDTA
    pt: EDTA cálcio dissódico | EDTA de cálcio dissódico | EDTA cálcico dissódico | etilenodiaminotetracetato de cálcio dissódico
    pl: sól wapniowo-disodowa EDTA
    short: A synthetic compound that locks up metal traces so that food keeps its colour and taste.
    more: It is standard in mayonnaise and tinned pulses. It is wholly man-made, and vegan mayonnaises use it as well.

  - id: e386
    name: Disodium EDTA
    origin: plant
    number: E386
    en: disodium EDTA | disodium ethylenediaminetetraacetate
    fr: EDTA disodique
    de: Dinatrium-EDTA
    es: EDTA disódico
    it: EDTA disodico
    nl: dinatrium-EDTA
    pt: EDTA dissódico
    pl: sól disodowa EDTA
    short: A metal-binding preservative that keeps tinned beans and potatoes pale.
    more: It is the calcium-free form of EDTA, permitted in the US but not the EU. Its ingredients are all industrial chemicals.

  - id: e387
    name: Oxystearin
    origin: either
    number: E387
    sources: soya | rapeseed | palm | coconut | sunflower
    en: oxystearin
    fr: oxystéarine
    de: Oxystearin
    es: oxiestearina
    it: ossistearina
    nl: oxystearine
    pt: oxiestearina
    pl: oksystearyna
    short: A partly oxidised hard fat that stops salad oil clouding in the fridge.
    more: US rules specify cottonseed or soya oil, but elsewhere it is defined only as glycerides of stearic acid. It is now very rare; ask for the source.

  - id: e388
    name: Thiodipropionic acid
    origin: plant
    number: E388
    en: thiodipropionic acid
    fr: acide thiodipropionique
    de: Thiodipropionsäure
    es: ácido tiodipropiónico
    it: acido tiodipropionico
    nl: thiodipropionzuur
    pt: ácido tiodipropiónico
    pl: kwas tiodipropionowy
    short: A sulphur-containing synthetic antioxidant for fats.
    more: It is made from acrylic chemicals. Today it turns up in food packaging more than in food.

  - id: e389
    name: Dilauryl thiodipropionate
    origin: plant
    number: E389
    en: dilauryl thiodipropionate
    fr: thiodipropionate de dilauryle
    de: Dilaurylthiodipropionat
    es: tiodipropionato de dilaurilo
    it: tiodipropionato di dilaurile
    nl: dilaurylthiodipropionaat
    pt: tiodipropionato de dilaurilo
    pl: tiodipropionian dilaurylu
    short: A waxy antioxidant that Codex allows in edible oils.
    more: Its lauryl alcohol is from coconut, palm kernel or petroleum, and the rest is synthetic. The EU does not list it for food.

  - id: e391
    name: Phytic acid
    origin: plant
    number: E391
    en: phytic acid
    fr: acide phytique
    de: Phytinsäure
    es: ácido fítico
    it: acido fitico
    nl: fytinezuur
    pt: ácido fítico
    pl: kwas fitynowy
    short: The compound in which seeds store phosphorus, extracted from rice bran.
    more: It binds iron and so prevents discolouring in tinned foods and drinks. This plant extract is used chiefly in Japan and China.

  - id: e574
    name: Gluconic acid
    origin: plant
    number: E574
    en: gluconic acid
    fr: acide gluconique
    de: Gluconsäure
    es: ácido glucónico
    it: acido gluconico
    nl: gluconzuur
    pt: ácido glucónico
    pl: kwas glukonowy
    short: A very mild acid made by fermenting glucose.
    more: Honey and kombucha contain it naturally, but the additive comes from maize syrup. It acidifies food with little sour taste.

  - id: e575
    name: Glucono delta-lactone
    origin: plant
    number: E575
    all: GDL
    en: glucono delta-lactone | gluconolactone
    fr: glucono-delta-lactone | gluconolactone
    de: Glucono-delta-Lacton | Gluconolacton
    es: glucono-delta-lactona | gluconolactona
    it: glucono-delta-lattone | gluconolattone
    nl: glucono-delta-lacton
    pt: glucono-delta-lactona | glucona-delta-lactona
    pl: lakton kwasu glukonowego | glukono-delta-lakton
    short: A powder made from glucose that turns slowly into acid when wet.
    more: That gradual souring is what sets silken tofu. "Lactone" describes the shape of the molecule and has nothing to do with lactose.
