name: {fr: chou blanc, en: white cabbage}
aliases: [chou, cabbage, chou pommé, kabichi, كرنب, ملفوف, مكور]
unit: g
grams: {piece: 900, ml: 0.44}
sold: {by: piece}
edible: 0.85
families: [cabbage, green_vegetable, vegetable]
substitutes: [pak_choi, kale]
nutrients: {source: usda-sr:11109, kcal: 25, protein: 1.28, fat: 0.1, carbohydrate: 5.8}
