import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppState } from '@/contexts/appStore';
import { useTheme } from '@/contexts/ThemeContext';
import { useReminderScheduling } from '@/hooks/useReminderScheduling';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import type { RootStackParams } from '@/types/navigation';

import { ExerciseHistoryScreen } from './screens/history/ExerciseHistoryScreen';
import { HistoryScreen } from './screens/history/HistoryScreen';
import { HomeScreen } from './screens/home/HomeScreen';
import { DisclaimerScreen } from './screens/onboarding/DisclaimerScreen';
import { AddPersonScreen } from './screens/persons/AddPersonScreen';
import { CreateFirstPersonScreen } from './screens/persons/CreateFirstPersonScreen';
import { EditPersonScreen } from './screens/persons/EditPersonScreen';
import { PersonSwitcherScreen } from './screens/persons/PersonSwitcherScreen';
import { ReportScreen } from './screens/report/ReportScreen';
import { ResultsScreen } from './screens/results/ResultsScreen';
import { RiskProfileScreen } from './screens/risk/RiskProfileScreen';
import { RiskProfileFormScreen } from './screens/risk/RiskProfileFormScreen';
import { PackagePickerScreen } from './screens/runner/PackagePickerScreen';
import { TestRunnerScreen } from './screens/runner/TestRunnerScreen';
import { ScreeningScreen } from './screens/screening/ScreeningScreen';
import { ScreeningResultScreen } from './screens/screening/ScreeningResultScreen';
import { AboutScreen } from './screens/settings/AboutScreen';
import { RemindersScreen } from './screens/settings/RemindersScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const hasAcceptedDisclaimer = useAppState((state) => state.settings.disclaimerAcceptedAt !== null);
  const hasPerson = useAppState((state) => state.persons.length > 0);
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useReminderScheduling();
  useReminderTaps(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      {/* iOS 26 would otherwise go back on any drag to the right, including one on a chart or a slider. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {!hasAcceptedDisclaimer && <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />}
        {hasAcceptedDisclaimer && !hasPerson && (
          <Stack.Screen name="CreateFirstPerson" component={CreateFirstPersonScreen} />
        )}
        {hasAcceptedDisclaimer && hasPerson && (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="PersonSwitcher" component={PersonSwitcherScreen} />
            <Stack.Screen name="AddPerson" component={AddPersonScreen} />
            <Stack.Screen name="EditPerson" component={EditPersonScreen} />
            <Stack.Screen name="PackagePicker" component={PackagePickerScreen} />
            <Stack.Screen name="TestRunner" component={TestRunnerScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="ExerciseHistory" component={ExerciseHistoryScreen} />
            <Stack.Screen name="Screening" component={ScreeningScreen} />
            <Stack.Screen name="ScreeningResult" component={ScreeningResultScreen} />
            <Stack.Screen name="RiskProfile" component={RiskProfileScreen} />
            <Stack.Screen name="RiskProfileForm" component={RiskProfileFormScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
