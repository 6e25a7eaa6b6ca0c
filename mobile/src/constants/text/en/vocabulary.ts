export const status = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  rejected: 'Rejected',
  rescheduled: 'Rescheduled',
  arrived: 'Arrived',
  unloading: 'Unloading',
  verifying: 'Verifying',
  received: 'Received',
  no_show: 'No-show',
  cancelled: 'Cancelled',
} as const;

export const vehicle = { van: 'Van', truck: 'Truck', semi: 'Semi', other: 'Other' } as const;

export const cargo = {
  dry: 'Dry',
  chilled: 'Chilled',
  frozen: 'Frozen',
  bulk: 'Bulk',
  hazardous: 'Hazardous',
} as const;

export const role = {
  operator: 'Receiving operator',
  coordinator: 'Scheduling coordinator',
  manager: 'Manager',
  admin: 'Administrator',
} as const;

export const timer = {
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days: '{{days}} days',
  untilSlot: 'in {{span}}',
  wait: '{{span}}',
  excess: '+{{span}}',
  spoken: {
    untilSlot: 'Slot starts in {{span}}',
    wait: 'Wait of {{span}}, within tolerance',
    excess: '{{span}} over the agreed wait',
  },
} as const;
