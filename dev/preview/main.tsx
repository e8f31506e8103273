import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';

import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createPreviewServices} from './createPreviewServices';
import {labelSheetDialogs} from './labelSheetDialogs';

// Hides inactive tabs as on a phone; otherwise their controls stay focusable.
enableScreens();
labelSheetDialogs();

const services = createPreviewServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
