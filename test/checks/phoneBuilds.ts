// Checks the phone builds as far as is possible with no native SDK, and that no production bundle
// holds a stand-in or a test login. It needs `npm run build` first.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PHONE_BUNDLES = '.expo/phones';
const ONLY_OUTSIDE_THE_PRODUCT = [
    'nodmark-dev',
    '@example.test',
    'Harbour Studio',
    'Push: ',
    'Mail to ',
    'memory-token',
];

function expo(...words) {
    execFileSync('npm', ['run', '-s', 'expo', '--workspace', 'mobile', '--', ...words], {
        env: { ...process.env, API_URL: 'https://approvals.invalid' },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}

function codeIn(...folders) {
    const files = folders.flatMap((folder) =>
        readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name)),
    );
    return files
        .filter((file) => /\.(js|tsx?)$/.test(file) && !file.includes('node_modules'))
        .map((file) => readFileSync(file, 'utf8'))
        .join('\n');
}

function checkNativeProjects() {
    const generated = ['mobile/ios', 'mobile/android'];
    assert.ok(!generated.some(existsSync), `Move ${generated.join(' and ')} away first`);
    const manifest = readFileSync('mobile/package.json');
    try {
        expo('prebuild', '--no-install');
        assert.match(readFileSync('mobile/ios/Nodmark/Info.plist', 'utf8'), /scan barcodes/);
        assert.match(
            readFileSync('mobile/android/app/src/main/AndroidManifest.xml', 'utf8'),
            /android:scheme="nodmark"/,
        );
    } finally {
        // Prebuild adds scripts to it.
        writeFileSync('mobile/package.json', manifest);
        for (const folder of generated) rmSync(folder, { recursive: true, force: true });
    }
}

checkNativeProjects();
expo('export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', PHONE_BUNDLES);

const foundIn = (code) => ONLY_OUTSIDE_THE_PRODUCT.filter((text) => code.includes(text));
assert.deepEqual(foundIn(codeIn('dev', 'test/memory')), ONLY_OUTSIDE_THE_PRODUCT);
for (const bundle of ['backend/dist', 'mobile/dist', `mobile/${PHONE_BUNDLES}`]) {
    const code = codeIn(bundle);
    assert.ok(code.includes('Already handled'), `${bundle} holds no app`);
    assert.deepEqual(foundIn(code), [], `${bundle} holds dev or test code`);
}
console.log(
    'The native projects generate, both phone bundles export, and no bundle holds a stand-in.',
);
