name: {fr: flocons d’avoine, en: rolled oats}
aliases: [avoine, oats, oatmeal, porridge oats, شوفان, old-fashioned oats, quick oats]
unit: g
grams: {ml: 0.36}
sold: {by: packet, size: 500}
contains: [gluten]
starch: true
substitutes: [fine_semolina, millet_flour]
nutrients: {source: usda-sr:20038, kcal: 389, protein: 16.89, fat: 6.9, carbohydrate: 66.27}
