name: {fr: noix de coco râpée, en: desiccated coconut}
aliases: [coco râpé, shredded coconut, جوز الهند]
unit: g
grams: {tbsp: 6}
sold: {by: weight, size: 100}
families: [coconut]
substitutes: [fresh_coconut]
nutrients: {source: usda-sr:12108, kcal: 660, protein: 6.88, fat: 64.53, carbohydrate: 23.65}
