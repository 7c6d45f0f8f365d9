import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../hooks/useCollection';
import { Button } from '../common/Button';
import { joinDetails } from '../markers/markerText';

interface BrandDoneButtonProps {
  brandId: string;
  onPress: () => void;
}

/** A component of its own, so that a changing count does not re-render the marker grid above it. */
export function BrandDoneButton({ brandId, onPress }: BrandDoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const count = useCollection().markers.filter(marker => marker.brandId === brandId).length;
  return (
    <Button
      flex={1}
      label={joinDetails(t('common.done'), count > 0 && t('setup.ownedCount', { count }))}
      onPress={onPress}
    />
  );
}
