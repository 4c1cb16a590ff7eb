name: {fr: portion de fromage fondu, en: cheese triangle}
plural: {fr: portions de fromage fondu, en: cheese triangles}
aliases: [fromage en portions, fromage fondu, processed cheese, Vache qui rit]
unit: piece
grams: {piece: 17, slice: 21}
sold: {by: piece}
components: [hard_cheese, butter, milk_powder]
substitutes: [fresh_cheese, hard_cheese]
nutrients: {source: usda-sr:01044, kcal: 334, protein: 24.73, fat: 25.01, carbohydrate: 2.1}
