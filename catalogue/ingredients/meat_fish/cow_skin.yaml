name: {fr: peau de bœuf, en: cow skin}
aliases: [ponmo, kpomo, wele, kanda, pomo, canda]
local_names: {BJ: kpanman, CI: kplo, CM: kanda, GH: wele, NG: ponmo}
unit: g
grams: {piece: 50}
sold: {by: weight, size: 250}
contains: [meat]
families: [beef, red_meat, offal]
substitutes: [tripe, mushroom]
nutrients: {source: usda-sr:13341, kcal: 85, protein: 12.07, fat: 3.69, carbohydrate: 0, estimate: true}
