import { useTranslation } from 'react-i18next';
import { useServices } from '../store/contexts';
import { useSnackbar } from './useSnackbar';

/** Returns a function that copies text to the clipboard and reports the outcome in a snackbar. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showMessage } = useSnackbar();
  return text =>
    clipboard.writeText(text).then(
      () => showMessage(t('common.copied')),
      () => showMessage(t('common.copyFailed')),
    );
}
