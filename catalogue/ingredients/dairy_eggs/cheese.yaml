name: {fr: fromage, en: cheese}
aliases: [جبن, جبنة, فرماج]
unit: g
grams: {tbsp: 7, slice: 21}
sold: {by: weight, size: 100}
components: [hard_cheese, fresh_cheese, processed_cheese]
substitutes: [hard_cheese, tofu]
nutrients: {source: usda-sr:01040, kcal: 380, protein: 26.93, fat: 27.8, carbohydrate: 5.38, estimate: true}
