name: {fr: lard fumé, en: bacon}
aliases: [lardons, poitrine fumée]
unit: g
grams: {slice: 25}
sold: {by: weight, size: 100}
families: [charcuterie, dried_meat]
components: [pork_belly]
substitutes: [smoked_chicken, smoked_beef, mushroom]
nutrients: {source: usda-sr:10123, kcal: 417, protein: 12.62, fat: 39.69, carbohydrate: 1.28}
