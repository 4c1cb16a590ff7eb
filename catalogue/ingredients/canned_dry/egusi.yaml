name: {fr: graines d’égousi, en: egusi seeds}
aliases: [egusi, égousi, agushi, pistache africaine, melon seeds, mbika]
unit: g
grams: {tbsp: 7}
families: [pistachio_or_egusi, egusi, squash_seed, seed]
substitutes: [pumpkin_seeds, sunflower_seeds]
nutrients: {source: usda-sr:12174, kcal: 557, protein: 28.33, fat: 47.37, carbohydrate: 15.31, estimate: true}
