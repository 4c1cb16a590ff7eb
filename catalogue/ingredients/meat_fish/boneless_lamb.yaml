name: {fr: agneau désossé, en: boneless lamb}
aliases: [gigot désossé, diced lamb]
local_names: {BF: mouton sans os, CI: mouton sans os, CM: mouton sans os, GN: mouton sans os, ML: mouton sans os, MR: mouton sans os, NE: mouton sans os, SN: mouton sans os, TD: mouton sans os}
unit: g
sold: {by: weight, size: 250}
contains: [meat]
families: [lamb, red_meat]
substitutes: [veal, beef_steak, tinned_chickpeas]
cheaper: [lamb]
nutrients: {source: usda-sr:17230, kcal: 209, protein: 18.47, fat: 14.42, carbohydrate: 0}
