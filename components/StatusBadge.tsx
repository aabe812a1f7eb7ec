import { STATUS_LABELS } from '@/constants/text/labels';
import type { SessionStatus } from '@/types/records';

import { Badge, type BadgeProps } from './Badge';

const STATUS_STYLES: Record<SessionStatus, Omit<BadgeProps, 'label'>> = {
  no_baseline: { icon: 'hourglass-half', tone: 'neutral' },
  stable: { icon: 'equals', tone: 'primary' },
  improving: { icon: 'arrow-trend-up', tone: 'success' },
  attention: { icon: 'circle-exclamation', tone: 'warning' },
};

export function StatusBadge({ status }: { status: SessionStatus }) {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
