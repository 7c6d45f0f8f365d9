import { groupBy } from '../common/groupBy';
import type { Mention } from './mention';
import { readHeading, readInlineLabel } from './recipeLabels';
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
  splitRows(lines, mentions).forEach((row, rowIndex, rows) => {
    const group = groups[groups.length - 1];
    if (group && !row.label && isContinuation(row, rows[rowIndex - 1], group)) {
      row.mentions.forEach(mention => group.mentions.push(mention));
    } else {
      groups.push({ label: row.label, mentions: [...row.mentions] });
    }
  });
  return groups;
}
