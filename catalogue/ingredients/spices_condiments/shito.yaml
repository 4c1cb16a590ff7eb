name: {fr: shito, en: shito}
aliases: [shitor]
unit: g
grams: {tbsp: 15}
sold: {by: jar, size: 250}
components: [dried_fish, dried_shrimp, chilli_powder, onion, ginger, garlic, tomato_paste, seasoning_cube]
substitutes: [chilli_paste, harissa]
nutrients: {source: usda-sr:11956, kcal: 213, protein: 5.06, fat: 14.08, carbohydrate: 23.33, estimate: true}
