import { indexBy } from '../../domain/common/groupBy';
import type { RecordChanges } from '../../domain/entities/recordChanges';
import type { Services } from '../../domain/ports/services';
import { type DamagedRecord, readStoredData } from './readStoredData';
import {
  RECORD_DEFINITIONS,
  type RecordsByType,
  type RecordType,
  type UserData,
} from './recordTypes';
import { createQuarantineKey, createRecordKey, HEADER_KEY, serializeHeader } from './storageKeys';
import { createWriteQueue } from './writeQueue';

/** Write access to one generation of stored records. */
export interface Repository {
  generationId: string;
  /** True when storage held no user data when the repository was opened. */
  isFreshInstall: boolean;
  /** The readable records at the time of opening. */
  initialData: UserData;
  damagedRecords: readonly DamagedRecord[];
  hasDamagedValues: boolean;
  /** Buffers moving every damaged value to a key that later launches do not read. */
  quarantineDamagedRecords(): void;
  /** Buffers `changes` until flushWrites. */
  enqueueChanges<Type extends RecordType>(
    type: Type,
    changes: RecordChanges<RecordsByType[Type]>,
  ): void;
  /** Stores all buffered changes. When it rejects, the next call retries them. */
  flushWrites(): Promise<void>;
}

/** Rejects when storage cannot be read or has a newer schema version. Opening writes nothing. */
export async function openRepository({
  storage,
  idGenerator,
}: Pick<Services, 'storage' | 'idGenerator'>): Promise<Repository> {
  const storedData = await readStoredData(storage);
  const isFreshInstall = storedData.generationId === undefined;
  const generationId = storedData.generationId ?? idGenerator.generateId();
  const unpreservedRecords = indexBy(storedData.damagedRecords, ({ key }) => key);
  const { enqueueWrite, flushWrites } = createWriteQueue(storage);
  if (isFreshInstall) {
    enqueueWrite(HEADER_KEY, serializeHeader(generationId));
  }

  function enqueueRecord(key: string, value: string | null): void {
    const damagedRecord = unpreservedRecords.get(key);
    if (damagedRecord) {
      enqueueWrite(createQuarantineKey(key, idGenerator.generateId()), damagedRecord.rawValue);
      unpreservedRecords.delete(key);
    }
    enqueueWrite(key, value);
  }

  return {
    generationId,
    isFreshInstall,
    initialData: storedData.userData,
    damagedRecords: storedData.damagedRecords,
    hasDamagedValues: storedData.hasDamagedValues,
    quarantineDamagedRecords: () =>
      [...unpreservedRecords.keys()].forEach(key => enqueueRecord(key, null)),
    enqueueChanges(type, { saved = [], deletedIds = [] }) {
      const { getId } = RECORD_DEFINITIONS[type];
      saved.forEach(record =>
        enqueueRecord(createRecordKey(generationId, type, getId(record)), JSON.stringify(record)),
      );
      deletedIds.forEach(recordId =>
        enqueueRecord(createRecordKey(generationId, type, recordId), null),
      );
    },
    flushWrites,
  };
}
