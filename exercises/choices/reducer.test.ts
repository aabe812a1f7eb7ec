import { reduceChoices, type ChoiceAction } from './reducer';

function applyActions(...actions: ChoiceAction<string>[]) {
  return actions.reduce(reduceChoices<string>, { trials: [], selection: null });
}

describe('reduceChoices', () => {
  it('replaces the selection without recording a trial', () => {
    const state = applyActions({ type: 'select', option: 'a' }, { type: 'select', option: 'b' });

    expect(state).toEqual({ trials: [], selection: 'b' });
  });

  it('records the trial and clears the selection on confirm', () => {
    const state = applyActions({ type: 'select', option: 'a' }, { type: 'confirm', trial: 'first' });

    expect(state).toEqual({ trials: ['first'], selection: null });
  });

  it('ignores a second confirm', () => {
    const confirm = { type: 'confirm', trial: 'first' } as const;

    expect(applyActions({ type: 'select', option: 'a' }, confirm, confirm).trials).toEqual(['first']);
  });
});
