export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
export const PARTS_OF_DAY = ['Morning', 'Afternoon', 'Evening', 'Night'];
export const SEASONS = ['Spring', 'Summer', 'Autumn', 'Winter'];

export const ORIENTATION_TEXT = {
  steps: [
    'Answer 5 questions about today.',
    'Go from memory, without a clock or calendar.',
    'Choose an answer, then tap Confirm.',
  ],
  questions: {
    practice: 'How many hours are in a day?',
    year: 'What year is it?',
    month: 'What month is it?',
    weekday: 'What day of the week is it?',
    part_of_day: 'What part of the day is it?',
    season: 'What season is it?',
    day_of_month: 'What day of the month is it?',
  },
  practiceCorrect: 'A day has 24 hours. The 5 questions that follow are not timed.',
  practiceWrong: 'A day has 24 hours. You can change your choice until you tap Confirm.',
};
