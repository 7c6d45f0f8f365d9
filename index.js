import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import { deviceServices } from './src/infrastructure/device/deviceServices';
import { registerWidgetTask } from './src/infrastructure/widget/androidWidget';
import { createLinking } from './src/presentation/navigation/linking';

function PhoneApp() {
  const [linking] = useState(createLinking);
  return <App services={deviceServices} linking={linking} />;
}

// App hides the launch screen once the stored data has loaded.
preventAutoHideAsync();
registerRootComponent(PhoneApp);

if (Platform.OS === 'android') {
  registerWidgetTask(deviceServices);
}
