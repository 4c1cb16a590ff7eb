name: {fr: pain complet, en: wholemeal bread}
aliases: [whole wheat bread, brown bread]
unit: g
grams: {piece: 500, slice: 32}
sold: {by: piece}
families: [bread, soy]
components: [wheat_berries, milk]
starch: true
substitutes: [sliced_bread, round_bread]
nutrients: {source: usda-sr:18075, kcal: 252, protein: 12.45, fat: 3.5, carbohydrate: 42.71}
