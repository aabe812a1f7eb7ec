import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { REMINDERS_TEXT } from '@/constants/text/reminders';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useReminders } from '@/hooks/useReminders';
import type { ScreenProps } from '@/types/navigation';

import { ReminderCard } from './ReminderCard';
import { ReminderStatusView } from './ReminderStatusView';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const { query, saveReminder, retryScheduling, openSystemSettings } = useReminders(person.id);

  return (
    <Screen title={REMINDERS_TEXT.title} subtitle={displayName}>
      <QueryView query={query}>
        {({ permission, monthly, annual }) => (
          <ScreenBody>
            {permission === 'denied' && (
              <Notice
                icon="bell-slash"
                tone="warning"
                title={REMINDERS_TEXT.blockedTitle}
                message={REMINDERS_TEXT.blockedMessage}
              >
                <Button label={REMINDERS_TEXT.openSystemSettings} variant="outline" onPress={openSystemSettings} />
              </Notice>
            )}
            {[monthly, annual].map((reminder) => (
              <ReminderCard
                key={reminder.choice.kind}
                savedChoice={reminder.choice}
                isBlocked={permission === 'denied'}
                onSave={saveReminder}
              >
                {reminder.choice.enabled && permission === 'granted' && (
                  <ReminderStatusView
                    reminder={reminder}
                    onOpenProfileForm={() => navigation.navigate('RiskProfileForm')}
                    onRetry={retryScheduling}
                  />
                )}
              </ReminderCard>
            ))}
            {permission !== 'denied' && <PermissionRow isGranted={permission === 'granted'} />}
            <AppText variant="caption" color="textSecondary" isCentered>
              {REMINDERS_TEXT.privacyNote}
            </AppText>
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

function PermissionRow({ isGranted }: { isGranted: boolean }) {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={isGranted ? 'circle-check' : 'bell'} color={isGranted ? 'success' : 'attention'} />}
        title={REMINDERS_TEXT.notifications}
        subtitle={isGranted ? REMINDERS_TEXT.permissionGranted : REMINDERS_TEXT.permissionUndetermined}
      />
    </RowGroup>
  );
}
