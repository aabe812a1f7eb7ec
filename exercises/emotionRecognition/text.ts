export const EMOTION_LABELS = {
  happy: 'Happy',
  sad: 'Sad',
  angry: 'Angry',
  afraid: 'Afraid',
  surprised: 'Surprised',
  disgusted: 'Disgusted',
};

export const EMOTION_TEXT = {
  steps: ['Look at each of 12 faces.', 'Choose the feeling it shows, then tap Confirm.'],
  question: 'Which feeling is this?',
  formatFaceLabel: (faceNumber: number) => `Face ${faceNumber}`,
  practiceAnswer: 'Sleepy',
  practiceDistractors: ['Excited', 'Curious', 'Proud'],
  practiceCorrect: 'Yes, that face is sleepy. The 12 faces that follow are not timed.',
  practiceWrong: 'That face is sleepy: the eyes are closed in a yawn. Look at the eyes, brows and mouth.',
};
