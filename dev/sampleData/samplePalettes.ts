import { getScenes } from '../../src/data/content/scenes';
import type { UserData } from '../../src/data/storage/recordTypes';
import { createCollection } from '../../src/domain/collection/collection';
import { convertHexToLab } from '../../src/domain/color/lab';
import { indexBy } from '../../src/domain/common/groupBy';
import { createPalette, type PaletteInput } from '../../src/domain/palettes/createPalette';
import { resizePalette } from '../../src/domain/palettes/resizePalette';
import { createSampleCollection } from './sampleCollection';
import type { SampleContext } from './sampleContext';

const HOUR_MS = 3_600_000;

const SAMPLES: { name: string; input: PaletteInput; colorCount?: number }[] = [
  { name: 'Autumn path', input: { kind: 'scene', sceneId: 'autumnPath' } },
  {
    name: 'Harbour at dusk',
    input: {
      kind: 'photo',
      labSets: [
        ['#454A8A', '#C2607F', '#F08A5D', '#F9CF8B', '#28527A', '#3C4043'].map(convertHexToLab),
      ],
    },
  },
  {
    name: 'Spring meadow',
    input: { kind: 'scheme', scheme: 'analogous', baseMarkerId: 'copic-sketch:G28' },
  },
  {
    name: 'Peonies from Marta',
    input: {
      kind: 'markers',
      source: 'import',
      markerIds: ['RV10', 'RV13', 'RV06', 'RV66', 'G17'].map(code => `copic-sketch:${code}`),
    },
  },
  {
    name: 'Parrot feathers',
    input: { kind: 'scheme', scheme: 'tetrad', baseMarkerId: 'copic-sketch:RV25' },
    colorCount: 12,
  },
  {
    name: 'Delft tiles',
    input: { kind: 'scheme', scheme: 'monochrome', baseMarkerId: 'copic-sketch:B28' },
  },
];

export function createSamplePalettes(sampleContext: SampleContext): Partial<UserData> {
  const { catalog, currentDate } = sampleContext;
  const { ownedMarkers = [] } = createSampleCollection(sampleContext);
  const { usableMarkers } = createCollection(
    catalog,
    indexBy(ownedMarkers, ({ markerId }) => markerId),
  );
  const context = { catalog, usableMarkers, scenes: getScenes() };
  const palettes = SAMPLES.map(({ name, input, colorCount }, index) => {
    const createdAt = new Date(currentDate.getTime() - (index + 1) * HOUR_MS).toISOString();
    const palette = {
      ...createPalette(input, { id: `samplepalette${index}`, createdAt }, context),
      name,
    };
    return colorCount ? resizePalette(palette, colorCount, context) : palette;
  });
  return { palettes };
}
