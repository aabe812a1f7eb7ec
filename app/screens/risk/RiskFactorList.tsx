import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { RISK_FACTOR_TEXT, RISK_TEXT } from '@/constants/text/risk';
import { computeRiskScore } from '@/lib/scoring/risk';
import type { RiskInput } from '@/types/records';

import { FactorRow } from './FactorRow';

export function RiskFactorList({ input }: { input: RiskInput }) {
  const { factors } = computeRiskScore(input);

  return (
    <>
      <SectionHeading title={RISK_TEXT.factors} />
      <RowGroup>
        {factors.map(({ key, points }) => {
          const { isChangeable, advice } = RISK_FACTOR_TEXT[key];
          const caption = isChangeable ? RISK_TEXT.changeable : RISK_TEXT.unchangeable;
          return <FactorRow key={key} factorKey={key} caption={caption} points={points} advice={advice} />;
        })}
        {factors.length === 0 && (
          <ListRow
            leading={<IconTile icon="check" color="success" />}
            title={RISK_TEXT.noFactorsTitle}
            subtitle={RISK_TEXT.noFactorsMessage}
          />
        )}
      </RowGroup>
    </>
  );
}
