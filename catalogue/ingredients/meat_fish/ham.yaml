name: {fr: jambon, en: ham}
aliases: [jambon blanc, jambon cuit, cooked ham]
unit: g
grams: {slice: 28, ml: 0.59}
sold: {by: weight, size: 100}
families: [charcuterie]
components: [pork]
substitutes: [corned_beef, tofu]
nutrients: {source: usda-sr:07029, kcal: 163, protein: 16.6, fat: 8.6, carbohydrate: 3.83}
