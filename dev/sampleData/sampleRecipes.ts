import type { UserData } from '../../src/data/storage/recordTypes';
import { resolveMarkers } from '../../src/domain/catalog/resolveMarker';
import type { Marker } from '../../src/domain/entities/marker';
import type { Recipe } from '../../src/domain/entities/recipe';
import type { SampleContext } from './sampleContext';

const MILLISECONDS_PER_DAY = 86_400_000;

const SAMPLE_RECIPES = [
  {
    title: 'Ripe peach',
    codes: ['YR04', 'YR33', 'YR17', 'R215'],
    steps:
      '1. Cover the whole fruit with YR04.\n2. While it is wet, flick YR33 in from the lower edge.\n3. Deepen the crease with YR17, then add a touch of R215.\n4. Soften every edge with YR04.',
    hasPhoto: true,
  },
  {
    title: 'Shallow sea',
    codes: ['B02', 'B08', 'B111'],
    steps: 'Work from the horizon down, dark to light. Leave thin white gaps for the foam.',
    sourceBrandId: 'copic',
  },
  {
    title: 'Spring leaves',
    codes: ['G43', 'YG012', 'G410', 'YG414'],
    steps: 'Base in G43. Shade along the midrib, and keep the tips light.',
    sourceBrandId: 'winsornewton',
  },
  { title: 'Brushed steel', codes: ['WG10', 'GG03', 'GG10', 'CG18', 'CG25'], steps: '' },
];

/** Draws a peach on paper, shaded through the colours of `markers`. */
function createPeachSvg(markers: readonly Marker[]): string {
  const stops = markers.map(
    ({ hex }, index) => `<stop offset="${index / (markers.length - 1)}" stop-color="${hex}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <radialGradient id="skin" cx="0.35" cy="0.3" r="0.85">${stops.join('')}</radialGradient>
    <rect width="800" height="600" fill="#F7F3EA"/>
    <ellipse cx="430" cy="520" rx="190" ry="24" fill="#DCD6CB"/>
    <g stroke="#4A3A34" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
      <path d="M400 170C290 110 190 210 205 340S320 520 400 520 590 470 597 335 510 112 400 170Z" fill="url(#skin)"/>
      <path d="M400 170C455 250 460 370 425 450M400 170C396 140 388 120 374 102" fill="none"/>
      <path d="M398 150C420 80 500 56 572 76 540 146 466 172 398 150Z" fill="#8DB56B"/>
    </g>
  </svg>`;
}

export async function createSampleRecipes({
  catalog,
  currentDate,
  saveSvgPhoto,
}: SampleContext): Promise<Partial<UserData>> {
  const recipes: Recipe[] = [];
  for (const [index, { codes, hasPhoto, ...content }] of SAMPLE_RECIPES.entries()) {
    const markerIds = codes.map(code => `ohuhu-honolulu:${code}`);
    recipes.push({
      ...content,
      id: `samplerecipe${index}`,
      markerIds,
      photoName: hasPhoto
        ? await saveSvgPhoto(createPeachSvg(resolveMarkers(catalog, markerIds)))
        : undefined,
      updatedAt: new Date(currentDate.getTime() - (index + 1) * MILLISECONDS_PER_DAY).toISOString(),
    });
  }
  return { recipes };
}
