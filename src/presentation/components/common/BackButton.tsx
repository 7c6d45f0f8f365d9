import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { PaneContext } from './paneContext';

interface BackButtonProps {
  backgroundHex?: string;
}

/** Renders nothing in a detail pane, which has no screen of its own to leave. */
export function BackButton({ backgroundHex }: BackButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useContext(PaneContext) === 'detail') {
    return null;
  }
  return (
    <IconButton
      icon={ChevronLeft}
      size={26}
      label={t('common.back')}
      backgroundHex={backgroundHex}
      onPress={navigation.goBack}
    />
  );
}
