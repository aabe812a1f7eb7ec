import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Polygon } from 'react-native-svg';

import { BRAND_GRADIENT } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { computeRingPoints, formatPoints } from '@/lib/charts/radarGeometry';

const FRAME = { center: { x: 50, y: 52 }, radius: 33 };
const VERTICES = computeRingPoints(FRAME, 100);
const FACET_OPACITIES = [1, 0.84, 0.68, 0.52, 0.4];

export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      aria-hidden
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {VERTICES.map((vertex, index) => (
          <Polygon
            key={index}
            points={formatPoints([FRAME.center, vertex, VERTICES[(index + 1) % VERTICES.length]])}
            fill={colors.onBrand}
            fillOpacity={FACET_OPACITIES[index]}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
