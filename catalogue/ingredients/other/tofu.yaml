name: {fr: tofu ferme, en: firm tofu}
aliases: [tofu, fromage de soja, bean curd]
unit: g
grams: {slice: 40}
sold: {by: weight, size: 250}
families: [soy]
substitutes: [wagashi, mushroom]
nutrients: {source: usda-sr:16426, kcal: 145, protein: 15.78, fat: 8.72, carbohydrate: 4.27}
