import * as fc from 'fast-check';

import type { ReminderKind } from '@/types/records';

import { isProfileOverdue } from './annualReminder';
import { planReminder, type ReminderSource } from './planReminder';

const LONDON = 'Europe/London';
const NEW_YORK = 'America/New_York';

function buildSource(kind: ReminderKind, profileSavedAt: string | null = null, time = '09:00'): ReminderSource {
  const setting = { personId: 'p1', kind, enabled: true, dayOfMonth: 15, time, notificationId: null };
  return { setting, personName: 'Margaret', profileSavedAt };
}

function planAt(source: ReminderSource, now: string, timeZone = LONDON) {
  return planReminder(source, [], { nowEpochMs: Date.parse(now), timeZone });
}

/** Plans `source` at `now`, while the notification that was scheduled on 1 January is pending. */
function replanAt(source: ReminderSource, now: string, options: ReplanOptions = {}) {
  const { timeZone = LONDON, pendingTimeZone = LONDON, pendingSource = source } = options;
  const pending = planAt(pendingSource, '2027-01-01T12:00:00Z', pendingTimeZone)!.notification;
  return planReminder(source, [pending], { nowEpochMs: Date.parse(now), timeZone });
}

interface ReplanOptions {
  timeZone?: string;
  pendingTimeZone?: string;
  pendingSource?: ReminderSource;
}

describe('the monthly reminder', () => {
  const source = buildSource('monthly_test');

  it('names the person and repeats on the chosen day and time', () => {
    expect(planAt(buildSource('monthly_test', null, '18:30'), '2027-01-10T12:00:00Z')?.notification).toMatchObject({
      identifier: 'monthly_test-p1',
      title: 'Monthly reminder for Margaret',
      target: { personId: 'p1', kind: 'monthly_test' },
      trigger: { type: 'monthly', day: 15, hour: 18, minute: 30 },
    });
  });

  it.each([
    ['is replaced days before it is due', '2027-01-10T12:00:00Z', false],
    ['is kept in the last minute before it is due', '2027-01-15T08:59:30Z', true],
    ['is kept while its delivery can be late', '2027-01-15T09:40:00Z', true],
    ['is replaced after the delivery window', '2027-01-15T11:01:00Z', false],
  ])('%s', (_description, now, expected) => {
    expect(replanAt(source, now)?.keepsPending).toBe(expected);
  });

  it('is replaced within the delivery window if its time was changed', () => {
    const pendingSource = buildSource('monthly_test', null, '10:00');

    expect(replanAt(source, '2027-01-15T09:05:00Z', { pendingSource })?.keepsPending).toBe(false);
  });

  it('is replaced after a change of time zone', () => {
    expect(replanAt(source, '2027-01-10T12:00:00Z', { timeZone: NEW_YORK })?.keepsPending).toBe(false);
  });

  it('is not repeated after travelling west on the due day', () => {
    expect(replanAt(source, '2027-01-15T13:00:00Z', { timeZone: NEW_YORK })?.keepsPending).toBe(true);
  });

  it('is not lost after travelling east on the due day', () => {
    expect(replanAt(source, '2027-01-15T13:00:00Z', { pendingTimeZone: NEW_YORK })?.keepsPending).toBe(true);
  });
});

describe('the annual reminder', () => {
  const source = buildSource('annual_profile', '2026-07-20T15:00:00.000Z');

  it('is due at 09:00 summer time when it is scheduled in winter', () => {
    expect(planAt(source, '2027-01-10T12:00:00Z')?.notification.trigger).toEqual({
      type: 'date',
      epochMs: Date.parse('2027-07-20T09:00:00+01:00'),
    });
  });

  it('moves to 09:00 in a new time zone', () => {
    expect(replanAt(source, '2027-01-10T12:00:00Z', { timeZone: NEW_YORK })).toMatchObject({
      keepsPending: false,
      notification: { trigger: { epochMs: Date.parse('2027-07-20T09:00:00-04:00') } },
    });
  });

  it('needs no notification without a profile', () => {
    expect(planAt(buildSource('annual_profile'), '2027-01-10T12:00:00Z')).toBeNull();
  });

  it.each(['07:00', '09:40'])('stays pending at %s on the due date', (time) => {
    expect(replanAt(source, `2027-07-20T${time}:00+01:00`)?.keepsPending).toBe(true);
  });

  it('is not repeated after its delivery, even further west', () => {
    expect(planAt(source, '2027-07-20T08:00:00-04:00', NEW_YORK)).toBeNull();
  });

  it('is dropped if it is still pending after the delivery window', () => {
    expect(replanAt(source, '2027-07-21T09:00:00+01:00')).toBeNull();
  });

  it('is either overdue or scheduled in the future, at every instant', () => {
    const savedAt = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
    const elapsedMinutes = fc.integer({ min: 363 * 1440, max: 367 * 1440 });
    const times = fc.constantFrom('00:00', '02:30', '09:00', '23:59');
    const timeZones = fc.constantFrom(LONDON, NEW_YORK, 'Pacific/Auckland', 'America/Santiago');
    fc.assert(
      fc.property(savedAt, elapsedMinutes, times, timeZones, (savedEpochMs, minuteCount, time, timeZone) => {
        const profileSavedAt = new Date(savedEpochMs).toISOString();
        const nowEpochMs = savedEpochMs + minuteCount * 60_000;
        const plan = planReminder(buildSource('annual_profile', profileSavedAt, time), [], { nowEpochMs, timeZone });
        const trigger = plan?.notification.trigger;

        expect(plan === null).toBe(isProfileOverdue(profileSavedAt, nowEpochMs, timeZone));
        expect(trigger?.type === 'date' && trigger.epochMs <= nowEpochMs).toBe(false);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
