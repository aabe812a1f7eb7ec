import * as Speech from 'expo-speech';

import type { SpeechService } from '@/types/services';

const SPEECH_RATE = 0.9;
/** expo-speech omits Android's "requires network" flag. A `…-language` voice is an alias that can resolve to one. */
const NETWORK_VOICE_PATTERN = /network|-language$/i;
/** iOS lists its sound-effect and robotic voices as English voices. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

export function createSpeechService(): SpeechService {
  let stopCount = 0;

  return {
    async speak(text) {
      const initialStopCount = stopCount;
      const voice = selectVoice(await Speech.getAvailableVoicesAsync());
      if (voice === undefined) return false;
      if (stopCount !== initialStopCount) return true;

      return new Promise((resolve) => {
        Speech.speak(text, {
          // Android parses this as a language code without a region.
          language: 'en',
          voice: voice.identifier,
          rate: SPEECH_RATE,
          // iOS: the app's own audio session is silenced by the mute switch.
          useApplicationAudioSession: false,
          onDone: () => resolve(true),
          onStopped: () => resolve(true),
          onError: () => resolve(false),
        });
      });
    },
    stop() {
      stopCount += 1;
      Speech.stop();
    },
  };
}

/** Prefers the device's locale, because Android also lists voices that are not downloaded. */
function selectVoice(voices: Speech.Voice[]): Speech.Voice | undefined {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  const candidates = voices.filter(
    ({ identifier, language }) =>
      /^en\b/.test(language) && !NETWORK_VOICE_PATTERN.test(identifier) && !NOVELTY_VOICE_PATTERN.test(identifier),
  );
  return (
    candidates.find(({ language }) => locale.startsWith(language)) ??
    candidates.find(({ language }) => language === 'en-US') ??
    candidates[0]
  );
}
