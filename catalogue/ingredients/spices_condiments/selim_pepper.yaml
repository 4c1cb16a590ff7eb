name: {fr: poivre de Selim, en: Selim pepper}
aliases: [grains of Selim, djar, uda, hwentia, kani]
unit: g
grams: {piece: 0.7, tsp: 2.3}
substitutes: [black_pepper, cardamom]
nutrients: {source: usda-sr:02030, kcal: 251, protein: 10.39, fat: 3.26, carbohydrate: 63.95, estimate: true}
