import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SimilarMarker } from '../../../domain/matching/duplicates';
import { useCollection } from '../../hooks/useCollection';
import { useAppNavigation, useOpenMarker } from '../../navigation/useAppNavigation';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { MatchList } from '../markers/MatchList';

interface NearbyMarkersProps {
  matches: readonly SimilarMarker[];
  referenceHex: string;
}

/** The owned markers near a checked colour, or a prompt when nothing is owned. */
export function NearbyMarkers({ matches, referenceHex }: NearbyMarkersProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMarker = useOpenMarker();
  if (useCollection().ownedCount === 0) {
    return (
      <Notice
        message={t('buyCheck.noMarkers')}
        action={{ label: t('markers.addMarkers'), onPress: () => navigation.navigate('Brands') }}
      />
    );
  }
  if (matches.length === 0) {
    return null;
  }
  return (
    <Section title={t('buyCheck.nearby')}>
      <MatchList matches={matches} referenceHex={referenceHex} onPress={openMarker} />
    </Section>
  );
}
