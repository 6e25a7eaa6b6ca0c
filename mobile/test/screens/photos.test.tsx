import { LIMITS, PHOTO_TOO_LARGE } from '@dock-scheduling/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { engine } from '@/lib/sync/app-engine';

import {
  cameraReports,
  expectOnServer,
  finishWith,
  layOut,
  open,
  openNew,
  OPERATOR,
  press,
  setOnline,
  standIn,
  submitSignIn,
  type,
} from './support/app';
import { takePicture } from './support/device/camera';
import { durableFiles, empty, JPEG } from './support/device/files';
import { gallery, HEIC_PHOTO } from './support/device/gallery';

const sourceOf = async (label: string) =>
  (await screen.findByLabelText(label, { includeHiddenElements: true })).props.source[0];

async function openAttachments() {
  const truck = await openNew(OPERATOR);
  await press('Attachments', 'tab');
  await screen.findByText('No photos yet');
  return truck;
}

async function pickFromGallery(picked: typeof gallery.picked) {
  gallery.picked = picked;
  await press('Gallery');
}

test('a photo taken offline outlives the cache and the session, and is stored once though a reply is lost', async () => {
  const truck = await openAttachments();
  setOnline(false);
  await press('Camera');
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
  await cameraReports('onCameraReady');
  takePicture.mockRejectedValueOnce(new Error('Failed to capture image'));
  await press('Take photo');
  await screen.findByText('The photo could not be taken. Try again.');
  await press('Take photo');
  await type('Caption (optional)', 'Lacre nº 4471');
  await finishWith('Add photo');
  await screen.findByText('Waiting to upload');
  expect(await sourceOf('Photo')).toMatchObject({ uri: durableFiles()[0]!.uri });

  await act(() => engine.signOut());
  empty(Paths.cache);
  await standIn.inject({ path: `/schedules/${truck.id}/attachments`, times: 1, dropResponse: true });
  setOnline(true);
  await submitSignIn(OPERATOR);

  await waitFor(() => expect(durableFiles()).toEqual([]));
  await expectOnServer(truck, { attachments: [{ caption: 'Lacre nº 4471' }] });
  await layOut('panel-list');
  await open(truck);
  await press('Attachments', 'tab');
  fireEvent.press(await screen.findByTestId('attachment'));
  await screen.findByTestId('photo');
  // The image view downloads the photo itself, with what it is given.
  fireEvent(await screen.findByLabelText('Lacre nº 4471'), 'error', { nativeEvent: { error: 'timeout' } });
  await press('Try again');
  const { uri, headers } = await sourceOf('Lacre nº 4471');
  const { data } = await axios.get(uri, { headers, responseType: 'arraybuffer', proxy: false });
  expect(JPEG.equals(data)).toBe(true);
});

test.each([
  ['signs out', () => engine.signOut()],
  ['loses their session', () => standIn.inject({ expireSessions: true }).then(() => engine.prompt())],
])('downloaded photos leave the phone when the user %s', async (_name, endSession) => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await openAttachments();
  expect(clearDiskCache).not.toHaveBeenCalled();

  await act(endSession);

  await screen.findByLabelText('Company e-mail');
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('a HEIC photo from the gallery is uploaded as a JPEG, and closing the picker adds nothing', async () => {
  const truck = await openAttachments();
  await pickFromGallery(null);
  await pickFromGallery(HEIC_PHOTO);
  await finishWith('Add photo');

  await screen.findByTestId('attachment');
  await expectOnServer(truck, { attachments: [{ caption: '', mimeType: 'image/jpeg' }] });
  await waitFor(() => expect(durableFiles()).toEqual([]));
});

test('a photo that is too large or unreadable is refused with the reason, and leaves no file behind', async () => {
  const truck = await openAttachments();
  await pickFromGallery({ mimeType: 'image/png', content: new Uint8Array(LIMITS.photoBytes + 1) });
  await type('Caption (optional)', 'Seal');
  await press('Add photo');
  await screen.findByText(PHOTO_TOO_LARGE);
  expect(durableFiles()).toEqual([]);
  await press('Close');
  await finishWith('Discard');

  await pickFromGallery({ mimeType: 'image/gif', content: Buffer.from('GIF89a') });
  await finishWith('Add photo');
  await screen.findByText('Not uploaded');
  await press('Back');
  await press('Settings', 'tab');
  await press(/Unsent changes/);
  await press('Dismiss');

  await waitFor(() => expect(durableFiles()).toEqual([]));
  await expectOnServer(truck, { attachments: [] });
});
