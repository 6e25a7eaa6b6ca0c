export const lists = {
  offline: 'Offline – this may be out of date',
  notRefreshed: 'This could not be refreshed. Try again.',
  moreFailed: 'The rest could not be loaded. Try again.',
  notFound: 'This is not available',
  notFoundHint: 'It may belong to a location that you are not assigned to.',
} as const;

export const period = {
  title: 'Dates',
  any: 'Any date',
  today: 'Today',
  yesterday: 'Yesterday',
  week: 'Last 7 days',
  month: 'Last 30 days',
  range: '{{from}} – {{to}}',
  from: 'From',
  to: 'To',
  apply: 'Use these dates',
} as const;

export const filters = { named: '{{name}}: {{value}}' } as const;

export const search = {
  what: 'Search for',
  type: { schedules: 'Schedules', orders: 'Orders', invoices: 'Invoices' },
  text: 'Start of a plate, ticket, order or invoice number',
  placeholder: 'Plate, ticket or number',
  clearText: 'Clear the text',
  status: 'Status',
  anyStatus: 'Any status',
  empty: { schedules: 'No schedules found', orders: 'No orders found', invoices: 'No invoices found' },
  emptyHint: 'Type the start of a plate, ticket, order or invoice number, or widen the filters.',
  nothingYetHint: 'They appear here as soon as deliveries are booked.',
  clear: 'Clear filters',
} as const;

export const orders = {
  title: 'Order',
  section: 'Orders',
  number: 'Number',
  expected: 'Expected',
  expectedOn: 'Expected {{day}}',
  statusLabel: 'Status',
  status: { open: 'Open', partial: 'Partial', received: 'Received', cancelled: 'Cancelled' },
  schedules: 'Linked schedules',
  noSchedules: 'No linked schedules',
  noSchedulesHint: 'None of your locations has a delivery for this order.',
} as const;

export const invoices = {
  title: 'Invoice',
  number: 'Number',
  series: 'Series',
  ofSeries: 'Series {{series}}',
  issued: 'Issued',
  issuedOn: 'Issued {{day}}',
  total: 'Total',
  accessKey: 'Access key',
  schedule: 'Linked schedule',
  empty: 'No invoices',
  emptyHint: 'This delivery was booked without any.',
} as const;

export const indicators = {
  total: 'Total appointments',
  approvalRate: 'Approval rate',
  noShowRate: 'No-show rate',
  avgResponse: 'Average response time',
  dockOccupancy: 'Dock occupancy',
  byVehicle: 'Efficiency by vehicle type',
  byCargo: 'Efficiency by cargo type',
  measure: 'Mean minutes from arrival to receipt',
  received: '{{total}} received',
  onTime: '{{share}} on time',
  hazardousShort: 'Hazmat',
  noneReceived: 'No deliveries were received in this period.',
  empty: 'No appointments in this period. Pick other dates or another location.',
} as const;
