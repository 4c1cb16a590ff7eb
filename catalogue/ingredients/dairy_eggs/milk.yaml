name: {fr: lait, en: milk}
aliases: [lait entier, whole milk, maziwa, lait demi-écrémé, lait écrémé, skimmed milk, skim milk, semi-skimmed milk, full-fat milk, حليب]
unit: ml
grams: {ml: 1.03}
sold: {by: volume, size: 500}
contains: [milk]
substitutes: [coconut_milk, evaporated_milk]
nutrients: {source: usda-sr:01211, kcal: 61, protein: 3.15, fat: 3.27, carbohydrate: 4.78}
