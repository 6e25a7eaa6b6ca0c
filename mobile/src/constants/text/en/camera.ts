import { PHOTO_TOO_LARGE, TICKET_NOT_FOUND } from '@dock-scheduling/domain';

export const camera = {
  deniedTitle: 'Camera access is off',
  unavailableTitle: 'The camera could not start',
  allowInSettings: 'Allow the camera in the phone’s settings',
  allowInBrowser: 'Allow the camera in the browser’s site settings',
  closeOtherApps: 'Close other apps that use it and try again',
  toScan: '{{remedy}} to read barcodes, or type the ticket code below.',
  toPhotograph: '{{remedy}} to take a photo, or go back and pick one from the gallery.',
  openSettings: 'Open settings',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
} as const;

export const scanner = {
  title: 'Scan ticket',
  button: 'Scan',
  aim: 'Point at the ticket’s barcode',
  code: 'Ticket code',
  find: 'Find ticket',
  notFound: TICKET_NOT_FOUND,
  offline: 'Offline – searching only the deliveries saved on this phone',
} as const;

export const photos = {
  camera: 'Camera',
  gallery: 'Gallery',
  take: 'Take photo',
  notTaken: 'The photo could not be taken. Try again.',
  notOpened: 'That file could not be opened as a photo. Pick another.',
  newTitle: 'New photo',
  caption: 'Caption (optional)',
  captionPlaceholder: 'Seal, damage, paperwork…',
  add: 'Add photo',
  tooLarge: PHOTO_TOO_LARGE,
  fileMissing: 'The photo is no longer on this phone',
  untitled: 'Photo',
  waiting: 'Waiting to upload',
  refused: 'Not uploaded',
  remove: 'Remove',
  empty: 'No photos yet',
  emptyHint: 'Photos of seals, damage and paperwork appear here.',
} as const;
