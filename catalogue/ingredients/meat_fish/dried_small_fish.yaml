name: {fr: petits poissons séchés, en: small dried fish}
aliases: [kapenta, dagaa, omena, mukene, ndakala, matemba, keta school boys, sambaza, usipa]
local_names: {BI: ndagala, CD: ndakala, GH: keta school boys, KE: omena, MW: usipa, TZ: dagaa, UG: mukene, ZM: kapenta, ZW: kapenta}
unit: g
grams: {tbsp: 6}
sold: {by: weight, size: 100}
contains: [fish]
families: [cured_fish, sardine, anchovy]
substitutes: [dried_fish, dried_shrimp, dried_mushrooms]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
