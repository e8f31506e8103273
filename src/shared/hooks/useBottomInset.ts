import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the screen's bottom safe area, which is 0 above the tab bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return hasTabBar ? 0 : insets.bottom;
}
