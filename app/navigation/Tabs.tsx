import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '@/constants/routes';
import { CalendarScreen } from '../screens/CalendarScreen';
import { GoalsScreen } from '../screens/GoalsScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TabBar } from './TabBar';
import { TabLayer } from './TabLayer';
import { useAlertOpening } from './useAlertOpening';

const Tab = createBottomTabNavigator<TabRoutes>();

// Metro loads a module at its first use, so `getComponent` keeps unopened screens out of start-up.
export function Tabs() {
  useAlertOpening();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabLayer>{children}</TabLayer>}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tab.Screen name="Tasks" getComponent={() => TasksScreen} />
      <Tab.Screen name="Goals" getComponent={() => GoalsScreen} />
      <Tab.Screen name="Insights" getComponent={() => InsightsScreen} />
    </Tab.Navigator>
  );
}
