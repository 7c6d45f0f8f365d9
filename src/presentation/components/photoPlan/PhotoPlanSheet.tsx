import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecodedPhoto } from '../../../data/photos/decodePhoto';
import type { Rgb } from '../../../domain/color/srgb';
import { createPhotoGrid, type PhotoGrid } from '../../../domain/photoPlan/photoGrid';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LoadingState } from '../common/LoadingState';
import { Sheet } from '../common/Sheet';
import { PhotoPlan } from './PhotoPlan';

interface PhotoPlanSheetProps {
  photo: DecodedPhoto;
  /** The white reference, when the lighting has been fixed. */
  paperRgb?: Rgb;
  onClose: () => void;
}

/** Lets the sheet appear before the photo is analysed, which takes several frames. */
const ANALYSIS_DELAY_MS = 50;

export function PhotoPlanSheet({ photo, paperRgb, onClose }: PhotoPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [grid, setGrid] = useState<PhotoGrid>();

  useEffect(() => {
    const timer = setTimeout(
      () => setGrid(createPhotoGrid(photo.pixels, paperRgb)),
      ANALYSIS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [photo, paperRgb]);

  function openEasel(markerIds: string[]): void {
    navigation.navigate('Easel', { markerIds });
  }

  return (
    <Sheet title={t('photoPlan.title')} onClose={onClose} isFullHeight>
      {grid ? (
        <PhotoPlan photoUri={photo.displayUri} grid={grid} onOpenEasel={openEasel} />
      ) : (
        <LoadingState message={t('photos.reading')} />
      )}
    </Sheet>
  );
}
