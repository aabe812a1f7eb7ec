import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Platform, type AppStateStatus } from 'react-native';

import { ThemeProvider } from '@/contexts/ThemeContext';

import { createPhoneServices } from './phoneServices';
import { AndroidTimePicker } from './timePicker/AndroidTimePicker';
import { IosTimePicker } from './timePicker/IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
});

it('reports the version from the app configuration', () => {
  expect(createPhoneServices().appVersion).toBe('2.3.4');
});

it('holds the splash screen until it is hidden', () => {
  const services = createPhoneServices();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  services.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the appearance %s as the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createPhoneServices().setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('plays a light impact for a tap', () => {
  createPhoneServices().playTapHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('releases only its own keep-awake request', () => {
  jest.mocked(randomUUID).mockReturnValueOnce('first').mockReturnValueOnce('second');
  const { keepScreenAwake } = createPhoneServices();
  const releaseFirst = keepScreenAwake();
  keepScreenAwake();

  releaseFirst();

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['first'], ['second']]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['first']]);
});

describe('lifecycle', () => {
  const addEventListener = jest.mocked(AppState.addEventListener);
  const listener = jest.fn();

  function emitEvent(type: string, state: AppStateStatus) {
    addEventListener.mock.calls.find(([subscribedType]) => subscribedType === type)?.[1](state);
  }

  it('reports each change of the app state', () => {
    createPhoneServices().lifecycle.subscribeToState(listener);

    for (const state of ['inactive', 'background', 'active'] as const) emitEvent('change', state);

    expect(listener.mock.calls).toEqual([['inactive'], ['background'], ['active']]);
  });

  it('reports window focus on Android only', () => {
    createPhoneServices().lifecycle.subscribeToState(listener);

    emitEvent('blur', 'active');
    emitEvent('focus', 'active');

    expect(listener.mock.calls).toEqual(Platform.OS === 'android' ? [['inactive'], ['active']] : []);
  });

  it('removes every listener on unsubscribe', () => {
    createPhoneServices().lifecycle.subscribeToState(listener)();

    const removalCounts = addEventListener.mock.results.map(({ value }) => value.remove.mock.calls.length);
    expect(removalCounts).toEqual(Platform.OS === 'android' ? [1, 1, 1] : [1]);
  });
});

describe('time picker', () => {
  const CHOSEN_DATE = new Date('2000-01-01T18:05:00Z');
  const EVENT = { nativeEvent: { timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 } };
  const PICKER_OPTIONS = { mode: 'time', value: new Date('2000-01-01T09:00:00Z'), timeZoneName: 'UTC' };
  const onChange = jest.fn();

  function openPicker(TimePicker: typeof IosTimePicker) {
    render(
      <ThemeProvider appearance="dark" textSize="normal">
        <TimePicker label="Time" time="09:00" onChange={onChange} />
      </ThemeProvider>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Time, 09:00' }));
  }

  it('is the one for the platform', () => {
    expect(createPhoneServices().TimePicker).toBe(Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker);
  });

  it('has a 56 pt target', () => {
    openPicker(AndroidTimePicker);

    expect(screen.getByRole('button')).toHaveStyle({ minWidth: 56, minHeight: 56 });
  });

  it('opens the Android dialog in UTC and reports its time', () => {
    openPicker(AndroidTimePicker);
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0];

    options.onValueChange?.(EVENT, CHOSEN_DATE);

    expect(options).toMatchObject(PICKER_OPTIONS);
    expect(onChange).toHaveBeenCalledWith('18:05');
  });

  it('shows the iOS wheel in UTC and in the theme of the app', () => {
    openPicker(IosTimePicker);

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      ...PICKER_OPTIONS,
      display: 'spinner',
      themeVariant: 'dark',
    });
  });

  it.each([
    ['Set time', [['18:05']]],
    ['Cancel', []],
  ])('closes the iOS wheel with %s', (buttonName, expectedCalls) => {
    openPicker(IosTimePicker);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', EVENT, CHOSEN_DATE);

    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(onChange.mock.calls).toEqual(expectedCalls);
    expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
  });
});
