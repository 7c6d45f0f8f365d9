import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import type { CodeNumbering } from '../../../domain/catalog/codeNumbering';
import { normalizeCode } from '../../../domain/common/text';
import { MAX_PASTED_TEXT_LENGTH } from '../../../domain/entities/limits';
import type { Marker } from '../../../domain/entities/marker';
import { type ParsedRecipe, parseRecipeText } from '../../../domain/recipes/parseRecipeText';
import { useCatalog } from '../../hooks/useCollection';

export interface RecipeSource {
  text: string;
  /** Sets text that the user entered in the field. */
  editText(text: string): void;
  /** Sets text that exists elsewhere too, such as the clipboard's or the example. */
  loadText(text: string): void;
  /** True when `text` differs from the last loaded text. */
  isEdited: boolean;
  /** Clears the text and the choices made for it. Returns a function that restores both. */
  clearRecipe(): () => void;
  /** Undefined while the brand is detected from the text. */
  chosenBrandId?: string;
  chooseBrand(brandId: string | undefined): void;
  chooseNumbering(numbering: CodeNumbering): void;
  settleUnknownCode(code: string, marker: Marker): void;
  parsedRecipe: ParsedRecipe;
  /** True until `parsedRecipe` reflects the current text and choices. */
  isParsing: boolean;
  isTooLong: boolean;
}

/** The user's decisions about how to read one text. */
interface ReadingChoices {
  brandId?: string;
  numbering?: CodeNumbering;
  markerIdsByUnknownCode?: ReadonlyMap<string, string>;
}

interface ParserInput {
  text: string;
  choices: ReadingChoices;
}

const EMPTY_INPUT: ParserInput = { text: '', choices: {} };

/** A longer text takes several frames to parse. */
const MAX_SHORT_TEXT_LENGTH = 2000;
export const LONG_TEXT_DEBOUNCE_MS = 300;

/** Returns EMPTY_INPUT in place of a long text until `input` has stopped changing. */
function useDebouncedInput(input: ParserInput): ParserInput {
  const [settledInput, setSettledInput] = useState<ParserInput>();
  const isPending = input.text.length > MAX_SHORT_TEXT_LENGTH && input !== settledInput;

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setSettledInput(input), LONG_TEXT_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [input, isPending]);

  return isPending ? EMPTY_INPUT : input;
}

/** Holds the text of a recipe and parses it. */
export function useRecipeSource(): RecipeSource {
  const catalog = useCatalog();
  const [text, setText] = useState('');
  const [loadedText, setLoadedText] = useState('');
  const [choices, setChoices] = useState<ReadingChoices>({});
  const isTooLong = text.length > MAX_PASTED_TEXT_LENGTH;
  const input = useMemo(
    () => ({ text: isTooLong ? '' : text, choices }),
    [isTooLong, text, choices],
  );
  // Deferring lets the typed character appear before the text is parsed again.
  const parsedInput = useDeferredValue(useDebouncedInput(input));
  const parsedRecipe = useMemo(
    () =>
      parseRecipeText(parsedInput.text, catalog, parsedInput.choices.brandId, parsedInput.choices),
    [parsedInput, catalog],
  );

  return {
    text,
    editText: setText,
    loadText(nextText) {
      setText(nextText);
      setLoadedText(nextText);
    },
    isEdited: text !== loadedText,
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
    isParsing: parsedInput !== input,
    isTooLong,
  };
}
