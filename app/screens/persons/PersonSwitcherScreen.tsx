import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { PERSON_SWITCHER_TEXT } from '@/constants/text/persons';
import { SPACING } from '@/constants/theme';
import { useActivePerson } from '@/hooks/useActivePerson';
import { usePersonSwitcher } from '@/hooks/usePersonSwitcher';
import type { ScreenProps } from '@/types/navigation';
import type { Person } from '@/types/records';

import { PersonCard } from './PersonCard';

export function PersonSwitcherScreen({ navigation }: ScreenProps<'PersonSwitcher'>) {
  const activePerson = useActivePerson();
  const { query, selectPerson, requestDeletion } = usePersonSwitcher();

  async function switchToPerson(person: Person) {
    const isSelected = person.id === activePerson.id || (await selectPerson(person));
    if (isSelected) navigation.popTo('Home');
  }

  const addButton = (
    <Button label={PERSON_SWITCHER_TEXT.add} icon="user-plus" onPress={() => navigation.navigate('AddPerson')} />
  );

  return (
    <Screen title={PERSON_SWITCHER_TEXT.title} subtitle={PERSON_SWITCHER_TEXT.subtitle}>
      <QueryView query={query}>
        {(summaries) => (
          <ScreenBody footer={addButton}>
            <View role="radiogroup" aria-label={PERSON_SWITCHER_TEXT.title} style={styles.list}>
              {summaries.map((summary) => (
                <PersonCard
                  key={summary.person.id}
                  summary={summary}
                  isActive={summary.person.id === activePerson.id}
                  onSelect={() => switchToPerson(summary.person)}
                  onEdit={() => navigation.navigate('EditPerson', { personId: summary.person.id })}
                  onDelete={() => requestDeletion(summary.person)}
                />
              ))}
            </View>
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
