name: {fr: garam masala, en: garam masala}
aliases: [massalé]
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
families: [curry]
components: [cumin, ground_coriander, cinnamon, black_pepper, cardamom, cloves, nutmeg]
substitutes: [curry_powder, baharat]
nutrients: {source: usda-sr:02015, kcal: 325, protein: 14.29, fat: 14.01, carbohydrate: 55.83, estimate: true}
