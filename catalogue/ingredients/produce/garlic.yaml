name: {fr: ail, en: garlic}
aliases: [laaj, thoum, kitunguu saumu, garlic paste, pâte d’ail, ثوم, توم, ثومة, تومة]
unit: clove
grams: {clove: 4, head: 45, tsp: 5}
sold: {by: head, size: 45}
edible: 0.87
families: [garlic]
substitutes: [garlic_powder, shallot]
nutrients: {source: usda-sr:11215, kcal: 149, protein: 6.36, fat: 0.5, carbohydrate: 33.06}
