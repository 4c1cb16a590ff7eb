name: {fr: quatre-côtés, en: aidan fruit}
aliases: [prekese, uyayak, esese]
unit: piece
grams: {piece: 30}
edible: 0.1
substitutes: [tamarind, star_anise]
nutrients: {source: usda-sr:09322, kcal: 239, protein: 2.8, fat: 0.6, carbohydrate: 62.5, estimate: true}
