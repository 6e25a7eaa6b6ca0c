export const steps = {
  action: {
    arrived: 'Record arrival',
    unloading: 'Start unloading',
    verifying: 'Start verification',
    received: 'Record receipt',
  },
  confirmTitle: 'Confirm this step',
  confirmHint: 'Recorded with your name and the time.',
  confirm: 'Confirm',
  done: '{{step}} at {{time}}',
  notYet: '{{step}}: not yet',
} as const;

export const bays = {
  assign: 'Assign dock/parking',
  title: 'Dock or parking',
  dock: 'Docks',
  parking: 'Parking',
  free: 'Free',
  current: 'Assigned to this delivery',
  heldBy: 'Held by {{plates}}',
  held: 'Held by another truck',
  parked: 'Parked here: {{plates}}',
  inactive: 'Deactivated',
  unassigned: 'Not assigned',
  empty: 'No docks or spaces yet',
  emptyHint: 'An administrator adds them in Settings.',
  cleared: 'Arrival recorded, but {{bay}} is not available. Assign another.',
} as const;

export const delivery = {
  title: 'Delivery',
  notFound: 'This delivery is not available',
  notFoundHint: 'It may belong to a location that you are not assigned to.',
  pending: 'Saved on this phone, waiting to sync',
  conflicted: 'A change of yours was not applied',
  rejected: 'Rejected: {{reason}}',
  awaitingConfirmation: 'Awaiting confirmation by a coordinator',
  appointment: 'Appointment',
  slot: 'Slot',
  location: 'Location',
  ticket: 'Ticket',
  supplier: 'Supplier',
  taxId: 'Tax ID',
  load: 'Vehicle and cargo',
  driver: 'Driver',
  plate: 'Plate',
  vehicle: 'Vehicle',
  cargo: 'Cargo',
  weight: 'Weight',
} as const;

export const notes = {
  label: 'New note',
  placeholder: 'Seal number, damage, missing items…',
  add: 'Add note',
  empty: 'No notes yet',
  emptyHint: 'Notes are shared with everyone at this location.',
} as const;

export const history = {
  event: {
    requested: 'Appointment requested',
    confirmed: 'Appointment confirmed',
    rejected: 'Appointment rejected',
    rescheduled: 'Appointment rescheduled',
    cancelled: 'Appointment cancelled',
    arrived: 'Arrived at the gate',
    unloading: 'Unloading started',
    verifying: 'Verification started',
    received: 'Delivery received',
    no_show: 'Marked as a no-show',
    no_show_withdrawn: 'No-show withdrawn',
    bay_assigned: '{{bay}} assigned',
    bay_cleared: '{{bay}} cleared',
    note_added: 'Note added',
    photo_added: 'Photo added',
  },
  clearedBecause: {
    dock_taken: 'Another truck held it when this one arrived.',
    bay_inactive: 'It had been deactivated when this truck arrived.',
  },
  withdrawnBecause: 'The truck had arrived before the deadline.',
  moved: 'From {{from}} to {{to}}',
  automatic: 'Automatic',
  syncedAt: 'Synced at {{time}}',
} as const;
