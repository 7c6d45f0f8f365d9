import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Box } from './Box';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_STYLES = {
  info: { icon: Info, color: 'textMuted', background: 'surfaceRaised' },
  warning: { icon: TriangleAlert, color: 'accentText', background: 'accentSurface' },
  error: { icon: CircleAlert, color: 'error', background: 'errorSurface' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONE_STYLES;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message, with the next step as a button. */
export function Notice({ tone = 'info', title, message, action }: NoticeProps): ReactElement {
  const { icon, color, background } = TONE_STYLES[tone];
  const isAlert = tone !== 'info';
  const spokenText = title ? `${title}. ${message}` : message;
  useAnnouncement(isAlert ? spokenText : undefined);
  return (
    <Box padding="m" gap="m" borderRadius="button" backgroundColor={background}>
      <Box accessible role={isAlert ? 'alert' : undefined} flexDirection="row" gap="m">
        <Icon icon={icon} size={18} color={color} />
        <Box flex={1} gap="xxs">
          {title ? <Text variant="labelStrong">{title}</Text> : null}
          <Text variant="label" color={title ? 'textMuted' : 'text'}>
            {message}
          </Text>
        </Box>
      </Box>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Box>
  );
}
