import { BASELINE_SESSION_COUNT } from '@/constants/tests';
import { EXPLANATION_TEXT } from '@/constants/text/explanation';
import { DOMAIN_LABELS } from '@/constants/text/labels';
import { computeBaseline, type Baseline } from '@/lib/scoring/baseline';
import { computeSessionStatus } from '@/lib/scoring/status';
import type { Domain, SessionStatus } from '@/types/records';
import type { SessionComparison } from '@/types/repository';

import { describePackageEffect, isAttentionCausedByPackage, listComparabilityRemarks } from './comparability';
import { describeBaselinePosition, describeRecentPosition } from './scorePositions';
import { describeResult, listTestDifferences, type TestDifference } from './testDifferences';

export interface StatusDetail {
  domain: Domain;
  text: string;
}

export interface StatusExplanation {
  /** Why the status applies, in points. */
  reason: string;
  /** The results behind `reason`, in raw units. */
  details: StatusDetail[];
  /** Differences in package or recall mode that limit the comparison. */
  remarks: string[];
  nextStep: string;
  /** Set for `attention` only. Show it with the full and with the short form. */
  urgentAdvice: string | null;
  /** The form for a small card. */
  short: { headline: string; detail: string | null; nextStep: string };
}

interface Reasoning extends Pick<StatusExplanation, 'reason' | 'details'> {
  headline: string;
}

type NextStepKey = keyof typeof EXPLANATION_TEXT.nextSteps;

const MAX_COMPOSITE_DETAIL_COUNT = 2;

export function explainStatus(comparison: SessionComparison): StatusExplanation {
  const { status, compositeChange, droppedDomains } = computeSessionStatus(comparison);
  const baseline = computeBaseline(comparison.baselineSessions);
  if (baseline === null || compositeChange === null) return explainMissingBaseline(comparison.session.completionOrder);

  const { headline, reason, details } =
    droppedDomains.length > 0
      ? explainDroppedDomains(comparison, baseline, droppedDomains)
      : explainCompositeChange(comparison, baseline, status, compositeChange);
  const nextStepKey = selectNextStep(comparison, status);
  const shortDetail = nextStepKey === 'packageChange' ? EXPLANATION_TEXT.packageExplainsStatus : details.at(0)?.text;

  return {
    reason,
    details,
    remarks: listComparabilityRemarks(comparison),
    nextStep: EXPLANATION_TEXT.nextSteps[nextStepKey],
    urgentAdvice: status === 'attention' ? EXPLANATION_TEXT.urgentAdvice : null,
    short: {
      headline,
      detail: shortDetail ?? null,
      nextStep: EXPLANATION_TEXT.shortNextSteps[nextStepKey],
    },
  };
}

function explainMissingBaseline(sessionCount: number): StatusExplanation {
  const progress = EXPLANATION_TEXT.baselineProgress(sessionCount, BASELINE_SESSION_COUNT);
  return {
    reason: `${progress} ${EXPLANATION_TEXT.baselinePurpose}`,
    details: [],
    remarks: [],
    nextStep: EXPLANATION_TEXT.nextSteps.noBaseline,
    urgentAdvice: null,
    short: { headline: progress, detail: null, nextStep: EXPLANATION_TEXT.shortNextSteps.noBaseline },
  };
}

function explainDroppedDomains(comparison: SessionComparison, baseline: Baseline, domains: Domain[]): Reasoning {
  const [domain] = domains;
  const position = describeBaselinePosition(comparison.session.domainScores[domain], baseline.domainScores[domain]);
  const headline =
    domains.length === 1
      ? EXPLANATION_TEXT.droppedDomain(DOMAIN_LABELS[domain], position)
      : EXPLANATION_TEXT.droppedDomains(domains.map((droppedDomain) => DOMAIN_LABELS[droppedDomain]));
  // One test for each of several domains keeps the next step near the top of the screen.
  const maxTestCount = domains.length === 1 ? Infinity : 1;
  const details = domains.flatMap((droppedDomain) => listDomainDetails(comparison, droppedDomain, maxTestCount));
  return { headline, reason: headline, details };
}

function listDomainDetails(comparison: SessionComparison, domain: Domain, maxTestCount: number): StatusDetail[] {
  const lowerResultSentences = listTestDifferences(comparison, 'baseline')
    .filter((difference) => difference.domain === domain && difference.scaledChange < 0)
    .slice(0, maxTestCount)
    .map(({ text }) => text);
  const sentences = [...lowerResultSentences, ...describePackageEffect(comparison, domain)];
  // A domain can be below the median of its baseline scores while no single test is below its own median.
  const resultSentences = comparison.session.results.filter((result) => result.domain === domain).map(describeResult);
  return (sentences.length > 0 ? sentences : resultSentences).map((text) => ({ domain, text }));
}

function explainCompositeChange(
  comparison: SessionComparison,
  baseline: Baseline,
  status: SessionStatus,
  compositeChange: number,
): Reasoning {
  const recentPosition = capitalizeText(describeRecentPosition(compositeChange));
  const baselinePosition = describeBaselinePosition(comparison.session.compositeScore, baseline.compositeScore);
  const isStable = status === 'stable';
  const hasSameSign = ({ scaledChange }: TestDifference) => Math.sign(scaledChange) === Math.sign(compositeChange);
  const recentDifferences = listTestDifferences(comparison, 'previous').filter(hasSameSign);
  const differences =
    recentDifferences.length > 0 ? recentDifferences : listTestDifferences(comparison, 'baseline').filter(hasSameSign);

  return {
    headline: isStable ? EXPLANATION_TEXT.inLine : EXPLANATION_TEXT.recentComparison(recentPosition),
    reason: EXPLANATION_TEXT.fullComparison(recentPosition, baselinePosition),
    details: differences
      .slice(0, isStable ? 1 : MAX_COMPOSITE_DETAIL_COUNT)
      .map(({ domain, text }) => ({ domain, text })),
  };
}

function selectNextStep(comparison: SessionComparison, status: SessionStatus): NextStepKey {
  if (status !== 'attention') return status === 'improving' ? 'improving' : 'stable';
  if (isAttentionCausedByPackage(comparison)) return 'packageChange';
  return comparison.previousSessions.at(-1)?.status === 'attention' ? 'repeatedDip' : 'singleDip';
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
