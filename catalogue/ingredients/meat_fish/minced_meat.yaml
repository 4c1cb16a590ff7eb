name: {fr: viande hachée, en: minced meat}
aliases: [mince, ground meat, hachis de viande, لحم مفروم, لحمة مفرومة, kefta]
unit: g
grams: {ml: 0.95}
sold: {by: weight, size: 250}
components: [minced_beef, minced_lamb, minced_pork, minced_poultry]
substitutes: [minced_beef, minced_lamb, lentils]
nutrients: {source: usda-sr:23572, kcal: 254, protein: 17.17, fat: 20, carbohydrate: 0, estimate: true}
