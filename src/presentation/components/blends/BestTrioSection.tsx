import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findBlendTrio } from '../../../domain/blends/blendTrios';
import { getInksByBrandId } from '../../../domain/catalog/brandInks';
import type { Marker } from '../../../domain/entities/marker';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { Section } from '../common/Section';
import { BlendTrioCard } from './BlendTrioCard';

interface BestTrioSectionProps {
  marker: Marker;
}

/** Renders nothing when no usable marker blends with `marker`. */
export const BestTrioSection = memo(({ marker }: BestTrioSectionProps): ReactElement | null => {
  const { t } = useTranslation();
  const brandInks = getInksByBrandId(useCatalog()).get(marker.brandId) ?? [];
  const trio = findBlendTrio(marker, useCollection().usableMarkers, brandInks);
  return trio ? (
    <Section title={t('blends.bestTrio', { code: marker.code })}>
      <BlendTrioCard trio={trio} />
    </Section>
  ) : null;
});
BestTrioSection.displayName = 'BestTrioSection';
