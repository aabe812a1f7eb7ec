import type { Respondent, ScreeningAnswer } from '@/types/records';

export interface ScreeningQuestion extends Record<Respondent, string> {
  topic: string;
  /** A FontAwesome 6 solid glyph name. */
  icon: string;
}

/** Stored answers refer to these questions by index, so their order must not change. */
export const SCREENING_QUESTIONS: readonly ScreeningQuestion[] = [
  {
    topic: 'Forgetting recent conversations',
    icon: 'comments',
    self: 'Do you forget conversations from the past day or two?',
    observer: 'Do they forget conversations from the past day or two?',
  },
  {
    topic: 'Repeating questions',
    icon: 'rotate-right',
    self: 'Do people tell you that they have only just answered what you are asking?',
    observer: 'Do they ask you something that you have only just answered?',
  },
  {
    topic: 'Getting lost in familiar places',
    icon: 'map-location-dot',
    self: 'Do you lose your way in places that you know well?',
    observer: 'Do they lose their way in places that they know well?',
  },
  {
    topic: 'Finding everyday words',
    icon: 'spell-check',
    self: 'Do you get stuck on the word for an everyday object?',
    observer: 'Do they get stuck on the word for an everyday object?',
  },
  {
    topic: 'Following a story',
    icon: 'book-open',
    self: 'Do you lose the thread of a book, a programme or a group conversation?',
    observer: 'Do they lose the thread of a book, a programme or a group conversation?',
  },
  {
    topic: 'Putting things in odd places',
    icon: 'key',
    self: 'Do you find your belongings in odd places, with no memory of putting them there?',
    observer: 'Do they put belongings in odd places, with no memory of doing so?',
  },
  {
    topic: 'Muddling familiar tasks',
    icon: 'utensils',
    self: 'Do you muddle the steps of a familiar task, such as making a favourite meal?',
    observer: 'Do they muddle the steps of a familiar task, such as making a favourite meal?',
  },
  {
    topic: 'Leaving things on or open',
    icon: 'faucet-drip',
    self: 'Do you leave a tap running, the cooker on or the front door open?',
    observer: 'Do they leave a tap running, the cooker on or the front door open?',
  },
  {
    topic: 'Gauging steps and distances',
    icon: 'stairs',
    self: 'Is it hard for you to tell how far away a step or a kerb is, even with any glasses on?',
    observer: 'Is it hard for them to tell how far away a step or a kerb is, even with any glasses on?',
  },
  {
    topic: 'Mixing up familiar people',
    icon: 'user-group',
    self: 'Do you mix up people you know well, or take a while to recognise them?',
    observer: 'Do they mix up people they know well, or take a while to recognise them?',
  },
  {
    topic: 'Changes in mood or character',
    icon: 'cloud-sun',
    self: 'Do you become anxious, irritable or suspicious in a way that is unlike you?',
    observer: 'Do they become anxious, irritable or suspicious in a way that is unlike them?',
  },
];

export const SCREENING_ANSWER_LABELS: Record<ScreeningAnswer, string> = {
  yes: 'Yes',
  sometimes: 'Sometimes',
  no: 'No',
};

export const RESPONDENT_LABELS: Record<Respondent, string> = { self: 'Self', observer: 'Observer' };

export const SCREENING_TEXT = {
  title: 'Screening',
  introTitle: 'Has anything changed?',
  introMessage:
    'Eleven questions about everyday life over the last 12 months. They take about 3 minutes, and there are no wrong answers.',
  respondent: 'Who is answering?',
  respondentOptions: [
    { value: 'self', label: RESPONDENT_LABELS.self, description: 'I am answering about myself' },
    { value: 'observer', label: RESPONDENT_LABELS.observer, description: 'I am a relative, friend or carer' },
  ],
  respondentRequired: 'Choose who is answering.',
  begin: 'Begin',

  questionNumber: (number: number, count: number) => `Question ${number} of ${count}`,
  questionPeriod: 'Count it only if it began or got worse in the last 12 months.',
  answerOptions: [
    { value: 'yes', label: SCREENING_ANSWER_LABELS.yes },
    { value: 'sometimes', label: SCREENING_ANSWER_LABELS.sometimes },
    { value: 'no', label: SCREENING_ANSWER_LABELS.no },
  ],
  answerRequired: 'Choose Yes, Sometimes or No to go on.',
  next: 'Next',
  finish: 'Finish',
  close: 'Close screening',
} as const;

export const SCREENING_RESULT_TEXT = {
  title: 'Screening result',
  flaggedCount: (count: number, total: number) => `${count} of ${total} answers flagged`,
  flaggedOf: (total: number) => `of ${total} answers flagged`,
  taken: (date: string, respondent: string) => `Taken ${date} · ${respondent}`,
  doctorTitle: 'Discuss these results with a doctor',
  doctorMessage: 'Changes like these have many causes, and some can be treated.',
  noAdviceTitle: 'Repeat this if anything changes',
  noAdviceMessage: (threshold: number) =>
    `With ${threshold} or more flagged answers, Fivefold suggests seeing a doctor. Any change that worries you is also reason enough.`,
  flagged: 'Flagged changes',
  sometimes: 'Sometimes, not counted',
  done: 'Done',
  missingTitle: 'This screening is no longer here',
  missingMessage: 'It has been deleted from this phone.',
};
