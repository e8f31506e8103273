import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';

export function createTabIcon(Icon: LucideIcon): BottomTabNavigationOptions['tabBarIcon'] {
  return ({color, size}) => <Icon color={color} size={size} />;
}
