name: {fr: piment vert, en: green chilli}
plural: {fr: piments verts, en: green chillies}
aliases: [green chili, jalapeño, jalapeño pepper, serrano pepper, green chile, kpakpo shito, bullet chilli, piment garba]
unit: piece
grams: {piece: 12}
sold: {by: piece}
edible: 0.9
families: [chilli, any_pepper]
substitutes: [red_chilli, bird_chilli]
nutrients: {source: usda-sr:11670, kcal: 40, protein: 2, fat: 0.2, carbohydrate: 9.46}
