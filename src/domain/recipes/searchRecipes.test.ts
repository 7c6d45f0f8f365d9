import { catalog } from '../../../test/support/markers';
import { createRecipe } from '../../../test/support/recipes';
import { searchRecipes } from './searchRecipes';

const RECIPES = [
  createRecipe({
    id: 'older',
    title: 'Crème brûlée',
    steps: 'Stipple the crust',
    markerIds: ['copic-sketch:W-3', 'copic-sketch:E29'],
  }),
  createRecipe({ id: 'newer', updatedAt: '2027-01-05T00:00:00.000Z' }),
];

function searchIds(query) {
  return searchRecipes(catalog, RECIPES, query).map(({ id }) => id);
}

test('lists all recipes, newest first, for a blank query', () => {
  expect(searchIds(' ')).toEqual(['newer', 'older']);
});

test.each([
  ['a title without accents', 'CREME'],
  ['the steps', 'stipple'],
  ['a code without its hyphen', 'w3'],
  ['a marker name', 'umber'],
  ['words from different fields', 'crust e29'],
])('matches %s', (_field, query) => {
  expect(searchIds(query)).toEqual(['older']);
});

test('requires every word to match', () => {
  expect(searchIds('crust dragon')).toEqual([]);
});
