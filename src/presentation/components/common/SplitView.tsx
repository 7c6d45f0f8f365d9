import { type ReactElement, type ReactNode, useState } from 'react';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Box } from './Box';
import { PaneContext } from './paneContext';

interface SplitViewProps {
  /** Shown beside the list on a tablet only. On a phone the caller navigates to a stack screen. */
  detail: ReactNode;
  children: ReactNode;
}

export function SplitView({ detail, children }: SplitViewProps): ReactElement {
  const isTablet = useIsTablet();
  // A small tablet counts as a phone in portrait. Its detail is then hidden, so that typed text survives.
  const [isDetailMounted, setIsDetailMounted] = useState(isTablet);
  if (isTablet && !isDetailMounted) {
    setIsDetailMounted(true);
  }
  return (
    <Box flex={1} flexDirection="row" backgroundColor="background">
      <Box flex={1}>
        <PaneContext value={isTablet ? 'list' : undefined}>{children}</PaneContext>
      </Box>
      {isDetailMounted && (
        <Box visible={isTablet} flex={1} borderLeftWidth={1} borderColor="divider">
          <PaneContext value="detail">{detail}</PaneContext>
        </Box>
      )}
    </Box>
  );
}
