name: {fr: pulpe de noix de palme, en: palm nut pulp}
aliases: [concentré de noix de palme, sauce graine en conserve, palm nut concentrate, palm cream, palm nut cream, palm fruit concentrate, palm soup base, sauce graine Trofai]
local_names: {CD: mosaka}
unit: g
grams: {tin: 800, ml: 1}
sold: {by: tin}
families: [palm, seed, palm_oil, palm_nut]
substitutes: [palm_nuts, palm_oil]
nutrients: {source: usda-sr:12115, kcal: 330, protein: 3.63, fat: 34.68, carbohydrate: 6.65, estimate: true}
