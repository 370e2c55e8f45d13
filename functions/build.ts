import { buildSync } from 'esbuild';
import path from 'node:path';

import { getBundleOptions } from './bundle-options';

buildSync(getBundleOptions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, 'lib/index.js')));
