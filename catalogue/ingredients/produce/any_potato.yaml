name: {fr: patate, en: potato or sweet potato}
plural: {fr: patates, en: potatoes or sweet potatoes}
aliases: [بطاطا]
unit: g
grams: {piece: 200}
sold: {by: weight, size: 500}
edible: 0.8
components: [potato, sweet_potato]
starch: true
substitutes: [potato, sweet_potato]
nutrients: {source: usda-sr:11507, kcal: 86, protein: 1.57, fat: 0.05, carbohydrate: 20.12, estimate: true}
