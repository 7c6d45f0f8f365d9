import { Fragment, type ReactElement } from 'react';
import type { ParsedRecipe } from '../../../domain/recipes/parseRecipeText';
import { useAppTheme } from '../../theme/theme';
import { Text } from '../common/Text';

interface HighlightedRecipeProps {
  /** Must have at least one range. */
  parsedRecipe: ParsedRecipe;
}

/** Lengths in characters. The excerpt is longer than its visible lines on any screen. */
const MAX_INTRODUCTION_LENGTH = 60;
const EXCERPT_LENGTH = 800;
const VISIBLE_LINE_COUNT = 6;

/** An excerpt that starts shortly before the first code. Unknown codes are underlined. */
export function HighlightedRecipe({ parsedRecipe }: HighlightedRecipeProps): ReactElement {
  const { colors } = useAppTheme();
  const text = parsedRecipe.normalizedText;
  const excerptStart =
    text.lastIndexOf(' ', parsedRecipe.ranges[0].start - MAX_INTRODUCTION_LENGTH) + 1;
  const excerptEnd = excerptStart + EXCERPT_LENGTH;
  const ranges = parsedRecipe.ranges.filter(({ end }) => end <= excerptEnd);
  const plainTextStarts = [excerptStart, ...ranges.map(({ end }) => end)];
  return (
    <Text numberOfLines={VISIBLE_LINE_COUNT} lineHeight={25}>
      {excerptStart > 1 && '… '}
      {ranges.map(({ start, end, isKnown }, rangeIndex) => (
        <Fragment key={start}>
          {text.slice(plainTextStarts[rangeIndex], start)}
          <Text
            variant="bodyStrong"
            lineHeight={25}
            color={isKnown ? 'text' : 'error'}
            textDecorationLine={isKnown ? 'none' : 'underline'}
            style={{ backgroundColor: isKnown ? colors.accentSurface : colors.errorSurface }}
          >
            {/* Nested text has no padding, so narrow no-break spaces widen the highlight. */}
            {`\u202f${text.slice(start, end)}\u202f`}
          </Text>
        </Fragment>
      ))}
      {text.slice(plainTextStarts[ranges.length], excerptEnd).trimEnd()}
    </Text>
  );
}
