import { createText, type TextProps as RestyleTextProps } from '@shopify/restyle';
import type { TextProps as NativeTextProps } from 'react-native';
import type { Theme } from '../../theme/theme';

export type TextProps = RestyleTextProps<Theme> & NativeTextProps;

/** A Text that takes theme tokens as props. */
export const Text = createText<Theme>();
