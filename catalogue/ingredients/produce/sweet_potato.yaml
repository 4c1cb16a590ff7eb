name: {fr: patate douce, en: sweet potato}
plural: {fr: patates douces, en: sweet potatoes}
aliases: [pataas, viazi vitamu, batata-doce, بطاطا حلوة]
local_names: {KE: ngwaci}
unit: g
grams: {piece: 250, ml: 0.65}
sold: {by: weight, size: 500}
edible: 0.85
families: [sweet_potato, any_potato]
starch: true
substitutes: [potato, butternut]
nutrients: {source: usda-sr:11507, kcal: 86, protein: 1.57, fat: 0.05, carbohydrate: 20.12}
