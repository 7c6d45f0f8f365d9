import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCustomMarker, type Marker } from '../../../domain/entities/marker';
import { DamagedRecordsNotice } from '../../components/backup/DamagedRecordsNotice';
import { ColorResults } from '../../components/colors/ColorResults';
import { FilterChips } from '../../components/colors/FilterChips';
import { useColorBrowser } from '../../components/colors/useColorBrowser';
import { DetailPlaceholder } from '../../components/common/DetailPlaceholder';
import { FilterBar } from '../../components/common/FilterBar';
import { IconButton } from '../../components/common/IconButton';
import { SplitView } from '../../components/common/SplitView';
import { TabScreen } from '../../components/common/TabScreen';
import { MarkerDetail } from '../../components/markerDetail/MarkerDetail';
import { useCatalog } from '../../hooks/useCollection';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ColorsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const { isGridDense } = useSettings();
  const updateSettings = useUpdateSettings();
  const catalog = useCatalog();
  const browser = useColorBrowser();
  const [selectedMarker, setSelectedMarker] = useState<Marker>();

  const selectMarker = useCallback(
    (marker: Marker) => {
      setSelectedMarker(marker);
      if (!isTablet) {
        navigation.navigate('MarkerDetail', { markerId: marker.id });
      }
    },
    [isTablet, navigation],
  );

  const actions = (
    <>
      <IconButton
        icon={isGridDense ? LayoutGrid : Grid3x3}
        label={t(isGridDense ? 'colors.largeSwatches' : 'colors.smallSwatches')}
        onPress={() => updateSettings({ isGridDense: !isGridDense })}
      />
      <IconButton
        icon={Plus}
        label={t('colors.editCollection')}
        onPress={() => navigation.navigate('Brands')}
      />
    </>
  );
  const isSelectionDeleted =
    selectedMarker && isCustomMarker(selectedMarker) && !catalog.markersById.has(selectedMarker.id);
  const detail =
    selectedMarker && !isSelectionDeleted ? (
      <MarkerDetail
        key={selectedMarker.id}
        markerId={selectedMarker.id}
        onOpenMarker={selectMarker}
      />
    ) : (
      <DetailPlaceholder
        title={t('colors.noSelection.title')}
        message={t('colors.noSelection.message')}
      />
    );

  return (
    <SplitView detail={detail}>
      <TabScreen title={t('app.tabs.colors')} actions={actions}>
        <DamagedRecordsNotice />
        <FilterBar
          placeholder={t('markers.searchPlaceholder')}
          query={browser.query}
          onChangeQuery={browser.setQuery}
        >
          <FilterChips
            filter={browser.filter}
            onChange={browser.setFilter}
            resultCount={browser.resultCount}
          />
        </FilterBar>
        <ColorResults
          browser={browser}
          selectedInkId={isTablet ? selectedMarker?.inkId : undefined}
          onSelect={selectMarker}
        />
      </TabScreen>
    </SplitView>
  );
}
