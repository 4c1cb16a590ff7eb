name: {fr: miel, en: honey}
aliases: [asali, عسل]
unit: g
grams: {tbsp: 21}
sold: {by: jar, size: 250}
substitutes: [golden_syrup, sugar]
nutrients: {source: usda-sr:19296, kcal: 304, protein: 0.3, fat: 0, carbohydrate: 82.4}
