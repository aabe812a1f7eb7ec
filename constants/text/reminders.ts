/** Shown on the lock screen, so it names the person and holds no score or health detail. */
export const NOTIFICATION_TEXT = {
  channelName: 'Reminders',
  monthly_test: {
    title: (name: string) => `Monthly reminder for ${name}`,
    body: 'Open Fivefold when you have a few quiet minutes.',
  },
  annual_profile: {
    title: (name: string) => `Yearly reminder for ${name}`,
    body: 'It has been a year. Open Fivefold to bring the profile up to date.',
  },
};

export const REMINDERS_TEXT = {
  title: 'Reminders',
  monthly_test: {
    title: 'Monthly test',
    subtitle: 'The same day each month',
    timeLabel: 'Time of the monthly reminder',
  },
  annual_profile: {
    title: 'Yearly risk profile',
    subtitle: 'A year after the last one',
    timeLabel: 'Time of the yearly reminder',
  },
  day: 'Day',
  dayOfMonth: 'Day of the month',
  chosenDay: (ordinalDay: string) => `The ${ordinalDay} of each month`,
  dayHint: 'Up to the 28th, so that every month has it.',
  time: 'Time',
  confirmTime: 'Set time',
  nextReminder: 'Next reminder',
  dateAndTime: (date: string, time: string) => `${date} at ${time}`,
  noProfileTitle: 'No risk profile yet',
  noProfileMessage: 'This reminder starts once a profile is saved.',
  createProfile: 'Fill in the profile',
  overdueTitle: 'The profile is due for a refresh',
  overdueMessage: 'Save it again, and the next reminder is set for a year later.',
  refreshProfile: 'Refresh the profile',
  failedTitle: 'This reminder is not set',
  failedMessage: 'The phone did not accept it. Your choices are kept.',
  overLimitMessage: 'A phone holds 64 reminders at most. Turn off someone else’s to make room.',
  notificationsOff: 'Notifications off — enable in system settings',
  blockedTitle: 'Reminders cannot reach you',
  blockedMessage: 'Allow notifications for Fivefold, then come back. Your choices are kept.',
  openSystemSettings: 'Open system settings',
  notifications: 'Notifications',
  permissionGranted: 'Allowed on this phone',
  permissionUndetermined: 'The phone asks when you turn on a reminder',
  privacyNote: 'Each person has their own reminders. They show a name, and never a score or health detail.',
  scheduleFailedTitle: 'Reminders could not be updated',
  scheduleFailedMessage:
    'The phone did not accept the change, so a reminder may not arrive as planned. Your choices are kept, and Fivefold will try again the next time you open it.',
};
