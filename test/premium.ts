import type { TestServices } from './createTestServices';
import { createInMemoryServer, type InMemoryServer } from './inMemoryServer';

/** Points `services` at a new in-memory server. Call it before the app or the store starts. */
export function connectServer(services: TestServices): InMemoryServer {
  const server = createInMemoryServer();
  services.config = server.config;
  return server;
}

/** As `connectServer`, with a paid subscription that the app verifies at launch. */
export async function connectPremiumServer(services: TestServices): Promise<InMemoryServer> {
  await services.billing.completePurchase('monthly', { withTrial: false });
  return connectServer(services);
}
