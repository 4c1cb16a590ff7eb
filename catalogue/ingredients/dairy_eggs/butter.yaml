name: {fr: beurre, en: butter}
aliases: [zebda, siagi, beurre doux, beurre salé, beurre demi-sel, salted butter, زبدة]
unit: g
grams: {tbsp: 14.2}
sold: {by: weight, size: 100}
contains: [milk]
families: [butter]
substitutes: [margarine, vegetable_oil, ghee]
cheaper: [margarine]
nutrients: {source: usda-sr:01145, kcal: 717, protein: 0.85, fat: 81.11, carbohydrate: 0.06}
