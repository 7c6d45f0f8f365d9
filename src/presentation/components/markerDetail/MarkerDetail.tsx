import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { isUnknownMarker, resolveMarker } from '../../../domain/catalog/resolveMarker';
import { hasColor, type Marker } from '../../../domain/entities/marker';
import { useCatalog } from '../../hooks/useCollection';
import { BestTrioSection } from '../blends/BestTrioSection';
import { DuplicateWarning } from '../buyCheck/DuplicateWarning';
import { ContentColumn } from '../common/ContentColumn';
import { Notice } from '../common/Notice';
import { ScreenFrame } from '../common/ScreenFrame';
import { MeasuredColorSection } from '../measuredColor/MeasuredColorSection';
import { AlternativesSection } from './AlternativesSection';
import { BlendSection } from './BlendSection';
import { EquivalentsSection } from './EquivalentsSection';
import { MarkerHeaderBar } from './MarkerHeaderBar';
import { MarkerSummary } from './MarkerSummary';
import { OwnershipCard } from './OwnershipCard';
import { SeriesSelector } from './SeriesSelector';
import { ShadesSection } from './ShadesSection';

interface MarkerDetailProps {
  markerId: string;
  onOpenMarker: (marker: Marker) => void;
}

/** The scroll offset, in points, at which the large code has left the screen. */
const CODE_HIDDEN_OFFSET = 72;

export function MarkerDetail({ markerId, onOpenMarker }: MarkerDetailProps): ReactElement {
  const { t } = useTranslation();
  const [selectedMarkerId, setSelectedMarkerId] = useState(markerId);
  const [isCodeHidden, setIsCodeHidden] = useState(false);
  const marker = resolveMarker(useCatalog(), selectedMarkerId);
  const isUnknown = isUnknownMarker(marker);

  return (
    <ScreenFrame hasTopInset={false}>
      <MarkerHeaderBar marker={marker} hasTitle={isCodeHidden} />
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsCodeHidden(nativeEvent.contentOffset.y > CODE_HIDDEN_OFFSET)
        }
      >
        <MarkerSummary marker={marker} />
        <ContentColumn padding="l" gap="l">
          <SeriesSelector marker={marker} onSelect={setSelectedMarkerId} />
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
        </ContentColumn>
      </ScrollView>
    </ScreenFrame>
  );
}
