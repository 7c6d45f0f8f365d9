import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { resolveMarker } from '../../../domain/catalog/resolveMarker';
import type { Marker } from '../../../domain/entities/marker';
import { checkMarker } from '../../../domain/shopping/buyCheck';
import { preferOwnedSeries } from '../../../domain/shopping/ownedBrands';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { ScrollContent } from '../common/ScrollContent';
import { SeriesSelector } from '../markerDetail/SeriesSelector';
import { MarkerCheckFooter } from './MarkerCheckFooter';
import { NearbyMarkers } from './NearbyMarkers';
import { VerdictCard } from './VerdictCard';

interface MarkerCheckProps {
  /** Give the component a new `key` for another ink. */
  ink: Marker;
  /** A Chip that leads back to the choice of brands. */
  brandChip?: ReactNode;
  onCheckAnother: () => void;
}

/** In a lower window, full-size swatches would push the verdict out of view. */
const MIN_FULL_SIZE_HEIGHT = 640;

/** The verdict for an ink, in the series that the user chooses. */
export function MarkerCheck({ ink, brandChip, onCheckAnother }: MarkerCheckProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const catalog = useCatalog();
  const collection = useCollection();
  const isKeyboardOpen = useIsKeyboardOpen();
  const { height } = useWindowDimensions();
  const [markerId, setMarkerId] = useState(preferOwnedSeries(catalog, collection, ink).id);
  const marker = resolveMarker(catalog, markerId);
  const buyCheck = checkMarker(marker, collection);

  return (
    <>
      <ScrollContent>
        <Box gap="s">
          <VerdictCard
            color={marker}
            caption={t('buyCheck.inShop')}
            buyCheck={buyCheck}
            isCompact={isKeyboardOpen || height < MIN_FULL_SIZE_HEIGHT}
            onOpenMarker={openMarker}
          />
          <Box flexDirection="row" alignItems="flex-start" gap="s">
            {brandChip}
            <Box flex={1}>
              <SeriesSelector marker={marker} onSelect={setMarkerId} />
            </Box>
          </Box>
        </Box>
        <NearbyMarkers matches={buyCheck.otherMatches} referenceHex={marker.hex} />
      </ScrollContent>
      <MarkerCheckFooter marker={marker} onCheckAnother={onCheckAnother} />
    </>
  );
}
