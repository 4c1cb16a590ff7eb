name: {fr: taro, en: taro}
aliases: [eddo, dasheen, amadumbe, nduma, arouille, قلقاس, arrowroots]
local_names: {EG: qolqas, KE: nduma, MU: arouille, TZ: magimbi, ZA: amadumbe}
unit: g
grams: {piece: 150, ml: 0.5}
sold: {by: weight, size: 500}
edible: 0.86
families: [taro]
starch: true
min_cook_minutes: 20
cook_first: {fr: "Épluchez avec des gants, faites bouillir au moins 20 min, jusqu’à ce que le cœur soit tendre, et jetez l’eau.", en: "Peel with gloves, boil for at least 20 min, until tender right through, and discard the water."}
substitutes: [cocoyam, yam, potato]
nutrients: {source: usda-sr:11518, kcal: 112, protein: 1.5, fat: 0.2, carbohydrate: 26.46}
