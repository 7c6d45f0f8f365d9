import type { CodeNumbering } from '../catalog/codeNumbering';
import { normalizePastedText } from '../common/text';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import { detectBrandIds } from './brandDetection';
import { findCodeMentions } from './codeMentions';
import { listGroupMarkers } from './groupMarkers';
import { groupMentions } from './groupMentions';
import { findNameMentions } from './markerNames';
import { listDistinctCodes, type Mention } from './mention';
import { type ParseOptions, resolveMentions } from './resolveMentions';
import { type RecipeLine, type TextRange, tokenizeRecipe } from './tokenizeRecipe';

export interface RecipeGroup {
  label?: string;
  /** One marker per ink, in written order. */
  markers: Marker[];
}

export interface RecognizedRange extends TextRange {
  isKnown: boolean;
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

function createParsedRecipe(
  catalog: Catalog,
  lines: readonly RecipeLine[],
  mentions: readonly Mention[],
  givenBrandId: string | undefined,
  options: ParseOptions,
): Omit<ParsedRecipe, 'normalizedText'> {
  const brandIds = givenBrandId ? [givenBrandId] : detectBrandIds(catalog, lines, mentions);
  const brandId: string | undefined = brandIds[0];
  const { markersByMention, numbering, collidingCodes } = resolveMentions(
    catalog,
    lines,
    mentions,
    brandId,
    options,
  );
  const recognizedMentions = mentions.filter(
    mention => markersByMention.has(mention) || !mention.isOptional,
  );
  const groups = groupMentions(lines, recognizedMentions).map(group => ({
    label: group.label,
    markers: listGroupMarkers(catalog, group.mentions, markersByMention),
  }));
  const isAmbiguous = brandIds.length > 1 && recognizedMentions.some(mention => !mention.brandId);

  return {
    groups: groups.filter(({ markers }) => markers.length > 0),
    unknownCodes: listDistinctCodes(
      recognizedMentions.filter(mention => !markersByMention.has(mention)),
    ),
    brandId,
    ambiguousBrandIds: isAmbiguous ? brandIds : [],
    numbering,
    collidingCodes,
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
  const normalizedText = normalizePastedText(text);
  const lines = tokenizeRecipe(catalog, normalizedText);
  const codeMentions = lines.flatMap(line => findCodeMentions(catalog, line));
  const resultFromCodes = createParsedRecipe(catalog, lines, codeMentions, brandId, options);
  if (resultFromCodes.ranges.length > 0) {
    return { ...resultFromCodes, normalizedText };
  }
  const nameMentions = lines.flatMap(line => findNameMentions(catalog, line));
  return { ...createParsedRecipe(catalog, lines, nameMentions, brandId, options), normalizedText };
}
