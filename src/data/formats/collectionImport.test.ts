import fc from 'fast-check';
import { catalog } from '../../../test/support/markers';
import { RESOURCES } from '../../infrastructure/i18n/createI18n';
import { parseCollectionText } from './collectionImport';
import {
  MAX_COLLECTION_BYTE_COUNT,
  MAX_COLLECTION_LINE_LENGTH,
  MAX_COLLECTION_ROW_COUNT,
} from './importFailure';

const TWO_ENTRIES = [{ markerId: 'copic-ciao:B24' }, { markerId: 'copic-ciao:C-5' }];

describe('CSV', () => {
  test.each([
    ['the exported layout', 'brand,series,code\nCopic,Ciao,B24\nCopic,Ciao,C-5'],
    [
      'a byte order mark and quotes',
      '\uFEFF"brand","code"\n"Copic Ciao","B24"\n"Copic Ciao","C-5"',
    ],
    ['mixed line endings', 'brand,code\r\nCopic Ciao,B24\rCopic Ciao,C-5\n'],
    ['reordered columns in any case', ' CODE ;Series;BRAND\nb24 ;ciao;COPIC\nc 5;Ciao;Copic'],
    ['tabs', 'brand\tcode\nCopic Ciao\tB24\nCopic Ciao\tC-5'],
    ['a sep line, a title and empty rows', 'sep=;\nDesk;\n;\nbrand;code\nCiao;B24\n;\nCiao;C-5'],
    ['a row number column', 'No.,Maker,Colour code\n1,Copic Ciao,B24\n2,Copic Ciao,C-5'],
    ['a repeated header', 'brand,code\nCiao,B24\nbrand,code\nCiao,C-5'],
    ['a repeated row', 'brand,code\nCiao,B24\nCiao,C-5\nCiao,B24'],
    ['a Markdown table', '| brand | code |\n|---|---|\n| Ciao | B24 |\n| Ciao | C-5 |'],
    ['a quantity of 0', 'brand,code,qty\nCiao,B24,2\nCiao,E00,0\nCiao,C-5,'],
    ['yes and no', 'brand,code,owned\nCiao,B24,yes\nCiao,E00,No\nCiao,C-5,TRUE'],
    ['a checklist', 'brand,code,owned\nCiao,B24,x\nCiao,E00,\nCiao,C-5,x'],
    ['emoji and a dash as marks', 'brand,code,have it\nCiao,B24,✅\nCiao,E00,-\nCiao,C-5,✔️'],
    ['a hint in a header', 'brand,code,Owned (Y/N)\nCiao,B24,Y\nCiao,E00,N\nCiao,C-5,Y'],
    ['a number sign in a header', 'Brand,Colour #\nCiao,B24\nCiao,C-5'],
    ['a column per series', 'brand,code,Sketch,Ciao\nCopic,B24,,x\nCopic,E00,,\nCopic,C-5,no,yes'],
    ['an invisible mark in a code', 'brand,code\nCiao,\u200BB24\nCiao,C-5'],
    ['an empty owned column', 'brand,code,owned\nCiao,B24,\nCiao,C-5,'],
  ])('reads %s', (_, text) => {
    expect(parseCollectionText(text, catalog)).toMatchObject({
      entries: TWO_ENTRIES,
      rejectedRows: [],
    });
  });

  test.each(Object.keys(RESOURCES))('reads the headers and ink levels of the %s UI', language => {
    const { markers, markerDetail, customMarkers } = RESOURCES[language].translation;
    const text = [
      [markers.brand, markers.series, customMarkers.code, markers.ink, markerDetail.refillNote],
      ['Copic', 'Ciao', 'B24', markers.inkLevel.full, 'a'],
      ['Copic', 'Ciao', 'E00', markers.inkLevel.low, 'b'],
      ['Copic', 'Ciao', 'R20', markers.inkLevel.dry, 'c'],
    ].join('\n');

    expect(parseCollectionText(text, catalog).entries).toEqual([
      { markerId: 'copic-ciao:B24', inkLevel: 'full', refillNote: 'a' },
      { markerId: 'copic-ciao:E00', inkLevel: 'low', refillNote: 'b' },
      { markerId: 'copic-ciao:R20', inkLevel: 'dry', refillNote: 'c' },
    ]);
  });

  test.each([
    ['missingCode', 'Copic,Ciao,,,,'],
    ['missingBrand', ',,B24,,,'],
    ['unknownBrand', 'Acme,,B24,,,'],
    ['unknownSeries', 'Copic,Multiliner,B24,,,'],
    ['unknownCode', 'Copic,Ciao,ZZ9,,,'],
    ['codeInOtherSeries', 'Copic,Wide,E00,,,'],
    ['unknownInkLevel', 'Copic,Ciao,B24,half,,'],
    ['unknownOwnership', 'Copic,Ciao,B24,,,maybe'],
    ['noteTooLong', `Copic,Ciao,B24,,${'a'.repeat(201)},`],
    ['extraCells', 'Copic,Ciao,B24,,,1,more'],
    ['invalidCustomMarker', 'Acme,custom,A1,,,'],
  ])('rejects a row with the cause %s', (cause, row) => {
    const text = `brand,series,code,ink,note,quantity\n${row}`;

    expect(parseCollectionText(text, catalog)).toMatchObject({
      entries: [],
      rejectedRows: [{ lineNumber: 2, cause }],
    });
  });

  test('does not take a hex value for the name of an old Ohuhu colour', () => {
    expect(parseCollectionText('brand,code,colour\nOhuhu,R22,#F8D0D0', catalog).entries).toEqual([
      { markerId: 'ohuhu-honolulu:R22' },
    ]);
  });

  test('keeps a name that resembles a hex value beside a hex column', () => {
    const text = 'brand,series,code,name,hex\nAcme,custom,A1,#123,#E04F5F';

    expect(parseCollectionText(text, catalog).newCustomMarkers).toMatchObject([{ name: '#123' }]);
  });

  test('counts titles, empty lines and line breaks in cells in lineNumber', () => {
    const text = 'Title\nbrand,code,note\n\nCopic,B24,"one\ntwo"\nCopic,ZZ9,';

    expect(parseCollectionText(text, catalog).rejectedRows).toMatchObject([{ lineNumber: 6 }]);
  });
});

describe('text lists', () => {
  test.each([
    ['the exported layout', 'Copic Ciao (2): B24, C-5'],
    ['codes separated by spaces', 'copic ciao: b24 c5'],
    ['a sentence', 'Copic Ciao B24 and C 5.'],
    ['a title, a heading and bullets', 'My markers\n=====\n**Copic Ciao**\n- B24\n- C-5'],
    ['a numbered list with names', 'Copic Ciao:\n1. B24 Sky\n2. C-5 (Cool Gray 5)'],
    ['a label on every line', 'Copic Ciao B24\nCopic\tCiao\tC-5'],
    ['any symbol as a bullet', 'Copic Ciao\n◦ B24\n•C-5'],
    ['check boxes', 'Copic Ciao\n- [x] B24\n- [ ] E00\n☐ E11\n☑ C-5'],
    ['quantities', 'Ciao: B24 x2, 3 x C-5'],
    ['a colon between code and name', 'Ciao\nB24: Sky\nC-5: Cool Gray'],
    ['names between codes', 'Ciao: B24 Sky C-5 Cool Gray'],
  ])('reads %s', (_, text) => {
    expect(parseCollectionText(text, catalog)).toMatchObject({
      entries: TWO_ENTRIES,
      rejectedRows: [],
    });
  });

  test.each([
    ['a series below its brand', 'Copic\nClassic: B24', { markerId: 'copic-classic:B24' }],
    ['an ink level', 'Ciao: B24 (low)', { markerId: 'copic-ciao:B24', inkLevel: 'low' }],
    [
      'a name and an ink level',
      'Honolulu: R22 Ballet Pink (running out)',
      { markerId: 'ohuhu-honolulu:R22', inkLevel: 'low' },
    ],
    ['a code that is also a series word', 'Stylefile 168', { markerId: 'stylefile-marker:168' }],
  ])('reads %s', (_, text, expectedEntry) => {
    expect(parseCollectionText(text, catalog).entries).toEqual([expectedEntry]);
  });

  test.each(['und', 'et', 'y', 'e'])(
    'does not take the conjunction "%s" for a name',
    conjunction => {
      expect(parseCollectionText(`Honolulu: R22 ${conjunction} R27`, catalog).entries).toEqual([
        { markerId: 'ohuhu-honolulu:R22' },
        { markerId: 'ohuhu-honolulu:R27' },
      ]);
    },
  );

  test('applies a second label on a line to the codes after it', () => {
    expect(parseCollectionText('Ciao: B24; Honolulu: R22, R27', catalog).entries).toEqual([
      TWO_ENTRIES[0],
      { markerId: 'ohuhu-honolulu:R22' },
      { markerId: 'ohuhu-honolulu:R27' },
    ]);
  });

  test('rejects two numbers of which either can be the quantity', () => {
    expect(parseCollectionText('Arrtx: 2 x 25', catalog)).toMatchObject({
      entries: [],
      rejectedRows: [{ value: '2 x 25' }],
    });
  });

  test('reports an unknown code with its line', () => {
    expect(parseCollectionText('\nCiao: B24, ZZ9', catalog).rejectedRows).toMatchObject([
      { lineNumber: 2, cause: 'unknownCode', value: 'ZZ9' },
    ]);
  });

  test('does not carry a brand past an unknown heading', () => {
    expect(parseCollectionText('Ciao\nB24\nAcme\nE00', catalog).entries).toEqual([TWO_ENTRIES[0]]);
  });
});

describe('refused texts', () => {
  test.each([
    ['blank text', ' \n', { cause: 'empty' }],
    ['a header without rows', 'brand,code\n', { cause: 'empty' }],
    ['a header without a code column', 'brand,name\nCopic,Sky', { cause: 'missingCodeColumn' }],
    ['a table without a header', 'Arrtx,OROS,8,2', { cause: 'missingCodeColumn' }],
    ['a table with unknown headers', 'brand,pen,stock\nArrtx,8,2', { cause: 'missingCodeColumn' }],
    [
      'row numbers as the only code column',
      'No.,Brand,Pen\n1,Arrtx,25\n2,Arrtx,26',
      { cause: 'missingCodeColumn' },
    ],
    ['an unclosed quote', 'code,note\nB24,"a\nE00,b', { cause: 'invalidQuotes', lineNumber: 2 }],
    ['too many characters', 'a'.repeat(MAX_COLLECTION_BYTE_COUNT + 1), { cause: 'tooLarge' }],
    [
      'too many rows',
      `code${'\nB24'.repeat(MAX_COLLECTION_ROW_COUNT + 1)}`,
      { cause: 'tooManyRows' },
    ],
    ['too many codes', '8,'.repeat(MAX_COLLECTION_ROW_COUNT + 1), { cause: 'tooManyRows' }],
    [
      'a long line',
      'a'.repeat(MAX_COLLECTION_LINE_LENGTH + 1),
      { cause: 'lineTooLong', lineNumber: 1 },
    ],
  ])('refuses %s', (_, text, failure) => {
    expect(parseCollectionText(text, catalog)).toMatchObject({ entries: [], failure });
  });
});

test('never throws on arbitrary text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 5 }),
    fc.constantFrom(
      'brand,code,hex\n',
      'Custom: ',
      'Copic',
      'Ohuhu',
      'R22',
      '#E04F5F',
      '__proto__',
    ),
    fc.constantFrom(...'\n\r\t ,;:"()-1'),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30, size: 'max' }), fragments => {
      expect(() => parseCollectionText(fragments.join(''), catalog)).not.toThrow();
    }),
    { numRuns: 500 },
  );
});
