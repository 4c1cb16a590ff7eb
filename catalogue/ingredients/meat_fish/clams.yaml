name: {fr: palourde, en: clam}
plural: {fr: palourdes, en: clams}
aliases: [clovisses, cockles]
unit: g
grams: {piece: 15}
sold: {by: weight, size: 500}
edible: 0.22
contains: [shellfish]
substitutes: [mussels, white_fish_fillet]
nutrients: {source: usda-sr:15157, kcal: 86, protein: 14.67, fat: 0.96, carbohydrate: 3.57}
