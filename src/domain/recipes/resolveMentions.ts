import {
  type CodeNumbering,
  detectCodeNumbering,
  isCollidingCode,
  resolveCode,
} from '../catalog/codeNumbering';
import { normalizeCode } from '../common/text';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import { listDistinctCodes, type Mention } from './mention';
import type { RecipeLine } from './tokenizeRecipe';

export interface ParseOptions {
  /** Overrides the detected numbering. */
  numbering?: CodeNumbering;
  /** The markers that the user chose for unknown codes. Keys come from normalizeCode. */
  markerIdsByUnknownCode?: ReadonlyMap<string, string>;
}

interface Resolution {
  /** Has no entry for an unknown mention. */
  markersByMention: ReadonlyMap<Mention, Marker>;
  numbering: CodeNumbering;
  collidingCodes: string[];
}

/** The only brand with codes that exist in both numberings. */
const RENUMBERED_BRAND_ID = 'ohuhu';

/** Returns the markers of `brandId` that `mention` refers to, one per series. */
function findMentionMarkers(
  catalog: Catalog,
  { spellings, candidates, name }: Mention,
  brandId: string | undefined,
  numbering: CodeNumbering,
): readonly Marker[] {
  if (brandId === undefined) {
    return [];
  }
  const codeMarkers = spellings
    .map(code => resolveCode({ catalog, brandId }, code, numbering, name))
    .find(markers => markers.length > 0);
  return codeMarkers ?? candidates.filter(candidate => candidate.brandId === brandId);
}

/** Finds the marker of each mention in its own brand, or else in `brandId`. */
export function resolveMentions(
  catalog: Catalog,
  lines: readonly RecipeLine[],
  mentions: readonly Mention[],
  brandId: string | undefined,
  options: ParseOptions,
): Resolution {
  const renumberedScope = { catalog, brandId: RENUMBERED_BRAND_ID };
  const renumberedMentions = mentions.filter(
    mention => (mention.brandId ?? brandId) === RENUMBERED_BRAND_ID,
  );
  const numbering =
    options.numbering ??
    detectCodeNumbering(renumberedScope, listDistinctCodes(renumberedMentions));

  const words = new Set(lines.flatMap(({ tokens }) => tokens.map(({ nameKey }) => nameKey)));
  const markersByMention = new Map<Mention, Marker>();
  for (const mention of mentions) {
    const chosenMarkerId = options.markerIdsByUnknownCode?.get(normalizeCode(mention.text));
    const markers = findMentionMarkers(catalog, mention, mention.brandId ?? brandId, numbering);
    // An old Ohuhu code can be another ink in each series, so a series named in the text comes first.
    const marker =
      markers.find(({ seriesName }) => words.has(seriesName.toLowerCase())) ??
      markers[0] ??
      (chosenMarkerId ? catalog.markersById.get(chosenMarkerId) : undefined);
    if (marker) {
      markersByMention.set(mention, marker);
    }
  }
  return {
    markersByMention,
    numbering,
    collidingCodes: listDistinctCodes(
      renumberedMentions.filter(
        ({ text, name }) => !name && isCollidingCode(renumberedScope, text),
      ),
    ),
  };
}
