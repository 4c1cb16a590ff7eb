name: {fr: ghee, en: ghee}
aliases: [beurre clarifié, clarified butter, samli, samna, subag, سمنة, man shanu, manshanu, beurre de vache, nebam]
local_names: {EG: samna, KE: samli, SO: subag, TZ: samli}
unit: g
grams: {tbsp: 12.8}
sold: {by: jar, size: 250}
components: [butter]
substitutes: [butter, vegetable_oil]
cheaper: [margarine, vegetable_oil]
nutrients: {source: usda-sr:01003, kcal: 876, protein: 0.28, fat: 99.48, carbohydrate: 0}
