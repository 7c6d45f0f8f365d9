import { type ReactElement, type ReactNode, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';
import { PaneContext } from './paneContext';

interface ScreenFrameProps {
  children: ReactNode;
  /** False for content that draws behind the status bar. */
  hasTopInset?: boolean;
  /** False above the tab bar, which covers the bottom inset itself. */
  hasBottomInset?: boolean;
}

/** Fills a screen or pane with the background colour and keeps its content in the safe area. */
export function ScreenFrame({
  children,
  hasTopInset = true,
  hasBottomInset = true,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pane = useContext(PaneContext);
  const padding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: pane ? 0 : insets.left,
    paddingRight: pane === 'list' ? 0 : insets.right,
  };
  return (
    <Box flex={1} backgroundColor="background" style={padding}>
      {children}
    </Box>
  );
}
