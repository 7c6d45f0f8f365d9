import { useTranslation } from 'react-i18next';
import { useServices } from '../store/contexts';
import { useSnackbar } from './useSnackbar';

/** Returns a function that opens the share sheet and reports a failure in a snackbar. */
export function useShareText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { share } = useServices();
  const { showMessage } = useSnackbar();
  return async text => {
    await share.shareText(text).catch(() => showMessage(t('common.shareFailed')));
  };
}
