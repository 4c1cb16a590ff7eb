name: {fr: mitmita, en: mitmita}
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
components: [bird_chilli, cardamom, cloves]
substitutes: [chilli_powder, berbere]
nutrients: {source: usda-sr:02031, kcal: 318, protein: 12.01, fat: 17.27, carbohydrate: 56.63, estimate: true}
