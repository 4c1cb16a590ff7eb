name: {fr: manioc doux, en: sweet cassava}
aliases: [manioc, cassava, yuca, mandioca, muhogo, ñambi]
unit: g
grams: {piece: 400}
edible: 0.8
families: [cassava]
starch: true
min_cook_minutes: 20
substitutes: [yam, potato, sweet_potato]
nutrients: {source: usda-sr:11134, kcal: 160, protein: 1.36, fat: 0.28, carbohydrate: 38.06}
