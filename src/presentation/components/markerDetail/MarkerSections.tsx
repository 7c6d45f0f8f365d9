import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnknownMarker } from '../../../domain/catalog/resolveMarker';
import { hasColor, type Marker } from '../../../domain/entities/marker';
import { BestTrioSection } from '../blends/BestTrioSection';
import { DuplicateWarning } from '../buyCheck/DuplicateWarning';
import { Notice } from '../common/Notice';
import { MeasuredColorSection } from '../measuredColor/MeasuredColorSection';
import { AlternativesSection } from './AlternativesSection';
import { BlendSection } from './BlendSection';
import { EquivalentsSection } from './EquivalentsSection';
import { OwnershipCard } from './OwnershipCard';
import { ShadesSection } from './ShadesSection';

interface MarkerSectionsProps {
  marker: Marker;
  onOpenMarker: (marker: Marker) => void;
}

/** The sections of the detail that apply to the kind of `marker`. */
export const MarkerSections = memo(
  ({ marker, onOpenMarker }: MarkerSectionsProps): ReactElement => {
    const { t } = useTranslation();
    // The two long lists lie below the fold, so they follow in an interruptible second render.
    const hasLists = useDeferredValue(true, false);
    const isUnknown = isUnknownMarker(marker);
    return (
      <>
        <OwnershipCard marker={marker} />
        <DuplicateWarning marker={marker} onOpenMarker={onOpenMarker} />
        <MeasuredColorSection marker={marker} />
        {marker.kind !== 'color' && (
          <Notice message={t(`markerDetail.notes.${isUnknown ? 'unknown' : marker.kind}`)} />
        )}
        {hasColor(marker) && (
          <>
            <ShadesSection marker={marker} onOpenMarker={onOpenMarker} />
            <BlendSection marker={marker} />
            <BestTrioSection marker={marker} />
            {hasLists && <AlternativesSection marker={marker} onOpenMarker={onOpenMarker} />}
          </>
        )}
        {hasLists && !isUnknown && (
          <EquivalentsSection marker={marker} onOpenMarker={onOpenMarker} />
        )}
      </>
    );
  },
);
MarkerSections.displayName = 'MarkerSections';
