name: {fr: eau de rose, en: rose water}
aliases: [ma ward, rosewater, ماء الورد, ماء ورد]
unit: ml
grams: {ml: 1}
sold: {by: seasoning}
substitutes: [orange_blossom_water, vanilla_extract]
nutrients: {source: usda-sr:14411, kcal: 0, protein: 0, fat: 0, carbohydrate: 0, estimate: true}
