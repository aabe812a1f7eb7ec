import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { InputGuard } from '@/components/InputGuard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { RUNNER_TEXT } from '@/constants/text/runner';
import { EXERCISES } from '@/exercises/registry';
import { useRunnerExit } from '@/hooks/useRunnerExit';
import { useSessionRunner, useStoredSession, type StoredSession } from '@/hooks/useSessionRunner';
import type { ScreenProps } from '@/types/navigation';

import { RunnerHeader } from './RunnerHeader';
import { RunnerOverlayView } from './RunnerOverlayView';
import { RunnerStepView } from './RunnerStepView';

export function TestRunnerScreen({ route }: ScreenProps<'TestRunner'>) {
  const query = useStoredSession(route.params.sessionId);
  if (query.status === 'ready') return <Runner storedSession={query.data} />;

  return (
    <Screen title={RUNNER_TEXT.title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function Runner({ storedSession }: { storedSession: StoredSession }) {
  const { session, dominantHand } = storedSession;
  const runner = useSessionRunner(storedSession, EXERCISES);
  const { testIndex, step, overlay } = useStore(runner.store);
  const { requestQuit, finishLater } = useRunnerExit(runner, session.id);
  const isCovered = overlay !== null;

  return (
    <ScreenFrame>
      {/* Hidden for the whole package: it shows the time, which Orientation asks for. */}
      <StatusBar hidden />
      <RunnerHeader
        testIndex={testIndex}
        testCount={runner.testKeys.length}
        isPractice={!isCovered && step.kind === 'round' && step.context.round === 'practice'}
        isPaused={overlay?.kind === 'paused'}
        dominantHand={dominantHand}
        onQuit={requestQuit}
        onPause={runner.pauseSession}
      />
      <InputGuard resetKey={`${testIndex}/${step.kind}/${overlay?.kind}`} style={styles.fill}>
        {/* A covered step stays mounted and laid out, so that it keeps its state and geometry. */}
        <View aria-hidden={isCovered} collapsable={false} style={[styles.fill, isCovered && styles.covered]}>
          <RunnerStepView runner={runner} recallMode={session.recallMode} />
        </View>
        {overlay !== null && (
          <View style={StyleSheet.absoluteFill}>
            <RunnerOverlayView runner={runner} overlay={overlay} sessionId={session.id} onFinishLater={finishLater} />
          </View>
        )}
      </InputGuard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
