import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TestKey } from './records';

export type AboutTopic = 'disclaimer' | 'scores' | 'privacy' | 'licences';

/** A route without an id in its parameters shows the active person. */
export type RootStackParams = {
  Disclaimer: undefined;
  CreateFirstPerson: undefined;
  Home: undefined;
  PersonSwitcher: undefined;
  AddPerson: undefined;
  EditPerson: { personId: string };
  PackagePicker: undefined;
  TestRunner: { sessionId: string };
  /** `isJustCompleted` is set by the runner. Without it the screen is read-only. */
  Results: { sessionId: string; isJustCompleted?: boolean };
  History: undefined;
  ExerciseHistory: { testKey: TestKey };
  Screening: undefined;
  ScreeningResult: { screeningId: string };
  RiskProfile: undefined;
  RiskProfileForm: undefined;
  Report: undefined;
  Settings: undefined;
  Reminders: undefined;
  About: { topic: AboutTopic };
};

export type ScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Route>;
