name: {fr: cuisse de poulet, en: chicken thigh}
plural: {fr: cuisses de poulet, en: chicken thighs}
aliases: [haut de cuisse de poulet, chicken leg, pilon de poulet, chicken drumstick, chicken lap, drumsticks, فخذ دجاج, أفخاذ دجاج]
unit: g
grams: {piece: 180}
sold: {by: weight, size: 250}
edible: 0.75
contains: [meat]
families: [chicken, poultry]
substitutes: [chicken, turkey, tinned_chickpeas]
nutrients: {source: usda-sr:05091, kcal: 221, protein: 16.52, fat: 16.61, carbohydrate: 0.25}
