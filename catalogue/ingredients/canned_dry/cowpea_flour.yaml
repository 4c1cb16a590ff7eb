name: {fr: farine de niébé, en: black-eyed bean flour}
aliases: [cowpea flour, bean flour, farine de haricot]
unit: g
grams: {tbsp: 8}
sold: {by: weight, size: 250}
families: [bean, pulse, cowpea, flour]
starch: true
min_cook_minutes: 5
cook_first: {fr: "Ne la mangez pas crue : si la recette ne la cuit pas, délayez-la dans de l’eau et faites-la bouillir au moins 5 min.", en: "Do not eat it raw: if the recipe does not cook it, stir it into water and boil it for at least 5 min."}
substitutes: [chickpea_flour]
nutrients: {source: usda-sr:16062, kcal: 336, protein: 23.52, fat: 1.26, carbohydrate: 60.03, estimate: true}
