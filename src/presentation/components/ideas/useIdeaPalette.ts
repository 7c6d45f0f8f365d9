import { useMemo } from 'react';
import type { Idea } from '../../../domain/entities/idea';
import { createIdeaPalette, type IdeaPalette } from '../../../domain/ideas/ideaPalette';
import { useCollection } from '../../hooks/useCollection';
import { useLocalDate } from '../../hooks/useLocalDate';

export function useIdeaPalette(idea: Idea): IdeaPalette {
  const { usableMarkers } = useCollection();
  const localDate = useLocalDate();
  return useMemo(
    () => createIdeaPalette(idea, usableMarkers, localDate),
    [idea, usableMarkers, localDate],
  );
}
