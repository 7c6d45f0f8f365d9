import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../../components/common/Box';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Footer } from '../../components/common/Footer';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StackScreen } from '../../components/common/StackScreen';
import { BrandDoneButton } from '../../components/setup/BrandDoneButton';
import { SetList } from '../../components/setup/SetList';
import { SingleMarkerGrid } from '../../components/setup/SingleMarkerGrid';
import { useCatalog } from '../../hooks/useCollection';
import type { ScreenProps } from '../../navigation/routes';

const SETUP_MODES = ['sets', 'singles'] as const;

export function BrandSetupScreen({ navigation, route }: ScreenProps<'BrandSetup'>): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { brandId } = route.params;
  const [seriesId, setSeriesId] = useState(route.params.seriesId);
  const [mode, setMode] = useState<(typeof SETUP_MODES)[number]>('sets');
  const brandSeries = catalog.series.filter(series => series.brandId === brandId);
  const selectedSeries = brandSeries.find(series => series.id === seriesId) ?? brandSeries[0];

  return (
    <StackScreen title={catalog.brandsById.get(brandId)?.name ?? ''}>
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
      {mode === 'sets' ? (
        <SetList series={selectedSeries} onChooseSingles={() => setMode('singles')} />
      ) : (
        <SingleMarkerGrid series={selectedSeries} />
      )}
      <Footer>
        <BrandDoneButton brandId={brandId} onPress={navigation.goBack} />
      </Footer>
    </StackScreen>
  );
}
