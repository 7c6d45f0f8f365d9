import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBaseMarker } from '../../../domain/palettes/paletteRules';
import { useCatalog } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../common/Notice';
import type { PaletteEditorState } from './usePaletteEditor';

interface EditorNoticeProps {
  editor: PaletteEditorState;
}

/** Says why Regenerate is disabled, or why a scheme shows greys only. */
export function EditorNotice({ editor }: EditorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { palette, regenerationBlocker } = editor;

  if (regenerationBlocker) {
    const addAction = {
      label: t('markers.addMarkers'),
      onPress: () => navigation.navigate('Brands'),
    };
    return (
      <Notice
        message={t(`palettes.notes.${regenerationBlocker}`)}
        action={regenerationBlocker === 'tooFewMarkers' ? addAction : undefined}
      />
    );
  }
  return getBaseMarker(palette, catalog)?.isGrey ? (
    <Notice message={t('palettes.notes.greyBase')} />
  ) : null;
}
