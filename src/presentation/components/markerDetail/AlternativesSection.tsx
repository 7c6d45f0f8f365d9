import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { preferOwnedMarker } from '../../../domain/collection/collection';
import type { Marker } from '../../../domain/entities/marker';
import { findAlternatives } from '../../../domain/matching/alternatives';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { Section } from '../common/Section';
import { MatchList } from '../markers/MatchList';

interface AlternativesSectionProps {
  marker: Marker;
  onOpenMarker: (marker: Marker) => void;
}

export function AlternativesSection({
  marker,
  onOpenMarker,
}: AlternativesSectionProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const collection = useCollection();
  const [isOwnedOnly, setIsOwnedOnly] = useState(false);
  const ownedMatches = findAlternatives(marker, collection.inks);
  const catalogMatches = findAlternatives(marker, catalog.inks).map(match => ({
    ...match,
    marker: preferOwnedMarker(collection, match.marker),
  }));
  const hasOwnedMatches = ownedMatches.length > 0;
  const scopeAction = {
    label: t(isOwnedOnly ? 'common.showAll' : 'markerDetail.onlyMine'),
    onPress: () => setIsOwnedOnly(!isOwnedOnly),
  };

  return (
    <Section
      title={t('markerDetail.alternatives')}
      action={hasOwnedMatches ? scopeAction : undefined}
    >
      <MatchList
        matches={isOwnedOnly && hasOwnedMatches ? ownedMatches : catalogMatches}
        referenceHex={marker.hex}
        hasOwnedLabel
        onPress={onOpenMarker}
      />
    </Section>
  );
}
