name: {fr: grain de gomme mastic, en: mastic crystal}
plural: {fr: grains de gomme mastic, en: mastic crystals}
aliases: [meska, mistika, mastic, مستكة, مسكة حرة]
local_names: {EG: mistika, MA: meska}
unit: piece
grams: {piece: 0.2, tsp: 3}
sold: {by: seasoning}
substitutes: [gum_arabic, cardamom]
nutrients: {source: usda-sr:02004, kcal: 313, protein: 7.61, fat: 8.36, carbohydrate: 74.97, estimate: true}
