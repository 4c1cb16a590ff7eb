name: {fr: berbéré, en: berbere}
unit: g
grams: {tsp: 2.5}
sold: {by: seasoning}
components: [chilli_powder, garlic, ground_ginger, onion, ground_coriander, cinnamon, paprika, black_pepper, cardamom, cloves, fenugreek]
substitutes: [paprika, chilli_powder]
nutrients: {source: usda-sr:02009, kcal: 282, protein: 13.46, fat: 14.28, carbohydrate: 49.7, estimate: true}
