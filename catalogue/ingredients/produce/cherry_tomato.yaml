name: {fr: tomate cerise, en: cherry tomato}
plural: {fr: tomates cerises, en: cherry tomatoes}
aliases: [grape tomatoes]
unit: g
grams: {piece: 17, ml: 0.62}
sold: {by: weight, size: 250}
families: [tomato]
substitutes: [tomato]
cheaper: [tomato]
nutrients: {source: usda-sr:11529, kcal: 18, protein: 0.88, fat: 0.2, carbohydrate: 3.89}
