import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { Marker } from '../../domain/entities/marker';
import type { StackRoutes } from './routes';

/** Call it in the component that owns a Sheet, and not inside the sheet. */
export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

/** Returns a function that pushes a marker's detail screen. */
export function useOpenMarker(): (marker: Marker) => void {
  const navigation = useAppNavigation();
  return useCallback(
    marker => navigation.push('MarkerDetail', { markerId: marker.id }),
    [navigation],
  );
}
