name: {fr: pied de porc, en: pig’s trotter}
plural: {fr: pieds de porc, en: pig’s trotters}
aliases: [pieds de cochon, pig feet]
unit: g
grams: {piece: 400}
sold: {by: piece}
edible: 0.35
contains: [meat, pork]
families: [red_meat, offal, trotters]
substitutes: [cow_foot, sheep_trotters]
nutrients: {source: usda-sr:10102, kcal: 212, protein: 23.16, fat: 12.59, carbohydrate: 0}
