import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import { normalizeCode } from '../common/text';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';

/** Both maps are keyed by normalized code, and their markers are in catalog order. */
interface CodeIndex {
  markersByCode: ReadonlyMap<string, readonly Marker[]>;
  markersByAlias: ReadonlyMap<string, readonly Marker[]>;
  /** The keys of both maps, grouped by their first character. */
  keysByInitial: ReadonlyMap<string, readonly string[]>;
}

export const getCodeIndex = memoizeByReference((catalog: Catalog): CodeIndex => {
  const markersByCode = groupBy(catalog.markers, marker => normalizeCode(marker.code));
  const markersByAlias = new Map<string, Marker[]>();
  for (const marker of catalog.markers) {
    for (const alias of marker.aliases) {
      const key = normalizeCode(alias);
      markersByAlias.set(key, [...(markersByAlias.get(key) ?? []), marker]);
    }
  }
  const keys = new Set([...markersByCode.keys(), ...markersByAlias.keys()]);
  return { markersByCode, markersByAlias, keysByInitial: groupBy([...keys], key => key[0]) };
});

/** Markers of every brand and series. */
export interface CodeMatches {
  /** Markers whose current code matches. */
  current: readonly Marker[];
  /** Markers with a matching alias. */
  aliased: readonly Marker[];
}

/** Looks `code` up, ignoring case, spaces and hyphens. Results are in catalog order. */
export function findMarkersByCode(catalog: Catalog, code: string): CodeMatches {
  const { markersByCode, markersByAlias } = getCodeIndex(catalog);
  const key = normalizeCode(code);
  return { current: markersByCode.get(key) ?? [], aliased: markersByAlias.get(key) ?? [] };
}

/** Like findMarkersByCode, in one list with the current codes first. */
export function listMarkersWithCode(catalog: Catalog, code: string): Marker[] {
  const { current, aliased } = findMarkersByCode(catalog, code);
  return current.concat(aliased);
}

/** Like findMarkersByCode, for every code that starts with `prefix`. */
export function findMarkersByCodePrefix(catalog: Catalog, prefix: string): CodeMatches {
  const { markersByCode, markersByAlias, keysByInitial } = getCodeIndex(catalog);
  const keyPrefix = normalizeCode(prefix);
  const keys = (keysByInitial.get(keyPrefix[0]) ?? []).filter(key => key.startsWith(keyPrefix));
  return {
    current: keys.flatMap(key => markersByCode.get(key) ?? []),
    aliased: keys.flatMap(key => markersByAlias.get(key) ?? []),
  };
}
