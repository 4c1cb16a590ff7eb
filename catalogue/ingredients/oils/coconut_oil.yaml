name: {fr: huile de coco, en: coconut oil}
unit: ml
grams: {ml: 0.92}
sold: {by: volume, size: 250}
families: [coconut, oil]
substitutes: [vegetable_oil]
cheaper: [vegetable_oil]
nutrients: {source: usda-sr:04047, kcal: 862, protein: 0, fat: 100, carbohydrate: 0}
