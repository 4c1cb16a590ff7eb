name: {fr: graines d’égousi, en: egusi seeds}
aliases: [egusi, égousi, agushi, pistache africaine, melon seeds, mbika, ground egusi]
local_names: {BJ: goussi, CD: mbika, CI: pistache africaine, CM: pistache africaine, GH: agushi, NG: egusi}
unit: g
grams: {tbsp: 7}
sold: {by: weight, size: 100}
families: [pistachio_or_egusi, egusi, squash_seed, seed]
substitutes: [pumpkin_seeds, sunflower_seeds]
nutrients: {source: usda-sr:12174, kcal: 557, protein: 28.33, fat: 47.37, carbohydrate: 15.31, estimate: true}
