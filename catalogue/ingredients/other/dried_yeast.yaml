name: {fr: levure boulangère sèche, en: dried yeast}
aliases: [levure boulangère, levure de boulanger, yeast, instant yeast, hamira, active dry yeast, dry yeast, levure sèche, خميرة, levure de boulangerie, levure instantanée, fast-action yeast]
local_names: {TZ: hamira}
unit: g
grams: {tsp: 3.2, sachet: 7}
sold: {by: sachet}
families: [raising_agent]
substitutes: [baking_powder]
nutrients: {source: usda-sr:18375, kcal: 325, protein: 40.44, fat: 7.61, carbohydrate: 41.22}
