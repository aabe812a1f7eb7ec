import { Controller } from 'react-hook-form';

import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { RISK_FACTOR_TEXT } from '@/constants/text/risk';
import type { RiskFormControl } from '@/hooks/useRiskForm';

import { FACTOR_ICONS } from './factorIcons';

const CONDITIONS = [
  { name: 'hypertension', factorKey: 'hypertension' },
  { name: 'diabetes', factorKey: 'diabetes' },
  { name: 'cholesterol', factorKey: 'cholesterol' },
  { name: 'hearingLoss', factorKey: 'hearing_loss' },
  { name: 'smoker', factorKey: 'smoker' },
  { name: 'depression', factorKey: 'depression' },
] as const;

export function ConditionSwitches({ control }: { control: RiskFormControl }) {
  return (
    <RowGroup>
      {CONDITIONS.map(({ name, factorKey }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow
              leading={<IconTile icon={FACTOR_ICONS[factorKey]} color="planning" size={40} />}
              title={RISK_FACTOR_TEXT[factorKey].label}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </RowGroup>
  );
}
