// Fails when an exported phone bundle contains a development or test module.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|testing|e2e|server)\/|node_modules\/sql\.js\//;
const [outputDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources)
    .map((source) => source.replace(process.cwd(), ''));
  if (!sources.includes('/AppRoot.tsx')) {
    throw new Error(`The ${platform} source map does not list /AppRoot.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
