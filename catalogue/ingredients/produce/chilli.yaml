name: {fr: piment, en: chilli}
plural: {fr: piments, en: chillies}
aliases: [chili, chile, piment frais, piment fort, hot pepper, chilli pepper, chili pepper, chile pepper, fresh pepper, فلفل حار]
unit: piece
grams: {piece: 10, tsp: 3}
sold: {by: piece}
edible: 0.9
components: [scotch_bonnet, green_chilli, red_chilli, bird_chilli]
substitutes: [chilli_powder, dried_chilli, chilli_paste]
nutrients: {source: usda-sr:11670, kcal: 40, protein: 2, fat: 0.2, carbohydrate: 9.46, estimate: true}
