name: {fr: extrait de vanille, en: vanilla extract}
aliases: [arôme vanille, vanilla essence, pure vanilla extract]
unit: ml
grams: {tsp: 4.2}
sold: {by: seasoning}
contains: [alcohol]
families: [vanilla]
substitutes: [vanilla_sugar, vanilla_pod]
nutrients: {source: usda-sr:02050, kcal: 288, protein: 0.06, fat: 0.06, carbohydrate: 12.65}
