import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

/** A portrait keeps its colours in both themes, like the scored faces. */
const PALETTE = {
  backdrop: '#E7EBF5',
  shirt: '#5B6FB5',
  skin: '#E2B08A',
  skinShadow: '#C9926C',
  hair: '#5A4636',
  line: '#4A3326',
  mouth: '#6B2B2B',
  tongue: '#C96F6F',
};

/** A yawning face in a 120 × 120 square. Sleepiness is not a scored emotion, so it teaches no answer. */
export function PracticeFaceShape() {
  return (
    <G>
      <Rect width={120} height={120} rx={12} fill={PALETTE.backdrop} />
      <Path d="M16 120c2-13 17-17 32-19h24c15 2 30 6 32 19z" fill={PALETTE.shirt} />
      <Path d="M48 86v15c4 9 20 9 24 0V86z" fill={PALETTE.skinShadow} />
      <G transform="rotate(-7 60 90)">
        <Circle cx={30} cy={58} r={6} fill={PALETTE.skinShadow} />
        <Circle cx={90} cy={58} r={6} fill={PALETTE.skinShadow} />
        <Path d="M31 48c0-40 58-40 58 0v12c0 22-14 37-29 37S31 82 31 60z" fill={PALETTE.skin} />
        <Path
          d="M30 54C22 22 42 10 61 10s37 12 29 44c-3-6-4-13-6-20-14 2-30 0-40-6-9 6-10 17-14 26z"
          fill={PALETTE.hair}
        />
        <G fill="none" strokeLinecap="round">
          <Path d="M40 45q7-4 14-2M66 43q7-2 14 2" stroke={PALETTE.hair} strokeWidth={2.4} />
          <Path d="M41 54q6.5 5 13 0M66 54q6.5 5 13 0" stroke={PALETTE.line} strokeWidth={2} />
          <Path d="M43 61q4.5 2 9 0M68 61q4.5 2 9 0" stroke={PALETTE.skinShadow} strokeWidth={1.2} />
          <Path d="M55 67q5 4 10 0" stroke={PALETTE.skinShadow} strokeWidth={2} />
        </G>
        <Ellipse cx={60} cy={82} rx={7.5} ry={9} fill={PALETTE.mouth} />
        <Ellipse cx={60} cy={87} rx={4.8} ry={3.4} fill={PALETTE.tongue} />
      </G>
      <Path
        d="M93 29h6l-6 7h6M101 13h9l-9 10h9"
        fill="none"
        stroke={PALETTE.shirt}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
