import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from '../../../domain/collection/collection';
import { sortByOwnedSeries } from '../../../domain/shopping/ownedBrands';
import { Box } from '../../components/common/Box';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StackScreen } from '../../components/common/StackScreen';
import { BrandDoneButton } from '../../components/setup/BrandDoneButton';
import { SetList } from '../../components/setup/SetList';
import { SetupLayout } from '../../components/setup/SetupLayout';
import { SingleMarkerGrid } from '../../components/setup/SingleMarkerGrid';
import { useCatalog } from '../../hooks/useCollection';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/contexts';

const SETUP_MODES = ['sets', 'singles'] as const;

function findMostOwnedSeriesId(collection: Collection, brandId: string): string | undefined {
  const brandMarkers = collection.markers.filter(marker => marker.brandId === brandId);
  return sortByOwnedSeries(brandMarkers, collection)[0]?.seriesId;
}

export function BrandSetupScreen({ navigation, route }: ScreenProps<'BrandSetup'>): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { getCollection } = useSession();
  const { brandId } = route.params;
  const [seriesId, setSeriesId] = useState(
    () => route.params.seriesId ?? findMostOwnedSeriesId(getCollection(), brandId),
  );
  const [mode, setMode] = useState<(typeof SETUP_MODES)[number]>('sets');
  const brandSeries = catalog.series.filter(series => series.brandId === brandId);
  const selectedSeries = brandSeries.find(series => series.id === seriesId) ?? brandSeries[0];

  const controls = (
    <>
      {brandSeries.length > 1 && (
        <ChipRow>
          {brandSeries.map(series => (
            <Chip
              key={series.id}
              kind="radio"
              label={series.name}
              isSelected={series === selectedSeries}
              onPress={() => setSeriesId(series.id)}
            />
          ))}
        </ChipRow>
      )}
      <Box paddingHorizontal="l" paddingTop="s" paddingBottom="m">
        <SegmentedControl
          label={t('markers.addMarkers')}
          values={SETUP_MODES}
          selectedValue={mode}
          getLabel={value => t(`setup.modes.${value}`)}
          onSelect={setMode}
        />
      </Box>
    </>
  );

  return (
    <StackScreen title={catalog.brandsById.get(brandId)?.name ?? ''}>
      <SetupLayout
        controls={controls}
        doneButton={<BrandDoneButton brandId={brandId} onPress={navigation.goBack} />}
      >
        {mode === 'sets' ? (
          <SetList series={selectedSeries} onChooseSingles={() => setMode('singles')} />
        ) : (
          <SingleMarkerGrid series={selectedSeries} />
        )}
      </SetupLayout>
    </StackScreen>
  );
}
