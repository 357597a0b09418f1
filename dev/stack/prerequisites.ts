import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../stackConfig';

const REQUIRED_PROGRAMS = [
  { command: 'java -version', error: 'Java is not on PATH. Install JDK 17 or later.' },
  {
    command: 'firebase --version',
    error: 'The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14',
  },
];

function isPortAvailable(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

/** Returns a one-line message for the first missing program or busy port. */
export async function findPrerequisiteError(
  ports: Record<string, number>,
  env: NodeJS.ProcessEnv,
): Promise<string | undefined> {
  for (const { command, error } of REQUIRED_PROGRAMS) {
    if (spawnSync(command, { shell: true, env }).status !== 0) return error;
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortAvailable(port))) {
      return `Port ${port} (${name}) is in use. Stop the process that listens on it.`;
    }
  }
  return undefined;
}
