name: {fr: clou de girofle, en: clove}
plural: {fr: clous de girofle, en: cloves}
aliases: [girofle, karafuu, قرنفل, kanafuru, kanumfari, pepre]
local_names: {GH: pepre, TZ: karafuu}
unit: g
grams: {piece: 0.1, tsp: 2.1}
sold: {by: seasoning}
families: [clove]
staple: true
substitutes: [allspice]
nutrients: {source: usda-sr:02011, kcal: 274, protein: 5.97, fat: 13, carbohydrate: 65.53}
