import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../common/Box';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';
import { BrandList } from './BrandList';
import { SetupLayout } from './SetupLayout';

interface BrandBrowserProps {
  title?: string;
  doneButton: ReactNode;
}

/** The searchable brand list, in onboarding and when adding markers later. */
export function BrandBrowser({ title, doneButton }: BrandBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const controls = (
    <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="s" gap="m">
      {title ? (
        <Text role="heading" variant="title">
          {title}
        </Text>
      ) : null}
      <SearchField placeholder={t('setup.searchBrands')} query={query} onChangeQuery={setQuery} />
    </Box>
  );
  return (
    <SetupLayout controls={controls} doneButton={doneButton}>
      <BrandList query={query} onClearQuery={() => setQuery('')} />
    </SetupLayout>
  );
}
