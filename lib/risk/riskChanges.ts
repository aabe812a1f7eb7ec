import { evaluateRiskRules } from '@/lib/scoring/risk';
import type { RiskInput } from '@/types/records';
import type { RiskFactorKey } from '@/types/risk';

/** For `removed`, `key` is the factor that no longer applies. */
export type RiskChange = { key: RiskFactorKey; pointsDelta: number } & (
  { kind: 'added' | 'removed' } | { kind: 'replaced'; previousKey: RiskFactorKey }
);

/** One change for each field whose factor differs, in rule order. */
export function listRiskChanges(previousInput: RiskInput, currentInput: RiskInput): RiskChange[] {
  const previousFactors = evaluateRiskRules(previousInput);

  return evaluateRiskRules(currentInput).flatMap((current, ruleIndex): RiskChange[] => {
    const previous = previousFactors[ruleIndex];
    if (current === null)
      return previous ? [{ kind: 'removed', key: previous.key, pointsDelta: -previous.points }] : [];
    if (previous === null) return [{ kind: 'added', key: current.key, pointsDelta: current.points }];
    if (previous.key === current.key) return [];
    return [
      { kind: 'replaced', key: current.key, previousKey: previous.key, pointsDelta: current.points - previous.points },
    ];
  });
}
