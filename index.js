import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { deviceServices } from './src/infrastructure/device/deviceServices';

function PhoneApp() {
  return <App services={deviceServices} />;
}

// App hides the launch screen once the stored data has loaded.
preventAutoHideAsync();
registerRootComponent(PhoneApp);
