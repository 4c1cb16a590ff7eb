name: {fr: curcuma, en: turmeric}
aliases: [kharkoum, manjano, borrie, curcuma en poudre, turmeric powder, كركم, خرقوم]
local_names: {MA: kharkoum, TZ: manjano}
unit: g
grams: {tsp: 3}
sold: {by: seasoning}
families: [turmeric]
staple: true
substitutes: [saffron, curry_powder]
nutrients: {source: usda-sr:02043, kcal: 312, protein: 9.68, fat: 3.25, carbohydrate: 67.14}
