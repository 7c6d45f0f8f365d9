import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useIsTypingInLandscape } from '../../hooks/useIsTypingInLandscape';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** IconButtons before the settings button. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: logo, title, actions and the settings button. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTypingInLandscape = useIsTypingInLandscape();
  return (
    <ScreenFrame hasBottomInset={useIsTablet()}>
      <Box
        visible={!isTypingInLandscape}
        flexDirection="row"
        alignItems="center"
        minHeight={56}
        paddingLeft="l"
        paddingRight="xs"
      >
        <Logo size={28} />
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          flex={1}
          marginLeft="s"
        >
          {title}
        </Text>
        {actions}
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Box>
      {children}
    </ScreenFrame>
  );
}
