import { z } from 'zod';

const ADDRESS = /^(https?:\/\/(?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)((?:\/[\w.~%-]+)*)$/i;

/** One server gets one spelling, because the queue is stored under it. */
function normalize(typed: string): string {
  const address = (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, '');
  return address.replace(ADDRESS, (_whole, origin: string, path: string) => origin.toLowerCase() + path);
}

export const serverAddressField = z
  .string()
  .trim()
  .overwrite(normalize)
  .regex(ADDRESS, 'Must be an address such as https://dock.example.com');
