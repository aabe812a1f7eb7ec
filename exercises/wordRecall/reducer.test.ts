import { createRecallState, reduceRecall, type RecallAction, type RecallState } from './reducer';

const EIGHT_WORDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const SUBMIT: RecallAction = { type: 'submit' };

function applyActions(...actions: RecallAction[]): RecallState {
  return actions.reduce(reduceRecall, createRecallState(8));
}

function toggleWords(...words: string[]): RecallAction[] {
  return words.map((word) => ({ type: 'toggle_word', word }));
}

function addEntries(...drafts: string[]): RecallAction[] {
  return drafts.flatMap((draft) => [{ type: 'edit_draft', draft }, { type: 'add_draft' }]);
}

describe('the grid', () => {
  it('does not select a ninth word', () => {
    const state = applyActions(...toggleWords(...EIGHT_WORDS, 'i'));

    expect(state).toMatchObject({ responses: EIGHT_WORDS, notice: 'selection_limit' });
  });

  it('deselects a selected word', () => {
    expect(applyActions(...toggleWords('a', 'b', 'a')).responses).toEqual(['b']);
  });

  it('accepts another word after one of 8 is deselected', () => {
    expect(applyActions(...toggleWords(...EIGHT_WORDS, 'a', 'i')).responses).toContain('i');
  });
});

describe('typed entries', () => {
  it('moves the trimmed draft to the responses', () => {
    expect(applyActions(...addEntries(' Kite '))).toMatchObject({ responses: ['Kite'], draft: '' });
  });

  it('ignores a draft without a word', () => {
    expect(applyActions(...addEntries(' , ')).responses).toEqual([]);
  });

  it('reports a repeated entry and does not add it', () => {
    const state = applyActions(...addEntries('kite', 'KITE'));

    expect(state).toMatchObject({ responses: ['kite'], notice: 'duplicate_entry' });
  });

  it('removes an entry', () => {
    const state = applyActions(...addEntries('kite', 'sock'), { type: 'remove_entry', entry: 'kite' });

    expect(state.responses).toEqual(['sock']);
  });

  it('counts the draft on submit', () => {
    expect(applyActions({ type: 'edit_draft', draft: 'kite' }, SUBMIT).responses).toEqual(['kite']);
  });
});

describe('submit', () => {
  it('finishes with 8 words', () => {
    expect(applyActions(...toggleWords(...EIGHT_WORDS), SUBMIT).isFinished).toBe(true);
  });

  it('asks for confirmation with fewer than 8 words', () => {
    expect(applyActions(...toggleWords('a'), SUBMIT).step).toBe('confirming');
  });

  it('finishes with no words once confirmed', () => {
    expect(applyActions(SUBMIT, SUBMIT).isFinished).toBe(true);
  });

  it('keeps the responses when the confirmation is declined', () => {
    const state = applyActions(...toggleWords('a'), SUBMIT, { type: 'resume_answering' });

    expect(state).toMatchObject({ step: 'answering', responses: ['a'] });
  });

  it('ignores actions after it finishes', () => {
    expect(applyActions(SUBMIT, SUBMIT, ...toggleWords('a')).responses).toEqual([]);
  });
});
