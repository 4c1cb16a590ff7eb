name: {fr: sucre glace, en: icing sugar}
aliases: [powdered sugar, confectioners’ sugar]
unit: g
grams: {tbsp: 8}
sold: {by: packet, size: 250}
families: [sugar]
substitutes: [sugar]
nutrients: {source: usda-sr:19336, kcal: 389, protein: 0, fat: 0, carbohydrate: 99.77}
