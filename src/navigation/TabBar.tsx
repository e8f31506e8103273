import type {BottomTabBarProps, BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {Pressable, useWindowDimensions, View, type LayoutChangeEvent} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {CountBadge} from '@shared/components/CountBadge';
import {OPACITY, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

import {ActiveTabIndicator} from './ActiveTabIndicator';

const ICON_SIZE = 22;

/** Keeps the labels above the wave's flared base on a phone with no bottom safe area. */
const MIN_BOTTOM_PADDING = 22;

/** The largest ratio of font size to tab width at which the longest label fits in the wave. */
const MAX_LABEL_SIZE_RATIO = 0.125;
const LABEL_FONT_SIZE = 11;

export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const [barWidth, setBarWidth] = useState(0);
  const tabWidth = barWidth / state.routes.length;
  const labelFontSize =
    tabWidth > 0
      ? Math.min(LABEL_FONT_SIZE * fontScale, tabWidth * MAX_LABEL_SIZE_RATIO)
      : LABEL_FONT_SIZE;

  function handleLayout(event: LayoutChangeEvent) {
    // A bar that is hidden under a stack screen can report a width of 0.
    const {width} = event.nativeEvent.layout;
    if (width > 0) {
      setBarWidth(width);
    }
  }

  function selectTab(index: number) {
    const route = state.routes[index];
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={styles.bar} onLayout={handleLayout}>
      {tabWidth > 0 && <ActiveTabIndicator activeIndex={state.index} tabWidth={tabWidth} />}
      {state.routes.map((route, index) => {
        const {title = route.name, tabBarIcon, tabBarBadge} = descriptors[route.key].options;
        return (
          <TabButton
            key={route.key}
            title={title}
            tabBarIcon={tabBarIcon}
            badgeCount={Number(tabBarBadge ?? 0)}
            isActive={index === state.index}
            labelFontSize={labelFontSize}
            bottomPadding={Math.max(insets.bottom, MIN_BOTTOM_PADDING)}
            onPress={() => selectTab(index)}
          />
        );
      })}
    </View>
  );
}

interface TabButtonProps extends Pick<BottomTabNavigationOptions, 'tabBarIcon'> {
  title: string;
  badgeCount: number;
  isActive: boolean;
  labelFontSize: number;
  bottomPadding: number;
  onPress: () => void;
}

function TabButton({
  title,
  tabBarIcon,
  badgeCount,
  isActive,
  labelFontSize,
  bottomPadding,
  onPress,
}: TabButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isActive ? colors.onPrimary : colors.secondaryText;

  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? `${title}, ${badgeCount} unread` : title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={({pressed}) => [
        styles.tab,
        {paddingBottom: bottomPadding},
        pressed && styles.pressed,
      ]}>
      <View aria-hidden>{tabBarIcon?.({focused: isActive, color, size: ICON_SIZE})}</View>
      <AppText
        numberOfLines={1}
        allowFontScaling={false}
        variant="pill"
        style={{color, fontSize: labelFontSize}}>
        {title}
      </AppText>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badgeCount} variant="danger" />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.md},
  pressed: {opacity: OPACITY.pressed},
  badge: {position: 'absolute', top: SPACING.xs, left: '50%', marginLeft: 6},
}));
