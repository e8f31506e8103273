import {AppRegistry, InteractionManager} from 'react-native';
import {enableScreens} from 'react-native-screens';

import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createPreviewServices} from './createPreviewServices';
import {emulateFontScale} from './emulateFontScale';
import {labelSheetDialogs} from './labelSheetDialogs';

// Hides inactive tabs as on a phone; otherwise their controls stay focusable.
enableScreens();
labelSheetDialogs();

// Without a deadline, FlatList renders more rows only in an idle callback, which can starve.
InteractionManager.setDeadline(50);

const fontScale = window.sessionStorage.getItem('fontScale');
if (fontScale) {
  emulateFontScale(Number(fontScale));
}

const services = createPreviewServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
