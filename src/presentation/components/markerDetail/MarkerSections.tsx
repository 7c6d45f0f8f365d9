import type { ReactElement } from 'react';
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
export function MarkerSections({ marker, onOpenMarker }: MarkerSectionsProps): ReactElement {
  const { t } = useTranslation();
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
          <AlternativesSection marker={marker} onOpenMarker={onOpenMarker} />
        </>
      )}
      {!isUnknown && <EquivalentsSection marker={marker} onOpenMarker={onOpenMarker} />}
    </>
  );
}
