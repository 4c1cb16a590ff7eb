name: {fr: feuilles de corète, en: jute leaves}
aliases: [corète, corète potagère, jute mallow, ewedu, ayoyo, adémè, kplala, crincrin, ملوخية, ملوخية خضراء, mrenda, murenda, kelen kelen]
local_names: {BF: boulvaka, BJ: crincrin, CI: kplala, CM: kelen-kelen, EG: molokhia, GH: ayoyo, KE: mrenda, NG: ewedu, SL: krain-krain, TG: adémè}
unit: g
grams: {bunch: 200, ml: 0.14}
sold: {by: bunch}
edible: 0.85
families: [leafy_green, jute, mucilaginous, green_vegetable, vegetable]
substitutes: [dried_jute_leaves, okra, spinach]
nutrients: {source: usda-sr:11231, kcal: 34, protein: 4.65, fat: 0.25, carbohydrate: 5.8}
