name: {fr: pain de mie, en: sliced bread}
aliases: [sandwich bread, white bread]
unit: g
grams: {slice: 35, piece: 700}
sold: {by: packet, size: 700}
families: [bread, soy]
components: [wheat_flour, milk]
starch: true
substitutes: [baguette, bread_roll]
nutrients: {source: usda-sr:18069, kcal: 265, protein: 9.15, fat: 3.19, carbohydrate: 49.06}
