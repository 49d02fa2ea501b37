import {
  API_PATHS,
  type Differences,
  differencesBetween,
  type Draft,
  type SaveRequest,
} from '@curve-sketch/content/api';
import { type Content } from '@curve-sketch/content/documents';
import { queryOptions, useMutation, type UseMutationResult, useSuspenseQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRefusal } from './errors';
import { queryClient } from './queryClient';
import { authorRequest } from './request';

const draftQuery = queryOptions({
  queryKey: ['draft'],
  queryFn: () => authorRequest<Draft>('GET', API_PATHS.draft),
  staleTime: Infinity,
  refetchOnWindowFocus: 'always',
});

export const useDraft = (): Draft => useSuspenseQuery(draftQuery).data;

/** What publishing the draft would change. */
export function useUnpublished(): Differences {
  const { content, live } = useDraft();
  return useMemo(() => differencesBetween(live.content, content), [live.content, content]);
}

/** Sends a write that answers with the new draft. After a conflict the console shows the server's draft. */
export async function writeDraft(method: 'PUT' | 'POST', path: string, body: { revision: string }): Promise<void> {
  try {
    const draft = await authorRequest<Draft>(method, path, body);
    await queryClient.cancelQueries(draftQuery);
    queryClient.setQueryData(draftQuery.queryKey, draft);
  } catch (error) {
    if (isRefusal(error, 'conflict')) await queryClient.fetchQuery({ ...draftQuery, staleTime: 0 });
    throw error;
  }
}

/** One change to the draft. It throws `ChangedElsewhere` where it would undo another tab's work. */
export type Edit = (content: Content) => SaveRequest['changes'];

async function apply(edit: Edit): Promise<void> {
  const { revision, content } = await queryClient.ensureQueryData(draftQuery);
  const body: SaveRequest = { revision, changes: edit(content) };
  await writeDraft('PUT', API_PATHS.draft, body);
}

/** If another tab saved first, the edit is applied to that tab's draft, so both changes are kept. */
export const useSaveDraft = (): UseMutationResult<void, Error, Edit> =>
  useMutation({
    scope: { id: 'draft' },
    mutationFn: (edit) =>
      apply(edit).catch((error) => (isRefusal(error, 'conflict') ? apply(edit) : Promise.reject(error))),
  });
