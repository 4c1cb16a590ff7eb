name: {fr: macabo, en: cocoyam}
plural: {fr: macabos, en: cocoyams}
aliases: [malanga, tannia, yautia]
unit: g
grams: {piece: 200}
sold: {by: weight, size: 500}
edible: 0.86
families: [taro]
starch: true
min_cook_minutes: 20
cook_first: {fr: "Épluchez avec des gants, faites bouillir au moins 20 min, jusqu’à ce que le cœur soit tendre, et jetez l’eau.", en: "Peel with gloves, boil for at least 20 min, until tender right through, and discard the water."}
substitutes: [taro, yam, potato]
nutrients: {source: usda-sr:11991, kcal: 98, protein: 1.46, fat: 0.4, carbohydrate: 23.63}
