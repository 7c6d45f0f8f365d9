import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { useInkLevel } from '../../hooks/useCollection';
import { useRecord } from '../../hooks/useRecords';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { useIsOnWishlist } from '../shopping/useIsOnWishlist';
import { useShoppingActions } from '../shopping/useShoppingActions';

interface MarkerCheckFooterProps {
  marker: Marker;
  onCheckAnother: () => void;
}

export function MarkerCheckFooter({
  marker,
  onCheckAnother,
}: MarkerCheckFooterProps): ReactElement {
  const { t } = useTranslation();
  const ownedMarker = useRecord('ownedMarkers', marker.id);
  const isInkOwned = useInkLevel(marker.inkId) !== undefined;
  const isOnWishlist = useIsOnWishlist(marker);
  const { addBoughtMarker, refillMarker, toggleWishlistItem } = useShoppingActions();

  if (ownedMarker) {
    return (
      <Footer>
        <Button
          flex={1}
          variant="secondary"
          label={t('buyCheck.checkAnother')}
          onPress={onCheckAnother}
        />
        {ownedMarker.inkLevel !== 'full' && (
          <Button flex={1} label={t('buyCheck.refilled')} onPress={() => refillMarker(marker)} />
        )}
      </Footer>
    );
  }
  return (
    <Footer>
      {!isInkOwned && (
        <Button
          flex={1}
          variant="secondary"
          icon={isOnWishlist ? Check : undefined}
          label={t(isOnWishlist ? 'buyCheck.onWishlist' : 'buyCheck.addToWishlist')}
          onPress={() => toggleWishlistItem(marker)}
        />
      )}
      <Button flex={1} label={t('buyCheck.bought')} onPress={() => addBoughtMarker(marker)} />
    </Footer>
  );
}
