name: {fr: petits pois, en: peas}
aliases: [garden peas, green peas, jelbana, minji]
unit: g
grams: {tbsp: 9}
substitutes: [fresh_broad_beans, green_beans]
nutrients: {source: usda-sr:11304, kcal: 81, protein: 5.42, fat: 0.4, carbohydrate: 14.45}
