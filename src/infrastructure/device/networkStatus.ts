import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../../domain/ports/networkStatus';

// By default NetInfo polls a Google URL on iOS. Each configure call starts from the defaults, so
// this must stay the only module that imports NetInfo.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus: NetworkStatus = {
  // Without the probe, isInternetReachable is always false on iOS.
  isOffline: async () => (await NetInfo.refresh()).isConnected === false,
};
