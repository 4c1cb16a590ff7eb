name: {fr: jambon cru, en: cured ham}
aliases: [prosciutto, jambon sec, jambon de Parme, Parma ham]
unit: g
grams: {slice: 15}
sold: {by: weight, size: 100}
families: [charcuterie, dried_meat]
components: [pork]
substitutes: [ham]
nutrients: {source: usda-sr:10141, kcal: 195, protein: 27.8, fat: 8.32, carbohydrate: 0.3, estimate: true}
