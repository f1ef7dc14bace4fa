// Proves from the source maps that `npm run build` put nothing from dev/ or test/ into the release.
import { readdir, readFile } from 'node:fs/promises';

const BUNDLES = [
  { name: 'server', folder: 'server/dist', mustHold: 'createServer.ts' },
  { name: 'iOS', folder: 'app/dist/_expo/static/js/ios', mustHold: 'HomeScreen.tsx' },
  { name: 'Android', folder: 'app/dist/_expo/static/js/android', mustHold: 'HomeScreen.tsx' },
];
const OUR_DEV_CODE = /(^|\/)(dev|test|e2e|benchmarks)\/|\.test\./;
const DEV_PACKAGE = /node_modules\/(@certspar\/dev-|expo-notifications|react-native-web\/)/;

const isDevOnly = (source) =>
  (source.includes('node_modules/') ? DEV_PACKAGE : OUR_DEV_CODE).test(source);

async function sourcesIn(folder) {
  const maps = (await readdir(folder)).filter((file) => file.endsWith('.map'));
  const texts = await Promise.all(maps.map((file) => readFile(`${folder}/${file}`, 'utf8')));
  return texts.flatMap((text) => JSON.parse(text).sources);
}

for (const { name, folder, mustHold } of BUNDLES) {
  const sources = await sourcesIn(folder);
  if (!sources.some((source) => source.endsWith(mustHold))) {
    throw new Error(`The ${name} source map does not list ${mustHold}, so it proves nothing.`);
  }
  const strays = sources.filter(isDevOnly);
  if (strays.length > 0) throw new Error(`The ${name} bundle holds:\n${strays.join('\n')}`);
  console.log(`${name}: ${sources.length} sources, none of them for development`);
}
