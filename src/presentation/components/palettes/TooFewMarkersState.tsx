import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_USABLE_MARKER_COUNT } from '../../../domain/palettes/paletteRules';
import { NoMarkersState } from '../markers/NoMarkersState';

export function TooFewMarkersState(): ReactElement {
  const { t } = useTranslation();
  return (
    <NoMarkersState
      title={t('palettes.notes.tooFewMarkers')}
      message={t('palettes.minMarkerCount', { limit: MIN_USABLE_MARKER_COUNT })}
    />
  );
}
