import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Holds a value still while its screen is covered. A list behind Schedule Detail then costs a step nothing, and
 * a browser, where covered rows measure as zero, does not draw all of them to fill the screen.
 */
export function useLastSeen<T>(value: T): T {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(value);
  if (focused && seen !== value) setSeen(value);
  return focused ? value : seen;
}
