/** A change to the stored records of one type. */
export interface RecordChanges<StoredRecord> {
  /** Records to insert or replace. */
  saved?: readonly StoredRecord[];
  deletedIds?: readonly string[];
}
