name: {fr: champignon, en: mushroom}
plural: {fr: champignons, en: mushrooms}
aliases: [champignon de Paris, button mushroom, فطر, عيش الغراب, cremini mushroom, chestnut mushroom, mayebo]
unit: g
grams: {piece: 20, ml: 0.3}
sold: {by: weight, size: 250}
edible: 0.97
families: [mushroom]
substitutes: [dried_mushrooms, aubergine]
nutrients: {source: usda-sr:11260, kcal: 22, protein: 3.09, fat: 0.34, carbohydrate: 3.26}
