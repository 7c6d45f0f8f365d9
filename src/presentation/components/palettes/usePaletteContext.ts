import { useMemo } from 'react';
import { getScenes } from '../../../data/content/scenes';
import type { PaletteContext } from '../../../domain/palettes/paletteRules';
import { useCatalog, useCollection } from '../../hooks/useCollection';

export function usePaletteContext(): PaletteContext {
  const catalog = useCatalog();
  const { usableMarkers } = useCollection();
  return useMemo(() => ({ catalog, usableMarkers, scenes: getScenes() }), [catalog, usableMarkers]);
}
