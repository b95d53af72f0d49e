import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { createServer } from '../../bin/serve';

export interface Served {
  address: string;
  close(): void;
}

/** Serves the built app on a free port of this computer. */
export async function serveBuild(): Promise<Served> {
  const server = createServer(join(__dirname, '../../dist'));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close(),
  };
}
