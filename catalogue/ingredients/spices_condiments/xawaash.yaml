name: {fr: xawaash, en: xawaash}
aliases: [hawaash]
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
components: [cumin, ground_coriander, cinnamon, black_pepper, cardamom, cloves, turmeric]
substitutes: [ras_el_hanout, garam_masala]
nutrients: {source: usda-sr:02015, kcal: 325, protein: 14.29, fat: 14.01, carbohydrate: 55.83, estimate: true}
