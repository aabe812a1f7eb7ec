import { format } from 'date-fns/format';

import type { CompletedSession } from '@/types/records';
import type { HistoryRepository } from '@/types/repository';

import { type InMemoryRecords, isWithinRange, listCompletedSessions, listResultSummaries } from './inMemoryRecords';

export function createInMemoryHistory(records: InMemoryRecords): HistoryRepository {
  const attachResults = (session: CompletedSession) => ({
    ...session,
    results: listResultSummaries(records, session.id),
  });

  return {
    getLatestCompletedSession: async (personId) => listCompletedSessions(records, personId).at(-1) ?? null,

    async getSessionComparison(sessionId) {
      const session = records.sessions.find(({ id }) => id === sessionId);
      if (!session || session.completionOrder === null) return null;
      const sessions = listCompletedSessions(records, session.personId).slice(0, session.completionOrder);
      return {
        session: attachResults(sessions[sessions.length - 1]),
        baselineSessions: sessions.length < 3 ? [] : sessions.slice(0, 3).map(attachResults),
        previousSessions: sessions.slice(-3, -1).map(attachResults),
      };
    },

    listCompletedSessions: async (personId, since) =>
      listCompletedSessions(records, personId).filter((session) => isWithinRange(session.completedAt, since)),

    listAbandonedSessions: async (personId, since) =>
      records.sessions
        .filter((session) => session.personId === personId && session.state === 'abandoned')
        .filter((session) => isWithinRange(session.startedAt, since))
        .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt)),

    listTestHistory: async (personId, testKey) =>
      listCompletedSessions(records, personId).flatMap((session) => {
        const { id, recallMode, completedAt, completionOrder } = session;
        return listResultSummaries(records, id)
          .filter((result) => result.testKey === testKey)
          .map((result) => ({
            result,
            session: { id, package: session.package, recallMode, completedAt, completionOrder },
          }));
      }),

    async listMonthlySessions({ personId, assisted, recallMode, earliestCount, latestCount }) {
      const firstSessionByMonth = new Map<string, CompletedSession>();
      for (const session of listCompletedSessions(records, personId)) {
        const month = format(session.completedAt, 'yyyy-MM');
        const isMatch = !session.interrupted && session.assisted === assisted && session.recallMode === recallMode;
        if (isMatch && !firstSessionByMonth.has(month)) firstSessionByMonth.set(month, session);
      }
      const selectedMonths = [...firstSessionByMonth.keys()]
        .sort()
        .filter((_, index, months) => index < earliestCount || index >= months.length - latestCount);
      return [...firstSessionByMonth]
        .filter(([month]) => selectedMonths.includes(month))
        .map(([, session]) => attachResults(session));
    },
  };
}
