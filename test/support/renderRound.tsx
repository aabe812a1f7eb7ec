import { render } from '@testing-library/react-native';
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
  const onPracticeComplete = jest.fn<void, [PracticeFeedback]>(() => removeRound());
  const onScoredComplete = jest.fn<void, [TestScore, string]>(() => removeRound());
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

  function createElement(isPaused: boolean) {
    return (
      <ServicesContext value={services}>
        <ThemeProvider appearance="light" textSize={textSize}>
          <exercise.RoundView
            context={context}
            isPaused={isPaused}
            onPracticeComplete={onPracticeComplete}
            onScoredComplete={onScoredComplete}
          />
        </ThemeProvider>
      </ServicesContext>
    );
  }

  const { rerender } = render(createElement(false), { wrapper: View });
  const removeRound = () => rerender(<></>);
  return {
    services,
    onScoredComplete,
    setPaused: (isPaused: boolean) => rerender(createElement(isPaused)),
    getFeedback: () => onPracticeComplete.mock.lastCall?.[0],
    getScore: () => onScoredComplete.mock.lastCall?.[0],
    getTrials: () => JSON.parse(onScoredComplete.mock.lastCall?.[1] ?? 'null'),
  };
}
