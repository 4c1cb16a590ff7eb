name: {fr: brèdes mafana, en: paracress}
aliases: [anamalaho, brèdes mafane, cresson de Pará]
unit: g
grams: {bunch: 150}
sold: {by: bunch}
families: [leafy_green, green_vegetable, vegetable]
substitutes: [watercress, rocket]
nutrients: {source: usda-sr:11591, kcal: 11, protein: 2.3, fat: 0.1, carbohydrate: 1.29, estimate: true}
