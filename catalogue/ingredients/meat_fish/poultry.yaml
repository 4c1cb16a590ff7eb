name: {fr: volaille, en: poultry}
aliases: [viande blanche]
unit: g
grams: {piece: 1400}
sold: {by: weight, size: 250}
edible: 0.68
components: [chicken, turkey, guinea_fowl, duck]
substitutes: [chicken, tinned_chickpeas]
nutrients: {source: usda-sr:05006, kcal: 215, protein: 18.6, fat: 15.06, carbohydrate: 0, estimate: true}
