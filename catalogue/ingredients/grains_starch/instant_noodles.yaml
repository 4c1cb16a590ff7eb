name: {fr: nouilles instantanées, en: instant noodles}
aliases: [indomie, ramen]
local_names: {GH: indomie, NG: indomie}
unit: sachet
grams: {sachet: 70, piece: 70}
sold: {by: sachet}
families: [pasta, noodle]
components: [wheat_flour, palm_oil, milk_powder, seasoning_cube, chilli_powder]
starch: true
substitutes: [egg_noodles, vermicelli]
nutrients: {source: usda-sr:06583, kcal: 440, protein: 10.17, fat: 17.59, carbohydrate: 60.26}
