import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { LibraryScreen } from '@/app/library/library-screen';
import { LogbookScreen } from '@/app/logs/logbook-screen';
import { PlanScreen } from '@/app/plan/plan-screen';
import { ProgramsScreen } from '@/app/program/programs-screen';
import { TodayScreen } from '@/app/today/today-screen';
import { TabBar } from '@/components/navigation/tab-bar';
import { useReminderTaps } from '@/hooks/reminders/use-reminder-taps';
import { useTimeZoneReload } from '@/hooks/use-time-zone-reload';
import type { TabRoutes } from '@/lib/navigation/routes';

import { Preloader } from './preloader';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  useReminderTaps();
  useTimeZoneReload();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Today" getComponent={() => TodayScreen} />
        <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
        <Tab.Screen name="Plan" getComponent={() => PlanScreen} />
        <Tab.Screen name="Programs" getComponent={() => ProgramsScreen} />
        <Tab.Screen name="Logbook" getComponent={() => LogbookScreen} />
      </Tab.Navigator>
      <Preloader />
    </>
  );
}
