name: {fr: maïs, en: maize}
aliases: [corn, ذرة شامية]
unit: g
grams: {ml: 0.65, piece: 250, tin: 285}
sold: {by: weight, size: 250}
components: [corn_cob, sweetcorn, dried_maize]
starch: true
substitutes: [sweetcorn]
nutrients: {source: usda-sr:11167, kcal: 86, protein: 3.27, fat: 1.35, carbohydrate: 18.7, estimate: true}
