import fc from 'fast-check';
import {
  catalog,
  createOwnedMarker,
  createOwnedMarkers,
  createTestCollection,
  createTestMarker,
  getMarker,
  HONOLULU_120,
} from '../../../test/support/markers';
import { hasColor } from '../entities/marker';
import { translateRecipe } from './translateRecipe';
import { createTranslationTarget } from './translationTarget';

function createTarget(ownedMarkers, brandId?) {
  return createTranslationTarget(catalog, createTestCollection(ownedMarkers), brandId);
}

const HONOLULU_MARKERS = createOwnedMarkers(HONOLULU_120.markerIds);
const HONOLULU_TARGET = createTarget(HONOLULU_MARKERS);
const COPIC_E11 = getMarker('copic-sketch:E11');
const COPIC_BLENDER = getMarker('copic-sketch:0');

function translateMarkers(markers, target, replacements?) {
  return translateRecipe([{ markers }], target, replacements)[0].steps;
}

function createMarkers(hexes) {
  return hexes.map(hex => createTestMarker(hex));
}

function translateHexes(sourceHexes, ownedHexes, replacedHexes = {}) {
  const target = { usableMarkers: createMarkers(ownedHexes), purchasableInks: [] };
  const replacements = new Map(
    Object.entries(replacedHexes).map(hexes => createMarkers(hexes).map(({ inkId }) => inkId)),
  );
  return translateMarkers(createMarkers(sourceHexes), target, replacements);
}

function listResults(steps) {
  return steps.map(step => step.marker?.hex ?? step.status);
}

describe('assignment', () => {
  test('minimizes the total deltaE when two sources share their nearest marker', () => {
    const steps = translateHexes(['#828282', '#7C7C7C'], ['#808080', '#8A8A8A']);

    expect(listResults(steps)).toEqual(['#8A8A8A', '#808080']);
  });

  test('reports a step as missing when no distinct marker is left', () => {
    const steps = translateHexes(['#888888', '#818181'], ['#808080']);

    expect(listResults(steps)).toEqual(['missing', '#808080']);
  });

  test('does not let a source without a close marker displace another source', () => {
    const steps = translateHexes(['#303030', '#828282'], ['#808080', '#909090']);

    expect(listResults(steps)).toEqual(['missing', '#808080']);
  });

  test('gives consecutive one-marker groups distinct markers', () => {
    const groups = createMarkers(['#828282', '#7C7C7C']).map(marker => ({ markers: [marker] }));
    const target = { usableMarkers: createMarkers(['#808080', '#8A8A8A']), purchasableInks: [] };

    const steps = translateRecipe(groups, target).flatMap(group => group.steps);

    expect(listResults(steps)).toEqual(['#8A8A8A', '#808080']);
  });

  test('assigns the other steps around a replacement', () => {
    const steps = translateHexes(['#828282', '#7C7C7C'], ['#808080', '#8A8A8A'], {
      '#828282': '#808080',
    });

    expect(listResults(steps)).toEqual(['#808080', '#8A8A8A']);
  });

  test('keeps a replacement that is no good match', () => {
    const steps = translateHexes(['#FF0000'], ['#0000FF'], { '#FF0000': '#0000FF' });

    expect(listResults(steps)).toEqual(['#0000FF']);
  });
});

describe('target markers', () => {
  test('uses the same ink from another series', () => {
    const target = createTarget([...HONOLULU_MARKERS, createOwnedMarker('copic-ciao:E11')]);

    expect(translateMarkers([COPIC_E11], target)[0].marker.id).toBe('copic-ciao:E11');
  });

  test('uses only the target brand', () => {
    const target = createTarget([...HONOLULU_MARKERS, createOwnedMarker(COPIC_E11.id)], 'ohuhu');

    expect(translateMarkers([COPIC_E11], target)[0].marker.brandId).toBe('ohuhu');
  });

  test('does not use a dried-out marker', () => {
    const target = createTarget([createOwnedMarker(COPIC_E11.id, { inkLevel: 'dry' })]);

    expect(translateMarkers([COPIC_E11], target)[0].status).toBe('missing');
  });

  test('translates a blender to a blender', () => {
    const target = createTarget(createOwnedMarkers(['ohuhu-honolulu:0']));

    expect(translateMarkers([COPIC_BLENDER], target)[0].marker.id).toBe('ohuhu-honolulu:0');
  });

  test('suggests a blender when none is owned', () => {
    expect(translateMarkers([COPIC_BLENDER], HONOLULU_TARGET)[0].suggestion.marker.inkId).toBe(
      'ohuhu:0',
    );
  });

  test('suggests a marker of an owned brand for a missing step', () => {
    const target = createTarget(createOwnedMarkers(['ohuhu-honolulu:120']));

    expect(translateMarkers([COPIC_E11], target)[0].suggestion.marker.inkId).toBe('ohuhu:YR02');
  });
});

describe('warnings', () => {
  test('flags a step that is lighter where the source is darker', () => {
    const steps = translateHexes(['#8A8A8A', '#7C7C7C'], ['#808080', '#868686'], {
      '#8A8A8A': '#808080',
    });

    expect(steps[1].warning).toMatchObject({
      kind: 'lighter',
      otherStep: { marker: { hex: '#808080' } },
    });
  });

  test('ignores a reversal of sources less than 3 L* apart', () => {
    const steps = translateHexes(['#848484', '#828282'], ['#808080', '#868686'], {
      '#848484': '#808080',
    });

    expect(steps[1]).toMatchObject({ status: 'matched', warning: undefined });
  });

  test('flags a marker that was chosen for two steps', () => {
    const steps = translateHexes(['#8A8A8A', '#7C7C7C'], ['#808080'], {
      '#8A8A8A': '#808080',
      '#7C7C7C': '#808080',
    });

    expect(steps[1].warning.kind).toBe('duplicate');
  });
});

describe('any Copic blend translated to Honolulu 120', () => {
  const copicInks = catalog.inks.filter(ink => ink.brandId === 'copic' && hasColor(ink));
  // Neighbours in the catalog are shades of one family, so they compete for the same markers.
  const blend = fc
    .nat(copicInks.length - 8)
    .chain(index => fc.shuffledSubarray(copicInks.slice(index, index + 8), { minLength: 2 }));

  function listMatchedSteps(sources) {
    return translateMarkers(sources, HONOLULU_TARGET).filter(({ status }) => status === 'matched');
  }

  test('keeps every step in order', () => {
    fc.assert(
      fc.property(blend, sources => {
        expect(translateMarkers(sources, HONOLULU_TARGET).map(({ source }) => source)).toEqual(
          sources,
        );
      }),
    );
  });

  test('uses no marker twice', () => {
    fc.assert(
      fc.property(blend, sources => {
        const markerIds = listMatchedSteps(sources).map(({ marker }) => marker.id);

        expect(new Set(markerIds).size).toBe(markerIds.length);
      }),
    );
  });

  test('matches no step above deltaE 10', () => {
    fc.assert(
      fc.property(blend, sources => {
        expect(listMatchedSteps(sources).filter(({ deltaE }) => deltaE > 10)).toEqual([]);
      }),
    );
  });

  test('reverses no step without a warning', () => {
    function isReversed(first, second) {
      const sourceDifference = first.source.lab.l - second.source.lab.l;
      const markerDifference = first.marker.lab.l - second.marker.lab.l;
      return (
        Math.abs(sourceDifference) >= 3 &&
        Math.sign(sourceDifference) !== Math.sign(markerDifference)
      );
    }

    fc.assert(
      fc.property(blend, sources => {
        const reversedSteps = listMatchedSteps(sources).filter((step, index, steps) =>
          steps.slice(0, index).some(earlierStep => isReversed(step, earlierStep)),
        );

        expect(reversedSteps.filter(({ warning }) => !warning)).toEqual([]);
      }),
    );
  });
});
