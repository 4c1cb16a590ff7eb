name: {fr: jacque vert, en: green jackfruit}
aliases: [ti-jacque, jeune jacque, young jackfruit, jacquier, jackfruit]
unit: g
sold: {by: weight, size: 500}
edible: 0.6
substitutes: [palm_heart, artichoke]
nutrients: {source: usda-sr:09144, kcal: 95, protein: 1.72, fat: 0.64, carbohydrate: 23.25, estimate: true}
