import { act, fireEvent, screen } from '@testing-library/react-native';

import { digitSpan } from '@/exercises/digitSpan';
import { goNoGo } from '@/exercises/goNoGo';
import { reactionTime } from '@/exercises/reactionTime';
import { trailMakingA, trailMakingB } from '@/exercises/trailMaking';
import { advanceTime } from '@/test/support/actions';
import { playDigitSpan, pressKeys, watchDigits } from '@/test/support/players/digitSpan';
import { playGoNoGo } from '@/test/support/players/goNoGo';
import { playReactionTime } from '@/test/support/players/reactionTime';
import { advanceUntilVisible, touchResponseArea } from '@/test/support/players/responseArea';
import { TRAIL_LABELS } from '@/test/support/players/trailLabels';
import {
  fireBoardTouch,
  getNodeCentre,
  measureTrailBoard,
  playTrailMakingB,
  tapTrailNodes,
} from '@/test/support/players/trailMaking';
import { renderRound } from '@/test/support/renderRound';

/** Returns the uptime of the frame that shows the circle. */
async function advanceToCircleOnset(): Promise<number> {
  await advanceUntilVisible('Circle');
  act(() => jest.advanceTimersToNextTimer());
  return performance.now();
}

describe('Reaction Time', () => {
  async function measureReaction({ latencyMs, deliveryDelayMs }: { latencyMs: number; deliveryDelayMs: number }) {
    const round = renderRound(reactionTime);
    const onsetMs = await advanceToCircleOnset();
    await advanceTime(latencyMs + deliveryDelayMs);
    touchResponseArea(onsetMs + latencyMs);
    await playReactionTime('scored');
    return round.getTrials()[0].reactionMs;
  }

  it.each([0, 200])('records 320 ms when the handler is delayed by %d ms', async (deliveryDelayMs) => {
    expect(await measureReaction({ latencyMs: 320, deliveryDelayMs })).toBe(320);
  });

  it('records a touch that is made in time and delivered after the timeout', async () => {
    expect(await measureReaction({ latencyMs: 2950, deliveryDelayMs: 200 })).toBe(2950);
  });

  it('ends with score 0 when the person never taps', async () => {
    const round = renderRound(reactionTime);

    await advanceTime(75_000);

    expect(round.onScoredComplete).toHaveBeenCalledTimes(1);
    expect(round.getScore()).toMatchObject({ rawValue: 3000, scaled: 0, errors: 0 });
  });

  it('says that a tap before the circle was too soon', () => {
    renderRound(reactionTime);

    touchResponseArea();

    expect(screen.getByText('Too soon')).toBeOnTheScreen();
  });

  it('plays a haptic for a touch', () => {
    const { services } = renderRound(reactionTime);

    touchResponseArea();

    expect(services.playTapHaptic).toHaveBeenCalledTimes(1);
  });

  it('takes a screen reader activation as a response', async () => {
    const round = renderRound(reactionTime, { round: 'practice' });
    await advanceToCircleOnset();
    await advanceTime(500);

    fireEvent(screen.getByRole('button', { name: 'Tap area' }), 'accessibilityAction');
    await advanceTime(500);

    expect(round.getFeedback()?.isSuccessful).toBe(true);
  });

  it('loses no trial to a pause while the circle shows', async () => {
    const round = renderRound(reactionTime);
    await advanceToCircleOnset();

    round.setPaused(true);
    await advanceTime(10_000);
    round.setPaused(false);
    await playReactionTime('scored');

    expect(round.getTrials()).toMatchObject(Array(10).fill({ outcome: 'response' }));
  });
});

describe('Go/No-Go', () => {
  it('scores 100 for tapping only the green circles', async () => {
    const round = renderRound(goNoGo);

    await playGoNoGo('scored');

    expect(round.getScore()).toMatchObject({ rawValue: 1, scaled: 100, errors: 0 });
  });

  it('draws the signals as different shapes', async () => {
    renderRound(goNoGo, { round: 'practice' });

    await advanceUntilVisible('Green circle');
    expect(screen.getByRole('img')).toHaveStyle({ width: 168, borderRadius: 84 });
    await advanceUntilVisible('Red square');
    expect(screen.getByRole('img')).toHaveStyle({ width: 151, borderRadius: 12 });
  });
});

describe('Trail Making', () => {
  const LABELS = TRAIL_LABELS.a.scored;

  function renderTrail(...options: Parameters<typeof renderRound>) {
    const round = renderRound(...options);
    measureTrailBoard();
    return round;
  }

  it('gives one error and 32 s for tapping 1, 2, 5, 3 … 15 in 30 s', async () => {
    const round = renderTrail(trailMakingA);

    await tapTrailNodes(['1', '2', '5', ...LABELS.slice(2)], 30_000 / 16);
    await advanceTime(500);

    expect(round.getScore()).toMatchObject({ rawValue: 32, errors: 1 });
  });

  it('completes part B from 1 to H', async () => {
    const round = renderRound(trailMakingB);

    await playTrailMakingB('scored');

    expect(round.getScore()).toMatchObject({ errors: 0, scaled: 100 });
  });

  it('does not count a tap on empty space', () => {
    renderTrail(trailMakingA);

    fireBoardTouch('responderStart', { locationX: 0, locationY: 0 });

    expect(screen.getByText('Start at 1')).toBeOnTheScreen();
  });

  it('counts a pause toward neither the time nor the timeout', async () => {
    const round = renderTrail(trailMakingA);
    await tapTrailNodes(LABELS.slice(0, 5), 1000);

    round.setPaused(true);
    act(() => jest.advanceTimersByTime(200_000));
    round.setPaused(false);
    await tapTrailNodes(LABELS.slice(5), 1000);
    await advanceTime(500);

    expect(round.getScore()?.rawValue).toBe(15);
  });

  it('ends part A with score 0 after 150 s', async () => {
    const round = renderTrail(trailMakingA);

    act(() => jest.advanceTimersByTime(150_000));
    await advanceTime(2000);

    expect(round.getScore()).toMatchObject({ rawValue: 150, scaled: 0 });
  });

  it('corrects a drag in practice', () => {
    renderTrail(trailMakingA, { round: 'practice' });

    fireBoardTouch('responderStart', getNodeCentre('1'));
    fireBoardTouch('responderMove', getNodeCentre('2'));

    expect(screen.getByText('Lift your finger and tap each one.')).toBeOnTheScreen();
  });

  it('keeps its layout when the board grows during the trail', async () => {
    renderTrail(trailMakingA);
    await tapTrailNodes(['1']);
    const initialCentre = getNodeCentre('2');

    measureTrailBoard({ width: 320, height: 520 });

    expect(getNodeCentre('2')).toEqual(initialCentre);
  });

  it('keeps 56 pt nodes and their type size with large text', () => {
    renderTrail(trailMakingA, {}, 'large');

    expect(screen.getByRole('button', { name: '7' })).toHaveStyle({ width: 56, height: 56 });
    expect(screen.getByText('7')).toHaveStyle({ fontSize: 24 });
  });
});

describe('Digit Span', () => {
  it('scores span 9 for 7 correct sequences', async () => {
    const round = renderRound(digitSpan);

    await playDigitSpan('scored');

    expect(round.getScore()).toMatchObject({ rawValue: 9, scaled: 100 });
  });

  it('lets a wrong digit be deleted before confirming', async () => {
    const round = renderRound(digitSpan, { round: 'practice' });
    const [first, second, third] = await watchDigits();

    pressKeys([first, third, 'Delete', second, third, 'Done']);

    expect(round.getFeedback()?.isSuccessful).toBe(true);
  });

  it('cannot be confirmed before a digit is entered', async () => {
    renderRound(digitSpan);

    await watchDigits();

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});
