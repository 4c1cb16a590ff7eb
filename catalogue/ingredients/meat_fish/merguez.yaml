name: {fr: merguez, en: merguez}
aliases: [merguez sausage]
unit: g
grams: {piece: 55}
contains: [meat]
families: [beef, lamb, red_meat, chilli, garlic, cumin]
substitutes: [minced_lamb, minced_beef, mushroom]
nutrients: {source: usda-sr:17224, kcal: 282, protein: 16.56, fat: 23.41, carbohydrate: 0, estimate: true}
