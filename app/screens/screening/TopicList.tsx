import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { SCREENING_RESULT_TEXT } from '@/constants/text/screening';
import { listQuestionsByAnswer } from '@/lib/screening/screeningRules';
import type { ScreeningAnswer } from '@/types/records';

const SECTIONS = {
  yes: { title: SCREENING_RESULT_TEXT.flagged, color: 'warning' },
  sometimes: { title: SCREENING_RESULT_TEXT.sometimes, color: 'primary' },
} as const;

/** The topics that were given `answer`. Renders nothing if there are none. */
export function TopicList({ answers, answer }: { answers: ScreeningAnswer[]; answer: keyof typeof SECTIONS }) {
  const { title, color } = SECTIONS[answer];
  const questions = listQuestionsByAnswer(answers, answer);
  if (questions.length === 0) return null;

  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {questions.map(({ topic, icon }) => (
          <ListRow key={topic} leading={<IconTile icon={icon} color={color} />} title={topic} />
        ))}
      </RowGroup>
    </>
  );
}
