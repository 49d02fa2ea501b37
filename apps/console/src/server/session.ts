import { API_PATHS, type SessionReply } from '@curve-sketch/content/api';
import { queryOptions } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { request, resumeRequests } from './request';

/** Asked once. An expiry shows in a refused request instead, so that no page is torn down for it. */
export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: () => request<SessionReply>('GET', API_PATHS.session),
  staleTime: Infinity,
});

function begin(session: SessionReply): void {
  queryClient.setQueryData(sessionQuery.queryKey, session);
  resumeRequests(true);
}

export const signIn = async (password: string): Promise<void> =>
  begin(await request('POST', API_PATHS.session, { password }));

export const setUp = async (token: string, password: string): Promise<void> =>
  begin(await request('POST', API_PATHS.setup, { token, password }));

export async function signOut(): Promise<void> {
  await request('DELETE', API_PATHS.session);
  // A fresh page keeps nothing of the draft in memory.
  location.replace(location.pathname);
}
