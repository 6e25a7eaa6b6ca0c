import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/kit/banner';
import { Button } from '@/components/kit/button';
import { Caption, ListCard } from '@/components/kit/card';
import { QuestionSheet } from '@/components/kit/question-sheet';
import { BaySheet } from '@/components/schedule/bay-sheet';
import { Timeline } from '@/components/schedule/timeline';
import { useConflictFlow } from '@/hooks/use-conflict-flow';
import { useTimezone } from '@/hooks/use-timezone';
import { lineOfChange, lineOfEvent } from '@/lib/history-lines';
import type { Conflict } from '@/lib/sync/types';
import { t } from '@/lib/text';

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactNode {
  const { code, refused, heldBack, byOthers } = conflict;
  const { plate } = refused;
  const timezone = useTimezone(refused.locationId);
  const { question, busy, tryAgain, askToDismiss, dismiss, cancel } = useConflictFlow(conflict.id);

  return (
    <ListCard testID="conflict" icon="alert" tone="red" title={plate} subtitle={refused.supplierName}>
      <Banner icon="info" tone="red" message={t(`errors.${code}`)} />
      <Caption>{t('queue.yours')}</Caption>
      <Timeline lines={[refused, ...heldBack].map(lineOfChange)} timezone={timezone} />
      {byOthers.length > 0 && (
        <>
          <Caption>{t('queue.meanwhile')}</Caption>
          <Timeline lines={byOthers.map((event) => lineOfEvent(event, timezone))} timezone={timezone} />
        </>
      )}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          className="grow"
          variant="secondary"
          label={t('queue.dismiss')}
          disabled={busy}
          onPress={askToDismiss}
        />
        <Button className="grow" label={t('common.tryAgain')} busy={busy} onPress={() => tryAgain()} />
      </View>

      {question?.type === 'needsBay' && (
        <BaySheet
          scheduleId={question.scheduleId}
          reason={t('queue.chooseBay', { plate })}
          onPick={(bayId) => tryAgain({ bayId })}
          onClose={cancel}
        />
      )}
      {question?.type === 'askReplaceBay' && (
        <QuestionSheet
          title={t('queue.replaceBayTitle')}
          message={t('queue.replaceBayHint', { mine: question.mine, theirs: question.theirs, plate })}
          onClose={cancel}
        >
          <Button
            label={t('queue.keepTheirs', { theirs: question.theirs })}
            onPress={() => tryAgain({ replaceBay: false })}
          />
          <Button
            variant="secondary"
            label={t('queue.useMine', { mine: question.mine })}
            onPress={() => tryAgain({ replaceBay: true })}
          />
        </QuestionSheet>
      )}
      {question?.type === 'dismiss' && (
        <QuestionSheet
          title={t('queue.dismissTitle', { count: 1 + heldBack.length })}
          message={t('queue.dismissHint', { plate })}
          onClose={cancel}
        >
          <Button variant="danger" label={t('queue.dismiss')} onPress={dismiss} />
          <Button variant="secondary" label={t('queue.keep')} onPress={cancel} />
        </QuestionSheet>
      )}
    </ListCard>
  );
}
