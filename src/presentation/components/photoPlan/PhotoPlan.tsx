import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { PhotoGrid } from '../../../domain/photoPlan/photoGrid';
import { createPhotoPlan } from '../../../domain/photoPlan/photoPlan';
import { useCollection } from '../../hooks/useCollection';
import { useSavePalette } from '../../hooks/useSavePalette';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { ScrollContent } from '../common/ScrollContent';
import { SegmentedControl } from '../common/SegmentedControl';
import { PhotoLayout } from '../photos/PhotoLayout';
import { PlanLayerList } from './PlanLayerList';
import { PlanPicture } from './PlanPicture';

interface PhotoPlanProps {
  photoUri: string;
  grid: PhotoGrid;
  onOpenEasel: (markerIds: string[]) => void;
}

const VIEWS = ['photo', 'markers'] as const;
const DEFAULT_MARKER_COUNT = 8;

export function PhotoPlan({ photoUri, grid, onOpenEasel }: PhotoPlanProps): ReactElement {
  const { t } = useTranslation();
  const { usableMarkers } = useCollection();
  const savePalette = useSavePalette();
  const [view, setView] = useState<(typeof VIEWS)[number]>('markers');
  const [markerCount, setMarkerCount] = useState(DEFAULT_MARKER_COUNT);
  const [highlightedMarkerId, setHighlightedMarkerId] = useState<string>();

  const deferredMarkerCount = useDeferredValue(markerCount);
  const layers = useMemo(
    () => createPhotoPlan(grid, usableMarkers, deferredMarkerCount),
    [grid, usableMarkers, deferredMarkerCount],
  );
  const highlightedLayer = layers.find(({ marker }) => marker.id === highlightedMarkerId);
  const markerIds = layers.map(({ marker }) => marker.id);
  const planLabel = highlightedLayer
    ? t('photoPlan.highlight', { code: highlightedLayer.marker.code })
    : t('photoPlan.views.markers');

  function highlightMarker(markerId: string | undefined): void {
    setHighlightedMarkerId(markerId);
    setView('markers');
  }

  const picture = (
    <Box
      accessible
      role="img"
      aria-label={view === 'photo' ? t('photoPlan.views.photo') : planLabel}
      flex={1}
    >
      {view === 'photo' ? (
        <Image source={{ uri: photoUri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      ) : (
        <PlanPicture gridSize={grid} layers={layers} highlightedLayer={highlightedLayer} />
      )}
    </Box>
  );

  return (
    <>
      <PhotoLayout photo={picture} imageSize={grid} maxHeightShare={0.48}>
        <ScrollContent gap="m">
          <SegmentedControl
            label={t('photoPlan.title')}
            values={VIEWS}
            selectedValue={view}
            getLabel={value => t(`photoPlan.views.${value}`)}
            onSelect={setView}
          />
          <PlanLayerList
            layers={layers}
            highlightedLayer={highlightedLayer}
            onHighlight={highlightMarker}
            markerCount={markerCount}
            onChangeMarkerCount={setMarkerCount}
          />
        </ScrollContent>
      </PhotoLayout>
      {markerIds.length > 0 && (
        <Footer>
          <Button
            flex={1}
            variant="secondary"
            icon={Maximize}
            label={t('common.easel')}
            onPress={() => onOpenEasel(markerIds)}
          />
          <Button
            flex={2}
            label={t('photoPlan.save')}
            onPress={() => savePalette({ name: t('photoPlan.title'), source: 'photo', markerIds })}
          />
        </Footer>
      )}
    </>
  );
}
