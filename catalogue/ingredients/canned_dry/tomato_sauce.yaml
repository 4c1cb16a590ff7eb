name: {fr: sauce tomate, en: tomato sauce}
aliases: [marinara sauce]
unit: g
grams: {ml: 1.02, tin: 400}
sold: {by: jar, size: 400}
components: [tomato, onion, garlic]
substitutes: [passata, tinned_tomatoes]
nutrients: {source: usda-sr:11549, kcal: 24, protein: 1.32, fat: 0.18, carbohydrate: 5.38}
