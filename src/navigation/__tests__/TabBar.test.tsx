import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';

import {TabBar} from '../TabBar';

const Tabs = createBottomTabNavigator();
const EmptyScreen = () => null;
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderTabs() {
  render(
    <NavigationContainer>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tabs.Screen name="Home" component={EmptyScreen} />
        <Tabs.Screen name="Conversations" component={EmptyScreen} options={{tabBarBadge: 5}} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  fireEvent(screen.getByRole('tab', {name: 'Home'}), 'layout', {
    nativeEvent: {layout: {width: 320}},
  });
}

test('selects the pressed tab', () => {
  renderTabs();

  fireEvent.press(screen.getByRole('tab', {name: /Conversations/}));

  expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(/Conversations/);
});

test('includes the badge in the accessible name of a tab', () => {
  renderTabs();

  expect(screen.getByRole('tab', {name: 'Conversations, 5 unread'})).toBeOnTheScreen();
});
