name: {fr: kuli-kuli, en: kuli-kuli}
aliases: [kulikuli, kluiklui, tourteau d’arachide, groundnut cake]
local_names: {BF: coura-coura, BJ: kluiklui}
unit: g
grams: {tbsp: 8}
sold: {by: weight, size: 100}
components: [roasted_peanuts, chilli_powder, ground_ginger]
substitutes: [roasted_peanuts, sunflower_seeds]
nutrients: {source: usda-sr:16100, kcal: 428, protein: 33.8, fat: 21.9, carbohydrate: 31.27, estimate: true}
