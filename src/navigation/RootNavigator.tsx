import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CategoriesScreen } from '@/screens/CategoriesScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PlanReviewScreen } from '@/screens/PlanReviewScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { TagsScreen } from '@/screens/TagsScreen';
import { TaskDetailScreen } from '@/screens/TaskDetailScreen';
import { TaskEditorScreen } from '@/screens/TaskEditorScreen';
import { VoiceScreen } from '@/screens/VoiceScreen';
import { WorkloadReportScreen } from '@/screens/WorkloadReportScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is a native modal: on iOS one would cover the root's sheets, dialogs and toasts. */
export function RootNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  const risingOptions: NativeStackNavigationOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    gestureEnabled: false,
  };

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // From the edge only, so that swiping back leaves rows and charts their own swipes.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="PlanReview" component={PlanReviewScreen} />
      <Stack.Screen name="WorkloadReport" component={WorkloadReportScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Group screenOptions={risingOptions}>
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="Voice" component={VoiceScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
