import { useMemo } from 'react';
import { type PaletteSuggestion, suggestPalettes } from '../../../domain/ideas/collectionPalettes';
import { useCollection } from '../../hooks/useCollection';
import { useLocalDate } from '../../hooks/useLocalDate';

export function usePaletteSuggestions(): PaletteSuggestion[] {
  const { usableMarkers } = useCollection();
  const localDate = useLocalDate();
  return useMemo(() => suggestPalettes(usableMarkers, localDate), [usableMarkers, localDate]);
}
