name: {fr: sauce barbecue, en: barbecue sauce}
aliases: [BBQ sauce]
unit: g
grams: {tbsp: 17}
sold: {by: bottle, size: 340}
components: [ketchup, worcestershire_sauce, mustard]
substitutes: [ketchup]
nutrients: {source: usda-sr:06150, kcal: 172, protein: 0.82, fat: 0.63, carbohydrate: 40.77}
