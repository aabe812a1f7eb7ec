import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { STIMULUS_SIZE } from '@/exercises/timing/ResponseArea';

import type { Signal } from './stimuli';
import { GO_NO_GO_TEXT } from './text';

/** The same in both themes: the dark theme's success and danger colours are mint and pink, not green and red. */
export const SIGNAL_COLORS = { go: '#16A34A', noGo: '#E02D2D', noGoBar: '#FFFFFF' };
/** Gives the square about the circle's area. */
const SQUARE_SIZE = Math.round(STIMULUS_SIZE * 0.9);

/** The signals differ in outline and in the bar, so they can be told apart without colour. */
export function SignalShape({ signal }: { signal: Signal }) {
  return (
    <View
      accessible
      role="img"
      aria-label={GO_NO_GO_TEXT.signals[signal]}
      style={signal === 'go' ? styles.circle : styles.square}
    >
      {signal === 'no_go' && <View style={styles.bar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: STIMULUS_SIZE,
    height: STIMULUS_SIZE,
    borderRadius: STIMULUS_SIZE / 2,
    backgroundColor: SIGNAL_COLORS.go,
  },
  square: {
    width: SQUARE_SIZE,
    height: SQUARE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: SIGNAL_COLORS.noGo,
  },
  bar: { width: '64%', height: '18%', borderRadius: 4, backgroundColor: SIGNAL_COLORS.noGoBar },
});
