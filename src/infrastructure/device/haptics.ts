import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../../domain/ports/system';

export const haptics: Haptics = {
  triggerSelection: () => trigger('selection'),
  triggerImpact: () => trigger('impactLight'),
};
