name: {fr: levure chimique, en: baking powder}
aliases: [poudre à lever, بيكنج بودر, خميرة كيميائية, خميرة الحلوى, levure pâtissière]
unit: g
grams: {tsp: 4.6, sachet: 11}
sold: {by: seasoning}
families: [raising_agent]
components: [bicarbonate, wheat_flour]
staple: true
substitutes: [bicarbonate]
nutrients: {source: usda-sr:18369, kcal: 53, protein: 0, fat: 0, carbohydrate: 27.7}
