name: {fr: maïs doux, en: sweetcorn}
aliases: [maïs en conserve, sweet corn, canned corn]
unit: tin
grams: {tin: 285, ml: 0.69}
sold: {by: tin}
families: [maize]
starch: true
substitutes: [corn_cob, peas]
nutrients: {source: usda-sr:11172, kcal: 79, protein: 2.46, fat: 1.11, carbohydrate: 17.77}
