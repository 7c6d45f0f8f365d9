import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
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
  const fieldRef = useRef<TextInput>(null);

  function startNextCheck(): void {
    setQuery('');
    fieldRef.current?.focus();
  }
  return (
    <>
      <Box paddingHorizontal="l" paddingBottom="s">
        <SearchField
          ref={fieldRef}
          placeholder={t('buyCheck.placeholder')}
          query={query}
          onChangeQuery={setQuery}
        />
      </Box>
      {query.trim() ? (
        <CodeCheck query={query} onScan={onScan} onCheckAnother={startNextCheck} />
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
