name: {fr: graines de sésame, en: sesame seeds}
aliases: [simsim, benniseed, jeljlane, sésame, sesame, سمسم, جلجلان, زنجلان]
local_names: {DZ: jeljlane, KE: simsim, MA: jeljlane, NG: benniseed, SL: benniseed, UG: simsim}
unit: g
grams: {tbsp: 9}
sold: {by: weight, size: 50}
contains: [sesame]
families: [seed]
substitutes: [sunflower_seeds, linseed]
nutrients: {source: usda-sr:12023, kcal: 573, protein: 17.73, fat: 49.67, carbohydrate: 23.45}
