name: {fr: semoule fine, en: fine semolina}
aliases: [semoule, semolina, smida, semovita, semo, semoule de blé, سميد, سميدة]
local_names: {MA: smida}
unit: g
grams: {ml: 0.7}
sold: {by: weight, size: 500}
contains: [gluten]
families: [semolina]
starch: true
substitutes: [coarse_semolina, maize_flour]
nutrients: {source: usda-sr:20466, kcal: 360, protein: 12.68, fat: 1.05, carbohydrate: 72.83}
