import { RISK_INDEX_LABELS } from '@/constants/text/labels';
import type { RiskIndex } from '@/types/records';

import { Badge, type BadgeProps } from './Badge';

const RISK_STYLES: Record<RiskIndex, Omit<BadgeProps, 'label'>> = {
  low: { icon: 'circle-dot', tone: 'success' },
  moderate: { icon: 'circle-half-stroke', tone: 'warning' },
  high: { icon: 'circle', tone: 'danger' },
};

export function RiskBadge({ index }: { index: RiskIndex }) {
  return <Badge label={RISK_INDEX_LABELS[index]} {...RISK_STYLES[index]} />;
}
