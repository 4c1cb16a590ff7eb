name: {fr: feuille de lasagne, en: lasagne sheet}
plural: {fr: feuilles de lasagne, en: lasagne sheets}
aliases: [lasagna noodles, lasagna sheets]
unit: g
grams: {piece: 20}
sold: {by: packet, size: 500}
families: [pasta]
components: [wheat_flour, egg]
starch: true
substitutes: [macaroni]
nutrients: {source: usda-sr:20499, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
