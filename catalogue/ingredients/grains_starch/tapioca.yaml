name: {fr: perles de tapioca, en: tapioca pearls}
aliases: [tapioca, perles du Japon, sago]
unit: g
grams: {ml: 0.64}
sold: {by: weight, size: 250}
families: [cassava, tapioca]
starch: true
substitutes: [cassava_starch, gari]
nutrients: {source: usda-sr:20068, kcal: 358, protein: 0.19, fat: 0.02, carbohydrate: 88.69}
