import type { ReactElement } from 'react';
import { MarkerDetail } from '../../components/markerDetail/MarkerDetail';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenMarker } from '../../navigation/useAppNavigation';

export function MarkerDetailScreen({ route }: ScreenProps<'MarkerDetail'>): ReactElement {
  return <MarkerDetail markerId={route.params.markerId} onOpenMarker={useOpenMarker()} />;
}
