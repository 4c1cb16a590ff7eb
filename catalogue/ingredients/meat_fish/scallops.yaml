name: {fr: noix de Saint-Jacques, en: scallop}
plural: {fr: noix de Saint-Jacques, en: scallops}
aliases: [Saint-Jacques, pétoncles]
unit: g
grams: {piece: 15}
sold: {by: weight, size: 250}
contains: [shellfish]
substitutes: [prawns, white_fish_fillet]
nutrients: {source: usda-sr:15172, kcal: 69, protein: 12.06, fat: 0.49, carbohydrate: 3.18}
