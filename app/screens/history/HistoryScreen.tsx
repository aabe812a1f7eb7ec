import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { HISTORY_TEXT } from '@/constants/text/history';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { usePersonHistory } from '@/hooks/usePersonHistory';
import type { ScreenProps } from '@/types/navigation';

import { HistoryList } from './HistoryList';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const query = usePersonHistory(person.id);

  return (
    <Screen title={HISTORY_TEXT.title} subtitle={displayName}>
      <QueryView query={query}>
        {(history) =>
          history.entries.length > 0 ? (
            <HistoryList history={history} />
          ) : (
            <ScreenBody
              footer={
                <Button
                  label={HISTORY_TEXT.startTest}
                  icon="play"
                  onPress={() => navigation.navigate('PackagePicker')}
                />
              }
            >
              <MessageState icon="chart-line" title={HISTORY_TEXT.emptyTitle} message={HISTORY_TEXT.emptyMessage} />
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
