import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '../features/home';
import { ProgressScreen } from '../features/progress';
import type { TabRoutes } from '../types/routes';
import { IdlePreloader } from './IdlePreloader';
import { TabBar } from './TabBar';
import { JournalStack, LearnStack, PracticeStack } from './tabStacks';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <TabBar {...props} />
      <IdlePreloader onPreloadTab={props.navigation.preload} />
    </>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="HomeTab" getComponent={() => HomeScreen} />
      <Tab.Screen name="LearnTab" getComponent={() => LearnStack} />
      <Tab.Screen name="PracticeTab" getComponent={() => PracticeStack} />
      <Tab.Screen name="JournalTab" getComponent={() => JournalStack} />
      <Tab.Screen name="ProgressTab" getComponent={() => ProgressScreen} />
    </Tab.Navigator>
  );
}
