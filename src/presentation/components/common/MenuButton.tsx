import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';
import type { IconProps } from './Icon';
import { IconButton } from './IconButton';

interface MenuButtonProps extends Omit<ActionSheetProps, 'onClose'>, Partial<IconProps> {
  /** Defaults to "More options: <title>". */
  label?: string;
}

/** An icon button, by default an ellipsis, that opens an ActionSheet. */
export function MenuButton({ title, actions, label, ...iconProps }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        {...iconProps}
        label={label ?? t('common.moreOptions', { title })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet title={title} actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
