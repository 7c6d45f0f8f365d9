import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSession } from '../../store/contexts';
import { Box } from '../common/Box';
import { Notice } from '../common/Notice';

/** Stays below the screens for as long as a change has not reached storage. */
export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { writeStatusStore, flushWrites } = useSession();
  if (!useStore(writeStatusStore, ({ hasFailed }) => hasFailed)) {
    return null;
  }
  return (
    <Box
      backgroundColor="errorSurface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Notice
        tone="error"
        title={t('app.writeFailed.title')}
        message={t('app.writeFailed.message')}
        action={{ label: t('common.retry'), onPress: flushWrites }}
      />
    </Box>
  );
}
