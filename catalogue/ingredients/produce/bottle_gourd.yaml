name: {fr: courge calebasse, en: bottle gourd}
aliases: [calebasse, slaoui, dudhi, lauki, سلاوي]
local_names: {MA: slaoui}
unit: g
grams: {piece: 700}
sold: {by: piece}
edible: 0.75
families: [squash, vegetable]
substitutes: [courgette, chayote]
nutrients: {source: usda-sr:11218, kcal: 14, protein: 0.62, fat: 0.02, carbohydrate: 3.39}
