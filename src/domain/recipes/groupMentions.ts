import { groupBy } from '../common/groupBy';
import type { Mention } from './mention';
import { readHeading, readInlineLabel, readTrailingLabel } from './recipeLabels';
import type { RecipeLine } from './tokenizeRecipe';

export interface MentionGroup {
  label?: string;
  mentions: Mention[];
}

/** The mentions of one line, up to the next label on that line. */
interface Row extends MentionGroup {
  /** True from a heading down to the next line without mentions. */
  isUnderHeading: boolean;
}

function splitRows(lines: readonly RecipeLine[], mentions: readonly Mention[]): Row[] {
  const mentionsByLine = groupBy(mentions, ({ line }) => line);
  const rows: Row[] = [];
  let pendingHeading: string | undefined;
  let isUnderHeading = false;
  for (const line of lines) {
    const lineMentions = mentionsByLine.get(line) ?? [];
    if (lineMentions.length === 0) {
      pendingHeading = line.maskedText.trim() ? readHeading(line) : pendingHeading;
      isUnderHeading = pendingHeading !== undefined;
    }
    for (const [index, mention] of lineMentions.entries()) {
      const label = readInlineLabel(mention, lineMentions[index - 1]) ?? pendingHeading;
      if (index === 0 || label) {
        rows.push({ label, mentions: [], isUnderHeading });
      }
      rows[rows.length - 1].mentions.push(mention);
      pendingHeading = undefined;
    }
  }
  return rows;
}

/**
 * Splits the unlabelled row "E00, E11 (skin), E29 (hair)" after each label. Text after a single first
 * code, or after some lists and not the last, is a remark on one marker and splits nothing.
 */
function splitAtTrailingLabels(row: Row): Row[] {
  const { mentions } = row;
  const labels = mentions.map((mention, index) => readTrailingLabel(mention, mentions[index + 1]));
  if (row.label || row.isUnderHeading || !mentions[0].isListed || !labels[labels.length - 1]) {
    return [row];
  }
  const endIndexes = labels.flatMap((label, index) => (label ? index + 1 : []));
  return endIndexes.map((endIndex, rowIndex) => ({
    ...row,
    label: labels[endIndex - 1],
    mentions: mentions.slice(endIndexes[rowIndex - 1] ?? 0, endIndex),
  }));
}

/** Decides whether the unlabelled `row` belongs to `group`, which ends with `previousRow`. */
function isContinuation(row: Row, previousRow: Row, group: MentionGroup): boolean {
  const isWrappedList = previousRow.mentions[0].line.maskedText.trimEnd().endsWith(',');
  const singleRowCount = [previousRow, row].filter(({ mentions }) => mentions.length === 1).length;
  // One marker is not a blend of its own, but it only takes on a label in a one-per-line list.
  return row.isUnderHeading || isWrappedList || singleRowCount >= (group.label ? 2 : 1);
}

/** Splits `mentions` into groups in written order. A label, or a further row of codes, starts one. */
export function groupMentions(
  lines: readonly RecipeLine[],
  mentions: readonly Mention[],
): MentionGroup[] {
  const groups: MentionGroup[] = [];
  const rows = splitRows(lines, mentions).flatMap(splitAtTrailingLabels);
  rows.forEach((row, rowIndex) => {
    const group = groups[groups.length - 1];
    if (group && !row.label && isContinuation(row, rows[rowIndex - 1], group)) {
      row.mentions.forEach(mention => group.mentions.push(mention));
    } else {
      groups.push({ label: row.label, mentions: [...row.mentions] });
    }
  });
  return groups;
}
