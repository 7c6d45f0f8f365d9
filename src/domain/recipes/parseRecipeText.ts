import {
  type CodeNumbering,
  detectCodeNumbering,
  isCollidingCode,
  resolveCode,
} from '../catalog/codeNumbering';
import { indexBy } from '../common/groupBy';
import { normalizeCode } from '../common/text';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import { detectBrandIds } from './brandDetection';
import { findCodeMentions } from './codeMentions';
import { groupMentions } from './groupMentions';
import { findNameMentions } from './markerNames';
import type { Mention } from './mention';
import {
  normalizeRecipeText,
  type RecipeLine,
  type TextRange,
  tokenizeRecipe,
} from './tokenizeRecipe';

export interface RecipeGroup {
  label?: string;
  /** One marker per ink, in written order. */
  markers: Marker[];
}

export interface RecognizedRange extends TextRange {
  isKnown: boolean;
}

export interface ParseOptions {
  /** Overrides the detected numbering. */
  numbering?: CodeNumbering;
  /** The markers that the user chose for unknown codes. Keys come from normalizeCode. */
  markerIdsByUnknownCode?: ReadonlyMap<string, string>;
}

export interface ParsedRecipe {
  groups: RecipeGroup[];
  /** As written, without repeats. */
  unknownCodes: string[];
  /** The given or detected brand. */
  brandId?: string;
  /** The brands that fit the text equally well, starting with `brandId`. Empty when there is no tie. */
  ambiguousBrandIds: string[];
  numbering: CodeNumbering;
  /** The codes whose marker depends on `numbering`. */
  collidingCodes: string[];
  normalizedText: string;
  /** The positions of known and unknown codes in `normalizedText`, in ascending order. */
  ranges: RecognizedRange[];
}

/** The only brand with codes that exist in both numberings. */
const RENUMBERED_BRAND_ID = 'ohuhu';

function resolveMention(
  catalog: Catalog,
  { spellings, candidates, name }: Mention,
  brandId: string | undefined,
  numbering: CodeNumbering,
): Marker | undefined {
  if (brandId === undefined) {
    return undefined;
  }
  const [marker] = spellings.flatMap(code =>
    resolveCode({ catalog, brandId }, code, numbering, name),
  );
  return marker ?? candidates.find(candidate => candidate.brandId === brandId);
}

function listDistinctCodes(mentions: readonly Mention[]): string[] {
  const mentionsByCode = indexBy(mentions, ({ text }) => normalizeCode(text));
  return Array.from(mentionsByCode.values(), ({ text }) => text);
}

function resolveMentions(
  catalog: Catalog,
  lines: readonly RecipeLine[],
  mentions: readonly Mention[],
  givenBrandId: string | undefined,
  options: ParseOptions,
): Omit<ParsedRecipe, 'normalizedText'> {
  const brandIds = givenBrandId ? [givenBrandId] : detectBrandIds(catalog, lines, mentions);
  const brandId: string | undefined = brandIds[0];
  const renumberedScope = { catalog, brandId: RENUMBERED_BRAND_ID };
  const renumberedMentions = mentions.filter(
    mention => (mention.brandId ?? brandId) === RENUMBERED_BRAND_ID,
  );
  const numbering =
    options.numbering ??
    detectCodeNumbering(renumberedScope, listDistinctCodes(renumberedMentions));

  const markersByMention = new Map<Mention, Marker>();
  for (const mention of mentions) {
    const chosenMarkerId = options.markerIdsByUnknownCode?.get(normalizeCode(mention.text));
    const marker =
      resolveMention(catalog, mention, mention.brandId ?? brandId, numbering) ??
      (chosenMarkerId ? catalog.markersById.get(chosenMarkerId) : undefined);
    if (marker) {
      markersByMention.set(mention, marker);
    }
  }
  const recognizedMentions = mentions.filter(
    mention => markersByMention.has(mention) || !mention.isOptional,
  );
  const groups = groupMentions(lines, recognizedMentions).map(group => {
    const markers = group.mentions.flatMap(mention => markersByMention.get(mention) ?? []);
    return { label: group.label, markers: [...indexBy(markers, ({ inkId }) => inkId).values()] };
  });
  const isAmbiguous = brandIds.length > 1 && recognizedMentions.some(mention => !mention.brandId);

  return {
    groups: groups.filter(({ markers }) => markers.length > 0),
    unknownCodes: listDistinctCodes(
      recognizedMentions.filter(mention => !markersByMention.has(mention)),
    ),
    brandId,
    ambiguousBrandIds: isAmbiguous ? brandIds : [],
    numbering,
    collidingCodes: listDistinctCodes(
      renumberedMentions.filter(
        ({ text, name }) => !name && isCollidingCode(renumberedScope, text),
      ),
    ),
    ranges: recognizedMentions.map(mention => ({
      start: mention.line.offset + mention.start,
      end: mention.line.offset + mention.end,
      isKnown: markersByMention.has(mention),
    })),
  };
}

/**
 * Reads the markers of a tutorial or a list of codes. Without `brandId`, the brand is detected.
 * Names alone match only in text that has no codes. docs/translator.md lists the notations.
 */
export function parseRecipeText(
  text: string,
  catalog: Catalog,
  brandId?: string,
  options: ParseOptions = {},
): ParsedRecipe {
  const normalizedText = normalizeRecipeText(text);
  const lines = tokenizeRecipe(catalog, normalizedText);
  const codeMentions = lines.flatMap(line => findCodeMentions(catalog, line));
  const resultFromCodes = resolveMentions(catalog, lines, codeMentions, brandId, options);
  if (resultFromCodes.ranges.length > 0) {
    return { ...resultFromCodes, normalizedText };
  }
  const nameMentions = lines.flatMap(line => findNameMentions(catalog, line));
  return { ...resolveMentions(catalog, lines, nameMentions, brandId, options), normalizedText };
}
