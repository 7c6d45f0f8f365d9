import fc from 'fast-check';
import {
  catalog,
  createOwnedMarker,
  createTestCollection,
  getMarker,
  indexOwnedMarkers,
} from '../../../test/support/markers';
import { createEffectiveCatalog } from '../../domain/catalog/effectiveCatalog';
import {
  findMarkersByBrandAndCode,
  getBrandAndCodeKey,
  parseCustomMarkerValues,
} from '../../domain/collection/customMarkers';
import { mergeImport } from '../../domain/collection/mergeImport';
import { INK_LEVELS } from '../../domain/entities/ownedMarker';
import {
  EXPORT_FORMATS,
  formatCollection,
  formatCollectionCsv,
  formatCollectionList,
  listExportedMarkers,
} from './collectionExport';
import { parseCollectionText } from './collectionImport';

const userText = fc
  .array(
    fc.oneof(fc.string({ unit: 'grapheme', maxLength: 2 }), fc.constantFrom(...'=+-@\'",;:\t\n ')),
    { maxLength: 6 },
  )
  .map(parts => parts.join('').trim());

const inkAndNote = fc.record({
  inkLevel: fc.constantFrom(...INK_LEVELS),
  refillNote: userText.map(text => text || undefined),
});

const customValues = fc
  .record({
    brandName: fc.oneof(userText, fc.constantFrom('Copic', 'Ohuhu')),
    code: fc.oneof(userText, fc.constantFrom('R18', 'NO')),
    name: userText,
    hex: fc.stringMatching(/^#[0-9A-F]{6}$/),
  })
  .map(parseCustomMarkerValues)
  .filter(
    values => values !== undefined && findMarkersByBrandAndCode(catalog, values).length === 0,
  );

/** Stored records in catalog order. Custom ids are numbered as importText numbers them. */
const collectionRecords = fc
  .tuple(
    fc.uniqueArray(fc.tuple(fc.nat(catalog.markers.length - 1), inkAndNote), {
      selector: ([markerIndex]) => markerIndex,
    }),
    fc.uniqueArray(fc.tuple(customValues, inkAndNote), {
      selector: ([values]) => getBrandAndCodeKey(values),
    }),
  )
  .map(([bundledItems, customItems]) => ({
    customMarkers: customItems.map(([values], index) => ({ id: `custom:${index}`, ...values })),
    ownedMarkers: [
      ...[...bundledItems]
        .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
        .map(([markerIndex, fields]) => createOwnedMarker(catalog.markers[markerIndex].id, fields)),
      ...customItems.map(([, fields], index) => createOwnedMarker(`custom:${index}`, fields)),
    ],
  }));

function exportRecords(format, { customMarkers, ownedMarkers }) {
  const { markersById } = createEffectiveCatalog(catalog, customMarkers, []);
  const markers = ownedMarkers.map(({ markerId }) => markersById.get(markerId));
  return formatCollection(format, markers, indexOwnedMarkers(ownedMarkers));
}

/** Returns the records that importing `text` saves on top of the given ones. */
function importText(text, { customMarkers = [], ownedMarkers = [] } = {}) {
  let idCount = 0;
  return mergeImport(
    indexOwnedMarkers(ownedMarkers),
    parseCollectionText(text, createEffectiveCatalog(catalog, customMarkers, [])),
    { generateId: () => String(idCount++) },
    createOwnedMarker('').addedAt,
  );
}

test('CSV restores any collection with its ink levels, notes and custom markers', () => {
  fc.assert(
    fc.property(collectionRecords, records => {
      expect(importText(exportRecords('csv', records))).toEqual(records);
    }),
  );
});

test('a text list restores the markers of any collection', () => {
  fc.assert(
    fc.property(collectionRecords, records => {
      expect(importText(exportRecords('text', records))).toEqual({
        customMarkers: records.customMarkers,
        ownedMarkers: records.ownedMarkers.map(({ markerId }) => createOwnedMarker(markerId)),
      });
    }),
  );
});

test.each(EXPORT_FORMATS)('importing a %s export into its own collection saves nothing', format => {
  fc.assert(
    fc.property(collectionRecords, records => {
      expect(importText(exportRecords(format, records), records)).toEqual({
        customMarkers: [],
        ownedMarkers: [],
      });
    }),
    { numRuns: 15 },
  );
});

test.each(EXPORT_FORMATS)('a %s export restores every bundled marker', format => {
  const text = formatCollection(format, catalog.markers, new Map());

  expect(parseCollectionText(text, catalog).entries.map(({ markerId }) => markerId)).toEqual(
    catalog.markers.map(({ id }) => id),
  );
});

test('CSV has the documented columns', () => {
  expect(formatCollectionCsv([], new Map())).toBe(
    'brand,series,code,name,hex,ink_level,refill_note',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('CSV guards the note %j', refillNote => {
  const ownedMarkers = [createOwnedMarker('copic-ciao:B24', { refillNote })];

  expect(exportRecords('csv', { customMarkers: [], ownedMarkers })).toContain(`,"'${refillNote}"`);
});

test('CSV includes an owned marker that the catalog lacks', () => {
  const ownedMarkers = [createOwnedMarker('copic-future:Z1', { refillNote: 'Keep' })];
  const markers = listExportedMarkers(createTestCollection(ownedMarkers));

  expect(formatCollectionCsv(markers, indexOwnedMarkers(ownedMarkers))).toContain(
    ',copic-future,Z1,,,full,Keep',
  );
});

test('a text list has one line per series', () => {
  const markers = ['copic-ciao:B24', 'copic-ciao:E11', 'ohuhu-honolulu:Y27'].map(getMarker);

  expect(formatCollectionList(markers)).toBe('Copic Ciao (2): B24, E11\nOhuhu Honolulu (1): Y27');
});
