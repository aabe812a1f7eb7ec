import { fireEvent, screen } from '@testing-library/react-native';

import { emotionRecognition } from '@/exercises/emotionRecognition';
import { createFaceQuestions } from '@/exercises/emotionRecognition/stimuli';
import { orientation } from '@/exercises/orientation';
import { advanceTime, waitForInput } from '@/test/support/actions';
import { chooseAnswer } from '@/test/support/players/choices';
import { playEmotionRecognition } from '@/test/support/players/emotionRecognition';
import { playOrientation } from '@/test/support/players/orientation';
import { renderRound } from '@/test/support/renderRound';

/** The fake clock starts on Sunday 10 January 2027 at 09:00 in London. */
const LONDON_ANSWERS = ['2027', 'January', 'Sunday', 'Morning', 'Winter'];

async function chooseAnswers(answers: readonly string[]) {
  await waitForInput();
  for (const answer of answers) await chooseAnswer(answer);
}

describe('a choice question', () => {
  it('cannot be confirmed without a selection', async () => {
    renderRound(orientation);
    await chooseAnswers(['2027']);

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('ignores a tap within 300 ms of its onset', async () => {
    renderRound(orientation);
    await waitForInput();
    fireEvent.press(screen.getByRole('radio', { name: '2027' }));
    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

    fireEvent.press(screen.getByRole('radio', { name: 'December' }));

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('records its own response time, without pauses', async () => {
    const round = renderRound(orientation);
    await advanceTime(1000);
    round.setPaused(true);
    await advanceTime(5000);
    round.setPaused(false);

    await playOrientation('scored');

    expect(round.getTrials()).toMatchObject([1300, 300, 300, 300, 300].map((responseTimeMs) => ({ responseTimeMs })));
  });

  it('says so when some options need scrolling', async () => {
    renderRound(orientation);
    await waitForInput();

    fireEvent(screen.getByRole('radio', { name: '2027' }), 'layout', {
      nativeEvent: { layout: { width: 320, height: 150 } },
    });

    expect(screen.getByText('Scroll for more answers')).toBeOnTheScreen();
  });
});

describe('Orientation', () => {
  it('scores 80 with 1 wrong answer', async () => {
    const round = renderRound(orientation);

    await chooseAnswers(['2027', 'January', 'Monday', 'Morning', 'Winter']);

    expect(round.getScore()).toMatchObject({ rawValue: 4, errors: 1, scaled: 80 });
  });

  it('keeps the time zone of its start when the device changes zone', async () => {
    const round = renderRound(orientation);
    await chooseAnswers(LONDON_ANSWERS.slice(0, 2));

    // In Honolulu it is Saturday night.
    round.services.clock.getTimeZone.mockReturnValue('Pacific/Honolulu');
    await chooseAnswers(LONDON_ANSWERS.slice(2));

    expect(round.getScore()?.rawValue).toBe(5);
  });

  it('offers and accepts the current day after a pause of weeks', async () => {
    const round = renderRound(orientation, { seasons: 'none' });
    await chooseAnswers(LONDON_ANSWERS.slice(0, 4));

    round.setPaused(true);
    jest.setSystemTime(new Date('2027-01-25T09:00Z'));
    round.setPaused(false);
    await chooseAnswer('25');

    expect(round.getScore()?.rawValue).toBe(5);
  });
});

describe('Emotion Recognition', () => {
  it('scores 100 when every face is named', async () => {
    const round = renderRound(emotionRecognition, { seed: 3 });

    await chooseAnswers(
      createFaceQuestions({ round: 'scored', seed: 3 }).flatMap((question) => question.acceptedAnswers),
    );

    expect(round.getScore()).toMatchObject({ rawValue: 12, scaled: 100 });
  });

  it('scores 2 of 12 for one answer throughout', async () => {
    const round = renderRound(emotionRecognition);

    await playEmotionRecognition('scored');

    expect(round.getScore()).toMatchObject({ rawValue: 2, errors: 10 });
  });

  it('labels a face by its number only', async () => {
    renderRound(emotionRecognition);
    await waitForInput();

    expect(screen.getByRole('img')).toHaveAccessibleName('Face 1');
  });
});
