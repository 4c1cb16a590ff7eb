name: {fr: piment séché, en: dried chilli}
plural: {fr: piments séchés, en: dried chillies}
aliases: [piment sec, chilli flakes, ata gbigbe, red pepper flakes, crushed red pepper, flocons de piment, chili flakes, dried pepper, crushed red pepper flakes, red chilli flakes]
unit: g
grams: {piece: 0.5, tsp: 1.8}
sold: {by: seasoning}
families: [chilli, any_pepper]
substitutes: [chilli_powder, bird_chilli]
nutrients: {source: usda-sr:11962, kcal: 324, protein: 10.58, fat: 5.81, carbohydrate: 69.86}
