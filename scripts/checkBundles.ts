/** Fails if a phone export holds a development module, a test module or an unused font. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'build/export';
const BUNDLE_DIRECTORY = join(EXPORT_DIRECTORY, '_expo/static/js');
/** Four weights of Inter, and Ionicons. */
const EXPECTED_FONT_COUNT = 5;
const FORBIDDEN_SOURCE =
  /^\/?(dev|test|e2e)\/|\.test\.tsx?$|node_modules\/(react-native-web|pdfjs-dist)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { assets: { ext: string; path: string }[] }>;
}

function checkFonts(platform: string) {
  const metadataPath = join(EXPORT_DIRECTORY, 'metadata.json');
  const { fileMetadata } = JSON.parse(readFileSync(metadataPath, 'utf8')) as ExportMetadata;
  const fonts = fileMetadata[platform]?.assets.filter(({ ext }) => ext === 'ttf') ?? [];
  if (fonts.length !== EXPECTED_FONT_COUNT) {
    throw new Error(
      `the ${platform} export has ${fonts.length} fonts, expected ${EXPECTED_FONT_COUNT}`,
    );
  }

  const byteCount = fonts.reduce(
    (total, { path }) => total + statSync(join(EXPORT_DIRECTORY, path)).size,
    0,
  );
  console.log(`${platform}: ${fonts.length} fonts, ${(byteCount / 1e6).toFixed(1)} MB`);
}

function checkBundle(platform: string) {
  checkFonts(platform);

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
