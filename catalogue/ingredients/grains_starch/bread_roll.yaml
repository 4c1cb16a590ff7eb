name: {fr: petit pain, en: bread roll}
plural: {fr: petits pains, en: bread rolls}
aliases: [papo seco, crusty roll]
unit: piece
grams: {piece: 70}
sold: {by: piece}
families: [bread]
components: [wheat_flour, milk]
starch: true
substitutes: [baguette, round_bread]
cheaper: [baguette]
nutrients: {source: usda-sr:18353, kcal: 293, protein: 9.9, fat: 4.3, carbohydrate: 52.7}
