import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnknownMarker } from '../../../domain/catalog/resolveMarker';
import type { Marker } from '../../../domain/entities/marker';
import { checkMarker } from '../../../domain/shopping/buyCheck';
import { useCollection } from '../../hooks/useCollection';
import { VerdictCard } from './VerdictCard';

interface DuplicateWarningProps {
  marker: Marker;
  onOpenMarker: (marker: Marker) => void;
}

/** Buy check's warning. It renders only for an unowned marker that duplicates an owned one. */
export function DuplicateWarning({
  marker,
  onOpenMarker,
}: DuplicateWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const buyCheck = checkMarker(marker, useCollection(), 1);
  if (buyCheck.verdict !== 'duplicate' || isUnknownMarker(marker)) {
    return null;
  }
  return (
    <VerdictCard
      color={marker}
      caption={t('markers.notOwned')}
      buyCheck={buyCheck}
      isCompact
      onOpenMarker={onOpenMarker}
    />
  );
}
