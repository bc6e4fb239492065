// Usage: node scripts/places/run.mjs
// Regenerates the towns in data/gazetteer and the detours in data/itineraries.
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';

// The scripts import the app's TypeScript, which Node 20 cannot run unbundled.
const buildOptions = { bundle: true, platform: 'node', format: 'esm', external: ['prettier'], tsconfigRaw: {} };

for (const scriptName of ['updateTowns', 'updateDetours']) {
  const outfile = `scripts/places/dist/${scriptName}.mjs`;
  buildSync({ ...buildOptions, entryPoints: [`scripts/places/${scriptName}.ts`], outfile });
  execFileSync(process.execPath, [outfile], { stdio: 'inherit' });
}
