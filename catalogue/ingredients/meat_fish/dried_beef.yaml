name: {fr: bœuf séché, en: dried beef}
aliases: [viande séchée, dried meat, biltong]
local_names: {ET: quanta, MG: kitoza, NA: biltong, ZA: biltong}
unit: g
grams: {slice: 10}
sold: {by: weight, size: 100}
families: [dried_meat]
components: [beef, ground_coriander]
substitutes: [smoked_beef, dried_mushrooms]
nutrients: {source: usda-sr:13350, kcal: 153, protein: 31.1, fat: 1.94, carbohydrate: 2.76, estimate: true}
