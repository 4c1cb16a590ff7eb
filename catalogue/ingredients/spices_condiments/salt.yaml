name: {fr: sel, en: salt}
unit: g
grams: {tsp: 6}
staple: true
nutrients: {source: usda-sr:02047, kcal: 0, protein: 0, fat: 0, carbohydrate: 0}
