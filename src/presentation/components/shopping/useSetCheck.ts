import { useMemo } from 'react';
import type { MarkerSet } from '../../../domain/entities/catalog';
import { checkSet, type SetCheck } from '../../../domain/shopping/setCheck';
import { useCatalog, useCollection } from '../../hooks/useCollection';

export function useSetCheck(set: MarkerSet): SetCheck {
  const catalog = useCatalog();
  const collection = useCollection();
  return useMemo(() => checkSet(set, catalog, collection), [set, catalog, collection]);
}
