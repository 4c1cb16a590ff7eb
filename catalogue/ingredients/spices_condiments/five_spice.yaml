name: {fr: cinq-épices, en: five-spice powder}
aliases: [five spice, Chinese five spice]
unit: g
grams: {tsp: 2.1}
sold: {by: seasoning}
components: [star_anise, fennel_seeds, cinnamon, cloves, black_pepper]
substitutes: [quatre_epices]
nutrients: {source: usda-sr:02035, kcal: 342, protein: 5.76, fat: 12.6, carbohydrate: 69.28, estimate: true}
