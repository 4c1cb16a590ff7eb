name: {fr: saucisse de porc, en: pork sausage}
plural: {fr: saucisses de porc, en: pork sausages}
aliases: [saucisse de Toulouse]
unit: g
grams: {piece: 80}
sold: {by: weight, size: 250}
families: [charcuterie, sausage]
components: [pork, wheat_flour, black_pepper]
substitutes: [merguez, minced_beef]
nutrients: {source: usda-sr:07063, kcal: 287, protein: 15.37, fat: 24.78, carbohydrate: 0.72}
