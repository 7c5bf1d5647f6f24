import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { registerBackgroundPush } from './src/store/services/push';

registerBackgroundPush();
registerRootComponent(App);
