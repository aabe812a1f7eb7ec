import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatRecentDate } from '@/lib/format/recentDate';
import { isProfileOverdue } from '@/lib/reminders/annualReminder';
import type { IsoDateTime, Person } from '@/types/records';
import type { Repository, SessionComparison } from '@/types/repository';

export interface PersonSummary {
  person: Person;
  /** The latest completed session. */
  lastTest: { comparison: SessionComparison; dateText: string } | null;
  isTestDue: boolean;
  isProfileDue: boolean;
}

/** In order of creation. Reads a bounded number of rows for each person. */
export async function loadPersonSummaries(repository: Repository, nowEpochMs: number): Promise<PersonSummary[]> {
  const persons = await repository.listPersons();
  return Promise.all(persons.map((person) => loadPersonSummary(repository, person, nowEpochMs)));
}

async function loadPersonSummary(repository: Repository, person: Person, nowEpochMs: number): Promise<PersonSummary> {
  const [session, [profile]] = await Promise.all([
    repository.getLatestCompletedSession(person.id),
    repository.listLatestRiskProfiles(person.id, 1),
  ]);
  const comparison = session && (await repository.getSessionComparison(session.id));

  return {
    person,
    lastTest: comparison && { comparison, dateText: formatRecentDate(comparison.session.completedAt, nowEpochMs) },
    isTestDue: session === null || hasMonthPassed(session.completedAt, nowEpochMs),
    isProfileDue: profile === undefined || isProfileOverdue(profile.savedAt, nowEpochMs),
  };
}

function hasMonthPassed(since: IsoDateTime, nowEpochMs: number): boolean {
  return differenceInCalendarDays(nowEpochMs, addMonths(since, 1)) >= 0;
}
