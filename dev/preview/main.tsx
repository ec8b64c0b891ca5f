import {createRoot} from 'react-dom/client';
import {Dimensions} from 'react-native';
import {App} from '../../App';
import {startPush} from '../../src/services/push/push';
import {createPreviewPlatform} from './createPreviewPlatform';

const platform = createPreviewPlatform();
// Lets the console and the end-to-end tests control the fakes: `platform.billing.outcome = 'refuse'`.
// The screenshots emulate large text through `Dimensions`.
Object.assign(window, {platform, Dimensions});

const environment = {platform, apiBaseUrl: import.meta.env.PITCHKEY_SERVER_URL};
startPush(environment);

createRoot(document.getElementById('root')!).render(<App {...environment} />);
