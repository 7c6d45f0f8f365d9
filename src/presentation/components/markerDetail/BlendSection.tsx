import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { averageLabs, convertLabToHex } from '../../../domain/color/lab';
import { hasColor, type Marker } from '../../../domain/entities/marker';
import { findAlternatives } from '../../../domain/matching/alternatives';
import { findShade } from '../../../domain/matching/shades';
import { useCollection } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { GradientStrip } from '../markers/GradientStrip';
import { MarkerPicker } from '../markers/MarkerPicker';

interface BlendSectionProps {
  marker: Marker;
}

/** Previews the mix of `marker` with any owned marker, as their average in Lab. */
export function BlendSection({ marker }: BlendSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { inks } = useCollection();
  const [partnerId, setPartnerId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const candidates = useMemo(
    () => inks.filter(ink => hasColor(ink) && ink.inkId !== marker.inkId),
    [inks, marker.inkId],
  );

  if (candidates.length === 0) {
    return (
      <Section title={t('markerDetail.blend.title')}>
        <Notice
          message={t('markerDetail.blend.empty')}
          action={{ label: t('markers.addMarkers'), onPress: () => navigation.navigate('Brands') }}
        />
      </Section>
    );
  }

  const partner =
    candidates.find(({ id }) => id === partnerId) ??
    findShade(marker, candidates, 'darker') ??
    findAlternatives(marker, inks)[0].marker;
  const blendHex = convertLabToHex(averageLabs(marker.lab, partner.lab));
  return (
    <Section
      title={t('markerDetail.blend.title')}
      action={{ label: t('markerDetail.blend.change'), onPress: () => setIsPickerOpen(true) }}
    >
      <GradientStrip colors={[marker, { hex: blendHex, code: t('markers.estimate') }, partner]} />
      <Text variant="caption">
        {t('markerDetail.blend.result', {
          marker: `${partner.brandName} ${partner.code}`,
          hex: blendHex,
        })}
      </Text>
      {isPickerOpen && (
        <MarkerPicker
          title={t('markerDetail.blend.pickerTitle', { code: marker.code })}
          markers={candidates}
          selectedIds={[partner.id]}
          onSelect={({ id }) => setPartnerId(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
