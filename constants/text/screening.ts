import type { Respondent, ScreeningAnswer } from '@/types/records';

export interface ScreeningQuestion extends Record<Respondent, string> {
  topic: string;
}

/** Stored answers refer to these questions by index, so their order must not change. */
export const SCREENING_QUESTIONS: readonly ScreeningQuestion[] = [
  {
    topic: 'Forgetting recent conversations',
    self: 'Do you forget conversations from the past day or two?',
    observer: 'Do they forget conversations from the past day or two?',
  },
  {
    topic: 'Repeating questions',
    self: 'Do people tell you that they have only just answered what you are asking?',
    observer: 'Do they ask you something that you have only just answered?',
  },
  {
    topic: 'Getting lost in familiar places',
    self: 'Do you lose your way in places that you know well?',
    observer: 'Do they lose their way in places that they know well?',
  },
  {
    topic: 'Finding everyday words',
    self: 'Do you get stuck on the word for an everyday object?',
    observer: 'Do they get stuck on the word for an everyday object?',
  },
  {
    topic: 'Following a story',
    self: 'Do you lose the thread of a book, a programme or a group conversation?',
    observer: 'Do they lose the thread of a book, a programme or a group conversation?',
  },
  {
    topic: 'Putting things in odd places',
    self: 'Do you find your belongings in odd places, with no memory of putting them there?',
    observer: 'Do they put belongings in odd places, with no memory of doing so?',
  },
  {
    topic: 'Muddling familiar tasks',
    self: 'Do you muddle the steps of a familiar task, such as making a favourite meal?',
    observer: 'Do they muddle the steps of a familiar task, such as making a favourite meal?',
  },
  {
    topic: 'Leaving things on or open',
    self: 'Do you leave a tap running, the cooker on or the front door open?',
    observer: 'Do they leave a tap running, the cooker on or the front door open?',
  },
  {
    topic: 'Gauging steps and distances',
    self: 'Is it hard for you to tell how far away a step or a kerb is, even with any glasses on?',
    observer: 'Is it hard for them to tell how far away a step or a kerb is, even with any glasses on?',
  },
  {
    topic: 'Mixing up familiar people',
    self: 'Do you mix up people you know well, or take a while to recognise them?',
    observer: 'Do they mix up people they know well, or take a while to recognise them?',
  },
  {
    topic: 'Changes in mood or character',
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
