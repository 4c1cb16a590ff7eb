name: {fr: gésier de poulet, en: chicken gizzard}
plural: {fr: gésiers de poulet, en: chicken gizzards}
aliases: [gésiers, gizzards]
unit: g
grams: {piece: 30}
sold: {by: weight, size: 250}
contains: [meat]
families: [chicken, poultry, offal]
substitutes: [chicken_thigh, mushroom]
nutrients: {source: usda-sr:05023, kcal: 94, protein: 17.66, fat: 2.06, carbohydrate: 0}
