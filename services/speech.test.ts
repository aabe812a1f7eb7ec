import * as Speech from 'expo-speech';

import { createSpeechService } from './speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));

const expo = jest.mocked(Speech);

function listVoices(languagesByIdentifier: Record<string, string>) {
  const voices = Object.entries(languagesByIdentifier).map(([identifier, language]) => ({ identifier, language }));
  expo.getAvailableVoicesAsync.mockResolvedValue(voices as Speech.Voice[]);
}

beforeEach(() => {
  jest.resetAllMocks();
  const options = { locale: 'en-GB' } as Intl.ResolvedDateTimeFormatOptions;
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ resolvedOptions: () => options } as Intl.DateTimeFormat);
  listVoices({ 'en-gb-x-gba-local': 'en-GB' });
  expo.speak.mockImplementation((_text, options) => options?.onDone?.());
});

it('speaks with an explicit voice', async () => {
  expect(await createSpeechService().speak('Hello')).toBe(true);
  expect(expo.speak).toHaveBeenCalledWith(
    'Hello',
    expect.objectContaining({ voice: 'en-gb-x-gba-local', language: 'en', useApplicationAudioSession: false }),
  );
});

it.each<[string, Record<string, string>]>([
  ['the device locale over another English', { us: 'en-US', expected: 'en-GB' }],
  ['US English without a voice for the device locale', { nigeria: 'en-NG', expected: 'en-US' }],
  ['a local voice over a network voice', { 'en-gb-x-gba-network': 'en-GB', expected: 'en-AU' }],
  ['a natural voice over a robotic one', { 'com.apple.eloquence.en-GB.Rocko': 'en-GB', expected: 'en-GB' }],
])('prefers %s', async (_description, voices) => {
  listVoices(voices);

  await createSpeechService().speak('Hello');

  expect(expo.speak.mock.calls[0][1]?.voice).toBe('expected');
});

it('stays silent without an on-device English voice', async () => {
  listVoices({ 'en-gb-x-gba-network': 'en-GB', 'en-GB-language': 'en-GB', 'de-de-x-deb-local': 'de-DE' });

  expect(await createSpeechService().speak('Hello')).toBe(false);
  expect(expo.speak).not.toHaveBeenCalled();
});

it('stays silent when it is stopped while the voices are being listed', async () => {
  const speech = createSpeechService();

  const result = speech.speak('Hello');
  speech.stop();

  expect(await result).toBe(true);
  expect(expo.speak).not.toHaveBeenCalled();
});

it('stops the engine, and speaks again afterwards', async () => {
  const speech = createSpeechService();

  speech.stop();
  await speech.speak('Hello');

  expect(expo.stop).toHaveBeenCalledTimes(1);
  expect(expo.speak).toHaveBeenCalledTimes(1);
});

it('resolves to true when the speech is stopped', async () => {
  expo.speak.mockImplementation((_text, options) => options?.onStopped?.());

  expect(await createSpeechService().speak('Hello')).toBe(true);
});

it('resolves to false when the engine fails', async () => {
  expo.speak.mockImplementation((_text, options) => options?.onError?.(new Error('synthesis failed')));

  expect(await createSpeechService().speak('Hello')).toBe(false);
});
