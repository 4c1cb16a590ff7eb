name: {fr: brisures de mil, en: millet grits}
aliases: [sankhal, sanxal, semoule de mil]
local_names: {SN: sankhal}
unit: g
grams: {ml: 0.75}
sold: {by: weight, size: 500}
families: [millet, semolina]
starch: true
substitutes: [millet, fonio, maize_grits]
nutrients: {source: usda-sr:20031, kcal: 378, protein: 11.02, fat: 4.22, carbohydrate: 72.85}
