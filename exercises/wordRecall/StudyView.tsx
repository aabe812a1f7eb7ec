import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useTimedExposure } from '@/exercises/timing/useTimedExposure';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { WordExposure } from './scoring';
import { RECALL_TEXT } from './text';

const STUDY_LEAD_IN_MS = 1200;
const WORD_EXPOSURE_MS = 2000;
const LEAD_IN_INDEX = -1;

interface StudyViewProps {
  title: string;
  words: readonly string[];
  isPaused: boolean;
  onComplete(exposures: WordExposure[]): void;
}

/** Shows `words` one at a time. The word that was on screen at a pause gets a full exposure on resume. */
export function StudyView({ title, words, isPaused, onComplete }: StudyViewProps) {
  const { colors } = useTheme();
  const [wordIndex, setWordIndex] = useState(LEAD_IN_INDEX);
  const exposures = useRef<WordExposure[]>([]);
  const word = wordIndex === LEAD_IN_INDEX ? null : words[wordIndex];

  useAnnouncement(isPaused ? null : word);
  useTimedExposure({
    stimulusKey: isPaused ? null : wordIndex,
    durationMs: word === null ? STUDY_LEAD_IN_MS : WORD_EXPOSURE_MS,
    onOnset(onsetMs) {
      if (word !== null) exposures.current.push({ word, onsetMs });
    },
    onEnd: () => (wordIndex === words.length - 1 ? onComplete(exposures.current) : setWordIndex(wordIndex + 1)),
  });

  return (
    <View style={styles.study}>
      <AppText role="heading" variant="heading" isFixedSize>
        {title}
      </AppText>
      <Card style={styles.card}>
        <View style={styles.stage}>
          {word === null ? (
            <AppText variant="title" color="textSecondary" isFixedSize>
              {RECALL_TEXT.studyLeadIn}
            </AppText>
          ) : (
            <AppText testID="study-word" variant="score" isFixedSize style={styles.word}>
              {word}
            </AppText>
          )}
        </View>
        <View style={styles.dots}>
          {words.map((dotWord, index) => (
            <View
              key={dotWord}
              style={[styles.dot, { backgroundColor: index <= wordIndex ? colors.memory : colors.border }]}
            />
          ))}
        </View>
        <AppText color="textSecondary" isFixedSize>
          {RECALL_TEXT.formatStudyProgress(Math.max(wordIndex + 1, 1), words.length)}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  study: { flex: 1, gap: SPACING.sm },
  card: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  stage: { flex: 1, justifyContent: 'center' },
  word: { lineHeight: 72 },
  dots: { flexDirection: 'row', gap: SPACING.sm },
  dot: { width: 12, height: 12, borderRadius: 6 },
});
