name: {fr: potasse alimentaire, en: cooking potash}
aliases: [potasse, potash, kanwa, kaun, akanwu, sel gemme, natron, magadi]
unit: g
grams: {tsp: 4.6}
substitutes: [bicarbonate]
nutrients: {source: usda-sr:18372, kcal: 0, protein: 0, fat: 0, carbohydrate: 0, estimate: true}
