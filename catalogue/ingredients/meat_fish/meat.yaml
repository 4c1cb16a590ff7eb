name: {fr: viande, en: meat}
aliases: [viande rouge, red meat, viande à ragoût, stew meat, stewing meat, viande avec os, viande sans os, لحم, لحمة, nyama]
unit: g
grams: {ml: 0.95}
sold: {by: weight, size: 250}
components: [beef, mutton, goat, camel, pork, chicken]
substitutes: [beef, mutton, mushroom]
nutrients: {source: usda-sr:13954, kcal: 165, protein: 20.64, fat: 8.55, carbohydrate: 0, estimate: true}
