name: {fr: poulpe, en: octopus}
aliases: [pieuvre, ourite, zourit, pweza]
unit: g
grams: {piece: 1200}
edible: 0.9
contains: [shellfish]
substitutes: [squid, white_fish_fillet]
nutrients: {source: usda-sr:15166, kcal: 82, protein: 14.91, fat: 1.04, carbohydrate: 2.2}
