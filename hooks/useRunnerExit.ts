import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { RUNNER_TEXT } from '@/constants/text/runner';
import type { SessionRunner } from '@/lib/session/sessionRunner';
import type { ScreenProps } from '@/types/navigation';

import { useDialog } from './useDialog';
import { useRepositoryMutation } from './useRepositoryMutation';

/** The ways out of the runner: completion opens Results; Quit and the system's back action ask first. */
export function useRunnerExit(runner: SessionRunner, sessionId: string) {
  const navigation = useNavigation<ScreenProps<'TestRunner'>['navigation']>();
  const showDialog = useDialog();
  const runMutation = useRepositoryMutation();
  const isCompleted = useStore(runner.store, (state) => state.step.kind === 'completed');
  const [isLeaving, setIsLeaving] = useState(false);

  async function requestQuit() {
    const wasPaused = runner.store.getState().overlay?.kind === 'paused';
    runner.pauseSession();
    const choice = await showDialog({
      title: RUNNER_TEXT.quitTitle,
      message: RUNNER_TEXT.quitMessage,
      icon: 'door-open',
      tone: 'warning',
      actions: [{ value: 'quit', label: RUNNER_TEXT.confirmQuit, variant: 'danger' }],
      dismissLabel: RUNNER_TEXT.cancelQuit,
    });
    if (choice === 'quit') {
      // Leaves even if the write fails, so that full storage cannot trap the person. The session then stays open.
      await runMutation((repository) => repository.setSessionState(sessionId, 'abandoned'));
      setIsLeaving(true);
    } else if (!wasPaused) {
      runner.resumeSession();
    }
  }

  usePreventRemove(!isCompleted && !isLeaving, requestQuit);

  // Navigation runs in an effect, after the render that has switched off usePreventRemove.
  useEffect(() => {
    if (isCompleted) navigation.replace('Results', { sessionId, isJustCompleted: true });
    else if (isLeaving) navigation.popToTop();
  }, [isCompleted, isLeaving, navigation, sessionId]);

  return { requestQuit, finishLater: () => setIsLeaving(true) };
}
