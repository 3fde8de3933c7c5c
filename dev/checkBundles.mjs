// Fails when a production bundle in dist/ holds development code or exceeds the size limit.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAXIMUM_BUNDLE_MEGABYTES = 6.5;
const ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|node_modules\/(dev|react-dom|react-native-web))\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `The ${platform} source map lacks ${ENTRY_SOURCE}: its path format has changed.`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
  const megabytes = statSync(bundlePath).size / 1e6;
  if (megabytes > MAXIMUM_BUNDLE_MEGABYTES) {
    throw new Error(
      `The ${platform} bundle is ${megabytes} MB; the limit is ${MAXIMUM_BUNDLE_MEGABYTES} MB.`,
    );
  }
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, no development code`,
  );
}

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
