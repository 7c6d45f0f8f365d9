import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canBuildPalettes } from '../../../domain/palettes/paletteRules';
import { useCollection } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { TooFewMarkersState } from './TooFewMarkersState';

export function NoPalettesState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!canBuildPalettes(useCollection().usableMarkers)) {
    return <TooFewMarkersState />;
  }
  return (
    <EmptyState title={t('palettes.list.empty.title')} message={t('palettes.list.empty.message')}>
      <Button
        label={t('palettes.list.empty.action')}
        onPress={() => navigation.navigate('SceneGallery')}
      />
    </EmptyState>
  );
}
