name: {fr: manioc doux, en: sweet cassava}
aliases: [manioc, cassava, yuca, mandioca, muhogo, ñambi]
unit: g
grams: {piece: 400, ml: 1.07}
sold: {by: weight, size: 500}
edible: 0.8
families: [cassava]
starch: true
min_cook_minutes: 20
cook_first: {fr: "Prenez du manioc doux. Épluchez-le, ôtez la fibre centrale, faites-le bouillir au moins 20 min, jusqu’à ce qu’il soit tendre, et jetez l’eau.", en: "Use sweet cassava. Peel and core it, boil it for at least 20 min, until soft, and discard the water."}
substitutes: [yam, potato, sweet_potato]
nutrients: {source: usda-sr:11134, kcal: 160, protein: 1.36, fat: 0.28, carbohydrate: 38.06}
