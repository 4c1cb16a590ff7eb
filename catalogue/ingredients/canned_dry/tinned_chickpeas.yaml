name: {fr: pois chiches en conserve, en: tinned chickpeas}
aliases: [canned chickpeas, pois chiches cuits]
unit: tin
grams: {tin: 400}
sold: {by: tin}
edible: 0.6
families: [chickpea, pulse]
starch: true
substitutes: [chickpeas, tinned_white_beans]
nutrients: {source: usda-sr:16358, kcal: 139, protein: 7.05, fat: 2.77, carbohydrate: 22.53}
