import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { DisclaimerFooter } from '@/components/DisclaimerFooter';
import { InputGuard } from '@/components/InputGuard';
import { MessageState } from '@/components/MessageState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { RESULTS_TEXT } from '@/constants/text/results';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useSessionResults } from '@/hooks/useSessionResults';
import type { ScreenProps } from '@/types/navigation';

import { AbandonedResults } from './AbandonedResults';
import { CompletedResults } from './CompletedResults';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>) {
  const { sessionId, isJustCompleted = false } = route.params;
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const query = useSessionResults(sessionId);
  const scrollRef = useRef<ScrollView>(null);

  // popTo returns to History if it is in the stack, and otherwise replaces this screen with it.
  const openHistory = () => navigation.popTo('History');
  // The button is where the last exercise had its confirm key, so a double tap there must not reach it.
  const homeButton = (
    <InputGuard resetKey={sessionId}>
      <Button label={RESULTS_TEXT.openHome} icon="house" onPress={() => navigation.popToTop()} />
    </InputGuard>
  );

  return (
    <Screen title={RESULTS_TEXT.title} subtitle={displayName}>
      <QueryView query={query}>
        {(results) => (
          <ScreenBody scrollRef={scrollRef} footer={homeButton}>
            {results.kind === 'completed' && (
              <CompletedResults
                comparison={results.comparison}
                isContextEditable={isJustCompleted}
                onScrollTo={(y) => scrollRef.current?.scrollTo({ y })}
                onOpenTest={(testKey) => navigation.navigate('ExerciseHistory', { testKey })}
              />
            )}
            {results.kind === 'abandoned' && <AbandonedResults session={results.session} results={results.results} />}
            {results.kind === 'missing' && (
              <MessageState icon="trash-can" title={RESULTS_TEXT.missingTitle} message={RESULTS_TEXT.missingMessage} />
            )}
            <Button label={RESULTS_TEXT.openHistory} icon="chart-line" variant="secondary" onPress={openHistory} />
            <DisclaimerFooter />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
