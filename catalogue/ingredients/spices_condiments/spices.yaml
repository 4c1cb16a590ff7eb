name: {fr: épices, en: spices}
aliases: [mélange d’épices, mixed spices, spice mix, توابل, بهارات]
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
components: [curry_powder, ras_el_hanout, paprika, aniseed, caraway]
staple: true
substitutes: [curry_powder, ras_el_hanout]
nutrients: {source: usda-sr:02015, kcal: 325, protein: 14.29, fat: 14.01, carbohydrate: 55.83, estimate: true}
