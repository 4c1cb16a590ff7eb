name: {fr: petits pois, en: peas}
aliases: [garden peas, green peas, jelbana, minji, petit poids, بازلاء, بسلة, جلبانة]
local_names: {DZ: jelbana, KE: minji, MA: jelbana}
unit: g
grams: {tbsp: 9}
sold: {by: weight, size: 250}
families: [green_vegetable, vegetable, pea]
substitutes: [fresh_broad_beans, green_beans]
nutrients: {source: usda-sr:11304, kcal: 81, protein: 5.42, fat: 0.4, carbohydrate: 14.45}
