import Papa from 'papaparse';
import type { Dictionary } from '../../dictionary';
import type { RecipeDraft } from '../../editor/draft';
import type { Locale } from '../../schemas/common';
import type { RecipeCells } from '../cells';
import { formatCells } from '../format-cells';
import { listExportColumns, NON_TEXT_CELL_PATTERN } from './columns';

const EXAMPLE_TEXTS: RecipeCells = {
  title_fr: 'Riz à la tomate',
  title_en: 'Tomato rice',
  summary_fr: 'Un riz rouge tout simple pour les soirs de semaine.',
  summary_en: 'A plain red rice for weekday evenings.',
  servings: '4',
  minutes: '40',
  keeps_days: '1',
  ingredients_fr: '400 g de riz\n2 oignons, émincés\n4 tomates\n3 c. à soupe d’huile\nsel',
  ingredients_en: '400 g rice\n2 onions, sliced\n4 tomatoes\n3 tbsp oil\nsalt',
  steps_fr:
    'Faites fondre les oignons et les tomates 10 min dans l’huile.\nAjoutez le riz, salez, couvrez d’eau et cuisez 20 min.',
  steps_en:
    'Soften the onions and tomatoes in the oil for 10 min.\nAdd the rice and salt, cover with water and cook for 20 min.',
};

const EXAMPLE_VALUES: Record<Locale, RecipeCells> = {
  fr: {
    country: 'Togo',
    dish_type: 'plat',
    meals: 'déjeuner, dîner',
    festive: 'non',
    frequency: 'courant',
    freezes: 'non',
  },
  en: {
    country: 'Togo',
    dish_type: 'main',
    meals: 'lunch, dinner',
    festive: 'no',
    frequency: 'everyday',
    freezes: 'no',
  },
};

const writeRows = (rows: RecipeCells[], locale: Locale): string => {
  const columns = listExportColumns(locale);
  const table = [
    columns.map(({ header }) => header),
    ...rows.map((cells) => columns.map(({ cellName }) => cells[cellName] ?? '')),
  ];
  // Excel needs the byte-order mark to read UTF-8, and splits at semicolons in French.
  const delimiter = locale === 'fr' ? ';' : ',';
  const text = Papa.unparse(table, { delimiter, escapeFormulae: NON_TEXT_CELL_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
};

export const writeCsv = (drafts: RecipeDraft[], dictionary: Dictionary, locale: Locale): string =>
  writeRows(
    drafts.map((draft) => formatCells(draft, dictionary, locale)),
    locale,
  );

export const writeCsvTemplate = (locale: Locale): string =>
  writeRows([{ ...EXAMPLE_TEXTS, ...EXAMPLE_VALUES[locale] }], locale);
