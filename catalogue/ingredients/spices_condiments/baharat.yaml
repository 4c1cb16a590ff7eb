name: {fr: baharat, en: baharat}
aliases: [bharat, sept-épices, seven spice]
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
components: [cumin, ground_coriander, cinnamon, paprika, black_pepper, cardamom, cloves, nutmeg]
substitutes: [ras_el_hanout, garam_masala, allspice]
nutrients: {source: usda-sr:02015, kcal: 325, protein: 14.29, fat: 14.01, carbohydrate: 55.83, estimate: true}
