import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

interface DetailPlaceholderProps {
  title: string;
  message: string;
}

/** Fills the detail pane of a SplitView while nothing is selected. */
export function DetailPlaceholder(props: DetailPlaceholderProps): ReactElement {
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </ScreenFrame>
  );
}
