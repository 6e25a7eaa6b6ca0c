import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { cameraReports, findCamera, OPERATOR, press, returnToApp, signIn, standIn, type } from './support/app';
import { cameraPermission } from './support/device/camera';
import { haptics } from './support/device/haptics';

const scan = (data: string) => cameraReports('onBarcodeScanned', { type: 'code128', data });
const isTorchOn = async () => (await findCamera()).props.enableTorch;

async function openScanner() {
  const truck = await standIn.book({ ticketCode: 'ABC123' });
  await signIn(OPERATOR);
  await screen.findByText(truck.plate);
  await press('Scan ticket');
  return truck;
}

test('a prefixed code reported five times opens one screen, and scanning goes on after Back (field cases 9, 10)', async () => {
  const second = await standIn.book({ ticketCode: 'XYZ789' });
  const first = await openScanner();
  await cameraReports('onCameraReady');
  await press('Turn the torch on');
  const { props } = await findCamera();
  expect(props).toMatchObject({ enableTorch: true, barcodeScannerSettings: { barcodeTypes: ['code128', 'qr'] } });

  // The code moves in the picture, so the library takes no report for a repeat.
  const seenAt = (x: number) => ({ nativeEvent: { type: 'code128', data: ']C1ABC123', cornerPoints: [{ x, y: 0 }] } });
  act(() => [1, 2, 3, 4, 5].forEach((x) => props.onBarcodeScanned(seenAt(x))));
  await screen.findByRole('heading', { name: first.plate });
  expect(screen.getAllByTestId('schedule-detail', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  expect(haptics.notificationAsync.mock.calls).toEqual([['success']]);

  await press('Back');
  expect(await isTorchOn()).toBe(false);
  await cameraReports('onCameraReady');
  expect(await isTorchOn()).toBe(true);
  await press('Turn the torch off');
  expect(await isTorchOn()).toBe(false);

  await scan('UNKNOWN');
  await screen.findByText('Ticket not found at this location');
  expect(haptics.notificationAsync).toHaveBeenLastCalledWith('error');
  await scan('XYZ789');
  await screen.findByRole('heading', { name: second.plate });
});

test('a typed code is not held up by a slow look-up for the camera', async () => {
  const truck = await openScanner();
  await standIn.inject({ path: '/tickets', times: 1, delayMs: 2000 });
  await scan('OTHER');

  await type('Ticket code', 'ABC123');
  fireEvent(screen.getByLabelText('Ticket code'), 'submitEditing');

  await screen.findByRole('heading', { name: truck.plate });
});

test('a denied camera leads to the settings, and starts on the return from them', async () => {
  cameraPermission.reset('blocked');
  await openScanner();
  await screen.findByText(/type the ticket code below/);
  await type('Ticket code', 'abc123');
  await press('Find ticket');
  await press('Attachments', 'tab');
  await press('Camera');
  await screen.findByText(/pick one from the gallery/);

  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  cameraPermission.reset('granted');
  returnToApp();

  expect(await findCamera()).toBeOnTheScreen();
});

test('a camera that another app holds can be tried again', async () => {
  const truck = await openScanner();
  await cameraReports('onMountError', { message: 'Camera could not be started' });
  await screen.findByText('The camera could not start');

  await press('Try again');
  await scan('ABC123');

  await screen.findByRole('heading', { name: truck.plate });
});
