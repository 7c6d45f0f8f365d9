import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { IDEAS_PATH, SETUP_PATH, URL_PREFIX } from '../../domain/ideas/deepLinks';
import type { StackRoutes } from './routes';

export type AppLinking = LinkingOptions<StackRoutes>;

/** Opens the widget's links above the tabs. Call it once per mount of App. */
export function createLinking(): AppLinking {
  let isInitialUrlConsumed = false;
  return {
    prefixes: [URL_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: { IdeaDetail: `${IDEAS_PATH}/:ideaId`, Brands: SETUP_PATH },
    },
    // The navigator remounts after a restore or a crash, and must not reopen the launch link then.
    getInitialURL() {
      if (isInitialUrlConsumed) {
        return null;
      }
      isInitialUrlConsumed = true;
      return Linking.getInitialURL();
    },
  };
}
