import type { ExportedFile } from './documentPicker';

/** Android does not report the outcome reliably, so it is always 'unknown' there. */
export type ShareOutcome = 'completed' | 'cancelled' | 'unknown';

export interface Share {
  shareText(text: string): Promise<ShareOutcome>;
  /** The receiver can read the file after this resolves, so keep it until the next launch. */
  shareFile(file: ExportedFile): Promise<ShareOutcome>;
}
