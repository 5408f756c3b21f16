import { exportBundle } from './exportBundle.js';

const EXPORT_TIMEOUT_MS = 600_000;

const ICON_IMPORT = /from 'lucide-react-native\/icons\/([\w-]+)'/g;
const ICON_FILE = /\/lucide-react-native\/.*\/icons\/([\w-]+)\.m?js$/g;
const ICON_ALIAS_TARGET = /export .* from '\.\/([\w-]+)\.m?js'/g;
const FONT_IMPORT = /from '@expo-google-fonts\/([\w-]+\/\w+)'/g;
const FONT_FILE = /([^/]+\/[^/]+)\/[^/]+\.[ot]tf$/g;

/** Returns the distinct first capture groups of `pattern` in `texts`. */
function collectMatches(texts, pattern) {
  return new Set(texts.flatMap((text) => Array.from(text.matchAll(pattern), (match) => match[1])));
}

function listSources(modules, filePattern) {
  return modules.filter(({ file }) => file.match(filePattern)).map(({ source }) => source);
}

describe.each(['ios', 'android', 'web'])('the production bundle for %s', (platform) => {
  let files;
  let appSources;
  let iconSources;

  beforeAll(async () => {
    const modules = await exportBundle(platform);
    files = modules.map(({ file }) => file);
    appSources = listSources(modules, /^\/src\//);
    iconSources = listSources(modules, ICON_FILE);
  }, EXPORT_TIMEOUT_MS);

  test('contains the production entry', () => {
    expect(files).toContain('/index.js');
  });

  test('contains nothing from dev/ or test/', () => {
    expect(files.filter((file) => /^\/(dev|test)\//.test(file))).toEqual([]);
  });

  test('contains only the icons that the app imports individually', () => {
    const bundledIcons = collectMatches(files, ICON_FILE);
    const importedIcons = collectMatches(appSources, ICON_IMPORT);
    const aliasTargets = collectMatches(iconSources, ICON_ALIAS_TARGET);

    expect(bundledIcons.size).toBeGreaterThan(0);
    expect(bundledIcons).toEqual(new Set([...importedIcons, ...aliasTargets]));
  });

  test('contains only the font weights that the app imports individually', () => {
    const bundledFonts = collectMatches(files, FONT_FILE);

    expect(bundledFonts.size).toBeGreaterThan(0);
    expect(bundledFonts).toEqual(collectMatches(appSources, FONT_IMPORT));
  });
});
