import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import {ListRow} from '@shared/components/ListRow';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import {useOptionMenu} from '@shared/hooks/useOptionMenu';

import {colorSchemeSelected, selectColorScheme} from '../state/settingsSlice';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

const COLOR_SCHEME_OPTIONS = {
  system: {label: 'System', description: 'Follows your phone’s setting', icon: Smartphone},
  light: {label: 'Light', icon: Sun},
  dark: {label: 'Dark', icon: Moon},
};

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const showMenu = useOptionMenu();
  const selectedScheme = useAppSelector(selectColorScheme);

  function showOptions() {
    showMenu({
      title: 'Appearance',
      options: COLOR_SCHEMES.map(scheme => ({
        ...COLOR_SCHEME_OPTIONS[scheme],
        isSelected: scheme === selectedScheme,
        onPress: () => dispatch(colorSchemeSelected(scheme)),
      })),
    });
  }

  return (
    <ListRow
      title="Appearance"
      titleVariant="body"
      value={COLOR_SCHEME_OPTIONS[selectedScheme].label}
      hasChevron
      onPress={showOptions}
    />
  );
}
