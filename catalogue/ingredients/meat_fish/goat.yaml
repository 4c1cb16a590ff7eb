name: {fr: viande de chèvre, en: goat meat}
aliases: [cabri, chevreau, mbuzi, goat, viande de cabri, لحم ماعز, لحم الماعز, goat ribs, ntaba]
local_names: {CI: cabri}
unit: g
sold: {by: weight, size: 250}
edible: 0.75
contains: [meat]
families: [goat, red_meat]
substitutes: [lamb, beef_on_bone, mushroom]
nutrients: {source: usda-sr:17168, kcal: 109, protein: 20.6, fat: 2.31, carbohydrate: 0}
