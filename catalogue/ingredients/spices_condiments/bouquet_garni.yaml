name: {fr: bouquet garni, en: bouquet garni}
plural: {fr: bouquets garnis, en: bouquets garnis}
unit: piece
grams: {piece: 5}
sold: {by: seasoning}
edible: 0.01
components: [thyme, bay_leaf, parsley]
substitutes: [thyme, bay_leaf]
nutrients: {source: usda-sr:02042, kcal: 276, protein: 9.11, fat: 7.43, carbohydrate: 63.94, estimate: true}
