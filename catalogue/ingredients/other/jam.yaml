name: {fr: confiture, en: jam}
unit: g
grams: {tbsp: 20}
sold: {by: jar, size: 370}
components: [apricot_jam, strawberry, mango, orange]
substitutes: [honey]
nutrients: {source: usda-sr:19297, kcal: 278, protein: 0.37, fat: 0.07, carbohydrate: 68.86}
