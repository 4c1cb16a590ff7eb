name: {fr: sauce soja, en: soy sauce}
aliases: [soya sauce, siave, light soy sauce, dark soy sauce, sauce de soja]
local_names: {MU: siave}
unit: ml
grams: {tbsp: 16}
sold: {by: seasoning}
contains: [alcohol]
families: [soy]
components: [wheat_berries]
substitutes: [salt, soumbala]
nutrients: {source: usda-sr:16123, kcal: 53, protein: 8.14, fat: 0.57, carbohydrate: 4.93}
