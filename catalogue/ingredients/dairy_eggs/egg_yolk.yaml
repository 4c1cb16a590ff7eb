name: {fr: jaune d’œuf, en: egg yolk}
plural: {fr: jaunes d’œufs, en: egg yolks}
aliases: [yolk]
unit: piece
grams: {piece: 17}
sold: {by: piece}
components: [egg]
nutrients: {source: usda-sr:01125, kcal: 322, protein: 15.86, fat: 26.54, carbohydrate: 3.59}
