import type { SpeechService } from '@/types/services';

export const browserSpeech: SpeechService = {
  async speak(text) {
    const voice = speechSynthesis.getVoices().find(({ lang, localService }) => localService && lang.startsWith('en'));
    if (voice === undefined) return false;
    return new Promise((resolve) => {
      const finishSpeech = () => resolve(true);
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { voice, onend: finishSpeech, onerror: finishSpeech }),
      );
    });
  },
  stop: () => speechSynthesis.cancel(),
};

// Chromium loads its voices asynchronously, starting at the first call.
speechSynthesis.getVoices();
