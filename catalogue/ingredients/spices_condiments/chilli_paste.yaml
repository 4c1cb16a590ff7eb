name: {fr: purée de piment, en: chilli paste}
aliases: [pâte de piment, sauce pimentée, hot sauce, chilli sauce, sauce piquante, Tabasco, sriracha]
unit: g
grams: {tsp: 5}
sold: {by: seasoning}
components: [red_chilli, garlic, onion, vinegar]
substitutes: [harissa, red_chilli, chilli_powder]
nutrients: {source: usda-sr:06961, kcal: 21, protein: 0.9, fat: 0.6, carbohydrate: 3.9, estimate: true}
