import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Input } from '../common/Input';
import { Touchable } from '../common/Touchable';
import { HighlightedRecipe } from './HighlightedRecipe';
import type { RecipeSource } from './useRecipeSource';

interface RecipeTextCardProps {
  source: RecipeSource;
}

/** The text field of the translator. While it is not being edited, it highlights the codes. */
export function RecipeTextCard({ source }: RecipeTextCardProps): ReactElement {
  const { t } = useTranslation();
  const { showUndo } = useSnackbar();
  const [isEditing, setIsEditing] = useState(false);
  const { text, editText, parsedRecipe } = source;
  const hasText = text !== '';

  function clearText(): void {
    showUndo(t('translator.input.cleared'), {
      undoChange: source.clearRecipe(),
      releasePhotos: () => {},
    });
  }

  return (
    <Card isSelected={isEditing} flexDirection="row">
      {hasText && !isEditing && parsedRecipe.ranges.length > 0 ? (
        <Touchable
          aria-label={t('translator.input.edit')}
          onPress={() => setIsEditing(true)}
          flex={1}
          padding="m"
          paddingRight="none"
        >
          <HighlightedRecipe parsedRecipe={parsedRecipe} />
        </Touchable>
      ) : (
        <Input
          aria-label={t('translator.input.label')}
          placeholder={t('translator.input.placeholder')}
          value={text}
          onChangeText={editText}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          autoFocus={isEditing}
          autoCorrect={false}
          spellCheck={false}
          multiline
        />
      )}
      {hasText && (
        <Box justifyContent="space-between">
          <IconButton
            icon={X}
            size={18}
            color="textMuted"
            label={t('translator.input.clear')}
            onPress={clearText}
          />
          {isEditing && (
            <IconButton
              icon={Check}
              color="accentText"
              label={t('common.done')}
              onPress={Keyboard.dismiss}
            />
          )}
        </Box>
      )}
    </Card>
  );
}
