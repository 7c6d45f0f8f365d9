import { createDiaryEntry } from '../../../test/support/diary';
import { appendPaletteMarkers, convertToDiaryEntry, convertToFormValues } from './diaryForm';

const FORM_VALUES = convertToFormValues(createDiaryEntry(), String);

test.each([{}, { hours: 0 }, { hours: 1.25, rating: 4, notes: 'Gel pen' }])(
  'converts an entry with %j to form values and back',
  fields => {
    const entry = createDiaryEntry(fields);

    expect(convertToDiaryEntry(entry.id, convertToFormValues(entry, String))).toEqual(entry);
  },
);

test('trims the title', () => {
  expect(convertToDiaryEntry('entry', { ...FORM_VALUES, title: ' Koi ' }).title).toBe('Koi');
});

test('throws for malformed hoursText', () => {
  expect(() => convertToDiaryEntry('entry', { ...FORM_VALUES, hoursText: 'x' })).toThrow(
    'hoursText "x"',
  );
});

test('appends only the palette markers that are not listed yet', () => {
  const palette = { colors: [{ markerId: 'c' }, { markerId: 'a' }] };

  expect(appendPaletteMarkers(['a', 'b'], palette)).toEqual(['a', 'b', 'c']);
});
