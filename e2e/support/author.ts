import { Client } from '../../apps/server/test/support/Client';
import { type Server } from './server';

export { PASSWORD } from '../../apps/server/test/support/Client';

export function setupLinkOf(server: Server): string {
  const [link] = /\S+#setup=\S+/.exec(server.output()) ?? [];
  if (!link) throw new Error('The server has printed no set-up link.');
  return link;
}

/** Sets the password of a new server, and returns a client for the author's API: `author.publish({ … })`. */
export async function signInAuthor(server: Server): Promise<Client> {
  const author = new Client(server.url);
  const { code } = await author.setUp(setupLinkOf(server));
  if (code) throw new Error(`Setting the password failed: ${code}`);
  return author;
}
