name: {fr: pousses de haricot mungo, en: bean sprouts}
aliases: [pousses de soja, germes de soja, beansprouts]
unit: g
grams: {ml: 0.43}
sold: {by: packet, size: 250}
families: [bean, vegetable]
substitutes: [cabbage]
nutrients: {source: usda-sr:11043, kcal: 30, protein: 3.04, fat: 0.18, carbohydrate: 5.94}
