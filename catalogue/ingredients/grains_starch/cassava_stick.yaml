name: {fr: bâton de manioc, en: cassava stick}
plural: {fr: bâtons de manioc, en: cassava sticks}
aliases: [bobolo, chikwangue, kwanga, miondo, chikwang, chicouangue]
local_names: {CD: chikwangue, CG: chikwangue, CM: bobolo}
unit: piece
grams: {piece: 200}
sold: {by: piece}
edible: 0.92
families: [cassava]
starch: true
substitutes: [attieke, cassava]
nutrients: {source: usda-sr:11134, kcal: 160, protein: 1.36, fat: 0.28, carbohydrate: 38.06, estimate: true}
