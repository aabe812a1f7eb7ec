import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { ScreenBody } from '@/components/ScreenBody';
import { RUNNER_TEXT } from '@/constants/text/runner';
import { EXERCISES } from '@/exercises/registry';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import type { RunnerOverlay } from '@/lib/session/runnerTypes';
import type { SessionRunner } from '@/lib/session/sessionRunner';

import { Countdown } from './Countdown';
import { ExerciseArea } from './ExerciseArea';

interface RunnerOverlayViewProps {
  runner: SessionRunner;
  overlay: RunnerOverlay;
  sessionId: string;
  onFinishLater(): void;
}

export function RunnerOverlayView({ runner, overlay, sessionId, onFinishLater }: RunnerOverlayViewProps) {
  useEffect(() => Keyboard.dismiss(), []);

  switch (overlay.kind) {
    case 'paused':
      return <PauseCard runner={runner} onFinishLater={onFinishLater} />;
    case 'countdown':
      return <Countdown onComplete={runner.completeCountdown} />;
    case 'review_intro':
      return <ReviewIntroCard runner={runner} sessionId={sessionId} />;
    case 'review': {
      const ReviewView = EXERCISES[overlay.testKey].review?.View;
      return (
        <ExerciseArea>
          {ReviewView && <ReviewView context={overlay.context} isPaused={false} onComplete={runner.completeReview} />}
        </ExerciseArea>
      );
    }
  }
}

function PauseCard({ runner, onFinishLater }: Pick<RunnerOverlayViewProps, 'runner' | 'onFinishLater'>) {
  // Leaving while a write is pending would drop the result that is held in memory.
  const canLeave = useStore(runner.store, ({ step }) => step.kind !== 'saving' && step.kind !== 'save_failed');

  return (
    <ScreenBody
      footer={
        <>
          {canLeave && <Button label={RUNNER_TEXT.finishLater} variant="secondary" onPress={onFinishLater} />}
          <Button label={RUNNER_TEXT.resume} icon="play" onPress={runner.resumeSession} />
        </>
      }
    >
      <MessageState
        icon="pause"
        title={RUNNER_TEXT.pausedTitle}
        message={canLeave ? RUNNER_TEXT.pausedMessage : RUNNER_TEXT.saveFailedHint}
      />
      {canLeave && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {RUNNER_TEXT.finishLaterHint}
        </AppText>
      )}
    </ScreenBody>
  );
}

function ReviewIntroCard({ runner, sessionId }: Pick<RunnerOverlayViewProps, 'runner' | 'sessionId'>) {
  const runMutation = useRepositoryMutation();

  async function startReview() {
    if (await runMutation((repository) => repository.markSessionInterrupted(sessionId))) runner.startReview();
  }

  return (
    <ScreenBody footer={<Button label={RUNNER_TEXT.startReview} onPress={startReview} />}>
      <MessageState icon="clock-rotate-left" title={RUNNER_TEXT.reviewTitle} message={RUNNER_TEXT.reviewMessage} />
    </ScreenBody>
  );
}
