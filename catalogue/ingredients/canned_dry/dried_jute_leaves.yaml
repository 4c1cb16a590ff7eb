name: {fr: corète séchée, en: dried jute leaves}
aliases: [poudre de corète, poudre de mloukhia, dried molokhia, ملوخية ناشفة, ملوخية مجففة]
local_names: {ML: fakoye, TN: poudre de mloukhia}
unit: g
grams: {tbsp: 6}
sold: {by: weight, size: 50}
families: [leafy_green, jute, mucilaginous, green_vegetable, vegetable]
substitutes: [jute_leaves, dried_okra]
nutrients: {source: usda-sr:02029, kcal: 292, protein: 26.63, fat: 5.48, carbohydrate: 50.64, estimate: true}
