import type { ZodType } from 'zod';
import type { CustomMarker } from '../../domain/entities/customMarker';
import type { DiaryEntry } from '../../domain/entities/diaryEntry';
import type { FavoriteIdea } from '../../domain/entities/favoriteIdea';
import type { MeasuredColor } from '../../domain/entities/measuredColor';
import type { OwnedMarker } from '../../domain/entities/ownedMarker';
import type { Palette } from '../../domain/entities/palette';
import type { PaletteDraft } from '../../domain/entities/paletteDraft';
import type { PrintedChart } from '../../domain/entities/printedChart';
import type { Recipe } from '../../domain/entities/recipe';
import type { Settings } from '../../domain/entities/settings';
import type { WishlistItem } from '../../domain/entities/wishlistItem';
import { customMarkerSchema } from './schemas/customMarker';
import { diaryEntrySchema } from './schemas/diaryEntry';
import { favoriteIdeaSchema } from './schemas/favoriteIdea';
import { measuredColorSchema } from './schemas/measuredColor';
import { ownedMarkerSchema } from './schemas/ownedMarker';
import { paletteDraftSchema, paletteSchema } from './schemas/palette';
import { printedChartSchema } from './schemas/printedChart';
import { recipeSchema } from './schemas/recipe';
import { settingsSchema } from './schemas/settings';
import { wishlistItemSchema } from './schemas/wishlistItem';

/** The keys appear in storage keys and in backups, so they never change. */
export interface RecordsByType {
  settings: Settings;
  ownedMarkers: OwnedMarker;
  customMarkers: CustomMarker;
  measuredColors: MeasuredColor;
  palettes: Palette;
  paletteDrafts: PaletteDraft;
  recipes: Recipe;
  diaryEntries: DiaryEntry;
  favoriteIdeas: FavoriteIdea;
  wishlistItems: WishlistItem;
  printedCharts: PrintedChart;
}

export type RecordType = keyof RecordsByType;

/** Everything that the user has stored, photo files aside. */
export type UserData = { [Type in RecordType]: RecordsByType[Type][] };

export interface RecordDefinition<StoredRecord> {
  schema: ZodType<StoredRecord>;
  getId: (record: StoredRecord) => string;
  getPhotoNames?: (record: StoredRecord) => string[];
  /** Returns a copy of `record` that refers to `photoNames` instead. */
  replacePhotoNames?: (record: StoredRecord, photoNames: string[]) => StoredRecord;
}

/** The id under which a type with at most one record stores it. */
export const SINGLETON_ID = 'current';

export const RECORD_DEFINITIONS: { [Type in RecordType]: RecordDefinition<RecordsByType[Type]> } = {
  settings: { schema: settingsSchema, getId: () => SINGLETON_ID },
  ownedMarkers: {
    schema: ownedMarkerSchema,
    getId: ({ markerId }) => markerId,
    getPhotoNames: ({ swatchPhotoName }) => (swatchPhotoName ? [swatchPhotoName] : []),
    replacePhotoNames: (record, [swatchPhotoName]) => ({ ...record, swatchPhotoName }),
  },
  customMarkers: { schema: customMarkerSchema, getId: ({ id }) => id },
  measuredColors: { schema: measuredColorSchema, getId: ({ inkId }) => inkId },
  palettes: { schema: paletteSchema, getId: ({ id }) => id },
  paletteDrafts: { schema: paletteDraftSchema, getId: ({ id }) => id },
  recipes: {
    schema: recipeSchema,
    getId: ({ id }) => id,
    getPhotoNames: ({ photoName }) => (photoName ? [photoName] : []),
    replacePhotoNames: (record, [photoName]) => ({ ...record, photoName }),
  },
  diaryEntries: {
    schema: diaryEntrySchema,
    getId: ({ id }) => id,
    getPhotoNames: ({ photoNames }) => photoNames,
    replacePhotoNames: (record, photoNames) => ({ ...record, photoNames }),
  },
  favoriteIdeas: { schema: favoriteIdeaSchema, getId: ({ ideaId }) => ideaId },
  wishlistItems: { schema: wishlistItemSchema, getId: ({ markerId }) => markerId },
  printedCharts: { schema: printedChartSchema, getId: ({ id }) => id },
};

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

/** Builds a UserData object by calling `getRecords` once per record type. */
export function createUserData(
  getRecords: <Type extends RecordType>(type: Type) => RecordsByType[Type][],
): UserData {
  return Object.fromEntries(RECORD_TYPES.map(type => [type, getRecords(type)])) as UserData;
}

/** Returns the names of the photos that `records` refer to. */
export function listRecordPhotoNames<Type extends RecordType>(
  type: Type,
  records: readonly RecordsByType[Type][],
): string[] {
  const { getPhotoNames } = RECORD_DEFINITIONS[type];
  return getPhotoNames ? records.flatMap(getPhotoNames) : [];
}

/** Returns the names of the photos that any record of `userData` refers to. */
export function collectPhotoNames(userData: UserData): Set<string> {
  return new Set(RECORD_TYPES.flatMap(type => listRecordPhotoNames(type, userData[type])));
}

/** Returns a copy of `userData` whose records refer only to photos in `keptPhotoNames`. */
export function filterPhotoNames(
  userData: UserData,
  keptPhotoNames: ReadonlySet<string>,
): UserData {
  return createUserData(type =>
    userData[type].map(record => {
      const photoNames = listRecordPhotoNames(type, [record]).filter(name =>
        keptPhotoNames.has(name),
      );
      return RECORD_DEFINITIONS[type].replacePhotoNames?.(record, photoNames) ?? record;
    }),
  );
}
