name: {fr: poudre d’arachide, en: ground peanuts}
aliases: [farine d’arachide, peanut flour, groundnut flour, groundnut powder, noflaye, arachide en poudre, arachides moulues, ground peanuts]
local_names: {SN: noflaye}
unit: g
grams: {tbsp: 8}
sold: {by: weight, size: 100}
contains: [peanut]
substitutes: [peanut_paste, roasted_peanuts, sunflower_seeds]
nutrients: {source: usda-sr:16087, kcal: 567, protein: 25.8, fat: 49.24, carbohydrate: 16.13}
