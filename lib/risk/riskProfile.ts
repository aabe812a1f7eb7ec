import { toIsoDateTime } from '@/lib/format/dates';
import { computeAge } from '@/lib/persons/age';
import { computeRiskScore } from '@/lib/scoring/risk';
import type { Person, RiskProfile } from '@/types/records';

import type { RiskAnswers } from './riskForm';

export function createRiskProfile(id: string, person: Person, answers: RiskAnswers, nowEpochMs: number): RiskProfile {
  const input = { ...answers, age: computeAge(person.birthYear, nowEpochMs) };
  const { points, index, factors } = computeRiskScore(input);
  const savedAt = toIsoDateTime(nowEpochMs);
  return { ...input, id, personId: person.id, savedAt, points, index, factorsJson: JSON.stringify(factors) };
}
