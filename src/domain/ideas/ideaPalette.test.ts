import fc from 'fast-check';
import { createTestMarker, getMarker, HONOLULU_120 } from '../../../test/support/markers';
import { IDEAS } from '../../data/content/ideaLibrary';
import { hasColor } from '../entities/marker';
import { createIdeaPalette } from './ideaPalette';

const LOCAL_DATE = '2027-01-08';
const MARKERS = HONOLULU_120.markerIds.map(getMarker).filter(hasColor);
const GREEN_SHADES = ['#C5E8C0', '#6CC48F', '#1F8A70'];
const PINK_SHADES = ['#FBD0E8', '#EE98C0', '#B05A78'];

function selectHexes(paletteRule, exampleHexes, ownedHexes, localDate = LOCAL_DATE) {
  const markers = ownedHexes.map(hex => createTestMarker(hex));
  const { colors } = createIdeaPalette({ paletteRule, exampleHexes }, markers, localDate);
  return colors.map(({ marker }) => marker.hex);
}

function assertForAnyCollection(checkPalette) {
  fc.assert(
    fc.property(
      fc.constantFrom(...IDEAS),
      fc.subarray(MARKERS, { minLength: 1, maxLength: 12 }),
      (idea, markers) => {
        checkPalette(createIdeaPalette(idea, markers, LOCAL_DATE), idea, markers);
      },
    ),
  );
}

test('selects as many distinct markers as the idea uses and the collection allows', () => {
  assertForAnyCollection(({ colors }, idea, markers) => {
    const expectedCount = Math.min(idea.exampleHexes.length, markers.length);

    expect(new Set(colors.map(({ marker }) => marker)).size).toBe(expectedCount);
  });
});

test('has one illustration colour per example colour', () => {
  assertForAnyCollection(({ illustrationHexes }, idea) => {
    expect(illustrationHexes).toHaveLength(idea.exampleHexes.length);
  });
});

test('illustrates in usable markers only', () => {
  assertForAnyCollection(({ illustrationHexes }, _, markers) => {
    expect(markers.map(({ hex }) => hex)).toEqual(expect.arrayContaining(illustrationHexes));
  });
});

test('falls back to the example colours without usable markers', () => {
  expect(IDEAS.map(idea => createIdeaPalette(idea, [], LOCAL_DATE))).toEqual(
    IDEAS.map(({ exampleHexes }) => ({ colors: [], illustrationHexes: exampleHexes })),
  );
});

test('nearest keeps the order of the example colours', () => {
  const hexes = selectHexes('nearest', ['#FF0000', '#0000FF'], ['#1010E0', '#10E010', '#E01010']);

  expect(hexes).toEqual(['#E01010', '#1010E0']);
});

test('shades keeps the example hue when the collection covers it', () => {
  expect(selectHexes('shades', GREEN_SHADES, [...PINK_SHADES, ...GREEN_SHADES])).toEqual(
    GREEN_SHADES,
  );
});

test('shades changes to a hue that the collection covers', () => {
  expect(selectHexes('shades', GREEN_SHADES, ['#6CC48F', '#F5D020', ...PINK_SHADES])).toEqual(
    PINK_SHADES,
  );
});

test('lightnessRange selects the lightest, the middle and the darkest marker', () => {
  const ownedHexes = ['#444444', '#EEEEEE', '#111111', '#BBBBBB', '#777777'];

  expect(selectHexes('lightnessRange', GREEN_SHADES, ownedHexes)).toEqual([
    '#EEEEEE',
    '#777777',
    '#111111',
  ]);
});

describe('random', () => {
  function selectRandomHexes(localDate) {
    return selectHexes(
      'random',
      GREEN_SHADES,
      MARKERS.map(({ hex }) => hex),
      localDate,
    );
  }

  test('is stable within a day', () => {
    expect(selectRandomHexes('2027-01-08')).toEqual(selectRandomHexes('2027-01-08'));
  });

  test('changes on the next day', () => {
    expect(selectRandomHexes('2027-01-09')).not.toEqual(selectRandomHexes('2027-01-08'));
  });
});
