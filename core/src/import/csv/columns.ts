import { LOCALES, type Locale } from '../../schemas/common';
import { toMatchKey } from '../../text';
import { type CellName, TEXT_FIELDS, type TextField, type ValueField } from '../cells';
import type { ValueNames } from '../parse-values';

type Field = TextField | ValueField;

const HEADER_NAMES: Record<Field, ValueNames> = {
  title: ['Titre', 'Title', 'nom', 'name', 'recette', 'recipe', 'nom de la recette', 'recipe name'],
  summary: ['Résumé', 'Summary', 'description'],
  country: ['Pays', 'Country', 'cuisine', 'origine', 'origin'],
  dish_type: ['Type de plat', 'Dish type', 'type', 'catégorie', 'category', 'course'],
  meals: ['Repas', 'Meals', 'meal slots'],
  servings: ['Personnes', 'Servings', 'portions', 'parts', 'serves', 'yield', 'base servings'],
  minutes: [
    'Minutes',
    'Minutes',
    'temps',
    'temps total',
    'durée',
    'time',
    'total time',
    'total minutes',
  ],
  ingredients: ['Ingrédients', 'Ingredients'],
  steps: ['Étapes', 'Steps', 'préparation', 'instructions', 'method', 'directions'],
  advance_hours: ['Heures d’avance', 'Advance hours'],
  advance: ['À l’avance', 'In advance'],
  aliases: ['Autres noms', 'Other names'],
  festive: ['Plat de fête', 'Festive'],
  frequency: ['Fréquence', 'Frequency'],
  occasions: ['Occasions', 'Occasions'],
  keeps_days: ['Jours au frais', 'Days in the fridge', 'keeps', 'conservation'],
  freezes: ['Se congèle', 'Freezes'],
  pairings: ['À servir avec', 'Goes with'],
  same_dish: ['Même plat', 'Same dish', 'same as'],
  starch_side: ['Recette du féculent', 'Starch recipe'],
  starch_alternatives: ['Autres féculents', 'Other starches'],
  starchless_title: ['Titre sans féculent', 'Title without starch'],
  image_url: ['Photo', 'Photo', 'image'],
  source: ['Source', 'Source'],
  art: ['Dessin', 'Drawing'],
  id: ['Identifiant Calebasse', 'Calebasse id'],
  revision: ['Version Calebasse', 'Calebasse version'],
  author: ['Auteur', 'Author', 'autrice'],
  prep_minutes: ['Temps de préparation', 'Prep time', 'preparation time'],
  cook_minutes: ['Temps de cuisson', 'Cook time', 'cooking time', 'cuisson'],
  url: ['Lien', 'Link'],
  language: ['Langue', 'Language'],
};

const IMPORT_ONLY_FIELDS: Field[] = ['author', 'prep_minutes', 'cook_minutes', 'url', 'language'];
const FIELDS = Object.keys(HEADER_NAMES) as Field[];

const LOCALE_SUFFIXES: Record<Locale, string[]> = {
  fr: ['fr', 'français', 'French'],
  en: ['en', 'anglais', 'English'],
};

/** Matches a cell that a spreadsheet would turn into a formula or a date, escaped or not. */
export const NON_TEXT_CELL_PATTERN = /^'*(?:[=+\-@\t\r]|\d+[/:-][\d/:-]+$)/;

const isTextField = (field: Field): field is TextField =>
  TEXT_FIELDS.some((textField) => textField === field);

const toHeaderKey = (header: string): string =>
  toMatchKey(header.replace(/([a-z])([A-Z])/g, '$1 $2')).replaceAll(' ', '');

const listHeaders = (field: Field): [header: string, cellName: CellName][] => {
  // Another system's "id" column would collide with the ids of earlier imports.
  const names =
    field === 'id' || field === 'revision' ? HEADER_NAMES[field] : [field, ...HEADER_NAMES[field]];
  const suffixes: [string, CellName][] = [['', field]];
  if (field.endsWith('minutes')) suffixes.push(['min', field], ['minutes', field]);
  if (isTextField(field)) {
    for (const locale of LOCALES) {
      for (const suffix of LOCALE_SUFFIXES[locale]) suffixes.push([suffix, `${field}_${locale}`]);
    }
  }
  return names.flatMap((name) =>
    suffixes.map(([suffix, cellName]): [string, CellName] => [`${name} ${suffix}`, cellName]),
  );
};

const CELL_NAMES_BY_KEY = new Map(
  FIELDS.flatMap(listHeaders).map(([header, cellName]) => [toHeaderKey(header), cellName]),
);

export const findCellName = (header: string): CellName | undefined =>
  CELL_NAMES_BY_KEY.get(toHeaderKey(header));

export const listExportColumns = (locale: Locale): { header: string; cellName: CellName }[] =>
  FIELDS.filter((field) => !IMPORT_ONLY_FIELDS.includes(field)).flatMap(
    (field): { header: string; cellName: CellName }[] => {
      const header = HEADER_NAMES[field][locale === 'fr' ? 0 : 1];
      if (!isTextField(field)) return [{ header, cellName: field }];
      return LOCALES.map((textLocale) => ({
        header: `${header} (${textLocale})`,
        cellName: `${field}_${textLocale}`,
      }));
    },
  );
