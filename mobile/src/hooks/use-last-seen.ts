import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds a value still while its screen is covered, so that a list behind Schedule Detail costs a step nothing. */
export function useLastSeen<T>(value: T): T {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(value);
  if (focused && seen !== value) setSeen(value);
  return focused ? value : seen;
}
