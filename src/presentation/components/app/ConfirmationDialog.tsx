import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOverlayStores } from '../../store/contexts';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ModalLayer } from '../common/ModalLayer';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';

/** Shows the confirmation requested through useConfirmation. */
export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { dialogStore } = useOverlayStores();
  const { confirmation } = useStore(dialogStore);
  useAnnouncement(confirmation?.title);
  if (!confirmation) {
    return null;
  }
  const { icon, title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } = confirmation;

  function closeDialog(isConfirmed: boolean): void {
    dialogStore.setState({ confirmation: undefined });
    onAnswer(isConfirmed);
  }

  return (
    <ModalLayer
      onClose={() => closeDialog(false)}
      alignItems="center"
      justifyContent="center"
      padding="xl"
    >
      <Card
        role="alertdialog"
        aria-label={title}
        flexShrink={1}
        width="100%"
        maxWidth={380}
        borderRadius="sheet"
        backgroundColor="surfaceModal"
      >
        <ScrollContent alignItems="center" paddingTop="xl" paddingBottom="xs" gap="s">
          <Box
            padding="l"
            marginBottom="xs"
            borderRadius="round"
            backgroundColor={isDestructive ? 'errorSurface' : 'accentSurface'}
          >
            <Icon icon={icon} size={26} color={isDestructive ? 'error' : 'accentText'} />
          </Box>
          <Text role="heading" variant="sheetTitle" textAlign="center">
            {title}
          </Text>
          <Text variant="bodyMuted" textAlign="center">
            {message}
          </Text>
        </ScrollContent>
        <ButtonRow padding="l">
          <Button
            flex={1}
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => closeDialog(false)}
          />
          <Button
            flex={1}
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
        </ButtonRow>
      </Card>
    </ModalLayer>
  );
}
