name: {fr: pâte d’arachide, en: peanut butter}
aliases: [beurre de cacahuète, peanut paste, groundnut paste, tigadèguè, dakwa, beurre d’arachide, زبدة الفول السوداني, دكوة, Dakatine]
local_names: {GH: groundnut paste, ML: tigadèguè, NG: groundnut paste, SN: tigadégué}
unit: g
grams: {tbsp: 16}
sold: {by: weight, size: 100}
contains: [peanut]
substitutes: [tahini, sunflower_seeds]
nutrients: {source: usda-sr:16398, kcal: 588, protein: 25.09, fat: 50.39, carbohydrate: 19.56}
