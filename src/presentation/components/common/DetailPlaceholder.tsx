import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { Box } from './Box';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

interface DetailPlaceholderProps {
  title: string;
  message: string;
}

/** Fills the detail pane of a SplitView while nothing is selected. */
export function DetailPlaceholder(props: DetailPlaceholderProps): ReactElement {
  const illustration = (
    <Box padding="xl" borderRadius="round" backgroundColor="surfaceRaised">
      <Icon icon={Pointer} size={40} color="textMuted" />
    </Box>
  );
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState {...props} illustration={illustration} />
      </ScrollContent>
    </ScreenFrame>
  );
}
