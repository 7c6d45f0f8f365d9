import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refill } from '../../../domain/shopping/refills';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { IconButton } from '../common/IconButton';
import { MarkerRow } from '../markers/MarkerRow';
import { useShoppingActions } from './useShoppingActions';

export function RefillRow({ marker, inkLevel, refillNote }: Refill): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const { refillMarker } = useShoppingActions();
  return (
    <MarkerRow
      marker={marker}
      inkLevel={inkLevel}
      note={refillNote}
      trailing={
        <IconButton
          icon={Circle}
          size={26}
          color="textMuted"
          label={t('shopping.refills.tick', { code: marker.code })}
          onPress={() => refillMarker(marker)}
        />
      }
      onPress={openMarker}
    />
  );
}
