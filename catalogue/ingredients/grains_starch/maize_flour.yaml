name: {fr: farine de maïs, en: maize flour}
aliases: [maize meal, mealie meal, cornmeal, fuba de milho, unga wa ugali, unga wa mahindi, ugali flour, unga ya ugali, mielie meal, mielie pap]
local_names: {AO: fuba de milho, KE: unga wa ugali, TZ: unga wa sembe, ZA: mealie meal, ZM: mealie meal, ZW: mealie meal}
unit: g
grams: {ml: 0.55}
sold: {by: weight, size: 500}
families: [maize, flour]
starch: true
substitutes: [sorghum_flour, millet_flour, fine_semolina]
nutrients: {source: usda-sr:20320, kcal: 362, protein: 8.12, fat: 3.59, carbohydrate: 76.89}
