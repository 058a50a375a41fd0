import { readLabel } from '@/label';

const OPENINGS = {
  en: 'Ingredients: water, sugar',
  fr: 'Ingrédients : eau, sucre',
  de: 'Zutaten: Wasser, Zucker',
  es: 'Ingredientes: cebolla, azúcar',
  it: 'Ingredienti: acqua, zucchero',
  nl: 'Ingrediënten: zout, suiker',
  pt: 'Ingredientes: cebola, farinha',
  pl: 'Składniki: woda, cukier',
};

/** The colours of a phrase that ends a short list of its language. */
function coloursOf(language, phrase) {
  const opening = OPENINGS[language];
  const { items } = readLabel({ text: `${opening}, ${phrase}.` });
  return [...new Set(items.filter(({ start }) => start > opening.length).map(({ status }) => status))];
}

const KINDS = [
  [
    'a word that also names an animal',
    'orange',
    {
      en: 'romano | fillet | skin',
      fr: 'pâté | julienne | bar | chair',
      de: 'Wild | Gehacktes | Haut',
      es: 'magro | gallo',
      it: 'fragolino | affettati | colomba',
      nl: 'préparé | pepernoten',
      pt: 'cavalinha | pele',
      pl: 'sola | dzik | skóra',
    },
  ],
  [
    'the animal sense of such a word',
    'red',
    {
      en: 'romano cheese | thigh | chicken skin',
      fr: 'pâté de foie | pâté de campagne | pâté de porc | filet de julienne | ânon | cuisse',
      de: 'Köhler | Schweinebrust',
      es: 'magro de cerdo | sobao',
      it: 'affettati misti | petto',
      nl: 'gehakt | rundergehakt',
      pt: 'feijoada | peito de peru',
      pl: 'filet z soli | mięso z dzika',
    },
  ],
  [
    'the harmless sense of such a word',
    'green',
    {
      en: 'potato skin | romano peppers',
      fr: 'julienne de légumes | noisettes avec peau',
      de: 'Orangenfilets',
      es: 'cacao magro | sal rosada | piel de naranja | pico de gallo',
      it: 'fragoline di bosco | funghi affettati | filetti di pomodoro',
      pt: 'chá de cavalinha | pimenta calabresa',
      pl: 'sól | dziki ryż | ziemniaki z solą',
    },
  ],
  [
    'a plant food named after an animal one',
    'green',
    {
      en: 'water kefir | scorpion chilli | honey mushroom | horse chestnut | honeycrisp apples | oatmilk',
      fr: 'crème de cassis | pied de mouton | citron caviar | kéfir de fruits',
      de: 'Taubnessel | Blutampfer | Labkraut | Krause Glucke',
      es: 'miel de maíz | miel de palma | carne de pimiento choricero',
      it: 'coda di cavallo | riso a grana lunga | peperone corno di toro',
      nl: 'amandelen gehakt | hertshoornzout | honingtomaten',
      pt: 'mel de agave | pata-de-vaca | índigo-carmim',
      pl: 'kefir wodny | kasztanowiec | papryka pepperoni',
    },
  ],
  [
    'a plain food named after a made one',
    'green',
    {
      en: 'white wine vinegar | bread flour | caramel malt | spaghetti squash',
      fr: 'riz pour risotto | pommes à cidre',
      de: 'Lebkuchengewürz | Weinbergpfirsich',
      nl: 'speculaaskruiden | snoeptomaatjes',
      pl: 'masa kakaowa | mąka tortowa',
    },
  ],
  [
    'a plant word that begins like an animal one',
    'green',
    {
      en: 'salad potatoes | soy leghemoglobin',
      de: 'Bratapfel | Eberesche | Apfelschnitzel',
      nl: 'margriet | wilde rijst',
      pl: 'cukry proste | prosa',
    },
  ],
  [
    'an animal food whose name overlaps a milder one',
    'red',
    {
      en: 'white couverture | ocean sticks',
      fr: 'pépites de chocolat blanc',
      es: 'cobertura de chocolate blanco | rojo natural 4',
    },
  ],
  [
    'a food that is made both ways',
    'orange',
    {
      en: 'glucosamine | chitosan | cheese cultures | Quorn | cordyceps',
      fr: 'jambon végétal | lardons végétaux',
      de: 'Muschelnudeln | Frikadelle',
      es: 'queso vegetal | albóndigas',
    },
  ],
];

describe.each(KINDS)('%s is %s', (_, colour, phrases) => {
  const rows = Object.entries(phrases).flatMap(([language, list]) =>
    list.split(' | ').map((phrase) => [language, phrase]),
  );
  test.each(rows)('%s: %s', (language, phrase) => {
    expect(coloursOf(language, phrase)).toEqual([colour]);
  });
});

test.each([
  ['E499', 'plant sterols'],
  ['E1001', 'choline'],
  ['E1400', 'dextrin'],
  ['E963', 'tagatose'],
  ['E963 (from maize)', 'tagatose (from maize)'],
  ['E524', 'lye water'],
  ['E511', 'bittern salts'],
])('%s has the colour of %s', (number, name) => {
  expect(coloursOf('en', number)).toEqual(coloursOf('en', name));
});
