name: {fr: gousse de quatre-côtés, en: aidan fruit pod}
plural: {fr: gousses de quatre-côtés, en: aidan fruit pods}
aliases: [prekese, uyayak, esese, quatre-côtés, aidan fruit]
local_names: {CM: quatre-côtés, GH: prekese, NG: uyayak}
unit: piece
grams: {piece: 30}
sold: {by: piece}
edible: 0.1
substitutes: [tamarind, star_anise]
nutrients: {source: usda-sr:09322, kcal: 239, protein: 2.8, fat: 0.6, carbohydrate: 62.5, estimate: true}
