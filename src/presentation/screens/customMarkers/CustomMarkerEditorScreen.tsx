import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseCustomMarkerValues } from '../../../domain/collection/customMarkers';
import type { CustomMarkerValues } from '../../../domain/entities/customMarker';
import { Box } from '../../components/common/Box';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/common/Footer';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { CustomMarkerFields } from '../../components/customMarkers/CustomMarkerFields';
import { CustomMarkerPreview } from '../../components/customMarkers/CustomMarkerPreview';
import { DeleteCustomMarkerButton } from '../../components/customMarkers/DeleteCustomMarkerButton';
import { useCustomMarkerActions } from '../../components/customMarkers/useCustomMarkerActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useRecord } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ScreenProps } from '../../navigation/routes';

const EMPTY_VALUES: CustomMarkerValues = { brandName: '', code: '', name: '', hex: '' };

export function CustomMarkerEditorScreen({
  navigation,
  route,
}: ScreenProps<'CustomMarkerEditor'>): ReactElement {
  const { t } = useTranslation();
  const { markerId, initialValues } = route.params ?? {};
  const isSideBySide = useIsPhoneLandscape();
  const columnFlex = isSideBySide ? 1 : undefined;
  const { showUndo } = useSnackbar();
  const { createCustomMarker, updateCustomMarker } = useCustomMarkerActions();
  const storedMarker = useRecord('customMarkers', markerId);
  const form = useForm<CustomMarkerValues>({
    defaultValues: storedMarker ?? { ...EMPTY_VALUES, ...initialValues },
  });
  const { isDirty, isSubmitting } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function saveMarker(input: CustomMarkerValues): void {
    const values = parseCustomMarkerValues(input);
    if (!values) {
      throw new Error(`The field rules accepted invalid input ${JSON.stringify(input)}`);
    }
    const { code } = values;
    if (storedMarker) {
      showUndo(t('customMarkers.saved', { code }), updateCustomMarker(storedMarker.id, values));
    } else {
      showUndo(t('markers.added', { code }), createCustomMarker(values));
    }
  }

  const saveAndClose = form.handleSubmit(input => {
    saveMarker(input);
    disableDiscardGuard();
    navigation.goBack();
  });

  const saveAndStartNext = form.handleSubmit(input => {
    saveMarker(input);
    disableDiscardGuard();
    navigation.replace('CustomMarkerEditor', { initialValues: { brandName: input.brandName } });
  });

  /** Closes this editor and every other screen of its marker, such as the detail behind it. */
  function closeMarkerScreens(): void {
    disableDiscardGuard();
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ params }) => !(params && 'markerId' in params && params.markerId === markerId),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return (
    <StackScreen
      title={t(storedMarker ? 'customMarkers.editTitle' : 'customMarkers.newTitle')}
      actions={
        storedMarker && (
          <DeleteCustomMarkerButton customMarker={storedMarker} onDeleted={closeMarkerScreens} />
        )
      }
    >
      <ScrollContent flexDirection={isSideBySide ? 'row' : 'column'}>
        <Box flex={columnFlex}>
          <CustomMarkerPreview control={form.control} />
        </Box>
        <Box flex={columnFlex}>
          <CustomMarkerFields form={form} markerId={markerId} />
        </Box>
      </ScrollContent>
      <Footer>
        {!storedMarker && (
          <Button
            flex={1}
            variant="secondary"
            label={t('customMarkers.saveAndNext')}
            isDisabled={isSubmitting}
            onPress={saveAndStartNext}
          />
        )}
        <Button
          flex={2}
          label={t('common.save')}
          isDisabled={isSubmitting}
          onPress={saveAndClose}
        />
      </Footer>
    </StackScreen>
  );
}
