import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/screens/about';
import { AllCriteriaScreen } from '@/screens/all-criteria';
import { BatterySaverScreen } from '@/screens/battery-saver';
import { CompareScreen } from '@/screens/compare';
import { FeelingUnwellScreen } from '@/screens/feeling-unwell';
import { ForestGuideScreen } from '@/screens/forest-guide';
import { HelpScreen } from '@/screens/help';
import { LostScreen } from '@/screens/lost';
import { MapsScreen } from '@/screens/maps';
import { NoteEditorScreen } from '@/screens/note-editor';
import { PhotoViewerScreen } from '@/screens/photo-viewer';
import { PlaceScreen } from '@/screens/place';
import { PlacesScreen } from '@/screens/places';
import { QuizRoundScreen } from '@/screens/quiz-round';
import { ResultsScreen } from '@/screens/results';
import { SavedIdentificationScreen } from '@/screens/saved-identification';
import { SpeciesSheetScreen } from '@/screens/species-sheet';
import { UserPhotoScreen } from '@/screens/user-photo';
import { WalkScreen } from '@/screens/walk';
import { SettingsScreen } from '@/screens/settings';
import type { RootRoutes } from '@/shared/navigation';
import { MOTION_DURATION_MS } from '@/shared/theme';

import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

// The default spring takes half a second, during which controls move under the finger.
const TRANSITION = {
  animation: 'timing',
  config: { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }
} as const;

// With Metro's inline requires, `getComponent` defers each screen's module to its first visit.
export function RootNavigator() {
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'slide_from_right',
    transitionSpec: { open: TRANSITION, close: TRANSITION },
    // By default, reduced motion also disables swipe-back, and its 50 dp edge overlaps carousels.
    gestureEnabled: Platform.OS === 'ios',
    gestureResponseDistance: 24,
    cardStyle: { flex: 1 }
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Help" getComponent={() => HelpScreen} />
      <Stack.Screen name="AllCriteria" getComponent={() => AllCriteriaScreen} />
      <Stack.Screen name="Results" getComponent={() => ResultsScreen} />
      <Stack.Screen name="SpeciesSheet" getComponent={() => SpeciesSheetScreen} />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={{ animation: isMotionReduced ? 'none' : 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="SavedIdentification" getComponent={() => SavedIdentificationScreen} />
      <Stack.Screen name="UserPhoto" getComponent={() => UserPhotoScreen} />
      <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
      <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
      <Stack.Screen name="QuizRound" getComponent={() => QuizRoundScreen} />
      <Stack.Screen name="Places" getComponent={() => PlacesScreen} />
      <Stack.Screen name="Place" getComponent={() => PlaceScreen} />
      <Stack.Screen name="Walk" getComponent={() => WalkScreen} />
      <Stack.Screen name="Lost" getComponent={() => LostScreen} />
      <Stack.Screen name="BatterySaver" getComponent={() => BatterySaverScreen} />
      <Stack.Screen name="Maps" getComponent={() => MapsScreen} />
      <Stack.Screen name="ForestGuide" getComponent={() => ForestGuideScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="FeelingUnwell" getComponent={() => FeelingUnwellScreen} />
    </Stack.Navigator>
  );
}
