name: {fr: viande de chameau, en: camel meat}
aliases: [chameau, dromadaire, camel, لحم جمل, لحم الإبل]
unit: g
sold: {by: weight, size: 250}
contains: [meat]
families: [red_meat]
substitutes: [beef, boneless_lamb]
nutrients: {source: usda-sr:23093, kcal: 128, protein: 21.75, fat: 4.48, carbohydrate: 0.16, estimate: true}
