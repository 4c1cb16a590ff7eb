name: {fr: lait de coco, en: coconut milk}
aliases: [tui la nazi, leite de coco]
unit: ml
grams: {ml: 0.96, tin: 384}
sold: {by: tin}
families: [coconut]
substitutes: [desiccated_coconut, cream]
nutrients: {source: usda-sr:12118, kcal: 197, protein: 2.02, fat: 21.33, carbohydrate: 2.81}
