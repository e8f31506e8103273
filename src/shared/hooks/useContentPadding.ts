import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../constants/theme';

/**
 * Returns the padding of a screen's scrolling content. It includes the bottom safe area unless
 * the tab bar or a footer already covers it.
 */
export function useContentPadding({hasFooter = false} = {}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg + (hasFooter || hasTabBar ? 0 : insets.bottom),
  };
}
