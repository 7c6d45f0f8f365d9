import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { CodeCheck } from './CodeCheck';
import { SwatchPairIllustration } from './SwatchPairIllustration';

interface CodeEntryProps {
  onScan: () => void;
}

/** The code field, above an introduction or the result for its text. */
export function CodeEntry({ onScan }: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <Box paddingHorizontal="l" paddingBottom="s">
        <SearchField
          placeholder={t('buyCheck.placeholder')}
          query={query}
          onChangeQuery={setQuery}
        />
      </Box>
      {query.trim() ? (
        <CodeCheck query={query} onScan={onScan} onCheckAnother={() => setQuery('')} />
      ) : (
        <ScrollContent>
          <EmptyState
            title={t('buyCheck.intro.title')}
            message={t('buyCheck.intro.message')}
            illustration={<SwatchPairIllustration />}
          >
            <Button icon={ScanLine} label={t('buyCheck.scan')} onPress={onScan} />
          </EmptyState>
        </ScrollContent>
      )}
    </>
  );
}
