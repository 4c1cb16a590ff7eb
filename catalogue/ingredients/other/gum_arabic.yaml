name: {fr: gomme arabique, en: gum arabic}
aliases: [gomme d’acacia, acacia gum, صمغ عربي]
unit: g
grams: {tsp: 3}
sold: {by: seasoning}
substitutes: [mastic, cornflour]
nutrients: {source: usda-sr:42281, kcal: 332, protein: 4.6, fat: 0.5, carbohydrate: 77.3, estimate: true}
