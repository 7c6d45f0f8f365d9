import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEveryColorDry, preferOwnedMarker } from '../../../domain/collection/collection';
import { convertHexToLab } from '../../../domain/color/lab';
import { matchSample } from '../../../domain/matching/matchSample';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useAppNavigation, useOpenMarker } from '../../navigation/useAppNavigation';
import { BestTrioSection } from '../blends/BestTrioSection';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { MarkerRow } from '../markers/MarkerRow';
import { MatchList } from '../markers/MatchList';
import { WishlistButton } from '../shopping/WishlistButton';

interface MatchResultsProps {
  sampleHex: string;
}

export function MatchResults({ sampleHex }: MatchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMarker = useOpenMarker();
  const collection = useCollection();
  const { ownedMatches, catalogMatch } = matchSample(
    convertHexToLab(sampleHex),
    collection.usableMarkers,
    useCatalog().inks,
  );

  return (
    <>
      <Section title={t('match.closestMarkers')} detail={sampleHex}>
        {ownedMatches.length > 0 ? (
          <MatchList matches={ownedMatches} referenceHex={sampleHex} onPress={openMarker} />
        ) : (
          <Notice
            message={t(isEveryColorDry(collection) ? 'markers.allDry' : 'match.noMarkers')}
            action={{
              label: t('markers.addMarkers'),
              onPress: () => navigation.navigate('Brands'),
            }}
          />
        )}
      </Section>
      {catalogMatch && (
        <Section title={t('match.bestInCatalog')}>
          <Card>
            <MarkerRow
              marker={preferOwnedMarker(collection, catalogMatch.marker)}
              deltaE={catalogMatch.deltaE}
              referenceHex={sampleHex}
              hasOwnedLabel
              trailing={<WishlistButton marker={catalogMatch.marker} />}
              onPress={openMarker}
            />
          </Card>
        </Section>
      )}
      {ownedMatches.length > 0 && <BestTrioSection marker={ownedMatches[0].marker} />}
    </>
  );
}
