name: {fr: pâte brisée, en: shortcrust pastry}
aliases: [pie crust, pâte à tarte]
unit: g
grams: {piece: 230}
sold: {by: piece}
families: [pastry]
components: [wheat_flour, butter, egg, lard]
substitutes: [puff_pastry]
nutrients: {source: usda-sr:18334, kcal: 457, protein: 6.16, fat: 26.07, carbohydrate: 48.62}
