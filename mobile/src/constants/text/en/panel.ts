export const panel = {
  today: 'Today',
  deliveries_one: '{{count}} delivery',
  deliveries_other: '{{count}} deliveries',
  filter: 'Show',
  all: 'All',
  carriedOver: 'Carried over',
  group: '{{name}} · {{total}}',
  empty: 'No deliveries scheduled today',
  emptyHint: 'New bookings appear here at once.',
  noBay: 'No dock',
  pending: 'Waiting to sync',
  conflicted: 'Change not applied',
  offline: 'Offline',
  offlineSince: 'Offline – last updated {{time}}',
} as const;

export const locations = {
  title: 'Location',
  all: 'All locations',
  change: 'Location: {{name}}',
} as const;
