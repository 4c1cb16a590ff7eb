name: {fr: graines de tournesol, en: sunflower seeds}
unit: g
grams: {tbsp: 9}
sold: {by: weight, size: 100}
families: [seed, sunflower]
substitutes: [pumpkin_seeds]
nutrients: {source: usda-sr:12036, kcal: 584, protein: 20.78, fat: 51.46, carbohydrate: 20}
