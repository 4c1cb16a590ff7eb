name: {fr: merguez bœuf-mouton, en: beef and lamb merguez}
aliases: [merguez sausage, merguez, مرقاز]
unit: piece
grams: {piece: 55}
sold: {by: piece, bulk: true}
families: [charcuterie, sausage]
components: [beef, lamb, wheat_flour, harissa, paprika, black_pepper]
substitutes: [minced_lamb, minced_beef, mushroom]
nutrients: {source: usda-sr:17224, kcal: 282, protein: 16.56, fat: 23.41, carbohydrate: 0, estimate: true}
