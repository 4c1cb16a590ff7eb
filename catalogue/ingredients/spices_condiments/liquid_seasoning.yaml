name: {fr: arôme liquide, en: liquid seasoning}
aliases: [arôme Maggi, Maggi arôme, Maggi liquide, Maggi sauce, Maggi liquid seasoning]
unit: ml
grams: {tbsp: 18}
sold: {by: seasoning}
families: [stock_cube, soy]
components: [wheat_berries]
substitutes: [soy_sauce, salt]
nutrients: {source: usda-sr:16125, kcal: 60, protein: 7, fat: 0.51, carbohydrate: 7.84, estimate: true}
