name: {fr: levure fraîche, en: fresh yeast}
aliases: [levure fraîche de boulanger, levure de boulanger fraîche, levure boulangère fraîche]
unit: g
grams: {piece: 42, tsp: 5}
sold: {by: piece}
families: [raising_agent]
substitutes: [dried_yeast]
nutrients: {source: usda-sr:18374, kcal: 105, protein: 8.4, fat: 1.9, carbohydrate: 18.1}
