name: {fr: sauce Worcestershire, en: Worcestershire sauce}
aliases: [Worcester sauce]
unit: ml
grams: {tbsp: 17}
sold: {by: seasoning}
components: [tinned_anchovies, pearl_barley, vinegar, tamarind, onion, garlic, chilli_powder]
substitutes: [tamarind, soy_sauce]
nutrients: {source: usda-sr:06971, kcal: 78, protein: 0, fat: 0, carbohydrate: 19.46}
