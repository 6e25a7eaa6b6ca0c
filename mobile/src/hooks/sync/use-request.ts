import { engine } from '@/lib/sync/app-engine';
import type { ApiRequest } from '@/lib/sync/types';

const request: ApiRequest = async (call) => engine.workspace.request(call);

export function useRequest(): ApiRequest {
  return request;
}
