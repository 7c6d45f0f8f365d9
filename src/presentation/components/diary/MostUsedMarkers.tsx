import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkerUse } from '../../../domain/diary/markerUsage';
import type { Marker } from '../../../domain/entities/marker';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { MarkerRow } from '../markers/MarkerRow';

interface MostUsedMarkersProps {
  uses: readonly MarkerUse[];
  onOpenMarker: (marker: Marker) => void;
}

export function MostUsedMarkers({ uses, onOpenMarker }: MostUsedMarkersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('diary.statistics.mostUsed')}>
      {uses.length === 0 ? (
        <Notice message={t('diary.statistics.noneUsed')} />
      ) : (
        <RowGroup>
          {uses.map(({ marker, artworkCount }) => (
            <MarkerRow
              key={marker.id}
              marker={marker}
              onPress={onOpenMarker}
              trailing={
                <Text variant="labelStrong" textAlign="right" maxWidth="35%" marginRight="m">
                  {t('diary.statistics.artworkCount', { count: artworkCount })}
                </Text>
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
