name: {fr: pied de mouton, en: sheep’s trotter}
plural: {fr: pieds de mouton, en: sheep’s trotters}
aliases: [pieds d’agneau, lamb trotters]
unit: g
grams: {piece: 220}
sold: {by: piece}
edible: 0.4
contains: [meat]
families: [lamb, red_meat, offal, trotters]
substitutes: [cow_foot, lamb]
nutrients: {source: usda-sr:10102, kcal: 212, protein: 23.16, fat: 12.59, carbohydrate: 0, estimate: true}
