# The words around the ingredients on an English label. docs/dictionary.md explains each list.
headFirst: false
endings: ies | es | s | e | y
joiners: ''
headings: ingredients | ingredient | ingredients list | ingredient list | list of ingredients | made from | made of | composition
mayContain: >
  may contain | may also contain | might contain | can contain | could contain | may be present | traces of | trace of | traces |
  trace amounts | contains traces | may have come into contact | may have come in contact | made in a factory | made in a facility |
  made in a bakery | made in a plant | made in a kitchen | produced in a factory | produced in a facility | produced in a plant |
  manufactured in a facility | manufactured in a factory | manufactured in a plant | processed in a facility | processed in a plant |
  packed in a facility | packaged in a facility | packed in a factory | prepared in a facility | in a facility | in a factory |
  in an environment | on equipment | on shared equipment | on the same equipment | shared equipment | shared facility | on a line |
  on the same line | on lines | also handles | also processes | that handles | that processes | which handles | not suitable for |
  unsuitable for | cannot guarantee
contains: >
  contains | contain | allergens | allergen | allergy advice | allergen advice | allergy information | allergen information |
  allergen statement | allergen declaration | allergy warning | allergen warning
amounts: >
  less than | or less | or less of | no more than | not more than | each of the following | the following | one or more of |
  one or more of the following | at least | minimum | min | maximum | max | approx | approximately | in varying proportions |
  in variable proportions | percent
stops: >
  best before | best by | use by | sell by | expiry | store in | store at | store away | store under | storage | keep refrigerated |
  keep frozen | keep cool | keep dry | keep in | keep away | keep out | keep chilled | refrigerate | once opened | after opening |
  do not | shake well | serving suggestion | serve with | serve chilled | enjoy | directions | instructions | how to | to prepare |
  method | distributed by | distributed in | distributor | dist by | manufactured by | manufactured for | mfd by | mfg by | marketed by | mkt by |
  produced by | produced for | packed by | packed for | imported by | made by | made for | baked by | net wt | net weight | net contents |
  net quantity | drained weight | www | http | https | customer care | consumer care | customer service | call us | visit | questions | trademark |
  copyright | all rights | batch no | lot no | lic no | packaged in a protective | packed in a protective | protective atmosphere |
  modified atmosphere | for allergens | see ingredients | ingredients in bold | warning | caution | excessive consumption |
  phenylketonurics | a source of phenylalanine | may have an adverse effect | bioengineered food | genetic engineering | suitable for vegetarians |
  certified organic by | certified by | find out more | adds a trivial | adds a negligible | adds a dietarily | recycle
nutrition: >
  nutrition facts | nutrition | nutritional information | nutritional values | nutritional facts | supplement facts | typical values |
  average values | serving size | servings per | per serving | daily value | daily values | reference intake | energy | calories | kcal | kj |
  total fat | saturated fat | trans fat | saturates | of which | carbohydrate | carbohydrates | total sugars | added sugars
without: no | not | without | free from | free of | contains no | does not contain | no added | zero | never
free: free
veganClaims: >
  suitable for vegans | suitable for vegetarians and vegans | suitable for vegans and vegetarians | suitable for a vegan diet |
  vegan friendly | certified vegan | vegan certified | vegan society
vegan: vegan | plant based
imitation: alternative | substitute | imitation | analogue | analog | style | type | replacer | mock | meat free | meatless | dairy free | non dairy | egg free
vegetarian: vegetarian | veggie
plantSource: >
  plant | vegetal | plant origin | vegetable origin | plant source | vegetable source | plant derived | vegetable derived |
  vegetable based | non animal | microbial | fungal | bacterial | synthetic | botanical
from: from | derived from | obtained from | sourced from | source | extracted from
and: and | or | and or | plus
with: with | in | including | containing | enriched with | fortified with | made with | coated with | filled with | preserved with | on | as | using
links: of | the | a | an | for | to | by | its | their | other | each | at
vitamin: vitamin | vit
classes: >
  acid | acidifier | acidulant | acidity regulator | food acid | anticaking agent | anticaking | antifoaming agent | antioxidant | bulking agent |
  carrier | colour | color | colouring | coloring | colorant | colourant | food colour | food color | food colouring | food coloring | colour added | color added |
  colour retention agent | emulsifier | emulsifying agent | emulsifying salt | firming agent | flavour enhancer | flavor enhancer |
  flour treatment agent | flour improver | improver | dough conditioner | foaming agent | gelling agent | glazing agent | humectant |
  leavening | leavening agent | raising agent | preservative | preserving agent | propellant | packaging gas | sequestrant | stabiliser | stabilizer |
  stabilising agent | stabilizing agent | sweetener | thickener | thickening agent | vegetable gum | mineral salt | release agent | processing aid |
  yeast nutrient | additive | binder | clouding agent | maturing agent | coagulant | agent
originPhrases: product of | produce of | made in | produced in | grown in | packed in | origin | country of origin | imported from
places: >
  eu | non eu | uk | usa | us | united states | united kingdom | britain | british | england | english | scotland | scottish | ireland | irish | wales |
  france | french | germany | german | italy | italian | spain | spanish | greece | greek | belgium | belgian | netherlands | holland | dutch |
  poland | switzerland | china | chinese | india | indian | thailand | thai | vietnam | japan | japanese | mexico | mexican | canada | canadian |
  australia | australian | new zealand | brazil | argentina | peru | turkey | turkish | madagascar | california | sri lanka | ceylon
modifiers: >
  organic | dried | dry | fresh | frozen | raw | whole | ground | roasted | toasted | cooked | powder | powdered | concentrate | concentrated |
  puree | paste | pieces | flakes | refined | unrefined | natural | artificial | pure | red | green | white | black | yellow | brown
