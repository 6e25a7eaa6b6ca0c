import { screen } from '@testing-library/react-native';

import { ADMIN, finishWith, press, signIn, standIn, type } from './support/app';

beforeEach(async () => {
  await signIn(ADMIN);
  await press('Settings', 'tab');
});

test('the wait tolerance takes only whole minutes', async () => {
  await press(/Wait tolerance/);
  await type('Minutes', '4,5');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/a whole number of minutes/);

  await type('Minutes', '45');
  await finishWith('Save');

  await screen.findByText('45 min');
  expect(await standIn.location()).toMatchObject({ waitToleranceMin: 45 });
});

test('a parking space is added, renamed and deactivated, and a name in use is refused', async () => {
  await press(/Docks and spaces/);
  await press('Add dock or space');
  await press('Parking space', 'radio');
  await type('Name', 'Gravel lot');
  await finishWith('Save');

  await press(/Gravel lot/);
  await type('Name', 'Dock 1');
  await press('Save');
  await screen.findByRole('alert');
  await type('Name', 'East lot');
  await finishWith('Deactivate');

  expect(await screen.findByRole('button', { name: /East lot/ })).toHaveTextContent(/Deactivated/);
  const { id } = await standIn.location();
  expect(await standIn.bay(id, 'East lot')).toMatchObject({ kind: 'parking', active: false });
});
