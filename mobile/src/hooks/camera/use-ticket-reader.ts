import { cleanScannedCode } from '@dock-scheduling/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';

import { useOpenSchedule } from '@/hooks/use-open-schedule';
import { errorText } from '@/lib/error-text';
import { t } from '@/lib/text';

import { useTicketLookup } from './use-ticket-lookup';

/** A ticket that stays in view is not read again sooner, which leaves time to read a message or to go back. */
const SAME_TICKET_REST_MS = 2000;

export interface TicketReader {
  searching: boolean;
  /** Why the last code opened nothing. */
  miss: string | null;
  /** For a code that was typed. Resolves to whether a schedule opened. */
  read: (code: string) => Promise<boolean>;
  /** For the camera, which reports a code many times a second. */
  see: (code: string) => void;
}

export function useTicketReader(): TicketReader {
  const navigation = useNavigation();
  const lookUp = useTicketLookup();
  const openSchedule = useOpenSchedule();
  const [searching, setSearching] = useState(false);
  const [miss, setMiss] = useState<string | null>(null);
  // Refs, because the next report can come before React has drawn again.
  const opened = useRef(false);
  const sought = useRef<string | null>(null);
  const last = useRef({ code: '', at: 0 });

  useFocusEffect(
    useCallback(() => {
      opened.current = false;
      last.current.at = performance.now();
    }, []),
  );

  async function read(scanned: string): Promise<boolean> {
    const code = cleanScannedCode(scanned);
    if (opened.current || code === '' || code === sought.current) return false;
    sought.current = code;
    setSearching(true);
    const found = await lookUp(code).then((schedule) => schedule ?? t('scanner.notFound'), errorText);
    // A code that was typed meanwhile takes over.
    if (sought.current !== code) return false;
    sought.current = null;
    setSearching(false);
    last.current = { code, at: performance.now() };
    if (!navigation.isFocused()) return false;

    if (typeof found === 'string') {
      setMiss(found);
      void notificationAsync(NotificationFeedbackType.Error);
      return false;
    }
    opened.current = true;
    setMiss(null);
    void notificationAsync(NotificationFeedbackType.Success);
    openSchedule(found.id);
    return true;
  }

  function see(scanned: string): void {
    if (sought.current !== null) return;
    const { code, at } = last.current;
    if (cleanScannedCode(scanned) !== code || performance.now() - at > SAME_TICKET_REST_MS) void read(scanned);
  }

  return { searching, miss, read, see };
}
