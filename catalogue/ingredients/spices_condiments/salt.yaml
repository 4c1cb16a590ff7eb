name: {fr: sel, en: salt}
aliases: [sel fin, gros sel, sel de mer, sel marin, fleur de sel, sea salt, kosher salt, table salt, coarse salt, ملح, ملحة, chumvi, melha]
unit: g
grams: {tsp: 6}
sold: {by: seasoning}
staple: true
nutrients: {source: usda-sr:02047, kcal: 0, protein: 0, fat: 0, carbohydrate: 0}
