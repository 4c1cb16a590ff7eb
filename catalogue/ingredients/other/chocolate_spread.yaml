name: {fr: pâte à tartiner, en: chocolate spread}
aliases: [Nutella, Chocopain, Tartina]
unit: g
grams: {tbsp: 18.5}
sold: {by: jar, size: 400}
components: [milk_chocolate, hazelnuts, peanut_paste, palm_oil]
substitutes: [jam, honey]
nutrients: {source: usda-sr:19125, kcal: 541, protein: 5.41, fat: 29.73, carbohydrate: 62.16}
