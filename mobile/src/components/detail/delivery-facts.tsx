import type { Schedule } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { Card, FactRow } from '@/components/kit/card';
import { useLocation } from '@/hooks/locations/use-location';
import { useTimezone } from '@/hooks/use-timezone';
import { formatSlot, formatWeight } from '@/lib/format';
import { t } from '@/lib/text';

export function DeliveryFacts({ schedule, taxId }: { schedule: Schedule; taxId: string | undefined }): ReactNode {
  const location = useLocation(schedule.locationId);
  const timezone = useTimezone(schedule.locationId);
  const { slotStart, slotEnd } = schedule;
  return (
    <>
      <Card caption={t('delivery.load')}>
        <FactRow label={t('delivery.driver')} value={schedule.driverName} />
        <FactRow label={t('delivery.plate')} value={schedule.plate} />
        <FactRow label={t('delivery.vehicle')} value={t(`vehicle.${schedule.vehicleType}`)} />
        <FactRow label={t('delivery.cargo')} value={t(`cargo.${schedule.cargoType}`)} />
        <FactRow label={t('delivery.weight')} value={formatWeight(schedule.weightKg)} />
      </Card>
      <Card caption={t('delivery.appointment')}>
        <FactRow label={t('delivery.slot')} value={formatSlot({ slotStart, slotEnd }, timezone)} />
        {location && <FactRow label={t('delivery.location')} value={location.name} />}
        <FactRow label={t('delivery.ticket')} value={schedule.ticketCode} />
        <FactRow label={t('delivery.supplier')} value={schedule.supplierName} />
        {taxId !== undefined && <FactRow label={t('delivery.taxId')} value={taxId} />}
      </Card>
    </>
  );
}
