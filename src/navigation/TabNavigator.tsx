import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabHeaderProps,
} from '@react-navigation/bottom-tabs';

import {TabBar} from './TabBar';
import {TabScreenHeader} from './TabScreenHeader';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderHeader = (props: BottomTabHeaderProps) => <TabScreenHeader {...props} />;
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{header: renderHeader}}>
      {null}
    </Tab.Navigator>
  );
}
