name: {fr: soumbala, en: fermented locust beans}
aliases: [nététou, iru, dawadawa, daddawa, afitin, sumbala, locust beans, soumbara, afiti, locust bean seeds, netetou en poudre, soumbala en poudre]
local_names: {BF: soumbala, BJ: afitin, CI: soumbara, GH: dawadawa, GN: soumbara, ML: soumbala, NG: iru, SN: nététou, TG: afiti}
unit: g
grams: {tbsp: 12}
sold: {by: weight, size: 50}
families: [soy, pulse, locust_bean]
substitutes: [ogiri, vegetable_stock_cube, soy_sauce]
nutrients: {source: usda-sr:16113, kcal: 212, protein: 17.72, fat: 11, carbohydrate: 14.36, estimate: true}
