name: {fr: saucisse de Francfort, en: frankfurter}
plural: {fr: saucisses de Francfort, en: frankfurters}
aliases: [saucisse de Strasbourg, hot dog sausage, vienna sausage]
unit: piece
grams: {piece: 52}
sold: {by: packet, size: 312}
contains: [milk, gluten]
families: [charcuterie, sausage, soy]
components: [pork, beef, chicken]
substitutes: [tofu]
nutrients: {source: usda-sr:07950, kcal: 290, protein: 10.26, fat: 25.76, carbohydrate: 4.17}
