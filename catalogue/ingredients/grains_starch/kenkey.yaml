name: {fr: boule de kenkey, en: ball of kenkey}
plural: {fr: boules de kenkey, en: balls of kenkey}
aliases: [dokono, komi, kenkey]
unit: piece
grams: {piece: 300}
sold: {by: piece}
edible: 0.95
families: [maize]
starch: true
substitutes: [cassava_stick, attieke]
nutrients: {source: usda-sr:20092, kcal: 126, protein: 2.63, fat: 0.73, carbohydrate: 27.91, estimate: true}
