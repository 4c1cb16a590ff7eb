name: {fr: queue de bœuf, en: oxtail}
unit: g
sold: {by: weight, size: 250}
edible: 0.5
contains: [meat]
families: [beef, red_meat]
substitutes: [beef_on_bone, beef]
cheaper: [beef_on_bone]
nutrients: {source: usda-sr:23102, kcal: 196, protein: 19.17, fat: 13.26, carbohydrate: 0, estimate: true}
