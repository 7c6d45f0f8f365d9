import { useTranslation } from 'react-i18next';
import {
  type ImportFailure,
  MAX_COLLECTION_LINE_LENGTH,
  MAX_COLLECTION_MEGABYTES,
  MAX_COLLECTION_ROW_COUNT,
} from '../../../data/formats/importFailure';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that explains an ImportFailure to the user. */
export function useFailureMessage(): (failure: ImportFailure) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return ({ cause, lineNumber }) =>
    t(`importExport.failures.${cause}`, {
      lineNumber,
      megabytes: MAX_COLLECTION_MEGABYTES,
      lengthLimit: formatNumber(MAX_COLLECTION_LINE_LENGTH),
      rowLimit: formatNumber(MAX_COLLECTION_ROW_COUNT),
    });
}
