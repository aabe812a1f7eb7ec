export const RECOVERY_TEXT = {
  corrupt: {
    title: 'The saved data is damaged',
    message: 'Nothing has been deleted. Before anything else, export what can still be read.',
  },
  newer_version: {
    title: 'Please update Fivefold',
    message:
      'The data on this phone was saved by a newer version, and has been left untouched. Install the latest version over this one. Do not remove the app, as that deletes the data.',
  },
  full: {
    title: 'This phone’s storage is full',
    message: 'Fivefold needs a little free space to open. Nothing has been lost. Free some space, then try again.',
  },
  unknown: {
    title: 'The saved data did not open',
    message: 'Nothing has been changed or deleted. Try again, and restart the phone if it keeps happening.',
  },
  renderErrorTitle: 'Something went wrong',
  renderErrorMessage: 'This screen could not be shown. Everything that was already saved is still on this phone.',
  exportReadable: 'Export what can be read',
  exportReadableSummary: 'A copy to keep or pass on',
  exportRaw: 'Export the raw file',
  exportRawSummary: 'A specialist may recover more',
  tryAgainSummary: 'Open the data once more',
  completeExportTitle: 'Every record could be read',
  partialExportTitle: 'Some records could not be read',
  exportContents: (testCount: string, screeningCount: string, profileCount: string) =>
    `The export holds ${testCount}, ${screeningCount} and ${profileCount}.`,
  nothingReadableTitle: 'No records could be read',
  nothingReadableMessage: 'There is nothing to put in this export. The data on this phone has not been changed.',
  startAfresh: 'Start afresh',
  startAfreshSummary: 'Deletes the damaged data',
  startAfreshTitle: 'Start afresh?',
  startAfreshMessage:
    'All saved data and reminders are removed from this phone. This cannot be undone, so export what you want to keep first.',
  startAfreshConfirm: 'Delete and start afresh',
  startAfreshFailedTitle: 'The data was not deleted',
  startAfreshFailedMessage: 'Restart the phone, then try again.',
};
