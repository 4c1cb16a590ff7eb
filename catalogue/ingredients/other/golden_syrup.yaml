name: {fr: sirop de sucre doré, en: golden syrup}
aliases: [sirop doré]
unit: g
grams: {tbsp: 20}
sold: {by: jar, size: 450}
families: [sugar]
substitutes: [honey]
nutrients: {source: usda-sr:19362, kcal: 319, protein: 0, fat: 0, carbohydrate: 83.9, estimate: true}
