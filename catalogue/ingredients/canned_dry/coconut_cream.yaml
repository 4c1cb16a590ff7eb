name: {fr: crème de coco, en: coconut cream}
unit: ml
grams: {ml: 1, tin: 400}
sold: {by: tin}
families: [coconut]
substitutes: [coconut_milk, cream]
cheaper: [coconut_milk]
nutrients: {source: usda-sr:12115, kcal: 330, protein: 3.63, fat: 34.68, carbohydrate: 6.65}
