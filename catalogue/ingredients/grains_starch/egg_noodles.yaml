name: {fr: nouilles aux œufs, en: egg noodles}
aliases: [nouilles, noodles]
unit: g
contains: [gluten, egg]
families: [pasta, noodle]
starch: true
substitutes: [spaghetti, rice]
nutrients: {source: usda-sr:20409, kcal: 384, protein: 14.16, fat: 4.44, carbohydrate: 71.27}
