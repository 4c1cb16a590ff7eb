name: {fr: huile d’arachide, en: peanut oil}
aliases: [groundnut oil, زيت الفول السوداني]
local_names: {GH: groundnut oil, NG: groundnut oil}
unit: ml
grams: {ml: 0.91}
sold: {by: volume, size: 250}
contains: [peanut]
families: [oil]
substitutes: [vegetable_oil]
cheaper: [vegetable_oil]
nutrients: {source: usda-sr:04042, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
