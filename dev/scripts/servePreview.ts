// Serves the output of `npm run export:preview` on loopback.
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';

import { LOOPBACK_HOST, PREVIEW_PORT } from '../backend/addresses';
import { PROJECT_DIRECTORY } from './childProcesses';

const options = {
  public: `${PROJECT_DIRECTORY}/dev/dist`,
  rewrites: [{ source: '**', destination: '/index.html' }],
};

createServer((request, response) => serveHandler(request, response, options)).listen(
  PREVIEW_PORT,
  LOOPBACK_HOST,
);
