name: {fr: épices à suya, en: suya spice}
aliases: [yaji, kankankan, kankan, tankora]
local_names: {BF: kankankan, CI: kankankan, GH: tankora, NG: yaji}
unit: g
grams: {tsp: 2.7}
sold: {by: seasoning}
components: [kuli_kuli, stock_cube, paprika, black_pepper]
substitutes: [paprika, chilli_powder]
nutrients: {source: usda-sr:02009, kcal: 282, protein: 13.46, fat: 14.28, carbohydrate: 49.7, estimate: true}
