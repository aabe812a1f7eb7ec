import { REPORT_TEXT } from '@/constants/text/report';

import { Button } from './Button';

/** The action of a notice that suggests seeing a doctor. */
export function ReportButton({ onPress }: { onPress(): void }) {
  return <Button label={REPORT_TEXT.title} icon="file-lines" variant="outline" onPress={onPress} />;
}
