name: {fr: vanille, en: vanilla}
aliases: [فانيليا]
unit: g
grams: {tsp: 4.2, sachet: 7.5, piece: 3}
sold: {by: seasoning}
components: [vanilla_extract, vanilla_pod]
substitutes: [vanilla_sugar, vanilla_pod]
nutrients: {source: usda-sr:02050, kcal: 288, protein: 0.06, fat: 0.06, carbohydrate: 12.65, estimate: true}
