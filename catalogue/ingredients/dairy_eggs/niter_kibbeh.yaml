name: {fr: niter kibbeh, en: niter kibbeh}
aliases: [beurre épicé, spiced butter, nitir qibe, kibe, tesmi]
local_names: {ER: tesmi}
unit: g
grams: {tbsp: 12.8}
sold: {by: weight, size: 250}
components: [butter, garlic, ginger, onion, cardamom, turmeric, fenugreek]
substitutes: [ghee, butter, vegetable_oil]
cheaper: [vegetable_oil]
nutrients: {source: usda-sr:01003, kcal: 876, protein: 0.28, fat: 99.48, carbohydrate: 0, estimate: true}
