name: {fr: maquereau en conserve, en: tinned mackerel}
aliases: [canned mackerel, maquereau en boîte, Geisha]
unit: tin
grams: {tin: 155}
sold: {by: tin}
edible: 0.7
contains: [fish]
families: [oily_fish, mackerel, tomato]
substitutes: [tinned_sardines, tinned_tuna]
nutrients: {source: usda-sr:15048, kcal: 156, protein: 23.19, fat: 6.3, carbohydrate: 0}
