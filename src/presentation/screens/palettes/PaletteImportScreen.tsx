import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePaletteText, type SharedPalette } from '../../../data/formats/paletteText';
import { MAX_PASTED_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/entities/limits';
import {
  type ResolvedColors,
  resolveSharedColors,
} from '../../../domain/palettes/resolveSharedColors';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Footer } from '../../components/common/Footer';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { TextField } from '../../components/common/TextField';
import { SharedPalettePreview } from '../../components/palettes/SharedPalettePreview';
import { usePaletteContext } from '../../components/palettes/usePaletteContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/contexts';

const FORMAT_EXAMPLE = 'PALETTE v1|…|triad\ncopic-sketch:B24|#…';

export function PaletteImportScreen({ navigation }: ScreenProps<'PaletteImport'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { clipboard, clock, idGenerator } = useServices();
  const { showMessage } = useSnackbar();
  const paletteStore = useRecordStore('palettes');
  const context = usePaletteContext();
  // One id per screen, so that a double tap on Import saves one palette.
  const [paletteId] = useState(() => idGenerator.generateId());
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const disableGuard = useDiscardGuard(hasText);

  const result = useMemo(() => parsePaletteText(text), [text]);
  const preview = useMemo(
    () =>
      result.status === 'parsed'
        ? {
            ...result.palette,
            ...resolveSharedColors(result.palette.colors, context),
            name: result.palette.name || t('palettes.name.untitled'),
          }
        : undefined,
    [result, context, t],
  );
  const errorMessage =
    hasText && result.status !== 'parsed'
      ? t(`palettes.import.errors.${result.status}`, {
          textLimit: formatNumber(MAX_PASTED_TEXT_LENGTH),
          nameLimit: MAX_TITLE_LENGTH,
        })
      : undefined;

  async function pasteText(): Promise<void> {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() === '') {
      showMessage(t('palettes.import.emptyClipboard'));
    } else {
      setText(clipboardText);
    }
  }

  function importPalette({ name, scheme, resolvedColors }: SharedPalette & ResolvedColors): void {
    paletteStore.saveRecord({
      id: paletteId,
      name,
      source: 'import',
      scheme,
      seed: 0,
      colors: resolvedColors.map(({ color }) => color),
      createdAt: clock.getCurrentDate().toISOString(),
    });
    showMessage(t('palettes.saved', { name }));
    disableGuard();
    navigation.replace('PaletteEditor', { start: { kind: 'saved', paletteId } });
  }

  return (
    <StackScreen title={t('palettes.import.title')}>
      <ScrollContent>
        <TextField
          label={t('palettes.import.label')}
          hint={t('palettes.import.hint')}
          placeholder={FORMAT_EXAMPLE}
          value={text}
          onChangeText={setText}
          errorMessage={errorMessage}
          autoCapitalize="none"
          autoCorrect={false}
          multiline
        />
        {preview && <SharedPalettePreview {...preview} />}
        {!hasText && (
          <EmptyState
            title={t('palettes.import.empty.title')}
            message={t('palettes.import.empty.message')}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button
          flex={1}
          variant="secondary"
          icon={ClipboardPaste}
          label={t('common.paste')}
          onPress={pasteText}
        />
        <Button
          flex={2}
          label={t('palettes.import.action')}
          isDisabled={!preview?.resolvedColors.length}
          onPress={() => preview && importPalette(preview)}
        />
      </Footer>
    </StackScreen>
  );
}
