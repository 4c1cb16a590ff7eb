name: {fr: crabe, en: crab}
plural: {fr: crabes, en: crabs}
unit: g
grams: {piece: 250}
sold: {by: weight, size: 500}
edible: 0.3
contains: [shellfish]
substitutes: [prawns, white_fish_fillet]
nutrients: {source: usda-sr:15139, kcal: 87, protein: 18.06, fat: 1.08, carbohydrate: 0.04}
