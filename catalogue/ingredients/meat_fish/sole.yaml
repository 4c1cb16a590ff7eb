name: {fr: sole, en: sole}
plural: {fr: soles, en: sole}
unit: g
grams: {piece: 300}
sold: {by: weight, size: 250}
edible: 0.55
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [white_fish_fillet, tofu]
nutrients: {source: usda-sr:15028, kcal: 70, protein: 12.41, fat: 1.93, carbohydrate: 0}
