/** Fails if an exported phone bundle contains a development or test module. Prints each size. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = 'build/export/_expo/static/js';
const FORBIDDEN_SOURCE =
  /^\/?(dev|test|e2e)\/|\.test\.tsx?$|node_modules\/(react-native-web|pdfjs-dist)\//;

function checkBundle(platform: string) {
  const directory = join(BUNDLE_DIRECTORY, platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`${directory} contains no source map`);

  const sourceMapPath = join(directory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
    throw new Error(`${sourceMapPath} does not list App.tsx relative to the project root`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, no development or test module`);
}

['ios', 'android'].forEach(checkBundle);
