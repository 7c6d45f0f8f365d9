import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import { type CodeMatches, findMarkersByCode } from './codeLookup';
import { createNameKey } from './nameWords';

/** Ohuhu renumbered its markers, and some old codes are now the codes of other colours. */
export const CODE_NUMBERINGS = ['current', 'old'] as const;
export type CodeNumbering = (typeof CODE_NUMBERINGS)[number];

/** The markers that a code can refer to: those of one brand, or of one of its series. */
export interface CodeScope {
  catalog: Catalog;
  brandId: string;
  seriesId?: string;
}

function findMatchesInScope({ catalog, brandId, seriesId }: CodeScope, code: string): CodeMatches {
  function isInScope(marker: Marker): boolean {
    return marker.brandId === brandId && (seriesId === undefined || marker.seriesId === seriesId);
  }

  const { current, aliased } = findMarkersByCode(catalog, code);
  return { current: current.filter(isInScope), aliased: aliased.filter(isInScope) };
}

export function hasName(marker: Marker, name: string): boolean {
  return createNameKey(marker.name) === createNameKey(name);
}

/** True when `code` exists in both numberings, so that the numbering decides its marker. */
export function isCollidingCode(scope: CodeScope, code: string): boolean {
  const { current, aliased } = findMatchesInScope(scope, code);
  return current.length > 0 && aliased.length > 0;
}

/** Returns 'old' when any of `codes` exists in the old numbering only. */
export function detectCodeNumbering(scope: CodeScope, codes: readonly string[]): CodeNumbering {
  const hasOldOnlyCode = codes.some(code => {
    const { current, aliased } = findMatchesInScope(scope, code);
    return current.length === 0 && aliased.length > 0;
  });
  return hasOldOnlyCode ? 'old' : 'current';
}

/**
 * Returns the markers that `code` refers to, at most one per series and in catalog order.
 *
 * `numbering` applies to a colliding code only. A non-blank `name` overrides it: the code is current
 * if `name` is the current marker's name, and old otherwise.
 */
export function resolveCode(
  scope: CodeScope,
  code: string,
  numbering: CodeNumbering,
  name?: string,
): readonly Marker[] {
  const { current, aliased } = findMatchesInScope(scope, code);
  if (current.length === 0 || aliased.length === 0) {
    return current.concat(aliased);
  }
  const isCurrent = name?.trim() ? hasName(current[0], name) : numbering === 'current';
  return isCurrent ? current : aliased;
}
