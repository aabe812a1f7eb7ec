import { PACKAGE_TESTS } from '@/constants/tests';
import { computeCompositeScore, computeDomainScores } from '@/lib/scoring/sessionScores';
import { computeSessionStatuses } from '@/lib/scoring/status';
import type { CompletedSession, Session } from '@/types/records';
import type { SessionRepository } from '@/types/repository';

import {
  assertConstraint,
  assertUniqueId,
  getRequiredRecord,
  type InMemoryRecords,
  listCompletedSessions,
  listResultSummaries,
  removeSessions,
} from './inMemoryRecords';

export function createInMemorySessions(records: InMemoryRecords): SessionRepository {
  const findSession = (sessionId: string) => records.sessions.find((session) => session.id === sessionId);
  const findOpenSession = (personId: string) =>
    records.sessions.find((session) => session.personId === personId && isOpen(session));

  function updateSession(sessionId: string, changes: Partial<Session>) {
    const session = findSession(sessionId);
    if (session) Object.assign(session, changes);
  }

  function recomputeOrdersAndStatuses(personId: string) {
    const sessions = listCompletedSessions(records, personId);
    computeSessionStatuses(sessions).forEach(({ status }, index) => {
      Object.assign(sessions[index], { status, completionOrder: index + 1 });
    });
  }

  return {
    async createSession(session) {
      getRequiredRecord(records.persons, session.personId);
      assertUniqueId(records.sessions, session.id);
      assertConstraint(!findOpenSession(session.personId), `person "${session.personId}" has an open session`);
      records.sessions.push({
        ...session,
        state: 'in_progress',
        completedAt: null,
        completionOrder: null,
        compositeScore: null,
        status: null,
        wordListCursor: null,
        interrupted: false,
        contextTags: [],
        note: '',
      });
    },

    async getSession(sessionId) {
      const session = findSession(sessionId);
      if (!session) return null;
      const { domainScores: _domainScores, ...sessionFields } = session as CompletedSession;
      return sessionFields;
    },

    getOpenSession: async (personId) => findOpenSession(personId) ?? null,

    async setSessionState(sessionId, state) {
      const session = findSession(sessionId);
      if (session && isOpen(session)) session.state = state;
    },

    markSessionInterrupted: async (sessionId) => updateSession(sessionId, { interrupted: true }),

    async advanceWordListCursor(sessionId) {
      const session = getRequiredRecord(records.sessions, sessionId);
      session.wordListCursor = records.wordListCursorByPersonId[session.personId];
      records.wordListCursorByPersonId[session.personId] += 1;
      return session.wordListCursor;
    },

    async saveTestResult(result) {
      const { sessionId, testKey } = result;
      getRequiredRecord(records.sessions, sessionId);
      if (records.testResults.some((stored) => stored.sessionId === sessionId && stored.testKey === testKey)) return;
      assertUniqueId(records.testResults, result.id);
      const { scaled } = result;
      assertConstraint(Number.isFinite(scaled) && scaled >= 0 && scaled <= 100, `scaled ${scaled} is outside 0–100`);
      records.testResults.push(result);
    },

    listTestResults: async (sessionId) => listResultSummaries(records, sessionId),

    async completeSession(sessionId) {
      const session = getRequiredRecord(records.sessions, sessionId);
      if (session.state === 'completed') return;
      assertConstraint(isOpen(session), `session "${sessionId}" is abandoned`);
      const results = listResultSummaries(records, sessionId);
      assertConstraint(
        PACKAGE_TESTS[session.package].every((testKey) => results.some((result) => result.testKey === testKey)),
        `session "${sessionId}" lacks a result`,
      );
      const domainScores = computeDomainScores(results);
      Object.assign(session, {
        state: 'completed',
        completedAt: results[results.length - 1].completedAt,
        completionOrder: listCompletedSessions(records, session.personId).length + 1,
        compositeScore: computeCompositeScore(domainScores),
        domainScores,
      });
      recomputeOrdersAndStatuses(session.personId);
    },

    saveSessionContext: async (sessionId, { contextTags, note }) => updateSession(sessionId, { contextTags, note }),

    async deleteSession(sessionId) {
      const session = findSession(sessionId);
      if (!session) return;
      removeSessions(records, ({ id }) => id === sessionId);
      recomputeOrdersAndStatuses(session.personId);
    },
  };
}

function isOpen(session: Session): boolean {
  return session.state === 'in_progress' || session.state === 'paused';
}
