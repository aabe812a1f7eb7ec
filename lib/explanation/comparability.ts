import { EXPLANATION_TEXT } from '@/constants/text/explanation';
import { DOMAIN_LABELS, PACKAGE_LABELS, TEST_LABELS } from '@/constants/text/labels';
import { formatRawValue } from '@/lib/format/rawValues';
import { computeBaseline } from '@/lib/scoring/baseline';
import { computeSharedDomainScores } from '@/lib/scoring/sharedScores';
import { computeSessionStatus, type StatusInput } from '@/lib/scoring/status';
import type { Domain } from '@/types/records';
import type { SessionComparison, SessionWithResults } from '@/types/repository';

import { describeBaselinePosition } from './scorePositions';
import { selectResults } from './testDifferences';

/** Sentences on why the session does not compare exactly with the sessions that its status is derived from. */
export function listComparabilityRemarks(comparison: SessionComparison): string[] {
  const { session, baselineSessions } = comparison;
  const isRecallModeDifferent = baselineSessions.some(({ recallMode }) => recallMode !== session.recallMode);
  return [
    ...describePackageDifference(comparison),
    ...(isRecallModeDifferent ? [EXPLANATION_TEXT.recallModeDiffers] : []),
  ];
}

/** True if the packages differ and the session would not be `attention` on the tests that both packages share. */
export function isAttentionCausedByPackage(comparison: SessionComparison): boolean {
  const { session, baselineSessions, previousSessions } = comparison;
  const { droppedDomains } = computeSessionStatus(comparison);
  const referenceSessions = droppedDomains.length > 0 ? baselineSessions : previousSessions;
  return (
    selectOtherPackageSessions(session, referenceSessions).length > 0 &&
    computeSessionStatus(restrictToSharedTests(comparison)).status !== 'attention'
  );
}

/** Sentences on a dropped `domain` that has not dropped on the tests that both packages share. Otherwise empty. */
export function describePackageEffect(comparison: SessionComparison, domain: Domain): string[] {
  const { session, baselineSessions } = comparison;
  const sharedInput = restrictToSharedTests(comparison);
  const sharedBaseline = computeBaseline(sharedInput.baselineSessions);
  if (!sharedBaseline || selectOtherPackageSessions(session, baselineSessions).length === 0) return [];
  if (computeSessionStatus(sharedInput).droppedDomains.includes(domain)) return [];

  const position = describeBaselinePosition(
    sharedInput.session.domainScores[domain],
    sharedBaseline.domainScores[domain],
  );
  const addedTestSentences = session.results
    .filter((result) => result.domain === domain && selectResults(baselineSessions, result.testKey).length === 0)
    .map((result) =>
      EXPLANATION_TEXT.testNotInBaseline(
        TEST_LABELS[result.testKey],
        formatRawValue(result.testKey, result).toLowerCase(),
      ),
    );
  return [...addedTestSentences, EXPLANATION_TEXT.sharedTestsOnly(DOMAIN_LABELS[domain], position)];
}

function describePackageDifference({ session, baselineSessions, previousSessions }: SessionComparison): string[] {
  const currentLabel = PACKAGE_LABELS[session.package];
  const otherBaselineSessions = selectOtherPackageSessions(session, baselineSessions);
  if (otherBaselineSessions.length > 0) {
    const otherLabel = PACKAGE_LABELS[otherBaselineSessions[0].package];
    const isEveryTest = otherBaselineSessions.length === baselineSessions.length;
    return [EXPLANATION_TEXT.baselinePackageDiffers(currentLabel, otherLabel, isEveryTest)];
  }
  return selectOtherPackageSessions(session, previousSessions)
    .slice(0, 1)
    .map((other) => EXPLANATION_TEXT.recentPackageDiffers(currentLabel, PACKAGE_LABELS[other.package]));
}

function selectOtherPackageSessions(session: SessionWithResults, sessions: SessionWithResults[]) {
  return sessions.filter((other) => other.package !== session.package);
}

function restrictToSharedTests({ session, baselineSessions, previousSessions }: SessionComparison): StatusInput {
  const rescoreSession = ({ results }: SessionWithResults) => ({ domainScores: computeSharedDomainScores(results) });
  return {
    session: rescoreSession(session),
    baselineSessions: baselineSessions.map(rescoreSession),
    previousSessions: previousSessions.map(rescoreSession),
  };
}
