import { findIngredient } from '.';
import { FAMILIES, GENERAL_NAMES, KIND_NAMES, withFamilies } from './families';

test('every family and member is an entry', () => {
  const named = withFamilies([...Object.keys({ ...FAMILIES, ...KIND_NAMES }), ...GENERAL_NAMES]);
  expect([...named].filter((id) => !findIngredient(id))).toEqual([]);
});
