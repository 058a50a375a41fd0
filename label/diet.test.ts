import { readLabel } from '.';
import { findAvoided, judgeVegetarian } from './diet';

const read = (list) => readLabel({ text: `Ingredients: ${list}` });

function avoided(list, choices, heading = 'Ingredients') {
  const label = { text: `${heading}: ${list}` };
  const scan = { label, corrections: [], reading: readLabel(label) };
  return findAvoided(scan, { avoidedIds: [], avoidedKinds: [], ...choices });
}

describe('the avoid list', () => {
  test('finds an entry that an item only mentions', () => {
    expect(avoided('sugar, soya lecithin.', { avoidedIds: ['soya'] }).listed).toEqual(['soya']);
  });

  test('finds each entry of an animal kind once, in any language', () => {
    expect(avoided('whey, egg, butter, whey.', { avoidedKinds: ['dairy'] }).listed).toEqual([
      'whey',
      'butter',
    ]);
    expect(avoided('Zucker, Honig, Salz.', { avoidedKinds: ['bee'] }, 'Zutaten').listed).toEqual(['honey']);
  });

  test.each([
    ['peanut', 'peanut butter', 'peanut-butter'],
    ['peanut', 'groundnut oil', 'peanut'],
    ['wheat', 'wheat flour', 'wheat'],
    ['wheat', 'semolina', 'semolina'],
    ['gluten', 'barley malt extract', 'malt'],
    ['soya', 'lecithin (soya)', 'soya'],
    ['soya', 'tofu', 'tofu'],
    ['nut', 'marzipan', 'marzipan'],
    ['hazelnut', 'nuts', 'nut'],
    ['sulphites', 'E223', 'e223'],
    ['milk', 'whey', 'whey'],
    ['egg', 'egg white', 'egg-white'],
    ['pork', 'pancetta', 'pancetta'],
    ['barley', 'flavouring (contains barley), rice', 'barley'],
    ['soya', 'lecithin. Contains: wheat, soya', 'soya'],
  ])('avoiding %s warns of %s', (id, list, found) => {
    expect(avoided(`sugar, ${list}.`, { avoidedIds: [id] }).listed).toEqual([found]);
  });

  test.each([
    ['wheat', 'buckwheat flour'],
    ['nut', 'nutmeg, coconut, water chestnuts'],
    ['peanut-butter', 'peanuts'],
    ['hazelnut', 'almonds'],
    ['gluten', 'gluten free rice flour. Contains no gluten'],
    ['peanut', 'rice. Serve with peanuts'],
  ])('avoiding %s does not warn of %s', (id, list) => {
    expect(avoided(`sugar, ${list}.`, { avoidedIds: [id] }).listed).toEqual([]);
  });

  test('a trace under a general name may be the avoided food', () => {
    expect(avoided('rice, salt. May contain nuts.', { avoidedIds: ['cashew'] }).traces).toEqual(['nut']);
  });

  test('keeps traces apart, without what the list already names', () => {
    expect(avoided('milk, salt. May contain milk and peanuts.', { avoidedIds: ['milk', 'peanut'] })).toEqual({
      listed: ['milk'],
      traces: ['peanut'],
    });
  });

  test.each(['oat milk', 'coconut cream', 'vegan cheese', 'cocoa butter'])('%s is no dairy', (name) => {
    expect(avoided(`${name}, salt.`, { avoidedIds: ['milk'], avoidedKinds: ['dairy'] }).listed).toEqual([]);
  });

  test('the plant in an imitation still counts', () => {
    expect(avoided('almond milk, salt.', { avoidedIds: ['almond'] }).listed).toEqual(['almond']);
  });
});

describe('vegetarian', () => {
  test.each([
    ['milk, egg, honey, salt', 'yes'],
    ['skimmed milk powder, soya lecithin', 'yes'],
    ["goat's milk, salt", 'yes'],
    ['chicken eggs, salt', 'yes'],
    ['sugar, lanolin', 'yes'],
    ['milk, salt. May contain fish', 'yes'],
    ['milk, gelatine', 'no'],
    ['zorbulax, anchovies', 'no'],
    ['parmesan, salt', 'no'],
    ['sugar, carmine', 'no'],
    ['milk, animal rennet', 'no'],
    ['milk, rennet', 'unsure'],
    ['cheddar, salt', 'unsure'],
    ['milk, E471', 'unsure'],
    ['milk, salt, zorbulax', 'unsure'],
  ])('%s: %s', (list, answer) => {
    expect(judgeVegetarian(read(`${list}.`)).answer).toBe(answer);
  });

  test('a missing part leaves doubt, unless what was read settles it', () => {
    const cutOff = (list) => judgeVegetarian({ ...read(list), incomplete: 'cut_off' }).answer;
    expect([cutOff('milk, salt'), cutOff('ham, salt')]).toEqual(['unsure', 'no']);
  });

  test('is asked only of a Not vegan product', () => {
    expect(judgeVegetarian(read('sugar, salt.'))).toBeNull();
  });
});
