import express from 'express';

import { PREVIEW_EXPORT_PORT } from './browser';

const EXPORT_DIRECTORY = 'build/preview';

/** Serves the exported preview, and returns the function that stops the server. */
export default function servePreviewExport(): () => void {
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(PREVIEW_EXPORT_PORT, '127.0.0.1');
  return () => void server.close();
}
