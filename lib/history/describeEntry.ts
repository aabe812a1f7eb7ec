import { format } from 'date-fns/format';

import { BASELINE_SESSION_COUNT } from '@/constants/tests';
import { ENTRY_TEXT } from '@/constants/text/history';
import { CONTEXT_TAG_LABELS, DOMAIN_LABELS, PACKAGE_LABELS, STATUS_LABELS } from '@/constants/text/labels';
import { RESPONDENT_LABELS } from '@/constants/text/screening';
import { formatDate } from '@/lib/format/dates';
import { formatCount, formatScore } from '@/lib/format/numbers';
import { computeSessionStatus, PREVIOUS_SESSION_COUNT } from '@/lib/scoring/status';
import type { CompletedSession, IsoDateTime, Session } from '@/types/records';

import type { HistoryEntry } from './historyEntries';

export interface EntryDescription {
  subtitle: string;
  /** The status, "Abandoned", or the number of flagged answers. */
  outcome: string;
  /** Why the status is "Attention", or why the session does not count. */
  reason: string | null;
  tags: string[];
  note: string | null;
}

/** `sessions` are all of the person's completed sessions, in completion order. */
export function describeEntry(entry: HistoryEntry, sessions: readonly CompletedSession[]): EntryDescription {
  switch (entry.kind) {
    case 'completed':
      return {
        ...describeSession(entry.session, entry.date),
        outcome: STATUS_LABELS[entry.session.status],
        reason: entry.session.status === 'attention' ? describeAttentionReason(entry.session, sessions) : null,
      };
    case 'abandoned':
      return {
        ...describeSession(entry.session, entry.date),
        outcome: ENTRY_TEXT.abandoned,
        reason: ENTRY_TEXT.abandonedReason,
      };
    case 'screening':
      return {
        subtitle: `${ENTRY_TEXT.screening} · ${RESPONDENT_LABELS[entry.screening.respondent].toLowerCase()}`,
        outcome: ENTRY_TEXT.flaggedCount(entry.screening.flaggedCount),
        reason: null,
        tags: [],
        note: null,
      };
  }
}

/** Everything that the entry's row shows, for a screen reader. */
export function formatEntryLabel(entry: HistoryEntry, description: EntryDescription): string {
  const { subtitle, outcome, reason, tags, note } = description;
  const score = entry.kind === 'completed' && ENTRY_TEXT.score(formatScore(entry.session.compositeScore));
  return [formatDate(entry.date), subtitle, score, outcome, ...tags, note, reason].filter(Boolean).join(', ');
}

function describeSession(session: Session, date: IsoDateTime) {
  return {
    // The time tells apart two sessions of one day.
    subtitle: `${PACKAGE_LABELS[session.package]} · ${format(date, 'HH:mm')}`,
    tags: [
      ...(session.assisted ? [ENTRY_TEXT.assisted] : []),
      ...(session.interrupted ? [ENTRY_TEXT.interrupted] : []),
      ...session.contextTags.map((tag) => CONTEXT_TAG_LABELS[tag]),
    ],
    note: session.note === '' ? null : ENTRY_TEXT.note(session.note),
  };
}

function describeAttentionReason(session: CompletedSession, sessions: readonly CompletedSession[]): string {
  const sessionIndex = session.completionOrder - 1;
  const { droppedDomains, compositeChange } = computeSessionStatus({
    session,
    baselineSessions: sessions.slice(0, BASELINE_SESSION_COUNT),
    previousSessions: sessions.slice(sessionIndex - PREVIOUS_SESSION_COUNT, sessionIndex),
  });
  if (droppedDomains.length === 0 && compositeChange !== null) {
    return ENTRY_TEXT.compositeDrop(formatCount(Math.round(-compositeChange), 'point'));
  }
  return ENTRY_TEXT.domainDrop(droppedDomains.map((domain) => DOMAIN_LABELS[domain].toLowerCase()).join(', '));
}
