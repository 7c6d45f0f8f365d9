import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MIN_TARGET_SIZE, useAppTheme } from '../../theme/theme';
import { Box } from './Box';
import { Section } from './Section';
import { VirtualList } from './VirtualList';

export interface GridSection<Item> {
  /** A section with a title gets a heading with its item count. */
  title?: string;
  items: readonly Item[];
}

interface TileGridProps<Item> {
  sections: readonly GridSection<Item>[];
  renderTile: (item: Item) => ReactElement;
  /** In points at the default text size. The default suits a MarkerTile. */
  minTileWidth?: number;
  /** Packs 44 pt tiles without gaps or headings. */
  isDense?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  scrollResetKey?: string;
}

type GridRow<Item> =
  { type: 'heading'; title: string; itemCount: number } | { type: 'tiles'; items: readonly Item[] };

function createGridRows<Item>(
  sections: readonly GridSection<Item>[],
  columnCount: number,
): GridRow<Item>[] {
  const rows: GridRow<Item>[] = [];
  for (const { title, items } of sections) {
    if (title) {
      rows.push({ type: 'heading', title, itemCount: items.length });
    }
    for (let startIndex = 0; startIndex < items.length; startIndex += columnCount) {
      rows.push({ type: 'tiles', items: items.slice(startIndex, startIndex + columnCount) });
    }
  }
  return rows;
}

/** A virtualized grid with as many columns as fit its width. */
export function TileGrid<Item>({
  sections,
  renderTile,
  minTileWidth = 76,
  isDense,
  header,
  footer,
  scrollResetKey,
}: TileGridProps<Item>): ReactElement {
  const { spacing } = useAppTheme();
  const { formatNumber } = useFormatters();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const contentWidth = (size?.width ?? windowWidth) - 2 * spacing.l;
  const columnWidth = isDense ? MIN_TARGET_SIZE : minTileWidth * Math.max(1, fontScale) + spacing.s;
  const columnCount = Math.max(1, Math.floor(contentWidth / columnWidth));
  const rows = useMemo(
    () =>
      createGridRows(
        isDense ? [{ items: sections.flatMap(({ items }) => items) }] : sections,
        columnCount,
      ),
    [sections, isDense, columnCount],
  );

  function renderRow({ item: row }: { item: GridRow<Item> }): ReactElement {
    if (row.type === 'heading') {
      return (
        <Box paddingVertical="s">
          <Section title={row.title} detail={formatNumber(row.itemCount)} />
        </Box>
      );
    }
    return (
      <Box flexDirection="row" gap={isDense ? 'none' : 's'} paddingBottom={isDense ? 'none' : 'm'}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <Box key={columnIndex} flex={1}>
            {columnIndex < row.items.length && renderTile(row.items[columnIndex])}
          </Box>
        ))}
      </Box>
    );
  }

  return (
    <Box flex={1} onLayout={handleLayout}>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        getItemType={row => row.type}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        scrollResetKey={scrollResetKey}
      />
    </Box>
  );
}
