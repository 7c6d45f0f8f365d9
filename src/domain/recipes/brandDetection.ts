import { hasName } from '../catalog/codeNumbering';
import { groupBy } from '../common/groupBy';
import { uniqueBy } from '../common/uniqueBy';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import { findNamedBrandIds, UNCATALOGED_BRAND_ID } from './brandKeywords';
import type { Mention } from './mention';
import type { RecipeLine } from './tokenizeRecipe';

const MENTION_SCORE = 4;
const OPTIONAL_MENTION_SCORE = 1;
const CODE_WITH_NAME_SCORE = 5;
/** Naming a brand outweighs one code that the brand lacks, and not two. */
const NAMED_BRAND_SCORE = 6;

function scoreMention({ name, isOptional }: Mention, brandMarkers: readonly Marker[]): number {
  if (name && brandMarkers.some(marker => hasName(marker, name))) {
    return CODE_WITH_NAME_SCORE;
  }
  return isOptional ? OPTIONAL_MENTION_SCORE : MENTION_SCORE;
}

/**
 * Returns the ids of the brands that fit `mentions` best, in catalog order.
 * Several ids mean that the text is ambiguous. The result is empty when no brand matches a mention.
 */
export function detectBrandIds(
  catalog: Catalog,
  lines: readonly RecipeLine[],
  mentions: readonly Mention[],
): string[] {
  const namedBrandIds = findNamedBrandIds(catalog, lines);
  // Almost every number is a code of some brand, so it cannot outweigh the only brand that is named.
  const isUncataloged = namedBrandIds.size === 1 && namedBrandIds.has(UNCATALOGED_BRAND_ID);
  const scoredMentions = mentions.filter(
    ({ brandId, text }) =>
      brandId !== UNCATALOGED_BRAND_ID && !(isUncataloged && /^\d+$/.test(text)),
  );
  const scoresByBrandId = new Map<string, number>();
  for (const mention of uniqueBy(scoredMentions, ({ text }) => text)) {
    for (const [brandId, markers] of groupBy(mention.candidates, marker => marker.brandId)) {
      const score =
        scoresByBrandId.get(brandId) ?? (namedBrandIds.has(brandId) ? NAMED_BRAND_SCORE : 0);
      scoresByBrandId.set(brandId, score + scoreMention(mention, markers));
    }
  }
  const maxScore = Math.max(...scoresByBrandId.values());
  return catalog.brands.map(({ id }) => id).filter(id => scoresByBrandId.get(id) === maxScore);
}
