import { createStore } from '../ui/store';
import { accepted, isRefusal, Unreachable } from './errors';

const TIMEOUT_MS = 60_000;

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export async function request<Reply>(method: Method, path: string, body?: object): Promise<Reply> {
  const response = await fetch(path, {
    method,
    signal: AbortSignal.timeout(TIMEOUT_MS),
    ...(body && { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } }),
  }).catch((cause: unknown) => {
    throw new Unreachable(path, { cause });
  });
  return accepted(response.status, await response.json().catch(() => null));
}

/** The requests that found the session expired. Each is told whether the author has signed in again. */
export const waitingForSignIn = createStore<readonly ((signedIn: boolean) => void)[]>([]);

export function resumeRequests(signedIn: boolean): void {
  for (const resume of waitingForSignIn.get()) resume(signedIn);
  waitingForSignIn.set([]);
}

/** An expired session only pauses the request: the page and its typing stay while the author signs in again. */
export async function authorRequest<Reply>(method: Method, path: string, body?: object): Promise<Reply> {
  try {
    return await request<Reply>(method, path, body);
  } catch (error) {
    if (!isRefusal(error, 'notSignedIn')) throw error;
    const signedIn = await new Promise<boolean>((resume) => waitingForSignIn.set([...waitingForSignIn.get(), resume]));
    if (!signedIn) throw error;
    return request<Reply>(method, path, body);
  }
}
