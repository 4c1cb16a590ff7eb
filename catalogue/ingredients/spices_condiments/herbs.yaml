name: {fr: herbes aromatiques, en: mixed herbs}
aliases: [herbes, herbs, fines herbes, herbes de Provence, Italian seasoning]
unit: g
grams: {tsp: 1, bunch: 50, sprig: 1}
sold: {by: seasoning}
components: [thyme, oregano, rosemary, basil, parsley, fresh_coriander, mint]
substitutes: [thyme, parsley]
nutrients: {source: usda-sr:02042, kcal: 276, protein: 9.11, fat: 7.43, carbohydrate: 63.94, estimate: true}
