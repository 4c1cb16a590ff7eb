name: {fr: moule, en: mussel}
plural: {fr: moules, en: mussels}
aliases: [bouzroug, بلح البحر, بوزروك]
unit: g
grams: {piece: 20}
sold: {by: weight, size: 500}
edible: 0.3
contains: [shellfish]
substitutes: [clams, white_fish_fillet]
nutrients: {source: usda-sr:15164, kcal: 86, protein: 11.9, fat: 2.24, carbohydrate: 3.69}
