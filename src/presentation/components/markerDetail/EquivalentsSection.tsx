import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchResult } from '../../../domain/catalog/searchMarkers';
import { preferOwnedMarker } from '../../../domain/collection/collection';
import { hasColor, type Marker } from '../../../domain/entities/marker';
import { findBrandEquivalents } from '../../../domain/matching/alternatives';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { Section } from '../common/Section';
import { MatchList } from '../markers/MatchList';

interface EquivalentsSectionProps {
  marker: Marker;
  onOpenMarker: (marker: Marker) => void;
}

export function EquivalentsSection({
  marker,
  onOpenMarker,
}: EquivalentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const collection = useCollection();
  const equivalents = useMemo((): SearchResult[] => {
    if (hasColor(marker)) {
      return findBrandEquivalents(marker, catalog);
    }
    const otherBlenders = catalog.inks.filter(
      ink => !hasColor(ink) && ink.brandId !== marker.brandId,
    );
    return otherBlenders.map(blender => ({ marker: blender }));
  }, [marker, catalog]);

  return (
    <Section title={t('markerDetail.equivalents')}>
      <MatchList
        matches={equivalents.map(match => ({
          ...match,
          marker: preferOwnedMarker(collection, match.marker),
        }))}
        referenceHex={hasColor(marker) ? marker.hex : undefined}
        hasOwnedLabel
        onPress={onOpenMarker}
      />
    </Section>
  );
}
