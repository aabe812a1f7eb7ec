import { RESULTS_TEXT } from '@/constants/text/results';
import { computeBaseline } from '@/lib/scoring/baseline';
import type { TestKey } from '@/types/records';
import type { SessionComparison } from '@/types/repository';

import { ContextEditor } from './ContextEditor';
import { DomainScoreList } from './DomainScoreList';
import { SavedContext } from './SavedContext';
import { SectionIntro } from './SectionIntro';
import { SummaryCard } from './SummaryCard';
import { TestResultList } from './TestResultList';

interface CompletedResultsProps {
  comparison: SessionComparison;
  isContextEditable: boolean;
  /** `y` is an offset in the scrolling content. */
  onScrollTo(y: number): void;
  onOpenTest(testKey: TestKey): void;
}

export function CompletedResults({ comparison, isContextEditable, onScrollTo, onOpenTest }: CompletedResultsProps) {
  const { session } = comparison;
  const baselineScores = computeBaseline(comparison.baselineSessions)?.domainScores;

  return (
    <>
      <SummaryCard comparison={comparison} baselineScores={baselineScores} />
      <SectionIntro
        title={RESULTS_TEXT.domainsTitle}
        caption={baselineScores ? RESULTS_TEXT.domainsCaptionWithBaseline : RESULTS_TEXT.domainsCaption}
      />
      <DomainScoreList scores={session.domainScores} baselineScores={baselineScores} />
      {isContextEditable ? (
        <ContextEditor session={session} onScrollTo={onScrollTo} />
      ) : (
        <SavedContext context={session} />
      )}
      <SectionIntro title={RESULTS_TEXT.testsTitle} caption={RESULTS_TEXT.testsCaption} />
      <TestResultList results={session.results} recallMode={session.recallMode} onOpenTest={onOpenTest} />
    </>
  );
}
