name: {fr: noix de coco, en: fresh coconut}
plural: {fr: noix de coco, en: fresh coconuts}
aliases: [noix de coco fraîche, coconut]
unit: piece
grams: {piece: 760}
sold: {by: piece}
edible: 0.52
families: [coconut]
substitutes: [desiccated_coconut]
nutrients: {source: usda-sr:12104, kcal: 354, protein: 3.33, fat: 33.49, carbohydrate: 15.23}
