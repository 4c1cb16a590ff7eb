name: {fr: injera, en: injera}
plural: {fr: injeras, en: injeras}
aliases: [enjera, taita]
unit: piece
grams: {piece: 200}
sold: {by: piece}
families: [bread]
components: [teff_flour, wheat_flour, pearl_barley]
starch: true
substitutes: [chapati]
nutrients: {source: usda-sr:20143, kcal: 101, protein: 3.87, fat: 0.65, carbohydrate: 19.86, estimate: true}
