name: {fr: bœuf séché, en: dried beef}
aliases: [viande séchée, dried meat, biltong]
unit: g
grams: {slice: 10}
contains: [meat]
families: [beef, red_meat, dried_meat, coriander]
substitutes: [smoked_beef, beef, dried_mushrooms]
nutrients: {source: usda-sr:13350, kcal: 153, protein: 31.1, fat: 1.94, carbohydrate: 2.76, estimate: true}
