name: {fr: mouton, en: mutton}
aliases: [viande de mouton, sheep meat, ram meat, لحم غنم, لحم الغنم, لحم ضأن, غنمي, ضاني]
unit: g
sold: {by: weight, size: 250}
edible: 0.72
contains: [meat]
families: [lamb, red_meat]
substitutes: [lamb, goat, beef_on_bone, tinned_chickpeas]
nutrients: {source: usda-sr:17226, kcal: 243, protein: 17.54, fat: 18.66, carbohydrate: 0, estimate: true}
