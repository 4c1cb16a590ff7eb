name: {fr: basilic, en: basil}
aliases: [basilic frais, fresh basil, basil leaves, feuilles de basilic, ريحان, حبق]
unit: bunch
grams: {bunch: 40, sprig: 2.5, tbsp: 2.7}
sold: {by: bunch}
families: [basil, herb]
substitutes: [scent_leaf, parsley]
nutrients: {source: usda-sr:02044, kcal: 23, protein: 3.15, fat: 0.64, carbohydrate: 2.65}
