import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepForOffline } from './src/platform/offline';
import { clearScratch } from './src/platform/scratch';

clearScratch();
keepForOffline();
registerRootComponent(App);
