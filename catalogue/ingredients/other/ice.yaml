name: {fr: glaçons, en: ice}
aliases: [ice cubes, glace pilée]
unit: g
grams: {piece: 20, ml: 0.92}
shopped: false
nutrients: {source: usda-sr:14411, kcal: 0, protein: 0, fat: 0, carbohydrate: 0}
