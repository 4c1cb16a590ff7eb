name: {fr: citron confit, en: preserved lemon}
plural: {fr: citrons confits, en: preserved lemons}
aliases: [hamed msir, msayer, حامض مصير, ليمون مخلل]
local_names: {MA: hamed msir}
unit: piece
grams: {piece: 60}
sold: {by: piece}
families: [lemon, citrus]
substitutes: [lemon]
nutrients: {source: usda-sr:09156, kcal: 47, protein: 1.5, fat: 0.3, carbohydrate: 16, estimate: true}
