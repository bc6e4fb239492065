// Serves dev/dist, the output of `npm run export:preview`. A path that is not a file gets index.html.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';

const exportDirectory = join(import.meta.dirname, 'dist');
const contentTypes = {
  '.html': 'text/html',
  '.bundle': 'text/javascript',
  '.css': 'text/css',
  '.png': 'image/png',
  '.wasm': 'application/wasm',
};

createServer((request, response) => {
  const requestedPath = join(exportDirectory, new URL(request.url, 'http://localhost').pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const path = isFile ? requestedPath : join(exportDirectory, 'index.html');
  response.setHeader('content-type', contentTypes[extname(path)] ?? 'application/octet-stream');
  createReadStream(path).pipe(response);
}).listen(Number(process.env.PORT), 'localhost');
