name: {fr: margarine, en: margarine}
aliases: [Blue Band, Blueband, Rama, Stork]
unit: g
grams: {tbsp: 14}
sold: {by: jar, size: 250}
families: [soy]
components: [palm_oil, milk]
substitutes: [butter, vegetable_oil]
nutrients: {source: usda-sr:04610, kcal: 717, protein: 0.16, fat: 80.71, carbohydrate: 0.7}
