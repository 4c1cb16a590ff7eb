name: {fr: nouilles aux œufs, en: egg noodles}
aliases: [nouilles, noodles]
unit: g
grams: {ml: 0.16}
sold: {by: packet, size: 250}
families: [pasta, noodle]
components: [wheat_flour, egg]
starch: true
substitutes: [spaghetti, rice_vermicelli]
cheaper: [spaghetti]
nutrients: {source: usda-sr:20409, kcal: 384, protein: 14.16, fat: 4.44, carbohydrate: 71.27}
