import { useCallback } from 'react';

import { COMMON_TEXT } from '@/constants/text/common';
import { PERSON_SWITCHER_TEXT } from '@/constants/text/persons';
import { useAppState } from '@/contexts/appStore';
import { useServices } from '@/contexts/ServicesContext';
import { getDisplayName } from '@/lib/persons/name';
import { loadPersonSummaries } from '@/lib/persons/personSummary';
import type { Person } from '@/types/records';
import type { Repository } from '@/types/repository';

import { useDialog } from './useDialog';
import { useRepositoryMutation } from './useRepositoryMutation';
import { useRepositoryQuery } from './useRepositoryQuery';
import { useSettings } from './useSettings';

export function usePersonSwitcher() {
  const { clock, files } = useServices();
  const persons = useAppState((state) => state.persons);
  const showDialog = useDialog();
  const runDeletion = useRepositoryMutation(COMMON_TEXT.deleteFailedTitle);
  const { updateSettings } = useSettings();
  const query = useRepositoryQuery(
    useCallback((repository: Repository) => loadPersonSummaries(repository, clock.getEpochMs()), [clock]),
  );

  /** Resolves to whether the choice was saved. */
  function selectPerson(person: Person): Promise<boolean> {
    return updateSettings({ activePersonId: person.id });
  }

  async function requestDeletion(person: Person) {
    const choice = await showDialog({
      title: PERSON_SWITCHER_TEXT.deleteTitle(getDisplayName(person, persons)),
      message: PERSON_SWITCHER_TEXT.deleteMessage,
      icon: 'trash-can',
      tone: 'danger',
      confirmationPhrase: person.name,
      actions: [{ value: 'delete', label: PERSON_SWITCHER_TEXT.confirmDelete, variant: 'danger' }],
      dismissLabel: COMMON_TEXT.cancel,
    });
    if (choice !== 'delete') return;

    await runDeletion(async (repository) => {
      // Cached exports hold the person's records. They go first, so that a failure leaves the person to delete again.
      await files.clearCache();
      await repository.deletePerson(person.id);
    });
  }

  return { query, selectPerson, requestDeletion };
}
