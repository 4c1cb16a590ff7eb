name: {fr: graines de courge, en: pumpkin seeds}
aliases: [pepitas, graines de citrouille]
unit: g
grams: {tbsp: 8}
sold: {by: weight, size: 100}
families: [squash_seed, seed, squash, pumpkin]
substitutes: [sunflower_seeds, egusi]
nutrients: {source: usda-sr:12014, kcal: 559, protein: 30.23, fat: 49.05, carbohydrate: 10.71}
