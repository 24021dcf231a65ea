import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { clearScratch } from './src/platform/scratch';

clearScratch();
registerRootComponent(App);
