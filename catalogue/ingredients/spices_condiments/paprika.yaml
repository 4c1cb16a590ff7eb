name: {fr: paprika, en: paprika}
aliases: [piment doux, felfla hamra, smoked paprika, sweet paprika, paprika fumé, paprika doux, بابريكا, تحميرة]
local_names: {MA: tahmira}
unit: g
grams: {tsp: 2.3}
sold: {by: seasoning}
families: [sweet_pepper, any_pepper]
staple: true
substitutes: [red_pepper, tomato_paste]
nutrients: {source: usda-sr:02028, kcal: 282, protein: 14.14, fat: 12.89, carbohydrate: 53.99}
