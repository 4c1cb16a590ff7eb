name: {fr: ras el-hanout, en: ras el hanout}
aliases: [رأس الحانوت]
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
components: [cumin, ground_coriander, cinnamon, ground_ginger, chilli_powder, black_pepper, cardamom, cloves, nutmeg, turmeric]
substitutes: [baharat, garam_masala]
nutrients: {source: usda-sr:02015, kcal: 325, protein: 14.29, fat: 14.01, carbohydrate: 55.83, estimate: true}
