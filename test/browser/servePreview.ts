import { createServer } from 'node:http';

import serveHandler from 'serve-handler';

const port = Number(process.argv[2]);

createServer((request, response) => serveHandler(request, response, { public: 'dev/dist' })).listen(port, 'localhost');
