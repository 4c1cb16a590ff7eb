name: {fr: mélasse, en: molasses}
aliases: [black treacle, miel de canne, عسل أسود]
unit: g
grams: {tbsp: 20}
sold: {by: jar, size: 450}
families: [sugar]
substitutes: [honey, brown_sugar]
nutrients: {source: usda-sr:19304, kcal: 290, protein: 0, fat: 0.1, carbohydrate: 74.73}
