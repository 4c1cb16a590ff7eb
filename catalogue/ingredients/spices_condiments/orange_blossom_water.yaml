name: {fr: eau de fleur d’oranger, en: orange blossom water}
aliases: [fleur d’oranger, ma zhar, orange flower water, ماء الزهر, ماء زهر, mazhar]
local_names: {DZ: ma zhar, MA: ma zhar}
unit: ml
grams: {ml: 1}
sold: {by: seasoning}
substitutes: [rose_water, vanilla_extract]
nutrients: {source: usda-sr:14411, kcal: 0, protein: 0, fat: 0, carbohydrate: 0, estimate: true}
