import { z } from 'zod/v3';

// biome-ignore format: a vocabulary reads better as a paragraph
export const ART_VESSELS = [
  'enamel', 'plate', 'clay', 'bowl', 'calabash', 'tagine', 'skillet', 'pot', 'basket', 'leaf',
  'board', 'glass', 'cup',
] as const;

export const ART_PLATINGS = ['crown', 'beside', 'pool', 'pile'] as const;

// biome-ignore format: a vocabulary reads better as a paragraph
export const ART_BASES = [
  'rice', 'couscous', 'ball', 'flatbread', 'chapati', 'baguette', 'loaf', 'porridge', 'mash',
  'noodles', 'macaroni', 'beans', 'salad', 'omelette', 'fries', 'tubers', 'sticks', 'bake', 'pie',
  'cake',
] as const;

// biome-ignore format: a vocabulary reads better as a paragraph
export const ART_SAUCES = [
  'smooth', 'onion', 'leafy', 'chunky', 'clear', 'beans', 'okra', 'minced', 'creamy', 'frothy',
] as const;

// biome-ignore format: a vocabulary reads better as a paragraph
export const ART_TOPPINGS = [
  'fish', 'fish_steak', 'small_fish', 'smoked_fish', 'prawn', 'crab', 'mussel', 'octopus', 'snail',
  'drumstick', 'whole_chicken', 'meat', 'chop', 'meatball', 'sausage', 'skewer', 'egg',
  'poached_egg', 'cheese', 'plantain', 'whole_plantain', 'carrot', 'cassava', 'roots', 'potato',
  'pumpkin', 'corn', 'courgette', 'cabbage', 'cauliflower', 'aubergine', 'okra', 'pepper',
  'stuffed_vegetable', 'mushroom', 'leaves', 'beans', 'green_beans', 'peas', 'chickpeas', 'olive',
  'tomato', 'cucumber', 'avocado', 'onion', 'lime', 'chilli', 'mint', 'raisin', 'date', 'almond',
  'peanut', 'fruit_cubes', 'orange', 'banana', 'coconut', 'cinnamon', 'butter', 'ice', 'fritter',
  'ring', 'twist', 'patty', 'pancake', 'round_pancake', 'turnover', 'triangle', 'roll', 'sandwich',
  'bun', 'bread_slice', 'biscuit', 'diamond', 'square', 'chips', 'parcel',
] as const;

export const ART_FINISHES = ['herbs', 'spice', 'sesame', 'sugar', 'syrup'] as const;

// biome-ignore format: a vocabulary reads better as a paragraph
export const ART_COLOURS = [
  'white', 'cream', 'beige', 'grey', 'yellow', 'gold', 'orange', 'rust', 'red', 'crimson', 'pink',
  'purple', 'tan', 'caramel', 'brown', 'dark_brown', 'black', 'khaki', 'light_green', 'green',
  'dark_green',
] as const;

const colourSchema = z.enum(ART_COLOURS);
const optionalColourSchema = colourSchema.optional();

/** For what an author writes. */
export const strictDishArtSchema = z.object({
  vessel: z.enum(ART_VESSELS),
  plating: z.enum(ART_PLATINGS),
  base: z.object({ kind: z.enum(ART_BASES), colour: optionalColourSchema }).optional(),
  sauce: z
    .object({ kind: z.enum(ART_SAUCES), colour: colourSchema, oil: optionalColourSchema })
    .optional(),
  toppings: z.array(z.object({ kind: z.enum(ART_TOPPINGS), colour: optionalColourSchema })).max(4),
  finish: z.enum(ART_FINISHES).optional(),
});

export type DishArt = z.infer<typeof strictDishArtSchema>;
export type ArtColour = (typeof ART_COLOURS)[number];

export const DEFAULT_ART: DishArt = {
  vessel: 'calabash',
  plating: 'pool',
  sauce: { kind: 'chunky', colour: 'rust' },
  toppings: [],
};

/** For stored data, in which a later release may have written a name that this one cannot draw. */
export const dishArtSchema = strictDishArtSchema.catch(DEFAULT_ART);
