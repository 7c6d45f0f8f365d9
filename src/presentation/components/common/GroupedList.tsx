import { type ReactElement, useMemo } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from './Box';
import { CardRow } from './CardRow';
import { Section } from './Section';
import { VirtualList } from './VirtualList';

export interface ListSection<Item> {
  title: string;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  /** A section without items is left out. */
  sections: readonly ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  scrollResetKey?: string;
}

type ListEntry<Item> =
  | { type: 'heading'; title: string; itemCount: number }
  | { type: 'row'; item: Item; isFirst: boolean; isLast: boolean };

function createEntries<Item>({ title, items }: ListSection<Item>): ListEntry<Item>[] {
  const rows = items.map((item, index): ListEntry<Item> => ({
    type: 'row',
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return rows.length > 0 ? [{ type: 'heading', title, itemCount: rows.length }, ...rows] : [];
}

/** A virtualized list in which each section looks like a RowGroup under a heading. */
export function GroupedList<Item>({
  sections,
  renderRow,
  header,
  scrollResetKey,
}: GroupedListProps<Item>): ReactElement {
  const { formatNumber } = useFormatters();
  const entries = useMemo(() => sections.flatMap(createEntries), [sections]);

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === 'heading') {
      return (
        <Box paddingTop="m" paddingBottom="s">
          <Section title={entry.title} detail={formatNumber(entry.itemCount)} />
        </Box>
      );
    }
    return (
      <CardRow isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderRow(entry.item)}
      </CardRow>
    );
  }

  return (
    <VirtualList
      data={entries}
      renderItem={renderEntry}
      getItemType={entry => entry.type}
      ListHeaderComponent={header}
      scrollResetKey={scrollResetKey}
    />
  );
}
