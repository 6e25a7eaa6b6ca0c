import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/kit/button';
import { ListCard } from '@/components/kit/card';
import { QuestionSheet } from '@/components/kit/question-sheet';
import { LinkRow, Section } from '@/components/kit/setting-rows';
import { summarizeQueue } from '@/components/queue/queue-summary';
import { useQueueCounts } from '@/hooks/queue/use-queue-counts';
import { useServerAddress } from '@/hooks/session/use-server-address';
import { useSignOut } from '@/hooks/session/use-sign-out';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { unsentCount, signOut } = useSignOut();
  const [busy, setBusy] = useState(false);
  const hasUnsent = unsentCount > 0;

  async function leave(): Promise<void> {
    setBusy(true);
    await signOut().catch(() => showToast('error', t('errors.unexpected')));
    setBusy(false);
  }

  return (
    <QuestionSheet
      title={t('account.signOutTitle')}
      message={hasUnsent ? t('account.unsent', { count: unsentCount }) : t('account.signOutHint')}
      onClose={onClose}
    >
      <Button
        variant="danger"
        label={t(hasUnsent ? 'account.signOutAnyway' : 'account.signOut')}
        busy={busy}
        onPress={leave}
      />
      <Button variant={hasUnsent ? 'primary' : 'secondary'} label={t('account.stay')} onPress={onClose} />
    </QuestionSheet>
  );
}

export function PhoneSection(): ReactNode {
  const navigation = useNavigation();
  const counts = useQueueCounts();
  const server = useServerAddress();
  const [signingOut, setSigningOut] = useState(false);
  return (
    <Section caption={t('account.thisPhone')}>
      <LinkRow
        icon="sync"
        tone={counts.conflicts > 0 ? 'red' : 'blue'}
        title={t('queue.title')}
        subtitle={summarizeQueue(counts) || t('queue.allSent')}
        onPress={() => navigation.navigate('Queue')}
      />
      {server.editable && <ListCard icon="server" title={t('server.title')} subtitle={server.address} />}
      <LinkRow icon="signOut" tone="red" title={t('account.signOut')} onPress={() => setSigningOut(true)} />
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Section>
  );
}
