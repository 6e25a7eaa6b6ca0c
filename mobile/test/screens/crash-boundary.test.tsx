import { fireEvent, render, screen } from '@testing-library/react-native';

import { CrashBoundary } from '@/components/kit/crash-boundary';
import { Text } from '@/components/kit/text';

test('a fault in drawing is contained, and Try again draws the screen anew', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Sample fault');
    return <Text>Drawn</Text>;
  }

  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(screen.getByText('Everything you recorded is still saved on this phone.')).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Drawn')).toBeOnTheScreen();
  logError.mockRestore();
});
