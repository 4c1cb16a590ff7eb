name: {fr: fécule de manioc, en: cassava starch}
aliases: [amidon de manioc, tapioca starch, tapioca flour]
unit: g
grams: {ml: 0.52}
sold: {by: weight, size: 250}
families: [cassava, tapioca]
starch: true
substitutes: [cornflour, rice_flour]
nutrients: {source: usda-sr:20068, kcal: 358, protein: 0.19, fat: 0.02, carbohydrate: 88.69, estimate: true}
