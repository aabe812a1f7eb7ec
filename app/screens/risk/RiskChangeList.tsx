import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { RISK_INDEX_LABELS } from '@/constants/text/labels';
import { RISK_FACTOR_TEXT, RISK_TEXT } from '@/constants/text/risk';
import { formatCount } from '@/lib/format/numbers';
import { listRiskChanges, type RiskChange } from '@/lib/risk/riskChanges';
import type { RiskProfile } from '@/types/records';

import { FactorRow } from './FactorRow';

export function RiskChangeList({ previousProfile, profile }: { previousProfile: RiskProfile; profile: RiskProfile }) {
  const changes = listRiskChanges(previousProfile, profile);
  const previousResult = RISK_TEXT.previousResult(
    RISK_INDEX_LABELS[previousProfile.index],
    formatCount(previousProfile.points, 'point'),
  );

  return (
    <>
      <SectionHeading title={RISK_TEXT.changes} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="clock-rotate-left" />}
          title={
            changes.length === 0 ? RISK_TEXT.noChanges : describePointsChange(profile.points - previousProfile.points)
          }
          subtitle={previousResult}
        />
        {changes.map((change) => (
          <FactorRow
            key={change.key}
            factorKey={change.key}
            caption={describeChange(change)}
            points={change.pointsDelta}
          />
        ))}
      </RowGroup>
    </>
  );
}

function describePointsChange(pointsDelta: number): string {
  if (pointsDelta === 0) return RISK_TEXT.samePoints;
  const points = formatCount(Math.abs(pointsDelta), 'point');
  return pointsDelta > 0 ? RISK_TEXT.morePoints(points) : RISK_TEXT.fewerPoints(points);
}

function describeChange(change: RiskChange): string {
  if (change.kind === 'replaced') return RISK_TEXT.replacedFactor(RISK_FACTOR_TEXT[change.previousKey].label);
  return change.kind === 'added' ? RISK_TEXT.addedFactor : RISK_TEXT.removedFactor;
}
