name: {fr: huile végétale, en: vegetable oil}
aliases: [huile, oil, huile de tournesol, sunflower oil, cooking oil, canola oil, rapeseed oil, huile de colza, huile neutre, neutral oil, huile de friture, frying oil, huile de cuisson, زيت, زيت نباتي, corn oil, soya oil, veg oil, huile de table, Frytol, mafuta]
unit: ml
grams: {ml: 0.92}
sold: {by: volume, size: 250}
families: [sunflower, oil]
staple: true
substitutes: [olive_oil, coconut_oil]
nutrients: {source: usda-sr:04506, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
