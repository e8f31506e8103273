import '../src/core/native/configureExpoEnvironment';

import {AppRegistry, DevSettings, NativeModules} from 'react-native';

import {name as appName, version as appVersion} from '../app.json';
import {App} from '../src/App';
import {createNativeServices} from '../src/core/native/createNativeServices';
import {FakePushService} from './fakes/FakePushService';

const ANDROID_EMULATOR_HOST = '10.0.2.2';

// The API runs on the machine that served this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
// The socket's origin check and the SSO cookie need the server's own host name, so the emulator
// uses localhost, through `adb reverse`.
const serverUrl = `http://${metroHost === ANDROID_EMULATOR_HOST ? 'localhost' : metroHost}:8000`;

function createPushService(source) {
  const pushService = new FakePushService(source);
  DevSettings.addMenuItem('Send test alert', () => pushService.emitTestAlert());
  return pushService;
}

const services = {...createNativeServices({serverUrl, appVersion}), createPushService};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
