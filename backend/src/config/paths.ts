import { createRequire } from 'node:module';
import path from 'node:path';

export const resolvePackageFile = (name: string): string =>
    createRequire(import.meta.url).resolve(name);

// Found by name, because this file runs from src/config/ in dev and from dist/ in production.
const BACKEND_DIR = path.dirname(resolvePackageFile('@nodmark/backend/package.json'));

export const MIGRATIONS_DIR = path.join(BACKEND_DIR, 'migrations');
export const WEB_APP_DIR = path.join(BACKEND_DIR, '../mobile/dist');
