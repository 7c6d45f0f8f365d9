import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { Text } from '../common/Text';

interface ChoiceRowProps {
  title: string;
  subtitle: string;
  /** Brands or series. */
  choices: readonly { id: string; name: string }[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

/** A row that shows the selected choice and opens a sheet with the others. */
export function ChoiceRow({
  title,
  subtitle,
  choices,
  selectedId,
  onSelect,
}: ChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedName = choices.find(({ id }) => id === selectedId)?.name;
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={selectedName}
        trailing={
          selectedName ? undefined : (
            <Text variant="bodyStrong" color="accentText">
              {t('importExport.choices.choose')}
            </Text>
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={choices.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={selectedId}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
