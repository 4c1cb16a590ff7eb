name: {fr: fenugrec, en: fenugreek}
aliases: [helba, abish, methi, حلبة]
local_names: {EG: helba, ET: abish, MA: helba}
unit: g
grams: {tsp: 3.7}
sold: {by: seasoning}
families: [fenugreek]
substitutes: [mustard_seeds, curry_powder]
nutrients: {source: usda-sr:02019, kcal: 323, protein: 23, fat: 6.41, carbohydrate: 58.35}
