import { useDeferredValue, useMemo, useState } from 'react';
import type { CodeNumbering } from '../../../domain/catalog/codeNumbering';
import { normalizeCode } from '../../../domain/common/text';
import { MAX_PASTED_TEXT_LENGTH } from '../../../domain/entities/limits';
import type { Marker } from '../../../domain/entities/marker';
import { type ParsedRecipe, parseRecipeText } from '../../../domain/recipes/parseRecipeText';
import { useCatalog } from '../../hooks/useCollection';

export interface RecipeSource {
  text: string;
  setText(text: string): void;
  /** Clears the text and the choices made for it. Returns a function that restores both. */
  clearRecipe(): () => void;
  /** Undefined while the brand is detected from the text. */
  chosenBrandId?: string;
  chooseBrand(brandId: string | undefined): void;
  chooseNumbering(numbering: CodeNumbering): void;
  settleUnknownCode(code: string, marker: Marker): void;
  parsedRecipe: ParsedRecipe;
  /** True while `parsedRecipe` still describes an earlier `text`. */
  isParsing: boolean;
  isTooLong: boolean;
}

/** The user's decisions about how to read one text. */
interface ReadingChoices {
  brandId?: string;
  numbering?: CodeNumbering;
  markerIdsByUnknownCode?: ReadonlyMap<string, string>;
}

/** Holds the text of a recipe and parses it. */
export function useRecipeSource(): RecipeSource {
  const catalog = useCatalog();
  const [text, setText] = useState('');
  const [choices, setChoices] = useState<ReadingChoices>({});
  const isTooLong = text.length > MAX_PASTED_TEXT_LENGTH;
  const acceptedText = isTooLong ? '' : text;
  // Deferring lets the typed character appear before the text is parsed again.
  const deferredText = useDeferredValue(acceptedText);
  const parsedRecipe = useMemo(
    () => parseRecipeText(deferredText, catalog, choices.brandId, choices),
    [deferredText, catalog, choices],
  );

  return {
    text,
    setText,
    clearRecipe() {
      setText('');
      setChoices({});
      return () => {
        setText(text);
        setChoices(choices);
      };
    },
    chosenBrandId: choices.brandId,
    chooseBrand: brandId => setChoices({ brandId }),
    chooseNumbering: numbering => setChoices({ ...choices, numbering }),
    settleUnknownCode: (code, marker) =>
      setChoices({
        ...choices,
        markerIdsByUnknownCode: new Map(choices.markerIdsByUnknownCode).set(
          normalizeCode(code),
          marker.id,
        ),
      }),
    parsedRecipe,
    isParsing: deferredText !== acceptedText,
    isTooLong,
  };
}
