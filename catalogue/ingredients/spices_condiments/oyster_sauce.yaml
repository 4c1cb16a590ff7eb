name: {fr: sauce d’huître, en: oyster sauce}
aliases: [sauce aux huîtres]
unit: ml
grams: {tbsp: 18}
sold: {by: seasoning}
contains: [fish]
components: [oysters, soy_sauce]
substitutes: [soy_sauce]
nutrients: {source: usda-sr:06176, kcal: 51, protein: 1.35, fat: 0.25, carbohydrate: 10.92}
