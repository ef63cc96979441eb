import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '../features/home';
import { ProgressScreen } from '../features/progress';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';
import { JournalStack, LearnStack, PracticeStack } from './tabStacks';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="HomeTab" getComponent={() => HomeScreen} />
      <Tab.Screen name="LearnTab" getComponent={() => LearnStack} />
      <Tab.Screen name="PracticeTab" getComponent={() => PracticeStack} />
      <Tab.Screen name="JournalTab" getComponent={() => JournalStack} />
      <Tab.Screen name="ProgressTab" getComponent={() => ProgressScreen} />
    </Tab.Navigator>
  );
}
