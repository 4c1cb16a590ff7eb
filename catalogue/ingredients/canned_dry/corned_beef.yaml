name: {fr: corned-beef, en: corned beef}
aliases: [bully beef, bœuf en conserve]
unit: tin
grams: {tin: 340}
sold: {by: tin}
families: [charcuterie]
components: [beef]
substitutes: [tinned_tuna, tinned_kidney_beans]
nutrients: {source: usda-sr:13348, kcal: 250, protein: 27.1, fat: 14.93, carbohydrate: 0}
