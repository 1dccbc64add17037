import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { HorseProfileScreen } from '@/app/horses/horse-profile-screen';
import { NewHorseScreen } from '@/app/horses/new-horse-screen';
import { ExerciseDetailScreen } from '@/app/library/exercise-detail-screen';
import { LogEntryScreen } from '@/app/logs/log-entry-screen';
import { NewLogScreen } from '@/app/logs/new-log-screen';
import { DisclaimerScreen } from '@/app/onboarding/disclaimer-screen';
import { AddToPlanScreen } from '@/app/plan/add-to-plan-screen';
import { PlanDayScreen } from '@/app/plan/plan-day-screen';
import { ScheduleProgramScreen } from '@/app/program/schedule-program-screen';
import { ProgressScreen } from '@/app/progress/progress-screen';
import { PaywallScreen } from '@/app/purchase/paywall-screen';
import { RemindersScreen } from '@/app/reminders/reminders-screen';
import { SessionScreen } from '@/app/session/session-screen';
import { RestoreScreen } from '@/app/settings/restore-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { useOwnership } from '@/hooks/use-ownership';
import { useSetting } from '@/hooks/use-setting';
import { useColors } from '@/hooks/use-theme';
import type { StackRoutes } from '@/lib/navigation/routes';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// With Metro's inline requires, `getComponent` evaluates a screen's module when it first opens.

const DISCLAIMER_SCREENS = <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />;

const ONBOARDING_SCREENS = (
  <Stack.Group navigationKey="onboarding">
    <Stack.Screen name="FirstHorse" getComponent={() => NewHorseScreen} />
    <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
  </Stack.Group>
);

const MAIN_SCREENS = (
  <Stack.Group navigationKey="main">
    <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
    <Stack.Screen name="NewHorse" getComponent={() => NewHorseScreen} />
    <Stack.Screen name="HorseProfile" getComponent={() => HorseProfileScreen} />
    <Stack.Screen name="Session" getComponent={() => SessionScreen} />
    <Stack.Screen name="NewLog" getComponent={() => NewLogScreen} />
    <Stack.Screen name="LogEntry" getComponent={() => LogEntryScreen} />
    <Stack.Screen name="ExerciseDetail" getComponent={() => ExerciseDetailScreen} />
    <Stack.Screen name="PlanDay" getComponent={() => PlanDayScreen} />
    <Stack.Screen name="AddToPlan" getComponent={() => AddToPlanScreen} />
    <Stack.Screen name="ScheduleProgram" getComponent={() => ScheduleProgramScreen} />
    <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
    <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
    <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
  </Stack.Group>
);

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const [disclaimerAcceptedAt] = useSetting('disclaimerAcceptedAt');
  const hasHorse = useOwnership().horses.length > 0;
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  const appScreens = hasHorse ? MAIN_SCREENS : ONBOARDING_SCREENS;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {disclaimerAcceptedAt === null ? DISCLAIMER_SCREENS : appScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
