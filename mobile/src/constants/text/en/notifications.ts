export const inbox = {
  title: 'Notifications',
  bellUnread: 'Notifications, {{total}} unread',
  unread: 'New',
  readAll: 'Mark all as read',
  slot: 'Slot {{slot}}',
  empty: 'No notifications yet',
  emptyHint: 'Requested, confirmed and rescheduled appointments appear here.',
} as const;

export const alerts = {
  section: 'Notifications',
  hint: 'These switch the alert that shows while the app is running. The inbox always fills.',
  channel: 'Appointments',
  offTitle: 'Notifications are off',
  undetermined: 'Allow them to be alerted. The inbox fills either way.',
  deniedOnPhone:
    'To be alerted, open the phone’s settings and allow notifications for this app. The inbox still fills.',
  deniedInBrowser: 'To be alerted, allow notifications in the browser’s site settings. The inbox still fills.',
  allow: 'Allow notifications',
} as const;
