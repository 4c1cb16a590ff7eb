name: {fr: crevettes séchées, en: dried shrimp}
aliases: [dried prawns, crevettes fumées, mandjanga, njanga, crevettes sèches]
local_names: {CM: njanga}
unit: g
grams: {tbsp: 7}
sold: {by: weight, size: 50}
contains: [shellfish]
families: [prawn, dried_shrimp]
substitutes: [ground_crayfish, dried_fish, dried_mushrooms]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
