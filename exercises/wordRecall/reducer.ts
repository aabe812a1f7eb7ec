import { splitTokens } from './typedWords';

export interface RecallState {
  targetCount: number;
  /** Selected grid words or typed entries, in the order given. */
  responses: string[];
  /** The text in the input field. */
  draft: string;
  /** Why the last action added no response. */
  notice: 'selection_limit' | 'duplicate_entry' | null;
  /** `confirming` follows Done with fewer than `targetCount` words, so that a stray tap cannot end the round. */
  step: 'answering' | 'confirming';
  isFinished: boolean;
}

export type RecallAction =
  | { type: 'toggle_word'; word: string }
  | { type: 'edit_draft'; draft: string }
  | { type: 'add_draft' }
  | { type: 'remove_entry'; entry: string }
  | { type: 'submit' }
  | { type: 'resume_answering' };

export function createRecallState(targetCount: number): RecallState {
  return { targetCount, responses: [], draft: '', notice: null, step: 'answering', isFinished: false };
}

export function countWords(responses: string[]): number {
  return new Set(responses.flatMap(splitTokens)).size;
}

export function reduceRecall(previousState: RecallState, action: RecallAction): RecallState {
  if (previousState.isFinished) return previousState;
  const state = { ...previousState, notice: null };
  switch (action.type) {
    case 'toggle_word':
      return toggleWord(state, action.word);
    case 'edit_draft':
      return { ...state, draft: action.draft };
    case 'add_draft':
      return addDraft(state);
    case 'remove_entry':
      return removeResponse(state, action.entry);
    case 'submit':
      return submitResponses(addDraft(state));
    case 'resume_answering':
      return { ...state, step: 'answering' };
  }
}

function toggleWord(state: RecallState, word: string): RecallState {
  if (state.responses.includes(word)) return removeResponse(state, word);
  if (state.responses.length >= state.targetCount) return { ...state, notice: 'selection_limit' };
  return { ...state, responses: [...state.responses, word] };
}

function removeResponse(state: RecallState, response: string): RecallState {
  return { ...state, responses: state.responses.filter((other) => other !== response) };
}

function addDraft(state: RecallState): RecallState {
  const spelling = splitTokens(state.draft).join('');
  if (spelling === '') return { ...state, draft: '' };
  if (state.responses.some((entry) => splitTokens(entry).join('') === spelling)) {
    return { ...state, draft: '', notice: 'duplicate_entry' };
  }
  return { ...state, draft: '', responses: [...state.responses, state.draft.trim()] };
}

function submitResponses(state: RecallState): RecallState {
  const isFinished = state.step === 'confirming' || countWords(state.responses) >= state.targetCount;
  return isFinished ? { ...state, isFinished } : { ...state, step: 'confirming' };
}
