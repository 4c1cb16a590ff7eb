name: {fr: huître, en: oyster}
plural: {fr: huîtres, en: oysters}
aliases: [yokhoss]
unit: g
grams: {piece: 80}
sold: {by: weight, size: 500}
edible: 0.15
contains: [shellfish]
substitutes: [mussels, mushroom]
nutrients: {source: usda-sr:15171, kcal: 81, protein: 9.45, fat: 2.3, carbohydrate: 4.95}
