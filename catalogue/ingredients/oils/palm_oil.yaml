name: {fr: huile de palme, en: palm oil}
aliases: [huile rouge, red palm oil, diwtir, red oil, zomi, mafuta ya mbila]
local_names: {BF: huile rouge, BJ: huile rouge, CI: huile rouge, CM: huile rouge, GN: huile rouge, ML: huile rouge, SN: diwtir, TG: huile rouge}
unit: ml
grams: {ml: 0.92}
sold: {by: volume, size: 250}
families: [palm, palm_oil, oil]
substitutes: [vegetable_oil]
nutrients: {source: usda-sr:04055, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
