import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import sirv from 'sirv';

import { dropDatabase } from '../../server/dev/databases.ts';
import { createTemplateDatabase } from '../../server/test/support/databases.ts';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Serves the exported preview and migrates the database that each test clones. */
export default async function setUpPreviewAndTemplate() {
  const templateName = await createTemplateDatabase();
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(previewServer, 'listening');
  process.env.E2E_TEMPLATE_NAME = templateName;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;
  return async () => {
    previewServer.close();
    await dropDatabase(templateName);
  };
}
