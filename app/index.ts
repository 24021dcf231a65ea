import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/platform/crashReports';
import { keepForOffline } from './src/platform/offline';
import { clearScratch } from './src/platform/scratch';

startCrashReports();
clearScratch();
keepForOffline();
registerRootComponent(App);
