import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/common/LoadingState';
import { StackScreen } from '../../components/common/StackScreen';
import { ImportFailureState } from '../../components/importExport/ImportFailureState';
import { ImportFooter } from '../../components/importExport/ImportFooter';
import { ImportPreviewList } from '../../components/importExport/ImportPreviewList';
import { useParsedCollection } from '../../components/importExport/useParsedCollection';
import type { ScreenProps } from '../../navigation/routes';

export function ImportPreviewScreen({
  navigation,
  route,
}: ScreenProps<'ImportPreview'>): ReactElement {
  const { t } = useTranslation();
  const { parsedCollection, isParsing, options, setOptions } = useParsedCollection(
    route.params.text,
  );
  const failure = parsedCollection?.failure;
  return (
    <StackScreen title={t('importExport.preview.title')}>
      {!parsedCollection && <LoadingState message={t('importExport.reading')} />}
      {failure && <ImportFailureState failure={failure} onRetry={navigation.goBack} />}
      {parsedCollection && !failure && (
        <>
          <ImportPreviewList
            collectionImport={parsedCollection}
            options={options}
            onChangeOptions={setOptions}
          />
          <ImportFooter
            collectionImport={parsedCollection}
            isParsing={isParsing}
            onImported={navigation.goBack}
          />
        </>
      )}
    </StackScreen>
  );
}
