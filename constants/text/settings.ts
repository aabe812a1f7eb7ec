import type { Appearance, Seasons, TextSize } from '@/types/records';

export const SETTINGS_TEXT = {
  title: 'Settings',
  reminders: 'Reminders',
  remindersFor: (name: string) => `For ${name}`,
  remindersSummary: (name: string, summary: string) => `${summary} for ${name}`,
  remindersOff: 'Off',
  remindersMonthly: 'Monthly',
  remindersAnnual: 'Yearly',
  remindersBoth: 'Monthly and yearly',
  remindersNone: (name: string) => `None set for ${name}`,
  annualReminderPending: {
    no_profile: 'The yearly one needs a risk profile.',
    overdue: 'The yearly one needs a refreshed risk profile.',
  },
  remindersFailed: 'A reminder is not set',
  seasons: 'Seasons where you live',
  seasonsHint: 'One Orientation question asks for the season.',
  display: 'Display',
  textSize: 'Text size',
  appearance: 'Appearance',
  data: 'Your data',
  noCloudTitle: 'There is no cloud copy',
  noCloudMessage:
    'If this phone is lost or Fivefold is removed, the history goes with it. An export is a copy to keep or pass on. It cannot be loaded back in.',
  export: 'Export all data',
  neverExported: 'No export made yet',
  lastExport: (date: string) => `Last made ${date}`,
  deleteAll: 'Delete all data',
  deleteAllSummary: 'For everyone on this phone',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'Every person, result, screening, risk profile and reminder is removed from this phone. This cannot be undone.',
  deleteAllConfirm: 'Delete everything',
  deletePhrase: 'delete',
  about: 'About',
  version: (version: string) => `Version ${version}`,
};

export const EXPORT_TEXT = {
  preparing: 'Preparing the file…',
  unavailableTitle: 'Sharing is not available',
  unavailableMessage:
    'This phone cannot share files at the moment. The file is kept inside Fivefold, and has not been sent anywhere.',
  failedTitle: 'The export did not finish',
  failedMessage: 'Your data has not been changed. Check that the phone has some free space, then try again.',
};

export const TEXT_SIZE_OPTIONS: { value: TextSize; label: string }[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'large', label: 'Large' },
];

export const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const SEASONS_OPTIONS: { value: Seasons; label: string; description: string }[] = [
  { value: 'northern', label: 'Northern', description: 'Winter is December to February' },
  { value: 'southern', label: 'Southern', description: 'Winter is June to August' },
  { value: 'none', label: 'No four seasons', description: 'Asks for the day of the month' },
];
