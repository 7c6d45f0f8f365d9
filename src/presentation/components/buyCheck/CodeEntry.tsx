import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { Box } from '../common/Box';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';
import { CodeCheck } from './CodeCheck';
import { SwatchPairIllustration } from './SwatchPairIllustration';

interface CodeEntryProps {
  onScan: (source: PhotoSource) => void;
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
            <PhotoSourceButtons onSelect={onScan} />
          </EmptyState>
        </ScrollContent>
      )}
    </>
  );
}
