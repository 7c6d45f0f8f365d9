import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Footer } from './Footer';

interface EditorScreenFooterProps {
  isSaveDisabled: boolean;
  onSave: () => void;
}

/** Cancel, which leaves the screen, and Save. */
export function EditorScreenFooter({
  isSaveDisabled,
  onSave,
}: EditorScreenFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Footer>
      <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={navigation.goBack} />
      <Button flex={2} label={t('common.save')} isDisabled={isSaveDisabled} onPress={onSave} />
    </Footer>
  );
}
