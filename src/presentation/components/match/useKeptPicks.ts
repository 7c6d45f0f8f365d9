import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { convertHexToLab } from '../../../domain/color/lab';
import type { ImagePoint } from '../../../domain/color/pixelImage';
import { MAX_PALETTE_COLOR_COUNT } from '../../../domain/entities/limits';
import type { MarkerMatch } from '../../../domain/entities/marker';
import { findNearestMarkers, getColorIndex } from '../../../domain/matching/colorIndex';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { PhotoSample } from '../photos/PhotoSampler';

interface KeptPick extends PhotoSample {
  /** The nearest usable marker, or the catalog's when there is none. */
  match: MarkerMatch;
}

export interface KeptPicks {
  picks: KeptPick[];
  /** The matched markers, each once. */
  markerIds: string[];
  addPick(point: ImagePoint): void;
  removePick(point: ImagePoint): void;
}

/** Holds points rather than colours, so that a later lighting correction applies to every pick. */
export function useKeptPicks(readSample: (point: ImagePoint) => PhotoSample): KeptPicks {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { inks } = useCatalog();
  const { usableMarkers } = useCollection();
  const [points, setPoints] = useState<ImagePoint[]>([]);
  const colorIndex = getColorIndex(usableMarkers.length > 0 ? usableMarkers : inks);
  const picks = points.map(readSample).map(sample => ({
    ...sample,
    match: findNearestMarkers(colorIndex, convertHexToLab(sample.hex), 1)[0],
  }));

  function addPick(point: ImagePoint): void {
    if (points.length < MAX_PALETTE_COLOR_COUNT) {
      setPoints([...points, point]);
    } else {
      showMessage(t('match.keptLimit', { limit: MAX_PALETTE_COLOR_COUNT }));
    }
  }

  return {
    picks,
    markerIds: [...new Set(picks.map(({ match }) => match.marker.id))],
    addPick,
    removePick: point => setPoints(points.filter(otherPoint => otherPoint !== point)),
  };
}
