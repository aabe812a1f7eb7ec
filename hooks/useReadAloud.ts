import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

type SpeechState = 'idle' | 'speaking' | 'unavailable';

/** Speaks `text` on request, and stops when the calling component unmounts. */
export function useReadAloud(text: string): { speechState: SpeechState; toggleSpeech(): void } {
  const { speech } = useServices();
  const [speechState, setSpeechState] = useState<SpeechState>('idle');

  useEffect(() => {
    if (speechState !== 'speaking') return;
    let isCurrent = true;
    speech
      .speak(text)
      .catch(() => false)
      .then((hasVoice) => isCurrent && setSpeechState(hasVoice ? 'idle' : 'unavailable'));
    return () => {
      isCurrent = false;
      speech.stop();
    };
  }, [speech, speechState, text]);

  return { speechState, toggleSpeech: () => setSpeechState(speechState === 'speaking' ? 'idle' : 'speaking') };
}
