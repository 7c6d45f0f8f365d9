import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from './Box';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Pick<InputProps, 'ref'> {
  /** Also the name that screen readers announce. */
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  ref,
  placeholder,
  query,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      paddingLeft="m"
      borderRadius="swatch"
      backgroundColor="surfaceRaised"
    >
      <Icon icon={Search} size={18} color="textMuted" />
      <Input
        ref={ref}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {query !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </Box>
  );
}
