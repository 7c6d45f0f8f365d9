import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartPhoto } from '../../../data/charts/decodeChartPhoto';
import {
  isOnCornerMark,
  moveNearestHandle,
  snapToCornerMark,
} from '../../../domain/charts/cornerMarks';
import { type AlignedPage, alignPage, estimateGrid } from '../../../domain/charts/pageAlignment';
import type { ImagePoint } from '../../../domain/color/pixelImage';
import type { BlankChart } from '../../../domain/entities/printedChart';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppTheme } from '../../theme/theme';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Notice } from '../common/Notice';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { PhotoLayout } from '../photos/PhotoLayout';
import { PhotoSampler } from '../photos/PhotoSampler';
import { formatChartPage } from './chartText';
import { GridOverlay } from './GridOverlay';

interface PageAlignerProps {
  photo: ChartPhoto;
  charts: readonly BlankChart[];
  onChangeHandles: (handles: ImagePoint[]) => void;
  onConfirm: (page: AlignedPage) => void;
}

const TABLET_PHOTO_HEIGHT_SHARE = 0.78;

/** Lets the user put a handle on each corner mark. A page can be confirmed once it is identified. */
export function PageAligner({
  photo,
  charts,
  onChangeHandles,
  onConfirm,
}: PageAlignerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isTablet = useIsTablet();
  const [loupePoint, setLoupePoint] = useState<ImagePoint>();
  const { pixels, handles } = photo;
  const alignment = alignPage(pixels, handles, charts);
  const page = alignment.status === 'aligned' ? alignment.page : undefined;
  const grid = page ?? estimateGrid(pixels, handles);

  function dragHandle(point: ImagePoint): void {
    onChangeHandles(moveNearestHandle(handles, point));
    setLoupePoint(point);
  }

  function dropHandle(point: ImagePoint): void {
    const snappedPoint = snapToCornerMark(pixels, point);
    onChangeHandles(moveNearestHandle(handles, snappedPoint));
    setLoupePoint(isOnCornerMark(pixels, snappedPoint) ? undefined : snappedPoint);
  }

  const sampler = (
    <PhotoSampler
      photo={photo}
      label={t('charts.align.photoLabel')}
      sample={loupePoint && { point: loupePoint, hex: colors.accent }}
      onMovePoint={dragHandle}
      onSelectPoint={dropHandle}
      renderOverlay={frame => (
        <GridOverlay frame={frame} pixels={pixels} handles={handles} grid={grid} />
      )}
    />
  );

  return (
    <PhotoLayout
      photo={sampler}
      imageSize={pixels}
      maxHeightShare={isTablet ? TABLET_PHOTO_HEIGHT_SHARE : undefined}
    >
      <ScrollContent paddingBottom="none">
        <Notice
          tone={page ? 'info' : 'warning'}
          title={
            alignment.status === 'aligned'
              ? formatChartPage(t, alignment.page.chart, alignment.page.pageIndex)
              : t(`charts.align.titles.${alignment.status}`)
          }
          message={t(`charts.align.messages.${alignment.status}`)}
        />
        <PrivacyNote message={t('photos.notSaved')} />
      </ScrollContent>
      <Footer>
        <Button
          flex={1}
          label={t('charts.align.confirm')}
          isDisabled={!page}
          onPress={() => page && onConfirm(page)}
        />
      </Footer>
    </PhotoLayout>
  );
}
