name: {fr: gousse de poivre de Selim, en: Selim pepper pod}
plural: {fr: gousses de poivre de Selim, en: Selim pepper pods}
aliases: [grains of Selim, djar, uda, hwentia, kani, poivre de Selim, Selim pepper]
local_names: {GH: hwentia, NG: uda, SN: djar}
unit: piece
grams: {piece: 0.7, tsp: 2.3}
sold: {by: seasoning}
families: [peppercorn, any_pepper]
substitutes: [black_pepper, cardamom]
nutrients: {source: usda-sr:02030, kcal: 251, protein: 10.39, fat: 3.26, carbohydrate: 63.95, estimate: true}
