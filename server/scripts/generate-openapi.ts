import { writeFile } from 'node:fs/promises';

import { renderOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';

await writeFile(new URL('../openapi.json', import.meta.url), renderOpenApiDocument(routes));
