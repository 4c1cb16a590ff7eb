name: {fr: escargot, en: snail}
plural: {fr: escargots, en: snails}
aliases: [achatines, giant African snails, congo meat, escargo]
local_names: {CM: congo meat}
unit: g
sold: {by: weight, size: 250}
edible: 0.4
contains: [meat, shellfish]
min_cook_minutes: 10
substitutes: [mushroom, squid]
nutrients: {source: usda-sr:90560, kcal: 90, protein: 16.1, fat: 1.4, carbohydrate: 2}
