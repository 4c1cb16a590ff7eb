name: {fr: petits poissons séchés, en: small dried fish}
aliases: [kapenta, dagaa, omena, mukene, ndakala, matemba]
unit: g
grams: {tbsp: 6}
contains: [fish]
families: [cured_fish, sardine, anchovy]
substitutes: [dried_fish, dried_shrimp, dried_mushrooms]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
