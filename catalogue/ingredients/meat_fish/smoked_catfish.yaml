name: {fr: silure fumé, en: smoked catfish}
aliases: [poisson-chat fumé, mâchoiron fumé, kong fumé]
local_names: {CI: mâchoiron fumé, GN: konkoé, SN: kong fumé}
unit: g
grams: {piece: 200}
sold: {by: weight, size: 100}
edible: 0.65
contains: [fish]
families: [cured_fish, catfish]
substitutes: [smoked_fish, smoked_chicken, dried_mushrooms]
cheaper: [smoked_fish, kethiakh]
nutrients: {source: usda-sr:15106, kcal: 173, protein: 31.2, fat: 4.4, carbohydrate: 0, estimate: true}
