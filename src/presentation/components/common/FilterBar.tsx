import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { Box } from './Box';
import { SearchField } from './SearchField';

interface FilterBarProps extends ComponentProps<typeof SearchField> {
  /** A ChipRow. */
  children: ReactNode;
}

/** A search field above its filter chips, or beside them on a landscape phone. */
export function FilterBar({ children, ...searchProps }: FilterBarProps): ReactElement {
  const isRow = useIsPhoneLandscape();
  return (
    <Box flexDirection={isRow ? 'row' : 'column'} paddingTop="xs" paddingBottom="s" rowGap="s">
      <Box flex={isRow ? 1 : undefined} paddingLeft="l" paddingRight={isRow ? 'none' : 'l'}>
        <SearchField {...searchProps} />
      </Box>
      <Box flex={isRow ? 2 : undefined}>{children}</Box>
    </Box>
  );
}
