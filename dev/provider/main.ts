import type { AddressInfo } from 'node:net';

import { createProviderServer } from './server';

const server = createProviderServer({
  responseDelayMs: Number(process.env.RESPONSE_DELAY_MS ?? 0),
  planTaskDelayMs: Number(process.env.PLAN_TASK_DELAY_MS ?? 200),
});

server.listen(Number(process.env.PORT ?? 0), '127.0.0.1', () => {
  const { port } = server.address() as AddressInfo;
  console.log(`Stand-in AI provider listening on http://127.0.0.1:${port}/v1`);
});
