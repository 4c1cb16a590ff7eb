name: {fr: crevette, en: prawn}
plural: {fr: crevettes, en: prawns}
aliases: [shrimp, gambas, camarão, جمبري, قمرون, روبيان]
unit: g
grams: {piece: 25}
sold: {by: weight, size: 250}
edible: 0.65
contains: [shellfish]
families: [prawn]
substitutes: [white_fish_fillet, squid, mushroom]
nutrients: {source: usda-sr:15270, kcal: 85, protein: 20.1, fat: 0.51, carbohydrate: 0}
