name: {fr: pâté de viande, en: meat pâté}
aliases: [pâté de campagne, pâté de foie, pâté de porc, terrine, terrine de campagne, rillettes, liver pâté, pork pâté]
unit: g
grams: {slice: 50, tbsp: 13}
sold: {by: weight, size: 100}
families: [charcuterie]
components: [pork, chicken_liver, egg, milk, wheat_flour, brandy]
substitutes: [corned_beef]
nutrients: {source: usda-sr:07055, kcal: 319, protein: 14.2, fat: 28, carbohydrate: 1.5, estimate: true}
