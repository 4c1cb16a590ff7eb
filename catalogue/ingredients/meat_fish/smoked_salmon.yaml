name: {fr: saumon fumé, en: smoked salmon}
unit: g
grams: {slice: 30}
sold: {by: packet, size: 100}
contains: [fish]
families: [cured_fish, oily_fish, salmon]
substitutes: [tinned_tuna]
nutrients: {source: usda-sr:15077, kcal: 117, protein: 18.28, fat: 4.32, carbohydrate: 0}
