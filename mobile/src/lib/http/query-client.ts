import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';

const SERVER_FAILURE_RETRIES = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Whether the API answers is found by asking it, and the engine refetches when it is back.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: (failures, error) =>
          failures < SERVER_FAILURE_RETRIES && error instanceof ApiError && (error.status ?? 0) >= 500,
      },
      // A finished write is not read again, so it leaves no timer behind.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
