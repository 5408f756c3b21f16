import path from 'node:path';
import { exportWebBuild } from '../../dev/launcher/exportWebBuild.js';
import { ROOT_DIRECTORY } from '../../dev/launcher/paths.js';

await exportWebBuild(path.join(ROOT_DIRECTORY, 'build/web'), { stdio: 'inherit' });
