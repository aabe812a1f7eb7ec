import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { DOMAIN_ICONS } from '@/constants/theme';

import { countWords, type RecallAction, type RecallState } from './reducer';
import { RECALL_TEXT } from './text';

export function FinishPrompt({ state, dispatch }: { state: RecallState; dispatch(action: RecallAction): void }) {
  return (
    <View style={styles.prompt}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <MessageState
          icon={DOMAIN_ICONS.memory}
          title={RECALL_TEXT.confirmTitle}
          message={RECALL_TEXT.formatConfirmMessage(countWords(state.responses), state.targetCount)}
        />
      </ScrollView>
      <Button
        label={RECALL_TEXT.keepThinking}
        variant="secondary"
        onPress={() => dispatch({ type: 'resume_answering' })}
      />
      <Button label={RECALL_TEXT.finish} onPress={() => dispatch({ type: 'submit' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, gap: 10 },
  content: { flexGrow: 1 },
});
