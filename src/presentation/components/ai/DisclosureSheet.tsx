import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createAiPayload } from '../../../domain/ai/aiPayload';
import { EMPTY_PALETTE } from '../../../domain/palettes/createPalette';
import { useServices } from '../../store/contexts';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Notice } from '../common/Notice';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { usePaletteContext } from '../palettes/usePaletteContext';
import { PayloadTable } from './PayloadTable';

interface DisclosureSheetProps {
  /** Omit it when the user has already consented. */
  onConsent?: () => void;
  onClose: () => void;
}

/** Shows the payload that the user's collection gives for an example palette. */
export function DisclosureSheet({ onConsent, onClose }: DisclosureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { onDeviceModel } = useServices();
  const context = usePaletteContext();
  const examplePalette = {
    ...EMPTY_PALETTE,
    sceneId: context.scenes[0].id,
    baseMarkerId: context.usableMarkers[0]?.id,
  };

  return (
    <Sheet title={t('ai.disclosure.title')} onClose={onClose}>
      <ScrollContent paddingBottom="xs" gap="m">
        <Text variant="bodyMuted">{t('ai.disclosure.message')}</Text>
        <Notice tone="warning" message={t('ai.disclosure.ageLimit')} />
        {onDeviceModel.isPlatformSupported && <Notice message={t('ai.disclosure.onDevice')} />}
        <PayloadTable payload={createAiPayload(examplePalette, context)} />
        <Text variant="caption">{t('ai.disclosure.details')}</Text>
        <PrivacyNote message={t('ai.disclosure.neverSent')} />
      </ScrollContent>
      <Footer>
        <Button
          flex={1}
          variant="secondary"
          label={t(onConsent ? 'common.cancel' : 'common.done')}
          onPress={onClose}
        />
        {onConsent && <Button flex={2} label={t('ai.disclosure.consent')} onPress={onConsent} />}
      </Footer>
    </Sheet>
  );
}
