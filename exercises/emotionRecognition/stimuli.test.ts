import { createFaceQuestions } from './stimuli';

const QUESTIONS = createFaceQuestions({ round: 'scored', seed: 1 });

describe('createFaceQuestions', () => {
  it('shows 12 different faces', () => {
    expect([QUESTIONS.length, new Set(QUESTIONS.map((question) => question.faceId)).size]).toEqual([12, 12]);
  });

  it('shows each of the 6 emotions twice', () => {
    const answers = QUESTIONS.flatMap((question) => question.acceptedAnswers).sort();

    expect(answers).toEqual(
      ['Afraid', 'Angry', 'Disgusted', 'Happy', 'Sad', 'Surprised'].flatMap((label) => [label, label]),
    );
  });

  it('accepts the emotion that the face is named for', () => {
    expect(QUESTIONS.find((question) => question.faceId === 'afraid-2')?.acceptedAnswers).toEqual(['Afraid']);
  });

  it('orders the faces by seed', () => {
    expect(createFaceQuestions({ round: 'scored', seed: 2 })).not.toEqual(QUESTIONS);
  });

  it('offers no scored emotion in practice', () => {
    const [practice] = createFaceQuestions({ round: 'practice', seed: 1 });

    expect(practice.options.filter((option) => QUESTIONS[0].options.includes(option))).toEqual([]);
  });
});
