import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    'src/main.ts',
    'src/renderWorker.ts',
    'src/dataFiles/gdalWorker.ts',
    'src/baseMap/tilingWorker.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Workspace packages are TypeScript source, so they are bundled. The others load from node_modules.
  external: Object.keys(manifest.dependencies).filter(name => !name.startsWith('@aftermark/')),
  logLevel: 'info',
});
