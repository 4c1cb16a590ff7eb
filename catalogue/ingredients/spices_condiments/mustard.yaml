name: {fr: moutarde, en: mustard}
aliases: [moutarde de Dijon, Dijon mustard, moutarde à l’ancienne, wholegrain mustard, yellow mustard, moutarde forte, خردل]
unit: g
grams: {tsp: 5}
sold: {by: seasoning}
components: [mustard_seeds, vinegar]
staple: true
substitutes: [mustard_seeds, vinegar]
nutrients: {source: usda-sr:02046, kcal: 67, protein: 4.37, fat: 4.01, carbohydrate: 5.33}
