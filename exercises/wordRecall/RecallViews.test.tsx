import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, typeText } from '@/test/support/actions';
import {
  enterWords,
  playWordRecallDelayed,
  playWordRecallImmediate,
  studyWords,
} from '@/test/support/players/wordRecall';
import { renderRound } from '@/test/support/renderRound';

import { wordRecallDelayed, wordRecallImmediate } from '.';
import { ReviewView } from './RecallViews';
import { WORD_LISTS } from './wordLists';

const { targets: TARGETS, delayedDistractors: DISTRACTORS } = WORD_LISTS[0];

describe('the study phase', () => {
  it('shows a word for 2 s', async () => {
    renderRound(wordRecallImmediate);

    await advanceTime(1200 + 1900);
    expect(screen.getByText(TARGETS[0])).toBeOnTheScreen();

    await advanceTime(200);
    expect(screen.getByText(TARGETS[1])).toBeOnTheScreen();
  });

  it('shows the current word in full after a pause', async () => {
    const round = renderRound(wordRecallImmediate);
    await advanceTime(1200 + 1500);

    round.setPaused(true);
    await advanceTime(5000);
    round.setPaused(false);
    await advanceTime(1900);

    expect(screen.getByText(TARGETS[0])).toBeOnTheScreen();
  });

  it('records the onset of each word', async () => {
    const round = renderRound(wordRecallImmediate);

    await playWordRecallImmediate('scored');

    expect(round.getTrials()).toMatchObject([
      { exposures: TARGETS.map((word) => ({ word, onsetMs: expect.any(Number) })) },
    ]);
  });

  it('is repeated with the same list by the review', async () => {
    renderRound(
      { ...wordRecallDelayed, RoundView: (props) => <ReviewView {...props} onComplete={jest.fn()} /> },
      { wordListCursor: 13 },
    );

    await advanceTime(1200 + 7 * 2000 + 1000);

    expect(screen.getByText(WORD_LISTS[1].targets[7])).toBeOnTheScreen();
  });
});

describe.each(['grid', 'typed'] as const)('recall in %s mode', (recallMode) => {
  it('scores 100 for the 8 studied words', async () => {
    const round = renderRound(wordRecallImmediate, { recallMode });

    await playWordRecallImmediate('scored');

    expect(round.getScore()).toMatchObject({ rawValue: 8, errors: 0, scaled: 100 });
  });

  it('passes delayed practice with the named word', async () => {
    const round = renderRound(wordRecallDelayed, { recallMode, round: 'practice' });

    await playWordRecallDelayed('practice');

    expect(round.getFeedback()?.isSuccessful).toBe(true);
  });
});

describe('the grid', () => {
  it('does not select a ninth word', async () => {
    renderRound(wordRecallDelayed);

    await enterWords([...TARGETS, DISTRACTORS[0]]);

    expect(screen.getByRole('checkbox', { name: DISTRACTORS[0] })).not.toBeChecked();
    expect(screen.getByText('Tap a chosen word to remove it.')).toBeOnTheScreen();
  });

  it('keeps the selection when the person goes back from "Any more words?"', async () => {
    renderRound(wordRecallDelayed);
    await enterWords([TARGETS[0]]);

    await pressButton('Done');
    await pressButton('Go back to the words');

    expect(screen.getByRole('checkbox', { name: TARGETS[0] })).toBeChecked();
  });
});

describe('the text field', () => {
  it('counts text that is still in it at Done', async () => {
    const round = renderRound(wordRecallImmediate, { recallMode: 'typed' });
    const words = await studyWords();
    await enterWords(words.slice(0, 7));

    await typeText('Type a word', words[7]);
    await pressButton('Done');

    expect(round.getScore()?.rawValue).toBe(8);
  });

  it('turns off autocorrect and suggestions', () => {
    renderRound(wordRecallDelayed, { recallMode: 'typed' });

    expect(screen.getByLabelText('Type a word').props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
      autoComplete: 'off',
    });
  });
});
