name: {fr: piment oiseau, en: bird’s eye chilli}
plural: {fr: piments oiseaux, en: bird’s eye chillies}
aliases: [pili-pili, piri-piri, malagueta, bird chilli]
local_names: {AO: jindungo, CD: pili-pili, CG: pili-pili, MZ: piri-piri, NG: ata wewe}
unit: piece
grams: {piece: 2}
sold: {by: weight, size: 25}
edible: 0.95
families: [chilli, any_pepper]
substitutes: [red_chilli, dried_chilli, chilli_powder]
nutrients: {source: usda-sr:11819, kcal: 40, protein: 1.87, fat: 0.44, carbohydrate: 8.81, estimate: true}
