/** Writes an HTML page of the dish pictures of some countries, to review their art side by side. */
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import escapeHtml from 'lodash/escape';
import { drawDish, type Picture } from '../mobile/components/dish-art/drawing/draw-dish';
import {
  GRADIENT_INNER_OFFSET,
  type PicturePath,
} from '../mobile/components/dish-art/drawing/serialise';
import { readCatalogue } from '../scripts/catalogue/read-catalogue';

const USAGE = 'Usage: tsx dev/contact-sheet.ts [--full] <output.html> <country code>...';

const formatPath = ({ data, paint, opacity, strokeWidth }: PicturePath, id: string): string => {
  if (typeof paint !== 'string') {
    return `<radialGradient id="${id}" gradientUnits="userSpaceOnUse"
        cx="${paint.x}" cy="${paint.y}" r="${paint.radius}">
      <stop offset="${GRADIENT_INNER_OFFSET}" stop-color="${paint.innerColour}"/>
      <stop offset="1" stop-color="${paint.outerColour}"/>
    </radialGradient><path d="${data}" fill="url(#${id})"/>`;
  }
  if (strokeWidth === 0) return `<path d="${data}" fill="${paint}" fill-opacity="${opacity}"/>`;
  return `<path d="${data}" fill="none" stroke="${paint}" stroke-opacity="${opacity}"
    stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
};

const formatPaths = (paths: PicturePath[], idPrefix: string): string =>
  paths.map((path, index) => formatPath(path, `${idPrefix}-${index}`)).join('');

const formatPicture = (picture: Picture, id: string): string =>
  `<svg viewBox="${picture.viewBox}" style="background: ${picture.clothColour}">
    ${formatPaths(picture.tablePaths, `${id}-table`)}
    <g transform="scale(${picture.foodScale})">${formatPaths(picture.foodPaths, `${id}-food`)}</g>
  </svg>`;

const formatPage = (figures: string[], columnWidth: number): string =>
  `<!doctype html><meta charset="utf-8"><title>Dish art</title>
  <style>
    body { display: grid; grid-template-columns: repeat(auto-fill, ${columnWidth}px); gap: 10px; }
    figure { margin: 0; font: 12px sans-serif; }
    svg { display: block; border-radius: 16px; }
  </style>
  ${figures.join('')}`;

const { values, positionals } = parseArgs({
  options: { full: { type: 'boolean' } },
  allowPositionals: true,
});
const [outputPath, ...countryArguments] = positionals;
if (!outputPath || countryArguments.length === 0) {
  console.error(USAGE);
  process.exit(1);
}

const countryCodes = countryArguments.map((code) => code.toUpperCase());
const { recipes } = readCatalogue();
const figures = recipes
  .filter((recipe) => countryCodes.includes(recipe.country))
  .map((recipe) => {
    const svg = formatPicture(drawDish(recipe, values.full ? 'full' : 'thumb'), recipe.id);
    return `<figure>${svg}<figcaption>${escapeHtml(recipe.title.en)}</figcaption></figure>`;
  });
await writeFile(outputPath, formatPage(figures, values.full ? 360 : 170));
console.log(`Wrote ${figures.length} pictures to ${outputPath}`);
