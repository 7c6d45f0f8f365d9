import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Brand } from '../../../domain/entities/catalog';
import { OptionChip } from '../common/OptionChip';

export interface BrandChipProps {
  brand: Brand;
  brands: readonly Brand[];
  onSelectBrand: (brandId: string) => void;
}

export function BrandChip({ brand, brands, onSelectBrand }: BrandChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionChip
      label={brand.name}
      isSelected
      title={t('markers.brand')}
      options={brands.map(option => ({ value: option.id, label: option.name }))}
      selectedValue={brand.id}
      onSelect={onSelectBrand}
    />
  );
}
