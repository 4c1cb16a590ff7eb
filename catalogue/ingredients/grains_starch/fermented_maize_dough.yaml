name: {fr: pâte de maïs fermentée, en: fermented maize dough}
aliases: [corn dough, mawè]
local_names: {BJ: mawè, GH: corn dough}
unit: g
grams: {ml: 1.05}
sold: {by: weight, size: 500}
edible: 0.6
families: [maize]
starch: true
substitutes: [maize_flour, fermented_maize_starch]
nutrients: {source: usda-sr:20320, kcal: 362, protein: 8.12, fat: 3.59, carbohydrate: 76.89, estimate: true}
