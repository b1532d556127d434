import { createApp } from '@nodmark/mobile/src/createApp';
import { serverBilling } from '@nodmark/mobile/src/services/serverBilling';
import { registerRootComponent } from 'expo';
import { bannerPush, PushBanner } from './bannerPush';

const App = createApp({ push: bannerPush, billing: serverBilling });

registerRootComponent(() => (
    <>
        <App />
        <PushBanner />
    </>
));
