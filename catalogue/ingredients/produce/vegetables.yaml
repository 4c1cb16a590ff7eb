name: {fr: légumes, en: vegetables}
aliases: [légumes variés, légumes de saison, macédoine de légumes, mélange de légumes, mixed vegetables, mixed veg, خضار, خضر, خضروات]
unit: g
grams: {ml: 0.6}
sold: {by: weight, size: 250}
components: [carrot, cabbage, peas, green_beans, turnip, aubergine, courgette, pumpkin, okra, green_pepper, celery, sweetcorn]
nutrients: {source: usda-sr:11583, kcal: 72, protein: 3.33, fat: 0.52, carbohydrate: 13.47}
