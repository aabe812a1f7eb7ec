import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Exercise } from '@/exercises/defineExercise';
import { createFakeServices, createFakeStorage } from '@/test/fakes/fakeServices';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';
import type { PracticeFeedback, RoundContext } from '@/types/exercise';
import type { TestScore, TextSize } from '@/types/records';

/** Renders one round of `exercise` without the runner, and removes it when it completes. It is scored by default. */
export function renderRound(exercise: Exercise, overrides: Partial<RoundContext> = {}, textSize: TextSize = 'normal') {
  const services = createFakeServices(createFakeStorage(createInMemoryRepository()));
  const onPracticeComplete = jest.fn<void, [PracticeFeedback]>();
  const onScoredComplete = jest.fn<void, [TestScore, string]>();
  const context: RoundContext = {
    round: 'scored',
    seed: 1,
    dominantHand: 'right',
    recallMode: 'grid',
    wordListCursor: 0,
    seasons: 'northern',
    startEpochMs: Date.now(),
    timeZone: 'Europe/London',
    ...overrides,
  };

  function Round({ isPaused }: { isPaused: boolean }) {
    const [isComplete, setIsComplete] = useState(false);
    if (isComplete) return null;
    return (
      <ServicesContext value={services}>
        <ThemeProvider appearance="light" textSize={textSize}>
          <exercise.RoundView
            context={context}
            isPaused={isPaused}
            onPracticeComplete={(feedback) => {
              onPracticeComplete(feedback);
              setIsComplete(true);
            }}
            onScoredComplete={(score, trialsJson) => {
              onScoredComplete(score, trialsJson);
              setIsComplete(true);
            }}
          />
        </ThemeProvider>
      </ServicesContext>
    );
  }

  const { rerender } = render(<Round isPaused={false} />, { wrapper: View });
  return {
    services,
    onScoredComplete,
    setPaused: (isPaused: boolean) => rerender(<Round isPaused={isPaused} />),
    getFeedback: () => onPracticeComplete.mock.lastCall?.[0],
    getScore: () => onScoredComplete.mock.lastCall?.[0],
    getTrials: () => JSON.parse(onScoredComplete.mock.lastCall?.[1] ?? 'null'),
  };
}
