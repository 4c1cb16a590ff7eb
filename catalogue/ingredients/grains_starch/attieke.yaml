name: {fr: attiéké, en: attiéké}
aliases: [couscous de manioc, cassava couscous, atiéké, atchéké, acheke]
unit: g
grams: {ml: 0.65, sachet: 500}
sold: {by: sachet}
families: [cassava]
starch: true
substitutes: [gari, fonio, couscous]
nutrients: {source: usda-sr:11134, kcal: 160, protein: 1.36, fat: 0.28, carbohydrate: 38.06, estimate: true}
