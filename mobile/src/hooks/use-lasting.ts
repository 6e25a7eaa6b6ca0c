import { useEffect, useState } from 'react';

const LASTING_MS = 1200;

/** True once `condition` has held for a moment. Keeps "waiting to sync" from flashing up while a good signal does its work. */
export function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), LASTING_MS);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return condition && lasted;
}
