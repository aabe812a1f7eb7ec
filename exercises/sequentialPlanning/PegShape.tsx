import { G, Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { getStack, PEGS, type Board, type Disc, type Peg } from './board';

export const PEG_WIDTH = 100;
export const PEG_HEIGHT = 104;
/** The space that a lifted disc needs above `y = 0`. */
export const LIFT_HEIGHT = 40;

const BASE_HEIGHT = 7;
const POLE_WIDTH = 8;
const DISC_HEIGHT = 25;
const DISC_GAP = 1.5;
/** Indexed by `Disc`. */
const DISC_STYLES: { width: number; color: ColorName }[] = [
  { width: 42, color: 'orientation' },
  { width: 66, color: 'planning' },
  { width: 90, color: 'attention' },
];

interface PegShapeProps {
  board: Board;
  peg: Peg;
  liftedDisc?: Disc | null;
}

/** One peg and its discs, in a `PEG_WIDTH` × `PEG_HEIGHT` box. */
export function PegShape({ board, peg, liftedDisc }: PegShapeProps) {
  const { colors } = useTheme();
  const baseY = PEG_HEIGHT - BASE_HEIGHT;
  const stack = getStack(board, peg);

  return (
    <G>
      <Rect
        x={(PEG_WIDTH - POLE_WIDTH) / 2}
        width={POLE_WIDTH}
        height={PEG_HEIGHT}
        rx={POLE_WIDTH / 2}
        fill={colors.outline}
        opacity={0.45}
      />
      <Rect x={3} y={baseY} width={PEG_WIDTH - 6} height={BASE_HEIGHT} rx={BASE_HEIGHT / 2} fill={colors.outline} />
      {stack.map((disc, depth) => {
        const { width, color } = DISC_STYLES[disc];
        const restingY = baseY - (stack.length - depth) * (DISC_HEIGHT + DISC_GAP);
        return (
          <Rect
            key={disc}
            x={(PEG_WIDTH - width) / 2}
            y={disc === liftedDisc ? -LIFT_HEIGHT : restingY}
            width={width}
            height={DISC_HEIGHT}
            rx={DISC_HEIGHT / 2}
            fill={colors[color]}
          />
        );
      })}
    </G>
  );
}

/** All 3 pegs side by side. */
export function BoardShape({ board, liftedDisc }: Omit<PegShapeProps, 'peg'>) {
  return PEGS.map((peg) => (
    <G key={peg} transform={`translate(${peg * PEG_WIDTH} 0)`}>
      <PegShape board={board} peg={peg} liftedDisc={liftedDisc} />
    </G>
  ));
}
