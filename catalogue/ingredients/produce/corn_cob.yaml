name: {fr: épi de maïs, en: corn cob}
plural: {fr: épis de maïs, en: corn cobs}
aliases: [maïs frais, fresh corn, corn on the cob, green mealie, fresh maize, ear of sweet corn, ear sweet corn, mielie]
unit: piece
grams: {piece: 250}
sold: {by: piece}
edible: 0.55
families: [maize]
starch: true
substitutes: [sweetcorn]
nutrients: {source: usda-sr:11167, kcal: 86, protein: 3.27, fat: 1.35, carbohydrate: 18.7}
