name: {fr: abacha séché, en: dried abacha}
aliases: [abacha, filaments de manioc séchés, dried shredded cassava]
unit: g
grams: {ml: 0.3}
sold: {by: packet, size: 250}
families: [cassava]
starch: true
nutrients: {source: usda-sr:20068, kcal: 358, protein: 0.19, fat: 0.02, carbohydrate: 88.69, estimate: true}
