import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, MIN_TARGET_SIZE, useAppTheme, useThemeName } from '../../theme/theme';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a frame. Screens use SearchField, TextField or FormField. */
export function Input(props: InputProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TextInput
      keyboardAppearance={useThemeName()}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      disableFullscreenUI
      {...props}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
});
