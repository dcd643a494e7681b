// Starts `npm run dev` on a free port. CI=1 turns its reloading off.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function startPreview() {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  // A process group of its own, so that stopping it also stops what npm started.
  const server = spawn('npm', ['run', 'dev', '--', '--port', port], {
    detached: true,
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => String(output).includes(url) && resolve());
    server.on('exit', (code) => reject(new Error(`The preview stopped with code ${code}`)));
  });
  return { url, stop: () => process.kill(-server.pid) };
}

// The first page waits for the whole app to be bundled.
export const BUNDLING_TIMEOUT = 600_000;
