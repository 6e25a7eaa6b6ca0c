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
  untilSlot: 'in {{minutes}} min',
  wait: '{{minutes}} min',
  excess: '+{{minutes}} min',
  spoken: {
    untilSlot: 'Slot starts in {{minutes}} min',
    wait: 'Wait of {{minutes}} min, within tolerance',
    excess: '{{minutes}} min over the agreed wait',
  },
} as const;
