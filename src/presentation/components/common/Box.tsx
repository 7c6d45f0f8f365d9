import { type BoxProps as RestyleBoxProps, createBox } from '@shopify/restyle';
import type { ViewProps } from 'react-native';
import type { Theme } from '../../theme/theme';

export type BoxProps = RestyleBoxProps<Theme> & ViewProps;

/** A View that takes theme tokens as props. */
export const Box = createBox<Theme>();
