import { createSceneSearchEntry, searchScenes } from './searchScenes';

const entries = [
  createSceneSearchEntry({ id: 'lake' }, 'Alpine lake', ['Snow', 'Water']),
  createSceneSearchEntry({ id: 'cabin' }, 'Snowy cabin', ['Wood']),
  createSceneSearchEntry({ id: 'sunflowers' }, 'Tournesols d’été', []),
  createSceneSearchEntry({ id: 'street' }, 'Straße im Regen', []),
];

function searchIds(query) {
  return searchScenes(entries, query).map(({ id }) => id);
}

test('returns every scene for a blank query', () => {
  expect(searchIds('  ')).toEqual(['lake', 'cabin', 'sunflowers', 'street']);
});

test('ranks a title match above a keyword match', () => {
  expect(searchIds('snow')).toEqual(['cabin', 'lake']);
});

test('requires every word of the query', () => {
  expect(searchIds('snow alpine')).toEqual(['lake']);
});

test.each([
  ['ALPINE', 'lake'],
  ['ete', 'sunflowers'],
  ["d'été", 'sunflowers'],
  ['strasse', 'street'],
])('accepts the spelling %s', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});
