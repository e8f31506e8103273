import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabHeaderProps,
} from '@react-navigation/bottom-tabs';
import Container from 'lucide-react-native/icons/container';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Search from 'lucide-react-native/icons/search';

import {ConversationsScreen, selectUnreadConversationCount} from '@features/conversations';
import {HomeScreen} from '@features/home';
import {LoadsScreen} from '@features/loads';
import {SearchScreen} from '@features/search';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {createTabIcon} from './createTabIcon';
import {TabBar} from './TabBar';
import {TabScreenHeader} from './TabScreenHeader';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderHeader = (props: BottomTabHeaderProps) => <TabScreenHeader {...props} />;
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const unreadConversationCount = useAppSelector(selectUnreadConversationCount);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{header: renderHeader}}>
      <Tab.Screen name="Home" component={HomeScreen} options={{tabBarIcon: createTabIcon(House)}} />
      <Tab.Screen
        name="Conversations"
        component={ConversationsScreen}
        options={{tabBarIcon: createTabIcon(MessagesSquare), tabBarBadge: unreadConversationCount}}
      />
      <Tab.Screen
        name="Loads"
        component={LoadsScreen}
        options={{tabBarIcon: createTabIcon(Container)}}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={{tabBarIcon: createTabIcon(Search), headerShown: false}}
      />
    </Tab.Navigator>
  );
}
