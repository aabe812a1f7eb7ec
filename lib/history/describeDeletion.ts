import { BASELINE_SESSION_COUNT } from '@/constants/tests';
import { DELETION_TEXT } from '@/constants/text/history';
import { PACKAGE_LABELS } from '@/constants/text/labels';
import { formatDate } from '@/lib/format/dates';
import { formatScore } from '@/lib/format/numbers';
import { computeBaseline } from '@/lib/scoring/baseline';
import type { CompletedSession } from '@/types/records';

import type { HistoryEntry } from './historyEntries';

/** The text of the confirmation. `sessions` are all of the person's completed sessions, in completion order. */
export function describeDeletion(entry: HistoryEntry, sessions: readonly CompletedSession[]) {
  const date = formatDate(entry.date);
  if (entry.kind === 'screening')
    return { title: DELETION_TEXT.screeningTitle, message: DELETION_TEXT.screening(date) };

  const paragraphs = [
    DELETION_TEXT.session(PACKAGE_LABELS[entry.session.package], date),
    entry.kind === 'completed' && describeConsequence(entry.session, sessions),
  ];
  return { title: DELETION_TEXT.sessionTitle, message: paragraphs.filter(Boolean).join('\n\n') };
}

function describeConsequence(session: CompletedSession, sessions: readonly CompletedSession[]): string | null {
  const baseline = computeBaseline(sessions);
  if (baseline === null) return null;
  if (session.completionOrder > BASELINE_SESSION_COUNT) {
    return session.completionOrder < sessions.length ? DELETION_TEXT.laterStatuses : null;
  }

  const nextBaseline = computeBaseline(sessions.filter(({ id }) => id !== session.id));
  if (nextBaseline === null) return DELETION_TEXT.baselineLost;
  return DELETION_TEXT.baselineRecomputed(
    formatScore(baseline.compositeScore),
    formatScore(nextBaseline.compositeScore),
  );
}
