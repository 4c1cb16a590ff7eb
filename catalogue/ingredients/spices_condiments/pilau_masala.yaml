name: {fr: épices à pilau, en: pilau masala}
aliases: [pilau spice]
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
components: [cumin, cinnamon, black_pepper, ground_coriander, cardamom, cloves]
substitutes: [garam_masala, baharat]
nutrients: {source: usda-sr:02015, kcal: 325, protein: 14.29, fat: 14.01, carbohydrate: 55.83, estimate: true}
