import {Appearance} from 'react-native';

import {appearance} from '../appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('maps the preference %s to the native scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
