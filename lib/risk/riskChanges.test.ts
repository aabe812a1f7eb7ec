import { buildRiskProfile } from '@/test/builders/records';

import { listRiskChanges } from './riskChanges';

describe('listRiskChanges', () => {
  it('reports an added and a removed factor', () => {
    const changes = listRiskChanges(buildRiskProfile({ smoker: true }), buildRiskProfile({ diabetes: true }));

    expect(changes).toEqual([
      { kind: 'added', key: 'diabetes', pointsDelta: 1 },
      { kind: 'removed', key: 'smoker', pointsDelta: -1 },
    ]);
  });

  it('reports a new age band as one change', () => {
    const changes = listRiskChanges(buildRiskProfile({ age: 64 }), buildRiskProfile({ age: 65 }));

    expect(changes).toEqual([{ kind: 'replaced', key: 'age_65_74', previousKey: 'age_55_64', pointsDelta: 1 }]);
  });

  it('ignores a change that crosses no threshold', () => {
    expect(listRiskChanges(buildRiskProfile({ age: 65 }), buildRiskProfile({ age: 66 }))).toEqual([]);
  });
});
