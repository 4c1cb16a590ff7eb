name: {fr: amande, en: almond}
plural: {fr: amandes, en: almonds}
aliases: [amandes mondées, blanched almonds, louz, amandes effilées, flaked almonds, slivered almonds, لوز]
unit: g
grams: {tbsp: 9, piece: 1.2}
sold: {by: weight, size: 100}
contains: [tree_nut]
families: [almond]
substitutes: [cashews, sunflower_seeds]
nutrients: {source: usda-sr:12061, kcal: 579, protein: 21.15, fat: 49.93, carbohydrate: 21.55}
