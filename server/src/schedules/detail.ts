import type { Schedule, ScheduleDetail } from '@dock-scheduling/domain';

import { prepare } from '../db/query';
import type { Transaction } from '../db/transaction';
import { found } from '../refusal';
import { ATTACHMENT_JSON, HISTORY_JSON, INVOICE_JSON, NOTE_JSON, ORDER_JSON } from './record-json';

type DetailRow = Omit<ScheduleDetail, keyof Schedule> & { schedule: Schedule };

const selectDetail = prepare<[scheduleId: string], DetailRow>(`
  select s.document::json as schedule,
    (select json_build_object('id', id, 'companyId', company_id, 'name', name, 'taxId', tax_id)
     from suppliers where id = s.supplier_id) as supplier,
    to_json(array(select ${ORDER_JSON} from purchase_orders o where o.id = any(s.order_ids) order by o.number_key)) as orders,
    to_json(array(select ${INVOICE_JSON} from invoices i where i.schedule_id = s.id order by i.number_key)) as invoices,
    to_json(array(select ${ATTACHMENT_JSON} from attachments a where a.schedule_id = s.id order by a.seq)) as attachments,
    to_json(array(select ${NOTE_JSON} from notes n where n.schedule_id = s.id order by n.seq)) as notes,
    to_json(array(select ${HISTORY_JSON} from history_events h where h.schedule_id = s.id order by h.seq)) as history
  from schedules s where s.id = $1`);

export async function readDetail(tx: Transaction, scheduleId: string): Promise<ScheduleDetail> {
  const { schedule, ...related } = found(await tx.first(selectDetail(scheduleId)));
  return { ...schedule, ...related };
}
