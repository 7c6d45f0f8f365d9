import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import type { OnDeviceModelState } from './useOnDeviceModel';

interface ModelCardProps extends OnDeviceModelState {
  status: Exclude<OnDeviceModelState['status'], 'unsupported'>;
}

export function ModelCard({
  status,
  downloadedShare,
  downloadFailure,
  downloadModel,
}: ModelCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isBusy = status === 'checking' || status === 'downloading';
  const statusText = t(`ai.model.statuses.${status}`);
  useAnnouncement(statusText);
  return (
    <Card padding="m" gap="m">
      <Box accessible flexDirection="row" alignItems="center" gap="m">
        <Icon icon={status === 'available' ? CircleCheck : Cpu} color="accentText" />
        <Box flex={1}>
          <Text>{t('ai.model.title')}</Text>
          <Text variant="caption">{statusText}</Text>
        </Box>
        {isBusy && <ActivityIndicator color={colors.accent} />}
      </Box>
      {downloadedShare !== undefined && (
        <ProgressBar label={t('ai.model.download')} share={downloadedShare} />
      )}
      {downloadFailure && (
        <Notice tone="error" message={t(`ai.model.downloadFailures.${downloadFailure}`)} />
      )}
      {status === 'downloadable' && (
        <Button isCompact icon={Download} label={t('ai.model.download')} onPress={downloadModel} />
      )}
    </Card>
  );
}
