import Maximize from 'lucide-react-native/icons/maximize';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { convertHexToLab } from '../../../domain/color/lab';
import type { ImagePoint } from '../../../domain/color/pixelImage';
import { findNearestMarkers, getColorIndex } from '../../../domain/matching/colorIndex';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useAppNavigation, useOpenMarker } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { MarkerRow } from '../markers/MarkerRow';
import type { PhotoSample } from '../photos/PhotoSampler';

interface KeptPicksProps {
  samples: readonly PhotoSample[];
  onRemove: (point: ImagePoint) => void;
}

/** The colours kept from the photo, each with its best usable marker, or the catalog's when there is none. */
export function KeptPicks({ samples, onRemove }: KeptPicksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMarker = useOpenMarker();
  const { inks } = useCatalog();
  const { usableMarkers } = useCollection();
  const colorIndex = getColorIndex(usableMarkers.length > 0 ? usableMarkers : inks);
  const matches = samples.map(
    ({ hex }) => findNearestMarkers(colorIndex, convertHexToLab(hex), 1)[0],
  );
  const markerIds = [...new Set(matches.map(({ marker }) => marker.id))];

  return (
    <Section title={t('match.kept')}>
      <RowGroup>
        {samples.map(({ point, hex }, sampleIndex) => (
          <MarkerRow
            key={`${point.x},${point.y}`}
            {...matches[sampleIndex]}
            referenceHex={hex}
            onPress={openMarker}
            trailing={
              <IconButton
                icon={X}
                size={18}
                color="textMuted"
                label={t('match.removePick', { hex })}
                onPress={() => onRemove(point)}
              />
            }
          />
        ))}
      </RowGroup>
      <ButtonRow>
        <Button
          flex={1}
          variant="secondary"
          icon={Maximize}
          label={t('common.easel')}
          onPress={() => navigation.navigate('Easel', { markerIds })}
        />
        {usableMarkers.length > 0 && (
          <Button
            flex={2}
            label={t('markerDetail.startPalette')}
            onPress={() =>
              navigation.navigate('PaletteEditor', {
                start: { kind: 'markers', markerIds, source: 'photo' },
              })
            }
          />
        )}
      </ButtonRow>
    </Section>
  );
}
