import * as z from 'zod';
import type { RecordType } from './recordTypes';

/** The version of the record schemas, in storage and in backups. */
export const SCHEMA_VERSION = 1;

/** Holds the StorageHeader. Switching its generationId replaces all user data in one write. */
export const HEADER_KEY = 'header';

/** Followed by a generationId that is deleted unless the header names it. */
export const DISPOSABLE_KEY_PREFIX = 'disposable/';

export const QUARANTINE_KEY_PREFIX = 'damaged/';

export const storageHeaderSchema = z.object({
  schemaVersion: z.int(),
  generationId: z.string().regex(/^\w+$/),
});

export type StorageHeader = z.infer<typeof storageHeaderSchema>;

export function serializeHeader(generationId: string): string {
  const header: StorageHeader = { schemaVersion: SCHEMA_VERSION, generationId };
  return JSON.stringify(header);
}

export function createRecordKey(generationId: string, type: RecordType, recordId: string): string {
  return `records/${generationId}/${type}/${recordId}`;
}

/** Returns undefined for a key that createRecordKey did not produce. */
export function parseRecordKey(key: string): { generationId: string; type: string } | undefined {
  const [namespace, generationId, type] = key.split('/', 3);
  return namespace === 'records' ? { generationId, type } : undefined;
}

/** Returns the key that preserves an unreadable value when its own `key` is written again or deleted. */
export function createQuarantineKey(key: string, uniqueId: string): string {
  return `${QUARANTINE_KEY_PREFIX}${uniqueId}/${key}`;
}
