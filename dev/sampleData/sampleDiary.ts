import type { UserData } from '../../src/data/storage/recordTypes';
import { resolveMarker } from '../../src/domain/catalog/resolveMarker';
import { convertHexToLab } from '../../src/domain/color/lab';
import { formatLocalDate } from '../../src/domain/common/localDate';
import type { DiaryEntry } from '../../src/domain/entities/diaryEntry';
import {
  type ColorIndex,
  createColorIndex,
  findNearestMarkers,
} from '../../src/domain/matching/colorIndex';
import {
  BALLOON,
  cropArtwork,
  DAHLIA,
  KOI_POND,
  LEMONS,
  MOUNTAINS,
  TOADSTOOLS,
} from './sampleArtworks';
import { createSampleCollection } from './sampleCollection';
import type { SampleContext } from './sampleContext';

interface SampleEntry extends Omit<DiaryEntry, 'date' | 'markerIds' | 'photoNames'> {
  ageInDays: number;
  /** SVG documents. */
  photos: string[];
  /** Defaults to the colours in the first photo. */
  hexes?: string[];
}

const SAMPLE_ENTRIES: SampleEntry[] = [
  {
    id: 'sample-lemons',
    title: 'Lemon branch',
    ageInDays: 1,
    photos: [LEMONS, cropArtwork(LEMONS)],
    hours: 1.5,
    rating: 5,
    notes:
      'Palest yellow first, then the shadow while it was still wet. Highlights are white gel pen.',
  },
  {
    id: 'sample-mountains',
    title: 'Lake at dusk',
    ageInDays: 4,
    photos: [MOUNTAINS],
    hours: 3,
    rating: 4,
  },
  { id: 'sample-koi', title: 'Koi pond', ageInDays: 15, photos: [KOI_POND], hours: 4.5, rating: 5 },
  {
    id: 'sample-dahlia',
    title: 'Dahlia for a birthday card',
    ageInDays: 22,
    photos: [DAHLIA],
    hours: 2,
    rating: 4,
  },
  {
    id: 'sample-skin',
    title: 'Skin tone practice',
    ageInDays: 30,
    photos: [],
    hexes: ['#FCE3D0', '#F2BE9B', '#C98B63', '#7A4A32'],
    hours: 0.5,
  },
  {
    id: 'sample-toadstools',
    title: 'Toadstools',
    ageInDays: 80,
    photos: [TOADSTOOLS],
    hours: 2.5,
    rating: 4,
  },
  {
    id: 'sample-balloon',
    title: 'Morning balloon',
    ageInDays: 150,
    photos: [BALLOON],
    hours: 1,
    rating: 3,
  },
];

function findMarkerIds(colorIndex: ColorIndex, hexes: string[]): string[] {
  const matches = hexes.flatMap(hex => findNearestMarkers(colorIndex, convertHexToLab(hex), 1));
  return [...new Set(matches.map(({ marker }) => marker.id))];
}

export async function createSampleDiary(context: SampleContext): Promise<Partial<UserData>> {
  const { ownedMarkers = [] } = createSampleCollection(context);
  const colorIndex = createColorIndex(
    ownedMarkers.map(({ markerId }) => resolveMarker(context.catalog, markerId)),
  );
  const diaryEntries: DiaryEntry[] = [];
  for (const { ageInDays, photos, hexes, ...fields } of SAMPLE_ENTRIES) {
    const date = new Date(context.currentDate);
    date.setDate(date.getDate() - ageInDays);
    diaryEntries.push({
      ...fields,
      date: formatLocalDate(date),
      markerIds: findMarkerIds(colorIndex, hexes ?? photos[0].match(/#[0-9A-F]{6}/g) ?? []),
      photoNames: await Promise.all(photos.map(context.saveSvgPhoto)),
    });
  }
  return { diaryEntries };
}
