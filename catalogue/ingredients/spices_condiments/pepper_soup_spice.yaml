name: {fr: épices à pepper soup, en: pepper soup spice}
unit: g
grams: {tsp: 2.3}
sold: {by: seasoning}
components: [chilli_powder, selim_pepper, ashanti_pepper, ground_ginger, calabash_nutmeg]
substitutes: [calabash_nutmeg, allspice, selim_pepper]
nutrients: {source: usda-sr:02001, kcal: 263, protein: 6.09, fat: 8.69, carbohydrate: 72.12, estimate: true}
