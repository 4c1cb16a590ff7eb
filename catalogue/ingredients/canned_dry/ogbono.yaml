name: {fr: ogbono, en: ogbono}
aliases: [graines de mangue sauvage, bush mango seeds, odika, dika, apon, ogbonno, mangue sauvage, bush mango]
local_names: {CI: kplé, CM: mangue sauvage, GA: odika}
unit: g
grams: {tbsp: 8}
sold: {by: weight, size: 50}
contains: [tree_nut]
families: [seed, mucilaginous]
substitutes: [dried_okra, okra]
nutrients: {source: usda-sr:12147, kcal: 673, protein: 13.69, fat: 68.37, carbohydrate: 13.08, estimate: true}
