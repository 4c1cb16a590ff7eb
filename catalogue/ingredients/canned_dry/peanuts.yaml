name: {fr: arachides, en: peanuts}
aliases: [cacahuètes, cacahouètes, groundnuts, فول سوداني, الفول السوداني, كاوكاو, كاكاوية]
unit: g
grams: {tbsp: 9}
sold: {by: weight, size: 100}
components: [raw_peanuts, roasted_peanuts]
substitutes: [cashews, sunflower_seeds]
nutrients: {source: usda-sr:16087, kcal: 567, protein: 25.8, fat: 49.24, carbohydrate: 16.13}
