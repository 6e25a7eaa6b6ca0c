/** Fixed SQL that writes a row as the API gives it. Each names the alias that it reads. */

/** `o` is a purchase order. */
export const ORDER_JSON = `json_build_object(
  'id', o.id, 'companyId', o.company_id, 'number', o.number, 'supplierId', o.supplier_id,
  'supplierName', (select name from suppliers where id = o.supplier_id),
  'expectedDate', o.expected_date, 'status', o.status)`;

/** `i` is an invoice. */
export const INVOICE_JSON = `json_build_object(
  'id', i.id, 'scheduleId', i.schedule_id, 'number', i.number, 'series', i.series, 'issueDate', i.issue_date,
  'totalAmount', i.total_amount, 'accessKey', i.access_key)`;

/** `a` is an attachment. */
export const ATTACHMENT_JSON = `json_build_object(
  'id', a.id, 'scheduleId', a.schedule_id, 'storagePath', a.storage_path, 'mimeType', a.mime_type,
  'caption', a.caption, 'createdBy', a.created_by, 'createdByName', (select name from users where id = a.created_by),
  'createdAt', iso(a.created_at), 'changeKey', a.change_key,
  'url', '/attachments/' || a.id || '/file', 'thumbnailUrl', '/attachments/' || a.id || '/thumbnail')`;

/** `n` is a note. */
export const NOTE_JSON = `json_build_object(
  'id', n.id, 'scheduleId', n.schedule_id, 'body', n.body, 'authorId', n.author_id,
  'authorName', (select name from users where id = n.author_id),
  'createdAt', iso(n.created_at), 'changeKey', n.change_key)`;

/** `h` is a history event. */
export const HISTORY_JSON = `json_build_object(
  'id', h.id, 'scheduleId', h.schedule_id, 'type', h.type, 'fromStatus', h.from_status, 'toStatus', h.to_status,
  'payload', h.payload, 'actorId', h.actor_id, 'actorName', (select name from users where id = h.actor_id),
  'at', iso(h.at), 'recordedAt', iso(h.recorded_at), 'changeKey', h.change_key)`;

/** `i` is an invoice and `s` its schedule. */
export const INVOICE_DETAIL_JSON = `(left(${INVOICE_JSON}::text, -1) || ', "schedule" : ' || s.document || '}')`;
