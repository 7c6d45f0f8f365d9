import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getContrastingTextColor } from '../../../domain/color/contrast';
import type { Marker } from '../../../domain/entities/marker';
import { BackButton } from '../common/BackButton';
import { Box } from '../common/Box';
import { PaneContext } from '../common/paneContext';
import { SwatchText } from '../markers/SwatchText';
import { MarkerActions } from './MarkerActions';

interface MarkerHeaderBarProps {
  marker: Marker;
  hasTitle: boolean;
}

/** The fixed top of the detail, which carries the marker's colour up behind the status bar. */
export function MarkerHeaderBar({ marker, hasTitle }: MarkerHeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isFullWidth = useContext(PaneContext) === undefined;
  const isDarkColor = getContrastingTextColor(marker.hex) === '#FFFFFF';
  return (
    <Box style={{ backgroundColor: marker.hex, paddingTop: insets.top }}>
      {isFocused && isFullWidth && (
        <StatusBar barStyle={isDarkColor ? 'light-content' : 'dark-content'} />
      )}
      <Box flexDirection="row" alignItems="center" minHeight={56} paddingHorizontal="xs">
        <BackButton backgroundHex={marker.hex} />
        <Box flex={1} paddingHorizontal="m">
          {hasTitle && (
            <SwatchText backgroundHex={marker.hex} variant="stackTitle">
              {marker.code} {marker.name}
            </SwatchText>
          )}
        </Box>
        <MarkerActions marker={marker} />
      </Box>
    </Box>
  );
}
