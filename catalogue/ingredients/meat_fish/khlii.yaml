name: {fr: khlii, en: khlii}
aliases: [khlea, khlia, khliî, خليع]
unit: g
grams: {tbsp: 18}
sold: {by: weight, size: 100}
families: [fatty_meat]
components: [dried_beef, garlic, cumin]
substitutes: [dried_beef, smoked_beef, mushroom]
nutrients: {source: usda-sr:07954, kcal: 405, protein: 15.5, fat: 37.57, carbohydrate: 0.03, estimate: true}
