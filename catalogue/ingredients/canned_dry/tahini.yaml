name: {fr: tahini, en: tahini}
aliases: [tahina, tehina, tahiné, crème de sésame, sesame paste, طحينة]
unit: g
grams: {tbsp: 15}
sold: {by: jar, size: 250}
contains: [sesame]
families: [seed]
substitutes: [sesame_seeds, sunflower_seeds]
nutrients: {source: usda-sr:12166, kcal: 595, protein: 17, fat: 53.76, carbohydrate: 21.19}
