name: {fr: akpi (djansang), en: njangsa}
aliases: [djansang, njansang, ndjansang, essessang, akpi]
local_names: {CI: akpi, CM: djansang}
unit: g
grams: {piece: 0.5, tbsp: 10}
sold: {by: weight, size: 50}
contains: [tree_nut]
families: [njangsa, seed]
substitutes: [pumpkin_seeds, egusi]
nutrients: {source: usda-sr:12174, kcal: 557, protein: 28.33, fat: 47.37, carbohydrate: 15.31, estimate: true}
