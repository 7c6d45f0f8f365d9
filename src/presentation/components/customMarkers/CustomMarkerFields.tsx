import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  findMarkersByBrandAndCode,
  isValidBrandName,
  isValidCode,
  parseHexInput,
} from '../../../domain/collection/customMarkers';
import {
  CUSTOM_MARKER_LENGTH_LIMITS,
  type CustomMarkerValues,
} from '../../../domain/entities/customMarker';
import { isCustomMarker } from '../../../domain/entities/marker';
import { useCatalog } from '../../hooks/useCollection';
import { Box } from '../common/Box';
import { FormField } from '../common/FormField';
import { PhotoColorButton } from './PhotoColorButton';

interface CustomMarkerFieldsProps {
  form: UseFormReturn<CustomMarkerValues>;
  /** The marker being edited, which is no duplicate of itself. */
  markerId?: string;
}

export function CustomMarkerFields({ form, markerId }: CustomMarkerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { control, setValue } = form;

  function validateCode(code: string, { brandName }: CustomMarkerValues): string | true {
    if (!isValidCode(code)) {
      return t('customMarkers.errors.missingCode');
    }
    const duplicate = findMarkersByBrandAndCode(catalog, { brandName, code }).find(
      marker => marker.id !== markerId,
    );
    if (!duplicate) {
      return true;
    }
    const errorKey = isCustomMarker(duplicate) ? 'duplicateCustom' : 'duplicateBundled';
    return t(`customMarkers.errors.${errorKey}`, {
      brand: duplicate.brandName,
      code: duplicate.code,
    });
  }

  return (
    <Box gap="m">
      <FormField
        control={control}
        name="brandName"
        rules={{
          deps: 'code',
          validate: brandName =>
            isValidBrandName(brandName) || t('customMarkers.errors.missingBrand'),
        }}
        label={t('markers.brand')}
        hint={t('customMarkers.brandHint')}
        lengthLimit={CUSTOM_MARKER_LENGTH_LIMITS.brandName}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="code"
        rules={{ validate: validateCode }}
        label={t('customMarkers.code')}
        hint={t('customMarkers.codeHint')}
        lengthLimit={CUSTOM_MARKER_LENGTH_LIMITS.code}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="name"
        label={t('customMarkers.name')}
        hint={t('customMarkers.nameHint')}
        lengthLimit={CUSTOM_MARKER_LENGTH_LIMITS.name}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="hex"
        rules={{
          validate: hex => parseHexInput(hex) !== undefined || t('customMarkers.errors.invalidHex'),
        }}
        label={t('customMarkers.hex')}
        hint={t('customMarkers.hexHint')}
        placeholder="#3A7BD5"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PhotoColorButton
        onSelect={hex => setValue('hex', hex, { shouldDirty: true, shouldValidate: true })}
      />
    </Box>
  );
}
