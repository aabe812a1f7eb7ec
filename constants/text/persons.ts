export const PERSON_FORM_TEXT = {
  firstTitle: 'Who is this for?',
  firstMessage: 'Yourself, or someone you care for. You can add more people later.',
  addTitle: 'Add a person',
  editTitle: 'Edit person',
  save: 'Save',

  name: 'Name',
  nameHint: 'A first name or nickname is enough.',
  nameRequired: (maxLength: number) => `Enter a name of 1 to ${maxLength} characters.`,
  nameInvisible: 'This name has no visible characters. Use at least one letter, number or symbol.',
  nameTooLong: (length: number, maxLength: number) => `This name has ${length} characters. Use 1 to ${maxLength}.`,
  nameOverloaded: 'One character in this name has too many accents or marks. Please type it again.',
  nameTaken: 'Someone with this name and birth year is already here. Add an initial to tell them apart.',

  birthYear: 'Birth year',
  birthYearHint: 'Four digits, such as 1958.',
  birthYearRange: (minYear: number, maxYear: number, minAge: number, maxAge: number) =>
    `a four-digit year from ${minYear} to ${maxYear}, for an age of ${minAge} to ${maxAge}`,
  youngAgeNote: 'Fivefold was designed for people aged 45 and over. You are still welcome to use it.',

  dominantHand: 'Dominant hand',
  dominantHandHint: 'The main buttons in the tests move to this side.',
  handOptions: [
    { value: 'left', label: 'Left' },
    { value: 'right', label: 'Right' },
  ],

  recallMode: 'Word recall',
  recallModeHint: 'Keep to one way, so that results can be compared.',
  recallModeOptions: [
    { value: 'grid', label: 'Choose from a grid', description: 'Pick out the words you saw' },
    { value: 'typed', label: 'Type the words', description: 'Harder, with nothing to prompt you' },
  ],
} as const;

export const PERSON_SWITCHER_TEXT = {
  title: 'People',
  subtitle: 'Choose whose results to show',
  add: 'Add a person',
  nameWithBirthYear: (name: string, birthYear: number) => `${name} (${birthYear})`,
  lastTest: (date: string) => `Last test ${date}`,
  noTests: 'No tests yet',
  testDue: 'Test due',
  profileDue: 'Profile due',
  edit: 'Edit',
  editPerson: (name: string) => `Edit ${name}`,
  delete: 'Delete',
  deletePerson: (name: string) => `Delete ${name}`,
  deleteTitle: (name: string) => `Delete ${name}?`,
  deleteMessage: 'All of their tests, screenings, risk profiles and reminders will be erased. This cannot be undone.',
  confirmDelete: 'Delete person',
};
