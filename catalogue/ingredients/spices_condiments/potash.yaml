name: {fr: potasse alimentaire, en: cooking potash}
aliases: [potasse, potash, kanwa, kaun, akanwu, sel gemme, natron, magadi, kanwe, kawu, kanwu, kaaun]
local_names: {BF: potasse, CI: potasse, CM: sel gemme, GH: kanwa, KE: magadi, ML: potasse, NE: natron, NG: kaun, TD: natron, TZ: magadi}
unit: g
grams: {tsp: 4.6}
sold: {by: seasoning}
substitutes: [bicarbonate]
nutrients: {source: usda-sr:18372, kcal: 0, protein: 0, fat: 0, carbohydrate: 0, estimate: true}
