import { serverAddressField } from './server-address';

export const SERVER_IS_EDITABLE: boolean = true;

export function defaultServer(): string {
  return serverAddressField.safeParse(process.env.EXPO_PUBLIC_API_URL).data ?? '';
}
