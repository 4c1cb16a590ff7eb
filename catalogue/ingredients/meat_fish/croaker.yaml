name: {fr: ombrine, en: croaker}
plural: {fr: ombrines, en: croakers}
aliases: [croaker fish, courbine, cassava fish, sosso]
unit: g
grams: {piece: 600, slice: 180}
sold: {by: weight, size: 250}
edible: 0.5
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [sea_bream, tilapia]
cheaper: [mackerel]
nutrients: {source: usda-sr:15020, kcal: 104, protein: 17.78, fat: 3.17, carbohydrate: 0}
