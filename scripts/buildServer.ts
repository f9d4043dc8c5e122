/** Bundles the server into `dist/`, which runs without the phone's dependencies. */
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

/** These hold native code, so they are installed where the server runs. */
const NATIVE = ['sharp', '@node-rs/argon2'];

async function installedVersion(name: string): Promise<[string, string]> {
  return [name, JSON.parse(await readFile(`node_modules/${name}/package.json`, 'utf8')).version];
}

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['server/main.ts', 'server/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  external: NATIVE,
  // The CommonJS packages in the bundle call `require` for Node's own modules.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
});
await cp('server/db/migrations', 'dist/migrations', { recursive: true });

const dependencies = Object.fromEntries(await Promise.all(NATIVE.map(installedVersion)));
const scripts = { start: 'node --enable-source-maps main.js', admin: 'node admin.js' };
const manifest = { name: 'yalla-yam-server', private: true, type: 'module', scripts, dependencies };
await writeFile('dist/package.json', `${JSON.stringify(manifest, null, 2)}\n`);
console.log('Built the server into dist/.');
