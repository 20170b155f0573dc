import { createServer } from 'node:net';

import type { Ports } from './settings';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

export async function findPortInUse(ports: Ports): Promise<number | undefined> {
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) {
      return port;
    }
  }
  return undefined;
}
