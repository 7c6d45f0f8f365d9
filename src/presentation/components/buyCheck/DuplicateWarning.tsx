// SCAFFOLD
import type { ReactElement } from 'react';
import type { Marker } from '../../../domain/entities/marker';

interface DuplicateWarningProps {
  marker: Marker;
  onOpenMarker: (marker: Marker) => void;
}

export function DuplicateWarning(_props: DuplicateWarningProps): ReactElement | null {
  return null;
}
