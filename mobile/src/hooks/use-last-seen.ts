import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds a value still while its screen is covered, so that a list behind Schedule Detail costs a step nothing. */
export function useLastSeen<T>(value: T, subject?: string): T {
  const focused = useIsFocused();
  const [seen, setSeen] = useState({ value, subject });
  // A recycled list row is given another subject, and must not keep the last one's value.
  const follows = focused || seen.subject !== subject;
  if (follows && (seen.value !== value || seen.subject !== subject)) setSeen({ value, subject });
  return follows ? value : seen.value;
}
