import {Appearance} from 'react-native';

import type {AppearanceService} from '../device/AppearanceService';

export const appearance: AppearanceService = {
  setColorScheme(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};
