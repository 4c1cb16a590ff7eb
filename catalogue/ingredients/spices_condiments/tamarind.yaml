name: {fr: tamarin, en: tamarind}
aliases: [dakhar, ukwaju, tsamiya, pulpe de tamarin, tamarind pulp, tamarind paste, pâte de tamarin, تمر هندي, عرديب, ukwaju paste, jus de tamarin, tomi]
local_names: {CI: tomi, KE: ukwaju, ML: tomi, NG: tsamiya, SN: dakhar, TZ: ukwaju}
unit: g
grams: {tbsp: 15}
sold: {by: weight, size: 100}
families: [tamarind]
substitutes: [lime, lemon]
nutrients: {source: usda-sr:09322, kcal: 239, protein: 2.8, fat: 0.6, carbohydrate: 62.5}
