import fc from 'fast-check';
import { catalog } from '../../../test/support/markers';
import { createEffectiveCatalog } from '../catalog/effectiveCatalog';
import { parseRecipeText } from './parseRecipeText';

function parseMarkers(text, brandId?, options?) {
  return parseRecipeText(text, catalog, brandId, options).groups.flatMap(({ markers }) => markers);
}

function parseCodes(text, brandId?, options?) {
  return parseMarkers(text, brandId, options)
    .map(({ code }) => code)
    .join(' ');
}

/** Returns each group as "label: codes", or as "codes" when it has no label. */
function parseGroups(text) {
  return parseRecipeText(text, catalog, 'copic').groups.map(({ label, markers }) =>
    [label, markers.map(({ code }) => code).join(' ')].filter(Boolean).join(': '),
  );
}

describe('notations', () => {
  test.each([
    ['codes in prose, in written order', 'Start with R29, then pull R24 into R22.', 'R29 R24 R22'],
    ['lower case', 'v12 and v15', 'V12 V15'],
    ['hyphens as separators', 'Y11-Y15-Y19', 'Y11 Y15 Y19'],
    ['greys with and without a hyphen', 'N-2, N4, N–6', 'N-2 N-4 N-6'],
    ['a range of greys', 'T2-T5', 'T-2 T-3 T-4 T-5'],
    ['three hyphenated greys as a list', 'T1-T3-T5', 'T-1 T-3 T-5'],
    ['any arrow as a separator', 'RV63➜66', 'RV63 RV66'],
    ['a space within a code', 'BG 10 and YR 02', 'BG10 YR02'],
    ['numbers that share a prefix', 'RV63, 66, 69', 'RV63 RV66 RV69'],
    ['the letter O for zero', 'EOO, BO2, W-O', 'E00 B02 W-0'],
    ['full-width characters in Japanese text', '空はＢ００とＢ０２です', 'B00 B02'],
    ['codes that run together', 'G21G24Stem', 'G21 G24'],
    ['a number with a quantity', 'E11, 0 x2', 'E11 0'],
    ['a blender in a list', 'BV00 + 0', 'BV00 0'],
    ['a blender before a bracket', 'Lift it with 0 (the clear one)', '0'],
    ['a blender beside its name', 'Finish with blender 0 at the rim', '0'],
    ['a three-digit code in prose', 'Dot the pupils with 100 last', '100'],
    ['codes without digits', 'Glow in FV, FY', 'FV FY'],
    ['an old code', 'FRV1', 'FRV'],
    ['names in text without codes', 'burnt umber over barley beige', 'E29 E11'],
    ['a grey by name and level', 'cool grey 7', 'C-7'],
  ])('reads %s', (_notation, text, expected) => {
    expect(parseCodes(text, 'copic')).toBe(expected);
  });

  test('reads a ShinHan marker by its number alone', () => {
    expect(parseCodes('25, 26', 'shinhan')).toBe('YR25 YR26');
  });

  test('ignores names in text that has codes', () => {
    expect(parseCodes('A black cat on E11', 'copic')).toBe('E11');
  });

  test('reads a code with its name as one marker, for any ink', () => {
    fc.assert(
      fc.property(fc.constantFrom(...catalog.inks), ink => {
        expect(parseCodes(`${ink.code} ${ink.name}`, ink.brandId)).toBe(ink.code);
      }),
    );
  });
});

describe('text that resembles codes', () => {
  // Arrtx has a code for almost every small number.
  test.each([
    ['a step number', 'Step 4 - WG1'],
    ['a list item number', '4. WG1'],
    ['item numbers within a line', '1) WG1 2) let it dry'],
    ['a count', 'WG1, 3 layers'],
    ['a quantity', 'WG1 x2'],
    ['a measurement', 'WG1 on 120 gsm A5 paper'],
    ['a percentage', 'WG1 until 100% covered'],
    ['a fraction', 'WG1 1/2 of the way'],
    ['a price', 'WG1 €3'],
    ['a date and a time', 'June 7, 2024 9:41 WG1'],
    ['a hex value', 'WG1 #123456'],
    ['a link', 'WG1 https://example.com/CG3'],
    ['a short number in prose', 'My 7 year old chose WG1'],
    ['the level in the name of a grey', 'Warm Grey 1 / WG1'],
  ])('ignores %s', (_kind, text) => {
    expect(parseRecipeText(text, catalog, 'arrtx')).toMatchObject({
      groups: [{ markers: [{ code: 'WG1' }] }],
      unknownCodes: [],
    });
  });
});

describe('groups', () => {
  test.each([
    ['colons', 'Sky: B00, B02\nSand: E31, E33'],
    ['several labels on one line', 'Sky: B00, B02; Sand: E31, E33'],
    ['dashes after an introduction', 'Markers used: Sky - B00, B02. Sand - E31, E33'],
    ['brackets', 'Sky (B00, B02), Sand (E31, E33)'],
    ['no punctuation', 'Sky B00 B02\nSand E31 E33'],
    ['emphasis and emoji', '☀️ **Sky:** B00 → B02\n🏖 **Sand:** E31 → E33'],
    ['headings over bullets', '## Sky\n- B00\n- B02\n\n## Sand\n- E31\n- E33'],
    ['blank lines and CRLF', 'Sky:\r\n\r\nB00\r\n\r\nB02\r\n\r\nSand:\r\n\r\nE31 E33'],
    ['a table', '| Sky | B00, B02 |\n| Sand | E31, E33 |'],
  ])('reads labels written with %s', (_notation, text) => {
    expect(parseGroups(text)).toEqual(['Sky: B00 B02', 'Sand: E31 E33']);
  });

  test.each(['B00, B02 (sea), E31, E33 (dune)', 'B00 B02 - sea\nE31 E33 - dune'])(
    'reads the trailing labels of %j',
    text => {
      expect(parseGroups(text)).toEqual(['sea: B00 B02', 'dune: E31 E33']);
    },
  );

  test('keeps markers with a remark each in one group', () => {
    expect(parseGroups('B00 (base), B02 (shadow)')).toEqual(['B00 B02']);
  });

  test('starts a group for each unlabelled row', () => {
    expect(parseGroups('B00 B02\nE31 E33')).toEqual(['B00 B02', 'E31 E33']);
  });

  test('continues a list that wraps after a comma', () => {
    expect(parseGroups('Sky: B00, B02,\nB04, B06')).toEqual(['Sky: B00 B02 B04 B06']);
  });

  test('lists a repeated marker once per group', () => {
    expect(parseGroups('Sky: B00 B02 B00\nSea: B00 B06')).toEqual(['Sky: B00 B02', 'Sea: B00 B06']);
  });

  test('does not take the name of a marker for a label', () => {
    expect(parseGroups('Barley Beige: E11\nBurnt Umber - E29')).toEqual(['E11 E29']);
  });
});

describe('brand detection', () => {
  test('chooses the brand that has the most codes', () => {
    expect(parseRecipeText('E13, E000', catalog)).toMatchObject({
      brandId: 'copic',
      ambiguousBrandIds: [],
    });
  });

  test('reports brands that fit equally well', () => {
    expect(parseRecipeText('R22, R27', catalog).ambiguousBrandIds).toEqual(['copic', 'ohuhu']);
  });

  test.each([
    ['series', 'My Honolulu roses are R22, R27'],
    ['colour', 'R22 Ballet Pink, R27'],
  ])('breaks a tie by a %s name', (_kind, text) => {
    expect(parseRecipeText(text, catalog)).toMatchObject({
      brandId: 'ohuhu',
      ambiguousBrandIds: [],
    });
  });

  test('applies a brand to the list that directly follows it', () => {
    const markers = parseMarkers('Copic Sketch E11 under Ohuhu R22, R27', 'copic');

    expect(markers.map(({ inkId }) => inkId)).toEqual(['copic:E11', 'ohuhu:R22', 'ohuhu:R27']);
  });

  test.each(['Tombow 850', 'I used my Tombows.\nSkin: 850, 873'])(
    'reports the numbers of an uncataloged brand in %j',
    text => {
      expect(parseRecipeText(text, catalog)).toMatchObject({
        groups: [],
        unknownCodes: expect.arrayContaining(['850']),
      });
    },
  );

  test('reads an uncataloged brand once the user has added its marker', () => {
    const customMarker = {
      id: 'custom:a',
      brandName: 'Tombow',
      code: '850',
      name: '',
      hex: '#FBE0D0',
    };
    const { groups } = parseRecipeText(
      'Tombow 850',
      createEffectiveCatalog(catalog, [customMarker], []),
    );

    expect(groups).toMatchObject([{ markers: [{ id: 'custom:a' }] }]);
  });

  test('does not apply the second brand of a conversion title', () => {
    expect(parseMarkers('Copic to Ohuhu: R22', 'copic')).toMatchObject([{ brandId: 'copic' }]);
  });
});

describe('Ohuhu numbering', () => {
  test('reads the whole list as old when it has an old-only code', () => {
    expect(parseCodes('R22, PB3', 'ohuhu')).toBe('RV17 BV314');
  });

  test('lets the numbering option override the detection', () => {
    expect(parseCodes('R22, PB3', 'ohuhu', { numbering: 'current' })).toBe('R22 BV314');
  });

  test('reports the codes that depend on the numbering', () => {
    expect(parseRecipeText('R22, PB3', catalog, 'ohuhu').collidingCodes).toEqual(['R22']);
  });

  test('reads a code beside its current name as current', () => {
    expect(parseCodes('R22 ballet pink, PB3', 'ohuhu')).toBe('R22 BV314');
  });

  test('reads a code beside another name as old', () => {
    expect(parseCodes('R22 Dark Blush', 'ohuhu')).toBe('RV17');
  });

  test.each(['RV17 (old R22)', 'R22, now RV17'])('reads "%s" as one marker', text => {
    expect(parseCodes(text, 'ohuhu')).toBe('RV17');
  });

  test.each([
    ['Honolulu', 'Y62'],
    ['Oahu', 'Y611'],
  ])('reads an old code in the named series %s', (seriesName, expected) => {
    expect(parseCodes(`${seriesName} E280`)).toBe(expected);
  });
});

describe('unknown codes', () => {
  test('lists each code that the brand lacks once', () => {
    expect(parseRecipeText('E11, QQ7, CG3, then QQ7', catalog, 'copic').unknownCodes).toEqual([
      'QQ7',
      'CG3',
    ]);
  });

  test('puts the marker chosen for an unknown code at its position', () => {
    const markerIdsByUnknownCode = new Map([['QQ7', 'copic-sketch:E13']]);

    expect(parseCodes('E11, qq7, E15', 'copic', { markerIdsByUnknownCode })).toBe('E11 E13 E15');
  });

  test('reports the ranges of known and unknown codes', () => {
    expect(parseRecipeText('Fur:\nE11, QQ7', catalog, 'copic').ranges).toEqual([
      { start: 5, end: 8, isKnown: true },
      { start: 10, end: 13, isKnown: false },
    ]);
  });
});

test('never throws on arbitrary text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom(
      'E11',
      'R22',
      'PB3',
      '0',
      '120',
      'Copic',
      'Ohuhu',
      'old',
      'black',
      'constructor',
    ),
    fc.constantFrom(' ', '\n', ', ', ':', '(', ')', '-', '.', '+'),
  );
  const brandId = fc.constantFrom(undefined, 'copic', 'ohuhu', 'arrtx', 'unlisted');

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), brandId, (fragments, id) => {
      expect(() => parseRecipeText(fragments.join(''), catalog, id)).not.toThrow();
    }),
  );
});
