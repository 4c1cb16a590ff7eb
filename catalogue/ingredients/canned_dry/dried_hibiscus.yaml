name: {fr: fleurs d’hibiscus (bissap), en: dried hibiscus flowers}
aliases: [fleurs de bissap, karkadé, karkadeh, zobo leaves, dried roselle, fleurs d’hibiscus séchées, hibiscus, bissap, كركديه, كركدي, dabileni, sobolo leaves]
local_names: {BF: fleurs de bissap, CI: fleurs de bissap, CM: fleurs de foléré, EG: karkadeh, GH: sobolo leaves, GN: fleurs de bissap, ML: dabileni, NG: zobo leaves, SD: karkadeh, SN: bissap rouge}
unit: g
grams: {tbsp: 3}
sold: {by: weight, size: 50}
edible: 0.05
families: [hibiscus]
substitutes: [rooibos, tamarind]
nutrients: {source: usda-sr:09311, kcal: 49, protein: 0.96, fat: 0.64, carbohydrate: 11.31, estimate: true}
