name: {fr: agneau avec os, en: lamb on the bone}
aliases: [collier d’agneau, jarret d’agneau, lamb neck, lamb shank, agneau, lamb, viande d’agneau, gigot d’agneau, gigot, leg of lamb, souris d’agneau, لحم خروف, لحم الخروف, علوش]
local_names: {BF: mouton avec os, CI: mouton avec os, CM: mouton avec os, GN: mouton avec os, ML: mouton avec os, MR: mouton avec os, NE: mouton avec os, SN: mouton avec os, TD: mouton avec os}
unit: g
sold: {by: weight, size: 250}
edible: 0.72
contains: [meat]
families: [lamb, red_meat]
substitutes: [goat, beef_on_bone, tinned_chickpeas]
nutrients: {source: usda-sr:17226, kcal: 243, protein: 17.54, fat: 18.66, carbohydrate: 0}
