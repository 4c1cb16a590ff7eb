name: {fr: farine de manioc, en: cassava flour}
aliases: [lafun, fuba de bombó]
local_names: {AO: fuba de bombó, GH: kokonte, NG: lafun}
unit: g
grams: {ml: 0.55}
sold: {by: weight, size: 500}
families: [cassava, flour]
starch: true
substitutes: [gari, yam_flour, plantain_flour]
nutrients: {source: usda-sr:20068, kcal: 358, protein: 0.19, fat: 0.02, carbohydrate: 88.69, estimate: true}
