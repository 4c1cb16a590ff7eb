name: {fr: kuli-kuli, en: kuli-kuli}
aliases: [kulikuli, kluiklui, tourteau d’arachide, groundnut cake]
unit: g
grams: {tbsp: 8}
contains: [peanut]
families: [chilli, any_pepper, ginger]
substitutes: [roasted_peanuts, sunflower_seeds]
nutrients: {source: usda-sr:16100, kcal: 428, protein: 33.8, fat: 21.9, carbohydrate: 31.27, estimate: true}
