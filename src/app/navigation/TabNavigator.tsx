import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { EncyclopediaScreen } from '@/screens/encyclopedia';
import { MyDataScreen } from '@/screens/my-data';
import { NavigateScreen } from '@/screens/navigate';
import { QuestionsScreen } from '@/screens/questions';
import { QuizHomeScreen } from '@/screens/quiz-home';
import type { TabRoutes } from '@/shared/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName="Identify"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {/* Order: Encyclopedia, Quiz, Identify, Navigate, MyData. */}
      <Tab.Screen name="Encyclopedia" getComponent={() => EncyclopediaScreen} />
      <Tab.Screen name="Quiz" getComponent={() => QuizHomeScreen} />
      <Tab.Screen name="Identify" component={QuestionsScreen} />
      <Tab.Screen name="Navigate" getComponent={() => NavigateScreen} />
      <Tab.Screen name="MyData" getComponent={() => MyDataScreen} />
    </Tab.Navigator>
  );
}
