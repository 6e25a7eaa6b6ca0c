import { STEP_FLOW, STEPS, nextStep, type Instant, type Schedule, type Step } from '@dock-scheduling/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/kit/icon';
import { Text } from '@/components/kit/text';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/text';

function Link({ shown, reached }: { shown: boolean; reached: boolean }): ReactNode {
  return <View className={`h-[3px] flex-1 ${!shown ? 'bg-transparent' : reached ? 'bg-accent' : 'bg-line'}`} />;
}

interface StepMarkProps {
  step: Step;
  at: Instant | null;
  timezone: string;
  isNext: boolean;
  isPassed: boolean;
}

const StepMark = memo(function StepMark({ step, at, timezone, isNext, isPassed }: StepMarkProps): ReactNode {
  const time = at ? formatTime(at, timezone) : null;
  const name = t(`status.${step}`);
  const ring = isNext ? 'border-dashed border-edge bg-card' : 'border-fill bg-fill';
  return (
    <View
      accessible
      role="img"
      aria-label={time ? t('steps.done', { step: name, time }) : t('steps.notYet', { step: name })}
      className="flex-1"
    >
      <View className="mb-1.5 flex-row items-center">
        <Link shown={step !== STEPS[0]} reached={time !== null} />
        <View
          className={`h-10 w-10 items-center justify-center rounded-full border-2 ${time ? 'border-accent bg-accent' : ring}`}
        >
          <Icon
            size={20}
            name={time ? 'check' : STATUS_LOOKS[step].icon}
            color={time ? 'on-accent' : isNext ? 'ink' : 'edge'}
          />
        </View>
        <Link shown={step !== STEPS.at(-1)} reached={isPassed} />
      </View>
      <Text variant="tiny" align="center" color={time ? 'ink' : 'muted'} numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
      <Text variant="small" align="center" color="muted" maxFontSizeMultiplier={1.4}>
        {time ?? t('common.none')}
      </Text>
    </View>
  );
});

export function ProgressLine({ schedule, timezone }: { schedule: Schedule; timezone: string }): ReactNode {
  const times = STEPS.map((step) => schedule[STEP_FLOW[step].stamps]);
  const next = nextStep(schedule.status);
  return (
    <View testID="progress-line" className="-mx-3 flex-row">
      {STEPS.map((step, index) => (
        <StepMark
          key={step}
          step={step}
          at={times[index] ?? null}
          timezone={timezone}
          isNext={step === next}
          isPassed={Boolean(times[index + 1])}
        />
      ))}
    </View>
  );
}
