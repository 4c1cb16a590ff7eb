name: {fr: chorizo, en: chorizo}
aliases: [chouriço]
unit: g
grams: {piece: 200, slice: 5}
sold: {by: weight, size: 100}
families: [charcuterie, sausage]
components: [pork, milk_powder, paprika, chilli_powder, garlic, red_wine]
substitutes: [bacon, smoked_beef]
nutrients: {source: usda-sr:07019, kcal: 455, protein: 24.1, fat: 38.27, carbohydrate: 1.86}
