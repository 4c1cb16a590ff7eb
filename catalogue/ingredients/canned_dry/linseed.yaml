name: {fr: graines de lin, en: linseed}
aliases: [flaxseed, flax seeds, lin, flax]
unit: g
grams: {tbsp: 10}
sold: {by: weight, size: 100}
families: [seed]
substitutes: [sunflower_seeds]
nutrients: {source: usda-sr:12220, kcal: 534, protein: 18.29, fat: 42.16, carbohydrate: 28.88}
