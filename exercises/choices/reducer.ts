export interface ChoiceAnswer {
  response: string;
  /** From the onset of the question to Confirm, excluding pauses. */
  responseTimeMs: number;
}

export interface ChoiceState<Trial> {
  trials: Trial[];
  selection: string | null;
}

export type ChoiceAction<Trial> = { type: 'select'; option: string } | { type: 'confirm'; trial: Trial };

export function reduceChoices<Trial>(state: ChoiceState<Trial>, action: ChoiceAction<Trial>): ChoiceState<Trial> {
  if (action.type === 'select') return { ...state, selection: action.option };
  return state.selection === null ? state : { trials: [...state.trials, action.trial], selection: null };
}
