import { memo, useState, type Dispatch, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Hand } from '@/types/records';

import type { TouchAction } from './actions';
import { createActivationProps } from './activation';
import { RESPONSE_AREA_TEXT } from './text';
import { TouchSurface } from './TouchSurface';

export const STIMULUS_SIZE = 168;
const PAD_HEIGHT = 96;

interface ResponseAreaProps {
  prompt: string;
  /** What is counted in "3 of 10". */
  trialName: string;
  trialNumber: number;
  trialCount: number;
  dominantHand: Hand;
  dispatch: Dispatch<TouchAction>;
  /** The stimulus. */
  children: ReactNode;
}

/** A card that takes a touch anywhere. Its pad suggests a position for the dominant hand, clear of the stimulus. */
export function ResponseArea({ prompt, children, ...footerProps }: ResponseAreaProps) {
  const { playTapHaptic } = useServices();
  const [isPressed, setIsPressed] = useState(false);

  // onResponderStart fires for every finger. onResponderGrant would miss a tap made while a palm rests on the card.
  function handleResponderStart(event: GestureResponderEvent) {
    footerProps.dispatch({ type: 'touched', timestampMs: event.nativeEvent.timestamp });
    setIsPressed(true);
    playTapHaptic();
  }

  return (
    <TouchSurface
      onResponderStart={handleResponderStart}
      onResponderEnd={() => setIsPressed(false)}
      onResponderTerminate={() => setIsPressed(false)}
    >
      <Card style={styles.card}>
        <AppText variant="action" color="textSecondary" isCentered isFixedSize style={styles.prompt}>
          {prompt}
        </AppText>
        <View style={styles.stage}>{children}</View>
        <ResponseFooter {...footerProps} isPressed={isPressed} />
      </Card>
    </TouchSurface>
  );
}

type ResponseFooterProps = Omit<ResponseAreaProps, 'prompt' | 'children'> & { isPressed: boolean };

/** Memoised, so that the render that shows a stimulus is short and does not delay its frame on a slow phone. */
const ResponseFooter = memo(function ResponseFooter(props: ResponseFooterProps) {
  const { trialName, trialNumber, trialCount, dominantHand, dispatch, isPressed } = props;
  const { clock } = useServices();
  const { colors } = useTheme();
  const padContentColor = isPressed ? 'onPrimary' : 'primary';

  return (
    <View style={dominantHand === 'right' ? styles.rightHandedFooter : styles.leftHandedFooter}>
      <View accessible style={styles.progress}>
        <AppText variant="caption" color="textSecondary" isFixedSize>
          {trialName}
        </AppText>
        <AppText variant="heading" isFixedSize>
          {RESPONSE_AREA_TEXT.formatProgress(trialNumber, trialCount)}
        </AppText>
      </View>
      <View
        {...createActivationProps(RESPONSE_AREA_TEXT.pad, () =>
          dispatch({ type: 'touched', timestampMs: clock.getUptimeMs() }),
        )}
        style={[styles.pad, { backgroundColor: isPressed ? colors.primary : colors.primaryTint }]}
      >
        <Icon name="hand-pointer" size={24} color={padContentColor} />
        <AppText variant="action" color={padContentColor} isFixedSize>
          {RESPONSE_AREA_TEXT.pad}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.md },
  prompt: { marginTop: SPACING.sm },
  // The stimulus unmounts during the touch, so it must not be the touch's target.
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  rightHandedFooter: { flexDirection: 'row', alignItems: 'center' },
  leftHandedFooter: { flexDirection: 'row-reverse', alignItems: 'center' },
  progress: { flex: 2, alignItems: 'center' },
  pad: {
    flex: 3,
    height: PAD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
