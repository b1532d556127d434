import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { devicePush } from './src/services/devicePush';
import { serverBilling } from './src/services/serverBilling';

registerRootComponent(createApp({ push: devicePush, billing: serverBilling }));
