name: {fr: persil séché, en: dried parsley}
aliases: [parsley flakes]
unit: g
grams: {tsp: 0.5}
sold: {by: seasoning}
components: [parsley]
substitutes: [parsley]
nutrients: {source: usda-sr:02029, kcal: 292, protein: 26.63, fat: 5.48, carbohydrate: 50.64}
