import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { Author } from './auth/Author';
import { type Build } from './build';
import { hasCode, OperatorError } from './errors';
import { createListener } from './http/app';
import { LiveContent } from './http/LiveContent';
import { Publisher } from './publishing/Publisher';
import { DataFolder } from './storage/DataFolder';

export interface ServeOptions {
  readonly port: number;
  readonly host: string;
  readonly dataFolder: string;
  readonly build: Build;
  /** The address of the proxy in front, such as `https://maths.example.org`. */
  readonly publicOrigin?: string;
}

export interface RunningServer {
  /** Where the server itself listens. */
  readonly origin: string;
  /** Null once a password is set. */
  readonly setupLink: string | null;
  close(): Promise<void>;
}

/** How soon a release that another process has published is served. */
const WATCH_INTERVAL_MS = 1000;
const TIMEOUTS = {
  // Node's five minutes would cut off a long video on a home connection.
  requestTimeout: 6 * 60 * 60 * 1000,
  // Longer than a proxy keeps an idle connection, so that it never writes to a closed one.
  keepAliveTimeout: 130_000,
};
const SILENT_CONNECTION_MS = 150_000;

async function listen(server: Server, port: number, host: string): Promise<string> {
  try {
    await once(server.listen({ port, host, backlog: 4096 }), 'listening');
  } catch (error) {
    if (hasCode(error, 'EADDRINUSE')) {
      throw new OperatorError(
        `Port ${port} is in use, perhaps by a curve-sketch that is already running. Stop that program, or choose another port with --port.`,
      );
    }
    if (hasCode(error, 'EACCES')) {
      throw new OperatorError(`You are not allowed to use port ${port}. Choose one above 1023 with --port.`);
    }
    if (hasCode(error, 'EADDRNOTAVAIL', 'ENOTFOUND', 'EAI_AGAIN')) {
      throw new OperatorError(`${host} is not an address of this computer. Check --host.`);
    }
    throw error;
  }
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : isIPv6(host) ? `[${host}]` : host;
  return `http://${name}:${(server.address() as AddressInfo).port}`;
}

function watchReleases(liveContent: LiveContent): NodeJS.Timeout {
  let lastComplaint = '';
  const complainOnce = (error: unknown): void => {
    if (String(error) !== lastComplaint) console.error(`Still serving the previous release. ${String(error)}`);
    lastComplaint = String(error);
  };
  return setInterval(() => liveContent.refresh().catch(complainOnce), WATCH_INTERVAL_MS);
}

export async function serve({ port, host, dataFolder, build, publicOrigin }: ServeOptions): Promise<RunningServer> {
  const folder = await DataFolder.open(dataFolder);
  const publisher = await Publisher.open(folder, build.starterClips);
  const author = new Author(folder);
  const liveContent = new LiveContent(publisher.releases);
  await liveContent.refresh();

  const listener = createListener({ folder, author, publisher, liveContent, publicOrigin }, build);
  const server = createServer(TIMEOUTS, listener).setTimeout(SILENT_CONNECTION_MS);
  const origin = await listen(server, port, host);
  const watcher = watchReleases(liveContent);
  const close = async (): Promise<void> => {
    clearInterval(watcher);
    server.close().closeAllConnections();
    await once(server, 'close');
  };
  try {
    return { origin, setupLink: await author.serverStarted(publicOrigin ?? origin), close };
  } catch (error) {
    await close();
    throw error;
  }
}
