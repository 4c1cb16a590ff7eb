import path from 'node:path';
import { generateSW } from 'workbox-build';

const exportDirectory = process.argv[2] ?? 'dist';

await generateSW({
  globDirectory: exportDirectory,
  globPatterns: ['index.html', 'manifest.json', '_expo/**/*.{js,css}', 'assets/**/*.ttf'],
  // Only editors download the console, and it needs a connection anyway.
  globIgnores: ['**/EditorConsole-*.js'],
  swDest: path.join(exportDirectory, 'service-worker.js'),
  // File names hold a content hash, so precaching reuses the copy that the page just downloaded.
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 8_000_000,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/__\//, /^\/\.well-known\//],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
