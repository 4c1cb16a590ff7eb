name: {fr: harissa, en: harissa}
aliases: [hrissa, arissa, harisa, هريسة]
unit: g
grams: {tsp: 5}
sold: {by: seasoning}
components: [dried_chilli, garlic, ground_coriander, cumin, caraway]
substitutes: [chilli_paste, chilli_powder, paprika]
nutrients: {source: usda-sr:06961, kcal: 21, protein: 0.9, fat: 0.6, carbohydrate: 3.9, estimate: true}
