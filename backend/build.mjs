import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// Core is TypeScript source. The others are hundreds of small modules, which cost memory apart.
const BUNDLED = ['@nodmark/core', 'drizzle-orm', 'zod'];

await build({
    entryPoints: ['src/index.ts', 'src/admin.ts', 'src/modules/records/records.worker.ts'],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
    logLevel: 'warning',
});
