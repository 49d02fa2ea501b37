import { QueryClient } from '@tanstack/react-query';

/** The server may be this very computer, so the browser's idea of being offline decides nothing. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
