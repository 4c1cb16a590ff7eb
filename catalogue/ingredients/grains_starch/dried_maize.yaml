name: {fr: maïs sec, en: dried maize}
aliases: [maïs en grains, dried corn, maize kernels, dry maize]
unit: g
grams: {ml: 0.7}
sold: {by: weight, size: 500}
families: [maize]
starch: true
substitutes: [samp, sweetcorn]
nutrients: {source: usda-sr:20314, kcal: 365, protein: 9.42, fat: 4.74, carbohydrate: 74.26}
