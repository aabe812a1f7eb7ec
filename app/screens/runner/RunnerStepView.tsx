import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { COMMON_TEXT } from '@/constants/text/common';
import { RUNNER_TEXT } from '@/constants/text/runner';
import { EXERCISES } from '@/exercises/registry';
import type { StorageErrorKind } from '@/lib/db/storageError';
import type { SessionRunner } from '@/lib/session/sessionRunner';
import type { PracticeFeedback } from '@/types/exercise';
import type { RecallMode } from '@/types/records';

import { ExerciseArea } from './ExerciseArea';
import { InstructionCard } from './InstructionCard';

export function RunnerStepView({ runner, recallMode }: { runner: SessionRunner; recallMode: RecallMode }) {
  const { testIndex, step, overlay } = useStore(runner.store);
  const testKey = runner.testKeys[testIndex];
  const { RoundView } = EXERCISES[testKey];

  if (step.kind === 'round') {
    return (
      <ExerciseArea key={step.roundId}>
        <RoundView
          context={step.context}
          isPaused={overlay !== null}
          onPracticeComplete={runner.completePractice}
          onScoredComplete={runner.completeScoredRound}
        />
      </ExerciseArea>
    );
  }

  // Only a round has state to keep. Unmounting a covered instruction card also stops its speech.
  if (overlay !== null) return null;

  switch (step.kind) {
    case 'instructions':
      return (
        <InstructionCard
          testKey={testKey}
          recallMode={recallMode}
          isRestart={step.isRestart}
          onStart={runner.startPractice}
        />
      );
    case 'feedback':
      return <FeedbackCard runner={runner} feedback={step.feedback} />;
    case 'save_failed':
      return <SaveFailedCard errorKind={step.errorKind} onRetry={runner.retrySave} />;
    case 'saving':
    case 'completed':
      return null;
  }
}

function FeedbackCard({ runner, feedback }: { runner: SessionRunner; feedback: PracticeFeedback }) {
  const { isSuccessful, message } = feedback;

  return (
    <ScreenBody
      footer={
        <>
          <Button
            label={RUNNER_TEXT.repeatPractice}
            variant="secondary"
            icon="rotate-left"
            onPress={runner.startPractice}
          />
          <Button label={RUNNER_TEXT.startScored} onPress={runner.startScoredRound} />
        </>
      }
    >
      <MessageState
        icon={isSuccessful ? 'check' : 'lightbulb'}
        tone={isSuccessful ? 'success' : 'primary'}
        title={isSuccessful ? RUNNER_TEXT.practiceSuccessTitle : RUNNER_TEXT.practiceRetryTitle}
        message={message}
      />
    </ScreenBody>
  );
}

function SaveFailedCard({ errorKind, onRetry }: { errorKind: StorageErrorKind; onRetry(): void }) {
  return (
    <ScreenBody footer={<Button label={COMMON_TEXT.tryAgain} icon="rotate-right" onPress={onRetry} />}>
      <MessageState
        icon="floppy-disk"
        tone="warning"
        title={RUNNER_TEXT.saveFailedTitle}
        message={errorKind === 'full' ? COMMON_TEXT.storageFullMessage : RUNNER_TEXT.saveFailedMessage}
      />
      <Notice icon="shield-heart" message={RUNNER_TEXT.saveFailedHint} />
    </ScreenBody>
  );
}
