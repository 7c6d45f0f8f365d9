import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_PALETTE } from '../../../domain/palettes/createPalette';
import { canBuildPalettes } from '../../../domain/palettes/paletteRules';
import { selectBaseMarker } from '../../../domain/palettes/replacements';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { StackScreen } from '../../components/common/StackScreen';
import { MarkerPicker } from '../../components/markers/MarkerPicker';
import { MarkerRow } from '../../components/markers/MarkerRow';
import { SchemeList } from '../../components/palettes/SchemeList';
import { TooFewMarkersState } from '../../components/palettes/TooFewMarkersState';
import { usePaletteContext } from '../../components/palettes/usePaletteContext';
import type { ScreenProps } from '../../navigation/routes';

export function SchemePickerScreen({
  route,
  navigation,
}: ScreenProps<'SchemePicker'>): ReactElement {
  const { t } = useTranslation();
  const context = usePaletteContext();
  const [baseMarkerId, setBaseMarkerId] = useState(route.params?.baseMarkerId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const base = selectBaseMarker(baseMarkerId, context);

  if (!base || !canBuildPalettes(context.usableMarkers)) {
    return (
      <StackScreen title={t('palettes.picker.title')}>
        <ScrollContent>
          <TooFewMarkersState />
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('palettes.picker.title')}>
      <ScrollContent>
        <Section
          title={t('palettes.picker.base')}
          action={{ label: t('palettes.picker.change'), onPress: () => setIsPickerOpen(true) }}
        >
          <Card>
            <MarkerRow marker={base} onPress={() => setIsPickerOpen(true)} />
          </Card>
        </Section>
        {base.isGrey && <Notice message={t('palettes.notes.greyBase')} />}
        <Section title={t('palettes.picker.schemes')}>
          <SchemeList
            palette={EMPTY_PALETTE}
            base={base}
            onSelect={scheme =>
              navigation.replace('PaletteEditor', {
                start: { kind: 'scheme', baseMarkerId: base.id, scheme },
              })
            }
          />
        </Section>
      </ScrollContent>
      {isPickerOpen && (
        <MarkerPicker
          title={t('palettes.picker.base')}
          markers={context.usableMarkers}
          selectedIds={[base.id]}
          onSelect={({ id }) => setBaseMarkerId(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </StackScreen>
  );
}
