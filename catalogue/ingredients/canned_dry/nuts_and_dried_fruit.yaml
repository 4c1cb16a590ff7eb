name: {fr: fruits secs, en: dried fruit and nuts}
aliases: [dried fruit, fruits séchés]
unit: g
grams: {tbsp: 9}
sold: {by: weight, size: 100}
components: [nuts, raisins, dates, dried_apricots]
substitutes: [raisins]
nutrients: {source: usda-sr:12135, kcal: 594, protein: 17.3, fat: 51.45, carbohydrate: 25.35, estimate: true}
