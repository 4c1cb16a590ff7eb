name: {fr: rhum, en: rum}
aliases: [grogue]
unit: ml
grams: {ml: 0.94}
sold: {by: bottle, size: 329}
contains: [alcohol]
substitutes: [brandy, vanilla_sugar]
nutrients: {source: usda-sr:14050, kcal: 231, protein: 0, fat: 0, carbohydrate: 0}
