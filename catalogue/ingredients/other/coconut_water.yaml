name: {fr: eau de coco, en: coconut water}
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 250}
families: [coconut]
substitutes: [water]
nutrients: {source: usda-sr:12119, kcal: 19, protein: 0.72, fat: 0.2, carbohydrate: 3.71}
