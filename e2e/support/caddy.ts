import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Keeps Caddy on loopback with a certificate of its own: no authority, no admin port, no change to the trust store. */
const LOCAL_OPTIONS = `{
	admin off
	local_certs
	skip_install_trust
	auto_https disable_redirects
	ocsp_stapling off
	default_bind 127.0.0.1
	servers {
		protocols h1 h2
	}
}
`;

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs deploy/Caddyfile with only its two addresses changed. Resolves to a function that stops it. */
export async function startCaddy(publicUrl: string, backendUrl: string): Promise<() => Promise<void>> {
  const home = await mkdtemp(join(tmpdir(), 'curve-sketch-caddy-'));
  const shipped = await readFile(new URL('../../deploy/Caddyfile', import.meta.url), 'utf8');
  const site = shipped
    .replaceAll('maths.example.org', new URL(publicUrl).host)
    .replace('127.0.0.1:8080', new URL(backendUrl).host);
  await writeFile(join(home, 'Caddyfile'), LOCAL_OPTIONS + site);

  const env = { PATH: process.env.PATH, HOME: home };
  const caddy = spawn('caddy', ['run'], { cwd: home, env, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(caddy, 'exit');
  let log = '';
  await new Promise<void>((resolve, reject) => {
    caddy.stderr.on('data', (text) => {
      log += text;
      if (log.includes('certificate obtained successfully')) resolve();
    });
    exited.then(
      () => reject(new Error(`Caddy stopped:\n${log}`)),
      (cause: unknown) => reject(new Error('This test needs caddy on PATH.', { cause })),
    );
  });
  return async () => {
    caddy.kill('SIGKILL');
    await exited;
    await rm(home, { recursive: true, force: true });
  };
}
