name: {fr: poudre de crevettes, en: ground crayfish}
aliases: [crayfish, crevettes en poudre, écrevisses moulues, shrimp powder, écrevisses, écrevisses séchées, cray fish]
local_names: {CM: écrevisses moulues, NG: crayfish}
unit: g
grams: {tbsp: 7}
sold: {by: weight, size: 50}
contains: [shellfish, fish]
families: [prawn, cured_fish, dried_shrimp]
substitutes: [dried_shrimp, smoked_fish, soumbala]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
