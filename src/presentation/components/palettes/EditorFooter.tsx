import Maximize from 'lucide-react-native/icons/maximize';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { listMarkerIds } from '../../../domain/palettes/paletteColors';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import type { PaletteEditorState } from './usePaletteEditor';

interface EditorFooterProps {
  editor: PaletteEditorState;
  onSave: () => void;
}

/** In a narrower window, in points, the Regenerate icon would push Save onto a second row. */
const MIN_WIDTH_FOR_ICON = 375;

export function EditorFooter({ editor, onSave }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  return (
    <Footer>
      <Touchable
        aria-label={t('common.easel')}
        onPress={() =>
          navigation.navigate('Easel', { markerIds: listMarkerIds(editor.palette.colors) })
        }
        width={52}
        minHeight={52}
        alignItems="center"
        justifyContent="center"
        borderRadius="button"
        borderWidth={1}
        borderColor="outline"
      >
        <Icon icon={Maximize} size={20} />
      </Touchable>
      <Button
        flex={1}
        variant="secondary"
        icon={width < MIN_WIDTH_FOR_ICON ? undefined : RefreshCw}
        label={t('palettes.editor.regenerate')}
        isDisabled={editor.regenerationBlocker !== undefined}
        onPress={editor.regenerateColors}
      />
      <Button
        flex={1}
        label={t('common.save')}
        isDisabled={!editor.hasUnsavedChanges}
        onPress={onSave}
      />
    </Footer>
  );
}
