name: {fr: pâte de curry, en: curry paste}
aliases: [red curry paste, green curry paste]
unit: g
grams: {tbsp: 16}
sold: {by: seasoning}
components: [curry_powder, lemongrass, fish_sauce, dried_shrimp]
substitutes: [curry_powder]
nutrients: {source: usda-sr:06961, kcal: 21, protein: 0.9, fat: 0.6, carbohydrate: 3.9, estimate: true}
