name: {fr: fèves fraîches écossées, en: shelled fresh broad beans}
aliases: [fèves fraîches, fresh broad beans, fresh fava beans, foul akhdar, فول أخضر]
unit: g
grams: {tbsp: 8}
sold: {by: weight, size: 250}
families: [broad_bean, pulse, green_vegetable, vegetable, bean]
substitutes: [peas, green_beans]
nutrients: {source: usda-sr:11088, kcal: 72, protein: 5.6, fat: 0.6, carbohydrate: 11.7}
