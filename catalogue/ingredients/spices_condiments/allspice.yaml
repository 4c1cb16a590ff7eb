name: {fr: piment de la Jamaïque, en: allspice}
aliases: [bois d’Inde, toute-épice]
unit: g
grams: {piece: 0.1, tsp: 1.9}
sold: {by: seasoning}
substitutes: [cloves, nutmeg]
nutrients: {source: usda-sr:02001, kcal: 263, protein: 6.09, fat: 8.69, carbohydrate: 72.12}
