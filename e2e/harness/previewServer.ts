import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from './paths';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  url: string;
  /** An API address that answers every request with 503, for tests that start no backend. */
  unavailableApiUrl: string;
  stop(): void;
}

/** Serves the exported preview on a free port. A path that is no file gets `index.html`. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname.startsWith('/api/')) return void response.writeHead(503).end();

    const requestedPath = path.join(PREVIEW_DIRECTORY, path.join('/', decodeURI(pathname)));
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(PREVIEW_DIRECTORY, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.writeHead(200, { 'Content-Type': contentType }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, unavailableApiUrl: `${url}/api`, stop: () => server.close().closeAllConnections() };
}
