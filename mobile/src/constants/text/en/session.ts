export const signIn = {
  tagline: 'From gate to receipt',
  title: 'Sign in',
  intro: 'Use your company account.',
  email: 'Company e-mail',
  password: 'Password',
  submit: 'Sign in',
  noAccount: 'No account? Ask your company administrator.',
  expired: 'Your session has expired. Sign in again; unsent changes are kept.',
  timeout: 'The server took too long to answer. Try again.',
  unreachable: 'The server could not be reached. Check your connection and try again.',
  storage_failed: 'This phone could not store your sign-in. Free some space and try again.',
  backlog_one: '{{count}} unsent change is saved on this phone. It syncs when the person who made it signs in.',
  backlog_other: '{{count}} unsent changes are saved on this phone. They sync when the person who made them signs in.',
  colleagueBacklog: 'A colleague has unsent changes on this phone. They sync when that colleague signs in.',
} as const;

export const server = {
  title: 'Server',
  notSet: 'Set the server address',
  current: 'Server: {{address}}',
  label: 'Server address',
  placeholder: 'docks.example.com',
  hint: 'Your company administrator has this address.',
} as const;

export const account = {
  appearance: 'Appearance',
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
  thisPhone: 'This phone',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutHint: 'You will need a connection to sign in again.',
  unsent_one: '{{count}} change has not been sent. It stays on this phone, and syncs only when you sign in here again.',
  unsent_other:
    '{{count}} changes have not been sent. They stay on this phone, and sync only when you sign in here again.',
  signOutAnyway: 'Sign out anyway',
  stay: 'Stay signed in',
} as const;
