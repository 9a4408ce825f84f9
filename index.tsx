import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import * as assets from './generated/assets';
import { createNativeServices } from './src/native/create-native-services';
import { App } from './src/root/app';

void preventAutoHideAsync();

const services = createNativeServices(assets);

registerRootComponent(() => <App services={services} />);
