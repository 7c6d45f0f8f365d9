// SCAFFOLD
import type { ReactElement } from 'react';
import type { Marker } from '../../../domain/entities/marker';

interface MeasuredColorSectionProps {
  marker: Marker;
}

export function MeasuredColorSection(_props: MeasuredColorSectionProps): ReactElement | null {
  return null;
}
