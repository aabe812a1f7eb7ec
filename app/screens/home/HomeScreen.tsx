import { QueryView } from '@/components/QueryView';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useHomeSummary } from '@/hooks/useHomeSummary';
import type { ScreenProps } from '@/types/navigation';

import { HomeHeader } from './HomeHeader';
import { HomeLinks } from './HomeLinks';
import { HomeNotices } from './HomeNotices';
import { ScoreCard } from './ScoreCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const query = useHomeSummary(person.id);

  return (
    <ScreenFrame>
      <HomeHeader
        name={displayName}
        onSwitchPerson={() => navigation.navigate('PersonSwitcher')}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      <QueryView query={query}>
        {(summary) => (
          <ScreenBody>
            <ScoreCard
              summary={summary}
              onStart={() => navigation.navigate('PackagePicker')}
              onResume={(sessionId) => navigation.navigate('TestRunner', { sessionId })}
              onOpenResults={(sessionId) => navigation.navigate('Results', { sessionId })}
            />
            <HomeNotices summary={summary} onOpen={(route) => navigation.navigate(route)} />
            <HomeLinks summary={summary} onOpen={(route) => navigation.navigate(route)} />
          </ScreenBody>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
