name: {fr: gousse de vanille, en: vanilla pod}
plural: {fr: gousses de vanille, en: vanilla pods}
aliases: [vanilla bean]
unit: piece
grams: {piece: 3}
sold: {by: piece}
edible: 0.1
families: [vanilla]
substitutes: [vanilla_extract, vanilla_sugar]
nutrients: {source: usda-sr:02050, kcal: 288, protein: 0.06, fat: 0.06, carbohydrate: 12.65, estimate: true}
