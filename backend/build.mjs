import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
    entryPoints: ['src/index.ts', 'src/admin.ts', 'src/modules/records/records.worker.ts'],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Core is TypeScript source, so it goes into the bundle.
    external: Object.keys(dependencies).filter((name) => name !== '@nodmark/core'),
    logLevel: 'warning',
});
