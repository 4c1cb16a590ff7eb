name: {fr: épices à mbongo, en: mbongo spice}
aliases: [mbongo]
unit: g
grams: {tsp: 2.3}
sold: {by: seasoning}
components: [njangsa, grains_of_paradise, calabash_nutmeg, country_onion]
substitutes: [grains_of_paradise, pepper_soup_spice]
nutrients: {source: usda-sr:02030, kcal: 251, protein: 10.39, fat: 3.26, carbohydrate: 63.95, estimate: true}
