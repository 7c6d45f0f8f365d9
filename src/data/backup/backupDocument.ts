import * as z from 'zod';
import {
  createUserData,
  RECORD_DEFINITIONS,
  type RecordsByType,
  type RecordType,
  type UserData,
} from '../storage/recordTypes';
import { timestampSchema, UNSAFE_PHOTO_NAME_MESSAGE } from '../storage/schemas/fields';
import { SCHEMA_VERSION } from '../storage/storageKeys';
import { BackupError } from './backupError';
import { assertDocumentSize } from './backupLimits';

export const DOCUMENT_FILE_NAME = 'data.json';
export const PHOTO_DIRECTORY_NAME = 'photos';
const APP_ID = 'nibwise';

/** The contents of `data.json`. */
export interface BackupDocument {
  /** ISO 8601 timestamp. */
  createdAt: string;
  userData: UserData;
}

/** The fields that every schema version has. */
const envelopeSchema = z.looseObject({ app: z.literal(APP_ID), schemaVersion: z.int().min(1) });

export function serializeBackup({ createdAt, userData }: BackupDocument): string {
  return JSON.stringify({ app: APP_ID, schemaVersion: SCHEMA_VERSION, createdAt, ...userData });
}

/** Ignores text around the JSON object, such as the title of the note that it was kept in. */
function parseJsonObject(text: string): unknown {
  if (!text.includes('{')) {
    throw new BackupError('notBackup', 'text contains no JSON object');
  }
  try {
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch (error) {
    throw new BackupError('invalidJson', String(error));
  }
}

function parseField<Value>(fieldName: string, schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const isUnsafe = result.error.issues.some(
      ({ message }) => message === UNSAFE_PHOTO_NAME_MESSAGE,
    );
    throw new BackupError(
      isUnsafe ? 'unsafePath' : 'invalidRecord',
      `Invalid ${fieldName}: ${result.error.issues[0].message}`,
    );
  }
  return result.data;
}

/** Validates the whole document. Throws a BackupError for the first problem. */
export function parseBackup(text: string): BackupDocument {
  assertDocumentSize(text.length);
  const { data: fields } = envelopeSchema.safeParse(parseJsonObject(text));
  if (!fields) {
    throw new BackupError('notBackup', `Expected app "${APP_ID}" and an integer schemaVersion`);
  }
  if (fields.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Unsupported schemaVersion ${fields.schemaVersion}: maximum is ${SCHEMA_VERSION}`,
    );
  }
  return {
    createdAt: parseField('createdAt', timestampSchema, fields.createdAt),
    userData: createUserData(<Type extends RecordType>(type: Type) =>
      parseField<RecordsByType[Type][]>(
        type,
        z.array(RECORD_DEFINITIONS[type].schema),
        fields[type],
      ),
    ),
  };
}
