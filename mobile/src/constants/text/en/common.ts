export const common = {
  appName: 'Dock Scheduling',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  tryAgain: 'Try again',
  refresh: 'Refresh',
  loading: 'Loading',
  none: '–',
  minutes: '{{minutes}} min',
  kilograms: '{{weight}} kg',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  failedTitle: 'This could not be loaded',
  failedHint: 'Wait a moment and try again.',
  offlineTitle: 'No connection',
  offlineHint: 'This loads when the signal is back.',
  crashTitle: 'Something went wrong',
  crashHint: 'Everything you recorded is still saved on this phone.',
  discardTitle: 'Discard what you typed?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
} as const;

export const formats = {
  locale: 'en-US',
  time: 'HH:mm',
  day: 'd MMM yyyy',
  shortDay: 'd MMM',
  weekday: 'EEE, d MMM',
  dayAndTime: 'd MMM, HH:mm',
} as const;

export const tabs = { Panel: 'Panel', Search: 'Search', Indicators: 'Indicators', Settings: 'Settings' } as const;

export const detailTabs = {
  Delivery: 'Delivery',
  Invoices: 'Invoices',
  Attachments: 'Attachments',
  Notes: 'Notes',
  History: 'History',
} as const;
