name: {fr: oignon en poudre, en: onion powder}
aliases: [poudre d’oignon, onion granules]
unit: g
grams: {tsp: 2.4}
sold: {by: seasoning}
families: [onion]
substitutes: [garlic_powder, onion]
nutrients: {source: usda-sr:02026, kcal: 341, protein: 10.41, fat: 1.04, carbohydrate: 79.12}
