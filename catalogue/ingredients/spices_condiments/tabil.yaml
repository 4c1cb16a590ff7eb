name: {fr: tabil, en: tabil}
aliases: [tabel, tabel karouia, تابل]
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
components: [ground_coriander, caraway, garlic, chilli_powder]
substitutes: [ground_coriander, caraway]
nutrients: {source: usda-sr:02013, kcal: 298, protein: 12.37, fat: 17.77, carbohydrate: 54.99, estimate: true}
