import { appendNameSuffix } from './paletteName';

test('shortens a long name so that the suffix fits the limit', () => {
  expect(appendNameSuffix('a'.repeat(80), '(copy)')).toBe(`${'a'.repeat(73)} (copy)`);
});

test('does not split a surrogate pair', () => {
  expect(appendNameSuffix('🍂'.repeat(40), '(copy)')).toBe(`${'🍂'.repeat(36)} (copy)`);
});
