import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { Box } from '../common/Box';
import { Footer } from '../common/Footer';

interface SetupLayoutProps {
  controls: ReactNode;
  doneButton: ReactNode;
  /** The list. */
  children: ReactNode;
}

/** A list between its controls and its button. On a landscape phone both move beside the list. */
export function SetupLayout({ controls, doneButton, children }: SetupLayoutProps): ReactElement {
  const isRow = useIsPhoneLandscape();
  const footer = <Footer>{doneButton}</Footer>;
  return (
    <Box flex={1} flexDirection={isRow ? 'row' : 'column'}>
      <Box width={isRow ? '42%' : '100%'}>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          {controls}
        </ScrollView>
        {isRow && footer}
      </Box>
      <Box flex={1}>{children}</Box>
      {!isRow && footer}
    </Box>
  );
}
