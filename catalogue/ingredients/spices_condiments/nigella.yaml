name: {fr: nigelle, en: nigella}
aliases: [sanouj, sinouj, tikur azmud, kalonji, حبة البركة, سانوج]
local_names: {DZ: sanouj, ET: tikur azmud, MA: sanouj, TN: sinouj}
unit: g
grams: {tsp: 2.5}
sold: {by: seasoning}
substitutes: [cumin, caraway]
nutrients: {source: usda-sr:02014, kcal: 375, protein: 17.81, fat: 22.27, carbohydrate: 44.24, estimate: true}
