name: {fr: riz long, en: long-grain rice}
aliases: [riz, rice, riz blanc, white rice, riz parfumé, jasmine rice, riz thaï, riz long grain, long-grain white rice, أرز, رز, روز, pishori, pishori rice, mchele]
unit: g
grams: {ml: 0.78}
sold: {by: weight, size: 500}
families: [rice]
starch: true
substitutes: [basmati_rice, parboiled_rice, broken_rice]
cheaper: [broken_rice]
nutrients: {source: usda-sr:20444, kcal: 365, protein: 7.13, fat: 0.66, carbohydrate: 79.95}
