import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { resolveMarker } from '../../../domain/catalog/resolveMarker';
import type { Marker } from '../../../domain/entities/marker';
import { useCatalog } from '../../hooks/useCollection';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { Box } from '../common/Box';
import { ContentColumn } from '../common/ContentColumn';
import { ScreenFrame } from '../common/ScreenFrame';
import { MarkerHeaderBar } from './MarkerHeaderBar';
import { MarkerSections } from './MarkerSections';
import { MarkerSummary } from './MarkerSummary';
import { SeriesSelector } from './SeriesSelector';

interface MarkerDetailProps {
  markerId: string;
  onOpenMarker: (marker: Marker) => void;
}

/** The scroll offset, in points, at which the large code has left the screen. */
const CODE_HIDDEN_OFFSET = 72;

export function MarkerDetail({ markerId, onOpenMarker }: MarkerDetailProps): ReactElement {
  const [selectedMarkerId, setSelectedMarkerId] = useState(markerId);
  const [isCodeHidden, setIsCodeHidden] = useState(false);
  const isRow = useIsPhoneLandscape();
  const marker = resolveMarker(useCatalog(), selectedMarkerId);

  return (
    <ScreenFrame hasTopInset={false}>
      <Box flex={1} flexDirection={isRow ? 'row' : 'column'}>
        <Box
          width={isRow ? '38%' : '100%'}
          justifyContent="space-between"
          style={{ backgroundColor: marker.hex }}
        >
          <MarkerHeaderBar marker={marker} hasTitle={isCodeHidden && !isRow} />
          {isRow && <MarkerSummary marker={marker} />}
        </Box>
        <Box flex={1}>
          <ScrollView
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) =>
              setIsCodeHidden(nativeEvent.contentOffset.y > CODE_HIDDEN_OFFSET)
            }
          >
            {!isRow && <MarkerSummary marker={marker} />}
            <ContentColumn padding="l" gap="l">
              <SeriesSelector marker={marker} onSelect={setSelectedMarkerId} />
              <MarkerSections marker={marker} onOpenMarker={onOpenMarker} />
            </ContentColumn>
          </ScrollView>
        </Box>
      </Box>
    </ScreenFrame>
  );
}
