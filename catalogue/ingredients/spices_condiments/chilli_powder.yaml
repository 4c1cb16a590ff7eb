name: {fr: piment en poudre, en: chilli powder}
aliases: [piment moulu, piment de Cayenne, cayenne, ground chilli, chili powder, cayenne pepper, poivre de Cayenne, poudre de piment, piment d’Espelette, Cameroon pepper, شطة, red chilli powder, red chili powder, felfel akri]
local_names: {MA: soudaniya, NG: dry pepper}
unit: g
grams: {tsp: 1.8}
sold: {by: seasoning}
families: [chilli, any_pepper]
staple: true
substitutes: [dried_chilli, chilli_paste, paprika]
nutrients: {source: usda-sr:02031, kcal: 318, protein: 12.01, fat: 17.27, carbohydrate: 56.63}
