name: {fr: mitmita, en: mitmita}
unit: g
grams: {tsp: 2}
families: [chilli, any_pepper, cardamom, clove]
substitutes: [chilli_powder, berbere]
nutrients: {source: usda-sr:02031, kcal: 318, protein: 12.01, fat: 17.27, carbohydrate: 56.63, estimate: true}
