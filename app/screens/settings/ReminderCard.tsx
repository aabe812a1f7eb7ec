import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { RowContent, rowStyles } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { REMINDERS_TEXT } from '@/constants/text/reminders';
import { useServices } from '@/contexts/ServicesContext';
import { formatOrdinalDay } from '@/lib/reminders/calendar';
import type { ReminderChoice } from '@/lib/reminders/reminderOverview';

import { DayPicker } from './DayPicker';
import { ExpandableRow } from './ExpandableRow';

const TILES = {
  monthly_test: { icon: 'calendar-check', color: 'primary' },
  annual_profile: { icon: 'heart-pulse', color: 'emotions' },
} as const;

interface ReminderCardProps {
  savedChoice: ReminderChoice;
  isBlocked: boolean;
  /** Resolves to whether `choice` was saved. */
  onSave(choice: ReminderChoice, previousChoice: ReminderChoice): Promise<boolean>;
  /** The last row: the next date, or why there is none. */
  children: ReactNode;
}

export function ReminderCard({ savedChoice, isBlocked, onSave, children }: ReminderCardProps) {
  const { TimePicker } = useServices();
  // Changes show at once, and a second change builds on the first while that is still being saved.
  const [draftChoice, setDraftChoice] = useState<ReminderChoice | null>(null);
  const choice = draftChoice ?? savedChoice;
  const text = REMINDERS_TEXT[choice.kind];

  async function changeChoice(changes: Partial<ReminderChoice>) {
    const nextChoice = { ...choice, ...changes };
    setDraftChoice(nextChoice);
    if (!(await onSave(nextChoice, choice))) setDraftChoice(null);
  }

  return (
    <RowGroup>
      <SwitchRow
        leading={<IconTile {...TILES[choice.kind]} />}
        title={text.title}
        subtitle={isBlocked ? REMINDERS_TEXT.notificationsOff : text.subtitle}
        value={choice.enabled}
        onChange={(enabled) => changeChoice({ enabled })}
      />
      {choice.enabled && choice.kind === 'monthly_test' && (
        <ExpandableRow
          title={REMINDERS_TEXT.day}
          subtitle={REMINDERS_TEXT.chosenDay(formatOrdinalDay(choice.dayOfMonth))}
        >
          <DayPicker dayOfMonth={choice.dayOfMonth} onChange={(dayOfMonth) => changeChoice({ dayOfMonth })} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {REMINDERS_TEXT.dayHint}
          </AppText>
        </ExpandableRow>
      )}
      {choice.enabled && (
        <View style={rowStyles.row}>
          <RowContent
            title={REMINDERS_TEXT.time}
            accessory={
              <TimePicker label={text.timeLabel} time={choice.time} onChange={(time) => changeChoice({ time })} />
            }
          />
        </View>
      )}
      {choice.enabled && children}
    </RowGroup>
  );
}
