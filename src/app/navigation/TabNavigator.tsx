import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { EncyclopediaScreen } from '@/screens/encyclopedia';
import { MyDataScreen } from '@/screens/my-data';
import { NavigateScreen } from '@/screens/navigate';
import { QuestionsScreen } from '@/screens/questions';
import { QuizHomeScreen } from '@/screens/quiz-home';
import type { TabRoutes } from '@/shared/navigation';
import { ProgressiveRenderer } from '@/shared/ui';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** At the first visit of a tab, lets the tab bar show the touch before the screen loads. */
function deferScreen({ children }: { children: ReactElement }) {
  return <ProgressiveRenderer>{children}</ProgressiveRenderer>;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName="Identify"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen
        name="Encyclopedia"
        getComponent={() => EncyclopediaScreen}
        layout={deferScreen}
      />
      <Tab.Screen name="Quiz" getComponent={() => QuizHomeScreen} layout={deferScreen} />
      <Tab.Screen name="Identify" component={QuestionsScreen} />
      <Tab.Screen name="Navigate" getComponent={() => NavigateScreen} layout={deferScreen} />
      <Tab.Screen name="MyData" getComponent={() => MyDataScreen} layout={deferScreen} />
    </Tab.Navigator>
  );
}
