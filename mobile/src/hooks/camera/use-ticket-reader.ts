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

export interface Miss {
  code: string;
  message: string;
}

export interface TicketReader {
  searching: boolean;
  miss: Miss | null;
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
  const [miss, setMiss] = useState<Miss | null>(null);
  // Refs, because the next report can come before React has drawn again.
  const latched = useRef(false);
  const last = useRef({ code: '', at: 0 });

  useFocusEffect(
    useCallback(() => {
      latched.current = false;
      last.current.at = performance.now();
    }, []),
  );

  async function read(scanned: string): Promise<boolean> {
    const code = cleanScannedCode(scanned);
    if (latched.current || code === '') return false;
    latched.current = true;
    setSearching(true);
    const found = await lookUp(code).then((schedule) => schedule ?? t('scanner.notFound'), errorText);
    setSearching(false);
    last.current = { code, at: performance.now() };
    if (!navigation.isFocused()) return false;

    if (typeof found === 'string') {
      latched.current = false;
      setMiss({ code, message: found });
      void notificationAsync(NotificationFeedbackType.Error);
      return false;
    }
    setMiss(null);
    void notificationAsync(NotificationFeedbackType.Success);
    openSchedule(found.id);
    return true;
  }

  function see(scanned: string): void {
    const { code, at } = last.current;
    if (cleanScannedCode(scanned) !== code || performance.now() - at > SAME_TICKET_REST_MS) void read(scanned);
  }

  return { searching, miss, read, see };
}
