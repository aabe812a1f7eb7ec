import { screen } from '@testing-library/react-native';

import { StorageError } from '@/lib/db/storageError';
import { buildPerson } from '@/test/builders/records';
import { pressButton, pressControl } from '@/test/support/actions';
import { backgroundApp, createOnboardedDevice, renderApp } from '@/test/support/renderApp';

const THREE_YES = ['Yes', 'Yes', 'Yes', 'Sometimes', 'No', 'No', 'No', 'No', 'No', 'No', 'No'];
const TWO_YES = ['Sometimes', ...THREE_YES.slice(1)];
const DOCTOR_ADVICE = 'Discuss these results with a doctor';

async function beginScreening(respondent = /^Self/) {
  const device = await createOnboardedDevice();
  await renderApp(device.services);
  await pressButton(/^Screening/);
  await pressControl('radio', respondent);
  await pressButton('Begin');
  return device;
}

async function giveAnswers(answers: string[]) {
  for (const answer of answers) {
    await pressControl('radio', answer);
    await pressButton(/^(Next|Finish)$/);
  }
}

describe('Screening', () => {
  it('acceptance check 7: flags 3 "yes" answers, advises a doctor and appears in History', async () => {
    await beginScreening();

    await giveAnswers(THREE_YES);

    expect(screen.getByLabelText('3 of 11 answers flagged')).toBeOnTheScreen();
    expect(screen.getByText(DOCTOR_ADVICE)).toBeOnTheScreen();
    expect(screen.getByText('Getting lost in familiar places')).toBeOnTheScreen();

    await pressButton('Done');
    await pressButton(/^History/);
    await pressButton(/^(?!Delete).*3 flagged/);

    expect(screen.getByLabelText('3 of 11 answers flagged')).toBeOnTheScreen();
  });

  it('opens the report from the advice', async () => {
    await beginScreening();
    await giveAnswers(THREE_YES);

    await pressButton('Report for your doctor');

    expect(screen.getByRole('button', { name: 'Share the PDF' })).toBeOnTheScreen();
  });

  it('lists "sometimes" apart and does not count it toward the advice', async () => {
    await beginScreening();

    await giveAnswers(TWO_YES);

    expect(screen.getByLabelText('2 of 11 answers flagged')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Sometimes, not counted' })).toBeOnTheScreen();
    expect(screen.queryByText(DOCTOR_ADVICE)).toBeNull();
  });

  it('words the questions for an observer', async () => {
    await beginScreening(/^Observer/);

    expect(screen.getByRole('heading', { name: /^Do they forget conversations/ })).toBeOnTheScreen();
  });

  it('stays on an unanswered question', async () => {
    await beginScreening();

    await pressButton('Next');

    expect(screen.getByText('Choose Yes, Sometimes or No to go on.')).toBeOnTheScreen();
    expect(screen.getByText('Question 1 of 11')).toBeOnTheScreen();
  });

  it('shows the earlier answer after Back', async () => {
    await beginScreening();
    await giveAnswers(['Sometimes']);

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Sometimes' })).toBeChecked();
  });

  it('asks before it discards answers', async () => {
    const { person, repository } = await beginScreening();
    await giveAnswers(['Yes']);

    await pressButton('Close screening');
    await pressButton('Leave without saving');

    expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
    expect(await repository.listScreenings(person.id, null)).toEqual([]);
  });

  it('keeps the answers after a failed save, and then saves them once', async () => {
    const { person, repository } = await beginScreening();
    jest.spyOn(repository, 'saveScreening').mockRejectedValueOnce(new StorageError('full', 'injected write failure'));
    await giveAnswers(THREE_YES);

    await pressButton('Cancel');
    await pressButton('Finish');

    expect(await repository.listScreenings(person.id, null)).toMatchObject([{ flaggedCount: 3 }]);
  });

  it('saves to the person for whom it was opened, even if the active person changes', async () => {
    const { person, repository, services } = await beginScreening();
    await repository.createPerson(buildPerson({ name: 'Joseph' }));
    await backgroundApp(services, 1000);

    await giveAnswers(THREE_YES);

    expect((await repository.readSnapshot()).screenings).toMatchObject([{ personId: person.id }]);
  });
});
