import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/useCollection';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';

interface SourceBrandFieldProps {
  /** Empty for no brand. */
  brandId: string;
  onChange: (brandId: string) => void;
}

export function SourceBrandField({ brandId, onChange }: SourceBrandFieldProps): ReactElement {
  const { t } = useTranslation();
  const { brands, brandsById } = useCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const noBrandLabel = t('recipes.editor.noBrand');
  return (
    <Card>
      <ListRow
        icon={Tag}
        title={t('recipes.sourceBrand')}
        subtitle={brandsById.get(brandId)?.name ?? noBrandLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('recipes.sourceBrand')}
          options={[
            { value: '', label: noBrandLabel },
            ...brands.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValue={brandId}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
