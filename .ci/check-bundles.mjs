// Fails when an exported phone bundle contains a development or test module, or is too large.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|testing|e2e|server)\/|node_modules\/sql\.js\//;
const MAX_ANDROID_BYTECODE_BYTES = 7_000_000;
const [outputDirectory] = process.argv.slice(2);

function listBundlePaths(platform, extension) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(bundleDirectory, fileName));
}

function checkSources(platform) {
  const sources = listBundlePaths(platform, '.map')
    .flatMap((mapPath) => JSON.parse(readFileSync(mapPath)).sources)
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

function checkAndroidBytecodeSize() {
  const [bytecodePath] = listBundlePaths('android', '.hbc');
  if (!bytecodePath) {
    console.log('android: size not checked, because the export has no Hermes bytecode');
    return;
  }
  const sizeBytes = statSync(bytecodePath).size;
  if (sizeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(
      `The android bytecode has ${sizeBytes} bytes, over the limit of ${MAX_ANDROID_BYTECODE_BYTES}`,
    );
  }
  console.log(`android: ${sizeBytes} of at most ${MAX_ANDROID_BYTECODE_BYTES} bytes of bytecode`);
}

checkSources('ios');
checkSources('android');
checkAndroidBytecodeSize();
