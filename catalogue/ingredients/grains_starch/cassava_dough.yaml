name: {fr: pâte de manioc fermentée, en: fermented cassava dough}
aliases: [pâte de placali, agbelima, water fufu, cassava dough, pâte de manioc]
local_names: {CI: pâte de placali, CM: water fufu, GH: agbelima, NG: akpu}
unit: g
grams: {ml: 1.05}
sold: {by: weight, size: 500}
families: [cassava]
starch: true
min_cook_minutes: 5
substitutes: [cassava_flour, gari]
nutrients: {source: usda-sr:11134, kcal: 160, protein: 1.36, fat: 0.28, carbohydrate: 38.06, estimate: true}
