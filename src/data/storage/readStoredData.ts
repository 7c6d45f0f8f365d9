import type { ZodType } from 'zod';
import { groupBy } from '../../domain/common/groupBy';
import type { KeyValueStorage } from '../../domain/ports/keyValueStorage';
import { createUserData, RECORD_DEFINITIONS, type RecordType, type UserData } from './recordTypes';
import {
  HEADER_KEY,
  parseRecordKey,
  QUARANTINE_KEY_PREFIX,
  SCHEMA_VERSION,
  type StorageHeader,
  storageHeaderSchema,
} from './storageKeys';

/** A stored value that is not valid JSON or does not match its schema. */
export interface DamagedRecord {
  key: string;
  type: RecordType;
  rawValue: string;
}

export interface StoredData {
  /** Undefined on a fresh install. */
  generationId?: string;
  userData: UserData;
  damagedRecords: DamagedRecord[];
  /** True when there are damagedRecords, or damaged values that were quarantined earlier. */
  hasDamagedValues: boolean;
}

export class UnsupportedSchemaVersionError extends Error {
  constructor(schemaVersion: number) {
    super(`Unsupported schemaVersion ${schemaVersion}: maximum is ${SCHEMA_VERSION}`);
  }
}

function parseStoredValue<Value>(schema: ZodType<Value>, rawValue: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(rawValue));
  } catch {
    return undefined;
  }
}

export async function readHeader(storage: KeyValueStorage): Promise<StorageHeader | undefined> {
  const values = await storage.getMany([HEADER_KEY]);
  return parseStoredValue(storageHeaderSchema, values[HEADER_KEY] ?? '');
}

/** Without a readable header, the generation with the most records is taken as the current one. */
async function readGenerationId(
  storage: KeyValueStorage,
  keysByGenerationId: Map<string | undefined, string[]>,
): Promise<string | undefined> {
  const header = await readHeader(storage);
  if (header && header.schemaVersion > SCHEMA_VERSION) {
    throw new UnsupportedSchemaVersionError(header.schemaVersion);
  }
  const [largestGeneration] = [...keysByGenerationId]
    .filter(([generationId]) => generationId !== undefined)
    .sort(([, firstKeys], [, secondKeys]) => secondKeys.length - firstKeys.length);
  return header?.generationId ?? largestGeneration?.[0];
}

/** Reads and validates the current generation. It never writes, so the widget can call it too. */
export async function readStoredData(storage: KeyValueStorage): Promise<StoredData> {
  const allKeys = await storage.getAllKeys();
  const keysByGenerationId = groupBy(allKeys, key => parseRecordKey(key)?.generationId);
  const generationId = await readGenerationId(storage, keysByGenerationId);
  const keys = generationId ? (keysByGenerationId.get(generationId) ?? []) : [];
  const rawValues = await storage.getMany(keys);
  const keysByType = groupBy(keys, key => parseRecordKey(key)?.type);

  const damagedRecords: DamagedRecord[] = [];
  const userData = createUserData(type =>
    (keysByType.get(type) ?? []).flatMap(key => {
      const rawValue = rawValues[key] ?? '';
      const record = parseStoredValue(RECORD_DEFINITIONS[type].schema, rawValue);
      if (!record) {
        damagedRecords.push({ key, type, rawValue });
      }
      return record ? [record] : [];
    }),
  );
  const hasDamagedValues =
    damagedRecords.length > 0 || allKeys.some(key => key.startsWith(QUARANTINE_KEY_PREFIX));
  return { generationId, userData, damagedRecords, hasDamagedValues };
}
