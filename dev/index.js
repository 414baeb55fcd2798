import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import App from '../App';
import { initializeBackend } from '../backend/firebaseApp';
import getRunnerOrigin from './app/getRunnerOrigin';
import NotificationBanners from './app/NotificationBanners';
import TestLogins from './app/TestLogins';
import createLocalNotifier from './notifier/createLocalNotifier';
import { getFunctionsUrl, getPorts, PROJECT_ID } from './projectSettings';

const linkOrigin = getRunnerOrigin();
const { hostname, port } = new URL(linkOrigin);
const ports = getPorts(Number(port));
const inboxUrl = `http://${hostname}:${ports.inbox}`;

initializeBackend({
    config: { projectId: PROJECT_ID, apiKey: 'emulator' },
    functionsUrl: getFunctionsUrl(hostname, ports),
    firestoreSettings: { host: `${hostname}:${ports.firestore}`, ssl: false },
    configureAuth: (auth) =>
        connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true }),
});

const services = {
    linkOrigin,
    notifier: createLocalNotifier(inboxUrl),
    SignInAccessory: TestLogins,
};

registerRootComponent(() => (
    <App services={services}>
        <NotificationBanners inboxUrl={inboxUrl} />
    </App>
));
