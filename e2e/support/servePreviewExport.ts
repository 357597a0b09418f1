import express from 'express';

import { PREVIEW_EXPORT_PORT } from './browser';

const EXPORT_DIRECTORY = 'build/preview';

express()
  .use(express.static(EXPORT_DIRECTORY))
  .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
  .listen(PREVIEW_EXPORT_PORT, '127.0.0.1');
