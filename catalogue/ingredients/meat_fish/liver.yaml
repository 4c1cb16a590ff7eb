name: {fr: foie, en: liver}
aliases: [كبد, كبدة]
unit: g
grams: {slice: 110}
sold: {by: weight, size: 250}
contains: [pork]
components: [beef_liver, lamb_liver, chicken_liver]
substitutes: [beef_liver, mushroom]
nutrients: {source: usda-sr:13325, kcal: 135, protein: 20.36, fat: 3.63, carbohydrate: 3.89, estimate: true}
