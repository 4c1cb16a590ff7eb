import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { welcomeMessages } from '../lib/i18n/messages/welcome';

// Writes assets/fonts: the icon and text fonts, reduced to the glyphs that the app uses.
// To use another Ionicon, add its name here and run `npm run fonts -w mobile`.
const ICON_NAMES = `
  add alert-circle-outline arrow-down arrow-forward arrow-up arrow-undo-outline
  basket basket-outline book-outline bulb-outline calendar calendar-outline chatbubble-ellipses
  chatbubble-ellipses-outline checkmark checkmark-circle chevron-back chevron-down chevron-forward
  chevron-up close cloud-offline-outline cloud-upload-outline compass compass-outline copy-outline
  create-outline cube-outline document-text-outline download-outline egg-outline
  ellipsis-horizontal eye-off-outline eye-outline fish-outline flame-outline heart heart-outline
  home-outline information-circle-outline key-outline leaf-outline lock-closed
  lock-open-outline log-out-outline mail-outline mic mic-off-outline moon-outline move-outline
  options-outline pause people-outline person person-add-outline play refresh remove repeat
  restaurant-outline search share-social-outline shield-checkmark-outline stop swap-horizontal
  time-outline trash-outline warning-outline water-outline snow-outline cash-outline list-outline
  medkit-outline call-outline volume-high-outline clipboard-outline timer-outline
`
  .trim()
  .split(/\s+/);

const TEXT_FONTS = {
  DMSans: '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf',
  DMSansSemiBold: '@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf',
  DMSerifDisplay: '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
};
const ITALIC_FONT =
  '@expo-google-fonts/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf';
/** The italic sets this one line. */
const ITALIC_CHARACTERS = Object.values(welcomeMessages)
  .map(({ welcome }) => welcome.headlineAccent)
  .join('');
const LATIN_1 = String.fromCodePoint(...Array.from({ length: 224 }, (_, index) => index + 32));
const TEXT_CHARACTERS = `${LATIN_1}ŒœŸŊŋ‘’“”…–—•€−≈₦₵⅓⅔\u202f`;

const ICONS_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/fonts');
const require = createRequire(import.meta.url);

const writeSubset = async (name: string, modulePath: string, characters: string): Promise<void> => {
  const font = await readFile(require.resolve(modulePath));
  const subset = await subsetFont(font, characters, { targetFormat: 'truetype' });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.ttf`), subset);
};

const allGlyphs: Record<string, number> = require(`${ICONS_DIRECTORY}/glyphmaps/Ionicons.json`);
const glyphs: Record<string, number> = {};
for (const name of ICON_NAMES) {
  const codePoint = allGlyphs[name];
  if (!codePoint) throw new Error(`Ionicons has no icon named "${name}"`);
  glyphs[name] = codePoint;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  path.join(OUTPUT_DIRECTORY, 'icon-glyphs.json'),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
await writeSubset(
  'Icons',
  `${ICONS_DIRECTORY}/Fonts/Ionicons.ttf`,
  String.fromCodePoint(...Object.values(glyphs)),
);
for (const [name, modulePath] of Object.entries(TEXT_FONTS)) {
  await writeSubset(name, modulePath, TEXT_CHARACTERS);
}

await writeSubset('DMSerifDisplayItalic', ITALIC_FONT, ITALIC_CHARACTERS);
